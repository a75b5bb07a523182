import { useTranslation } from 'react-i18next';

import { useDownloadSize } from '../../hooks/network/useDownloadSize';
import { useSavedChange } from '../../hooks/network/useSavedChange';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { useNotificationsDenied } from '../../hooks/useNotificationsDenied';
import { LARGE_DOWNLOAD_BYTES } from '../../monero/scanSize';
import { askToNotify } from '../../store/prices/addAlert';
import { selectBackground } from '../../store/sync/backgroundSelectors';
import { announcingSwitched, backgroundSyncSwitched } from '../../store/sync/backgroundSlice';
import { Notice } from '../../components/Notice/Notice';
import { ProblemNotice } from '../../components/ProblemNotice/ProblemNotice';
import { Screen } from '../../components/Screen/Screen';
import { SwitchRow } from '../../components/SwitchRow/SwitchRow';
import { Text } from '../../components/Text/Text';
import { WifiOnlySwitch } from '../../components/WifiOnlySwitch/WifiOnlySwitch';

export function SyncSettings() {
  const { t } = useTranslation();
  const size = useDownloadSize(LARGE_DOWNLOAD_BYTES);
  const { enabled, announces } = useAppSelector(selectBackground);
  const { change, problem } = useSavedChange();
  const dispatch = useAppDispatch();
  const isDenied = useNotificationsDenied();

  function switchAnnouncing(isOn: boolean) {
    change(announcingSwitched(isOn));
    if (isOn) dispatch(askToNotify());
  }

  return (
    <Screen title={t('syncSettings.title')}>
      {problem && <ProblemNotice problem={problem} />}
      <SwitchRow
        title={t('syncSettings.background')}
        value={enabled}
        onChange={(value) => change(backgroundSyncSwitched(value))}
      />
      <Text variant="caption" color="muted">
        {t('syncSettings.backgroundHelp')}
      </Text>
      {enabled && (
        <SwitchRow
          title={t('syncSettings.announce')}
          caption={t('syncSettings.announceHelp')}
          value={announces}
          onChange={switchAnnouncing}
        />
      )}
      {enabled && announces && isDenied && (
        <Notice tone="warning" message={t('syncSettings.notPermitted')} />
      )}
      <WifiOnlySwitch caption={t('syncSettings.wifiOnlyHelp', { size })} />
    </Screen>
  );
}

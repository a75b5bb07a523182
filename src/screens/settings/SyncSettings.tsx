import { useTranslation } from 'react-i18next';

import { useDownloadSize } from '../../hooks/network/useDownloadSize';
import { useSavedChange } from '../../hooks/network/useSavedChange';
import { useAppSelector } from '../../hooks/store';
import { LARGE_DOWNLOAD_BYTES } from '../../monero/scanSize';
import { selectBackground } from '../../store/sync/backgroundSelectors';
import { backgroundSyncSwitched } from '../../store/sync/backgroundSlice';
import { ProblemNotice } from '../../components/ProblemNotice/ProblemNotice';
import { Screen } from '../../components/Screen/Screen';
import { SwitchRow } from '../../components/SwitchRow/SwitchRow';
import { Text } from '../../components/Text/Text';
import { WifiOnlySwitch } from '../../components/WifiOnlySwitch/WifiOnlySwitch';

export function SyncSettings() {
  const { t } = useTranslation();
  const size = useDownloadSize(LARGE_DOWNLOAD_BYTES);
  const { enabled } = useAppSelector(selectBackground);
  const { change, problem } = useSavedChange();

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
      <WifiOnlySwitch caption={t('syncSettings.wifiOnlyHelp', { size })} />
    </Screen>
  );
}

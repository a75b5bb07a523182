import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ROUTES } from '../../constants/routes';
import { useAppDispatch } from '../../hooks/store';
import { useAction } from '../../hooks/useAction';
import { useActiveWallet } from '../../hooks/useActiveWallet';
import { useRestorePoint } from '../../hooks/useRestorePoint';
import { rescanHeightFor } from '../../store/restore/draftWallet';
import { rescanWallet } from '../../store/sync/rescanWallet';
import { Button } from '../../components/Button/Button';
import { Detail, DetailList } from '../../components/DetailList/DetailList';
import { DownloadEstimate } from '../../components/DownloadEstimate/DownloadEstimate';
import { ProblemNotice } from '../../components/ProblemNotice/ProblemNotice';
import { RestorePointField } from '../../components/RestorePointField/RestorePointField';
import { Screen } from '../../components/Screen/Screen';
import { StartDetail } from '../../components/SeedDetails/StartDetail';
import { SwitchRow } from '../../components/SwitchRow/SwitchRow';
import { Text } from '../../components/Text/Text';
import { showToast } from '../../components/Toast/Toast';

export function Rescan() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const wallet = useActiveWallet();
  const point = useRestorePoint((text) => dispatch(rescanHeightFor(wallet, text)));
  const [thorough, setThorough] = useState(false);
  const { run, busy, problem } = useAction();
  const start = () =>
    run(async () => {
      await dispatch(rescanWallet(wallet.id, point.height ?? null, thorough));
      showToast(t('rescan.started'));
      router.dismissTo(ROUTES.home);
    });

  return (
    <Screen
      title={t('rescan.title')}
      footer={
        <>
          {problem && <ProblemNotice problem={problem} />}
          <Button
            label={t('rescan.start')}
            disabled={!!point.problem}
            busy={busy}
            onPress={start}
          />
        </>
      }
    >
      <Text color="muted">{t('rescan.message')}</Text>
      <DetailList>
        <Detail label={t('setup.name')} value={wallet.name} />
        <StartDetail height={wallet.restoreHeight} />
      </DetailList>
      <RestorePointField point={point} label={t('rescan.point')} hint={t('rescan.pointHint')} />
      {wallet.seedType !== 'watchOnly' && (
        <SwitchRow
          title={t('rescan.thorough')}
          caption={t('rescan.thoroughHint')}
          value={thorough}
          onChange={setThorough}
        />
      )}
      {point.height !== undefined && <DownloadEstimate fromHeight={point.height} />}
    </Screen>
  );
}

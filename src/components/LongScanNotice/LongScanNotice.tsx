import { useTranslation } from 'react-i18next';

import { useDownloadSize } from '../../hooks/network/useDownloadSize';
import { useAppSelector } from '../../hooks/store';
import { LARGE_DOWNLOAD_BYTES } from '../../monero/scanSize';
import {
  selectBackground,
  selectBytesLeft,
  selectWaitsForWifi,
} from '../../store/sync/backgroundSelectors';
import { Notice } from '../Notice/Notice';
import { WifiOnlySwitch } from '../WifiOnlySwitch/WifiOnlySwitch';

/** What a long scan has left to download, and why it waits or keeps the screen on. */
export function LongScanNotice({ walletId }: { walletId: string }) {
  const { t } = useTranslation();
  const bytes = useAppSelector((state) => selectBytesLeft(state, walletId));
  const waits = useAppSelector((state) => selectWaitsForWifi(state, walletId));
  const keepsScreenOn = useAppSelector((state) => selectBackground(state).keeper === 'screen');
  const size = useDownloadSize(bytes);

  return (
    <>
      {waits && <Notice tone="warning" icon="clock" message={t('longScan.waiting')} />}
      {keepsScreenOn && !waits && <Notice message={t('longScan.screenOn')} />}
      {bytes >= LARGE_DOWNLOAD_BYTES && (
        <WifiOnlySwitch caption={t('longScan.estimate', { size })} />
      )}
    </>
  );
}

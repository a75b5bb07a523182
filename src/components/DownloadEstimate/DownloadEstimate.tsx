import { useTranslation } from 'react-i18next';

import { useDownloadSize } from '../../hooks/network/useDownloadSize';
import { useAppSelector, useServices } from '../../hooks/store';
import { likelyHeightAt } from '../../monero/restoreHeight/chainTime';
import { downloadBytes, LARGE_DOWNLOAD_BYTES } from '../../monero/scanSize';
import { selectIsSigner } from '../../store/network/networkSelectors';
import { selectChainHeight } from '../../store/sync/syncSelectors';
import { WifiOnlySwitch } from '../WifiOnlySwitch/WifiOnlySwitch';

/** Before a scan is begun: its download and the Wi-Fi switch. Draws nothing for a small one. */
export function DownloadEstimate({ fromHeight }: { fromHeight: number }) {
  const { t } = useTranslation();
  const { clock } = useServices();
  const chainHeight = useAppSelector(selectChainHeight) ?? likelyHeightAt(clock.now() / 1000);
  const bytes = downloadBytes(fromHeight, chainHeight);
  const size = useDownloadSize(bytes);
  const isSigner = useAppSelector(selectIsSigner);
  if (isSigner || bytes < LARGE_DOWNLOAD_BYTES) return null;
  return <WifiOnlySwitch caption={t('longScan.estimate', { size })} />;
}

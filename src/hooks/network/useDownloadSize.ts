import { useTranslation } from 'react-i18next';

import { useFormat } from '../useFormat';

/** To two figures, since it is an estimate. */
export function useDownloadSize(bytes: number): string {
  const { t } = useTranslation();
  const { decimalMark } = useFormat();
  const megabytes = Number((bytes / 1e6).toPrecision(2));
  return megabytes < 1000
    ? t('longScan.megabytes', { size: Math.ceil(megabytes) })
    : t('longScan.gigabytes', { size: String(megabytes / 1000).replace('.', decimalMark) });
}

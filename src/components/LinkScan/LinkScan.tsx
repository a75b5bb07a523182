import { useTranslation } from 'react-i18next';

import { useAppSelector } from '../../hooks/store';
import { selectLinkScanned } from '../../store/links/linkSelectors';
import { Column } from '../Layout/Layout';
import { LongScanNotice } from '../LongScanNotice/LongScanNotice';
import { ProgressBar } from '../ProgressBar/ProgressBar';
import { Text } from '../Text/Text';

/** The scan of a link's own wallet, which takes longer the older the link is. */
export function LinkScan() {
  const { t } = useTranslation();
  const scanned = useAppSelector(selectLinkScanned);
  const walletId = useAppSelector(({ sync }) => Object.keys(sync.guests).at(-1));
  return (
    <Column $gap="sm">
      <Text variant="small" color="muted">
        {t('claim.searching')}
      </Text>
      <ProgressBar label={t('claim.searching')} fraction={scanned ?? 0} />
      {!!walletId && <LongScanNotice walletId={walletId} />}
    </Column>
  );
}

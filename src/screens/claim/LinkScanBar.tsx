import { useTranslation } from 'react-i18next';

import { useAppSelector } from '../../hooks/store';
import { selectLinkScanned } from '../../store/links/linkSelectors';
import { Column } from '../../components/Layout/Layout';
import { ProgressBar } from '../../components/ProgressBar/ProgressBar';
import { Text } from '../../components/Text/Text';

/** The scan of a link's own wallet, which takes longer the older the link is. */
export function LinkScanBar() {
  const { t } = useTranslation();
  const scanned = useAppSelector(selectLinkScanned);
  return (
    <Column $gap="xs">
      <Text variant="small" color="muted">
        {t('claim.searching')}
      </Text>
      <ProgressBar label={t('claim.searching')} fraction={scanned ?? 0} />
    </Column>
  );
}

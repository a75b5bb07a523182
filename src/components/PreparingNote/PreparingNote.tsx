import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../hooks/store';
import { selectReview } from '../../store/payments/paymentsSlice';
import { Text } from '../Text/Text';

/** Says how far the signing of several transactions has come, which can take minutes. */
export function PreparingNote() {
  const { t } = useTranslation();
  const review = useAppSelector(selectReview);
  if (review?.step !== 'preparing' || !review.progress) return null;
  const { done, count } = review.progress;
  return (
    <Text variant="caption" color="muted" align="center" aria-live="polite">
      {t('payment.preparing', { number: done + 1, total: count })}
    </Text>
  );
}

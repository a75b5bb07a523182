import { useTranslation } from 'react-i18next';
import { Detail } from '../../components/DetailList/DetailList';
import { Text } from '../../components/Text/Text';
import { useAmountMask } from '../../hooks/useAmountMask';
import { useFormat } from '../../hooks/useFormat';
import { sumAtomic } from '../../monero/amount';
import type { Stays } from '../../monero/ledger/purse';

/** What Max leaves in the wallet, and why. */
export function StaysDetail({ stays }: { stays: Stays }) {
  const { t } = useTranslation();
  const format = useFormat();
  const mask = useAmountMask();
  const total = sumAtomic(stays.map(({ amount }) => amount));
  return (
    <Detail label={t('review.stays')} value={mask(format.xmr(total))}>
      {stays.map(({ cause, amount }) => (
        <Text key={cause} variant="small" color="muted">
          {t(`review.staysBecause.${cause}`, { amount: mask(format.xmr(amount)) })}
        </Text>
      ))}
    </Detail>
  );
}

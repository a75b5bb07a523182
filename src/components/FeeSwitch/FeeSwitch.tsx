import { useTranslation } from 'react-i18next';
import { SwitchRow } from '../SwitchRow/SwitchRow';

interface FeeSwitchProps {
  fee: bigint;
  amount: bigint;
  value: boolean;
  disabled?: boolean;
  onChange: (isAccepted: boolean) => void;
}

/** The second look at a fee that is large beside its amount. */
export function FeeSwitch({ fee, amount, ...rest }: FeeSwitchProps) {
  const { t } = useTranslation();
  const percent = `${(fee * 100n) / (amount || 1n)}`;
  return (
    <SwitchRow
      icon="alert"
      title={t('review.acceptFee')}
      caption={t('review.feeShare', { percent })}
      {...rest}
    />
  );
}

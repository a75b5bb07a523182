import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { Detail } from '../DetailList/DetailList';

interface ClaimFeeDetailProps {
  /** The link's own. */
  amount: bigint;
  /** What the funding pays, or the sweep brings. */
  moved: bigint;
  isSweep?: boolean;
  mask?: (text: string) => string;
}

/** The line between a link's amount and the money that moves. */
export function ClaimFeeDetail({ amount, moved, isSweep, mask = String }: ClaimFeeDetailProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const isShort = moved < amount;
  const ofSweep = isShort ? 'links.feeMissing' : 'links.feeLeft';
  return (
    <Detail
      label={t(isSweep ? ofSweep : 'review.claimFee')}
      value={mask(format.xmr(isShort ? amount - moved : moved - amount))}
      color={isShort ? 'warning' : undefined}
    />
  );
}

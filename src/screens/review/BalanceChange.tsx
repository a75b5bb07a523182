import { useAppSelector } from '../../hooks/store';
import { useAmountMask } from '../../hooks/useAmountMask';
import { useFormat } from '../../hooks/useFormat';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { describeFunds } from '../../i18n/describeFunds';
import { selectBalance, selectHead } from '../../store/ledger/ledgerSelectors';
import { selectWallet } from '../../store/wallets/walletSelectors';
import { Detail } from '../../components/DetailList/DetailList';
import { Text } from '../../components/Text/Text';

/** One side of a transfer: the wallet, and its balance before and after. */
export function BalanceChange({
  label,
  walletId,
  by,
}: {
  label: string;
  walletId: string;
  by: bigint;
}) {
  const { t } = useTranslation();
  const format = useFormat();
  const mask = useAmountMask();
  const name = useAppSelector((state) => selectWallet(state, walletId)?.name);
  // Held from when Review opened: the live balance takes in this transfer while it is being sent.
  const [{ total, incoming, unseen }] = useState(
    useAppSelector((state) => selectBalance(state, walletId)),
  );
  const wasSynced = useAppSelector((state) => selectHead(state, walletId).asOf !== null);
  const before = total + incoming;
  const figures = { before: mask(format.amount(before)), after: mask(format.xmr(before + by)) };
  return (
    <Detail label={label} value={name}>
      <Text variant="caption" color="muted" align="right">
        {wasSynced
          ? describeFunds(`${figures.before} → ${figures.after}`, { unseen })
          : t('walletList.notSynced')}
      </Text>
      {incoming > 0n && (
        <Text variant="small" color="muted" align="right">
          {t('review.withIncoming', { amount: mask(format.xmr(incoming)) })}
        </Text>
      )}
    </Detail>
  );
}

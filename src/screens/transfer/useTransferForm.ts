import { useState } from 'react';
import { prepareTransfer } from '../../store/payments/preparePayment';
import type { Wallet } from '../../store/wallets/Wallet';
import { useAppDispatch } from '../../hooks/store';
import { NO_AMOUNT } from '../../hooks/payment/AmountEntry';
import { usePaymentForm } from '../../hooks/payment/usePaymentForm';

/** Between the active wallet and one of `others`, in either direction. */
export function useTransferForm(active: Wallet, others: [Wallet, ...Wallet[]]) {
  const dispatch = useAppDispatch();
  const [otherId, setOtherId] = useState<string>();
  const [isInward, setIsInward] = useState(false);
  const other = others.find(({ id }) => id === otherId) ?? others[0];
  const [source, target] = isInward ? [other, active] : [active, other];

  const form = usePaymentForm({
    walletId: source.id,
    prepare: (fields) => dispatch(prepareTransfer({ ...fields, targetWalletId: target.id })),
  });

  /** Max and the account were chosen for one wallet, and must not pass to another. */
  const changeSource = () =>
    form.change({ account: null, ...(form.values.amount.isMax && { amount: NO_AMOUNT }) });

  return {
    form,
    source,
    target,
    other,
    swap() {
      changeSource();
      setIsInward(!isInward);
    },
    chooseOther(walletId: string) {
      if (isInward) changeSource();
      else form.change();
      setOtherId(walletId);
    },
  };
}

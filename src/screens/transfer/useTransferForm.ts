import { useState } from 'react';
import { prepareTransfer } from '../../store/payments/prepareTransfer';
import type { Wallet } from '../../store/wallets/Wallet';
import { useAppDispatch } from '../../hooks/store';
import { NO_PAYEE, type PaymentValues } from '../../hooks/payment/PaymentValues';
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
    sweeps: true,
    prepare: ({ fields, values: { parts, apart, targetAccount } }) =>
      dispatch(
        prepareTransfer({ ...fields, parts, apart, targetAccount, targetWalletId: target.id }),
      ),
  });

  /** Max, the account and the coins were chosen for one wallet, and must not pass to another. */
  const forNewSource: Partial<PaymentValues> = {
    account: undefined,
    coins: undefined,
    ...(form.values.payees[0].amount.isMax && { payees: [NO_PAYEE] }),
  };
  const forNewTarget = { targetAccount: undefined };

  return {
    form,
    source,
    target,
    other,
    swap() {
      form.change({ ...forNewSource, ...forNewTarget });
      setIsInward(!isInward);
    },
    chooseOther(walletId: string) {
      form.change(isInward ? forNewSource : forNewTarget);
      setOtherId(walletId);
    },
  };
}

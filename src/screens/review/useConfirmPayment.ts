import { router } from 'expo-router';
import { openSignerExchange } from '../../components/SignerNotice/SignerNotice';
import { ROUTES } from '../../constants/routes';
import { type ConfirmOutcome, confirmPayment } from '../../store/payments/confirmPayment';
import type { PaymentIntent } from '../../monero/ledger/Payment';
import { walletSelected } from '../../store/wallets/walletsSlice';
import { useAppDispatch } from '../../hooks/store';

/** Confirms the payment on Review. Once it has left, the form is gone, so it cannot be sent again by mistake. */
export function useConfirmPayment() {
  const dispatch = useAppDispatch();
  return async ({ kind, walletId, series }: PaymentIntent): Promise<ConfirmOutcome> => {
    const outcome = await dispatch(confirmPayment());
    if (outcome === 'declined') return outcome;
    // A claim can go to any wallet, and History shows the active one.
    if (kind === 'claim') dispatch(walletSelected({ walletId }));
    const endsInLinks = outcome === 'sent' && (kind === 'link' || kind === 'reclaim');
    router.dismissTo(ROUTES.home);
    if (outcome === 'unsigned') openSignerExchange(walletId);
    // Home says what has gone, and offers the rest.
    else if (outcome !== 'partly' || !series)
      router.push(endsInLinks ? ROUTES.links : ROUTES.history);
    return outcome;
  };
}

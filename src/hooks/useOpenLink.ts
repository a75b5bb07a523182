import { router } from 'expo-router';
import { ROUTES } from '../constants/routes';
import { isClaimLink } from '../monero/link/claimLink';
import { readPayees } from '../monero/payees';
import { WalletError } from '../monero/WalletError';
import { openClaimLink } from '../store/links/claimLink';
import { selectIsSigner } from '../store/network/networkSelectors';
import { selectHasWallets } from '../store/wallets/walletSelectors';
import { payTo } from './payTo';
import { useAppDispatch, useAppSelector } from './store';

/** Returns the function that acts on a scanned code or an opened link. It throws for any that is of no use. */
export function useOpenLink(source: 'user' | 'otherApp' = 'user') {
  const dispatch = useAppDispatch();
  const hasWallets = useAppSelector(selectHasWallets);
  const isSigner = useAppSelector(selectIsSigner);
  return (text: string, beforeOpening?: () => void) => {
    if (isSigner) throw new WalletError('signerOffline');
    if (isClaimLink(text)) {
      dispatch(openClaimLink(text));
      beforeOpening?.();
      router.navigate(ROUTES.claim);
    } else {
      readPayees(text);
      if (!hasWallets) throw new WalletError('walletNeeded');
      beforeOpening?.();
      // Another app must not swap the recipient under an amount that the user has typed.
      payTo(text, { startsAfresh: source === 'otherApp' });
    }
  };
}

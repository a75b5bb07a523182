import { router } from 'expo-router';
import { ROUTES } from '../constants/routes';
import { isClaimLink } from '../monero/link/claimLink';
import { looksLikeAlias, parseAlias } from '../monero/openAlias/alias';
import { parsePaymentRequest } from '../monero/uri';
import { openClaimLink } from '../store/links/claimLink';
import { payTo } from './payTo';
import { useAppDispatch } from './store';

export function checkRecipient(text: string): unknown {
  return looksLikeAlias(text) ? parseAlias(text) : parsePaymentRequest(text);
}

/** Returns the function that acts on a scanned code or an opened link. It throws for any that is of no use. */
export function useOpenLink() {
  const dispatch = useAppDispatch();
  return (text: string, beforeOpening?: () => void) => {
    if (isClaimLink(text)) {
      dispatch(openClaimLink(text));
      beforeOpening?.();
      router.navigate(ROUTES.claim);
    } else {
      checkRecipient(text);
      beforeOpening?.();
      payTo(text);
    }
  };
}

import { useCallback } from 'react';
import { checkRecipient } from './payment/useSendForm';
import { payTo } from './payTo';

/** Returns the function that acts on a scanned code or an opened link. It throws if the app has no use for it. */
export function useOpenLink() {
  return useCallback((text: string, beforeOpening: () => void) => {
    checkRecipient(text);
    beforeOpening();
    payTo(text);
  }, []);
}

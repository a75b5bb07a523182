import { router } from 'expo-router';
import { ROUTES } from '../constants/routes';
import { createMailbox } from '../utils/createMailbox';

export const recipientsForSend = createMailbox<string>();

/** Opens Send with an address, a `monero:` URI or a name filled in. */
export function payTo(recipient: string): void {
  recipientsForSend.put(recipient);
  router.navigate(ROUTES.send);
}

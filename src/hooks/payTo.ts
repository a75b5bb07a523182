import { router } from 'expo-router';
import { ROUTES } from '../constants/routes';
import { createMailbox } from '../utils/createMailbox';

export const recipientsForSend = createMailbox<{ text: string; startsAfresh: boolean }>();

/** Opens Send with an address, a `monero:` URI or a name filled in. */
export function payTo(text: string, { startsAfresh = false } = {}): void {
  recipientsForSend.put({ text, startsAfresh });
  router.navigate(ROUTES.send);
}

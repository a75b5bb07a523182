import { router } from 'expo-router';
import { ROUTES } from '../constants/routes';
import { createMailbox } from '../utils/createMailbox';

export type SendOpening = { tab: 'address'; text: string; startsAfresh: boolean } | { tab: 'link' };

export const sendOpenings = createMailbox<SendOpening>();

/** Opens Send with an address, a `monero:` URI or a name filled in. */
export function payTo(text: string, { startsAfresh = false } = {}): void {
  sendOpenings.put({ tab: 'address', text, startsAfresh });
  router.navigate(ROUTES.send);
}

export function sendAsLink(): void {
  sendOpenings.put({ tab: 'link' });
  router.navigate(ROUTES.send);
}

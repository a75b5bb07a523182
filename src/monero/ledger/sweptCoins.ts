import { isOutgoing, keyImagesOf, type Payment } from './Payment';

/** The key images of the links' coins that a wallet has claimed or tried to. Its seed cannot tell. */
export const sweptCoinsOf = (payments: readonly Payment[]) =>
  payments.filter((it) => !isOutgoing(it)).flatMap((it) => keyImagesOf(it.attempts[0]));

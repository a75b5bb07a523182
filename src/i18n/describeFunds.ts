import { i18n } from './i18n';

/** What a watch-only wallet has received is never passed off as what it holds. */
export function describeFunds(amount: string, { unseen }: { unseen: bigint }): string {
  return unseen > 0n ? i18n.t('signer.atMostAmount', { amount }) : amount;
}

import { addressKind } from '../address';
import { MAX_ATOMIC } from '../amount';
import { MAX_RECIPIENTS } from '../chain';
import { WalletError } from '../WalletError';
import { askedBy, type Order } from './purse';

/** Refuses recipients that one transaction cannot pay, or should not. */
export function checkRecipients(order: Pick<Order, 'recipients' | 'parts'>): void {
  const { recipients, parts = 1 } = order;
  const asked = askedBy(order);
  if (asked !== 'max' && asked > MAX_ATOMIC) throw new WalletError('amountTooLarge');
  if (parts > 1 && asked !== 'max' && asked < parts) throw new WalletError('splitTooSmall');
  if (recipients.length < 2) return;
  if (recipients.length > MAX_RECIPIENTS) {
    throw new WalletError('recipientsTooMany', { limit: MAX_RECIPIENTS });
  }
  if (asked === 'max') throw new WalletError('recipientsWithMax');
  recipients.forEach(({ address }, position) => {
    const number = position + 1;
    // A transaction has room for one payment id, which every recipient would take for theirs.
    if (addressKind(address) === 'integrated')
      throw new WalletError('recipientIntegrated', { number });
    // A line that was pasted twice would pay twice.
    if (recipients.findIndex((it) => it.address === address) < position) {
      throw new WalletError('recipientRepeats', { number });
    }
  });
}

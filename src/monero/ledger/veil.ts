// Under a second PIN, a transfer with a hidden wallet reads as a plain payment. What is stored stays
// a transfer, so the first PIN finds it as it was.
import type { Note, Subaddress } from './facts';
import type { Payment } from './Payment';

export type HiddenIds = ReadonlySet<string | undefined>;

/** The memo goes too, since both sides of a transfer share it. */
export function veilNote(note: Note, hidden: HiddenIds): Note {
  if (!hidden.has(note.otherWalletId)) return note;
  const { recipients, veiled } = note;
  const plain: Note = recipients ? { kind: 'normal', memo: '', recipients } : {};
  return veilNote({ ...plain, ...veiled }, hidden);
}

/** What to merge into the stored note so that it reads with this change. */
export function behindVeil(stored: Note | undefined, change: Note, hidden: HiddenIds): Note {
  if (!stored || !hidden.has(stored.otherWalletId)) return change;
  return { veiled: { ...stored.veiled, ...behindVeil(stored.veiled, change, hidden) } };
}

export function veilPayment(payment: Payment, hidden: HiddenIds): Payment {
  const { targetWalletId, series: _series, parts: _parts, ...intent } = payment.intent;
  if (!hidden.has(targetWalletId)) return payment;
  return { ...payment, intent: { ...intent, kind: 'normal', memo: '' } };
}

/** A label that nobody typed was copied from the hidden wallet. */
export function veilSubaddress(entry: Subaddress, hidden: HiddenIds): Subaddress {
  const { forTransfer: _forTransfer, fromWalletId, ...plain } = entry;
  if (!hidden.has(fromWalletId)) return entry;
  return { ...plain, label: entry.editedAt === undefined ? '' : entry.label };
}

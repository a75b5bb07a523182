// How a backup's memos and labels join a wallet's own. Each function gives only what changes, so a
// second import gives nothing.
import { isNewer } from '../editTime';
import { indexKey, type SubaddressEntry } from '../ledger/addressBook';
import type { Note, Notes, Subaddress } from '../ledger/facts';
import { sameJson } from '../sameJson';

type Written = { text?: string; editedAt?: number };

/** Between two texts of the same time, as those of 0.1.0 are, ours stays unless it is empty. */
function replaces(theirs: Written, ours: Written): boolean {
  return isNewer(theirs, ours) || (!ours.text && !!theirs.text && !isNewer(ours, theirs));
}

/** `isHere` tells whether a wallet of that id is on this phone. */
export function mergeNotes(
  noteOf: (txid: string) => Note | undefined,
  theirs: readonly [string, Note][],
  isHere: (walletId?: string) => boolean,
): Notes {
  const changes: Notes = {};
  for (const [txid, note] of theirs) {
    const ours = noteOf(txid);
    const change = ours ? changeOfNote(ours, note, isHere) : note;
    if (Object.keys(change).length > 0) changes[txid] = change;
  }
  return changes;
}

/** Only the memo is ever edited. The other fields are facts, which fill what is missing. */
function changeOfNote(ours: Note, theirs: Note, isHere: (walletId?: string) => boolean): Note {
  const { memo, editedAt, ...facts } = theirs;
  const change: Note = Object.fromEntries(
    Object.entries(facts).filter(
      ([field, value]) => value !== undefined && ours[field as keyof Note] === undefined,
    ),
  );
  if (replaces({ text: memo, editedAt }, { text: ours.memo, editedAt: ours.editedAt })) {
    Object.assign(change, { memo, editedAt });
  }
  // An earlier import may have come before the other wallet of a transfer was restored.
  if (isHere(facts.otherWalletId) && !isHere(ours.otherWalletId)) {
    change.otherWalletId = facts.otherWalletId;
  }
  return change;
}

/** An address that either phone has handed out, or seen paid, counts as that. */
export function mergeSubaddresses(
  book: readonly Subaddress[],
  theirs: readonly SubaddressEntry[],
  isHere: (walletId?: string) => boolean = () => false,
): SubaddressEntry[] {
  const known = new Map(book.map((entry) => [indexKey(entry), entry]));
  return theirs.flatMap((entry) => {
    const ours = known.get(indexKey(entry));
    if (!ours) return { ...entry, address: undefined };
    const takesTheirs = replaces({ ...entry, text: entry.label }, { ...ours, text: ours.label });
    const [newer, older] = takesTheirs ? [entry, ours] : [ours, entry];
    const keepsSender = isHere(ours.fromWalletId) || !entry.fromWalletId;
    const merged = {
      ...newer,
      // Null is one that was removed.
      request: newer.request === undefined ? older.request : newer.request,
      fromWalletId: (keepsSender ? ours : entry).fromWalletId,
      address: ours.address,
      used: ours.used || entry.used,
      forTransfer: ours.forTransfer ?? entry.forTransfer,
    };
    return sameJson(merged, ours) ? [] : merged;
  });
}

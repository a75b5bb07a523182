// Brings what another wallet's cache knows into a wallet's records. What is already here stays, so it
// is safe to repeat.
import { mergeNotes, mergeSubaddresses } from '../../monero/backup/mergeNotes';
import { indexKey, nextIndices, type SubaddressEntry } from '../../monero/ledger/addressBook';
import type { Choices } from '../../monero/ledger/choices';
import type { Note } from '../../monero/ledger/facts';
import { subaddressesIn, type WalletCache } from '../../monero/oldWallet/WalletCache';
import { sealTransactionKeys } from '../backup/walletPart';
import { CONTACT_NAME_LIMIT } from '../contacts/Contact';
import { addContacts } from '../contacts/importContacts';
import { changeLedger } from '../ledger/changeLedger';
import { withAddresses } from '../ledger/readChainChanges';
import { inQueue } from '../queues';
import { rescanWallet } from '../sync/rescanWallet';
import type { AppThunk } from '../types';
import { addWallet, updateWallet, widenLookahead } from '../wallets/manageWallets';
import { openWallets } from '../wallets/openWallets';
import type { Wallet } from '../wallets/Wallet';
import { selectWalletAt } from '../wallets/walletSelectors';
import type { WalletDraft } from './draftWallet';

/** Stores a wallet with all that came with it. After a failure, the same call finishes the work. */
export const saveDraft =
  ({ cache, address, ...draft }: WalletDraft, name: string): AppThunk<Promise<Wallet>> =>
  async (dispatch, getState, services) => {
    const twin = cache && selectWalletAt(getState(), address);
    const wallet = twin ?? (await dispatch(addWallet({ ...draft, name })));
    if (!cache) return wallet;
    await dispatch(openWallets({ retry: true }));
    if (twin) {
      await dispatch(widenLookahead(twin.id, draft.lookahead));
      const { firstHeight } = cache;
      const beganLate = firstHeight !== null && firstHeight < twin.restoreHeight;
      if (beganLate) await dispatch(rescanWallet(twin.id, firstHeight));
    }
    // As for a backup, a lock then cannot hand its contacts to a second PIN.
    await inQueue(services, 'backup', () => dispatch(importCache(wallet.id, cache)));
    return wallet;
  };

const importCache =
  (walletId: string, cache: WalletCache): AppThunk<Promise<void>> =>
  async (dispatch, _getState, services) => {
    const [notes, book] = [notesIn(cache), addressBookIn(cache)];
    await dispatch(
      changeLedger(walletId, async ({ facts }, records) => ({
        notes: mergeNotes(await records.readNotes(notes.map(([txid]) => txid)), notes, () => false),
        subaddresses: await withAddresses(
          services,
          walletId,
          mergeSubaddresses(facts.subaddresses, book),
        ),
        choices: choicesIn(cache),
        also: await sealTransactionKeys(services, walletId, cache.transactionKeys),
      })),
    );
    const contacts = cache.contacts.map(({ name, destination }) => ({
      name: [...name.trim()].slice(0, CONTACT_NAME_LIMIT).join(''),
      destination,
    }));
    await dispatch(addContacts(contacts));
    // With no room for a new one, Receive offers an address that may have been handed out.
    const addressesUnknown = !book.some(
      (it) => it.account === 0 && it.index >= (cache.labels[0]?.length ?? 0),
    );
    await dispatch(updateWallet(walletId, { addressesUnknown }));
  };

function notesIn(cache: WalletCache): [string, Note][] {
  const notes = new Map<string, Note>();
  for (const [txid, recipients] of cache.recipients) notes.set(txid, { recipients });
  for (const [txid, text] of cache.notes) {
    if (text.trim() !== '') notes.set(txid, { ...notes.get(txid), memo: text.trim() });
  }
  return [...notes];
}

/** With one more in each account for Receive, since each of the others may have been handed out. */
function addressBookIn(cache: WalletCache): SubaddressEntry[] {
  const paid = new Set(cache.paid.map(indexKey));
  const highestPaid: Record<number, number> = {};
  for (const { account, index } of cache.paid) {
    highestPaid[account] = Math.max(highestPaid[account] ?? 0, index);
  }
  const book = subaddressesIn(cache)
    .filter(({ index }) => index > 0)
    .map((entry) => ({ ...entry, used: paid.has(indexKey(entry)) }));
  const fresh = cache.labels.flatMap((_, account) =>
    nextIndices(book, highestPaid, account).map((index) => ({ account, index })),
  );
  return book.concat(fresh.map((entry) => ({ ...entry, label: '', used: false })));
}

/** They have no dates, so any edit that was made here wins. */
function choicesIn(cache: WalletCache): Choices {
  const named = subaddressesIn(cache).filter(({ index, label }) => index === 0 && label !== '');
  return {
    frozen: Object.fromEntries(cache.frozen.map((it) => [it, { value: true, editedAt: 0 }])),
    accountNames: Object.fromEntries(
      named.map(({ account, label }) => [account, { value: label, editedAt: 0 }]),
    ),
  };
}

import type { Notes } from '../../monero/ledger/facts';
import { changeLedger } from '../ledger/changeLedger';
import type { AppThunk } from '../types';
import { selectWallets } from '../wallets/walletSelectors';
import { type Contact, nameFinder } from './Contact';

/**
 * A payment from before its contact was saved, or from release 0.1.0, has no name of its own and shows
 * the contact's. This writes that down before the contact changes or goes.
 */
export const keepNames =
  (leaving: readonly Contact[]): AppThunk<Promise<unknown>> =>
  async (dispatch, getState) => {
    if (leaving.length === 0) return;
    const nameOf = nameFinder(leaving);
    const plan: Parameters<typeof changeLedger>[1] = async (_view, records) => {
      const notes: Notes = {};
      for (const [txid, { recipients = [] }] of await records.readAllNotes()) {
        if (!recipients.some((it) => !it.name && nameOf(it))) continue;
        notes[txid] = {
          recipients: recipients.map((it) => ({ ...it, name: it.name ?? nameOf(it) })),
        };
      }
      return Object.keys(notes).length > 0 ? { notes } : null;
    };
    // A wallet that cannot be read must not keep a wrong address among the contacts.
    return Promise.allSettled(
      selectWallets(getState()).map(({ id }) => dispatch(changeLedger(id, plan))),
    );
  };

// One wallet's part of a backup: reading it from the records, and merging it into them.
import type { WalletPart } from '../../monero/backup/contents';
import { mergeNotes, mergeSubaddresses } from '../../monero/backup/mergeNotes';
import { mergeLosses, mergePayments, paymentsToKeep } from '../../monero/backup/mergePayments';
import type { WalletView } from '../../monero/ledger/view';
import { putRecord } from '../../services/records/Records';
import type { Services } from '../../services/Services';
import { COLLECTIONS } from '../collections';
import { changeLedger, readLedger } from '../ledger/changeLedger';
import type { LedgerRecords } from '../ledger/LedgerRecords';
import { withAddresses } from '../ledger/readChainChanges';
import { readyAddress } from '../ledger/settleWallet';
import { watchSweeps } from '../links/linkListeners';
import { transactionKeyId } from '../payments/readTransactionKey';
import type { AppThunk } from '../types';
import type { Wallet } from '../wallets/Wallet';
import { selectWallet } from '../wallets/walletSelectors';

export const readPart =
  (wallet: Wallet): AppThunk<Promise<WalletPart>> =>
  (dispatch, _getState, services) =>
    dispatch(
      readLedger(wallet.id, async (view, records) => {
        const { id, name, renamedAt, createdAt, restoreHeight, startCheck } = wallet;
        const { subaddresses, choices, losses } = view.facts;
        const notes = await records.readAllNotes();
        return {
          ...{ id, name, renamedAt, createdAt, restoreHeight, notes, choices },
          isStartCertain: startCheck === 'certain',
          lookahead: wallet.lookahead,
          addressesUnknown: wallet.addressesUnknown === true,
          transactionKeys: await openTransactionKeys(services, view, records, notes),
          subaddresses: subaddresses.map(({ address: _derived, ...entry }) => entry),
          rings: await services.engine.readRings({ walletId: id }),
          payments: paymentsToKeep(view),
          lostPayment: view.lostPayment && losses.payments,
        };
      }),
    );

/** A key's record does not show its transaction. The notes name nearly all, and the history the rest. */
async function openTransactionKeys(
  { records, vault }: Services,
  { walletId, facts }: WalletView,
  ledger: LedgerRecords,
  notes: WalletPart['notes'],
) {
  const find = (txids: string[]) => records.find(COLLECTIONS.transactionKeys, walletId, txids);
  const noted = notes.map(([txid]) => txid);
  let result = await find(noted);
  if (result.others > 0) {
    const attempts = facts.payments.flatMap((payment) => payment.attempts);
    const spends = (await ledger.readChain(0, facts.head.count)).filter((it) => it.spends);
    result = await find([...attempts, ...spends].map(({ txid }) => txid).concat(noted));
  }
  const keys: [string, string][] = [];
  for (const [txid, sealed] of result.found) {
    keys.push([txid, await vault.open(transactionKeyId(txid), sealed)]);
  }
  return keys;
}

/** The records of those that the wallet lacks. */
export async function sealTransactionKeys(
  { records, vault }: Services,
  walletId: string,
  keys: WalletPart['transactionKeys'],
) {
  const txids = keys.map(([txid]) => txid);
  const { found: known } = await records.find(COLLECTIONS.transactionKeys, walletId, txids);
  const changes = [];
  for (const [txid, key] of keys.filter(([id]) => !known.has(id))) {
    const sealed = await vault.seal(transactionKeyId(txid), key);
    changes.push(putRecord(COLLECTIONS.transactionKeys, walletId, txid, sealed));
  }
  return changes;
}

interface Import {
  /** This phone's id of each wallet, by the backup's. One that is not here reads as deleted. */
  localIds: ReadonlyMap<string | undefined, string>;
  paidHere: ReadonlySet<string>;
}

/** All but the rings is one write. */
export const mergePart =
  (walletId: string, part: WalletPart, { localIds, paidHere }: Import): AppThunk<Promise<void>> =>
  async (dispatch, getState, services) => {
    const localId = (id?: string) => localIds.get(id) ?? id;
    const isHere = (id?: string) => id !== undefined && !!selectWallet(getState(), id);
    const notes = part.notes.map(([txid, note]): (typeof part.notes)[number] => [
      txid,
      note.otherWalletId ? { ...note, otherWalletId: localId(note.otherWalletId) } : note,
    ]);
    const payments = part.payments.map(({ intent, ...payment }) => ({
      ...payment,
      intent: { ...intent, walletId, targetWalletId: localId(intent.targetWalletId) },
    }));

    const subaddresses = part.subaddresses.map((entry) =>
      entry.fromWalletId ? { ...entry, fromWalletId: localId(entry.fromWalletId) } : entry,
    );

    // First, so that no payment can be tried again without its rings.
    await services.engine.addRings({ walletId, rings: part.rings });
    await dispatch(
      changeLedger(walletId, async ({ facts }, records) => ({
        notes: mergeNotes(await records.readNotes(notes.map(([txid]) => txid)), notes, isHere),
        subaddresses: await withAddresses(
          services,
          walletId,
          mergeSubaddresses(facts.subaddresses, subaddresses, isHere),
        ),
        choices: part.choices,
        imported: mergePayments(facts.payments, payments, { paidHere, isHere }),
        losses: mergeLosses(facts.losses, part.lostPayment),
        also: await sealTransactionKeys(services, walletId, part.transactionKeys),
      })),
    );
    await dispatch(readyAddress(walletId));
    await dispatch(watchSweeps(walletId));
  };

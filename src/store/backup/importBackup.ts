import { addListener } from '@reduxjs/toolkit';

import type { WalletPart } from '../../monero/backup/contents';
import { payeesOf } from '../../monero/backup/mergePayments';
import { isUnseen } from '../../monero/ledger/paymentState';
import { readLedger } from '../ledger/changeLedger';
import { selectPayments } from '../ledger/ledgerSelectors';
import { saveSettings } from '../persistence';
import { inQueue } from '../queues';
import { withoutLeaving } from '../security/leaving';
import { selectOpenSetId } from '../security/pinSetsSlice';
import { selectKeysOpen } from '../security/securitySelectors';
import { keysOpened } from '../security/securitySlice';
import { syncRequested } from '../sync/syncSlice';
import type { AppThunk } from '../types';
import { widenLookahead } from '../wallets/manageWallets';
import { openWallets } from '../wallets/openWallets';
import { selectIsCopy, selectWallets } from '../wallets/walletSelectors';
import { MAX_BACKUP_BYTES, openBackup } from './backupFile';
import { backupImported } from './backupSlice';
import { readBackupKey, requireOpen } from './makeBackup';
import { mergeSharedPart } from './sharedPart';
import { mergeNames, mergeStart } from './walletDetails';
import { mergePart } from './walletPart';

export interface ImportOutcome {
  madeAt: number;
  /** Of the wallets whose parts were taken. */
  names: string[];
  /** How many wallets of the backup are not on this phone. */
  missing: number;
  /** It brought a payment that the app will not resend by itself. */
  unsettled: boolean;
}

/** Null when the user picks no file. */
export const pickBackup =
  (): AppThunk<Promise<ImportOutcome | null>> =>
  async (dispatch, getState, { files }) => {
    const setId = selectOpenSetId(getState());
    const [bytes] = await dispatch(withoutLeaving(files.pick({ maxBytes: MAX_BACKUP_BYTES })));
    if (!bytes) return null;
    // Android's picker is another app, so the keys were dropped and may not be back yet.
    if (!selectKeysOpen(getState())) await dispatch(untilKeysOpen());
    // The file was picked for the wallets and contacts of another PIN.
    if (setId !== selectOpenSetId(getState())) return null;
    return dispatch(importBackup(bytes));
  };

const untilKeysOpen = (): AppThunk<Promise<void>> => (dispatch) =>
  new Promise((resolve) =>
    dispatch(
      addListener({
        actionCreator: keysOpened,
        effect: (_action, { unsubscribe }) => resolve(unsubscribe()),
      }),
    ),
  );

/**
 * Nothing changes before the whole file has been checked. Every step after that is a merge, so an
 * import that was cut short, or that came before some of its wallets, is finished by repeating it.
 */
export const importBackup =
  (bytes: Uint8Array): AppThunk<Promise<ImportOutcome>> =>
  (dispatch, getState, services) =>
    inQueue(services, 'backup', async () => {
      const keys = new Map<string, Uint8Array>();
      for (const wallet of selectWallets(getState())) {
        if (selectIsCopy(getState(), wallet)) continue;
        keys.set(wallet.id, await readBackupKey(services, wallet.id));
      }
      const { shared, parts, copies, unopened } = await openBackup(services, bytes, keys);
      await dispatch(openWallets({ retry: true }));
      for (const walletId of parts.keys()) requireOpen(getState(), walletId);

      const { changedSince } = getState().backup;
      const all = [...parts, ...copies];
      const localIds = new Map(all.map(([walletId, { id }]) => [id, walletId]));
      const paidHere = await dispatch(findPaidHere(all.map(([, part]) => part)));
      for (const [walletId, part] of all) {
        // The start first: to a scan that began too late, a payment's coins would seem lost.
        await dispatch(widenLookahead(walletId, part.lookahead));
        await dispatch(mergeStart(walletId, part));
        await dispatch(mergePart(walletId, part, { localIds, paidHere }));
      }
      await dispatch(mergeNames(parts));
      await dispatch(mergeSharedPart(shared));
      dispatch(backupImported({ changedSince }));
      dispatch(syncRequested());
      await dispatch(saveSettings());

      const taken = selectWallets(getState()).filter(({ id }) => parts.has(id));
      const unsettled = selectPayments(getState()).some(
        ({ payment, state }) => payment.isImported && payment.isPaused && isUnseen(state),
      );
      const names = taken.map(({ name }) => name);
      return { madeAt: shared.madeAt, names, missing: unopened, unsettled };
    });

/** The payees of payments, from any wallet here, that the backup does not know of. */
const findPaidHere =
  (parts: readonly WalletPart[]): AppThunk<Promise<Set<string>>> =>
  async (dispatch, getState) => {
    if (parts.every(({ payments }) => payments.length === 0)) return new Set();
    const inBackup = new Set(
      parts.flatMap(({ notes }) => notes.flatMap(([txid, note]) => (note.recipients ? txid : []))),
    );
    const payees = new Set<string>();
    for (const { id } of selectWallets(getState())) {
      const notes = await dispatch(readLedger(id, (_view, records) => records.readAllNotes()));
      for (const [txid, { recipients = [] }] of notes) {
        if (!inBackup.has(txid)) payeesOf(recipients).forEach((payee) => payees.add(payee));
      }
    }
    return payees;
  };

// Follows the user's edits, for the reminder and for the times by which an import decides.
import { isAnyOf, type UnknownAction } from '@reduxjs/toolkit';

import { editTime } from '../../monero/editTime';
import { contactsChanged, selectContacts } from '../contacts/contactsSlice';
import { factsStored } from '../ledger/ledgerSlice';
import { nodeDeleted, nodeSaved } from '../network/networkSlice';
import { saveSettings } from '../persistence';
import { alertAdded, alertDeleted } from '../prices/pricesSlice';
import type { AppThunk, RootState, StartListening } from '../types';
import { selectWallet } from '../wallets/walletSelectors';
import { walletUpdated } from '../wallets/walletsSlice';
import { changeNoticed, itemDeleted, itemKey, nodeEdited } from './backupSlice';

const editsList = isAnyOf(contactsChanged, nodeSaved, nodeDeleted, alertAdded, alertDeleted);

export function listenForBackup(startListening: StartListening): void {
  startListening({
    predicate: (action, now, before) =>
      now.backup.changedSince === null && (isEdit(action, before) || holdsOldEdits(action, now)),
    effect: (_action, { dispatch, extra }) => void dispatch(changeNoticed(extra.clock.now())),
  });

  startListening({
    matcher: editsList,
    effect(action, { dispatch, getOriginalState }) {
      dispatch(noteTimes(action, getOriginalState()));
      // A failure is met again, and shown, at the next save.
      dispatch(saveSettings()).catch(() => undefined);
    },
  });
}

function isEdit(action: UnknownAction, before: RootState): boolean {
  if (walletUpdated.match(action)) {
    return action.payload.name !== selectWallet(before, action.payload.id)?.name;
  }
  return factsStored.match(action) ? action.payload.isEdit === true : editsList(action);
}

/** Release 0.1.0 had no backups, so all that it stored is such a change. */
function holdsOldEdits(action: UnknownAction, state: RootState): boolean {
  if (state.backup.hasBackup || !factsStored.match(action)) return false;
  const { notes, subaddresses } = action.payload.facts;
  return (
    selectContacts(state).length > 0 ||
    Object.values(notes).some(({ memo }) => memo !== undefined) ||
    subaddresses.some(({ label }) => label !== '')
  );
}

const noteTimes =
  (action: UnknownAction, before: RootState): AppThunk =>
  (dispatch, _getState, { clock }) => {
    const { nodeEdits, deletions } = before.backup;
    function edit(id: string, editedAt = 0) {
      const key = itemKey(id);
      const last = Math.max(editedAt, nodeEdits[key] ?? 0, deletions[key] ?? 0);
      return { key, at: editTime(clock.now(), last) };
    }

    if (nodeSaved.match(action)) {
      const { node, replaces = node.url } = action.payload;
      if (replaces !== node.url) dispatch(itemDeleted(edit(replaces)));
      dispatch(nodeEdited(edit(node.url)));
    } else if (nodeDeleted.match(action) || alertDeleted.match(action)) {
      dispatch(itemDeleted(edit(action.payload)));
    } else if (contactsChanged.match(action)) {
      const staying = new Set(action.payload.map(({ id }) => id));
      for (const { id, editedAt } of selectContacts(before)) {
        if (!staying.has(id)) dispatch(itemDeleted(edit(id, editedAt)));
      }
    }
  };

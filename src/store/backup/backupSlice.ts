import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { hasNoWalletLeft } from '../security/securitySlice';

const MONTH_MS = 30 * 86_400_000;

/** Times by `itemKey`. See `editTime`. */
export type ItemTimes = Record<string, number>;

interface BackupState {
  /** When a backup was last handed to the share sheet. */
  madeAt: number | null;
  /** What is on this phone has been in a backup, made or imported, up to `changedSince`. */
  hasBackup: boolean;
  /** The time of the oldest change that is in no backup. */
  changedSince: number | null;
  /** Home has said so, and is silent until after the next backup. */
  wasReminded: boolean;
  nodeEdits: ItemTimes;
  /** So that an older backup does not bring back what the user has deleted. */
  deletions: ItemTimes;
}

const initialState: BackupState = {
  madeAt: null,
  hasBackup: false,
  changedSince: null,
  wasReminded: false,
  nodeEdits: {},
  deletions: {},
};

/** Names a contact or an alert by its id, or a node by its URL. A hash, so that a deleted URL is gone. */
export const itemKey = (id: string) => bytesToHex(sha256(utf8ToBytes(id)).subarray(0, 12));

type ItemEdit = PayloadAction<{ key: string; at: number }>;

export const backupSlice = createSlice({
  name: 'backup',
  initialState,
  reducers: {
    changeNoticed(state, { payload: now }: PayloadAction<number>) {
      state.changedSince ??= now;
    },
    backupMade: (state, { payload: madeAt }: PayloadAction<number>) => ({
      ...state,
      madeAt,
      hasBackup: true,
      changedSince: null,
      wasReminded: false,
    }),
    /** What an import changes is in that backup, so `changedSince` goes back to what it was. */
    backupImported(state, { payload }: PayloadAction<Pick<BackupState, 'changedSince'>>) {
      state.hasBackup = true;
      state.changedSince = payload.changedSince;
    },
    reminderSeen(state) {
      state.wasReminded = true;
    },
    nodeEdited(state, { payload }: ItemEdit) {
      state.nodeEdits[payload.key] = payload.at;
    },
    itemDeleted(state, { payload }: ItemEdit) {
      state.deletions[payload.key] = payload.at;
      delete state.nodeEdits[payload.key];
    },
    timesMerged: (
      state,
      { payload }: PayloadAction<Pick<BackupState, 'nodeEdits' | 'deletions'>>,
    ) => ({
      ...state,
      ...payload,
    }),
  },
  // Contacts and alerts go with the last wallet, and a backup must then bring back all of them.
  extraReducers: (builder) => builder.addMatcher(hasNoWalletLeft, () => initialState),
  selectors: {
    selectLastBackup: (state) => state.madeAt,
    /** Since when changes are in no backup, if Home should now say so. */
    selectDueReminder: ({ changedSince, wasReminded }, now: number) =>
      changedSince !== null && !wasReminded && now - changedSince >= MONTH_MS ? changedSince : null,
  },
});

export const {
  backupImported,
  backupMade,
  changeNoticed,
  itemDeleted,
  nodeEdited,
  reminderSeen,
  timesMerged,
} = backupSlice.actions;
export const { selectDueReminder, selectLastBackup } = backupSlice.selectors;

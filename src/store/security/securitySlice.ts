import { createSlice, type PayloadAction, type UnknownAction } from '@reduxjs/toolkit';

import type { Problem } from '../../monero/WalletError';
import type { PresenceState } from '../../services/presence/Presence';

export const AUTO_LOCK_MINUTES = [0, 1, 5, 15] as const;
export type AutoLockMinutes = (typeof AUTO_LOCK_MINUTES)[number];

/** `pay`, `reveal` and `prove` accept biometrics. The others take the PIN alone. */
export type ApprovalReason =
  'pay' | 'reveal' | 'prove' | 'viewSeed' | 'backUp' | 'deleteWallet' | 'changeSecurity';

export interface SecurityState {
  started: boolean;
  /** Why storage cannot be used. The gate then shows nothing else. */
  problem: Problem | null;
  hasPin: boolean;
  /** The gate asks for the PIN. */
  locked: boolean;
  /** The vault key is loaded: the app is unlocked and not in the background. */
  keysOpen: boolean;
  /** Goes up whenever the keys are dropped. What was allowed under another number no longer is. */
  session: number;
  erasures: number;
  presence: PresenceState;
  /** A prompt, dialog or sheet of the system is up, at our request. */
  errands: number;
  approval: ApprovalReason | null;
  autoLockMinutes: AutoLockMinutes;
  biometrics: boolean;
  /** Biometrics were switched off because the phone's enrolment changed. */
  biometricsChanged: boolean;
}

const initialState: SecurityState = {
  started: false,
  problem: null,
  hasPin: false,
  locked: false,
  keysOpen: false,
  session: 0,
  erasures: 0,
  presence: 'active',
  errands: 0,
  approval: null,
  autoLockMinutes: 1,
  biometrics: false,
  biometricsChanged: false,
};

const slice = createSlice({
  name: 'security',
  initialState,
  reducers: {
    /** Settings are restored and the wallets are listed. No wallet is open yet. */
    appStarted(state, { payload }: PayloadAction<{ hasWallets: boolean }>) {
      state.started = true;
      state.problem = null;
      state.hasPin = state.locked = payload.hasWallets;
      state.biometrics &&= payload.hasWallets;
    },
    storageRefused(state, { payload }: PayloadAction<Problem>) {
      state.problem = payload;
    },
    /** Every wallet and record is gone. It follows a `walletDeleted` for each wallet. */
    appErased(state) {
      state.erasures += 1;
    },
    pinChosen(state) {
      state.hasPin = true;
    },
    pinRemoved: ({ started, session, erasures, presence, errands }) => ({
      ...initialState,
      started,
      session,
      erasures,
      presence,
      errands,
    }),
    unlocked(state) {
      state.locked = false;
    },
    /** The app has locked. Going to the background alone only drops the keys. */
    appLocked(state) {
      state.locked = true;
    },
    keysOpened(state) {
      state.keysOpen = true;
    },
    keysDropped(state) {
      state.keysOpen = false;
      state.session += 1;
    },
    presenceChanged(state, { payload }: PayloadAction<PresenceState>) {
      state.presence = payload;
    },
    errandsChanged(state, { payload }: PayloadAction<1 | -1>) {
      state.errands += payload;
    },
    approvalChanged(state, { payload }: PayloadAction<ApprovalReason | null>) {
      state.approval = payload;
    },
    autoLockChosen(state, { payload }: PayloadAction<AutoLockMinutes>) {
      state.autoLockMinutes = payload;
    },
    biometricsSwitched(state, { payload }: PayloadAction<boolean>) {
      state.biometrics = payload;
      state.biometricsChanged = false;
    },
    enrolmentChanged(state) {
      state.biometrics = false;
      state.biometricsChanged = true;
    },
  },
});

export const securityReducer = slice.reducer;
export const {
  appErased,
  appLocked,
  appStarted,
  approvalChanged,
  autoLockChosen,
  biometricsSwitched,
  enrolmentChanged,
  errandsChanged,
  keysDropped,
  keysOpened,
  pinChosen,
  pinRemoved,
  presenceChanged,
  storageRefused,
  unlocked,
} = slice.actions;

/** The next wallet may be someone else's. A start counts too, since a kill can precede the save. */
export const hasNoWalletLeft = (action: UnknownAction) =>
  pinRemoved.match(action) || (appStarted.match(action) && !action.payload.hasWallets);

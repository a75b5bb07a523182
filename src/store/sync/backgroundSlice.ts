import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { hasNoWalletLeft } from '../security/securitySlice';

export interface BackgroundState {
  /** Whether the app may use the network while it is not in front. */
  enabled: boolean;
  /** Large downloads wait while the phone is on mobile data. */
  wifiOnly: boolean;
  /** Whether a background run notifies of incoming payments. */
  announces: boolean;
  /** By wallet: marks of the payments that it has told of, and that the user has not yet seen. */
  announced: Record<string, string[]>;
  /** Null until the phone has said. */
  metered: boolean | null;
  /** How a long scan is kept going: by Android's data-sync service, or by a screen that stays on. */
  keeper: 'service' | 'screen' | null;
}

export const PERSISTED_BACKGROUND: (keyof BackgroundState)[] = [
  'enabled',
  'wifiOnly',
  'announces',
  'announced',
];

const initialState: BackgroundState = {
  enabled: true,
  wifiOnly: true,
  announces: false,
  announced: {},
  metered: null,
  keeper: null,
};

const slice = createSlice({
  name: 'background',
  initialState,
  reducers: {
    backgroundSyncSwitched(state, { payload }: PayloadAction<boolean>) {
      state.enabled = payload;
    },
    wifiOnlySwitched(state, { payload }: PayloadAction<boolean>) {
      state.wifiOnly = payload;
    },
    announcingSwitched(state, { payload }: PayloadAction<boolean>) {
      state.announces = payload;
      state.announced = {};
    },
    paymentsAnnounced(state, { payload }: PayloadAction<BackgroundState['announced']>) {
      state.announced = payload;
    },
    connectionChanged(state, { payload }: PayloadAction<{ metered: boolean }>) {
      state.metered = payload.metered;
    },
    keeperChanged(state, { payload }: PayloadAction<BackgroundState['keeper']>) {
      state.keeper = payload;
    },
  },
  extraReducers: (builder) =>
    builder.addMatcher(hasNoWalletLeft, (state) => ({ ...state, announces: false, announced: {} })),
});

export const backgroundReducer = slice.reducer;
export const {
  announcingSwitched,
  paymentsAnnounced,
  backgroundSyncSwitched,
  connectionChanged,
  keeperChanged,
  wifiOnlySwitched,
} = slice.actions;

import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface BackgroundState {
  /** Whether the app may use the network while it is not in front. */
  enabled: boolean;
  /** Large downloads wait while the phone is on mobile data. */
  wifiOnly: boolean;
  /** Null until the phone has said. */
  metered: boolean | null;
  /** How a long scan is kept going: by Android's data-sync service, or by a screen that stays on. */
  keeper: 'service' | 'screen' | null;
}

export const PERSISTED_BACKGROUND: (keyof BackgroundState)[] = ['enabled', 'wifiOnly'];

const initialState: BackgroundState = {
  enabled: true,
  wifiOnly: true,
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
    connectionChanged(state, { payload }: PayloadAction<{ metered: boolean }>) {
      state.metered = payload.metered;
    },
    keeperChanged(state, { payload }: PayloadAction<BackgroundState['keeper']>) {
      state.keeper = payload;
    },
  },
});

export const backgroundReducer = slice.reducer;
export const { backgroundSyncSwitched, connectionChanged, keeperChanged, wifiOnlySwitched } =
  slice.actions;

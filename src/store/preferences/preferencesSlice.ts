import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Language } from '../../i18n/languages';

export interface Preferences {
  theme: 'system' | 'light' | 'dark';
  language: Language | 'system';
  hideBalance: boolean;
  shufflePinPad: boolean;
}

const initialState: Preferences = {
  theme: 'system',
  language: 'system',
  hideBalance: false,
  shufflePinPad: false,
};

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    preferencesChanged: (state, { payload }: PayloadAction<Partial<Preferences>>) => ({
      ...state,
      ...payload,
    }),
  },
  selectors: { selectPreferences: (state) => state },
});

export const { preferencesChanged } = preferencesSlice.actions;
export const { selectPreferences } = preferencesSlice.selectors;

import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { hasNoWalletLeft } from '../security/securitySlice';

export const widgetsSlice = createSlice({
  name: 'widgets',
  initialState: { hideAmounts: true },
  reducers: {
    widgetAmountsHidden(state, { payload }: PayloadAction<boolean>) {
      state.hideAmounts = payload;
    },
  },
  extraReducers: (builder) => builder.addMatcher(hasNoWalletLeft, () => ({ hideAmounts: true })),
  selectors: { selectHideWidgetAmounts: (state) => state.hideAmounts },
});

export const { widgetAmountsHidden } = widgetsSlice.actions;
export const { selectHideWidgetAmounts } = widgetsSlice.selectors;

import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const widgetsSlice = createSlice({
  name: 'widgets',
  initialState: { hideAmounts: true },
  reducers: {
    widgetAmountsHidden(state, { payload }: PayloadAction<boolean>) {
      state.hideAmounts = payload;
    },
  },
  selectors: { selectHideWidgetAmounts: (state) => state.hideAmounts },
});

export const { widgetAmountsHidden } = widgetsSlice.actions;
export const { selectHideWidgetAmounts } = widgetsSlice.selectors;

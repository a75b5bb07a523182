import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { walletDeleted } from '../wallets/walletsSlice';
import type { AddressBook, Subaddress } from './AddressBook';

export const receiveSlice = createSlice({
  name: 'receive',
  /** A copy of the address books, by wallet id. */
  initialState: {} as Record<string, Subaddress[]>,
  reducers: {
    addressBookStored(state, { payload }: PayloadAction<AddressBook>) {
      state[payload.walletId] = payload.subaddresses;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(walletDeleted, (state, { payload }) => {
      delete state[payload.walletId];
    }),
});

export const { addressBookStored } = receiveSlice.actions;

import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { AtomicText } from '../../monero/amount';
import type { Problem } from '../../monero/WalletError';

/** The link that the user has opened, without its secret. */
export interface Claim {
  /** The id of the engine's wallet for it. */
  id: string;
  /** It was opened before there was a wallet, so Home goes on with it. */
  awaitsWallet: boolean;
  /** Null until the chain has been searched. The amount is all that the link holds. */
  finding: { amount: AtomicText } | { problem: Problem } | null;
}

interface LinksState {
  claim: Claim | null;
  /** How far the scan for a claim has come, from 0 to 1. */
  scanned: number | null;
}

const initialState: LinksState = { claim: null, scanned: null };

export const linksSlice = createSlice({
  name: 'links',
  initialState,
  reducers: {
    claimOpened(state, { payload }: PayloadAction<Omit<Claim, 'finding'>>) {
      state.claim = { ...payload, finding: null };
    },
    claimChanged(state, { payload }: PayloadAction<Partial<Claim> & { id: string }>) {
      if (state.claim?.id === payload.id) Object.assign(state.claim, payload);
    },
    claimClosed(state) {
      state.claim = null;
    },
    linkScanMoved(state, { payload }: PayloadAction<number | null>) {
      state.scanned = payload;
    },
  },
});

export const { claimOpened, claimChanged, claimClosed, linkScanMoved } = linksSlice.actions;

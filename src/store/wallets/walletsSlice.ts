import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Problem } from '../../monero/WalletError';
import { keysDropped, keysOpened } from '../security/securitySlice';
import { type Wallet, type WalletAccess, withDistinctNames } from './Wallet';

export interface WalletsState {
  /** Oldest first. A copy of the records. */
  list: Wallet[];
  activeId: string | null;
  access: Record<string, WalletAccess>;
  /** Why a wallet did not open. It is tried again at the next unlock, and a passing fault sooner. */
  problems: Record<string, Problem>;
  /** Wallets whose record is there and cannot be read. Nothing of theirs is touched. */
  unreadableIds: string[];
}

interface Opening {
  walletId: string;
  access: 'view' | 'full';
  /** The engine then knows nothing of the chain, and scans from the restore height. */
  rebuilt: boolean;
  /** How far it had scanned, when this was the opening of its files. */
  height?: number;
}

const initialState: WalletsState = {
  list: [],
  activeId: null,
  access: {},
  problems: {},
  unreadableIds: [],
};

const byAge = (first: Wallet, second: Wallet) => first.createdAt - second.createdAt;

function keepActiveListed(state: WalletsState) {
  if (!state.list.some(({ id }) => id === state.activeId)) {
    state.activeId = state.list[0]?.id ?? null;
  }
}

const slice = createSlice({
  name: 'wallets',
  initialState,
  reducers: {
    walletsListed(state, { payload }: PayloadAction<Pick<WalletsState, 'list' | 'unreadableIds'>>) {
      state.list = withDistinctNames([...payload.list].sort(byAge));
      state.unreadableIds = payload.unreadableIds;
      for (const { id } of state.list) state.access[id] ??= 'closed';
      keepActiveListed(state);
    },
    walletAdded(state, { payload: wallet }: PayloadAction<Wallet>) {
      state.list.push(wallet);
      state.access[wallet.id] = 'closed';
      state.activeId = wallet.id;
    },
    walletUpdated(state, { payload: wallet }: PayloadAction<Wallet>) {
      state.list = withDistinctNames(
        state.list.map((listed) => (listed.id === wallet.id ? wallet : listed)).sort(byAge),
      );
    },
    walletSelected(state, { payload }: PayloadAction<{ walletId: string }>) {
      if (payload.walletId in state.access) state.activeId = payload.walletId;
    },
    walletOpened(state, { payload }: PayloadAction<Opening>) {
      state.access[payload.walletId] = payload.access;
      delete state.problems[payload.walletId];
    },
    walletFailed(state, { payload }: PayloadAction<{ walletId: string; problem: Problem }>) {
      state.problems[payload.walletId] = payload.problem;
      if (payload.problem.code === 'walletDamaged') state.access[payload.walletId] = 'closed';
    },
    walletDeleted(state, { payload: { walletId } }: PayloadAction<{ walletId: string }>) {
      state.list = state.list.filter(({ id }) => id !== walletId);
      state.unreadableIds = state.unreadableIds.filter((id) => id !== walletId);
      delete state.access[walletId];
      delete state.problems[walletId];
      keepActiveListed(state);
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(keysDropped, ({ list, access }) => {
        for (const { id } of list) if (access[id] === 'full') access[id] = 'view';
      })
      .addCase(keysOpened, (state) => {
        const damaged = ([, { code }]: [string, Problem]) => code === 'walletDamaged';
        state.problems = Object.fromEntries(Object.entries(state.problems).filter(damaged));
      }),
});

export const walletsReducer = slice.reducer;
export const {
  walletAdded,
  walletDeleted,
  walletFailed,
  walletOpened,
  walletSelected,
  walletsListed,
  walletUpdated,
} = slice.actions;

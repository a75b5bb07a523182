import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { FIRST_SET } from '../../services/pin/PinGuard';

/**
 * What a second PIN opens. Sets nest: the first PIN's holds every wallet, and each further one a part
 * of the one before. So a second PIN can have a second PIN, and need not pretend to.
 */
export interface PinSet {
  id: string;
  walletIds: string[];
}

interface PinSetsState {
  /** The set whose wallets, contacts and settings the store holds. */
  openId: string;
  /** The sets inside it, outermost first. Nothing here tells of those around it. */
  inner: PinSet[];
  /** How often another set has been opened since the start. */
  switches: number;
  /** The persisted fields of the sets that are not open, by set and slice. */
  parked: Record<string, Record<string, object>>;
}

const initialState: PinSetsState = { openId: FIRST_SET, inner: [], switches: 0, parked: {} };

/** The root reducer answers it, by exchanging every slice that belongs to a set. */
export const setOpened = createAction<{ setId: string; knownIds: string[] }>('pinSets/opened');

export const pinSetsSlice = createSlice({
  name: 'pinSets',
  initialState,
  reducers: {
    innerSetsListed(state, { payload }: PayloadAction<PinSet[]>) {
      state.inner = payload;
    },
  },
  selectors: {
    selectOpenSetId: (state) => state.openId,
    /** The set of the open PIN's second PIN, if it has one. */
    selectSecondSet: (state): PinSet | undefined => state.inner[0],
    /** What biometrics and a locked phone show. Undefined when that is the open set. */
    selectInnermostSet: (state) => state.inner.at(-1),
  },
});

export const { innerSetsListed } = pinSetsSlice.actions;
export const { selectInnermostSet, selectOpenSetId, selectSecondSet } = pinSetsSlice.selectors;

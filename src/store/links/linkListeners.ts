import { isAnyOf } from '@reduxjs/toolkit';

import { sweptCoinsOf } from '../../monero/ledger/sweptCoins';
import { readLedger } from '../ledger/changeLedger';
import { paymentStored } from '../payments/paymentsSlice';
import { appErased } from '../security/securitySlice';
import { reportingFaults } from '../sync/followEngine';
import type { AppThunk, StartListening } from '../types';
import { walletOpened } from '../wallets/walletsSlice';
import { closeClaim } from './claimLink';

export function listenForLinks(startListening: StartListening): void {
  startListening({
    matcher: isAnyOf(paymentStored, appErased),
    effect(action, { dispatch }) {
      if (!paymentStored.match(action) || action.payload === 'claim') dispatch(closeClaim());
    },
  });

  // A wallet's files may have been built while its payments were not at hand.
  startListening({
    actionCreator: walletOpened,
    async effect({ payload: { walletId, access } }, { dispatch }) {
      if (access !== 'full') return;
      await dispatch(reportingFaults(walletId, () => dispatch(watchSweeps(walletId))));
    },
  });
}

/** Has the engine follow the coins of the links that the wallet's payments sweep. */
export const watchSweeps =
  (walletId: string): AppThunk<Promise<void>> =>
  (dispatch, _getState, { engine }) =>
    dispatch(
      readLedger(walletId, async ({ facts }) => {
        const keyImages = sweptCoinsOf(facts.payments);
        if (keyImages.length > 0) await engine.watchCoins({ walletId, keyImages });
      }),
    );

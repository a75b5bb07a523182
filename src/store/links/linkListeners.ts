import { isAnyOf } from '@reduxjs/toolkit';

import { UNLOCK_CONFIRMATIONS } from '../../monero/chain';
import { isOutgoing, keyImagesOf } from '../../monero/ledger/Payment';
import { readLedger } from '../ledger/changeLedger';
import { paymentStored } from '../payments/paymentsSlice';
import { appErased } from '../security/securitySlice';
import { reportingFaults } from '../sync/followEngine';
import type { StartListening } from '../types';
import { walletOpened } from '../wallets/walletsSlice';
import { closeClaim } from './claimLink';

export function listenForLinks(startListening: StartListening): void {
  startListening({
    matcher: isAnyOf(paymentStored, appErased),
    effect(action, { dispatch }) {
      if (!paymentStored.match(action) || action.payload === 'claim') dispatch(closeClaim());
    },
  });

  // A rebuilt wallet has forgotten the links that it has swept.
  startListening({
    actionCreator: walletOpened,
    async effect({ payload: { walletId, access } }, { dispatch, extra: { engine } }) {
      if (access !== 'full') return;
      const watchSweeps = readLedger(walletId, async ({ facts }) => {
        for (const payment of facts.payments.filter((it) => !isOutgoing(it))) {
          const fromHeight = Math.max(payment.height - UNLOCK_CONFIRMATIONS, 0);
          await engine.watchCoins({
            walletId,
            keyImages: keyImagesOf(payment.attempts[0]),
            fromHeight,
          });
        }
      });
      await dispatch(reportingFaults(walletId, () => dispatch(watchSweeps)));
    },
  });
}

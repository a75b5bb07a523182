import { UNLOCK_CONFIRMATIONS } from '../../monero/chain';
import { selectLedger } from '../ledger/ledgerSelectors';
import { reportingFaults } from '../ledger/reportingFaults';
import { isOutgoing, reservedKeyImages } from '../payments/Payment';
import { selectReview, selectWalletPayments } from '../payments/paymentSelectors';
import { paymentsStored } from '../payments/paymentsSlice';
import { appErased, appStarted } from '../security/securitySlice';
import { tipReached } from '../sync/syncSlice';
import type { AppThunk, StartListening } from '../types';
import { walletOpened } from '../wallets/walletsSlice';
import { closeClaim } from './claimLink';
import { loadLinks } from './linkRecords';
import { settleLinks } from './settleLinks';

export function listenForLinks(startListening: StartListening): void {
  startListening({
    actionCreator: appStarted,
    // Settling reads each link's record again, and reports a failure.
    effect: (_action, { dispatch }) => dispatch(loadLinks()).catch(() => undefined),
  });

  startListening({
    actionCreator: paymentsStored,
    async effect(_action, { dispatch, getState }) {
      const review = selectReview(getState());
      if (review?.step !== 'sending') return;
      const { kind, walletId } = review.prepared.intent;
      if (kind === 'claim') dispatch(closeClaim());
      if (kind === 'link')
        await dispatch(reportingFaults(walletId, () => dispatch(loadLinks(walletId))));
    },
  });

  startListening({
    actionCreator: tipReached,
    async effect({ payload: { walletId, height, settled } }, { dispatch }) {
      if (settled)
        await dispatch(reportingFaults(walletId, () => dispatch(settleLinks(walletId, height))));
    },
  });

  startListening({
    actionCreator: walletOpened,
    async effect({ payload: { walletId, access } }, { dispatch }) {
      if (access === 'full')
        await dispatch(reportingFaults(walletId, () => dispatch(watchSweeps(walletId))));
    },
  });

  startListening({
    actionCreator: appErased,
    effect: (_action, { dispatch }) => dispatch(closeClaim()),
  });
}

/** A rebuilt wallet has forgotten the links that it is claiming. */
const watchSweeps =
  (walletId: string): AppThunk<Promise<void>> =>
  async (dispatch, getState, { engine }) => {
    const keyImages = reservedKeyImages(
      selectWalletPayments(getState(), walletId).filter((payment) => !isOutgoing(payment)),
    );
    if (keyImages.length === 0) return;
    // A payment that has not ended was not spent ten blocks before the wallet last settled.
    const fromHeight = Math.max(
      selectLedger(getState(), walletId).height - UNLOCK_CONFIRMATIONS,
      0,
    );
    await engine.watchOutputs({ walletId, keyImages, fromHeight });
  };

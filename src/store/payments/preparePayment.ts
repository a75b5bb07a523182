import { parseAddress } from '../../monero/address';
import { WalletError } from '../../monero/WalletError';
import type { Services } from '../../services/Services';
import { readNotes } from '../history/notes';
import { selectLedger } from '../ledger/ledgerSelectors';
import { selectCurrentSubaddress } from '../receive/receiveSelectors';
import { nextSubaddress } from '../receive/subaddresses';
import type { AppThunk, RootState } from '../types';
import {
  isUnseen,
  newestAttempt,
  type Payment,
  type PaymentIntent,
  type PreparedPayment,
  wasPaid,
  waysOut,
} from './Payment';
import { selectPayments, selectReview } from './paymentSelectors';
import { reviewEnded, reviewMoved, reviewRequested } from './paymentsSlice';
import { signPayment } from './signPayment';

/** Opens Review on what `build` signs. Rejects with the reason if there is nothing to review. */
export const reviewPayment =
  (build: () => Promise<PreparedPayment>): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    // A second tap on Continue finds the first one at work.
    if (selectReview(getState())) return;
    dispatch(reviewRequested());
    const request = getState().payments.lastRequest;
    try {
      dispatch(reviewMoved({ step: 'ready', request, prepared: await build() }));
    } catch (error) {
      if (selectReview(getState())?.request !== request) return;
      dispatch(reviewEnded({ request }));
      throw error;
    }
  };

export const preparePayment =
  (intent: Omit<PaymentIntent, 'kind'>): AppThunk<Promise<void>> =>
  (dispatch, getState) =>
    dispatch(
      reviewPayment(() => {
        refuseSecondPayment(
          getState(),
          intent.amount,
          ({ address, alias }) => address === intent.address || (!!alias && alias === intent.alias),
        );
        return dispatch(signPayment({ ...intent, kind: 'normal' }));
      }),
    );

export const prepareTransfer =
  (
    intent: Omit<PaymentIntent, 'kind' | 'address'> & { targetWalletId: string },
  ): AppThunk<Promise<void>> =>
  (dispatch, getState) =>
    dispatch(
      reviewPayment(async () => {
        const { walletId, targetWalletId } = intent;
        refuseSecondPayment(
          getState(),
          intent.amount,
          (earlier) => earlier.walletId === walletId && earlier.targetWalletId === targetWalletId,
        );
        const target = await dispatch(freshSubaddress(targetWalletId));
        const address = parseAddress(target.address);
        const prepared = await dispatch(signPayment({ ...intent, kind: 'transfer', address }));
        return { ...prepared, targetSubaddress: target };
      }),
    );

/** Where the gap allows no new subaddress, one that was never paid will do. */
const freshSubaddress =
  (walletId: string): AppThunk<Promise<NonNullable<PreparedPayment['targetSubaddress']>>> =>
  async (dispatch, getState) => {
    const next = await dispatch(nextSubaddress(walletId));
    if (next) return { ...next, used: true, forTransfer: true };
    const unused = selectCurrentSubaddress(getState(), walletId);
    if (!unused) throw new WalletError('walletNotOpen');
    return { ...unused, used: true };
  };

/** Signs a "checking" payment anew from its own inputs, so that only one of the two can be mined. */
export const preparePayAgain =
  (paymentId: string): AppThunk<Promise<void>> =>
  (dispatch, getState, services) =>
    dispatch(
      reviewPayment(async () => {
        const payment = paymentWith(getState(), paymentId, 'canPayAgain');
        const intent = { ...payment.intent, memo: await memoOf(services, payment) };
        const { keyImages } = newestAttempt(payment);
        return { ...(await dispatch(signPayment(intent, keyImages))), replaces: paymentId };
      }),
    );

/** Sweeps the largest input of a "checking" payment back to its account. */
export const prepareCancel =
  (paymentId: string): AppThunk<Promise<void>> =>
  (dispatch, getState, services) =>
    dispatch(
      reviewPayment(async () => {
        const payment = paymentWith(getState(), paymentId, 'canCancel');
        const { engine } = services;
        const { walletId, account } = payment.intent;
        const memo = await memoOf(services, payment);
        // From the engine, since the ledger may not have settled since the payment was made.
        const { reserved } = await engine.readWallet({
          walletId,
          fromHeight: selectLedger(getState(), walletId).height,
          reservedKeyImages: newestAttempt(payment).keyImages,
        });
        const [largest] = reserved.sort((first, second) =>
          Number(BigInt(second.amount) - BigInt(first.amount)),
        );
        if (!largest) throw new WalletError('notSynced');

        const [own = ''] = await engine.subaddresses({ walletId, account, from: 0, count: 1 });
        const address = parseAddress(own);
        const sweep = await dispatch(
          signPayment({ kind: 'normal', walletId, account, address, amount: 'max', memo }, [
            largest.keyImage,
          ]),
        );
        return { ...sweep, attempt: { ...sweep.attempt, cancels: true }, replaces: paymentId };
      }),
    );

function paymentWith(state: RootState, id: string, way: keyof ReturnType<typeof waysOut>): Payment {
  const payment = state.payments.byId[id];
  if (!payment || !waysOut(payment)[way]) throw new WalletError('paymentSettled');
  return payment;
}

/** The user may have edited it since the payment was made. */
async function memoOf(services: Services, { id, intent }: Payment): Promise<string> {
  return (await readNotes(services, intent.walletId, [id]))(id)?.memo ?? intent.memo;
}

/** Someone who saw a payment fail will try again from Send. Other inputs would then pay twice. */
function refuseSecondPayment(
  state: RootState,
  amount: PaymentIntent['amount'],
  hasSamePayee: (earlier: PaymentIntent) => boolean,
): void {
  const earlier = selectPayments(state).filter(
    ({ intent, wasInDoubt, ended }) => wasInDoubt && !ended && hasSamePayee(intent),
  );
  if (earlier.some(isUnseen)) throw new WalletError('paymentUnsettled');
  // Whatever took its inputs can still lose them to it, in the pool or in a reorg.
  if (!earlier.every(wasPaid)) throw new WalletError('paymentReplaced');
  if (earlier.some(({ intent }) => isAboutTheSame(intent.amount, amount))) {
    throw new WalletError('paymentWentThrough');
  }
}

/** Within a tenth, since a sum in fiat comes to another amount whenever the price moves. */
function isAboutTheSame(earlier: PaymentIntent['amount'], later: PaymentIntent['amount']): boolean {
  if (earlier === 'max' || later === 'max') return earlier === later;
  const margin = BigInt(earlier) / 10n;
  return BigInt(later) >= BigInt(earlier) - margin && BigInt(later) <= BigInt(earlier) + margin;
}

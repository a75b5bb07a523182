import { parseAddress } from '../../monero/address';
import type { Subaddress } from '../../monero/ledger/facts';
import type { PaymentIntent } from '../../monero/ledger/Payment';
import { WalletError } from '../../monero/WalletError';
import { readLedger } from '../ledger/changeLedger';
import { selectCurrentSubaddress } from '../receive/receiveSelectors';
import { nextSubaddress } from '../receive/subaddresses';
import type { AppThunk } from '../types';
import {
  type PreparedPayment,
  reviewEnded,
  reviewMoved,
  reviewRequested,
  selectReview,
} from './paymentsSlice';
import { buildPayment, signPayment } from './signPayment';

/** What a payment form gives, but for whom it pays. */
export interface PaymentFields extends Pick<
  PaymentIntent,
  'walletId' | 'account' | 'memo' | 'level'
> {
  amount: PaymentIntent['recipients'][number]['amount'];
}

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

/** `coins` are key images. Left out, it may use all that the account can spend. */
export const preparePayment =
  (
    order: Omit<PaymentFields, 'amount'> & Pick<PaymentIntent, 'recipients'>,
    coins?: string[],
  ): AppThunk<Promise<void>> =>
  (dispatch) =>
    dispatch(
      reviewPayment(async () =>
        dispatch(signPayment(await dispatch(buildPayment({ ...order, kind: 'normal' }, coins)))),
      ),
    );

export const prepareTransfer =
  ({ amount, ...order }: PaymentFields & { targetWalletId: string }): AppThunk<Promise<void>> =>
  (dispatch) =>
    dispatch(
      reviewPayment(async () => {
        const targetSubaddress = await dispatch(freshSubaddress(order.targetWalletId));
        const recipients = [{ address: parseAddress(targetSubaddress.address), amount }];
        const built = await dispatch(buildPayment({ ...order, kind: 'transfer', recipients }));
        return { ...(await dispatch(signPayment(built))), targetSubaddress };
      }),
    );

/** Where the look-ahead allows no new subaddress, one that was never paid will do. */
const freshSubaddress =
  (walletId: string): AppThunk<Promise<Subaddress>> =>
  async (dispatch, getState, services) => {
    const next = await dispatch(
      readLedger(walletId, ({ facts }) => nextSubaddress(services, walletId, facts)),
    );
    if (next) return { ...next, used: true, forTransfer: true };
    const unused = selectCurrentSubaddress(getState(), walletId);
    if (!unused) throw new WalletError('walletNotOpen');
    return { ...unused, used: true };
  };

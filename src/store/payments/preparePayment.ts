import type { AtomicText } from '../../monero/amount';
import type { Order } from '../../monero/ledger/purse';
import { selectContactNameOf } from '../contacts/contactsSlice';
import type { AppThunk } from '../types';
import { buildPayment } from './buildPayment';
import {
  type PreparedPayment,
  reviewEnded,
  reviewMoved,
  reviewRequested,
  selectReview,
} from './paymentsSlice';
import { signPayment } from './signPayment';

/** What a payment form gives, but for whom it pays. */
export interface PaymentFields extends Pick<
  Order,
  'walletId' | 'account' | 'coins' | 'memo' | 'level'
> {
  amount: AtomicText | 'max';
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

export const preparePayment =
  (order: Omit<PaymentFields, 'amount'> & Pick<Order, 'recipients'>): AppThunk<Promise<void>> =>
  (dispatch, getState) => {
    const nameOf = selectContactNameOf(getState());
    const recipients = order.recipients.map((it) => ({ ...it, name: nameOf(it) }));
    const building = buildPayment({ ...order, recipients, kind: 'normal' });
    return dispatch(reviewPayment(async () => dispatch(signPayment(await dispatch(building)))));
  };

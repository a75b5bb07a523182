import { parseAddress } from '../../monero/address';
import type { FeeLevel } from '../../monero/ledger/fees';
import type { PaymentIntent } from '../../monero/ledger/Payment';
import { WalletError } from '../../monero/WalletError';
import type { AppThunk } from '../types';
import { type PreparedPayment, reviewAdvanced } from './paymentsSlice';
import { buildFrom, type BuiltPayment, signPayment } from './signPayment';

/** One Review holds no more transactions: about 14,000 coins, and 20 MB of signed bytes. */
export const MOST_AT_ONCE = 100;

export interface Batch {
  intent: PaymentIntent;
  coins: BuiltPayment['inputs'];
}

/** Signs a transaction for each batch, all for one Review. */
export const signBatches =
  (batches: readonly Batch[], level?: FeeLevel): AppThunk<Promise<PreparedPayment[]>> =>
  async (dispatch, getState) => {
    const request = getState().payments.lastRequest;
    const signed: PreparedPayment[] = [];
    for (const { intent, coins } of batches) {
      if (getState().payments.lastRequest !== request) throw new WalletError('stopped');
      dispatch(reviewAdvanced({ request, done: signed.length, count: batches.length }));
      signed.push(await dispatch(signPayment(await dispatch(buildFrom(intent, coins, level)))));
    }
    return signed;
  };

export function asOneReview([first, ...following]: readonly PreparedPayment[]): PreparedPayment {
  if (!first) throw new WalletError('nothingToSend');
  return { ...first, following };
}

/** A batch that pays its coins back to their account, at the address that takes the change. */
export const batchHome =
  (
    walletId: string,
    coins: Batch['coins'],
    more: Partial<PaymentIntent> = {},
  ): AppThunk<Promise<Batch>> =>
  async (_dispatch, _getState, { engine }) => {
    const account = coins[0]?.account ?? 0;
    const [own = ''] = await engine.subaddresses({ walletId, account, from: 0, count: 1 });
    const recipients = [{ address: parseAddress(own), amount: 'max', isOwn: true } as const];
    return { intent: { kind: 'normal', walletId, account, recipients, memo: '', ...more }, coins };
  };

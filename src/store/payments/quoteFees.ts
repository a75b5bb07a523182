import { atomicText, type AtomicText, sumAtomic } from '../../monero/amount';
import { BLOCK_SECONDS } from '../../monero/chain';
import { FEE_LEVELS, feeCeilings, feeFor, type FeeLevel } from '../../monero/ledger/fees';
import { offersOf, type Order, purseOf } from '../../monero/ledger/purse';
import { batchesOf, inputsFor, type Terms } from '../../monero/ledger/selection';
import type { SourcedCoin } from '../../monero/ledger/sources';
import { WalletError } from '../../monero/WalletError';
import { readCoins } from '../ledger/readCoins';
import type { AppThunk } from '../types';
import { requirePreparing, requireSynced } from './signPayment';

const askNode = (walletId: string, outputs: number) =>
  ((_dispatch, getState, { engine, config }) => {
    requireSynced(getState(), walletId);
    return engine.quoteFees({ walletId, outputs, maxFeeRates: feeCeilings(config.usualFeeRate) });
  }) satisfies AppThunk<unknown>;

/** The node's present fee for a payment that is being prepared. */
export const termsFor =
  (
    order: Pick<Order, 'walletId' | 'level'>,
    outputs: number,
  ): AppThunk<Promise<Terms & { level: FeeLevel }>> =>
  async (dispatch, getState) => {
    requirePreparing(getState());
    const { automaticLevel, levels } = await dispatch(askNode(order.walletId, outputs));
    const level = order.level ?? automaticLevel;
    const quote = levels[level - 1];
    if (!quote) throw new WalletError('feeTooHigh');
    return { quote, outputs, level };
  };

/** As much of a payment as a form that is half filled in can tell. */
export interface PaymentOutline extends Pick<Order, 'walletId' | 'account' | 'coins'> {
  amount: AtomicText | 'max' | null;
  outputs: number;
  /** Max may take several transactions, and then perhaps one for each source. */
  sweep?: 'together' | 'apart';
  /** Known for a payment that is made again. */
  inputs?: number;
}

export interface LevelPrices {
  automaticLevel: FeeLevel;
  /** Without those for which the node asks too much. */
  levels: { level: FeeLevel; fee: AtomicText; waitSeconds: number | null }[];
}

/** Estimates for the choice of a level. Only Review has the exact fee. */
export const priceLevels =
  (outline: PaymentOutline): AppThunk<Promise<LevelPrices>> =>
  async (dispatch) => {
    const { walletId, outputs } = outline;
    const { automaticLevel, levels: quotes } = await dispatch(askNode(walletId, outputs));
    const { view, coins } = await dispatch(readCoins(walletId));
    const { spendable } = purseOf(view, coins, outline);
    const levels = FEE_LEVELS.flatMap((level) => {
      const quote = quotes[level - 1];
      if (!quote) return [];
      const counts = inputCounts(spendable, outline, { quote, outputs });
      const fees = (counts.length > 0 ? counts : [outline.inputs ?? 1]).map((inputs) =>
        feeFor(quote, inputs),
      );
      const waitSeconds =
        quote.blocksAhead === null ? null : (quote.blocksAhead + 1) * BLOCK_SECONDS;
      return { level, fee: atomicText(sumAtomic(fees)), waitSeconds };
    });
    if (levels.length === 0) throw new WalletError('feeTooHigh');
    return { automaticLevel, levels };
  };

/** For each transaction. */
function inputCounts(coins: SourcedCoin[], { amount, sweep }: PaymentOutline, terms: Terms) {
  if (amount === null) return [];
  if (amount === 'max') {
    const batches = sweep
      ? batchesOf(coins, terms, sweep === 'apart')
      : offersOf(coins, amount, terms).slice(0, 1);
    return batches.map(({ length }) => length);
  }
  const [offer = []] = offersOf(coins, BigInt(amount), terms);
  return [inputsFor(offer, BigInt(amount), terms) ?? 1];
}

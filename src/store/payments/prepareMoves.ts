// Moves within a wallet. Each costs a fee and shows on the chain, so the app makes none unasked.
import { purseOf } from '../../monero/ledger/purse';
import { batchesOf, yieldOf } from '../../monero/ledger/selection';
import { groupBySources, type SourcedCoin } from '../../monero/ledger/sources';
import { WalletError } from '../../monero/WalletError';
import { readCoins } from '../ledger/readCoins';
import type { AppThunk } from '../types';
import { reviewPayment } from './preparePayment';
import { termsFor } from './quoteFees';
import { asOneReview, batchHome, MOST_AT_ONCE, signBatches } from './signBatches';

const spendableOf =
  (
    walletId: string,
    among: { coins?: readonly string[]; account?: number },
  ): AppThunk<Promise<SourcedCoin[]>> =>
  async (dispatch) => {
    const { view, coins } = await dispatch(readCoins(walletId));
    return purseOf(view, coins, among).spendable;
  };

/** Opens Review on making one coin into `parts` equal ones. */
export const prepareSplit =
  (walletId: string, keyImage: string, parts: number): AppThunk<Promise<void>> =>
  (dispatch) =>
    dispatch(
      reviewPayment(async () => {
        const coins = await dispatch(spendableOf(walletId, { coins: [keyImage] }));
        if (coins.length === 0) throw new WalletError('paymentOutdated');
        const { quote, level } = await dispatch(termsFor({ walletId }, parts));
        if (yieldOf(coins, quote) / BigInt(parts) <= BigInt(quote.fee)) {
          throw new WalletError('splitTooSmall');
        }
        const batch = await dispatch(batchHome(walletId, coins, { parts }));
        return asOneReview(await dispatch(signBatches([batch], level)));
      }),
    );

/**
 * Opens Review on making the coins of one source into as few as can be. `among` are that source's
 * coins, or an account, whose source with the most coins is then taken.
 */
export const prepareMerge =
  (
    walletId: string,
    among: { coins: readonly string[] } | { account: number },
  ): AppThunk<Promise<void>> =>
  (dispatch) =>
    dispatch(
      reviewPayment(async () => {
        const spendable = await dispatch(spendableOf(walletId, among));
        const terms = await dispatch(termsFor({ walletId }, 2));
        const countOf = (batches: SourcedCoin[][]) => batches.flat().length;
        const [fullest = []] = [...groupBySources(spendable).values()]
          .map((coins) => batchesOf(coins, terms, true).filter(({ length }) => length > 1))
          .sort((a, b) => countOf(b) - countOf(a));
        if (fullest.length === 0) throw new WalletError('nothingToMerge');
        const batches = await Promise.all(
          fullest.slice(0, MOST_AT_ONCE).map((coins) => dispatch(batchHome(walletId, coins))),
        );
        return asOneReview(await dispatch(signBatches(batches, terms.level)));
      }),
    );

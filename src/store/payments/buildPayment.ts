// Chooses the coins that a new payment may use, and has it built.
import type { FeeLevel } from '../../monero/ledger/fees';
import {
  askedBy,
  canKeepTies,
  offersOf,
  type Order,
  outputsOf,
  purseOf,
  staysAfterMax,
} from '../../monero/ledger/purse';
import { checkRecipients } from '../../monero/ledger/recipients';
import {
  keepsTies,
  notTied,
  refuseSecondPayment,
  tiesFor,
} from '../../monero/ledger/secondPayment';
import type { Terms } from '../../monero/ledger/selection';
import { explainShortfall } from '../../monero/ledger/shortfall';
import { hasCode } from '../../monero/WalletError';
import { changeLedger } from '../ledger/changeLedger';
import { selectViews } from '../ledger/ledgerSelectors';
import { readCoins } from '../ledger/readCoins';
import type { AppThunk } from '../types';
import { selectWallets } from '../wallets/walletSelectors';
import { termsFor } from './quoteFees';
import { buildFrom, type BuiltPayment } from './signPayment';

/** The coins that an order may use. Rejects while it could be a second payment. */
export const openPurse = (order: Order) =>
  (async (dispatch, getState) => {
    checkRecipients(order);
    // A wallet whose records could not be read may have a payment to the same recipient.
    for (const { id } of selectWallets(getState())) {
      if (!(id in getState().ledger.facts)) await dispatch(changeLedger(id, () => null));
    }
    const { view, chain, coins } = await dispatch(readCoins(order.walletId));
    refuseSecondPayment(selectViews(getState()), order);
    return { ...purseOf(view, coins, order), ties: tiesFor(view, chain, order) };
  }) satisfies AppThunk<unknown>;

/** One transaction, from as few sources as can pay. */
export const buildPayment =
  (order: Order): AppThunk<Promise<BuiltPayment>> =>
  async (dispatch) => {
    const purse = await dispatch(openPurse(order));
    const { ties } = purse;
    const asked = askedBy(order);
    const outputs = outputsOf(order);

    /** Undefined if the coins do not suffice. */
    async function build(terms: Terms & { level?: FeeLevel }): Promise<BuiltPayment | undefined> {
      const offers = offersOf(purse.spendable, asked, terms, ties);
      for (const offer of offers.filter((it) => canKeepTies(it, ties))) {
        const intent = { ...order, coins: undefined, account: offer[0]?.account ?? 0 };
        const built = await dispatch(buildFrom(intent, offer, terms.level)).catch(
          (error: unknown) =>
            hasCode(error, 'notEnoughFunds') ? undefined : Promise.reject(error),
        );
        if (!built) return undefined;
        const { keyImages } = built.transaction;
        if (!keepsTies(keyImages, ties)) continue;
        const kept = ties.map((tied) => keyImages.filter((it) => tied.includes(it)));
        const stays = asked === 'max' ? staysAfterMax(purse, offer, terms) : undefined;
        return { ...built, intent: { ...built.intent, ties: kept }, stays };
      }
      // Without the fee, coins can seem to suffice that do not.
      if (offers.length > 0 && terms.level) throw notTied(purse.view, order);
      return undefined;
    }

    // The fee seldom changes which sources can pay, so the node is not asked for it first.
    const hopeful =
      asked !== 'max' && (await build({ quote: { fee: '0', feePerInput: '0' }, outputs }));
    if (hopeful) return hopeful;
    const terms = await dispatch(termsFor(order, outputs));
    return (await build(terms)) ?? Promise.reject(explainShortfall(purse, order, terms));
  };

// Payments to another of the user's wallets, or to another account of the same one.
import { parseAddress } from '../../monero/address';
import { indexKey, MAX_LABEL_LENGTH } from '../../monero/ledger/addressBook';
import type { Subaddress } from '../../monero/ledger/facts';
import type { PaymentIntent } from '../../monero/ledger/Payment';
import { canKeepTies, type Order, outputsOf, staysOf } from '../../monero/ledger/purse';
import { notTied } from '../../monero/ledger/secondPayment';
import { batchesOf } from '../../monero/ledger/selection';
import { explainShortfall } from '../../monero/ledger/shortfall';
import { joinedBy, type SourcedCoin } from '../../monero/ledger/sources';
import { WalletError } from '../../monero/WalletError';
import { changeLedger, readLedger } from '../ledger/changeLedger';
import { selectView } from '../ledger/ledgerSelectors';
import { selectCurrentSubaddress } from '../receive/receiveSelectors';
import { nextSubaddresses } from '../receive/subaddresses';
import type { AppThunk } from '../types';
import { buildPayment, openPurse } from './buildPayment';
import type { PreparedPayment } from './paymentsSlice';
import { type PaymentFields, reviewPayment } from './preparePayment';
import { termsFor } from './quoteFees';
import { asOneReview, MOST_AT_ONCE, signBatches } from './signBatches';
import { signPayment } from './signPayment';

export interface TransferFields extends PaymentFields, Pick<PaymentIntent, 'parts'> {
  /** The paying wallet's own id makes it a move between its accounts. */
  targetWalletId: string;
  targetAccount?: number;
  /** With everything: one transaction and one subaddress for each source. */
  apart?: boolean;
}

export const prepareTransfer =
  (fields: TransferFields): AppThunk<Promise<void>> =>
  (dispatch) =>
    dispatch(
      reviewPayment(async () => {
        if (fields.amount === 'max') return dispatch(signEverything(fields));
        const [targetSubaddress] = await dispatch(freshSubaddresses(fields, 1));
        const built = await dispatch(buildPayment(orderOf(fields, targetSubaddress)));
        return { ...(await dispatch(signPayment(built))), targetSubaddress };
      }),
    );

function orderOf(fields: TransferFields, { address }: Subaddress): Order {
  const { walletId, targetWalletId, account, coins, memo, level, parts, amount } = fields;
  const recipient = { address: parseAddress(address), amount };
  const order = { walletId, account, coins, memo, level, parts };
  return targetWalletId === walletId
    ? { ...order, kind: 'normal', recipients: [{ ...recipient, isOwn: true }] }
    : { ...order, kind: 'transfer', recipients: [recipient], targetWalletId };
}

const signEverything =
  (fields: TransferFields): AppThunk<Promise<PreparedPayment>> =>
  async (dispatch) => {
    const { account, targetAccount, coins: chosen, apart = false } = fields;
    const [firstTarget] = await dispatch(freshSubaddresses(fields, 1));
    const order = orderOf(fields, firstTarget);
    const { ties, ...purse } = await dispatch(openPurse(order));
    const terms = await dispatch(termsFor(order, outputsOf(order)));
    const all = batchesOf(purse.spendable, terms, apart);
    if (all.length === 0) throw explainShortfall(purse, order, terms);
    if (!all.every((coins) => canKeepTies(coins, ties))) throw notTied(purse.view, order);

    // What came to different accounts stays apart too.
    const isSpread = apart || all.some(([coin]) => coin?.account !== all[0]?.[0]?.account);
    const wanted = Math.min(all.length, MOST_AT_ONCE);
    const fresh = isSpread ? await dispatch(freshSubaddresses(fields, wanted)) : [];
    const now = all.slice(0, isSpread ? fresh.length : wanted);
    const labels = new Map(purse.view.facts.subaddresses.map((it) => [indexKey(it), it.label]));
    const targets = now.map((coins, position) => {
      const target = fresh[position] ?? firstTarget;
      return apart ? { ...target, label: target.label || labelOf(coins, labels) } : target;
    });

    const parts = fields.parts && Math.ceil(fields.parts / all.length);
    const batches = now.map((coins, position) => {
      const { recipients } = orderOf(fields, targets[position] ?? firstTarget);
      const kept = ties.map((tied) =>
        tied.filter((it) => coins.some((coin) => coin.keyImage === it)),
      );
      const own = { recipients, parts, ties: kept, account: coins[0]?.account ?? 0 };
      return { intent: { ...order, ...own, coins: undefined }, coins };
    });
    const signed = await dispatch(signBatches(batches, terms.level));
    const id = signed[0]?.attempt.txid ?? '';
    const review = asOneReview(
      signed.map((prepared, position) => {
        const asked =
          position === 0
            ? { account, targetAccount, apart, parts: fields.parts, coins: chosen && [...chosen] }
            : undefined;
        const isSeries = all.length > 1 && order.kind === 'transfer';
        const series = isSeries ? { id, count: all.length, asked } : undefined;
        const intent = { ...prepared.intent, series };
        return { ...prepared, intent, targetSubaddress: targets[position] };
      }),
    );
    // Coins that arrive at one subaddress have one source from then on.
    const joins = isSpread ? review.joins : joinedBy(now.flat());
    return { ...review, joins, stays: staysOf(purse, now.flat(), all.flat(), account) };
  };

/** The target knows each source by the same words. */
function labelOf([coin]: readonly SourcedCoin[], labels: ReadonlyMap<string, string>): string {
  const known = [...(coin?.sources ?? [])].flatMap((key) => labels.get(key) || []);
  return [...new Set(known)].join(', ').slice(0, MAX_LABEL_LENGTH);
}

/** Up to `count`. Where the look-ahead allows no new subaddress, one that was never paid will do. */
const freshSubaddresses =
  (
    { targetWalletId: walletId, targetAccount = 0 }: TransferFields,
    count: number,
  ): AppThunk<Promise<[Subaddress, ...Subaddress[]]>> =>
  async (dispatch, getState, services) => {
    const fresh = await dispatch(
      readLedger(walletId, ({ facts }) =>
        nextSubaddresses(services, walletId, facts, targetAccount, count),
      ),
    );
    const [first, ...more] = fresh.map((it) => ({ ...it, used: true, forTransfer: true as const }));
    if (first) return [first, ...more];
    const unused = selectCurrentSubaddress(getState(), walletId, targetAccount);
    if (!unused) throw new WalletError('walletNotOpen');
    return [{ ...unused, used: true }];
  };

/** Opens Review on what a transfer of everything has left behind. */
export const prepareRest =
  (walletId: string): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    const unfinished = selectView(getState(), walletId).unfinishedTransfer;
    const { targetWalletId, memo = '', level, series } = unfinished?.first.intent ?? {};
    if (!unfinished || !targetWalletId) throw new WalletError('paymentSettled');
    const parts = Math.max((series?.asked?.parts ?? 1) - unfinished.parts, 1);
    const fields = { walletId, targetWalletId, memo, level, ...series?.asked, parts };
    await dispatch(prepareTransfer({ ...fields, amount: 'max' }));
  };

export const dropRest = (walletId: string) =>
  changeLedger(walletId, ({ unfinishedTransfer }) =>
    unfinishedTransfer ? { payment: { ...unfinishedTransfer.first, isRestDropped: true } } : null,
  );

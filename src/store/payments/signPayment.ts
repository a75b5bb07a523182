// Builds, signs and checks one transaction. Nothing is stored and nothing is sent.
import { checkSigned } from '../../monero/ledger/checkSigned';
import type { Coin } from '../../monero/ledger/facts';
import { checkMemo } from '../../monero/ledger/memo';
import { keyImagesOf, type PaymentIntent } from '../../monero/ledger/Payment';
import {
  keepsTies,
  paymentReplaced,
  refuseSecondPayment,
  tiesFor,
} from '../../monero/ledger/secondPayment';
import { explainShortfall } from '../../monero/ledger/shortfall';
import { coinsOf, isSpendable } from '../../monero/ledger/view';
import { hasCode, WalletError } from '../../monero/WalletError';
import type { UnsignedTransaction } from '../../services/engine/paymentCalls';
import { changeLedger, readWholeLedger } from '../ledger/changeLedger';
import { selectViews } from '../ledger/ledgerSelectors';
import { selectIsNetworkAllowed, selectNodeProblem } from '../network/networkSelectors';
import { selectIsSynced } from '../sync/syncSelectors';
import type { AppThunk, RootState } from '../types';
import { selectWallets } from '../wallets/walletSelectors';
import { type PreparedPayment, selectReview } from './paymentsSlice';
import { transactionKeyId } from './readTransactionKey';

/** Atomic units a byte: 25 times mainnet's usual rate. `wallet2` itself would pay whatever a node asks. */
const MAX_FEE_RATE = 500_000;

export interface BuiltPayment {
  intent: PaymentIntent;
  /** The coins that it spends. */
  inputs: Coin[];
  transaction: UnsignedTransaction;
}

export function requireSynced(state: RootState, walletId: string): void {
  if (selectIsSynced(state, walletId)) return;
  const isOffline = selectNodeProblem(state, walletId) || !selectIsNetworkAllowed(state);
  throw new WalletError(isOffline ? 'needsConnection' : 'notSynced');
}

/** From these coins alone, whatever holds them. */
export const buildFrom =
  (intent: PaymentIntent, coins: readonly Coin[]): AppThunk<Promise<BuiltPayment>> =>
  async (_dispatch, getState, { engine, config }) => {
    const memo = checkMemo(intent.memo);
    // The engine cancels the step that is under way, and this the ones after it.
    if (selectReview(getState())?.step !== 'preparing') throw new WalletError('stopped');
    requireSynced(getState(), intent.walletId);
    const transaction = await engine.buildPayment({
      walletId: intent.sourceWalletId ?? intent.walletId,
      coins: coins.flatMap(({ keyImage }) => keyImage ?? []),
      recipients: intent.recipients.map(({ address, amount }) => ({ address, amount })),
      level: intent.level,
      maxFeeRate: config.maxFeeRate ?? MAX_FEE_RATE,
    });
    const spent = new Set<string | null>(transaction.keyImages);
    const inputs = coins.filter(({ keyImage }) => spent.has(keyImage));
    return { intent: { ...intent, memo }, inputs, transaction };
  };

/** A new payment, from what its account can spend, or from those of the `chosen` coins that it can. */
export const buildPayment =
  (intent: PaymentIntent, chosen?: readonly string[]): AppThunk<Promise<BuiltPayment>> =>
  async (dispatch, getState) => {
    // A wallet whose records could not be read may have a payment to the same recipient.
    for (const { id } of selectWallets(getState())) {
      if (!(id in getState().ledger.facts)) await dispatch(changeLedger(id, () => null));
    }
    const { view, chain } = await dispatch(readWholeLedger(intent.walletId));
    refuseSecondPayment(selectViews(getState()), intent);
    const isChosen = new Set<string | null>(chosen);
    const coins = coinsOf(view, chain).filter(
      ({ account, keyImage }) => account === intent.account && (!chosen || isChosen.has(keyImage)),
    );
    const spendable = coins.filter((coin) => isSpendable(view, coin));
    const ties = tiesFor(view, chain, intent);
    const isTied = new Set(ties.flat());

    // wallet2 cannot be made to take a coin, so it is first offered no others.
    const isMax = intent.recipients.some(({ amount }) => amount === 'max');
    const offers = [spendable.filter(({ keyImage }) => isTied.has(keyImage)), spendable];
    for (const offer of ties.length > 0 && !isMax ? offers : [spendable]) {
      const built = await dispatch(buildFrom(intent, offer)).catch((error: unknown) => {
        if (!hasCode(error, 'notEnoughFunds')) throw error;
        if (offer !== spendable) return undefined;
        const { fee = 0, feePerInput = 0 } = error.details;
        throw explainShortfall(view, coins, intent, {
          fee: BigInt(fee),
          feePerInput: BigInt(feePerInput),
        });
      });
      if (!built || !keepsTies(built.transaction.keyImages, ties)) continue;
      const kept = ties.map((tied) =>
        built.transaction.keyImages.filter((it) => tied.includes(it)),
      );
      return { ...built, intent: { ...built.intent, ties: kept } };
    }
    throw paymentReplaced();
  };

export const signPayment =
  ({ intent, inputs, transaction }: BuiltPayment): AppThunk<Promise<PreparedPayment>> =>
  async (_dispatch, _getState, { engine, vault }) => {
    const signed = await engine.signPayment({
      walletId: intent.sourceWalletId ?? intent.walletId,
      unsigned: transaction.unsigned,
      addresses: intent.recipients.map(({ address }) => address),
    });
    const attempt = checkSigned(signed, intent, inputs);
    if (attempt.fee !== transaction.fee) throw new WalletError('paymentMismatch');
    if (!keepsTies(keyImagesOf(attempt), intent.ties)) throw paymentReplaced();
    const sealedTransactionKey = await vault.seal(
      transactionKeyId(attempt.txid),
      signed.transactionKey,
    );
    return { intent, attempt, sealedTransactionKey };
  };

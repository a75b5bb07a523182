// Builds, signs and checks one transaction. Nothing is stored and nothing is sent.
import { checkSigned } from '../../monero/ledger/checkSigned';
import type { Coin } from '../../monero/ledger/facts';
import { feeCeilings, type FeeLevel } from '../../monero/ledger/fees';
import { checkMemo } from '../../monero/ledger/memo';
import { keyImagesOf, type PaymentIntent } from '../../monero/ledger/Payment';
import type { Stays } from '../../monero/ledger/purse';
import { keepsTies, paymentReplaced } from '../../monero/ledger/secondPayment';
import { joinedBy, type Sources } from '../../monero/ledger/sources';
import { WalletError } from '../../monero/WalletError';
import type { UnsignedTransaction } from '../../services/engine/paymentCalls';
import { selectIsNetworkAllowed, selectNodeProblem } from '../network/networkSelectors';
import { selectIsSynced } from '../sync/syncSelectors';
import type { AppThunk, RootState } from '../types';
import { selectIsWatchOnly } from '../wallets/walletSelectors';
import { type PreparedPayment, selectReview } from './paymentsSlice';
import { transactionKeyId } from './readTransactionKey';

type OfferedCoin = Coin & { sources?: Sources };

export interface BuiltPayment {
  intent: PaymentIntent;
  /** The coins that it spends. */
  inputs: OfferedCoin[];
  transaction: UnsignedTransaction;
  stays?: Stays;
}

export function requireSynced(state: RootState, walletId: string): void {
  if (selectIsSynced(state, walletId)) return;
  const isOffline = selectNodeProblem(state, walletId) || !selectIsNetworkAllowed(state);
  throw new WalletError(isOffline ? 'needsConnection' : 'notSynced');
}

/** The engine cancels the step that is under way when Review is closed, and this the ones after it. */
export function requirePreparing(state: RootState): void {
  if (selectReview(state)?.step !== 'preparing') throw new WalletError('stopped');
}

/** From these coins alone, whatever holds them. `level` is for a fee that was quoted already. */
export const buildFrom =
  (
    intent: PaymentIntent,
    coins: readonly OfferedCoin[],
    level: FeeLevel | undefined = intent.level,
  ): AppThunk<Promise<BuiltPayment>> =>
  async (_dispatch, getState, { engine, config }) => {
    const memo = checkMemo(intent.memo);
    requirePreparing(getState());
    requireSynced(getState(), intent.walletId);
    const transaction = await engine.buildPayment({
      walletId: intent.sourceWalletId ?? intent.walletId,
      coins: coins.flatMap(({ keyImage }) => keyImage ?? []),
      recipients: intent.recipients.map(({ address, amount }) => ({ address, amount })),
      parts: intent.parts,
      level,
      maxFeeRates: feeCeilings(config.usualFeeRate),
    });
    const spent = new Set<string | null>(transaction.keyImages);
    const inputs = coins.filter(({ keyImage }) => spent.has(keyImage));
    return { intent: { ...intent, memo }, inputs, transaction };
  };

export const signPayment =
  ({ intent, inputs, transaction, stays }: BuiltPayment): AppThunk<Promise<PreparedPayment>> =>
  async (_dispatch, getState, { engine, vault }) => {
    const walletId = intent.sourceWalletId ?? intent.walletId;
    const { unsigned, level } = transaction;
    const order = {
      walletId,
      unsigned,
      addresses: intent.recipients.map(({ address }) => address),
    };
    // A watch-only wallet reviews the same figures, and its signer comes after Confirm.
    const needsSigner = selectIsWatchOnly(getState(), walletId);
    const signed = await (needsSigner ? engine.outlinePayment(order) : engine.signPayment(order));
    const attempt = {
      ...checkSigned(signed, intent, inputs),
      level,
      ...(needsSigner && { unsigned }),
    };
    if (attempt.fee !== transaction.fee) throw new WalletError('paymentMismatch');
    if (!keepsTies(keyImagesOf(attempt), intent.ties)) throw paymentReplaced();
    const sealedTransactionKey = needsSigner
      ? undefined
      : await vault.seal(transactionKeyId(attempt.txid), signed.transactionKey);
    return { intent, attempt, sealedTransactionKey, joins: joinedBy(inputs), stays };
  };

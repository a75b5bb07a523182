import { minutesUntil } from '../../monero/chain';
import { hasCode, WalletError } from '../../monero/WalletError';
import type { PaymentOrder, SignedTransaction } from '../../services/engine/paymentCalls';
import { checkMemo } from '../history/notes';
import { selectBalance, selectLedger } from '../ledger/ledgerSelectors';
import { selectIsSynced } from '../sync/syncSelectors';
import type { AppThunk, RootState } from '../types';
import {
  isOutgoing,
  type PaymentIntent,
  type PreparedPayment,
  reservedKeyImages,
  transactionKeyId,
} from './Payment';
import { selectWalletPayments } from './paymentSelectors';

/** Atomic units a byte: 25 times mainnet's usual rate. `wallet2` itself would pay whatever a node asks. */
const MAX_FEE_RATE = 500_000;

/** Builds, signs and checks one transaction. Nothing is stored and nothing is sent. */
export const signPayment =
  (intent: PaymentIntent, onlyKeyImages?: string[]): AppThunk<Promise<PreparedPayment>> =>
  async (_dispatch, getState, { engine, vault, config }) => {
    const memo = checkMemo(intent.memo);
    if (!selectIsSynced(getState(), intent.walletId)) throw new WalletError('notSynced');
    const order: PaymentOrder = {
      walletId: intent.sourceWalletId ?? intent.walletId,
      account: intent.account,
      address: intent.address,
      amount: intent.amount,
      reservedKeyImages: reservedKeyImages(selectWalletPayments(getState(), intent.walletId)),
      onlyKeyImages,
      maxFeeRate: config.maxFeeRate ?? MAX_FEE_RATE,
    };

    const signed = await engine.preparePayment(order).catch((error: unknown) => {
      const isOwnChoice = isOutgoing({ intent }) && !onlyKeyImages;
      throw isOwnChoice && hasCode(error, 'notEnoughFunds')
        ? explainShortfall(getState(), intent, error)
        : error;
    });
    if (!fulfils(signed, order)) throw new WalletError('paymentMismatch');

    const { txid, blob, amount, fee, change, keyImages, transactionKey } = signed;
    return {
      intent: { ...intent, memo },
      attempt: { txid, blob, amount, fee, change, keyImages, cancels: false },
      sealedTransactionKey: await vault.seal(transactionKeyId(txid), transactionKey),
    };
  };

function fulfils(signed: SignedTransaction, order: PaymentOrder): boolean {
  const { onlyKeyImages, reservedKeyImages: reserved } = order;
  const mayUse = (keyImage: string) =>
    onlyKeyImages?.includes(keyImage) ?? !reserved.includes(keyImage);
  return (
    signed.address === order.address &&
    (order.amount === 'max' ? BigInt(signed.amount) > 0n : signed.amount === order.amount) &&
    BigInt(signed.fee) <= BigInt(order.maxFeeRate) * BigInt(signed.weight) &&
    signed.keyImages.length > 0 &&
    signed.keyImages.every(mayUse)
  );
}

/** Tells "not enough" from "not yet". */
function explainShortfall(
  state: RootState,
  intent: PaymentIntent,
  error: WalletError,
): WalletError {
  const balance = selectBalance(state, intent.walletId).accounts.find(
    ({ account }) => account === intent.account,
  );
  const amount = intent.amount === 'max' ? 1n : BigInt(intent.amount);
  const needed = amount + BigInt(error.details.fee ?? 1);
  if (!balance || balance.total < needed || balance.total === balance.unlocked) return error;

  let spendable: bigint = balance.unlocked;
  for (const { amount: part, unlockHeight } of balance.unlocking) {
    spendable += BigInt(part);
    if (spendable < needed) continue;
    const minutes = minutesUntil(unlockHeight, selectLedger(state, intent.walletId).height);
    return new WalletError('fundsLocked', { minutes: Math.max(minutes, 1) });
  }
  return new WalletError('fundsReserved');
}

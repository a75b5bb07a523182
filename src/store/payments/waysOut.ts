// What the user can do about a payment in doubt. Each new transaction spends inputs of the old one,
// so that a chain can hold only one of them.
import { minutesUntil } from '../../monero/chain';
import { isFrozen } from '../../monero/ledger/choices';
import { type OwnedCoin, unspentCoins } from '../../monero/ledger/coins';
import type { FeeLevel } from '../../monero/ledger/fees';
import { keyImagesOf, newestAttempt } from '../../monero/ledger/Payment';
import { doubtOf, notInDoubt, waysOut } from '../../monero/ledger/paymentState';
import { safetyMoveUnderWay } from '../../monero/ledger/secondPayment';
import { batchesOf, largestFirst } from '../../monero/ledger/selection';
import { hasCode, WalletError } from '../../monero/WalletError';
import { changeLedger } from '../ledger/changeLedger';
import { selectFacts, selectPayment } from '../ledger/ledgerSelectors';
import { readCoins } from '../ledger/readCoins';
import type { AppThunk, RootState } from '../types';
import { selectWallet } from '../wallets/walletSelectors';
import { reviewPayment } from './preparePayment';
import { termsFor } from './quoteFees';
import { asOneReview, batchHome, MOST_AT_ONCE, signBatches } from './signBatches';
import { buildFrom, requireSynced, signPayment } from './signPayment';

/** A reorg can have locked them again. */
function requireUnlocked(state: RootState, walletId: string, coins: readonly OwnedCoin[]): void {
  requireSynced(state, walletId);
  const lastUnlock = coins.reduce((last, { unlockHeight }) => Math.max(last, unlockHeight), 0);
  const minutes = minutesUntil(lastUnlock, selectFacts(state, walletId).head.height);
  if (minutes > 0) throw new WalletError('fundsLocked', { minutes });
}

function inDoubt(state: RootState, paymentId: string, way: 'canPayAgain' | 'canCancel') {
  const tracked = selectPayment(state, paymentId);
  if (!tracked || !waysOut(tracked)?.[way]) throw notInDoubt(tracked?.state);
  const { payment, memo } = tracked;
  const { digest, head } = selectFacts(state, payment.intent.walletId);
  const attempt = newestAttempt(payment);
  const inputs = new Set<string | null>(keyImagesOf(attempt));
  const coins = unspentCoins(digest.transactions, head).filter((it) => inputs.has(it.keyImage));
  requireUnlocked(state, payment.intent.walletId, coins);
  // On a node's word alone it goes no higher than wallets do by themselves.
  const wasTooCheap = doubtOf(tracked.state)?.code === 'paymentFeeTooLow';
  const level = wasTooCheap && (attempt.level ?? 1) <= 2 ? 2 : payment.intent.level;
  return { intent: { ...payment.intent, memo, level }, coins, replaces: payment.id };
}

export const preparePayAgain =
  (paymentId: string, level?: FeeLevel): AppThunk<Promise<void>> =>
  (dispatch, getState) =>
    dispatch(
      reviewPayment(async () => {
        const { intent, coins, replaces } = inDoubt(getState(), paymentId, 'canPayAgain');
        if (!selectWallet(getState(), intent.targetWalletId ?? intent.walletId)) {
          throw new WalletError('walletGone');
        }
        const again = { ...intent, level: level ?? intent.level };
        const built = await dispatch(buildFrom(again, coins)).catch((error: unknown) => {
          throw hasCode(error, 'notEnoughFunds') ? new WalletError('paymentFeeRose') : error;
        });
        return { ...(await dispatch(signPayment(built))), replaces };
      }),
    );

/** Sweeps the payment's largest input back to its account. */
export const prepareCancel =
  (paymentId: string): AppThunk<Promise<void>> =>
  (dispatch, getState) =>
    dispatch(
      reviewPayment(async () => {
        const { intent, coins, replaces } = inDoubt(getState(), paymentId, 'canCancel');
        const { walletId, memo, level } = intent;
        const largest = coins.sort(largestFirst).slice(0, 1);
        const batch = await dispatch(batchHome(walletId, largest, { memo, level }));
        const sweep = asOneReview(await dispatch(signBatches([batch])));
        return { ...sweep, attempt: { ...sweep.attempt, cancels: true }, replaces };
      }),
    );

/** The payment may still go through: this only keeps the app from posting it by itself. */
export const pauseResending =
  (paymentId: string, isPaused: boolean): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    const walletId = selectPayment(getState(), paymentId)?.payment.intent.walletId;
    if (walletId === undefined) return;
    await dispatch(
      changeLedger(walletId, () => {
        const payment = selectPayment(getState(), paymentId)?.payment;
        return payment ? { payment: { ...payment, isPaused } } : null;
      }),
    );
  };

/** After a payment's record was lost: moves coins that it could spend, which makes it void. */
export const prepareSafetyMove =
  (walletId: string): AppThunk<Promise<void>> =>
  (dispatch, getState) =>
    dispatch(
      reviewPayment(async () => {
        const { view, coins: all } = await dispatch(readCoins(walletId));
        const toMove = new Set<string | null>(view.lostPayment?.toMove);
        const coins = all.filter(({ keyImage }) => toMove.has(keyImage));
        requireUnlocked(getState(), walletId, coins);
        if (coins.length === 0) throw safetyMoveUnderWay();

        const terms = await dispatch(termsFor({ walletId }, 2));
        const apart = [false, true].flatMap((frozen) =>
          batchesOf(
            coins.filter((it) => isFrozen(view.facts.choices, it) === frozen),
            terms,
            true,
          ),
        );
        // Sources that are each too small for a fee can have paid together.
        const groups = apart.length > 0 ? apart : batchesOf(coins, terms, false);
        if (groups.length === 0) {
          await dispatch(clearSuspects(walletId, coins));
          throw new WalletError('safetyMoveNeedless');
        }
        const batches = await Promise.all(
          groups.slice(0, MOST_AT_ONCE).map((group) => dispatch(batchHome(walletId, group))),
        );
        return asOneReview(await dispatch(signBatches(batches, terms.level)));
      }),
    );

/** Coins that cannot pay their own fee cannot be all the inputs of a payment. */
const clearSuspects = (walletId: string, dust: readonly OwnedCoin[]) =>
  changeLedger(walletId, ({ facts: { losses } }) => {
    const suspects = losses.payments?.suspects?.filter(
      (it) => !dust.some(({ keyImage }) => keyImage === it),
    );
    return suspects ? { losses: { ...losses, payments: { suspects } } } : null;
  });

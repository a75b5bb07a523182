// What the user can do about a payment in doubt. Each new transaction spends inputs of the old one,
// so that a chain can hold only one of them.
import { parseAddress } from '../../monero/address';
import { minutesUntil } from '../../monero/chain';
import { type OwnedCoin, unspentCoins } from '../../monero/ledger/coins';
import { keyImagesOf, newestAttempt, type PaymentIntent } from '../../monero/ledger/Payment';
import { notInDoubt, waysOut } from '../../monero/ledger/paymentState';
import { safetyMoveUnderWay } from '../../monero/ledger/secondPayment';
import { hasCode, WalletError } from '../../monero/WalletError';
import { changeLedger } from '../ledger/changeLedger';
import { selectFacts, selectPayment, selectView } from '../ledger/ledgerSelectors';
import type { AppThunk, RootState } from '../types';
import { selectWallet } from '../wallets/walletSelectors';
import type { PreparedPayment } from './paymentsSlice';
import { reviewPayment } from './preparePayment';
import { buildFrom, requireSynced, signPayment } from './signPayment';

/** Well within what one transaction can spend. */
const COINS_PER_MOVE = 100;

/** Largest first. A reorg can have locked them again. */
function unlockedCoins(state: RootState, walletId: string, keyImages: readonly string[]) {
  requireSynced(state, walletId);
  const { digest, head } = selectFacts(state, walletId);
  const wanted = new Set<string | null>(keyImages);
  const coins = unspentCoins(digest.transactions, head).filter((it) => wanted.has(it.keyImage));
  const minutes = minutesUntil(Math.max(0, ...coins.map((it) => it.unlockHeight)), head.height);
  if (minutes > 0) throw new WalletError('fundsLocked', { minutes });
  return coins.sort((first, second) => Number(BigInt(second.amount) - BigInt(first.amount)));
}

function inDoubt(state: RootState, paymentId: string, way: 'canPayAgain' | 'canCancel') {
  const tracked = selectPayment(state, paymentId);
  if (!tracked || !waysOut(tracked)?.[way]) throw notInDoubt(tracked?.state);
  const { payment, memo } = tracked;
  const coins = unlockedCoins(state, payment.intent.walletId, keyImagesOf(newestAttempt(payment)));
  return { intent: { ...payment.intent, memo }, coins, replaces: payment.id };
}

/** Sweeps coins of one account back to it. */
const signSweepHome =
  (
    walletId: string,
    coins: readonly OwnedCoin[],
    memo: string,
  ): AppThunk<Promise<PreparedPayment>> =>
  async (dispatch, _getState, { engine }) => {
    const account = coins[0]?.account ?? 0;
    const [own = ''] = await engine.subaddresses({ walletId, account, from: 0, count: 1 });
    const recipients = [{ address: parseAddress(own), amount: 'max', isOwn: true } as const];
    const intent: PaymentIntent = { kind: 'normal', walletId, account, recipients, memo };
    return dispatch(signPayment(await dispatch(buildFrom(intent, coins))));
  };

export const preparePayAgain =
  (paymentId: string): AppThunk<Promise<void>> =>
  (dispatch, getState) =>
    dispatch(
      reviewPayment(async () => {
        const { intent, coins, replaces } = inDoubt(getState(), paymentId, 'canPayAgain');
        if (!selectWallet(getState(), intent.targetWalletId ?? intent.walletId)) {
          throw new WalletError('walletGone');
        }
        const built = await dispatch(buildFrom(intent, coins)).catch((error: unknown) => {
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
        const sweep = await dispatch(
          signSweepHome(intent.walletId, coins.slice(0, 1), intent.memo),
        );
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
        const { lostPayment, leaving } = selectView(getState(), walletId);
        const moving = new Set(
          leaving.flatMap(({ spends = [] }) => spends.map((it) => it.keyImage)),
        );
        const all = unlockedCoins(
          getState(),
          walletId,
          lostPayment?.toMove.filter((it) => !moving.has(it)) ?? [],
        );
        if (all.length === 0) throw safetyMoveUnderWay();
        const coins = all
          .filter(({ account }) => account === all[0]?.account)
          .slice(0, COINS_PER_MOVE);
        return dispatch(signSweepHome(walletId, coins, '')).catch(async (error: unknown) => {
          if (!hasCode(error, 'notEnoughFunds')) throw error;
          await dispatch(clearSuspects(walletId, coins));
          throw new WalletError('safetyMoveNeedless');
        });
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

import { putRecord, removeRecord } from '../../services/records/Records';
import { createQueue } from '../../utils/createQueue';
import { sameJson } from '../../utils/sameJson';
import { writeCached } from '../history/cachedRecords';
import { pageChanges } from '../history/pages';
import { refreshHistory } from '../history/readHistory';
import { judgeInMidScan, judgePayment } from '../payments/judgePayment';
import { type Payment, PAYMENTS, reservedKeyImages, wasPaid } from '../payments/Payment';
import { selectPayments, selectWalletPayments } from '../payments/paymentSelectors';
import { perStore } from '../perStore';
import { updateAddressBook } from '../receive/subaddresses';
import type { AppThunk, RootState } from '../types';
import { awaitedAttempt } from './balanceOf';
import { inTurn } from './inTurn';
import { type Ledger, LEDGERS } from './Ledger';
import { selectLedger } from './ledgerSelectors';
import { ledgerStored } from './ledgerSlice';
import { readChanges, type WalletChanges } from './readChanges';

/** A poll that finds nothing is stored only this often. */
const AS_OF_STEP_MS = 60_000;

const queuesOf = perStore(() => new Map<string, ReturnType<typeof createQueue>>());

/**
 * Brings the records up to what an unlocked wallet has judged, and says whether that is the tip.
 * `tipHeight` is where its scan has just ended, or null in mid-scan.
 */
export const settleWallet =
  (walletId: string, tipHeight: number | null): AppThunk<Promise<boolean>> =>
  (dispatch, getState, services) => {
    const queue = queuesOf(services).get(walletId) ?? createQueue();
    queuesOf(services).set(walletId, queue);
    const reservedNow = () => reservedKeyImages(selectWalletPayments(getState(), walletId));

    return queue(async () => {
      for (;;) {
        const reserved = reservedNow();
        const ledger = selectLedger(getState(), walletId);
        const changes = await readChanges(services, walletId, ledger, reserved);
        const atTip = tipHeight !== null && changes.snapshot.height >= tipHeight;
        // A rescan or a rebuild shows nothing until it has caught up with what the user has seen.
        if (!atTip && changes.snapshot.height <= ledger.height) return false;

        const isStored = await inTurn(services, async () => {
          // A payment that was confirmed meanwhile is missing from these figures.
          if (!sameJson(reserved, reservedNow())) return false;
          await dispatch(storeChanges(walletId, changes, reserved, atTip));
          return true;
        });
        if (isStored) return atTip;
      }
    });
  };

const storeChanges =
  (
    walletId: string,
    { snapshot: { transactions, ...figures }, history }: WalletChanges,
    reserved: string[],
    atTip: boolean,
  ): AppThunk<Promise<void>> =>
  async (dispatch, getState, services) => {
    const now = services.clock.now();
    const before = selectLedger(getState(), walletId);
    const asOfIsFresh = before.asOf !== null && Math.abs(now - before.asOf) < AS_OF_STEP_MS;
    const lostAny = figures.transactionCount < before.transactionCount;
    const earlier = lostAny ? [] : (before.arrived ?? []);
    const mined = new Set([...earlier, ...transactions.map(({ txid }) => txid)]);
    const ledger: Ledger = {
      ...figures,
      asOf: atTip && !asOfIsFresh ? now : before.asOf,
      reservedKeyImages: reserved,
      arrived: selectPayments(getState())
        .filter(({ intent }) => intent.targetWalletId === walletId)
        .flatMap(({ attempts }) => attempts.map(({ txid }) => txid))
        .filter((txid) => mined.has(txid)),
    };

    const payments = selectWalletPayments(getState(), walletId);
    const judged = payments.map((payment) =>
      atTip ? judgePayment(payment, figures, now) : judgeInMidScan(payment, figures.reserved),
    );
    const finished = judged.filter((payment) => canForget(payment, getState()));
    const moved = judged.filter((payment, index) => !sameJson(payment, payments[index]));
    const put = moved.filter((payment) => !finished.includes(payment));
    if (!history && put.length + finished.length === 0 && sameJson(ledger, before)) return;

    const position = history && { start: history.start, count: before.transactionCount };
    await writeCached(services, [
      putRecord(LEDGERS, walletId, 'ledger', { walletId, ...ledger }),
      ...(position ? await pageChanges(services, walletId, position, history.transactions) : []),
      ...put.map((payment) => putRecord(PAYMENTS, walletId, payment.id, payment)),
      ...finished.map(({ id }) => removeRecord(PAYMENTS, walletId, id)),
    ]);
    const judgements = { put, removed: finished.map(({ id }) => id) };
    dispatch(ledgerStored({ walletId, ledger, payments: judgements }));

    const targets = moved.flatMap(({ intent }) => intent.targetWalletId ?? []);
    const rowsChanged = history || moved.length > 0 || !sameJson(ledger.pool, before.pool);
    for (const id of new Set(rowsChanged ? [walletId, ...targets] : [])) {
      await dispatch(refreshHistory(id));
    }
    const paid = [...transactions, ...ledger.pool].flatMap(({ subaddresses }) => subaddresses);
    await dispatch(updateAddressBook(walletId, paid));
  };

/** The record of a payment that was not paid stays, since it is the only trace of that. */
function canForget(payment: Payment, state: RootState): boolean {
  const targetId = payment.intent.targetWalletId ?? '';
  const targetLedger = state.ledger[targetId];
  return (
    payment.ended &&
    wasPaid(payment) &&
    !(targetLedger && awaitedAttempt(payment, targetId, targetLedger))
  );
}

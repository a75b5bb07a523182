import { i18n } from '../../i18n/i18n';
import { looksLikeChange, mayHideSpend, unseenIncome } from '../../monero/ledger/incoming';
import { readLedger } from '../ledger/changeLedger';
import { selectPayment } from '../ledger/ledgerSelectors';
import { loadLedgers } from '../ledger/settleWallet';
import { selectKeysOpen } from '../security/securitySelectors';
import { paymentsAnnounced } from '../sync/backgroundSlice';
import type { AppThunk } from '../types';
import { selectOutwardWallets } from '../wallets/walletSelectors';

/** Enough of a transaction's id to know it again. */
const MARK_LENGTH = 12;

/** Notifies once of payments that came since the user last looked. It says no amount and no name. */
export const announcePayments =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, { notifier }) => {
    if (!getState().background.announces || selectKeysOpen(getState())) return;
    // A transfer is known as our own by the records of its other wallet.
    await dispatch(loadLedgers());
    const before = getState().background.announced;
    const announced: typeof before = {};
    let isNews = false;
    for (const { id } of selectOutwardWallets(getState())) {
      const known = new Set(before[id]);
      const marks = await dispatch(findIncome(id)).catch(() => [...known]);
      isNews ||= marks.some((mark) => !known.has(mark));
      if (marks.length > 0) announced[id] = marks;
    }
    dispatch(paymentsAnnounced(announced));
    if (!isNews) return;
    await notifier.notify({
      id: 'payment',
      topic: 'payments',
      title: i18n.t('notifications.payment'),
      body: i18n.t('notifications.paymentBody'),
    });
  };

const findIncome =
  (walletId: string): AppThunk<Promise<string[]>> =>
  async (dispatch, getState, { engine }) => {
    const facts = await dispatch(readLedger(walletId, async (view) => view.facts));
    const changes = await engine.readChanges({ walletId, after: facts.head.cursor });
    const found = unseenIncome(facts, changes).filter(
      ({ txid }) => !selectPayment(getState(), txid),
    );
    const whole = found.some(looksLikeChange) ? await engine.readChanges({ walletId }) : changes;
    return found
      .filter((it) => !looksLikeChange(it) || !mayHideSpend(it, facts, whole))
      .map(({ txid }) => txid.slice(-MARK_LENGTH));
  };

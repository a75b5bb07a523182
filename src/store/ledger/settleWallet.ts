import { entriesAfter } from '../../monero/ledger/addressBook';
import type { AppThunk } from '../types';
import { selectWallets } from '../wallets/walletSelectors';
import { changeLedger } from './changeLedger';
import { readChainChanges, withAddresses } from './readChainChanges';

/** Reads the facts of every wallet. A failure is that wallet's own, and shows when it opens. */
export const loadLedgers = (): AppThunk<Promise<unknown>> => (dispatch, getState) =>
  Promise.allSettled(
    selectWallets(getState()).map(({ id }) => dispatch(changeLedger(id, () => null))),
  );

/**
 * Brings an unlocked wallet's facts up to what the engine has found, and says whether that is the tip.
 * `tipHeight` is where its scan has just ended, or null in mid-scan. `staleAt` is the date of a chain
 * that stands still, which the figures then belong to.
 */
export const settleWallet =
  (walletId: string, tipHeight: number | null, staleAt?: number): AppThunk<Promise<boolean>> =>
  async (dispatch, _getState, services) => {
    let atTip = false;
    await dispatch(
      changeLedger(walletId, async ({ facts }) => {
        const reading = { walletId, after: facts.head.cursor, tipHeight, staleAt };
        const changes = await readChainChanges(services, facts, reading);
        atTip = changes?.chain?.atTip === true;
        return changes;
      }),
    );
    return atTip;
  };

/** Gives Receive an unused address. The view key is enough. */
export const readyAddress =
  (walletId: string): AppThunk<Promise<void>> =>
  (dispatch, _getState, services) =>
    dispatch(
      changeLedger(walletId, async ({ facts }) => {
        const entries = entriesAfter(facts, []);
        return { subaddresses: await withAddresses(services, walletId, entries) };
      }),
    );

/** The user has read that labels, memos or choices were lost. A lost payment ends only on the chain. */
export const dismissLosses = (walletId: string) =>
  changeLedger(walletId, ({ facts }) => ({ losses: { payments: facts.losses.payments } }));

import { selectLedger } from '../ledger/ledgerSelectors';
import { selectWalletSync } from '../sync/syncSelectors';
import type { RootState } from '../types';
import { selectWallet } from '../wallets/walletSelectors';

/** Where the scan of a restored wallet began, if it found nothing and an earlier one still could. */
export function selectDoubtfulStart(state: RootState, walletId: string): number | null {
  const wallet = selectWallet(state, walletId);
  const { transactionCount, pool } = selectLedger(state, walletId);
  const isEmpty =
    selectWalletSync(state, walletId)?.settled && transactionCount + pool.length === 0;
  return isEmpty && wallet?.startCheck === 'done' && wallet.restoreHeight > 1
    ? wallet.restoreHeight
    : null;
}

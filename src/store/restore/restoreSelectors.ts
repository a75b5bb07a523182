import { selectFacts } from '../ledger/ledgerSelectors';
import { selectWalletSync } from '../sync/syncSelectors';
import type { RootState } from '../types';
import { selectWallet } from '../wallets/walletSelectors';

/** Why the scan of a restored wallet may have begun too late, if an earlier one could find more. */
export function selectStartDoubt(state: RootState, walletId: string) {
  const wallet = selectWallet(state, walletId);
  if (wallet?.startCheck !== 'done' || wallet.restoreHeight <= 1) return null;
  const { head, digest } = selectFacts(state, walletId);
  // A Polyseed's scan begins at its birthday, so such a transaction has another cause.
  if (digest.missesInputs && wallet.seedType !== 'polyseed16') return 'missedInputs';
  const isEmpty = selectWalletSync(state, walletId)?.settled && head.count + head.pool.length === 0;
  return isEmpty ? 'empty' : null;
}

import { selectActiveWallet } from '../store/wallets/walletSelectors';
import type { Wallet } from '../store/wallets/Wallet';
import { useAppSelector } from './store';

/** For screens under `(unlocked)`, whose layout draws nothing without a wallet. */
export function useActiveWallet(): Wallet {
  const wallet = useAppSelector(selectActiveWallet);
  if (!wallet) throw new Error('No active wallet');
  return wallet;
}

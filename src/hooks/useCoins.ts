import { readCoins } from '../store/ledger/readCoins';
import { selectHead } from '../store/ledger/ledgerSelectors';
import { useAppSelector } from './store';
import { useLedgerReading } from './useLedgerReading';

/** A wallet's coins with the view that they belong to, read again at each block, since locks end. */
export function useCoins(walletId: string) {
  const height = useAppSelector((state) => selectHead(state, walletId).height);
  return useLedgerReading(readCoins, walletId, height);
}

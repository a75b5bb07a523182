import type { ChainTransaction, WalletSnapshot } from '../../services/engine/walletCalls';
import type { Services } from '../../services/Services';
import { sameJson } from '../../utils/sameJson';
import { damagedHistoriesOf, readTransactions } from '../history/pages';
import type { Ledger } from './Ledger';

/** Blocks this deep are read again each time. A change further back shows in the count, and all is read. */
const REORG_WINDOW = 100;
const FIRST_TAIL_LENGTH = 64;

export interface WalletChanges {
  snapshot: WalletSnapshot;
  /** The stored history is right up to `start`, and `transactions` follow. Null if all of it is. */
  history: { start: number; transactions: ChainTransaction[] } | null;
}

/** Asks the engine for what is new since the ledger, at a cost that does not grow with the history. */
export async function readChanges(
  services: Services,
  walletId: string,
  ledger: Ledger,
  reservedKeyImages: string[],
): Promise<WalletChanges> {
  const read = (fromHeight: number) =>
    services.engine.readWallet({ walletId, fromHeight, reservedKeyImages });
  const readAll = async () => {
    const whole = await read(0);
    return { snapshot: whole, history: { start: 0, transactions: whole.transactions } };
  };
  if (damagedHistoriesOf(services).has(walletId)) return readAll();

  const fromHeight = Math.max(ledger.height - REORG_WINDOW, 0);
  const [snapshot, tail] = await Promise.all([
    read(fromHeight),
    storedFrom(services, walletId, ledger.transactionCount, fromHeight),
  ]);

  const start = ledger.transactionCount - tail.length;
  if (start + snapshot.transactions.length !== snapshot.transactionCount) return readAll();
  const { transactions } = snapshot;
  return { snapshot, history: sameJson(tail, transactions) ? null : { start, transactions } };
}

async function storedFrom(services: Services, walletId: string, count: number, height: number) {
  for (let length = FIRST_TAIL_LENGTH; ; length *= 2) {
    const tail = await readTransactions(services, walletId, Math.max(count - length, 0), count);
    const inWindow = tail.filter((transaction) => (transaction.height ?? 0) >= height);
    if (inWindow.length < length) return inWindow;
  }
}

import { type SourcedCoin, withSources } from '../../monero/ledger/sources';
import { coinsOf, type WalletView } from '../../monero/ledger/view';
import { readLedger } from './changeLedger';

const coinsByView = new WeakMap<WalletView, SourcedCoin[]>();

/** All that a wallet's balance counts, oldest first, with the transactions that it comes from. */
export const readCoins = (walletId: string) =>
  readLedger(walletId, async (view, records) => {
    const chain = await records.readChain(0, view.facts.head.count);
    const coins =
      coinsByView.get(view) ?? withSources(coinsOf(view, chain), chain.concat(view.leaving));
    coinsByView.set(view, coins);
    return { view, chain, coins };
  });

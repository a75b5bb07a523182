import { entriesAfter, type SubaddressEntry } from '../../monero/ledger/addressBook';
import type { ChangeSet } from '../../monero/ledger/changes';
import type { ChainTransaction, Subaddress, WalletFacts } from '../../monero/ledger/facts';
import { claimFeeAt } from '../../monero/link/claimFee';
import { WalletError } from '../../monero/WalletError';
import type { Services } from '../../services/Services';

interface Reading {
  walletId: string;
  after: string | null;
  /** Where the wallet's scan has just ended, or null in mid-scan. */
  tipHeight: number | null;
  staleAt?: number;
}

/** What the engine has found, as a change set. Null while the stored facts are the better ones. */
export async function readChainChanges(
  services: Services,
  facts: WalletFacts,
  { walletId, after, tipHeight, staleAt }: Reading,
): Promise<ChangeSet | null> {
  const changes = await services.engine.readChanges({ walletId, after });
  // The view key alone cannot see every spend.
  if (!changes.hasKeyImages) throw new WalletError('walletLocked');
  const atTip = tipHeight !== null && changes.height >= tipHeight;
  // A rescan or a rebuild shows nothing until it has caught up with what the user has seen.
  if (!atTip && changes.height < facts.head.height) return null;
  const entries = entriesAfter(facts, [...changes.added, ...changes.pool]);
  const claimFee = claimFeeAt(services.config.usualFeeRate);
  const withClaimFee = (it: ChainTransaction) =>
    it.link || it.linkSpends ? { ...it, claimFee } : it;
  const [added, pool] = [changes.added.map(withClaimFee), changes.pool.map(withClaimFee)];
  return {
    chain: { ...changes, added, pool, atTip, staleAt },
    subaddresses: await withAddresses(services, walletId, entries),
  };
}

export function withAddresses(
  { engine }: Services,
  walletId: string,
  entries: readonly SubaddressEntry[],
): Promise<Subaddress[]> {
  return Promise.all(
    entries.map(async (entry) => {
      const asked = { walletId, account: entry.account, from: entry.index, count: 1 };
      const address = entry.address ?? (await engine.subaddresses(asked))[0];
      if (address === undefined) throw new WalletError('unexpected');
      return { ...entry, address };
    }),
  );
}

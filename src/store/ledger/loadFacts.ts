import { NO_FACTS, type WalletFacts } from '../../monero/ledger/facts';
import { notesOfLinks, upgradeHead } from '../../monero/ledger/firstFormat';
import { putRecord, removeRecords } from '../../services/records/Records';
import type { Services } from '../../services/Services';
import { COLLECTIONS, RETIRED } from '../collections';
import { type LedgerRecords, SINGLE, unlessDamaged } from './LedgerRecords';

/**
 * Reads a wallet's facts but for its notes. In one write it also ends the move from 0.1.0, and
 * replaces whatever is damaged: by nothing where the engine gives it back, and else by a loss.
 */
export async function loadFacts(
  { records }: Services,
  ledger: LedgerRecords,
  walletId: string,
): Promise<WalletFacts> {
  const [head, digest, book, choices, storedLosses, { values: payments, damaged }] =
    await Promise.all([
      unlessDamaged(records.get(COLLECTIONS.heads, walletId, SINGLE.heads)),
      unlessDamaged(records.get(COLLECTIONS.digests, walletId, SINGLE.digests)),
      unlessDamaged(records.get(COLLECTIONS.addressBooks, walletId, SINGLE.addressBooks)),
      unlessDamaged(records.get(COLLECTIONS.choices, walletId, SINGLE.choices)),
      unlessDamaged(records.get(COLLECTIONS.losses, walletId, SINGLE.losses)),
      records.salvage(COLLECTIONS.payments, walletId),
    ]);
  const stored: WalletFacts = {
    ...NO_FACTS,
    head: head ?? NO_FACTS.head,
    digest: digest ?? NO_FACTS.digest,
    payments: payments.sort((first, second) => first.createdAt - second.createdAt),
    subaddresses: book?.subaddresses ?? [],
    choices: choices ?? NO_FACTS.choices,
    losses: storedLosses ?? {},
  };

  const facts = { ...stored };
  if (head === null || digest === null || (!digest && stored.head.count > 0)) {
    Object.assign(facts, { head: upgradeHead(), digest: { ...NO_FACTS.digest } });
  }
  if (book === null) {
    // Reading the chain again brings back which addresses were paid.
    facts.head = { ...facts.head, cursor: null };
    Object.assign(facts, { subaddresses: [], losses: { ...facts.losses, labels: true } });
  }
  if (choices === null) {
    Object.assign(facts, {
      choices: { ...NO_FACTS.choices },
      losses: { ...facts.losses, choices: true },
    });
  }
  if (damaged > 0 || storedLosses === null) {
    facts.losses = { ...facts.losses, payments: { suspects: null } };
  }
  const repairs =
    damaged === 0
      ? []
      : [
          removeRecords(COLLECTIONS.payments, walletId),
          ...payments.map((payment) =>
            putRecord(COLLECTIONS.payments, walletId, payment.id, payment),
          ),
        ];

  const mayBeFirstFormat = facts.head.cursor === null;
  const notes = notesOfLinks(
    mayBeFirstFormat ? (await records.salvage(RETIRED.links, walletId)).values : [],
  );
  const retired = mayBeFirstFormat
    ? Object.values(RETIRED).map((it) => removeRecords(it, walletId))
    : [];
  await ledger.readNotes(Object.keys(notes));
  if (ledger.damagedBuckets.size > 0) facts.losses = { ...facts.losses, notes: true };
  await ledger.write({
    before: stored,
    after: facts,
    added: [],
    notes,
    also: [...repairs, ...retired],
  });
  return facts;
}

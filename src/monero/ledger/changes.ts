// How a wallet's facts change. What does not change keeps its identity, so that the caller can tell
// what to store.
import { BLOCK_SECONDS, confirmationsOf } from '../chain';
import { sameJson } from '../sameJson';
import { withSubaddresses } from './addressBook';
import { type Choices, withChoices } from './choices';
import { extendDigest } from './digest';
import {
  type ChainChanges,
  type ChainHead,
  type ChainTransaction,
  type Losses,
  NO_FACTS,
  type Notes,
  type Subaddress,
  type WalletFacts,
} from './facts';
import { suspectsIn } from './lostPayment';
import { inputKey, isOutgoing, type Payment, withoutRequests } from './Payment';
import {
  indexChain,
  isGivenUp,
  isUnseen,
  missingInputs,
  type TrackedPayment,
  trackPayments,
} from './paymentState';
import { byFirstSight } from './unmined';

export interface ChangeSet {
  /** `atTip`: a sync has just ended there, so the pool is current and what is not seen is absent. */
  chain?: ChainChanges & { atTip: boolean; staleAt?: number };
  /** Adds it, or replaces the one with its id. */
  payment?: Payment;
  /** The same for those of a backup, which take their places by date. */
  imported?: Payment[];
  /** Merged into the stored ones, field by field. The caller then loads those of `notedTxids`. */
  notes?: Notes;
  subaddresses?: Subaddress[];
  /** Each edit is taken if it is newer than the stored one. */
  choices?: Partial<Choices>;
  losses?: Losses;
  matched?: number;
}

export interface Surroundings {
  now: number;
  /** Other wallets' payments to this one. */
  transfersIn: readonly Payment[];
  /** The confirmed transactions that stay. Given exactly when `needsWholeChain`. */
  wholeChain?: readonly ChainTransaction[];
}

/** A node keeps a new transaction out of its public pool while Dandelion++ hides its origin. */
export const ACCEPTED_GRACE_MS = 2 * 60_000;

/** How long signed bytes are kept after the block that decided their payment: 30 days. */
export const KEPT_CONFIRMATIONS = (30 * 86_400) / BLOCK_SECONDS;

/** A poll that finds nothing is stored only this often. */
const AS_OF_STEP_MS = 60_000;

export function needsWholeChain(facts: WalletFacts, changes: ChangeSet) {
  const { head, payments, losses, choices } = facts;
  const { chain, payment } = changes;
  if (payment && !payments.some(({ id }) => id === payment.id)) return true;
  if (changes.choices && withChoices(choices, changes.choices).frozen !== choices.frozen)
    return true;
  if (changes.imported && (changes.imported.length > 0 || changes.losses)) return true;
  if (!chain) return false;
  const awaitsSuspects = chain.atTip && losses.payments?.suspects === null;
  return chain.kept < head.count || chain.height < head.height || awaitsSuspects;
}

/** `added` are the new confirmed transactions, in the order in which they are to be stored. */
export function applyChanges(
  before: WalletFacts,
  changes: ChangeSet,
  { now, transfersIn, wholeChain }: Surroundings,
): { facts: WalletFacts; added: ChainTransaction[] } {
  const { chain, payment, subaddresses } = changes;
  let facts = { ...before, losses: changes.losses ?? before.losses };
  if (payment) facts.payments = withPayment(facts.payments, payment);
  if (changes.imported?.length) {
    facts.payments = changes.imported
      .reduce(withPayment, facts.payments)
      .sort((first, second) => first.createdAt - second.createdAt);
  }
  if (subaddresses?.length) facts.subaddresses = withSubaddresses(facts.subaddresses, subaddresses);
  if (changes.choices) facts.choices = withChoices(facts.choices, changes.choices);

  const order = byFirstSight(before.head.pool, [...facts.payments, ...transfersIn]);
  const added = [...(chain?.added ?? [])].sort(
    (first, second) => (first.height ?? 0) - (second.height ?? 0) || order(first, second),
  );
  if (chain) facts.head = movedHead(before.head, chain, now);
  if (changes.matched !== undefined) facts.head = { ...facts.head, matched: changes.matched };

  if (wholeChain) {
    const all = wholeChain.concat(added);
    if (chain?.atTip && facts.losses.payments?.suspects === null) {
      facts.losses = { ...facts.losses, payments: { suspects: suspectsIn(all, facts.head) } };
    }
    facts.digest = extendDigest(NO_FACTS.digest, all, facts, transfersIn);
  } else if (added.length > 0) {
    facts.digest = extendDigest(facts.digest, added, facts, transfersIn);
  }
  if (chain?.atTip) facts = observePayments(noteLostInputs(facts, before.head.height), now);
  if (sameJson(facts.head, before.head)) facts.head = before.head;
  return { facts, added };
}

/** Whether it holds something of the user's own, which no scan would bring back. */
export function isEdit(before: WalletFacts, changes: ChangeSet): boolean {
  const { chain, payment, choices, notes = {}, subaddresses = [] } = changes;
  // A wallet's first address is the app's own doing.
  const editsAddresses = subaddresses.length > 0 && before.subaddresses.length > 0;
  const editsMemos = Object.values(notes).some(({ memo }) => memo !== undefined);
  return !chain && (!!payment || !!choices || editsAddresses || editsMemos);
}

export function withNotes(notes: Notes, changes: Notes): Notes {
  const merged = { ...notes };
  for (const [txid, note] of Object.entries(changes)) merged[txid] = { ...merged[txid], ...note };
  return merged;
}

function withPayment(payments: Payment[], payment: Payment): Payment[] {
  const isKnown = payments.some(({ id }) => id === payment.id);
  return isKnown
    ? payments.map((it) => (it.id === payment.id ? payment : it))
    : [...payments, payment];
}

function movedHead(
  head: ChainHead,
  chain: NonNullable<ChangeSet['chain']>,
  now: number,
): ChainHead {
  const { cursor, height, kept, added, atTip } = chain;
  // The engine forgets when it first saw a transaction, and before a sync it has no pool at all.
  const firstSeen = new Map(head.pool.map(({ txid, timestamp }) => [txid, timestamp]));
  const mined = new Set(added.map(({ txid }) => txid));
  const pool = atTip
    ? chain.pool.map((it) => ({ ...it, timestamp: firstSeen.get(it.txid) ?? it.timestamp }))
    : head.pool.filter(({ txid }) => !mined.has(txid));
  const asOf = chain.staleAt ?? now;
  const isFresh = head.asOf !== null && Math.abs(asOf - head.asOf) < AS_OF_STEP_MS;
  return {
    cursor,
    height,
    count: kept + added.length,
    asOf: atTip && !isFresh ? asOf : head.asOf,
    pool: sameJson(pool, head.pool) ? head.pool : pool,
    lostInputs: head.lostInputs,
    matched: Math.min(head.matched ?? 0, kept),
  };
}

/** A chain that is shorter than the one before has to catch up before its blocks count. */
function noteLostInputs(facts: WalletFacts, heightBefore: number): WalletFacts {
  const { head, payments, digest } = facts;
  // An input may be among the coins whose key images are unknown.
  if (Object.keys(digest.unseen).length > 0) return facts;
  const chain = indexChain(facts);
  const lostInputs = Object.fromEntries(
    payments
      .flatMap((payment) => payment.attempts.flatMap((it) => missingInputs(payment, it, chain)))
      .map(inputKey)
      .map((key) => [key, head.lostInputs[key] ?? Math.max(head.height, heightBefore)]),
  );
  return sameJson(lostInputs, head.lostInputs)
    ? facts
    : { ...facts, head: { ...head, lostInputs } };
}

function observePayments(facts: WalletFacts, now: number): WalletFacts {
  const doubted = trackPayments(facts)
    .map((tracked) => withLapsedTrust(tracked, now))
    .map((payment) => (payment.awaitsScan ? { ...payment, awaitsScan: undefined } : payment));
  const payments = trackPayments({ ...facts, payments: doubted }).flatMap(({ payment, state }) => {
    const isGood = state.status === 'pending' || state.status === 'confirmed';
    let shown = isGood || payment.wasInDoubt ? payment : { ...payment, wasInDoubt: true };
    if (!shown.wasGivenUp && isOutgoing(shown) && isGivenUp(state, facts.head.height)) {
      shown = { ...shown, wasGivenUp: true };
    }
    const isOld =
      'height' in state && confirmationsOf(state.height, facts.head.height) >= KEPT_CONFIRMATIONS;
    if (!isOld) return shown;
    // The record of a payment that was not paid stays, since it is the only trace of that.
    if (state.status === 'confirmed') return [];
    if (shown.attempts.every(({ blob, unsigned }) => blob === '' && !unsigned)) return shown;
    const attempts = withoutRequests(shown).attempts.map((attempt) => ({ ...attempt, blob: '' }));
    return { ...shown, attempts: attempts as Payment['attempts'] };
  });
  const isSame =
    payments.length === facts.payments.length &&
    payments.every((it, n) => it === facts.payments[n]);
  return isSame ? facts : { ...facts, payments };
}

/** A node's word counts until the transaction has been seen, and not for long. */
function withLapsedTrust({ payment, state }: TrackedPayment, now: number): Payment {
  const isRecent = Math.abs(now - (payment.acceptedAt ?? -Infinity)) <= ACCEPTED_GRACE_MS;
  // Once it has been seen, what a node answered earlier is no longer why it is missing.
  const hasLapsed = isUnseen(state)
    ? payment.doubt === null && !isRecent
    : payment.doubt?.code !== 'paymentUnseen';
  return hasLapsed ? { ...payment, doubt: { code: 'paymentUnseen' } } : payment;
}

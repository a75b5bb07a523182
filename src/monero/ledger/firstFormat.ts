// The records that release 0.1.0 wrote, and what they are now.
import type { Address } from '../address';
import type { AtomicText } from '../amount';
import { type ChainHead, NO_FACTS, type Note, type Notes } from './facts';
import type { Attempt, Payment, PaymentIntent } from './Payment';

interface Payee<Amount> {
  address: Address;
  amount: Amount;
  alias?: string;
}

interface FirstAttempt extends Pick<Attempt, 'txid' | 'blob' | 'fee' | 'cancels'> {
  amount: AtomicText;
  change: AtomicText;
  keyImages: string[];
}

interface FirstPayment extends Omit<Payment, 'intent' | 'attempts' | 'height'> {
  intent: Omit<PaymentIntent, 'recipients'> & Payee<AtomicText | 'max'>;
  attempts: FirstAttempt[];
}

export interface FirstLink {
  txid: string;
  amount: AtomicText;
  createdAt: number;
  reclaimWanted: boolean;
}

/** Its figures had no coins. The engine has those, and gives them at the first unlock. */
export const upgradeHead = (): ChainHead => ({ ...NO_FACTS.head, awaitsEngine: true });

export function upgradePayment(first: FirstPayment): Payment {
  const { id, createdAt, acceptedAt, doubt, wasInDoubt } = first;
  const { address, amount, alias, ...intent } = first.intent;
  const toWallet = (sum: AtomicText) =>
    sum === '0' ? [] : [{ amount: sum, account: intent.account, index: 0 }];
  const attempts = first.attempts.map(({ keyImages, amount, change, ...attempt }) => ({
    ...attempt,
    inputs: keyImages.map((keyImage) => ({ keyImage })),
    recipients: attempt.cancels ? [] : [{ address, amount, alias }],
    coins: toWallet(attempt.cancels || intent.sourceWalletId ? amount : change),
  }));
  return {
    id,
    intent: { ...intent, recipients: [{ address, amount, alias }] },
    createdAt,
    height: 0,
    attempts: attempts as Attempt[] as Payment['attempts'],
    acceptedAt,
    doubt,
    wasInDoubt,
  };
}

export function upgradeNotes(first: Record<string, Note & Partial<Payee<AtomicText>>>): Notes {
  const notes: Notes = {};
  for (const [txid, { memo, kind, otherWalletId, address, amount, alias }] of Object.entries(
    first,
  )) {
    const recipients = address && amount ? [{ address, amount, alias }] : undefined;
    notes[txid] = { memo, kind, otherWalletId, recipients };
  }
  return notes;
}

/** A link's state is derived now, and its memo is that of its funding. */
export function notesOfLinks(links: readonly FirstLink[]): Notes {
  return Object.fromEntries(
    links.map(({ txid, amount, createdAt, reclaimWanted }) => [
      txid,
      { link: { amount, createdAt }, reclaimWanted },
    ]),
  );
}

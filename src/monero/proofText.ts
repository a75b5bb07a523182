// A payment's proof has three parts. Wallets and people label, order, quote and wrap them as they like.
import { type Address, parseAddress } from './address';
import { INVISIBLE_MARKS } from './invisibleMarks';
import { WalletError } from './WalletError';

export interface PaymentProof {
  txid: string;
  address: Address;
  signature: string;
}

/** Twice a proof of a transaction with 16 outputs, with room for words around it. */
export const MAX_PROOF_LENGTH = 6000;

/** Each key of the transaction adds 132 characters. */
const SIGNATURE = { start: /^(Out|In)Proof/, whole: /^(Out|In)ProofV[12]([^\W0OIl_]{132})+$/ };
const TXID = { start: /^[\da-f]+$/i, whole: /^[\da-f]{64}$/i };
const ADDRESS = { start: /^[4589AB]/, whole: /^[^\W0OIl_]{95}([^\W0OIl_]{11})?$/ };

export function parseProof(text: string): PaymentProof {
  const words =
    text
      .slice(0, MAX_PROOF_LENGTH)
      .replace(INVISIBLE_MARKS, '')
      .match(/[a-z\d]+/gi) ?? [];
  const signature = takeOne(words, SIGNATURE);
  const txid = takeOne(words, TXID).toLowerCase();
  return { txid, address: parseAddress(takeOne(words, ADDRESS)), signature };
}

/** Takes the one run of words that makes a whole part out of `words`. Of two lengths, the longer. */
function takeOne(words: string[], part: { start: RegExp; whole: RegExp }): string {
  const found = new Set<string>();
  for (let start = 0; start < words.length; start++) {
    if (!part.start.test(words[start] ?? '')) continue;
    let [joined, count] = ['', 0];
    words.slice(start).forEach((word, offset) => {
      joined += word;
      if (part.whole.test(joined)) count = offset + 1;
    });
    if (count > 0) found.add(words.splice(start, count, '-').join(''));
  }
  const [only, other] = found;
  if (only === undefined || other !== undefined) throw new WalletError('proofIncomplete');
  return only;
}

/** A message's signature, also after a chat has wrapped it. */
export function parseSignature(text: string): string {
  const [signature] = /SigV[12]\w{88}/.exec(text.replace(/[^a-z\d]/gi, '')) ?? [];
  if (!signature) throw new WalletError('signatureIncomplete');
  return signature;
}

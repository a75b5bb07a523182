// What an offline signer has read from a request's own bytes.
import type { Address } from '../address';
import { type AtomicText, sumAtomic } from '../amount';
import { feeCeilings } from '../ledger/fees';
import { WalletError } from '../WalletError';

export interface RequestedTransaction {
  recipients: { address: Address; amount: AtomicText }[];
  /** Proved to go to the wallet's own account. */
  change: AtomicText;
  fee: AtomicText;
  inputs: number;
  outputs: number;
}

export type SignerRequest =
  { kind: 'outputs'; coins: number } | { kind: 'payment'; transactions: RequestedTransaction[] };

/** A little above what any transaction of that shape weighs. */
const weightOf = ({ inputs, outputs }: RequestedTransaction) => 400 + 720 * inputs + 550 * outputs;

/** The signer has no node to ask, so it refuses what no fee level could cost. */
export function refuseAbsurdFee(request: SignerRequest, usualRate?: number): SignerRequest {
  const highestRate = Math.max(...feeCeilings(usualRate));
  for (const transaction of request.kind === 'payment' ? request.transactions : []) {
    if (BigInt(transaction.fee) > highestRate * weightOf(transaction)) {
      throw new WalletError('signerAbsurdFee', { amount: transaction.fee });
    }
  }
  return request;
}

/** Over all of its transactions, with each address once. */
export function totalsOf(transactions: readonly RequestedTransaction[]) {
  const paid = new Map<Address, bigint>();
  for (const { address, amount } of transactions.flatMap(({ recipients }) => recipients)) {
    paid.set(address, (paid.get(address) ?? 0n) + BigInt(amount));
  }
  return {
    recipients: [...paid].map(([address, amount]) => ({ address, amount })),
    amount: sumAtomic([...paid.values()]),
    change: sumAtomic(transactions.map(({ change }) => change)),
    fee: sumAtomic(transactions.map(({ fee }) => fee)),
  };
}

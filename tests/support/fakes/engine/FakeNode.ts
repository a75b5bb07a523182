import { WalletError, type ErrorCode } from '../../../../src/monero/WalletError';
import type { NodeStatus } from '../../../../src/services/engine/networkCalls';
import type { BroadcastAnswer } from '../../../../src/services/engine/paymentCalls';
import type { SubaddressIndex } from '../../../../src/monero/ledger/facts';

export interface FakeTransaction {
  txid: string;
  height: number | null;
  timestamp: number;
  fee: bigint;
  keyImages: string[];
  outputs: { address: string; amount: bigint; keyImage: string }[];
  unlockTime?: number;
}

/** A chain in memory, with no cryptography. Tests set its public fields. */
export class FakeNode {
  height = 200;
  status: Omit<NodeStatus, 'height'> = {
    synchronized: true,
    network: 'fakechain',
    forkUnknown: false,
    newestKnownFork: 16,
    latencyMs: 1,
  };
  /** The date of its newest block, in seconds. */
  blockTime: number | null = null;
  /** Atomic units a byte. */
  feeRate = 20_000;
  /** Full blocks that wait at the lowest fee level. */
  backlogBlocks = 0;
  /** Set, every call to the node rejects with it. */
  fault: ErrorCode | null = null;
  /** Set, every broadcast is refused for this reason. */
  refusal: Extract<BroadcastAnswer, { accepted: false }>['reason'] | null = null;
  /** Building a payment waits for this. */
  buildGate: Promise<unknown> = Promise.resolve();
  /** Scans report half of their way and then wait for this. */
  scanGate: Promise<unknown> = Promise.resolve();

  readonly transactions: FakeTransaction[] = [];
  /** What a blob means, since blobs here are only ids. */
  readonly signed = new Map<string, FakeTransaction>();
  /** Whose each address is, by primary address. It stands in for the view key. */
  readonly owners = new Map<string, SubaddressIndex & { primary: string }>();
  private lastId = 0;

  newId(): string {
    return (++this.lastId).toString(16).padStart(64, 'a0');
  }

  /** Leaves a stranger's payment in the pool, with an output for each amount. Returns its id. */
  pay(address: string, ...amounts: bigint[]): string {
    const txid = this.newId();
    const outputs = amounts.map((amount) => ({ address, amount, keyImage: this.newId() }));
    this.enterPool({ txid, fee: 30_000_000n, keyImages: [], outputs });
    return txid;
  }

  /** Pays, and mines until the money can be spent. */
  fund(address: string, ...amounts: bigint[]): string {
    const txid = this.pay(address, ...amounts);
    this.mine(10);
    return txid;
  }

  mine(blocks = 1): number {
    for (const transaction of this.transactions) transaction.height ??= this.height;
    return (this.height += blocks);
  }

  popBlocks(count: number): number {
    this.height -= count;
    for (const transaction of this.transactions) {
      if ((transaction.height ?? 0) >= this.height) transaction.height = null;
    }
    return this.height;
  }

  reach(): void {
    if (this.fault) throw new WalletError(this.fault);
  }

  submit(blob: string): BroadcastAnswer {
    const transaction = this.signed.get(blob);
    if (this.refusal || !transaction) return { accepted: false, reason: this.refusal ?? 'invalid' };
    if (this.transactions.some(({ txid }) => txid === transaction.txid)) return { accepted: true };
    const spent = this.transactions.flatMap(({ keyImages }) => keyImages);
    if (transaction.keyImages.some((keyImage) => spent.includes(keyImage))) {
      return { accepted: false, reason: 'doubleSpend' };
    }
    this.enterPool(transaction);
    return { accepted: true };
  }

  private enterPool(transaction: Omit<FakeTransaction, 'height' | 'timestamp'>): void {
    const timestamp = Math.floor(Date.now() / 1000);
    this.transactions.push({ ...transaction, height: null, timestamp });
  }
}

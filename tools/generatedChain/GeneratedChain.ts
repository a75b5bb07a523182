import { join, SeededRandom, varint } from './bytes';
import { Crowd } from './Crowd';
import { encodeBlock, GENESIS, identifyCoinbase } from './encodeBlock';
import type { EncodedBlock, IdentifiedTransaction } from './encodeBlock';
import { encodeCoinbasePrefix, encodeTransaction, extraFields } from './encodeTransaction';
import type { Input, Transaction } from './encodeTransaction';
import { transactionKey, type OwnedOutput, type Payee, type Payment } from './Payee';

export interface ChainShape {
  seed: string;
  /** On average. Mainnet has about 40. */
  transactionsPerBlock?: number;
  viewTags?: boolean;
}

export const BLOCK_VERSION = 16;
const FIRST_TIMESTAMP = 1_700_000_000;
const BLOCK_SECONDS = 120;
/** Rings and indices then take as many bytes as on mainnet. */
const OUTPUTS_BEFORE_GENESIS = 100_000_000;

/**
 * A seeded chain of pruned blocks with planted payments. It has all that a wallet checks, and none
 * of what only a node checks: no proof of work, signatures or balanced amounts.
 */
export class GeneratedChain {
  readonly blocks: EncodedBlock[] = [GENESIS];
  readonly random: SeededRandom;
  readonly crowd: Crowd;
  pool: IdentifiedTransaction[] = [];
  transactionsPerBlock: number;
  /** Set, the blocks from now on bear this date, in seconds. Unset, they are years old. */
  time?: number;
  private outputCount = OUTPUTS_BEFORE_GENESIS;
  private readonly txids = new WeakMap<Transaction, Buffer>();

  constructor({ seed, transactionsPerBlock = 40, viewTags = true }: ChainShape) {
    this.random = new SeededRandom(seed);
    this.crowd = new Crowd(this.random, () => this.outputCount, viewTags);
    this.transactionsPerBlock = transactionsPerBlock;
  }

  get height(): number {
    return this.blocks.length;
  }

  /** The blocks from here on bear today's date. The app does not pay on a chain that ended long ago. */
  reachToday(): void {
    this.time = Math.floor(Date.now() / 1000);
  }

  newKey() {
    return transactionKey(this.random.bytes(32));
  }

  /** A stranger's payment, with the payee's output first and change second. */
  payment(payee: Payee, payment: Payment, key = this.newKey()) {
    const output = payee.output(key, 0, payment);
    const transaction: Transaction = {
      inputs: [this.crowd.input()],
      outputs: [output, this.crowd.output()],
      extra: extraFields.key(key.bytes),
    };
    return { ...transaction, output };
  }

  /** An input that spends a mined output. */
  spending(output: OwnedOutput): Input {
    return { ring: this.crowd.ring(output.globalIndex), keyImage: output.keyImage() };
  }

  /** Sends outputs to a stranger with no change, so that only its key images give it away. */
  sweep(...outputs: OwnedOutput[]): Transaction {
    return { ...this.crowd.transaction(), inputs: outputs.map((output) => this.spending(output)) };
  }

  identify(transaction: Transaction): IdentifiedTransaction {
    // A pruned transaction's id cannot be checked, so any will do.
    const txid = this.txids.get(transaction) ?? this.random.bytes(32);
    this.txids.set(transaction, txid);
    return { txid, blob: encodeTransaction(transaction) };
  }

  /** Adds a block with these transactions, in this order, after the crowd's. */
  mine(planted: Transaction[] = [], coinbase = this.crowd.coinbase()): void {
    // Blocks are found at random times, so their sizes fall off exponentially.
    const size = Math.round(-this.transactionsPerBlock * Math.log(1 - this.random.fraction()));
    const others = Array.from({ length: size }, () => this.crowd.transaction());
    const previous = this.blocks.at(-1) as EncodedBlock;
    const timestamp = varint(this.time ?? FIRST_TIMESTAMP + this.height * BLOCK_SECONDS);
    this.blocks.push(
      encodeBlock({
        header: join([BLOCK_VERSION, BLOCK_VERSION], timestamp, previous.id, this.random.bytes(4)),
        coinbase: identifyCoinbase(encodeCoinbasePrefix(coinbase, this.height)),
        transactions: [
          ...others.map((other) => ({
            txid: this.random.bytes(32),
            blob: encodeTransaction(other),
          })),
          ...planted.map((transaction) => this.identify(transaction)),
        ],
        outputIndices: [coinbase, ...others, ...planted].map(({ outputs }) =>
          outputs.map((output) => (output.globalIndex = this.outputCount++)),
        ),
      }),
    );
  }

  mineUpTo(height: number): void {
    while (this.height < height) this.mine();
  }

  /** The first half of a reorg. */
  dropFrom(height: number): void {
    this.blocks.length = height;
  }
}

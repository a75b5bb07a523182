// Monero's rules on spending, written without the ledger's code, so that it can judge that code.
export const AGE = 10;
export const DEEPEST = 30;

export interface ModelOutput {
  /** A wallet's id, or a payee's address. */
  owner: string;
  amount: bigint;
  account: number;
  index: number;
  keyImage: string;
}

export interface ModelTransaction {
  txid: string;
  inputs: { keyImage: string; outputIndex?: number }[];
  outputs: ModelOutput[];
  fee: bigint;
  unlockTime?: number;
  /** The wish of the user's that it fulfils. */
  order?: number;
}

/** A transaction in a block. Mining it again gives its outputs other places. */
export type Mined = ModelTransaction & { height: number; firstIndex: number };

export const unlockHeightOf = ({ height, unlockTime = 0 }) => Math.max(height + AGE, unlockTime);

export function unspentOf(mined: Mined[]) {
  const coins = new Map<string, ModelOutput & { outputIndex: number; source: Mined }>();
  for (const source of mined) {
    for (const { keyImage } of source.inputs) coins.delete(keyImage);
    source.outputs.forEach((output, position) =>
      coins.set(output.keyImage, { ...output, outputIndex: source.firstIndex + position, source }),
    );
  }
  return coins;
}

export class ModelChain {
  height = 100;
  mined: Mined[] = [];
  pool: ModelTransaction[] = [];
  /** All that a node was ever shown. It may relay any of them at any time. */
  readonly shown: ModelTransaction[] = [];
  private peak = this.height;
  private count = 0;
  private coins: ReturnType<typeof unspentOf> | null = null;

  newId(): string {
    // Not in the order of their making, which a row's place must not depend on.
    return (Math.imul(++this.count, 0x9e3779b1) >>> 0).toString(16).padStart(8, '0');
  }

  canMine({ txid, inputs }: ModelTransaction): boolean {
    const coins = (this.coins ??= unspentOf(this.mined));
    return (
      !this.mined.some((it) => it.txid === txid) &&
      inputs.every(({ keyImage, outputIndex }) => {
        const coin = coins.get(keyImage);
        return coin?.outputIndex === outputIndex && unlockHeightOf(coin.source) <= this.height;
      })
    );
  }

  relay(transaction: ModelTransaction): boolean {
    const isRival = ({ txid, inputs }) =>
      txid === transaction.txid ||
      inputs.some(({ keyImage }) => transaction.inputs.some((it) => it.keyImage === keyImage));
    if (!this.canMine(transaction) || this.pool.some(isRival)) return false;
    this.pool.push(transaction);
    return true;
  }

  mine(blocks: number, { empty = false } = {}): void {
    for (let block = 0; block < blocks; block++) {
      if (!empty) this.pool = this.pool.filter((it) => !this.include(it));
      this.peak = Math.max(this.peak, ++this.height);
    }
  }

  /** No series of reorgs reaches deeper than one may. Like monerod's, the pool keeps void ones. */
  popBlocks(depth: number, { keepsPool }): number {
    const height = Math.max(this.height - depth, this.peak - DEEPEST);
    const popped = this.height - height;
    if (keepsPool) this.pool.unshift(...this.mined.filter((it) => it.height >= height));
    this.mined = this.mined.filter((it) => it.height < height);
    this.height = height;
    this.coins = null;
    return popped;
  }

  private include(transaction: ModelTransaction): boolean {
    if (!this.canMine(transaction)) return false;
    this.mined.push({ ...transaction, height: this.height, firstIndex: 10 * ++this.count });
    this.coins = null;
    return true;
  }
}

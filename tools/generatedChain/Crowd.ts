import { join, type SeededRandom } from './bytes';
import { BASE, hashToScalar } from './curve';
import { extraFields, type Input, type Output, type Transaction } from './encodeTransaction';

const RING_SIZE = 16;
const BLOCK_REWARD = 600_000_000_000n;

// Making a point is slow, and no wallet gains from seeing one twice.
const POINTS = (() => {
  let point = BASE.multiply(hashToScalar([1]));
  return Array.from({ length: 512 }, () => (point = point.double().add(BASE)).toBytes());
})();

/**
 * Other people's transactions, in about mainnet's shape: mostly one or two inputs and two outputs,
 * and 8% with up to 16 outputs, half of which carry a key for each.
 */
export class Crowd {
  constructor(
    private readonly random: SeededRandom,
    private readonly countOutputs: () => number,
    private readonly viewTags: boolean,
  ) {}

  /** Decoys are spread evenly over the logarithm of their age. */
  ring(real?: number): number[] {
    const outputs = this.countOutputs();
    const members = new Set(real === undefined ? [] : [real]);
    while (members.size < RING_SIZE) {
      members.add(outputs - Math.floor(1000 * (outputs / 1000) ** this.random.fraction()));
    }
    return [...members].sort((left, right) => left - right);
  }

  input(member?: number): Input {
    return { ring: this.ring(member), keyImage: this.random.bytes(32) };
  }

  output(amount = BLOCK_REWARD): Output {
    return {
      key: this.point(),
      viewTag: this.viewTags ? this.random.below(256) : undefined,
      amount,
      hiddenAmount: this.random.bytes(8),
      commitment: this.point(),
    };
  }

  transaction(): Transaction {
    const inputs = this.random.fraction() < 0.9 ? 1 + this.random.below(2) : this.several(3, 20);
    const outputs = this.random.fraction() < 0.92 ? 2 : this.several(3, 16);
    const fields = [extraFields.key(this.point())];
    if (outputs === 2) fields.push(extraFields.nonce(join([1], this.random.bytes(8))));
    else if (this.random.below(2) === 0) {
      fields.push(extraFields.additionalKeys(Array.from({ length: outputs }, () => this.point())));
    }
    return {
      inputs: Array.from({ length: inputs }, () => this.input()),
      outputs: Array.from({ length: outputs }, () => this.output()),
      extra: join(...fields),
    };
  }

  /** One block in twenty pays a decentralised pool's many miners. */
  coinbase(): Transaction {
    const outputs = this.random.below(20) === 0 ? this.several(30, 300) : 1;
    return {
      inputs: [],
      outputs: Array.from({ length: outputs }, () => this.output(BLOCK_REWARD / BigInt(outputs))),
      extra: join(extraFields.key(this.point()), extraFields.nonce(this.random.bytes(8))),
    };
  }

  point(): Uint8Array {
    return this.random.pick(POINTS);
  }

  /** Small counts are likelier. */
  private several(least: number, most: number): number {
    return least + Math.floor((most - least + 1) * this.random.fraction() ** 3);
  }
}

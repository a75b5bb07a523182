import { primaryAddressOf } from '../../src/monero/keys';
import { join, keccak, uint64, varint } from './bytes';
import {
  AMOUNT_GENERATOR,
  BASE,
  Fn,
  hashToPoint,
  hashToScalar,
  publicKeyOf,
  scalarBytes,
} from './curve';
import type { Output } from './encodeTransaction';

/** A key for a transaction's extra field, and the secret that it shares with a view key. */
export interface TransactionKey {
  bytes: Buffer;
  derivationFor(viewKey: bigint): Buffer;
}

export function transactionKey(name: Uint8Array): TransactionKey {
  const secret = hashToScalar(name);
  return {
    bytes: publicKeyOf(secret),
    derivationFor: (viewKey) => publicKeyOf(Fn.create(8n * viewKey * secret)),
  };
}

export interface Payment {
  amount: bigint;
  account?: number;
  index?: number;
}

export interface OwnedOutput extends Output {
  keyImage(): Buffer;
}

const spendScalarOf = (name: string | bigint) =>
  typeof name === 'bigint' ? name : hashToScalar(Buffer.from(name));

/** A wallet that a generated chain pays. Knowing its keys, the chain can spend for it too. */
export class Payee {
  readonly spendKey: string;
  readonly address: string;
  private readonly spendScalar: bigint;

  /** `name` may also be the spend key itself. */
  constructor(
    name: string | bigint,
    readonly viewScalar = hashToScalar(scalarBytes(spendScalarOf(name))),
  ) {
    this.spendScalar = spendScalarOf(name);
    this.spendKey = scalarBytes(this.spendScalar).toString('hex');
    this.address = primaryAddressOf(this.spendKey);
  }

  get viewKey(): string {
    return scalarBytes(this.viewScalar).toString('hex');
  }

  /** The output at `position` of a transaction that carries `key`. */
  output(key: TransactionKey, position: number, payment: Payment): OwnedOutput {
    const derivation = key.derivationFor(this.viewScalar);
    const shared = hashToScalar(derivation, varint(position));
    const secret = Fn.create(shared + this.subaddressScalar(payment));
    const outputKey = publicKeyOf(secret);
    const mask = hashToScalar(Buffer.from('commitment_mask'), scalarBytes(shared));
    const pad = keccak(Buffer.from('amount'), scalarBytes(shared)).readBigUInt64LE();
    return {
      key: outputKey,
      viewTag: keccak(Buffer.from('view_tag'), derivation, varint(position)).readUInt8(),
      amount: payment.amount,
      hiddenAmount: uint64(payment.amount ^ pad),
      commitment: BASE.multiplyUnsafe(mask)
        .add(AMOUNT_GENERATOR.multiplyUnsafe(payment.amount))
        .toBytes(),
      keyImage: () => Buffer.from(hashToPoint(outputKey).multiplyUnsafe(secret).toBytes()),
    };
  }

  private subaddressScalar({ account = 0, index = 0 }: Payment): bigint {
    if (account === 0 && index === 0) return this.spendScalar;
    const position = join(uint64(account).subarray(0, 4), uint64(index).subarray(0, 4));
    const offset = hashToScalar(Buffer.from('SubAddr\0'), scalarBytes(this.viewScalar), position);
    return this.spendScalar + offset;
  }
}

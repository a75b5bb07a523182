import { ED25519_TORSION_SUBGROUP } from '@noble/curves/ed25519.js';

import { join } from '../../tools/generatedChain/bytes';
import { Point, scalarBytes } from '../../tools/generatedChain/curve';
import { extraFields, FEE, type Transaction } from '../../tools/generatedChain/encodeTransaction';
import type { GeneratedChain } from '../../tools/generatedChain/GeneratedChain';
import type { OwnedOutput, Payee, TransactionKey } from '../../tools/generatedChain/Payee';

const NEUTRAL = scalarBytes(1n);
const TORSION = ED25519_TORSION_SUBGROUP.map((hex) => Point.fromHex(hex));
const neutralKey = (bytes: Buffer): TransactionKey => ({ bytes, derivationFor: () => NEUTRAL });

/**
 * Mines every odd way to pay and to spend, in a seeded order. Some of them pay nobody: `wallet2`
 * says which. Returns how many are certain to pay.
 */
export function mineOddPayments(chain: GeneratedChain, payee: Payee): number {
  const { random, crowd } = chain;
  const amount = () => 2n * FEE + BigInt(random.below(1e9));
  // Each to a subaddress of its own, or payments with a neutral derivation would repeat one output.
  let index = 0;
  const pay = (key = chain.newKey(), to = {}) =>
    chain.payment(payee, { amount: amount(), index: index++, ...to }, key);
  const mined = (payment: ReturnType<typeof pay>): OwnedOutput => {
    chain.mine([payment]);
    return payment.output;
  };
  const withExtra = (extraAround: (keyField: Buffer) => Buffer) => () => {
    const payment = pay();
    chain.mine([{ ...payment, extra: extraAround(payment.extra) }]);
  };
  const strangerKey = () => extraFields.key(crowd.point());

  function withAdditionalKeys(outputs: number, keysKept: number, primary = strangerKey()) {
    const keys = Array.from({ length: outputs }, () => chain.newKey());
    const additional = extraFields.additionalKeys(keys.slice(0, keysKept).map((key) => key.bytes));
    const transaction: Transaction = {
      inputs: [crowd.input()],
      outputs: keys.map((key, position) =>
        position % 2 === 1
          ? payee.output(key, position, {
              amount: amount(),
              account: position % 3,
              index: position,
            })
          : crowd.output(),
      ),
      extra: join(primary, additional),
    };
    chain.mine([transaction]);
  }

  function asCoinbase(position: number) {
    const key = chain.newKey();
    const others = Array.from({ length: position }, () => crowd.output());
    const output = payee.output(key, position, { amount: amount() });
    chain.mine([], { inputs: [], outputs: [...others, output], extra: extraFields.key(key.bytes) });
    return output;
  }

  function untagged(key?: TransactionKey) {
    const payment = pay(key);
    for (const output of payment.outputs) delete output.viewTag;
    return payment;
  }

  function offCurveKey(): TransactionKey {
    for (;;) {
      const bytes = random.bytes(32);
      try {
        Point.fromBytes(bytes);
      } catch {
        return neutralKey(bytes);
      }
    }
  }

  const paying: (() => unknown)[] = [
    () => mined(pay(undefined, { index: 0 })),
    () => mined(pay(undefined, { index: 199 })),
    () => mined(pay(undefined, { account: 49, index: random.below(200) })),
    () => withAdditionalKeys(16, 16),
    () => withAdditionalKeys(4, 2),
    () => asCoinbase(0),
    // Positions past 127 take two bytes.
    () => asCoinbase(300),
    () => mined(untagged()),
    () => mined(untagged(offCurveKey())),
    () => mined(pay(offCurveKey())),
    ...TORSION.flatMap((torsion) => [
      () => mined(pay(neutralKey(Buffer.from(torsion.toBytes())))),
      () => {
        const key = chain.newKey();
        const bytes = Buffer.from(Point.fromBytes(key.bytes).add(torsion).toBytes());
        mined(pay({ ...key, bytes }));
      },
    ]),
    withExtra((key) => join(extraFields.nonce(random.bytes(200)), key)),
    withExtra((key) => join(key, extraFields.nonce(random.bytes(127)))),
    withExtra((key) => join(strangerKey(), key)),
    withExtra((key) => join(key, key)),
    withExtra((key) => join(key, [0x77], random.bytes(40))),
    withExtra((key) => join(key, Buffer.alloc(20))),
    withExtra((key) => join([0xde, 3, 1, 2, 3], [3, 33, 0], random.bytes(32), key)),
    withExtra((key) => join(key, extraFields.additionalKeys([crowd.point()]))),
    withExtra((key) => join(key, [4, 0xff, 0xff, 0x7f])),
    // Received, then swept with no change: in the next block, and from a coinbase.
    () => chain.mine([chain.sweep(mined(pay()), mined(pay()))]),
    () => chain.mine([chain.sweep(asCoinbase(1))]),
    // Spent with change, and the change swept.
    () => {
      const inputs = [chain.spending(mined(pay(undefined, { amount: 100n * FEE })))];
      chain.mine([chain.sweep(mined({ ...pay(), inputs }))]);
    },
    // A stranger's decoy, which is no spend.
    () => chain.mine([{ ...crowd.transaction(), inputs: [crowd.input(mined(pay()).globalIndex)] }]),
    // Before RingCT, where a ring names outputs of one amount.
    () => {
      const output = mined({ ...untagged(), legacy: true } as ReturnType<typeof pay>);
      const inputs = [{ ...chain.spending(output), amount: output.amount }];
      const outputs = [{ ...crowd.output(FEE), viewTag: undefined }];
      chain.mine([{ inputs, outputs, extra: strangerKey(), legacy: true }]);
    },
  ];

  const doubtful: (() => unknown)[] = [
    withExtra(() => Buffer.alloc(0)),
    withExtra((key) => key.subarray(0, 20)),
    withExtra((key) => join([0x77], key)),
    withExtra((key) => join([0, 0], key)),
    withExtra((key) => extraFields.nonce(key)),
    () => withAdditionalKeys(2, 2, Buffer.alloc(0)),
    () => mined(pay(undefined, { amount: 0n })),
    // One output key three times, of which only the largest can be spent.
    () => {
      const key = chain.newKey();
      for (const factor of [5n, 3n, 9n]) mined(pay(key, { index: 150, amount: factor * FEE }));
    },
    // The neutral point, with a coordinate that is not reduced.
    () => mined(pay(neutralKey(scalarBytes(2n ** 255n - 18n)))),
    // Made with the negative of the derivation, which the sieve cannot tell from the real one.
    () => {
      const key = chain.newKey();
      mined(pay({ ...key, bytes: Buffer.from(Point.fromBytes(key.bytes).negate().toBytes()) }));
    },
    () => {
      const payment = pay();
      payment.output.viewTag = ((payment.output.viewTag ?? 0) + 1) % 256;
      mined(payment);
    },
  ];

  const steps = [...paying, ...doubtful];
  while (steps.length > 0) {
    steps.splice(random.below(steps.length), 1)[0]?.();
    chain.mineUpTo(chain.height + random.below(6));
  }
  return paying.length;
}

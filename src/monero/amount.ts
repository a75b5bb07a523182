/** A count of atomic units, 10^12 to the XMR. */
export type Atomic = bigint & { readonly unit: 'atomic' };

/** An atomic amount in decimal digits, as the store, the records and the engine carry it. */
export type AtomicText = `${bigint}`;

export const XMR_DECIMALS = 12;
export const ATOMIC_PER_XMR = 10n ** BigInt(XMR_DECIMALS);

/** Monero's amounts are unsigned 64-bit numbers. */
export const MAX_ATOMIC = 2n ** 64n - 1n;

export function atomic(value: bigint | AtomicText): Atomic {
  return BigInt(value) as Atomic;
}

export function atomicText(value: bigint): AtomicText {
  return `${value}`;
}

export function sumAtomic(values: readonly (bigint | AtomicText)[]): Atomic {
  return atomic(values.reduce<bigint>((sum, value) => sum + BigInt(value), 0n));
}

/** The shortest exact spelling in XMR, with a point and no grouping. */
export function formatXmr(value: Atomic | AtomicText): string {
  const signed = BigInt(value);
  const size = signed < 0n ? -signed : signed;
  const decimals = `${size % ATOMIC_PER_XMR}`.padStart(XMR_DECIMALS, '0').replace(/0+$/, '');
  return `${signed < 0n ? '-' : ''}${size / ATOMIC_PER_XMR}${decimals && `.${decimals}`}`;
}

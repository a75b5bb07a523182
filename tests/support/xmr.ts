/** Atomic units for a test's figure. It does not use the app's parser, which is under test. */
export function xmr(amount: number | string): bigint {
  const [whole, decimals = ''] = `${amount}`.split('.');
  return BigInt(whole + decimals.padEnd(12, '0'));
}

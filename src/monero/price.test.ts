import fc from 'fast-check';

import { atomicOfCents, centsOf, centsText, priceText, readPrice } from './price';

test.each([
  ['200', '200'],
  ['100.10', '100.1'],
  ['0.000001', '0.000001'],
  ['163.28374659283746', '163.283747'],
  ['999999999.999999', '999999999.999999'],
])('reads the price %s as %s', (text, spelling) => {
  expect(priceText(readPrice(text))).toBe(spelling);
});

test.each(['', '0', '0.0000001', '-1', '1e3', 'NaN', '1,5', '1000000000'])(
  'refuses the price "%s"',
  (text) => {
    expect(readPrice(text)).toBeNull();
  },
);

test('36 at a price of 200 is exactly 0.18 XMR', () => {
  expect(atomicOfCents(3600n, readPrice('200'))).toBe(180_000_000_000n);
});

test('rounds half a cent up, and stays exact past the reach of a double', () => {
  expect(centsText(centsOf('1000000000000', readPrice('1.005')))).toBe('1.01');
  expect(centsText(centsOf('1', readPrice('200')))).toBe('0.00');
  expect(centsText(centsOf('18446744073709551615', readPrice('999999999')))).toBe(
    '18446744055262807.54',
  );
});

test('typed cents come back unchanged from atomic units', () => {
  const prices = fc.integer({ min: 1, max: 1e15 - 1 });
  fc.assert(
    fc.property(
      fc.bigInt(0n, 10n ** 14n),
      prices,
      (cents, price) => centsOf(atomicOfCents(cents, price), price) === cents,
    ),
    { seed: 1 },
  );
});

import fc from 'fast-check';

import { atomic, MAX_ATOMIC } from './amount';
import { amountFieldText, parseAmount } from './amountInput';

const XMR = 10n ** 12n;

test.each([
  ['A2', '0,024', 24_000_000_000n],
  ['A3', '1,234.5', 12345n * (XMR / 10n)],
  ['A3', '1.234,5', 12345n * (XMR / 10n)],
  ['A3', '0.5 XMR', XMR / 2n],
  ['A4', '.5', XMR / 2n],
  ['a comma first', ',5', XMR / 2n],
  ['a mark last', '5.', 5n * XMR],
  ['the unit first', ' xmr 2 ', 2n * XMR],
  ['French spacing', '1\u202f234,5', 12345n * (XMR / 10n)],
  ['Swiss grouping', '1’234.5', 12345n * (XMR / 10n)],
  ['Indian grouping', '1,00,000.5', 1000005n * (XMR / 10n)],
  ['two groups', '1.000.000', 1_000_000n * XMR],
  ['full-width digits', '１．５', 15n * (XMR / 10n)],
  ['direction marks', '\u200e1.5\u200f', 15n * (XMR / 10n)],
  ['spare zeros', '1.0000000000000', XMR],
  ['four digits before the mark', '1234,567', 1234567n * (XMR / 1000n)],
])('%s: %j reads the same in every region', (_name, text, expected) => {
  expect([parseAmount(text, '.'), parseAmount(text, ',')]).toEqual([expected, expected]);
});

test.each([
  ['1,234', ',', '.'],
  ['1.234', '.', ','],
])('A3: %s has decimals only where %j is the decimal mark', (text, own, other) => {
  expect(parseAmount(text, own)).toBe(1_234_000_000_000n);
  expect(() => parseAmount(text, other)).toThrow(
    expect.objectContaining({
      code: 'amountAmbiguous',
      details: { text, large: '1234', small: `1${other}234` },
    }),
  );
});

test.each([
  ['1.0000000000001', 'amountTooPrecise'],
  [' ', 'amountMissing'],
  ['0.00', 'amountZero'],
  ['18446744.073709551616', 'amountTooLarge'],
  ...['.', '-1', '1e3', '0x10', '1.2.3', '1 5', '1,23.4', '0.000,5', '5 USD', '9'.repeat(65)].map(
    (text) => [text, 'amountInvalid'],
  ),
])('%j is refused with %s', (text, code) => {
  expect(() => parseAmount(text, '.')).toThrow(code);
});

test('what the app puts into a field is read back exactly', () => {
  const amounts = fc.oneof(
    fc.bigInt(1n, MAX_ATOMIC),
    fc.bigInt(1n, 999_999n).map((thousandths) => thousandths * 10n ** 9n),
  );
  fc.assert(
    fc.property(amounts, fc.constantFrom('.', ','), (value, mark) => {
      expect(parseAmount(amountFieldText(atomic(value), mark), mark)).toBe(value);
    }),
    { seed: 1, numRuns: 500 },
  );
});

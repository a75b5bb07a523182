import fc from 'fast-check';

import { atomic, MAX_ATOMIC } from './amount';
import { amountFieldText, fiatFieldText, parseAmount, parseFiat } from './amountInput';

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
  ['J10: Arabic digits', '٠٫٥', XMR / 2n],
  ['an Arabic mark before three digits', '١٫٢٣٤', 1234n * (XMR / 1000n)],
  ['Arabic grouping', '١٬٢٣٤', 1234n * XMR],
  ['Persian digits', '۱.۵', 15n * (XMR / 10n)],
  ['Devanagari digits', '१,००,०००', 100_000n * XMR],
  ['Thai digits', '๑.๕', 15n * (XMR / 10n)],
  ['a Chinese keyboard’s point', '1。5', 15n * (XMR / 10n)],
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
  ['5 USD', 'amountOtherUnit'],
  ['$5', 'amountOtherUnit'],
  ['18446744.073709551616', 'amountTooLarge'],
  ...[
    '.',
    '-1',
    '1e3',
    '0x10',
    '1.2.3',
    '1 5',
    '1,23.4',
    '0.000,5',
    '1²',
    '1٫2٫3',
    '9'.repeat(65),
  ].map((text) => [text, 'amountInvalid']),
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

test.each([
  ['$36', 'USD', 3600n],
  ['US$ 36.50', 'USD', 3650n],
  ['36,5 €', 'EUR', 3650n],
  ['36,- eur', 'EUR', 3600n],
  ['R$ 1.234,50', 'BRL', 123_450n],
  ['Rs.500', 'INR', 50_000n],
  ['Fr. 1’250.–', 'CHF', 125_000n],
  ['500 руб.', 'RUB', 50_000n],
  ['25,000', 'JPY', 2_500_000n],
  ['￥25.000', 'JPY', 2_500_000n],
  ['25,000.00 JPY', 'JPY', 2_500_000n],
  ['250,000원', 'KRW', 25_000_000n],
])('J10: %s in %s reads the same in every region', (text, currency, cents) => {
  expect([parseFiat(text, currency, '.'), parseFiat(text, currency, ',')]).toEqual([cents, cents]);
});

test('three digits after the region’s grouping mark are thousands, since no cents have three', () => {
  expect([parseFiat('$1,250', 'USD', '.'), parseFiat('1.250', 'EUR', ',')]).toEqual([
    125_000n,
    125_000n,
  ]);
  expect(parseFiat('1,250', 'EUR', ',')).toBe(125n);
});

test.each([
  ['€36', 'USD', 'amountOtherUnit'],
  ['R$36', 'USD', 'amountOtherUnit'],
  ['$36 CAD', 'USD', 'amountOtherUnit'],
  ['3$6', 'USD', 'amountOtherUnit'],
  ['$', 'USD', 'amountMissing'],
  ['1.234', 'USD', 'amountTooPrecise'],
  ['25.5', 'JPY', 'amountNotWhole'],
])('%j in %s is refused with %s', (text, currency, code) => {
  expect(() => parseFiat(text, currency, '.')).toThrow(code);
});

test('a fiat field gets only the decimals that it takes', () => {
  expect([fiatFieldText(12_350n, 'JPY', ','), fiatFieldText(12_350n, 'EUR', ',')]).toEqual([
    '124',
    '123,50',
  ]);
});

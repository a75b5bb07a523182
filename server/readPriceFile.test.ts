import { priceText } from '../src/monero/price';
import { readPriceFile } from './readPriceFile';

const HEADER = 'time,currency,price\n';
const read = (file, conventions?) =>
  readPriceFile(Buffer.from(file), conventions)
    .map(
      ({ time, currency, price }) =>
        `${new Date(time).toISOString()} ${currency} ${priceText(price)}`,
    )
    .sort();

test.each([
  ['plain', `${HEADER}2024-02-01T14:05:00Z,USD,1234.5\n2024-02-13,EUR,1.125`],
  [
    'mixed line ends',
    `${HEADER}# note\r\n2024-02-01T14:05:00Z,USD,1.2345E+03\r2024-02-13,EUR,1.125 EUR`,
  ],
  ['no header', '2024-02-01T14:05:00Z,USD,1234.5\n2024-02-13,EUR,1.125'],
  ['Unix times', `${HEADER}1706796300,usd,1234.50\n1707782400000,eur,1.125`],
  ['zones', `${HEADER}2024-02-01 15:05+01:00,USD,1234.5\n2024-02-12T19:00:00.000-0500,EUR,1.125`],
  ['month names', `${HEADER}"Feb 1, 2024 2:05 PM",USD,1234.5\n13-Feb-24,EUR,1.125`],
  [
    'US Excel',
    `\ufeffTime,Currency,Price\r\n2/1/2024 2:05:00 PM,USD,"$1,234.50"\r\n2/13/2024 12:00 AM,EUR,1.125\r\n,,\r\n`,
  ],
  [
    'German Excel',
    'sep=;\nKurse;;\n\ntime;currency;price\n13.02.2024;EUR;1,125 €\n01.02.2024 14:05;USD;1.234,5',
  ],
  [
    'Unicode text',
    Buffer.from(
      '\ufefftime\tcurrency\tprice\r\n01/02/2024 14:05\tUSD\t1\u00a0234.5\r\n13/02/2024\tEUR\t1.125',
      'utf16le',
    ),
  ],
  [
    'other columns',
    'Price, Note ,Currency,Date\n1234.5,"a, b",USD,2024/02/01 14:05\n1.125,,EUR,2024-2-13',
  ],
  [
    'two files joined',
    `${HEADER}2024-02-13,EUR,1.125\n${HEADER}2024-02-13,EUR,1.125\n2024-02-01 14:05,USD,1234.5`,
  ],
])('reads %s', (_name, file) => {
  expect(read(file)).toEqual([
    '2024-02-01T14:05:00.000Z USD 1234.5',
    '2024-02-13T00:00:00.000Z EUR 1.125',
  ]);
});

test.each([
  ['2024-02-30,USD,1', /“2024-02-30” is not a time/],
  ['2024-02-01 24:10,USD,1', /is not a time/],
  ['#REF!,USD,1', /is not a time/],
  ['2024-02-01,USD,150 EUR', /not a price/],
  ['45323,USD,1', /is not a time/],
  ['2013-02-01,USD,1', /before Monero/],
  ['2999-02-01,USD,1', /in the future/],
  ['01/02/2024,USD,1', /--date-order/],
  ['2024-02-01,BTC,1', /“BTC” is not one of USD/],
  ['2024-02-01,USD,0', /not a price/],
  ['2024-02-01,USD,-5', /not a price/],
  ['2024-02-01,USD', /not a price/],
  ['2024-02-01,USD,163,25', /4 cells/],
  ['2024-02-01,USD,"1,234"', /--decimal-mark/],
  ['2024-01-01,USD,2', /line 2 gives another USD price/],
])('names the line and the cause of %s', (row, cause) => {
  const reading = () => read(`${HEADER}2024-01-01,USD,1\n\n${row}\n`);
  expect(reading).toThrow(/^Line 4: /);
  expect(reading).toThrow(cause);
});

test('options settle what the file leaves in doubt', () => {
  const file = 'time;currency;price\n01/02/2024;USD;1.234';
  expect(read(file, { dateOrder: 'dmy', decimalMark: 'comma' })).toEqual([
    '2024-02-01T00:00:00.000Z USD 1234',
  ]);
  expect(read(file, { dateOrder: 'mdy', decimalMark: 'point' })).toEqual([
    '2024-01-02T00:00:00.000Z USD 1.234',
  ]);
});

test.each(['', 'a,b,c\n1,2,3', 'PK\x03\x04"\x00'])('says that %j is no price file', (file) => {
  expect(() => read(file)).toThrow(/No header/);
});

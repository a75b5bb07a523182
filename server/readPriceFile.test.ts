import { priceText } from '../src/monero/price';
import { readPriceFile } from './readPriceFile';

const HEADER = 'time,currency,price\n';
const read = (file, conventions?) =>
  readPriceFile(Buffer.from(file), conventions)
    .rows.map(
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
  ['2024-02-01,USD,€150', /not a price in USD/],
  ['2024-02-30,USD,', /is not a time/],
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

test.each(['', 'a,b,c\n1,2,3', '1704153600,151.4,0.5'])('says that %j is no price file', (file) => {
  expect(() => read(file)).toThrow(/No header/);
});

test.each([
  Buffer.from('time;currency;price\n2024-01-02;EUR;151,40 \x80', 'latin1'),
  Buffer.from(`${HEADER}2024-01-02,EUR,151.4`, 'utf16le'),
  'PK\x03\x04"\x00',
])('J12: says that a file is not UTF-8 (%#)', (file) => {
  expect(() => read(file)).toThrow(/not UTF-8/);
});

describe('J11: a point before three digits', () => {
  const YEN = '06.01.2024 09:29,JPY,24.192';

  test('groups thousands where another row has a decimal comma, before or after it', () => {
    const euro = '06.01.2024 09:29,EUR,"151,20"';
    for (const file of [`${euro}\n${YEN}`, `${YEN}\n${euro}`]) {
      expect(read(file)).toEqual([
        '2024-01-06T09:29:00.000Z EUR 151.2',
        '2024-01-06T09:29:00.000Z JPY 24192',
      ]);
    }
  });

  test.each([YEN, '2024-01-06,KRW,215.300', '2024-01-06,INR,12.480', '2024-01-06;EUR;151.205'])(
    'is asked about in %s alone',
    (row) => expect(() => read(row)).toThrow(/--decimal-mark/),
  );

  test.each(['EUR,151.205', 'USD,1.125', 'PLN,612.345'])('marks decimals in a feed’s %s', (row) => {
    expect(read(`2024-01-06,${row}`)).toEqual([
      `2024-01-06T00:00:00.000Z ${row.replace(',', ' ')}`,
    ]);
  });
});

describe('J12: exports', () => {
  const EUR = { currency: 'EUR' };

  test.each([
    [
      'CoinGecko',
      'snapped_at,price,market_cap,total_volume\n2024-01-13 00:00:00 UTC,1151.4,2.7e9,8.1e7',
    ],
    [
      'CoinMarketCap',
      '\ufefftimeOpen;timeClose;timeHigh;timeLow;name;open;high;low;close;volume;marketCap;timestamp\n' +
        '"2024-01-13T00:00:00.000Z";"2024-01-13T23:59:59.999Z";"2024-01-13T04:10:00.000Z";"2024-01-13T19:00:00.000Z";"2781";1150;1160;1140;1151.4;81000000.5;2700000000.1;"2024-01-13T23:59:59.999Z"',
    ],
    [
      'CoinMarketCap’s table',
      'Date\tOpen*\tHigh\tLow\tClose**\nJan 13, 2024\t€1,150.00\t€1,160.00\t€1,140.00\t€1,151.40',
    ],
    [
      'Yahoo',
      'Date,Open,High,Low,Close,Adj Close,Volume\n2024-01-13,1150,1160,1140,1151.400000,1,81000000',
    ],
    [
      'Investing.com',
      '\ufeff"Date","Price","Open","High","Low","Vol.","Change %"\n"01/13/2024","1,151.40","1,150.00","1,160.00","1,140.00","81.2K","-0.5%"',
    ],
    [
      'Investing.com in German',
      '"Datum","Zuletzt","Eröffn.","Hoch","Tief","Vol.","+/- %"\n"13.01.2024","1.151,40","1.150,00","1.160,00","1.140,00","81,2K","-0,5%"',
    ],
    ['Kraken', '1705104000,1150,1160,1140,1151.4,812.5,96'],
    ['Kraken, saved in German', 'sep=;\n1705104000;1.150,0;1.160,5;1.140,0;1.151,4;812,5;96'],
    ['two bare columns', '13.01.2024;1151,4'],
    ['one of several currencies', 'Date,Price (USD),Price (EUR)\n2024-01-13,1260,1151.4'],
  ])('of %s load with --currency', (_name, file) => {
    expect(read(file, EUR)).toEqual([expect.stringMatching(/^2024-01-13T\S+ EUR 1151.4$/)]);
  });

  test('a heading names its currency, and a time of day joins its date', () => {
    expect(read('Date,Time (UTC),Price (EUR),price_usd\n13.01.2024,2:05 PM,151.4,165')).toEqual([
      '2024-01-13T14:05:00.000Z EUR 151.4',
      '2024-01-13T14:05:00.000Z USD 165',
    ]);
  });

  test('a day with no price is skipped and counted', () => {
    const days = ['151.4', 'null', '', '-', '#N/A'].map((price, day) => `2024-01-1${day},${price}`);
    const { rows, skipped } = readPriceFile(Buffer.from(`Date,Close\n${days.join('\n')}`), EUR);
    expect([rows.length, skipped]).toEqual([1, 4]);
  });

  test.each([
    ['Date,Close\n2024-01-13,151.4', {}, /--currency EUR/],
    ['Date,Price (USD)\n2024-01-13,151.4', EUR, /in USD, and --currency gives EUR/],
    ['Date,Price ($)\n2024-01-13,151.4', EUR, /is not in EUR/],
    ['Date,Price\n2024-01-13,$151.40', EUR, /not a price in EUR/],
    [`${HEADER}2024-01-13,USD,151.4`, EUR, /in USD, and --currency gives EUR/],
    ['Date,Price,Price\n2024-01-13,151.4,165', EUR, /has both/],
    [`${HEADER}2024-01-13,EUR,`, {}, /No row of the file has a price/],
  ])('%j is refused', (file, given, cause) => {
    expect(() => read(file, given)).toThrow(cause);
  });
});

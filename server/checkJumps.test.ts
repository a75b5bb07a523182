import { checkJumps } from './checkJumps';
import { PriceDatabase } from './PriceDatabase';
import { readPriceFile } from './readPriceFile';

const rowsOf = (lines) => readPriceFile(Buffer.from(`time,currency,price\n${lines}`)).rows;

function check(lines, stored = '') {
  const database = new PriceDatabase(':memory:');
  database.add(rowsOf(stored));
  return () => checkJumps(rowsOf(lines), database);
}

test.each([
  ['2024-01-03,JPY,24.19\n2024-01-02,JPY,24192', '', /^Line 2: 24.19 JPY .* 24192 on line 3/],
  ['2024-01-03,EUR,15120', '2024-01-02,EUR,151.2', /^Line 2: .* stored for 2024-01-02/],
  ['2024-01-01,EUR,1.5', '2024-01-02,EUR,151.2', /^Line 2: .* stored for 2024-01-02/],
])('J11: a jump of 100 times stops %j', (lines, stored, message) => {
  expect(check(lines, stored)).toThrow(message);
});

test.each([
  ['two currencies', '2024-01-02,JPY,24192\n2024-01-03,EUR,151.2', ''],
  ['years of growth', '2015-01-02,USD,0.25\n2024-01-02,USD,150', ''],
  ['a correction', '2024-01-02,JPY,24192', '2024-01-01,JPY,24000\n2024-01-02,JPY,24.19'],
  [
    'a jump that is stored already',
    '2024-01-01,EUR,1\n2024-01-04,EUR,150',
    '2024-01-02,EUR,1\n2024-01-03,EUR,150',
  ],
])('%s pass', (_name, lines, stored) => {
  expect(check(lines, stored)).not.toThrow();
});

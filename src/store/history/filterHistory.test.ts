import { filterHistory } from './filterHistory';

const rows = [
  {
    txid: 'cafe01'.repeat(10),
    direction: 'out',
    memo: 'Rent, March',
    recipients: [{ address: '4AbCdEfGhJkMnP' }],
  },
  { txid: '123456'.repeat(10), direction: 'in', memo: 'Café with Zoë' },
  { txid: 'fedcba'.repeat(10), direction: 'in', subaddresses: [{ account: 0, index: 2 }] },
].map((row) => ({ memo: '', subaddresses: [], recipients: [], ...row }));
const subaddresses = [{ account: 0, index: 2, address: '8ZyXwVuTsRq', label: 'Market stall' }];
const found = (text, direction = 'all') =>
  filterHistory(rows, { text, direction }, subaddresses).map((row) => rows.indexOf(row));

test.each([
  ['  ', [0, 1, 2]],
  ['march  RENT', [0]],
  ['cafe', [1]],
  ['ZOE\u200b', [1]],
  ['CAFE01CAFE', [0]],
  ['4AbC dEfG', [0]],
  ['8ZyXwVuTsRq', [2]],
  ['stall', [2]],
  ['.*', []],
])('%j finds rows %j', (text, expected) => {
  expect(found(text)).toEqual(expected);
});

test('the direction narrows a search', () => {
  expect([found('', 'in'), found('rent', 'in'), found('rent', 'out')]).toEqual([[1, 2], [], [0]]);
});

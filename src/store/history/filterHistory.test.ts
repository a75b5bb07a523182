import { primaryAddressOf } from '../../monero/keys';
import { shorten } from '../../utils/shorten';
import { filterHistory } from './filterHistory';

const [A, B] = ['0a', '0b'].map((key) => primaryAddressOf(key.padEnd(64, '0')));

const rows = [
  {
    txid: 'cafe01'.repeat(10),
    direction: 'out',
    memo: 'Rent, March',
    recipients: [{ address: '4AbCdEfGhJkMnP' }],
  },
  { txid: '123456'.repeat(10), direction: 'in', memo: 'Café with Zoë' },
  { txid: 'fedcba'.repeat(10), direction: 'in', subaddresses: [{ account: 0, index: 2 }] },
  {
    txid: '01'.repeat(32),
    direction: 'out',
    amount: '1500000000000',
    fee: '30000000',
    recipients: [
      { address: A, amount: '1000000000000', alias: 'pay@a.example' },
      { address: B, amount: '500000000000' },
    ],
  },
  { txid: '02'.repeat(32), direction: 'out', amount: '57680000000', linkAmount: '50000000000' },
].map((row) => ({ memo: '', subaddresses: [], recipients: [], ...row }));
const subaddresses = [{ account: 0, index: 2, address: '8ZyXwVuTsRq', label: 'Market stall' }];
const found = (text, direction = 'all') =>
  filterHistory(rows, { text, direction }, subaddresses).map((row) => rows.indexOf(row));

test.each([
  ['  ', [0, 1, 2, 3, 4]],
  ['march  RENT', [0]],
  ['cafe', [1]],
  ['ZOE\u200b', [1]],
  ['CAFE01CAFE', [0]],
  ['4AbC dEfG', [0]],
  ['8ZyXwVuTsRq', [2]],
  ['stall', [2]],
  ['.*', []],
  [shorten(A), [3]],
  [shorten(B).replace('…', '...'), [3]],
  [`${shorten(A)}, ${shorten(B)}`, [3]],
  [`${A.slice(0, 6)}…${B.slice(-6)}`, []],
  [A.slice(20, 25), [3]],
  [`monero:${B}?tx_amount=3&tx_description=Rent`, [3]],
  ['−1.5 XMR', [3]],
  ['0,5', [3]],
  ['0.00003', [3]],
  ['0.05', [4]],
  ['0.06', []],
  ['pay.a.example', [3]],
  ['PAY@a.example', [3]],
])('%j finds rows %j', (text, expected) => {
  expect(found(text)).toEqual(expected);
});

test('the direction narrows a search', () => {
  expect([found('', 'in'), found('rent', 'in'), found('rent', 'out')]).toEqual([[1, 2], [], [0]]);
});

import { parse } from 'csv-parse/sync';
import fc from 'fast-check';

import { setUpFunded } from '../../../tests/support/fundedApp';
import { chainRow } from '../../monero/ledger/rows';
import { readPrice } from '../../monero/price';
import { setMemo } from '../history/setMemo';
import { backendChosen } from '../prices/pricesSlice';
import { lockApp } from '../security/keys';
import { exportStatement } from './exportStatement';
import { parseDay, parsePeriod } from './period';
import { writeStatement } from './statementCsv';

const read = (bytes, delimiter = ',') =>
  parse(Buffer.from(bytes), { bom: true, columns: true, delimiter });

describe('the file', () => {
  const transaction = { txid: 'ab', height: 7, timestamp: 1_700_000_000, fee: '0', coins: [] };
  function fileOf(typed, decimalMark) {
    const row = { ...chainRow(transaction, { memo: typed }), amount: '1234000000000' };
    const line = { row, moved: { received: 1234n * 10n ** 9n, sent: 0n, fee: 0n }, balance: 5n };
    const words = { decimalMark, nameOf: () => typed, labelOf: () => typed };
    return writeStatement([line], words, { currency: 'EUR', priceOn: () => readPrice('150.5') });
  }

  test('has the delimiter and the decimal mark that the region’s spreadsheets read', () => {
    const memo = 'Zoë’s "rent", May; flat 2';
    expect(read(fileOf(memo, '.'))).toMatchObject([
      {
        time_utc: '2023-11-14 22:13:20',
        memo,
        received: '1.234',
        balance: '0.000000000005',
        value_EUR: '185.72',
      },
    ]);
    expect(read(fileOf(memo, ','), ';')).toMatchObject([
      { memo, received: '1,234', price_EUR: '150,5', value_EUR: '185,72' },
    ]);
  });

  test('keeps typed text in its cell and starts no formula, at whichever mark a spreadsheet splits', () => {
    const typed = fc.string({
      unit: fc.constantFrom(...`=+-@＝",;'\t\r\n\0\u2028 a1`),
      maxLength: 8,
    });
    fc.assert(
      fc.property(
        typed,
        fc.constantFrom(['.', ',', ';'], [',', ';', ',']),
        (text, [mark, own, other]) => {
          const file = fileOf(text, mark);
          const [row, ...more] = read(file, own);
          expect([row.txid, more]).toEqual(['ab', []]);
          const cells = [
            ...Object.values(row),
            ...`${Buffer.from(file)}`.split(new RegExp(`[${other}\t\r\n]`)),
          ];
          expect(cells.filter((cell) => /^["\s]*[=+\-@＝]/.test(cell))).toEqual([]);
        },
      ),
      { seed: 1, numRuns: 2000 },
    );
  });
});

describe('the period', () => {
  test.each([
    '2026-01-31',
    '31.01.2026',
    '1/31/2026',
    '31 Jan 2026',
    '2026年1月31日',
    '٢٠٢٦-٠١-٣١',
  ])('reads %s', (text) => expect(parseDay(text)).toBe(Date.UTC(2026, 0, 31)));

  test.each(['01/02/2026', '2026-12', 'Dec 2026', '2026-02-30', 'soon'])(
    'asks about %s',
    (text) => {
      expect(() => parseDay(text)).toThrow('dayUnclear');
    },
  );

  test('holds both of its days', () => {
    expect(parsePeriod('2026-01-31', '2026-01-31')).toEqual({
      from: Date.UTC(2026, 0, 31),
      until: Date.UTC(2026, 1, 1),
    });
    expect(() => parsePeriod('2026-01-31', '2026-01-30')).toThrow('daysReversed');
  });
});

describe('an export', () => {
  beforeEach(() => jest.useFakeTimers({ now: Date.UTC(2026, 11, 31, 12) }));
  afterEach(() => jest.clearAllTimers());

  /** Was paid 3 on 31 December, and paid 0.5 on 1 January, for which the backend has no price. */
  async function setUp() {
    const app = await setUpFunded();
    jest.setSystemTime(Date.UTC(2027, 0, 1, 12));
    await app.mine(1);
    const { txid } = await app.pay();
    await app.mine(1);
    await app.dispatch(setMemo(app.walletId, txid, 'Rent'));
    async function exported(first = '', last = '') {
      const words = { decimalMark: '.', nameOf: () => undefined };
      const outcome = await app.dispatch(
        exportStatement(app.walletId, parsePeriod(first, last), words),
      );
      return { outcome, rows: read(app.services.files.shared.bytes) };
    }
    const years = () =>
      app.services.prices.requests.flatMap((url) => /daily(.*)/.exec(url)?.[1] ?? []);
    return { ...app, exported, years };
  }

  test('carries the balance into its period, and has no fiat with no price server', async () => {
    const { exported, years } = await setUp();
    const { rows } = await exported('2027-01-01');
    expect(rows).toMatchObject([{ type: 'sent', sent: '0.5', memo: 'Rent' }]);
    expect(Number(rows[0].balance)).toBeCloseTo(2.5 - Number(rows[0].fee), 12);
    expect([rows[0].value_USD, years()]).toEqual([undefined, []]);
    expect((await exported('', '2026-12-31')).rows.at(-1)).toMatchObject({ balance: '3' });
    await expect(exported('2027-01-02')).rejects.toThrow('statementEmpty');
  });

  test('asks for the years of its period whatever they hold, and leaves a day with no price empty', async () => {
    const { dispatch, exported, years } = await setUp();
    dispatch(backendChosen('http://prices.test'));
    const { outcome, rows } = await exported('2024-06-15');
    expect(years()).toEqual([2024, 2025, 2026, 2027].map((year) => `?currency=USD&year=${year}`));
    expect(rows.slice(-2).map((row) => row.price_USD)).toEqual(['200', '']);
    expect(outcome).toEqual({ rows: rows.length, unpriced: 1 });
  });

  test('is not handed over once the app has locked', async () => {
    const { dispatch, exported, services } = await setUp();
    dispatch(backendChosen('http://prices.test'));
    services.prices.daily = () => dispatch(lockApp()).then(() => []);
    await expect(exported('2027-01-01')).rejects.toThrow('walletLocked');
    expect(services.files.shared).toBeNull();
  });

  test('is made without values when the backend has no daily prices, and says so', async () => {
    const { dispatch, exported, services } = await setUp();
    dispatch(backendChosen('http://prices.test'));
    services.prices.status = 404;
    const { outcome, rows } = await exported();
    expect(outcome).toMatchObject({
      unpriced: rows.length,
      priceProblem: { code: 'priceServerNoDays' },
    });
  });
});

import fc from 'fast-check';
import { heightAfter, heightBefore, likelyHeightAt, RELEASE_TIME } from './chainTime';
import { parseRestorePoint, typedDate } from './parseRestorePoint';
import { heightWithinChain, newWalletHeight, newWalletTime } from './scanStart';

const DAY = 86400;
const YEAR = 365 * DAY;
const at = (date) => Date.parse(date) / 1000;
const offline = { clock: at('2027-03-10T12:00Z'), chainHeight: null };

// Mainnet's height on these days, as Monerujo's table gives it. None is a landmark of ours.
test.each([
  ['2014-05-01', 18844],
  ['2014-11-01', 285305],
  ['2015-07-01', 631187],
  ['2016-03-01', 977691],
  ['2016-04-01', 1015848],
  ['2017-06-01', 1322564],
  ['2018-05-01', 1562861],
  ['2019-03-01', 1781681],
  ['2019-12-01', 1978433],
  ['2021-11-01', 2483377],
  ['2022-09-01', 2701991],
  ['2023-04-01', 2854365],
])('%s starts between 2 and 8 days early', (date, height) => {
  const blocksADay = height < 1_009_827 ? 1440 : 720;
  const daysEarly = (height - parseRestorePoint(date, offline)) / blocksADay;
  expect(daysEarly).toBeGreaterThan(2);
  expect(daysEarly).toBeLessThan(8);
  expect(heightAfter(at(date))).toBeGreaterThan(height);
});

test.each([
  ['', null],
  ['  ', null],
  ['0', 0],
  ['1', 1],
  ...[
    '2500000',
    '2,500,000',
    '2.500.000',
    '2 500 000',
    '2\u202f500\u202f000',
    "2'500'000",
    '25,00,000',
    '#2500000',
    'Block 2500000 ',
    '２５０００００',
    '٢٥٠٠٠٠٠',
  ].map((typed) => [typed, 2_500_000]),
  ...[
    '2023-05-14',
    '2023/5/14',
    '14.05.2023',
    '5/14/2023',
    '14 May 2023',
    'May 14th, 2023',
    '2023年5月14日',
    '2023. 5. 14.',
    '20230514',
  ].map((typed) => [typed, heightBefore(at('2023-05-14'))]),
  ...['2023-05', '05/2023', 'may 2023'].map((typed) => [typed, heightBefore(at('2023-05-01'))]),
  ['01/12/2023', heightBefore(at('2023-01-12'))],
  ['12/01/2023', heightBefore(at('2023-01-12'))],
  ['12/01/23', heightBefore(at('2023-01-12'))],
  ['2010-01-01', 0],
])('reads %j', (typed, height) => {
  expect(parseRestorePoint(typed, offline)).toBe(height);
});

test.each(['-5', '2.5', '2.5m', '1e6', 'soon', '2023-02-30', '2023-13-13', '9'.repeat(99)])(
  'refuses %j',
  (typed) => expect(() => parseRestorePoint(typed, offline)).toThrow('restorePointUnreadable'),
);

test.each([
  '9 января 2024',
  '9 Ocak 2024',
  '9 STYCZNIA 2024 r.',
  '9 de enero de 2024',
  '2024-01-09T10:00Z',
])('G4: reads %j', (typed) => expect(typedDate(typed)).toBe(at('2024-01-09')));

test.each(['9 tammikuuta 2024', '9 يناير 2024', '9 maybe 2024', 'after 9 Mai 2024', '5 (or so)'])(
  'G4: drops no word of %j',
  (typed) => expect(() => parseRestorePoint(typed, offline)).toThrow('restorePointUnreadable'),
);

test('B2: a height past the tip and a future date are refused', () => {
  expect(parseRestorePoint('300', { ...offline, chainHeight: 300 })).toBe(300);
  expect(() => parseRestorePoint('301', { ...offline, chainHeight: 300 })).toThrow('PastTip');
  expect(() => parseRestorePoint('25000000', offline)).toThrow('restoreHeightPastTip');
  expect(() => parseRestorePoint('2027-03-12', offline)).toThrow('restoreDateInFuture');
  expect(parseRestorePoint('2027-03-10', offline)).toBeGreaterThan(0);
});

test('a clock that is years behind refuses no past date', () => {
  expect(parseRestorePoint('2023-05-14', { clock: 0, chainHeight: null })).toBeGreaterThan(0);
});

test('B3: a new wallet and its birthday are never late while the clock or the node is right', () => {
  const error = fc.integer({ min: -30 * YEAR, max: 30 * YEAR });
  const age = fc.integer({ min: 0, max: 10 * YEAR });
  const fault = fc.constantFrom('clock', 'clock, offline', 'node');
  fc.assert(
    fc.property(age, error, fault, (sinceRelease, seconds, wrong) => {
      const now = RELEASE_TIME + sinceRelease;
      const tip = likelyHeightAt(now);
      const present = {
        clock: { clock: now + seconds, chainHeight: tip },
        'clock, offline': { clock: now + seconds, chainHeight: null },
        node: { clock: now, chainHeight: likelyHeightAt(now + seconds) },
      }[wrong];
      return newWalletHeight(present) <= tip && newWalletTime(present) <= now;
    }),
    { seed: 3, numRuns: 500 },
  );
});

test('a wallet that is made online scans next to nothing', () => {
  const clock = RELEASE_TIME + 2 * YEAR;
  const chainHeight = likelyHeightAt(clock);
  expect(newWalletHeight({ clock, chainHeight })).toBe(chainHeight - 100);
  expect(newWalletTime({ clock, chainHeight })).toBeGreaterThan(clock - 8 * DAY);
});

test('a start past the tip falls back to what is sure', () => {
  const tip = likelyHeightAt(RELEASE_TIME + YEAR);
  const late = { height: tip + 1, seedType: 'polyseed16', created: false };
  expect(heightWithinChain({ ...late, height: tip }, tip)).toBe(tip);
  expect(heightWithinChain({ ...late, created: true }, tip)).toBe(heightBefore(RELEASE_TIME));
  expect(heightWithinChain(late, tip)).toBe(heightBefore(at('2021-11-01T12:00Z')));
  expect(heightWithinChain({ ...late, seedType: 'words25' }, tip)).toBe(0);
  expect(heightWithinChain({ ...late, created: true }, 200)).toBe(0);
});

import { parsePhrase, phraseBirthday } from '../../src/monero/seed/readPhrase';
import { systemClock } from '../../src/services/clock/Clock';
import { draftNewWallet, loadWordLists } from '../../src/store/restore/draftWallet';
import { selectChainHeight } from '../../src/store/sync/syncSelectors';
import { addWallet } from '../../src/store/wallets/manageWallets';
import { selectWallet } from '../../src/store/wallets/walletSelectors';
import { startChain } from '../../tools/chain/Chain';
import { EVERYTHING, hangUp } from '../../tools/chain/faults';
import { startRelay } from '../../tools/chain/relay';
import { openDriver } from '../../tools/headless/openDriver';
import { removeDirectory, temporaryDirectory } from '../../tools/support/temporaryDirectory';
import { waitFor } from '../../tools/support/waitFor';
import vectors from '../vectors/seeds.json';

const XMR = 10n ** 12n;
const YEAR_MS = 365 * 86_400_000;
let chain, relay, directory, driver, app;

beforeAll(async () => {
  chain = await startChain();
  relay = await startRelay(chain.url);
});

beforeEach(() => {
  directory = temporaryDirectory('restore');
});

afterEach(async () => {
  jest.restoreAllMocks();
  relay.reset();
  await driver.stop();
  removeDirectory(directory);
});

afterAll(async () => {
  await relay.stop();
  await chain.stop();
});

async function start(options) {
  driver = await openDriver({ directory, nodeUrl: relay.url, ...options });
  ({ app } = driver);
}

async function syncedBalance(id) {
  await waitFor(() => driver.figures(id).canSend);
  return driver.figures(id).balance;
}

test('B1: a blank height, 0, 1, a date and a birthday all find the funds on a short chain', async () => {
  const cases = [
    [vectors.words25[0], ''],
    [vectors.words25[1], '0'],
    [vectors.words25[2], '1'],
    [vectors.words25[3], '2024-03-31'],
    [vectors.polyseed16[1], ''],
  ];
  await chain.payMany(
    cases.map(([{ primaryAddress }]) => ({ address: primaryAddress, amount: XMR })),
  );
  await chain.mine(2);
  await start();
  for (const [{ phrase }, from] of cases) {
    expect(await syncedBalance(await driver.restore(phrase, { from }))).toBe(XMR);
  }
});

test('B3: a wallet made offline with the clock a year ahead finds its payment, also if first online while locked', async () => {
  const now = Date.now();
  const wrongClock = jest.spyOn(systemClock, 'now').mockImplementation(() => Date.now() + YEAR_MS);
  const goOnline = relay.on(EVERYTHING, hangUp());
  await start();
  const draft = await app.dispatch(draftNewWallet());
  const { id, address } = await app.dispatch(addWallet({ ...draft, name: 'New' }));
  const phrase = parsePhrase(draft.seed.words.join(' '), await app.dispatch(loadWordLists()));
  expect(phraseBirthday(phrase) * 1000).toBeLessThanOrEqual(now);
  await driver.stop();

  await chain.fund(address, XMR);
  goOnline();
  await start({ locked: true });
  await app.until((state) => selectWallet(state, id).startCheck === 'rescan');
  await driver.unlock();
  await driver.app.until(
    () => driver.figures(id).balance === XMR && driver.figures(id).problem === 'nodeStale',
  );
  wrongClock.mockRestore();
  expect(await syncedBalance(id)).toBe(XMR);
});

test('a height past the tip, typed while no node could refuse it, loses nothing', async () => {
  const { phrase, primaryAddress } = vectors.words25[4];
  await chain.fund(primaryAddress, XMR);
  const goOnline = relay.on(EVERYTHING, hangUp());
  await start();
  const id = await driver.restore(phrase, { from: '3,000,000' });
  goOnline();
  expect(await syncedBalance(id)).toBe(XMR);
});

test('a rescan goes only earlier, keeps memos, and is finished after a kill', async () => {
  const { phrase, primaryAddress } = vectors.words25[5];
  await chain.fund(primaryAddress, XMR);
  const from = await chain.height();
  await chain.fund(primaryAddress, 2n * XMR);
  await start();
  await app.until(selectChainHeight);
  const id = await driver.restore(phrase, { from });
  expect(await syncedBalance(id)).toBe(2n * XMR);
  const [{ txid }] = await driver.rows(id);
  await driver.setMemo(id, txid, 'Rent');
  await expect(driver.rescan(id, from + 1)).rejects.toThrow('rescanTooLate');

  // The process ends between storing the new height and telling the engine.
  await new Promise((reached) => {
    app.services.engine.rescan = () => new Promise(reached);
    void driver.rescan(id, 0);
  });
  await driver.stop();
  await start();
  await app.until((state) => selectWallet(state, id).startCheck === 'done');
  expect(await syncedBalance(id)).toBe(3n * XMR);
  const rows = await driver.rows(id);
  expect(rows.map(({ memo }) => memo)).toEqual(['Rent', '']);
});

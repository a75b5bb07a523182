import { rmSync } from 'node:fs';
import { join } from 'node:path';
import { equalWordsOf } from '../../src/store/restore/draftWallet';
import { startChain } from '../../tools/chain/Chain';
import { openDriver } from '../../tools/headless/openDriver';
import { removeDirectory, temporaryDirectory } from '../../tools/support/temporaryDirectory';
import { waitFor } from '../../tools/support/waitFor';
import { OldWallets } from '../support/oldWallets';
import { xmr } from '../support/xmr';
import vectors from '../vectors/seeds.json';

const directory = temporaryDirectory('old-keys');
let chain, old, driver;

const open = async (options) =>
  (driver = await openDriver({ directory, nodeUrl: chain.url, ...options }));

beforeAll(async () => {
  chain = await startChain();
  old = await OldWallets.start(chain);
  await open();
});

afterAll(async () => {
  await driver.stop();
  await old.rpc.stop();
  await chain.stop();
  removeDirectory(directory);
});

test('the equal 25 words are those that Monero’s own wallet gives', async () => {
  const wordsOf = async (key) => (await driver.app.dispatch(equalWordsOf(key))).join(' ');
  const known = [...vectors.polyseed16, ...vectors.words24.vectors];
  for (const { spendKey, equivalent25Words } of known.filter((it) => it.equivalent25Words)) {
    expect(await wordsOf(spendKey)).toBe(equivalent25Words);
  }
  await old.make();
  expect(await wordsOf(await old.rpc.secret('spend_key'))).toBe(await old.rpc.secret('mnemonic'));
});

test('a wallet with a view key of its own pays, makes links, syncs locked and is rebuilt', async () => {
  const { address, spendKey, viewKey } = await old.makeWithOwnViewKey();
  const id = await driver.restore(`${address} ${viewKey} ${spendKey}`);
  const subaddress = await driver.newAddress(id);
  await chain.fund(subaddress, xmr('1'), xmr('1'));
  await driver.syncTo(await chain.height());

  const to = [{ address: chain.faucetAddress, amount: xmr('0.3') }];
  await driver.review(id, { to });
  expect(await driver.confirm()).toBe('sent');
  await driver.reviewLink(id, xmr('0.2'));
  expect(await driver.confirm()).toBe('sent');
  await driver.stop();

  await chain.fund(address, xmr('4'));
  await open({ locked: true });
  await driver.unlock();
  await driver.syncTo(await chain.height());
  const { balance } = await old.rpc.balance();
  expect(await driver.read(id)).toMatchObject({ address, balance, links: [{ state: 'ready' }] });

  await driver.stop();
  rmSync(join(directory, 'wallets', id), { recursive: true });
  await open();
  await driver.syncTo(await chain.mine(1));
  await waitFor(() => driver.figures(id).canSend);
  expect(await driver.read(id)).toMatchObject({ balance, links: [{ state: 'ready' }] });

  await driver.deleteWallet(id);
  expect(await driver.app.services.engine.listWallets()).toEqual([]);
});

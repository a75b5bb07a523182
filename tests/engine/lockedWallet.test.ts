import { readdirSync, statSync, truncateSync } from 'node:fs';
import { join } from 'node:path';

import { revealSeed } from '../../src/store/wallets/manageWallets';
import { selectAccess } from '../../src/store/wallets/walletSelectors';
import { startChain } from '../../tools/chain/Chain';
import { openDriver } from '../../tools/headless/openDriver';
import { removeDirectory, temporaryDirectory } from '../../tools/support/temporaryDirectory';
import { waitFor } from '../../tools/support/waitFor';
import { engineWallet } from '../support/engineWallet';
import { filesUnder } from '../support/findLeaks';
import { xmr } from '../support/xmr';

// One wallet lives through these tests, in order. `copy` is the same seed in monero-wallet-rpc.
const directory = temporaryDirectory('locked-wallet');
let chain, copy, driver, walletId, spendKey;

beforeAll(async () => {
  chain = await startChain();
  copy = await chain.wallet();
  spendKey = await copy.secret('spend_key');
  driver = await openDriver({ directory, nodeUrl: chain.url });
  walletId = await driver.addSpendKey(spendKey);
  await chain.fund(copy.address, xmr('3'), xmr('2'));
  await driver.syncTo(await chain.height());
});

afterAll(async () => {
  await driver?.stop();
  await chain?.stop();
  removeDirectory(directory);
});

const cutInHalf = (path) => truncateSync(path, statSync(path).size >> 1);
const access = () => selectAccess(driver.app.getState(), walletId);
const review = (amount, memo) =>
  driver.review(walletId, { to: [{ address: chain.faucetAddress, amount }], memo });

async function coldStart(whileStopped = async () => {}) {
  await driver.stop();
  await whileStopped();
  driver = await openDriver({ directory, nodeUrl: chain.url, locked: true });
}

const inEngine = () => engineWallet(() => driver.app.services.engine, walletId);

/** Resolves to the coins that the view key has found by the tip, and that wait for the spend key. */
async function scanLocked() {
  const height = await chain.height();
  let synced;
  const unsubscribe = driver.app.services.engine.subscribe((event) => {
    if (event.event === 'walletSynced' && event.height === height) synced = event;
  });
  await waitFor(() => synced).finally(unsubscribe);
  expect(access()).toBe('view');
  return (await inEngine().read()).coins.filter(({ keyImage }) => keyImage === null);
}

async function expectSameAsCopyAfterUnlock() {
  await driver.unlock();
  await driver.syncTo(await chain.height());
  const { balance, unlocked } = await copy.balance();
  expect(driver.figures(walletId)).toMatchObject({ balance, unlocked });
}

test('a locked wallet finds a payment, publishes nothing, and cannot sign', async () => {
  await driver.lock();
  const settled = await driver.read(walletId);
  await chain.fund(copy.address, xmr('1'));
  expect(await scanLocked()).toMatchObject([{ amount: `${xmr('1')}` }]);
  expect(await driver.read(walletId)).toEqual(settled);

  await expect(inEngine().sign(chain.faucetAddress, xmr('0.1'))).rejects.toThrow('walletLocked');
  await expectSameAsCopyAfterUnlock();
  expect(driver.figures(walletId).balance).toBe(xmr('6'));
});

test('another copy spends meanwhile, also a coin that came during the lock, leaving no change', async () => {
  await coldStart();
  await copy.transfer([{ address: chain.faucetAddress, amount: xmr('0.5') }]);
  await chain.fund(copy.address, xmr('4'));
  await scanLocked();
  await copy.refresh();
  const { transfers } = await copy.call('incoming_transfers', { transfer_type: 'available' });
  const newCoin = transfers.find(({ amount }) => BigInt(amount) === xmr('4'));
  await copy.call('sweep_single', { address: chain.faucetAddress, key_image: newCoin.key_image });
  await chain.mine(1);
  await scanLocked();

  await coldStart();
  await expectSameAsCopyAfterUnlock();
  expect(driver.figures(walletId).balance).toBeLessThan(xmr('5.5'));
});

test('payments climb the subaddresses across cold starts', async () => {
  const before = driver.figures(walletId).balance;
  for (const from of [190, 380, 570]) {
    await coldStart();
    await waitFor(() => access() === 'view');
    const [address] = await driver.app.services.engine.subaddresses({
      walletId,
      account: 0,
      from,
      count: 1,
    });
    await chain.pay(address, xmr('1'));
    await chain.mine(1);
    await scanLocked();
    // wallet2 widens its window only between refreshes.
    await copy.refresh();
  }
  await coldStart();
  await expectSameAsCopyAfterUnlock();
  expect(driver.figures(walletId).balance).toBe(before + xmr('3'));
});

test('C6: each of its files, cut in half, is rebuilt with the seed, memo and recipient kept', async () => {
  await review(xmr('0.2'), 'Rent');
  expect(await driver.confirm()).toBe('sent');
  await driver.syncTo(await chain.mine(10));
  const rows = await driver.rows(walletId);
  expect(rows[0]).toMatchObject({ recipients: [chain.faucetAddress], memo: 'Rent' });

  const folder = join(directory, 'wallets', walletId);
  const files = readdirSync(folder, { withFileTypes: true }).filter((entry) => entry.isFile());
  expect(files.length).toBeGreaterThan(1);
  for (const { name } of files) {
    const path = join(folder, name);
    await coldStart(async () => cutInHalf(path));
    await expectSameAsCopyAfterUnlock();
    expect(await driver.rows(walletId)).toEqual(rows);
    expect((await driver.app.approve(driver.app.dispatch(revealSeed(walletId)))).spendKey).toBe(
      spendKey,
    );
  }
});

test('C6: a wallet whose rings were cut in half can still pay', async () => {
  await coldStart(async () => {
    const files = Object.keys(filesUnder(join(directory, 'wallets', walletId)));
    const rings = files.filter((path) => path.includes('/decoys'));
    expect(rings).not.toEqual([]);
    rings.forEach(cutInHalf);
  });
  await expectSameAsCopyAfterUnlock();
  await review(xmr('0.3'));
  expect(await driver.confirm()).toBe('sent');
});

import { readdirSync, statSync, truncateSync } from 'node:fs';
import { join } from 'node:path';

import { selectLedger } from '../../src/store/ledger/ledgerSelectors';
import { preparePayment } from '../../src/store/payments/preparePayment';
import { lockApp } from '../../src/store/security/keys';
import { revealSeed } from '../../src/store/wallets/manageWallets';
import { startChain } from '../../tools/chain/Chain';
import { removeDirectory, temporaryDirectory } from '../../tools/support/temporaryDirectory';
import { waitFor } from '../../tools/support/waitFor';
import { filesUnder } from '../support/findLeaks';
import { openPayingApp } from '../support/payingApp';
import { xmr } from '../support/xmr';

// One wallet lives through these tests, in order. `copy` is the same seed in monero-wallet-rpc.
const directory = temporaryDirectory('locked-wallet');
let chain, copy, app, walletId, spendKey;

beforeAll(async () => {
  chain = await startChain();
  copy = await chain.wallet();
  spendKey = await copy.secret('spend_key');
  app = await openPayingApp({ directory, nodeUrl: chain.url });
  ({ id: walletId } = await app.addCopyOf(spendKey, 'Savings'));
  await chain.fund(copy.address, xmr('3'), xmr('2'));
  await app.syncTo(await chain.height());
});

afterAll(async () => {
  await app?.stop();
  await chain?.stop();
  removeDirectory(directory);
});

const cutInHalf = (path) => truncateSync(path, statSync(path).size >> 1);

async function coldStart(whileStopped = async () => {}) {
  await app.stop();
  await whileStopped();
  app = await openPayingApp({ directory, nodeUrl: chain.url, locked: true });
}

/** Resolves to the number of transactions that the view key has found by the tip. */
async function scanLocked() {
  const height = await chain.height();
  let synced;
  const unsubscribe = app.services.engine.subscribe((event) => {
    if (event.event === 'walletSynced' && event.height === height) synced = event;
  });
  await waitFor(() => synced).finally(unsubscribe);
  expect(app.getState().wallets.access[walletId]).toBe('view');
  return synced.awaitingUnlock;
}

async function expectSameAsCopyAfterUnlock() {
  await app.unlock();
  await app.syncTo(await chain.height());
  const { balance, unlocked } = await copy.balance();
  expect(app.balance(walletId)).toMatchObject({ total: balance, unlocked });
}

test('a locked wallet finds a payment, publishes nothing, and cannot sign', async () => {
  await app.dispatch(lockApp());
  const settled = selectLedger(app.getState(), walletId);
  await chain.fund(copy.address, xmr('1'));
  expect(await scanLocked()).toBe(1);
  expect(selectLedger(app.getState(), walletId)).toEqual(settled);

  const order = { walletId, account: 0, address: chain.faucetAddress, amount: `${xmr('0.1')}` };
  await expect(
    app.services.engine.preparePayment({ ...order, reservedKeyImages: [], maxFeeRate: 1e9 }),
  ).rejects.toThrow('walletLocked');
  await expectSameAsCopyAfterUnlock();
  expect(app.balance(walletId).total).toBe(xmr('6'));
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
  expect(app.balance(walletId).total).toBeLessThan(xmr('5.5'));
});

test('payments climb the subaddresses across cold starts', async () => {
  const before = app.balance(walletId).total;
  for (const from of [190, 380, 570]) {
    await coldStart();
    await app.until((state) => state.wallets.access[walletId] === 'view');
    const [address] = await app.services.engine.subaddresses({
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
  expect(app.balance(walletId).total).toBe(before + xmr('3'));
});

test('C6: each of its files, cut in half, is rebuilt with the seed, memo and recipient kept', async () => {
  const payment = { address: chain.faucetAddress, memo: 'Rent' };
  await app.dispatch(preparePayment({ ...payment, walletId, account: 0, amount: `${xmr('0.2')}` }));
  expect(await app.confirm()).toBe('sent');
  await app.syncTo(await chain.mine(10));
  const rows = await app.rows(walletId);
  expect(rows[0]).toMatchObject(payment);

  const folder = join(directory, 'wallets', walletId);
  const files = readdirSync(folder, { withFileTypes: true }).filter((entry) => entry.isFile());
  expect(files.length).toBeGreaterThan(1);
  for (const { name } of files) {
    const path = join(folder, name);
    await coldStart(async () => cutInHalf(path));
    await expectSameAsCopyAfterUnlock();
    expect(await app.rows(walletId)).toEqual(rows);
    expect((await app.approve(app.dispatch(revealSeed(walletId)))).spendKey).toBe(spendKey);
  }
});

test('C6: a wallet whose rings were cut in half can still pay', async () => {
  await coldStart(async () => {
    const files = Object.keys(filesUnder(join(directory, 'wallets', walletId)));
    const rings = files.filter((path) => path.includes('/rings'));
    expect(rings).not.toEqual([]);
    rings.forEach(cutInHalf);
  });
  await expectSameAsCopyAfterUnlock();
  const order = { walletId, account: 0, address: chain.faucetAddress, memo: '' };
  await app.dispatch(preparePayment({ ...order, amount: `${xmr('0.3')}` }));
  expect(await app.confirm()).toBe('sent');
});

import { startChain } from '../../tools/chain/Chain';
import * as faults from '../../tools/chain/faults';
import { startRelay } from '../../tools/chain/relay';
import { openDriver } from '../../tools/headless/openDriver';
import { removeDirectory, temporaryDirectory } from '../../tools/support/temporaryDirectory';
import { xmr } from '../support/xmr';

// The app never polls here, so that all it learns comes from `sync`.
const pollMs = 3_600_000;
let chain, relay, directory, driver, judge, id;

const open = async () => (driver = await openDriver({ directory, nodeUrl: relay.url, pollMs }));

beforeAll(async () => {
  chain = await startChain();
  relay = await startRelay(chain.url);
});

beforeEach(async () => {
  relay.reset();
  directory = temporaryDirectory('driver');
  [judge] = await Promise.all([chain.wallet(), open()]);
  id = await driver.restore(await judge.secret('mnemonic'), { name: 'Savings', from: 1 });
});

afterEach(async () => {
  await driver.stop();
  removeDirectory(directory);
});

afterAll(async () => {
  await relay.stop();
  await chain.stop();
});

test('one sync shows what the node had when it was asked for, and a restart keeps it', async () => {
  const address = await driver.newAddress(id, 'Shop');
  await driver.addContact('Ann', chain.faucetAddress);
  await driver.sync();
  await chain.pay(address, xmr(2));
  await driver.sync();
  expect(await driver.read(id)).toMatchObject({
    address: judge.address,
    balance: 0n,
    incoming: xmr(2),
    rows: [{ status: 'pending', effect: xmr(2) }],
  });

  await chain.mine(10);
  await driver.sync();
  const to = [{ address: chain.faucetAddress, amount: xmr(0.1) }];
  const replaced = await driver.review(id, { to });
  const { txid, fee } = await driver.review(id, { to, memo: 'Rent' });
  expect(txid).not.toBe(replaced.txid);
  expect(await driver.confirm()).toBe('sent');
  const height = await chain.mine(1);
  await driver.sync();
  const left = xmr(1.9) - fee;
  const { canSend, ...read } = await driver.read(id);
  expect({ canSend, ...read }).toMatchObject({
    height,
    ...(await judge.balance()),
    unlocking: [{ amount: left, height: height + 9 }],
    canSend: true,
    problem: null,
    rows: [
      { txid, effect: left - xmr(2), memo: 'Rent', recipients: [chain.faucetAddress] },
      { status: 'confirmed', effect: xmr(2), recipients: [] },
    ],
  });

  await driver.stop();
  await open();
  expect(await driver.read(id)).toMatchObject(read);
  expect(await driver.wallets()).toEqual([{ id, name: 'Savings' }]);
  expect(await driver.labels(id)).toEqual([{ address, label: 'Shop' }]);
  expect(await driver.contacts()).toEqual([{ name: 'Ann', address: chain.faucetAddress }]);
});

test.each([
  ['nothing', faults.EVERYTHING],
  ['no blocks', faults.BLOCKS],
])('sync ends in a problem where the node gives %s, until another is used', async (_, path) => {
  relay.on(path, faults.hangUp());
  const height = await chain.mine(1);
  await driver.sync();
  expect(await driver.read(id)).toMatchObject({ canSend: false, problem: 'nodeUnreachable' });

  await driver.useNode(chain.url);
  await driver.sync();
  expect(await driver.read(id)).toMatchObject({ height, canSend: true, problem: null });
});

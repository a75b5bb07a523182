import { startChain, type Chain } from '../../tools/chain/Chain';
import { BROADCAST } from '../../tools/chain/faults';
import { startRelay, type RelayedRequest } from '../../tools/chain/relay';
import { buildMoneroProgram } from '../../tools/engine/buildMonero';
import { openDriver, type Driver } from '../../tools/headless/openDriver';
import { startSocksProxy } from '../../tools/network/socksProxy';
import { temporaryDirectory } from '../../tools/support/temporaryDirectory';
import { changeAndSave } from '../../src/store/network/editNetwork';
import { proxyChosen, torSwitched } from '../../src/store/network/networkSlice';
import { stoppedAfterEach } from '../support/networkEngine';
import { PASSWORDS, startScanning } from '../support/scanning';
import { xmr } from '../support/xmr';

const keep = stoppedAfterEach();
let chain: Chain;
beforeAll(async () => {
  chain = await startChain({ program: await buildMoneroProgram('monerod') });
});
afterAll(() => chain.stop());

const start = (nodeUrl = chain.url) =>
  keep(openDriver({ directory: temporaryDirectory('app'), nodeUrl }));

const spendKeyOf = (digit: number) => `0${digit}`.repeat(32);

async function addFunded(driver: Driver, spendKey: string, ...amounts: bigint[]) {
  const id = await driver.addSpendKey(spendKey);
  await chain.fund(driver.figures(id).address, ...amounts);
  await driver.sync();
  return id;
}

async function settle(driver: Driver, reviewing: Promise<unknown>) {
  await reviewing;
  expect(await driver.confirm()).toBe('sent');
  await chain.mine(10);
  await driver.sync();
}

test('F2: restores of very different histories ask the same, locked or not, and find all', async () => {
  const keys = {
    none: spendKeyOf(1),
    paid: spendKeyOf(2),
    spent: spendKeyOf(3),
    links: spendKeyOf(4),
  };
  const driver = await start();
  const paid = await addFunded(driver, keys.paid, ...Array(15).fill(xmr('0.1')));
  const spent = await addFunded(driver, keys.spent, xmr('1'), xmr('1'));
  await settle(driver, driver.reviewTransfer(spent, paid, xmr('1.5')));
  const links = await addFunded(driver, keys.links, xmr('2'));
  // The second has no change, by which the view key could tell it from a stranger's transaction.
  for (const amount of [xmr('0.5'), 'max' as const]) {
    await settle(driver, driver.reviewLink(links, amount));
    const { id } = driver.links(links).find(({ state }) => state === 'ready')!;
    await settle(driver, driver.reviewClaim(paid, await driver.linkUrl(id)));
  }
  await driver.stop();

  async function restore(spendKey: string, locked: boolean) {
    const relay = await keep(startRelay(chain.url));
    const scan = await keep(startScanning(relay.url));
    await scan.add('a', { spendKey });
    if (locked) await scan.engine.lockWallets();
    await scan.sync('a');
    await scan.engine.unlockWallet({ walletId: 'a', ...PASSWORDS });
    await scan.sync('a');
    const { added } = await scan.engine.readChanges({ walletId: 'a' });
    // The node's own clock comes back to it, and requests that leave together may arrive in any order.
    const spell = ({ path, body }: RelayedRequest) =>
      `${path} ${body.toString('latin1').replace(/(pool_info_since.).{8}/s, '$1')}`;
    return { found: added.length, requests: relay.requests.map(spell).sort() };
  }

  const { requests } = await restore(keys.none, false);
  for (const locked of [false, true]) {
    const found = [];
    for (const spendKey of Object.values(keys)) {
      const restored = await restore(spendKey, locked);
      expect(restored.requests).toEqual(requests);
      found.push(restored.found);
    }
    // The links' wallet has its funding, two links and their two claims.
    expect(found).toEqual([0, 4, 2, 5]);
  }
});

test('F11: through Tor the sync, each ring request and each broadcast have a circuit of their own', async () => {
  const relay = await keep(startRelay(chain.url));
  const proxy = await keep(startSocksProxy());
  const driver = await start(relay.url);
  driver.app.dispatch(proxyChosen(proxy.address));
  await driver.app.dispatch(changeAndSave(torSwitched(true)));
  const id = await addFunded(driver, spendKeyOf(5), xmr('1'), xmr('1'));
  for (const amount of [xmr('0.1'), xmr('0.2')]) {
    await settle(driver, driver.review(id, { to: [{ address: chain.faucetAddress, amount }] }));
  }

  const loginsOf = (pattern: RegExp) =>
    new Set(
      relay.requests
        .filter(({ name }) => pattern.test(name))
        .map(({ fromPort }) => proxy.requests.findLast((it) => it.fromPort === fromPort)?.login),
    );
  const kinds = [/getblocks|getheight/, /get_outs/, BROADCAST].map((pattern) => [
    ...loginsOf(pattern),
  ]);
  expect(kinds.map(({ length }) => length)).toEqual([1, 2, 2]);
  expect(new Set(kinds.flat()).size).toBe(5);
  expect(relay.mostConnections()).toBeLessThanOrEqual(3);
});

test('F12: a broadcast has only the fields that wallet2 gives it, and no request holds a clock', async () => {
  const relay = await keep(startRelay(chain.url));
  const driver = await start(relay.url);
  const id = await addFunded(driver, spendKeyOf(6), xmr('1'));
  const to = [{ address: chain.faucetAddress, amount: xmr('0.1') }];
  await settle(driver, driver.review(id, { to }));

  const { body } = relay.requests.find(({ name }) => BROADCAST.test(name))!;
  expect(JSON.parse(`${body}`)).toEqual({ client: '', tx_as_hex: expect.any(String) });
  // Monero's `client` is a key, 16 digits of microseconds, and a signature.
  const signsClock = ({ body }: RelayedRequest) =>
    /client.{1,5}[\da-f]{208}/s.test(body.toString('latin1'));
  expect(relay.requests.map(({ name }) => name)).toContain('/get_outs.bin');
  expect(relay.requests.filter(signsClock)).toEqual([]);
});

import { ed25519 } from '@noble/curves/ed25519.js';
import { bytesToNumberLE } from '@noble/curves/utils.js';

import { startChain, type Chain } from '../../tools/chain/Chain';
import { BROADCAST } from '../../tools/chain/faults';
import { startRelay, type RelayedRequest } from '../../tools/chain/relay';
import { buildMoneroProgram } from '../../tools/engine/buildMonero';
import { BASE, hashToScalar } from '../../tools/generatedChain/curve';
import { keccak } from '../../tools/generatedChain/bytes';
import { RpcWallet } from '../../tools/chain/RpcWallet';
import { openDriver, type Driver } from '../../tools/headless/openDriver';
import { startSocksProxy } from '../../tools/network/socksProxy';
import { temporaryDirectory } from '../../tools/support/temporaryDirectory';
import { changeAndSave } from '../../src/store/network/editNetwork';
import { proxyChosen, torSwitched } from '../../src/store/network/networkSlice';
import { formOf } from '../support/broadcastForm';
import { spelledRequests } from '../support/generatedNode';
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
    return { found: added.length, requests: spelledRequests(relay) };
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

/** Monero's `client` is a key, 16 digits of microseconds, and a signature of those digits. */
function clientOf({ body }: RelayedRequest) {
  const parts = /client.{1,5}([\da-f]{64})([\da-f]{16})([\da-f]{64})([\da-f]{64})/s;
  const [, key, time, ...signature] = parts.exec(body.toString('latin1'))!;
  const [c, r] = signature.map((hex) => bytesToNumberLE(Buffer.from(hex, 'hex')));
  const commitment = ed25519.Point.fromHex(key).multiply(c).add(BASE.multiply(r)).toBytes();
  expect(hashToScalar(keccak(Buffer.from(time)), Buffer.from(key, 'hex'), commitment)).toBe(c);
  return { key, milliseconds: Number(BigInt(`0x${time}`) / 1000n) };
}

test("F12: a broadcast has the very form of wallet2's, and no request holds the phone's clock", async () => {
  const relay = await keep(startRelay(chain.url));
  const last = (pattern: RegExp) => relay.requests.findLast(({ name }) => pattern.test(name))!;
  const to = [{ address: chain.faucetAddress, amount: xmr('0.1') }];
  const peer = await keep(RpcWallet.start(temporaryDirectory('peer'), relay.url));
  await chain.fund((await peer.create()).address, xmr('1'));
  await peer.transfer(to);
  const theirs = last(BROADCAST);
  clientOf(theirs);

  const driver = await start(relay.url);
  const id = await addFunded(driver, spendKeyOf(6), xmr('1'));
  const arrivals = new Map<RelayedRequest, number>();
  relay.on(/get_outs|sendraw/, (request, forward) => {
    arrivals.set(request, Date.now());
    return forward(request);
  });
  await settle(driver, driver.review(id, { to }));
  expect(formOf(last(BROADCAST))).toEqual(formOf(theirs));

  const transaction = { blob: JSON.parse(`${last(BROADCAST).body}`).tx_as_hex };
  for (let again = 0; again < 20; again++) await driver.app.services.engine.broadcast(transaction);
  const clients = [...arrivals].map(([request, time]) => ({ ...clientOf(request), time }));
  expect(new Set(clients.map(({ key }) => key)).size).toBeGreaterThanOrEqual(22);
  const secondsOff = clients.map(({ milliseconds, time }) => (milliseconds - time) / 1000);
  expect(Math.max(...secondsOff) - Math.min(...secondsOff)).toBeGreaterThan(20);
  // What `monerod` allows.
  expect(Math.max(...secondsOff.map(Math.abs))).toBeLessThan(60);
});

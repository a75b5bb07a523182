import { selectHead } from '../../src/store/ledger/ledgerSelectors';
import { testNode } from '../../src/store/sync/checkNode';
import { answerStatus, BLOCKS } from '../../tools/chain/faults';
import { startChain } from '../../tools/chain/Chain';
import { startNginx } from '../../tools/field/balancer';
import { openDriver, type DriverOptions } from '../../tools/headless/openDriver';
import { temporaryDirectory } from '../../tools/support/temporaryDirectory';
import { busyChain, payee } from '../support/busyChain';
import { serveGenerated } from '../support/generatedNode';
import { faultOf, stoppedAfterEach } from '../support/networkEngine';

const DAY = 86400;
const keep = stoppedAfterEach();
const now = () => Math.floor(Date.now() / 1000);

const start = (nodeUrl: string, options?: Partial<DriverOptions>) =>
  keep(openDriver({ directory: temporaryDirectory('app'), nodeUrl, ...options }));

/** A chain whose blocks past the 200th have this date. */
async function serveUpTo(height: number, time: number) {
  const busy = busyChain('unfit', 200);
  busy.chain.time = time;
  busy.grow(height);
  return { ...busy, ...(await serveGenerated(busy.chain)) };
}

test('F5: on a chain that stands still the balance is as of its last block, and Send is off', async () => {
  const monthAgo = now() - 30 * DAY;
  const { chain, grow, balance, relay } = await serveUpTo(201, monthAgo);
  const driver = await start(relay.url);
  const id = await driver.addSpendKey(payee.spendKey);
  await driver.sync();
  expect(driver.figures(id)).toMatchObject({
    balance: balance(),
    canSend: false,
    problem: 'nodeStale',
  });
  expect(selectHead(driver.app.getState(), id).asOf).toBe(monthAgo * 1000);
  expect(await faultOf(driver.app.dispatch(testNode({ url: relay.url })))).toBe('nodeStale');

  await driver.stop();
  chain.time = now();
  grow(202);
  const again = await start(relay.url);
  const sameId = await again.addSpendKey(payee.spendKey);
  await again.sync();
  expect(again.figures(sameId)).toMatchObject({ canSend: true, problem: null });
});

test('a stale default node gives way to one that goes on', async () => {
  const time = now() - DAY;
  const [stuck, live] = [await serveUpTo(201, time), await serveUpTo(201, time)];
  live.chain.time = now();
  live.grow(230);
  const driver = await start(stuck.relay.url, { config: { spareNodeUrls: [live.relay.url] } });
  const id = await driver.addSpendKey(payee.spendKey);
  await driver.syncTo(230);
  expect(driver.figures(id).balance).toBe(live.balance());
});

test('F8: after a switch from a node that made 60 blocks up, the app is synced on the true chain', async () => {
  const time = now();
  const [honest, liar] = [await serveUpTo(210, time), await serveUpTo(210, time)];
  liar.grow(270);
  const driver = await start(liar.relay.url);
  const id = await driver.addSpendKey(payee.spendKey);
  await driver.sync();
  expect(driver.figures(id).balance).toBe(liar.balance());

  await driver.useNode(honest.relay.url);
  await driver.sync();
  expect(driver.figures(id)).toMatchObject({
    height: 210,
    balance: honest.balance(),
    canSend: true,
  });
});

test('F13: Test fails a node that refuses blocks, and names https where a node wants it', async () => {
  const { relay } = await serveUpTo(201, now());
  const driver = await start(relay.url, { network: { speedUp: 5 } });
  const faultAt = (url: string) => faultOf(driver.app.dispatch(testNode({ url })));
  const nginx = await keep(startNginx([relay.port]));
  const tlsOnly = await keep(startChain({ flags: ['--rpc-ssl=enabled'] }));
  expect(await faultAt(relay.url)).toBe('none');
  expect(await faultAt(nginx.url.replace('https', 'http'))).toBe('nodeNeedsTls');
  expect(await faultAt(tlsOnly.url)).toBe('nodeNeedsTls');

  relay.on(BLOCKS, answerStatus(403));
  expect(await faultAt(relay.url)).toBe('nodeRefused');
});

import { createHash } from 'node:crypto';
import { testNode } from '../../src/store/sync/checkNode';
import { saveNode } from '../../src/store/network/editNetwork';
import { selectNodeProblem } from '../../src/store/network/networkSelectors';
import { proxyChosen, torSwitched } from '../../src/store/network/networkSlice';
import type { RootState } from '../../src/store/types';
import { startChain, type Chain } from '../../tools/chain/Chain';
import * as faults from '../../tools/chain/faults';
import { startRelay, type Fault } from '../../tools/chain/relay';
import { type DriverOptions, openDriver } from '../../tools/headless/openDriver';
import { startSocksProxy } from '../../tools/network/socksProxy';
import { temporaryDirectory } from '../../tools/support/temporaryDirectory';
import { waitFor } from '../../tools/support/waitFor';
import { faultOf, startGate, stoppedAfterEach } from '../support/networkEngine';

const AMOUNT = 1_000_000_000_000n;

const keep = stoppedAfterEach();
let chain: Chain;
beforeAll(async () => void (chain = await startChain()));
afterAll(() => chain.stop());

const problemCode = (state: RootState) => selectNodeProblem(state)?.code;

async function start(options: Partial<DriverOptions> = {}) {
  const relay = await keep(startRelay(chain.url));
  const directory = temporaryDirectory('app');
  const driver = await keep(openDriver({ directory, nodeUrl: relay.url, ...options }));
  const { figures } = driver;
  const atTip = async (walletId: string) => {
    const height = await chain.height();
    await waitFor(() => figures(walletId).canSend && figures(walletId).height === height);
    return figures(walletId).balance;
  };
  return { ...driver.app, figures, relay, atTip };
}

test('D1: Test and sync agree on a login, right or wrong', async () => {
  const guarded = await keep(startChain({ flags: ['--rpc-login', 'ann:sesame'] }));
  const app = await start();
  const withPassword = (password: string) => ({
    url: guarded.url,
    login: { username: 'ann', password },
  });

  await app.dispatch(saveNode(withPassword('wrong')));
  const { id } = await app.addWallet();
  await app.until((state) => problemCode(state) === 'nodeLogin');
  expect(await faultOf(app.dispatch(testNode(withPassword('wrong'))))).toBe('nodeLogin');

  expect(await faultOf(app.dispatch(testNode(withPassword('sesame'))))).toBe('none');
  await app.dispatch(saveNode(withPassword('sesame'), guarded.url));
  await waitFor(() => app.figures(id).canSend);
});

test('with the proxy stopped the node sees nothing, and sync resumes when it is back', async () => {
  const app = await start();
  const proxy = await startSocksProxy();
  app.dispatch(proxyChosen(proxy.address));
  app.dispatch(torSwitched(true));
  const { id } = await app.addWallet();
  await app.atTip(id);

  await proxy.stop();
  await app.until((state) => problemCode(state) === 'proxyUnreachable');
  app.relay.reset();
  await chain.mine();
  expect(await faultOf(app.dispatch(testNode({ url: app.relay.url })))).toBe('proxyUnreachable');
  expect(app.relay.requests).toEqual([]);

  await keep(startSocksProxy({ port: proxy.port }));
  await app.atTip(id);
});

test('D6: a stall on blocks is told, and ends by itself', async () => {
  const app = await start({ network: { speedUp: 10 } });
  app.relay.on(faults.BLOCKS, faults.stall());
  const { id } = await app.addWallet();
  await app.until((state) => problemCode(state) === 'nodeStalled');
  app.relay.reset();
  await app.atTip(id);
});

test('D6: a node that is slow but moving is no fault', async () => {
  // One answer takes 5 s, which at this speed is past the 20 s that a silent node is given.
  const app = await start({ network: { speedUp: 5 } });
  const crawl: Fault = async (request, forward) => {
    const reply = await forward(request);
    return { ...reply, bytesPerSecond: reply.body.length / 5 };
  };
  app.relay.on(faults.BLOCKS, crawl, { times: 1 });
  const seen = new Set();
  app.store.subscribe(() => seen.add(problemCode(app.getState())));
  await app.atTip((await app.addWallet()).id);
  expect([...seen]).toEqual([undefined]);
});

test('broken blocks end in a banner, and cost the wallet nothing', async () => {
  const noise = (body: Buffer) =>
    createHash('shake256', { outputLength: body.length }).update('noise').digest();
  const app = await start();
  const wallet = await app.addWallet();
  await chain.fund(wallet.address, AMOUNT);
  expect(await app.atTip(wallet.id)).toBe(AMOUNT);

  const cases: [Fault, string][] = [
    [faults.truncate(), 'nodeBadAnswer'],
    [faults.rewrite((body) => body.subarray(0, body.length / 2)), 'nodeBadAnswer'],
    [faults.rewrite((body) => Buffer.concat([body.subarray(0, 9), noise(body)])), 'nodeBadAnswer'],
    [faults.rewrite(() => Buffer.alloc(129 << 20)), 'nodeAnswerTooLarge'],
    [faults.answerStatus(500), 'nodeRefused'],
    [faults.hangUp(), 'nodeUnreachable'],
  ];
  for (const [fault, code] of cases) {
    const end = app.relay.on(faults.BLOCKS, fault);
    await chain.mine();
    expect(await app.until(problemCode)).toBe(code);
    expect(app.figures(wallet.id).balance).toBe(AMOUNT);
    end();
    expect(await app.atTip(wallet.id)).toBe(AMOUNT);
  }
});

test('D7: sync goes on when the last 3 blocks are replaced under a new wallet', async () => {
  const app = await start();
  const wallet = await app.addWallet({ restoreHeight: await chain.height() });
  await app.atTip(wallet.id);

  await chain.popBlocks(3);
  await chain.pay(wallet.address, AMOUNT);
  await chain.mine(4);
  expect(await app.atTip(wallet.id)).toBe(AMOUNT);
});

test('a payment takes the only connection from the feed, which then goes on', async () => {
  const relay = await keep(startRelay(chain.url));
  const gate = await keep(startGate(relay.port, 1));
  const app = await start({ nodeUrl: gate.url, pollMs: 3_600_000 });
  let isHeld = false;
  const hold: Fault = () => new Promise(() => (isHeld = true));
  relay.on(faults.BLOCKS, hold, { times: 1 });
  const { id } = await app.addWallet();
  await waitFor(() => isHeld);

  expect(await app.services.engine.broadcast({ blob: '00' })).toMatchObject({ accepted: false });
  // A feed that had kept its connection would have stalled, and would now wait for the next poll.
  await app.atTip(id);
});

import { addNamed } from '../../../tests/support/keyedApp';
import { installApp, pass, POLL_MS, setUp } from '../../../tests/support/syncingApp';
import { WalletError } from '../../monero/WalletError';
import { selectNodeProblem } from '../network/networkSelectors';
import { nodeSelected } from '../network/networkSlice';
import { selectPriceProblem } from '../prices/priceSelectors';
import { selectIsSynced } from './syncSelectors';

test('it backs off from a dead node, and resumes by itself', async () => {
  const app = await setUp();
  app.node.fault = 'nodeUnreachable';
  const times: number[] = [];
  app.probeNode.mockImplementation(async () => {
    times.push(Date.now() / 1000);
    app.node.reach();
    return { ...app.node.status, height: app.node.height };
  });

  await pass(210_000);
  expect(times.slice(1).map((time, index) => time - times[index]!)).toEqual([
    2, 4, 8, 16, 32, 60, 60,
  ]);
  expect(selectIsSynced(app.getState(), app.walletId)).toBe(false);

  app.node.fault = null;
  await pass(60_000);
  expect(selectNodeProblem(app.getState())).toBeNull();
  expect(selectIsSynced(app.getState(), app.walletId)).toBe(true);
});

test('a node that gives its height and fails on blocks keeps its banner through retries', async () => {
  const app = await setUp();
  app.sync.mockRejectedValueOnce(new WalletError('nodeStalled'));
  let release = () => {};
  app.node.scanGate = new Promise<void>((resolve) => (release = resolve));

  await pass(5 * POLL_MS);
  expect(selectNodeProblem(app.getState())?.code).toBe('nodeStalled');
  release();
  await pass();
  expect(selectNodeProblem(app.getState())).toBeNull();
});

test('another node is tried at once, and Send waits for it', async () => {
  const app = await setUp();
  app.node.fault = 'nodeUnreachable';
  await pass(10 * POLL_MS);
  app.node.fault = null;

  app.dispatch(nodeSelected('https://other.test:443'));
  expect(selectIsSynced(app.getState(), app.walletId)).toBe(false);
  await pass();
  expect(selectIsSynced(app.getState(), app.walletId)).toBe(true);
});

test('a long restore holds up no other wallet, and is not started twice', async () => {
  const app = await setUp();
  app.sync.mockImplementationOnce(({ walletIds }) => {
    app.sync.mockRestore();
    const { engine } = app.services;
    void engine.sync({ walletIds: walletIds.filter((id) => id === app.walletId) });
    app.sync = jest.spyOn(engine, 'sync');
    return new Promise(() => {});
  });
  await app.dispatch(addNamed('Restored'));

  await pass(3 * POLL_MS);
  expect(app.sync.mock.calls).toEqual(Array(3).fill([{ walletIds: [app.walletId] }]));
});

test('a wallet whose findings are still being judged misses no poll', async () => {
  const app = await setUp();
  const subscribe = jest.spyOn(app.services.engine, 'subscribe');
  app.sync.mockClear().mockImplementation(() => {
    subscribe.mock.lastCall[0]({ event: 'tipFetched', walletId: app.walletId });
    return new Promise(() => {});
  });
  await pass(3 * POLL_MS);
  expect(app.sync).toHaveBeenCalledTimes(3);
});

test("F4: a restore's fault is its own, and the other wallet can pay", async () => {
  const app = await setUp();
  app.sync.mockRejectedValue(new WalletError('nodeStalled'));
  const { id } = await app.dispatch(addNamed('Restored'));
  await pass();
  expect(selectNodeProblem(app.getState(), id)?.code).toBe('nodeStalled');

  app.sync.mockRestore();
  const { sync } = app.services.engine;
  app.services.engine.sync = async () => {
    await sync({ walletIds: [app.walletId] });
    throw new WalletError('nodeStalled');
  };
  await pass(POLL_MS);
  expect([id, app.walletId].map((it) => selectIsSynced(app.getState(), it))).toEqual([false, true]);
});

test('F18: after the proxy was down for 6 minutes, prices return with the sync', async () => {
  const app = await setUp(installApp(undefined, { priceUrl: 'http://prices.test' }));
  const latest = jest.spyOn(app.services.prices, 'latest');
  app.node.fault = 'proxyUnreachable';
  latest.mockRejectedValue(new WalletError('proxyUnreachable'));
  await pass(6 * 60_000);

  app.node.fault = null;
  latest.mockRestore();
  while (!selectIsSynced(app.getState(), app.walletId)) await pass(1000);
  await pass(1000);
  expect(selectPriceProblem(app.getState())).toBeNull();
});

test('it rests in the background, and turns again on return', async () => {
  const app = await setUp();
  app.services.presence.set('background');
  app.probeNode.mockClear();
  await pass(10 * POLL_MS);
  expect(app.probeNode).not.toHaveBeenCalled();

  app.services.presence.set('active');
  await pass();
  expect(app.probeNode).toHaveBeenCalled();
});

import { installApp, pass, POLL_MS, setUp } from '../../../tests/support/syncingApp';
import { formatClaimLink } from '../../monero/link/claimLink';
import { checkClaim, closeClaim, openClaimLink } from '../links/claimLink';
import { linkWalletIdOf } from '../links/linkWallet';
import { changeAndSave } from '../network/editNetwork';
import { selectIsSynced } from '../sync/syncSelectors';
import { selectBytesLeft, selectWaitsForWifi } from '../sync/backgroundSelectors';
import { backgroundSyncSwitched, wifiOnlySwitched } from '../sync/backgroundSlice';
import { runBackgroundSync } from './runBackgroundSync';

const YEAR_OF_BLOCKS = 262_800;
const never = new Promise<never>(() => {});

/** An app whose scan of a year of blocks stands at 50% until `finish`. */
async function duringLongScan({ hasService = false, metered = false, permitted = true } = {}) {
  const app = await setUp();
  app.services.background.hasService = hasService;
  app.services.notifier.permitted = permitted;
  app.services.connection.setMetered(metered);
  await pass();
  let release = () => {};
  app.node.scanGate = new Promise<void>((resolve) => (release = resolve));
  app.node.mine(YEAR_OF_BLOCKS);
  app.sync.mockClear();
  await pass(POLL_MS);
  const stopSync = jest.spyOn(app.services.engine, 'stopSync');
  return { ...app, ...app.services, stopSync, finish: () => (release(), pass()) };
}

test('on mobile data a large scan waits, with its size known, until the user lets it go', async () => {
  const app = await duringLongScan({ metered: true });
  expect(app.sync).not.toHaveBeenCalled();
  expect(selectWaitsForWifi(app.getState(), app.walletId)).toBe(true);
  expect(selectBytesLeft(app.getState(), app.walletId)).toBeCloseTo(5e9, -8);
  expect(selectIsSynced(app.getState(), app.walletId)).toBe(false);

  app.dispatch(wifiOnlySwitched(false));
  await app.finish();
  expect(selectIsSynced(app.getState(), app.walletId)).toBe(true);
});

test("F14: an old link's scan waits for Wi-Fi, and stops in the background, like any other", async () => {
  const app = await setUp();
  app.node.mine(YEAR_OF_BLOCKS);
  await pass(POLL_MS);
  app.services.connection.setMetered(true);
  const link = { secret: 'ab'.repeat(16), startHeight: 100 };
  const linkId = linkWalletIdOf(link);
  const linkScans = () =>
    app.sync.mock.calls.filter(([{ walletIds }]) => walletIds.includes(linkId));
  app.dispatch(openClaimLink(formatClaimLink(link, app.services.config)));
  void app.dispatch(checkClaim());
  await pass(2 * POLL_MS);
  expect([linkScans().length, selectWaitsForWifi(app.getState(), linkId)]).toEqual([0, true]);

  app.node.scanGate = never;
  app.services.connection.setMetered(false);
  await pass();
  expect([linkScans().length, app.services.background.awake]).toEqual([1, true]);

  const stopSync = jest.spyOn(app.services.engine, 'stopSync');
  app.services.presence.set('background');
  await pass(2 * POLL_MS);
  expect([linkScans().length, stopSync.mock.calls.length]).toEqual([1, 1]);

  app.dispatch(closeClaim());
  await pass();
  expect([app.getState().sync.guests, app.services.background.awake]).toEqual([{}, false]);
});

test('a large scan stops when Wi-Fi is lost, and goes on when it is back', async () => {
  const app = await duringLongScan();
  app.connection.setMetered(true);
  await pass(POLL_MS);
  expect([app.stopSync.mock.calls.length, app.sync.mock.calls.length]).toEqual([1, 1]);
  expect(app.background.awake).toBe(false);

  app.connection.setMetered(false);
  await app.finish();
  expect(selectIsSynced(app.getState(), app.walletId)).toBe(true);
});

test('with a service, a long scan goes on in the background under its notification', async () => {
  const app = await duringLongScan({ hasService: true });
  app.presence.set('background');
  await pass(POLL_MS);
  expect(app.notifier.scan).toEqual({ percent: 50, asService: true });
  expect(app.stopSync).not.toHaveBeenCalled();

  await app.finish();
  expect(app.notifier.scan).toBeNull();
  app.probeNode.mockClear();
  await pass(10 * POLL_MS);
  expect(app.probeNode).not.toHaveBeenCalled();
});

test('the service ends before the six hours that Android allows', async () => {
  const app = await duringLongScan({ hasService: true });
  app.presence.set('background');
  await pass(5.5 * 3_600_000);
  expect(app.notifier.scan).toBeNull();
  expect(app.stopSync).toHaveBeenCalled();
});

test('with no service, the screen stays on, and leaving stops and saves the scan', async () => {
  const app = await duringLongScan();
  expect(app.background.awake).toBe(true);
  app.presence.set('background');
  await pass();
  expect(app.stopSync).toHaveBeenCalled();

  app.presence.set('active');
  await app.finish();
  expect(app.background.awake).toBe(false);
});

test('with notifications denied, the scan still runs', async () => {
  const app = await duringLongScan({ hasService: true, permitted: false });
  await app.finish();
  expect(selectIsSynced(app.getState(), app.walletId)).toBe(true);
});

describe('the periodic task', () => {
  async function coldStart(enabled = true) {
    const first = await setUp();
    await first.dispatch(changeAndSave(backgroundSyncSwitched(enabled)));
    await pass();
    expect(first.services.background.scheduled).toBe(enabled);
    const app = installApp(first.phone);
    app.services.presence.set('background');
    return app;
  }

  test('asks nothing of the network when it is switched off', async () => {
    const app = await coldStart(false);
    expect(await app.dispatch(runBackgroundSync(never))).toBe(true);
    expect(app.probeNode).not.toHaveBeenCalled();
  });

  test('reports a dead node as a failure', async () => {
    const app = await coldStart();
    app.node.fault = 'nodeUnreachable';
    expect(await app.dispatch(runBackgroundSync(never))).toBe(false);
  });

  test('stops a large scan when the phone leaves Wi-Fi', async () => {
    const app = await coldStart();
    app.node.scanGate = never;
    app.node.mine(YEAR_OF_BLOCKS);
    const ended = jest.fn();
    void app.dispatch(runBackgroundSync(never)).then(ended);
    await pass();
    expect(ended).not.toHaveBeenCalled();

    app.services.connection.setMetered(true);
    await pass();
    expect(ended).toHaveBeenCalled();
  });

  test('shows its progress, and stops when the system says so', async () => {
    const app = await coldStart();
    const stopSync = jest.spyOn(app.services.engine, 'stopSync');
    app.node.scanGate = never;
    app.node.mine(YEAR_OF_BLOCKS);
    const running = app.dispatch(runBackgroundSync(new Promise((stop) => setTimeout(stop, 1000))));
    await pass(999);
    expect(app.services.notifier.scan).toEqual({ percent: 50, asService: false });

    await pass(1);
    expect(await running).toBe(true);
    expect(stopSync).toHaveBeenCalled();
    expect(app.services.notifier.scan).toBeNull();
  });
});

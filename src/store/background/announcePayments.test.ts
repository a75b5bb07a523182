import { setUpFunded } from '../../../tests/support/fundedApp';
import { addNamed } from '../../../tests/support/keyedApp';
import { installApp, pass } from '../../../tests/support/syncingApp';
import { xmr } from '../../../tests/support/xmr';
import { saveSettings } from '../persistence';
import { prepareTransfer } from '../payments/prepareTransfer';
import { selectCurrentSubaddress } from '../receive/receiveSelectors';
import { announcingSwitched } from '../sync/backgroundSlice';
import { endSync } from '../sync/syncLoop';
import { runBackgroundSync } from './runBackgroundSync';

async function phoneThat(announces = true) {
  const app = await setUpFunded();
  if (announces) app.dispatch(announcingSwitched(true));
  async function close() {
    await app.dispatch(endSync());
    await app.dispatch(saveSettings());
    return runCold(app);
  }
  const primary = app.getState().wallets.list[0].address;
  const { address } = selectCurrentSubaddress(app.getState(), app.walletId);
  return { ...app, primary, address, close };
}

/** In a new process each time, as the system starts it. */
async function runCold({ phone }) {
  const { dispatch, services } = installApp(phone);
  services.presence.set('background');
  const running = dispatch(runBackgroundSync(new Promise(() => {})));
  await pass();
  expect(await running).toBe(true);
  return services.notifier.shown;
}

test('it is off until the user turns it on', async () => {
  const app = await phoneThat(false);
  await app.close();
  app.node.pay(app.address, xmr(1));
  expect(await runCold(app)).toEqual([]);
});

test.each(['address', 'primary'])(
  'a payment to the %s is told once, with no figure or name',
  async (to) => {
    const app = await phoneThat();
    expect(await app.close()).toEqual([]);
    app.node.pay(app[to], xmr(1.25));
    expect(await runCold(app)).toEqual([
      {
        id: 'payment',
        topic: 'payments',
        title: 'Incoming payment',
        body: 'Open Tacit to see it.',
      },
    ]);
    app.node.mine(1);
    expect(await runCold(app)).toEqual([]);
    app.node.pay(app.address, xmr(1));
    expect(await runCold(app)).toHaveLength(1);
  },
);

test('a payment that the user saw in the pool is not told when it is mined', async () => {
  const app = await phoneThat();
  app.node.pay(app.address, xmr(1));
  await pass(20_000);
  await app.close();
  app.node.mine(1);
  expect(await runCold(app)).toEqual([]);
});

test('change and a transfer between own wallets are not told', async () => {
  const app = await phoneThat();
  const other = await app.dispatch(addNamed('Other'));
  await pass(20_000);
  app.node.refusal = 'invalid';
  const { blob } = await app.pay();
  await app.dispatch(prepareTransfer({ ...app.order, targetWalletId: other.id }));
  const transfer = app.reviewed();
  await app.confirm();
  await app.close();

  app.node.refusal = null;
  expect([blob, transfer.blob].map((it) => app.node.submit(it).accepted)).toEqual([true, true]);
  app.node.mine(1);
  expect(await runCold(app)).toEqual([]);
});

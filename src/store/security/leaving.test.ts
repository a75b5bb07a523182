import { approved, MemoryPhone, unlock } from '../../../tests/support/keyedApp';
import { waitFor } from '../../../tools/support/waitFor';
import { openWallets } from '../wallets/openWallets';
import { requestApproval } from './approval';
import { withoutLeaving } from './leaving';
import { selectCovered } from './securitySelectors';
import { chooseAutoLock, enableBiometrics } from './securitySettings';
import { submitBiometrics } from './unlock';

const MINUTE = 60_000;

async function setUp(minutes = 1) {
  const phone = new MemoryPhone();
  const app = await phone.setUp('Savings');
  const choosing = app.dispatch(chooseAutoLock(minutes));
  await (minutes > 1 ? approved(app.store, choosing) : choosing);
  const { presence, engine } = app.services;
  return {
    ...app,
    phone,
    presence,
    locked: () => app.state().security.locked,
    holdsSpendKey: () =>
      engine.linkKey({ walletId: app.ids[0], linkId: '00' }).then(
        () => true,
        () => false,
      ),
    leaveFor(milliseconds) {
      presence.set('background');
      phone.ports.clock.pass(milliseconds);
      presence.set('active');
    },
  };
}

test('the background drops every key at once, and a short absence needs no PIN', async () => {
  const app = await setUp();
  app.presence.set('background');
  expect(await app.holdsSpendKey()).toBe(false);
  await expect(app.services.vault.seal('id', 'text')).rejects.toThrow('walletLocked');
  app.presence.set('active');
  expect(app.locked()).toBe(false);
  await waitFor(app.holdsSpendKey);
});

test.each([1, 5, 15])('a timer of %i minutes locks then, and not before', async (minutes) => {
  const app = await setUp(minutes);
  app.leaveFor(minutes * MINUTE - 10_000);
  expect(app.locked()).toBe(false);
  app.leaveFor(minutes * MINUTE);
  expect(app.locked()).toBe(true);
  await app.dispatch(openWallets());
  expect(await app.holdsSpendKey()).toBe(false);
  await unlock(app.store);
  expect(await app.holdsSpendKey()).toBe(true);
});

test('"at once" locks on leaving, and not under the switcher', async () => {
  const app = await setUp(0);
  app.presence.set('inactive');
  expect([app.locked(), selectCovered(app.state())]).toEqual([false, true]);
  app.presence.set('background');
  expect(app.locked()).toBe(true);
});

test('C3: no state between leaving and Lock is both uncovered and unlocked', async () => {
  const app = await setUp();
  app.presence.set('background');
  app.phone.ports.clock.pass(MINUTE);
  const exposed = [];
  app.store.subscribe(() => exposed.push(!selectCovered(app.state()) && !app.locked()));
  app.presence.set('inactive');
  app.presence.set('active');
  expect(new Set(exposed)).toEqual(new Set([false]));
});

test.each([
  ['back to the moment of leaving', 60 * MINUTE, -60 * MINUTE + 1000],
  ['back before it', 0, -60 * MINUTE],
])('setting the date %s does not hold off the lock', async (_how, away, shift) => {
  const app = await setUp();
  app.presence.set('background');
  app.phone.ports.clock.shiftDate(shift);
  app.leaveFor(away);
  expect(app.locked()).toBe(true);
});

test('a dialog or share sheet is not leaving, unless it leads away for long', async () => {
  const app = await setUp(0);
  const dialog = Promise.withResolvers();
  const asking = app.dispatch(withoutLeaving(dialog.promise));
  app.leaveFor(MINUTE);
  expect(app.locked()).toBe(false);
  dialog.resolve('granted');
  expect(await asking).toBe('granted');
  app.leaveFor(2 * MINUTE);
  expect(app.locked()).toBe(true);
});

test('a share sheet that reports before it opens is excused once', async () => {
  const app = await setUp(0);
  app.phone.ports.clock.elapsed = () => 0;
  await app.dispatch(withoutLeaving(Promise.resolve()));
  app.presence.set('background');
  expect([app.locked(), await app.holdsSpendKey()]).toEqual([false, false]);
  app.presence.set('active');
  app.presence.set('background');
  expect(app.locked()).toBe(true);
});

describe('a biometric prompt that sends the app to the background', () => {
  async function promptToPay(respond) {
    const app = await setUp(0);
    app.phone.biometrics.finger = 'thumb';
    await approved(app.store, app.dispatch(enableBiometrics('Turn on')));
    app.phone.biometrics.respond = async () => respond(app);
    const paying = app.dispatch(requestApproval('pay'));
    await app.dispatch(submitBiometrics('Pay'));
    return { ...app, paid: await paying };
  }

  test('keeps the keys for the payment that it approves', async () => {
    const app = await promptToPay(({ leaveFor }) => leaveFor(5000) ?? true);
    expect([app.paid, app.locked(), await app.holdsSpendKey()]).toEqual([true, false, true]);
  });

  test('P6: does not keep the keys for long if it never answers', async () => {
    const app = await promptToPay(({ presence, services }) => {
      services.background.wait = async () => undefined;
      presence.set('background');
      return new Promise(() => {});
    });
    expect([app.paid, app.locked(), await app.holdsSpendKey()]).toEqual([false, true, false]);
    expect(app.state().security.errands).toBe(0);
  });

  test('locks when the user has really left', async () => {
    const app = await promptToPay(({ presence }) => presence.set('background') ?? false);
    expect([app.paid, app.locked(), await app.holdsSpendKey()]).toEqual([false, true, false]);
  });
});

test('P9: leaving asks the system for time until the settings are saved', async () => {
  const { presence, services } = await setUp();
  const saved = Promise.withResolvers();
  services.settings.write = () => saved.promise;
  presence.set('background');
  await waitFor(() => services.background.finishing === 1);
  saved.resolve();
  await waitFor(() => services.background.finishing === 0);
});

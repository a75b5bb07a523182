// The whole app on the real deviceKeystore.ts, while Android's keystore fails, the disk fills and
// the process is killed. `npm run check:phones` sets TACIT_RUNS to 10,000.
import fc from 'fast-check';

import { primaryAddressOf } from '../../src/monero/keys';
import { createDeviceKeystore } from '../../src/services/keystore/deviceKeystore';
import { networkAllowed } from '../../src/store/network/networkSlice';
import { confirmPayment } from '../../src/store/payments/confirmPayment';
import { preparePayment } from '../../src/store/payments/preparePayment';
import { lockApp } from '../../src/store/security/keys';
import { beginSecondPin, removeSecondPin } from '../../src/store/security/secondPin';
import { beginPinChange, choosePin } from '../../src/store/security/securitySettings';
import { submitPin } from '../../src/store/security/unlock';
import { startApp } from '../../src/store/startApp';
import { syncRequested } from '../../src/store/sync/syncSlice';
import { newPhone } from '../support/fakes/native/platform';
import { addNamed, MemoryPhone, PIN, seedNamed } from '../support/keyedApp';
import { xmr } from '../support/xmr';

const RUNS = Number(process.env.TACIT_RUNS ?? 150);
const SHOPS = Array.from({ length: 17 }, (_, n) => primaryAddressOf(seedNamed(`${n}`).spendKey));

const SECOND = '246810';
const ACTS = ['guess', 'guess', 'pay', 'changePin', 'leave', 'hide', 'hide', 'giveIn', 'unhide'];

const oneOf = fc.constantFrom;
const span = (max) => fc.record({ from: fc.nat({ max }), length: oneOf(1, 1, 2, 5, Infinity) });
const covers = (range, index) => range && index >= range.from && index < range.from + range.length;

/** One life of the app's process. Faults are placed by counting calls. */
const lives = fc.record({
  acts: fc.array(oneOf(...ACTS), { maxLength: 4 }),
  outages: fc.array(fc.tuple(span(80), oneOf('missing', 'wrongKey', 'throws')), { maxLength: 5 }),
  diskFull: fc.option(span(240), { freq: 2 }),
  killAt: fc.option(fc.nat({ max: 300 }), { freq: 2 }),
});

/** Resolves when the process is killed. */
function injectFaults(store, { outages, diskFull, killAt }, tally) {
  const death = Promise.withResolvers();
  let [calls, steps] = [0, 0];
  store.fault = () => {
    const index = calls++;
    const fault = outages.find(([range]) => covers(range, index))?.[1];
    tally.faults += Number(!!fault);
    return fault;
  };
  store.killedNow = () => {
    store.diskFull = !!covers(diskFull, steps);
    if (steps++ !== killAt) return false;
    tally.kills += 1;
    death.resolve();
    return true;
  };
  return death.promise;
}

/** Someone who tries each thing once, and remembers only what the app has told them. */
class Owner {
  hasWallet = false;
  /** A change that was cut short leaves either PIN. */
  pins = [PIN];
  wrongInARow = 0;
  shopsVisited = 0;
  /** Undefined after a change that was cut short. */
  hasSecond = false;

  constructor(private readonly tally) {}

  async live(app, acts) {
    const security = () => app.state().security;
    await app.dispatch(startApp());
    if (security().problem) return;
    if (!security().hasPin) {
      await app.dispatch(choosePin(PIN));
      await app.dispatch(addNamed('Savings'));
      this.hasWallet = true;
    }
    for (const act of acts) {
      if (act !== 'guess' && act !== 'giveIn' && security().locked) await this.givePin(app);
      if (security().problem) return;
      await this[act](app);
    }
  }

  async enter({ dispatch, services }, pin) {
    services.clock.pass(await services.pin.waitLeft());
    const before = this.wrongInARow;
    // A right PIN may reset the count and be killed before it says so.
    if (this.pins.includes(pin)) this.wrongInARow = 0;
    const { right } = await dispatch(submitPin(pin));
    if (!right) this.wrongInARow = before + 1;
    this.tally.verdicts += 1;
    return right;
  }

  async givePin(app) {
    for (const pin of this.pins) if (await this.enter(app, pin)) return void (this.pins = [pin]);
    throw new Error('No PIN that the owner knows is right');
  }

  async guess(app) {
    expect(await this.enter(app, '000000')).toBe(false);
  }

  async pay(app) {
    const { dispatch, state, services } = app;
    const { node } = services.engine;
    const { id: walletId, address } = state().wallets.list[0];
    node.pay(address, xmr(1));
    node.mine(10);
    dispatch(networkAllowed());
    dispatch(syncRequested());
    await jest.advanceTimersByTimeAsync(0);

    const recipients = [{ address: SHOPS[this.shopsVisited++], amount: `${xmr(0.5)}` }];
    await dispatch(preparePayment({ walletId, account: 0, recipients, memo: '' }));
    const [outcome] = await Promise.all([dispatch(confirmPayment()), this.givePin(app)]);
    expect(outcome).toBe('sent');
    this.tally.payments += 1;
  }

  async changePin(app) {
    const approval = app.dispatch(beginPinChange());
    await this.givePin(app);
    const next = `${Number(this.pins[0]) + 1}`;
    this.pins.push(next);
    await (
      await approval
    )(next);
    this.pins = [next];
  }

  /** Puts a second wallet alone behind a second PIN. */
  async hide(app) {
    const { list } = app.state().wallets;
    const { id } = list[1] ?? (await app.dispatch(addNamed('Pocket')));
    const [keep] = await Promise.all([app.dispatch(beginSecondPin([id])), this.givePin(app)]);
    this.hasSecond = undefined;
    await keep(SECOND);
    this.hasSecond = true;
  }

  async unhide(app) {
    if (app.state().pinSets.inner.length === 0) expect(this.hasSecond).not.toBe(true);
    this.hasSecond = undefined;
    await Promise.all([app.dispatch(removeSecondPin()), this.givePin(app)]);
    this.hasSecond = false;
  }

  /** Gives the second PIN, which must neither show the savings nor clear the count. */
  async giveIn(app) {
    await app.dispatch(lockApp());
    const right = await this.enter(app, SECOND);
    expect(right).toBe(this.hasSecond ?? right);
    if (!right) return;
    expect(app.state().wallets.list.map(({ name }) => name)).toEqual(['Pocket']);
    this.tally.secondUnlocks += 1;
    await app.dispatch(lockApp());
  }

  async leave({ services, store }) {
    services.presence.set('background');
    services.presence.set('active');
    await new Promise((resolve) =>
      store.subscribe(() => {
        const { keysOpen, problem } = store.getState().security;
        if (keysOpen || problem) resolve();
      }),
    );
  }
}

async function run(script, tally) {
  const { secureStore } = newPhone();
  const phone = new MemoryPhone();
  const owner = new Owner(tally);
  const launch = () => {
    jest.clearAllTimers();
    secureStore.restart();
    return phone.install({ ...phone.ports, keystore: createDeviceKeystore() });
  };

  for (const life of script) {
    const app = launch();
    const death = injectFaults(secureStore, life, tally);
    await Promise.race([death, owner.live(app, life.acts)]).catch((error) => {
      // All that the user may meet is a message that asks for another try.
      if (!['keystoreBusy', 'storageFailed', 'walletLocked'].includes(error.code)) throw error;
    });
    expect(app.state().security.problem?.code).not.toBe('keysLost');
    for (const { value } of secureStore.stored('pin')) {
      expect(JSON.parse(value).failures).toBeGreaterThanOrEqual(owner.wrongInARow);
    }
  }

  const { hasWallet } = owner;
  const app = launch();
  injectFaults(secureStore, { outages: [] }, tally);
  await app.dispatch(startApp());
  if (hasWallet) expect(app.state().security.hasPin).toBe(true);
  await owner.live(app, ['giveIn', 'pay']);
  expect(app.state().wallets.list[0].name).toBe('Savings');
  expect(app.state().security).toMatchObject({ problem: null, keysOpen: true });
  for (const item of ['syncKey', 'vaultKey', 'pin']) {
    expect(secureStore.stored(item)).toHaveLength(2);
  }
}

test(
  `no wallet is lost and no PIN attempt goes uncounted, in ${RUNS} seeded runs`,
  async () => {
    jest.useFakeTimers();
    const tally = { faults: 0, kills: 0, verdicts: 0, payments: 0, secondUnlocks: 0 };
    const scripts = fc.array(lives, { minLength: 2, maxLength: 4 });
    await fc.assert(
      fc.asyncProperty(scripts, (script) => run(script, tally)),
      { seed: 15, numRuns: RUNS, endOnFailure: true },
    );
    // Or the faults would have missed the work.
    for (const count of Object.values(tally)) expect(count).toBeGreaterThan(RUNS / 4);
    if (process.env.TACIT_RUNS) console.log(tally);
  },
  Math.max(RUNS, 240) * 1000,
);

// The lock on the phone's own biometrics, presence, clock and background services. JavaScript's
// timers never fire here, as in Android's background.
import fc from 'fast-check';

import { deviceBackground } from '../../src/services/background/deviceBackground';
import { deviceBiometrics } from '../../src/services/biometrics/deviceBiometrics';
import { deviceClock } from '../../src/services/clock/deviceClock';
import { createDeviceKeystore } from '../../src/services/keystore/deviceKeystore';
import { devicePresence } from '../../src/services/presence/devicePresence';
import { createStore } from '../../src/store/createStore';
import { requestApproval } from '../../src/store/security/approval';
import { lockApp } from '../../src/store/security/keys';
import { choosePin, enableBiometrics } from '../../src/store/security/securitySettings';
import { submitBiometrics, submitPin } from '../../src/store/security/unlock';
import { startApp } from '../../src/store/startApp';
import { createMemoryPorts, createMemoryServices } from '../support/fakes/createMemoryServices';
import { newPhone } from '../support/fakes/native/platform';
import { addNamed, PIN } from '../support/keyedApp';

const PROMPT_LIMIT_MS = 10_000;
const ERRAND_LIMIT_MS = 120_000;
const PROMPTS = {
  approves: async () => undefined,
  refuses: () => Promise.reject(new Error('User canceled the authentication')),
  neverAnswers: () => new Promise(() => {}),
};

const settle = () => new Promise(setImmediate);

beforeAll(() => jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick'] }));

async function setUp(os = 'android') {
  const phone = newPhone(os);
  const services = createMemoryServices(
    { biometrics: deviceBiometrics, presence: devicePresence, background: deviceBackground },
    { ...createMemoryPorts(), keystore: createDeviceKeystore(), clock: deviceClock },
  );
  const { dispatch, getState } = createStore(services);
  await dispatch(startApp());
  await dispatch(choosePin(PIN));
  expect(await dispatch(enableBiometrics('Enrol'))).toBe(true);
  await dispatch(addNamed('Savings'));
  return {
    phone,
    dispatch,
    security: () => getState().security,
    holdsVaultKey: () => services.vault.seal('id', '').then(Boolean, () => false),
    async prompt(answer) {
      phone.secureStore.prompt = PROMPTS[answer];
      void dispatch(submitBiometrics('Unlock'));
      await settle();
    },
  };
}

describe.each(['android', 'ios'])('on %s', (os) => {
  test('only an approved prompt unlocks', async () => {
    const { dispatch, prompt, security } = await setUp(os);
    await dispatch(lockApp());
    await prompt('refuses');
    expect(security()).toMatchObject({ locked: true, biometrics: true });
    await prompt('approves');
    expect(security()).toMatchObject({ locked: false, keysOpen: true });
  });

  test('a new finger switches biometrics off, and the PIN opens everything', async () => {
    const { phone, dispatch, prompt, security } = await setUp(os);
    await dispatch(lockApp());
    phone.secureStore.loseKey('biometrics');
    await prompt('approves');
    expect(security()).toMatchObject({ locked: true, biometrics: false, biometricsChanged: true });
    await dispatch(submitPin(PIN));
    expect(security().keysOpen).toBe(true);
  });
});

test('P6: a prompt that never answers ends its payment and drops the keys', async () => {
  const { phone, dispatch, prompt, holdsVaultKey } = await setUp();
  const approval = dispatch(requestApproval('pay'));
  await prompt('neverAnswers');
  phone.moveApp('background');
  await settle();
  expect(await holdsVaultKey()).toBe(true);
  phone.pass(PROMPT_LIMIT_MS);
  expect([await approval, await holdsVaultKey()]).toEqual([false, false]);
  await settle();
  expect(phone.running.size).toBe(0);
});

test('in any order of prompts and absences, no key outlasts its limit and the PIN gets in', async () => {
  const events = fc.oneof(
    fc.constantFrom('background', 'active', 'pay', 'pin', ...Object.keys(PROMPTS)),
    fc.constantFrom(500, PROMPT_LIMIT_MS, 60_000, ERRAND_LIMIT_MS),
  );
  const keepsItsLimits = fc.asyncProperty(fc.array(events, { size: 'medium' }), async (script) => {
    const { phone, dispatch, prompt, security, holdsVaultKey } = await setUp();
    let awayMs = 0;
    for (const event of [...script, 'background', PROMPT_LIMIT_MS, 'active']) {
      const isAway = phone.appState === 'background';
      if (typeof event === 'number') {
        phone.pass(event);
        awayMs += isAway ? event : 0;
      } else if (event === 'background' || event === 'active') phone.moveApp(event);
      else if (isAway) continue;
      else if (event === 'pay') void dispatch(requestApproval('pay'));
      else if (event === 'pin') await dispatch(submitPin(PIN));
      else await prompt(event);
      await settle();

      if (event === 'active') {
        if (awayMs >= ERRAND_LIMIT_MS) expect(security().locked).toBe(true);
        awayMs = 0;
      }
      if (awayMs >= PROMPT_LIMIT_MS || security().locked) expect(await holdsVaultKey()).toBe(false);
    }
    await dispatch(submitPin(PIN));
    expect(security()).toMatchObject({ locked: false, keysOpen: true, errands: 0 });
  });
  await fc.assert(keepsItsLimits, { seed: 6, numRuns: 150 });
});

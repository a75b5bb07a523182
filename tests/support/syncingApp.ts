import { createMemoryServices } from './fakes/createMemoryServices';
import { createMemoryEngine } from './fakes/engine/createMemoryEngine';
import type { BuildSettings } from '../../src/config/BuildSettings.types';
import { createStore } from '../../src/store/createStore';
import { networkAllowed } from '../../src/store/network/networkSlice';
import { saveSettings } from '../../src/store/persistence';
import { choosePin } from '../../src/store/security/securitySettings';
import { startApp } from '../../src/store/startApp';
import { addNamed, MemoryPhone, PIN } from './keyedApp';

export const NODE_URL = 'https://maker.test:443';
export const POLL_MS = 20_000;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

/** Lets this much time pass, and all the work that it sets off. */
export const pass = (milliseconds = 0) => jest.advanceTimersByTimeAsync(milliseconds);

/** The store on the in-memory engine and fake timers, with the engine's network calls spied on. */
export function installApp(phone = new MemoryPhone(), settings: Partial<BuildSettings> = {}) {
  const engine = createMemoryEngine(phone.install().services.engine.node, phone.files);
  const config = { scheme: 'tacit', nodeNetwork: 'fakechain', defaultNodeUrl: NODE_URL } as const;
  const services = createMemoryServices(
    { engine, config: { ...config, ...settings } },
    phone.ports,
  );
  const { dispatch, getState } = createStore(services);
  return {
    phone,
    services,
    dispatch,
    getState,
    node: engine.node,
    setNetwork: jest.spyOn(engine, 'setNetwork'),
    probeNode: jest.spyOn(engine, 'probeNode'),
    sync: jest.spyOn(engine, 'sync'),
  };
}

export type SyncingApp = ReturnType<typeof installApp>;

/** Takes the app through its first run, to a wallet and leave to connect. */
export async function setUp(app: SyncingApp = installApp()) {
  await app.dispatch(startApp());
  await app.dispatch(choosePin(PIN));
  const wallet = await app.dispatch(addNamed('Main'));
  app.dispatch(networkAllowed());
  await app.dispatch(saveSettings());
  await pass();
  return { ...app, walletId: wallet.id };
}

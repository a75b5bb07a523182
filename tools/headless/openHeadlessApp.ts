import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import {
  openNodePort,
  type NodeEngineOptions,
} from '../../modules/wallet-engine/node/openNodeEngine';
import { createEngineClient } from '../../modules/wallet-engine/src/createEngineClient';
import type { BuildSettings } from '../../src/config/BuildSettings.types';
import { createSeed } from '../../src/monero/seed/deriveSeed';
import { POLYSEED_ENTROPY_BYTES } from '../../src/monero/seed/polyseed';
import type { Seed } from '../../src/monero/seed/Seed';
import { systemClock } from '../../src/services/clock/Clock';
import {
  createMemoryPorts,
  createMemoryServices,
} from '../../tests/support/fakes/createMemoryServices';
import { createPriceSource } from '../../src/services/prices/createPriceSource';
import { createNameResolver } from '../../src/services/resolver/createNameResolver';
import { createStore } from '../../src/store/createStore';
import { networkAllowed } from '../../src/store/network/networkSlice';
import { saveSettings } from '../../src/store/persistence';
import { choosePin } from '../../src/store/security/securitySettings';
import { submitPin } from '../../src/store/security/unlock';
import { startApp } from '../../src/store/startApp';
import { endSync } from '../../src/store/sync/syncLoop';
import type { RootState } from '../../src/store/types';
import { addWallet } from '../../src/store/wallets/manageWallets';
import { openWallets } from '../../src/store/wallets/openWallets';
import { REGTEST_SETTINGS } from '../chain/regtestSettings';
import { waitFor } from '../support/waitFor';
import { openProfileStorage } from './openProfileStorage';

export const HEADLESS_PIN = '135790';

export interface HeadlessOptions extends Pick<NodeEngineOptions, 'network'> {
  /** The phone's storage. Open the same one again to restart the app. */
  directory: string;
  nodeUrl: string;
  config?: Partial<BuildSettings>;
  /** Leaves the app as it starts: with no PIN, or locked. */
  locked?: boolean;
}

export type HeadlessApp = Awaited<ReturnType<typeof openHeadlessApp>>;

/** The app's own store and services on the real engine and a regtest node, with no screens. */
export async function openHeadlessApp({
  directory,
  nodeUrl,
  network,
  ...options
}: HeadlessOptions) {
  mkdirSync(directory, { recursive: true });
  const storage = openProfileStorage(directory);
  const port = await openNodePort({
    directory: join(directory, 'wallets'),
    regtest: true,
    network,
  });
  let isStopped = false;
  const engine = createEngineClient({ ...port, send: (json) => isStopped || port.send(json) });
  const scans = new Set<Promise<void>>();
  const { sync } = engine;
  engine.sync = (params) => {
    const scan = sync(params).finally(() => scans.delete(scan));
    scans.add(scan);
    return scan;
  };
  const config: BuildSettings = {
    ...REGTEST_SETTINGS,
    pollMs: 250,
    defaultNodeUrl: nodeUrl,
    ...options.config,
  };
  const services = createMemoryServices(
    {
      engine,
      config,
      prices: createPriceSource(engine),
      resolver: createNameResolver(engine, () => []),
    },
    { ...createMemoryPorts(), ...storage.ports, clock: systemClock },
  );
  const store = createStore(services);
  const { dispatch, getState } = store;

  /** Resolves to the first truthy thing that `select` gives. */
  const until = <Value>(select: (state: RootState) => Value, timeoutMs?: number) =>
    waitFor(() => select(getState()), { timeoutMs, intervalMs: 10, what: `${select}` });

  /** Chooses the PIN the first time. */
  async function unlock(): Promise<void> {
    if (getState().security.hasPin) await dispatch(submitPin(HEADLESS_PIN));
    else await dispatch(choosePin(HEADLESS_PIN));
    dispatch(networkAllowed());
    await dispatch(saveSettings());
    await dispatch(openWallets());
  }

  await dispatch(startApp());
  if (!options.locked) await unlock();

  return {
    store,
    services,
    dispatch,
    getState,
    until,
    unlock,
    /** Resolves when the scans that are now under way have ended, well or not. */
    scansEnded: () => Promise.allSettled(scans),
    /** A new wallet, unless a seed is given. */
    async addWallet({
      name = 'Wallet',
      seed,
      restoreHeight = 0,
    }: { name?: string; seed?: Seed; restoreHeight?: number } = {}) {
      const chosen =
        seed ??
        (await createSeed(
          await services.random.bytes(POLYSEED_ENTROPY_BYTES),
          Date.now() / 1000,
          services.engine,
        ));
      return dispatch(addWallet({ name, seed: chosen, restoreHeight, startCheck: 'done' }));
    },
    /** Enters the PIN when this work asks for it, as in `approve(dispatch(confirmPayment()))`. */
    async approve<Result>(work: Promise<Result>): Promise<Result> {
      let isDone = false;
      void work.catch(() => undefined).then(() => (isDone = true));
      await until((state) => isDone || state.security.approval);
      if (!isDone) await dispatch(submitPin(HEADLESS_PIN));
      return work;
    },
    /** Work that is under way hangs for good, as if the process had ended. */
    async stop(): Promise<void> {
      if (isStopped) return;
      await dispatch(endSync());
      isStopped = true;
      storage.close();
      port.close();
    },
  };
}

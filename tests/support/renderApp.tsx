import { act, render } from '@testing-library/react-native';
import { ExpoRoot, router } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import type { ReactElement } from 'react';
import { AppProviders } from '../../src/screens/shell/AppProviders';
import { AppShell } from '../../src/screens/shell/AppShell';
import { ScreenStack } from '../../src/screens/shell/ScreenStack';
import { followLanguage } from '../../src/followLanguage';
import { createSeed } from '../../src/monero/seed/deriveSeed';
import { createMemoryServices } from './fakes/createMemoryServices';
import { createStore } from '../../src/store/createStore';
import { selectHead } from '../../src/store/ledger/ledgerSelectors';
import { networkAllowed } from '../../src/store/network/networkSlice';
import { choosePin } from '../../src/store/security/securitySettings';
import { startApp } from '../../src/store/startApp';
import { endSync } from '../../src/store/sync/syncLoop';
import { selectIsSynced } from '../../src/store/sync/syncSelectors';
import { syncRequested } from '../../src/store/sync/syncSlice';
import { addWallet } from '../../src/store/wallets/manageWallets';
import { waitFor } from '../../tools/support/waitFor';

export const PIN = '402817';

const running: TestApp[] = [];
afterEach(() =>
  act(() => Promise.all(running.splice(0).map(({ store }) => store.dispatch(endSync())))),
);

export type TestApp = Awaited<ReturnType<typeof startTestApp>>;

/** The real store on the in-memory services, started and not yet drawn. */
export async function startTestApp(services = createMemoryServices()) {
  const store = createStore(services);
  followLanguage(store);
  const { node } = services.engine;
  const isSynced = (walletId: string) =>
    selectIsSynced(store.getState(), walletId) &&
    selectHead(store.getState(), walletId).height === node.height;

  const app = {
    store,
    services,
    node,
    /** Waits until every wallet has seen what the node holds now. */
    async sync() {
      store.dispatch(syncRequested());
      await waitFor(() => store.getState().wallets.list.every(({ id }) => isSynced(id)));
    },
    /** Adds a wallet with one spendable coin for each amount, and makes it the active one. */
    async addWallet(name: string, ...amounts: bigint[]) {
      if (!store.getState().security.hasPin) await store.dispatch(choosePin(PIN));
      const seed = await createSeed(await services.random.bytes(19), Date.now(), services.engine);
      const wallet = await store.dispatch(
        addWallet({ name, seed, restoreHeight: 0, startCheck: 'done' }),
      );
      if (amounts.length > 0) node.fund(wallet.address, ...amounts);
      store.dispatch(networkAllowed());
      await app.sync();
      return wallet;
    },
  };
  running.push(app);
  await store.dispatch(startApp());
  return app;
}

/** Draws the app's own routes, and goes to `route`. `overrides` adds or replaces route files. */
export async function renderApp({ store }: TestApp, route = '/', overrides = {}) {
  const Layout = () => (
    <AppProviders store={store}>
      <AppShell>
        <ScreenStack />
      </AppShell>
    </AppProviders>
  );
  const context = getMockContext({
    appDir: './src/app',
    overrides: { _layout: Layout, ...overrides },
  });
  // The store syncs by itself, so updates come outside `act`, and tests wait for what they expect.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  // Not renderRouter, which would put the store's work on fake timers.
  await render(<ExpoRoot context={context} location="/" />);
  if (route !== '/') await act(async () => router.navigate(route));
}

/** Draws one element as a screen of the app. */
export function renderScreen(app: TestApp, element: ReactElement) {
  return renderApp(app, '/tested', { tested: () => element });
}

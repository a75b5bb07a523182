import { act, fireEvent, screen } from '@testing-library/react-native';

import { renderApp, startTestApp } from '../../../tests/support/renderApp';
import { ROUTES } from '../../constants/routes';
import { describeProblem } from '../../i18n/describeProblem';
import { WalletError, type ErrorCode } from '../../monero/WalletError';
import { saveNode } from '../../store/network/editNetwork';
import { syncRequested } from '../../store/sync/syncSlice';

const OWN = { url: 'https://own.test:18089', login: { username: 'ann', password: 'sesame' } };

const press = async (name: string | RegExp, role = 'button') =>
  fireEvent.press(await screen.findByRole(role, { name }));
const type = async (label: string, text: string) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);

async function openOwnNode() {
  const app = await startTestApp();
  await app.store.dispatch(saveNode(OWN));
  await renderApp(app, ROUTES.nodes);
  await press(/^Options for own\.test/);
  return app;
}

test('an edit starts from the saved node, and Test asks what the form now holds', async () => {
  const app = await openOwnNode();
  const probeNode = jest.spyOn(app.services.engine, 'probeNode');
  await type('Port', '443');
  await press('Test');
  await screen.findByText(/^The node works/);
  expect(probeNode).toHaveBeenLastCalledWith({ node: { ...OWN, url: 'https://own.test:443' } });

  await type('Password', 'other');
  expect(screen.queryByText(/^The node works/)).toBeNull();
  await press('Save');
  expect(await screen.findByRole('radio', { name: /Port 443/ })).toBeChecked();
});

test('typed text is not dropped without a question', async () => {
  await openOwnNode();
  await type('Address', 'https://other.test');
  await press('Close');
  await press('Keep editing');
  expect(screen.getByLabelText('Address')).toHaveDisplayValue('https://other.test');
});

test('deleting the node in use says where the app goes next', async () => {
  const app = await openOwnNode();
  await press('Delete node');
  await screen.findByText(/switch to the default node/);
  await press('Delete');
  expect(app.store.getState().network).toMatchObject({ customNodes: [], selectedUrl: null });
});

test('Tor goes on even with a mistake in its fields, which is then named', async () => {
  const app = await startTestApp();
  await renderApp(app, ROUTES.tor);
  await type('Proxy host', 'proxy.example.org');
  await press(/Use Tor/, 'switch');
  await screen.findByText(/^Enter the proxy's IP address/);
  expect(app.store.getState().network).toMatchObject({
    torEnabled: true,
    proxy: { host: '127.0.0.1' },
  });
});

test('each fault has its own banner on Home, with a way out', async () => {
  const app = await startTestApp();
  await app.addWallet('Main');
  await renderApp(app);
  const ways: [ErrorCode, string][] = [
    ['nodeUnreachable', 'Switch node'],
    ['nodeStalled', 'Switch node'],
    ['nodeLogin', 'Switch node'],
    ['nodeSyncing', 'Switch node'],
    ['nodeBehind', 'Switch node'],
    ['nodeCertificate', 'Switch node'],
    ['nodeStale', 'Switch node'],
    ['onionNeedsTor', 'Switch node'],
    ['proxyUnreachable', 'Tor settings'],
    ['proxyTimedOut', 'Tor settings'],
  ];
  for (const [code, name] of ways) {
    app.node.fault = code;
    await act(() => void app.store.dispatch(syncRequested()));
    await screen.findByText(describeProblem({ code }));
    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  }
  expect(new Set(ways.map(([code]) => describeProblem({ code }))).size).toBe(ways.length);
});

test('F6: an unknown fork asks for an update, and offers no other node', async () => {
  const app = await startTestApp();
  await app.addWallet('Main');
  await renderApp(app);
  app.node.status.forkUnknown = true;
  await act(() => void app.store.dispatch(syncRequested()));
  await screen.findByText(/Update the app.*funds are safe/);
  expect(screen.queryByRole('button', { name: 'Switch node' })).toBeNull();
});

test('F9: a certificate goes unchecked only once an accepted one has changed, and is marked so', async () => {
  const app = await openOwnNode();
  const { engine } = app.services;
  const { probeNode } = engine;
  let current = 'aa';
  engine.probeNode = async (params) => {
    if ([current, 'any'].includes(params.node?.fingerprint)) return probeNode(params);
    throw new WalletError('nodeCertificate', { fingerprint: current });
  };
  const UNCHECKED = 'Encrypted, identity not checked';
  await press('Test');
  await screen.findByText('No authority vouches for this certificate');
  expect(screen.queryByRole('button', { name: UNCHECKED })).toBeNull();
  await press('Trust this certificate');
  await screen.findByText(/^The node works/);

  current = 'bb';
  await press('Test');
  await press(UNCHECKED);
  await screen.findByText(/^The node works/);
  expect(
    screen.getByText(new RegExp(`Port 18089 · ${UNCHECKED}`), { includeHiddenElements: true }),
  ).toBeOnTheScreen();

  await press('Check its identity again');
  expect(app.store.getState().network.fingerprints).toEqual({});
});

import { createEngineClient } from '../../modules/wallet-engine/src/createEngineClient';
import { openNodePort } from '../../modules/wallet-engine/node/openNodeEngine';
import { createMemoryPorts, createMemoryServices } from '../support/fakes/createMemoryServices';
import { runBackgroundSync } from '../../src/store/background/runBackgroundSync';
import { createStore } from '../../src/store/createStore';
import { selectBalance } from '../../src/store/ledger/ledgerSelectors';
import { changeAndSave } from '../../src/store/network/editNetwork';
import { proxyChosen, torSwitched } from '../../src/store/network/networkSlice';
import { selectIsSynced } from '../../src/store/sync/syncSelectors';
import { startChain } from '../../tools/chain/Chain';
import { REGTEST_SETTINGS } from '../../tools/chain/regtestSettings';
import { openHeadlessApp } from '../../tools/headless/openHeadlessApp';
import { openProfileStorage } from '../../tools/headless/openProfileStorage';
import { startSocksProxy } from '../../tools/network/socksProxy';
import { temporaryDirectory } from '../../tools/support/temporaryDirectory';
import { stoppedAfterEach } from '../support/networkEngine';

const AMOUNT = 1_500_000_000_000n;
const keep = stoppedAfterEach();

/** As iOS starts the task on a locked phone: no screen, and a keystore that gives the sync key alone. */
async function runFromColdStart(directory: string, defaultNodeUrl: string) {
  const storage = openProfileStorage(directory);
  const itemsRead: string[] = [];
  const keystore = {
    ...storage.ports.keystore,
    get(item: string) {
      itemsRead.push(item);
      if (item !== 'syncKey') throw new Error('The phone is locked');
      return storage.ports.keystore.get(item);
    },
  };
  const port = await openNodePort({ directory: `${directory}/wallets`, regtest: true });
  const services = createMemoryServices(
    { engine: createEngineClient(port), config: { ...REGTEST_SETTINGS, defaultNodeUrl } },
    { ...createMemoryPorts(), ...storage.ports, keystore },
  );
  services.presence.set('background');
  const store = createStore(services);

  const succeeded = await store.dispatch(runBackgroundSync(new Promise(() => {})));
  const state = store.getState();
  storage.close();
  port.close();
  return { succeeded, itemsRead, state };
}

test('a cold start finds a payment through Tor without the vault key, and it is there after unlock', async () => {
  const chain = await keep(startChain());
  const proxy = await keep(startSocksProxy());
  const directory = temporaryDirectory('app');
  // Only the proxy can resolve this name.
  const nodeUrl = `http://node.test:${chain.port}`;

  const first = await openHeadlessApp({ directory, nodeUrl });
  first.dispatch(proxyChosen(proxy.address));
  await first.dispatch(changeAndSave(torSwitched(true)));
  const wallet = await first.addWallet();
  await first.until((state) => selectIsSynced(state, wallet.id));
  await first.stop();

  await chain.fund(wallet.address, AMOUNT);
  const { succeeded, itemsRead, state } = await runFromColdStart(directory, nodeUrl);
  expect({ succeeded, itemsRead }).toEqual({ succeeded: true, itemsRead: ['syncKey'] });
  expect(selectBalance(state, wallet.id).total).toBe(0n);

  // With no node left to ask, the payment can only come from the background run.
  await chain.stopNode();
  const app = await keep(openHeadlessApp({ directory, nodeUrl }));
  expect(await app.until((later) => selectBalance(later, wallet.id).total)).toBe(AMOUNT);
});

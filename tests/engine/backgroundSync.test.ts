import { createEngineClient } from '../../modules/wallet-engine/src/createEngineClient';
import { openNodePort } from '../../modules/wallet-engine/node/openNodeEngine';
import { createMemoryPorts, createMemoryServices } from '../support/fakes/createMemoryServices';
import { runBackgroundSync } from '../../src/store/background/runBackgroundSync';
import { createStore } from '../../src/store/createStore';
import { changeAndSave } from '../../src/store/network/editNetwork';
import { proxyChosen, torSwitched } from '../../src/store/network/networkSlice';
import { announcingSwitched } from '../../src/store/sync/backgroundSlice';
import { startChain } from '../../tools/chain/Chain';
import { REGTEST_SETTINGS } from '../../tools/chain/regtestSettings';
import { figuresOf } from '../../tools/headless/ledgerVerbs';
import { openDriver } from '../../tools/headless/openDriver';
import { openProfileStorage } from '../../tools/headless/openProfileStorage';
import { startSocksProxy } from '../../tools/network/socksProxy';
import { temporaryDirectory } from '../../tools/support/temporaryDirectory';
import { waitFor } from '../../tools/support/waitFor';
import { randomSpendKey } from '../support/engineWallet';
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
  return { succeeded, itemsRead, state, shown: services.notifier.shown };
}

test('a cold start finds a payment through Tor without the vault key, and it is there after unlock', async () => {
  const chain = await keep(startChain());
  const proxy = await keep(startSocksProxy());
  const directory = temporaryDirectory('app');
  // Only the proxy can resolve this name.
  const nodeUrl = `http://node.test:${chain.port}`;

  const first = await openDriver({ directory, nodeUrl });
  first.app.dispatch(proxyChosen(proxy.address));
  await first.app.dispatch(changeAndSave(torSwitched(true)));
  const id = await first.create();
  await first.syncTo(await chain.height());
  const { address } = first.figures(id);
  await first.stop();

  await chain.fund(address, AMOUNT);
  const { succeeded, itemsRead, state } = await runFromColdStart(directory, nodeUrl);
  expect({ succeeded, itemsRead }).toEqual({ succeeded: true, itemsRead: ['syncKey'] });
  expect(figuresOf(state, id).balance).toBe(0n);

  // With no node left to ask, the payment can only come from the background run.
  await chain.stopNode();
  const driver = await keep(openDriver({ directory, nodeUrl }));
  expect(await waitFor(() => driver.figures(id).balance)).toBe(AMOUNT);
});

test('a payment is told once, and the change of a spend from another phone never', async () => {
  const chain = await keep(startChain());
  const [directory, spendKey] = [temporaryDirectory('app'), randomSpendKey()];
  const first = await openDriver({ directory, nodeUrl: chain.url });
  await first.app.dispatch(changeAndSave(announcingSwitched(true)));
  const { address } = first.figures(await first.addSpendKey(spendKey));
  await chain.fund(address, AMOUNT);
  await first.syncTo(await chain.height());
  await first.stop();
  const other = await keep(
    openDriver({ directory: temporaryDirectory('other'), nodeUrl: chain.url }),
  );
  const id = await other.addSpendKey(spendKey);
  const stranger = other.figures(await other.create()).address;
  const told = async () => (await runFromColdStart(directory, chain.url)).shown.length;

  // First a coin whose key image the locked phone has, and then its change, whose image it lacks.
  for (let spends = 0; spends < 2; spends++) {
    await other.syncTo(await chain.height());
    const { txid } = await other.review(id, { to: [{ address: stranger, amount: AMOUNT / 5n }] });
    expect(await other.confirm()).toBe('sent');
    await waitFor(async () => (await chain.pool()).includes(txid));
    expect(await told()).toBe(0);
    await chain.mine(10);
    expect(await told()).toBe(0);
  }

  await chain.fund(await other.newAddress(id), AMOUNT);
  expect([await told(), await told()]).toEqual([1, 0]);
});

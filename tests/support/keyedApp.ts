import { createHash } from 'node:crypto';

import { reduceToKey } from '../../src/monero/keys';
import type { Seed } from '../../src/monero/seed/Seed';
import { createMemoryPorts, createMemoryServices } from './fakes/createMemoryServices';
import { createMemoryEngine } from './fakes/engine/createMemoryEngine';
import { FakeNode } from './fakes/engine/FakeNode';
import { type AppStore, createStore } from '../../src/store/createStore';
import { loadLedgers } from '../../src/store/ledger/settleWallet';
import { choosePin } from '../../src/store/security/securitySettings';
import { submitPin } from '../../src/store/security/unlock';
import { startApp } from '../../src/store/startApp';
import { addWallet } from '../../src/store/wallets/manageWallets';
import { openWallets } from '../../src/store/wallets/openWallets';

export const PIN = '739154';

/** A seed that the store can keep. Its words are made up and do not derive its key. */
export function seedNamed(name: string): Seed {
  const spendKey = Buffer.from(reduceToKey(createHash('sha256').update(name).digest()));
  return {
    type: 'words25',
    scheme: 'monero',
    words: ['words', 'of', name],
    passphrase: '',
    derivation: null,
    spendKey: spendKey.toString('hex'),
  };
}

export const addNamed = (name: string) =>
  addWallet({ name, seed: seedNamed(name), restoreHeight: 0, startCheck: 'done' });

export async function unlock(store: AppStore, pin = PIN) {
  const verdict = await store.dispatch(submitPin(pin));
  await store.dispatch(openWallets());
  return verdict.right;
}

/** Gives the PIN to the approval that `asking` has just requested. */
export async function approved<Result>(store: AppStore, asking: Promise<Result>, pin = PIN) {
  if (!store.getState().security.approval) throw new Error('No approval was asked for');
  return (await Promise.all([asking, store.dispatch(submitPin(pin))]))[0];
}

/** What outlives the app's process. Each `launch` is a cold start. */
export class MemoryPhone {
  readonly ports = createMemoryPorts();
  private readonly lasting = createMemoryServices();
  readonly biometrics = this.lasting.biometrics;
  readonly files = this.lasting.engine.files;

  /** Hand it another phone's node to put both on one chain. */
  constructor(private readonly node = new FakeNode()) {}

  /** The app, not yet started. */
  install(ports = this.ports) {
    const engine = createMemoryEngine(this.node, this.files);
    const services = createMemoryServices({ engine, biometrics: this.biometrics }, ports);
    const store = createStore(services);
    return { services, store, dispatch: store.dispatch, state: store.getState };
  }

  async launch() {
    const app = this.install();
    await app.dispatch(startApp());
    await app.dispatch(openWallets());
    return app;
  }

  /** A first run, which leaves the app unlocked with these wallets. */
  async setUp(...names: string[]) {
    const app = await this.launch();
    await app.dispatch(choosePin(PIN));
    const wallets = [];
    for (const name of names) wallets.push(await app.dispatch(addNamed(name)));
    await app.dispatch(loadLedgers());
    return { ...app, ids: wallets.map(({ id }) => id) };
  }

  async rows() {
    const [rows] = await this.ports.database.run([{ sql: 'SELECT * FROM records', params: [] }]);
    return rows;
  }

  /** Everything stored, for telling that nothing was overwritten. */
  async stored() {
    const { keystore, keyValue } = this.ports;
    return JSON.stringify([await this.rows(), [...keystore.items], [...keyValue.items]]);
  }
}

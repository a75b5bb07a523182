import { MemoryPhone } from '../../../tests/support/keyedApp';
import { expectWhole, KEY_OPERATIONS } from '../../../tests/support/keyOperations';
import { saveSettings } from '../persistence';

/** Freezes the app at its nth write: that one and every later one never happen. */
function killAtWrite(phone, app, last) {
  const killed = Promise.withResolvers();
  const { keystore, keyValue, database } = phone.ports;
  const writers = [
    [keystore, 'set', 'remove'],
    [keyValue, 'setItem', 'removeItem'],
    [database, 'run'],
    [app.services.engine, 'createWallet', 'deleteWallet'],
  ];
  let writes = 0;
  for (const [port, ...methods] of writers) {
    for (const method of methods) {
      const real = port[method];
      port[method] = (...values) => {
        const reads = method === 'run' && values[0][0].sql.startsWith('SELECT');
        if (reads || ++writes < last) return real(...values);
        killed.resolve(true);
        return new Promise(() => {});
      };
    }
  }
  return killed.promise;
}

test.each(Object.entries(KEY_OPERATIONS))(
  'a kill at any write of "%s"',
  async (_name, operation) => {
    let kills = 0;
    for (let killed = true; killed; kills += Number(killed)) {
      const phone = new MemoryPhone();
      const { keystore, keyValue, database } = phone.ports;
      // The next launch gets ports of its own, on the same storage, so the dead app stays frozen.
      const fresh = {
        keystore: { ...keystore },
        keyValue: { ...keyValue },
        database: { ...database },
      };
      const app = await (operation.before.length
        ? phone.setUp(...operation.before)
        : phone.launch());
      await app.dispatch(saveSettings());

      const death = killAtWrite(phone, app, kills + 1);
      killed = await Promise.race([death, operation.run(app.store).then(() => false)]);
      const shown = app.state().wallets.list.map(({ name }) => name);

      Object.assign(phone.ports, fresh);
      const names = await expectWhole(await phone.launch(), operation);
      // C7: whatever the app had listed was stored by then.
      expect(names).toEqual(killed ? shown : operation.after);
    }
    expect(kills).toBeGreaterThan(1);
  },
);

import { importBackup } from '../../src/store/backup/importBackup';
import { makeBackup } from '../../src/store/backup/makeBackup';
import { readHistory } from '../../src/store/history/readHistory';
import { submitPin } from '../../src/store/security/unlock';
import { withVerbs } from './fundedApp';
import { MemoryPhone, PIN } from './keyedApp';
import { installApp, pass, setUp } from './syncingApp';

/** Adds the verbs of a backup to an app of `fundedApp.ts`. */
export function withBackups(app) {
  const { dispatch, services } = app;
  return {
    ...app,
    async backUp() {
      await Promise.all([dispatch(makeBackup()), dispatch(submitPin(PIN))]);
      return services.files.shared.bytes;
    },
    async take(bytes) {
      const outcome = await dispatch(importBackup(bytes));
      await pass();
      return outcome;
    },
    row: async (txid, walletId = app.walletId) =>
      (await dispatch(readHistory(walletId))).find((row) => row.txid === txid),
  };
}

/** Another phone on the same node and clock, on which the first one's wallet "Main" is restored. */
export async function secondPhone({ node, phone }) {
  const second = new MemoryPhone(node);
  phone.ports.clock.pass(1000);
  second.ports.clock = phone.ports.clock;
  return withBackups(withVerbs(await setUp(installApp(second))));
}

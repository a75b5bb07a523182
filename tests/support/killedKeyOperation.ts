import { watch } from 'node:fs';
import { join } from 'node:path';

import { openHeadlessApp } from '../../tools/headless/openHeadlessApp';
import { unlock } from './keyedApp';
import { KEY_OPERATIONS } from './keyOperations';

// Runs one operation, and kills its own process at the nth step. Exits with 0 if there are fewer.
const [directory, name, last] = process.argv.slice(2);

let steps = 0;
function step() {
  if (++steps === Number(last)) process.kill(process.pid, 'SIGKILL');
}

async function main() {
  const nodeUrl = 'http://127.0.0.1:1';
  const { store, services } = await openHeadlessApp({ directory, nodeUrl, locked: true });
  if (store.getState().security.locked) await unlock(store);

  const { vault, pin, records, engine } = services;
  for (const [service, ...methods] of [
    [vault, 'renew', 'destroy'],
    [pin, 'set', 'clear'],
    [records, 'write', 'eraseWallet', 'eraseAll'],
    [engine, 'createWallet', 'deleteWallet'],
  ]) {
    for (const method of methods) {
      const real = service[method];
      service[method] = (...values) => real(...values).finally(step);
    }
  }
  // A folder that appears or goes is a step too: the engine is then in the midst of its files.
  watch(join(directory, 'wallets'), step);

  await KEY_OPERATIONS[name].run(store);
  process.exit(0);
}

void main();

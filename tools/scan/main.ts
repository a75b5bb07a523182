import { constants } from 'node:os';
import { text } from 'node:stream/consumers';
import { openNodeEngine } from '../../modules/wallet-engine/node/openNodeEngine';
import { describeProblem } from '../../src/i18n/describeProblem';
import { WalletError } from '../../src/monero/WalletError';
import { systemClock } from '../../src/services/clock/Clock';
import {
  createMemoryPorts,
  createMemoryServices,
} from '../../tests/support/fakes/createMemoryServices';
import { createStore } from '../../src/store/createStore';
import { choosePin } from '../../src/store/security/securitySettings';
import { startApp } from '../../src/store/startApp';
import { REGTEST_SETTINGS } from '../chain/regtestSettings';
import { HEADLESS_PIN } from '../headless/openHeadlessApp';
import { runCommand } from '../support/runCommand';
import { removeDirectory, temporaryDirectory } from '../support/temporaryDirectory';
import { parseScanOptions, USAGE } from './scanOptions';
import { scanWallets } from './scanWallets';

runCommand(async () => {
  const options = parseScanOptions(process.argv.slice(2));
  if (options.help) return console.log(USAGE);
  if (process.stdin.isTTY) console.error('Enter one wallet per line, then Ctrl-D.');
  const texts = (await text(process.stdin)).split(/\r\n?|\n/).filter((line) => line.trim());
  if (texts.length === 0) throw new Error(`No seed phrase was given.\n\n${USAGE}`);

  // Only the engine's files touch the disk, under random passwords that stay in memory.
  const directory = temporaryDirectory('scan');
  process.on('exit', () => removeDirectory(directory));
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP'] as const) {
    process.on(signal, () => process.exit(128 + constants.signals[signal]));
  }
  const engine = await openNodeEngine({ directory, regtest: options.regtest });
  process.prependListener('exit', engine.close);

  const config = options.regtest
    ? REGTEST_SETTINGS
    : { scheme: 'tacit', nodeNetwork: 'mainnet' as const };
  const store = createStore(
    createMemoryServices({ engine, config }, { ...createMemoryPorts(), clock: systemClock }),
  );
  await store.dispatch(startApp());
  await store.dispatch(choosePin(HEADLESS_PIN));

  const lines = await scanWallets(store, texts, options).catch((error: unknown) => {
    console.error(error instanceof WalletError ? describeProblem(error) : error);
    process.exit(1);
  });
  const output = lines.map((line) => `${JSON.stringify(line)}\n`).join('');
  // The sync loop's timers would keep the process alive.
  process.stdout.write(output, () => process.exit(lines.some((line) => 'error' in line) ? 1 : 0));
});

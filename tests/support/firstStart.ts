// Starts and unlocks a copy of 0.1.0's profile, in a process that a test kills.
import { openDriver } from '../../tools/headless/openDriver';
import { waitFor } from '../../tools/support/waitFor';
import shown from '../fixtures/0.1.0/shown.json';

async function main(directory: string, nodeUrl: string) {
  const driver = await openDriver({ directory, nodeUrl });
  await driver.sync();
  for (const { id, balance } of shown.wallets) {
    await waitFor(async () => (await driver.read(id)).balance === BigInt(balance));
  }
  await driver.stop();
  process.exit(0);
}

void main(process.argv[2], process.argv[3]);

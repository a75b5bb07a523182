// Pays from a profile's first wallet, in a process that a test traces.
import { openDriver } from '../../tools/headless/openDriver';

async function main([directory, nodeUrl, address, amount]: string[]) {
  const driver = await openDriver({ directory, nodeUrl });
  await driver.sync();
  const [{ id }] = await driver.wallets();
  await driver.review(id, { to: [{ address, amount: BigInt(amount) }] });
  const outcome = await driver.confirm();
  await driver.stop();
  process.exit(outcome === 'sent' ? 0 : 1);
}

void main(process.argv.slice(2));

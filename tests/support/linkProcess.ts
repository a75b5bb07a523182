// Funds, claims or reclaims a link, and is killed at the given step of Confirm.
import { openDriver } from '../../tools/headless/openDriver';
import { watchConfirmSteps } from './killPoints';

async function run({ directory, nodeUrl, height, walletId, job, argument, killAt }) {
  const driver = await openDriver({ directory, nodeUrl });
  await driver.syncTo(height);
  if (job === 'fund') await driver.reviewLink(walletId, BigInt(argument.amount), argument.memo);
  if (job === 'reclaim') await driver.reviewReclaim(argument);
  if (job === 'claim') await driver.reviewClaim(walletId, argument);

  watchConfirmSteps(driver)(killAt);
  await driver.confirm();
  process.exit(1);
}

void run(JSON.parse(process.argv[2]));

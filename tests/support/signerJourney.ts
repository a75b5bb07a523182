// All that a signer does and all that could make it connect, run by leak.test.ts under strace.
import { runBackgroundSync } from '../../src/store/background/runBackgroundSync';
import { resolveRecipient } from '../../src/store/names/resolveRecipient';
import { networkAllowed } from '../../src/store/network/networkSlice';
import { testNode } from '../../src/store/sync/checkNode';
import { type DriverOptions, openDriver } from '../../tools/headless/openDriver';

export interface SignerPlan extends DriverOptions {
  spendKey: string;
  request: string;
}

async function travel({ spendKey, request, ...options }: SignerPlan): Promise<void> {
  let driver = await openDriver({ ...options, locked: true });
  driver.becomeSigner();
  await driver.unlock();
  await driver.watchCode(await driver.addSpendKey(spendKey));
  await driver.create();
  await driver.stop();

  driver = await openDriver(options);
  const { dispatch } = driver.app;
  dispatch(networkAllowed());
  if (!(await driver.answer(request))) throw new Error('Nothing was signed');
  const tries = await Promise.allSettled([
    dispatch(testNode({ url: options.nodeUrl })),
    dispatch(resolveRecipient('pay@signed.example')),
    driver.app.services.prices.latest(`${options.config?.priceUrl}`, 'USD'),
  ]);
  if (tries.slice(1).some(({ status }) => status === 'fulfilled'))
    throw new Error('It had an answer');
  await dispatch(runBackgroundSync(new Promise(() => {})));
  await driver.stop();
}

void travel(JSON.parse(process.argv[2] ?? '')).then(() => process.exit(0));

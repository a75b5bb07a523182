// What `npm test` tries briefly, and `npm run check:field` at length.
import { startBalancer } from '../../tools/field/balancer';
import { openDriver } from '../../tools/headless/openDriver';
import { temporaryDirectory } from '../../tools/support/temporaryDirectory';
import { xmr } from './xmr';

/** One node gets each block a poll late, while a wallet is paid, restarts and follows the tip. */
export async function followLaggingBalancer(blocks: number): Promise<void> {
  const balancer = await startBalancer();
  const { chain } = balancer.leader;
  const options = {
    directory: temporaryDirectory('app'),
    nodeUrl: balancer.url,
    network: balancer.engineOptions,
  };
  let driver = await openDriver(options);
  try {
    const id = await driver.create();
    const problems = new Set();
    const watch = () => driver.app.store.subscribe(() => problems.add(driver.figures(id).problem));
    watch();
    await chain.pay(driver.figures(id).address, xmr('1'));
    for (let mined = 1; mined <= blocks; mined++) {
      await chain.mine();
      await driver.sync();
      if (mined === Math.floor(blocks / 2)) {
        await driver.stop();
        driver = await openDriver(options);
        watch();
      }
      await driver.sync();
      await balancer.catchUp();
    }
    await driver.sync();
    expect(driver.figures(id)).toMatchObject({ height: await chain.height(), balance: xmr('1') });
    expect([...problems]).toEqual([null]);
    expect([balancer.scoredRequests(), await balancer.bans()]).toEqual([0, []]);
  } finally {
    await driver.stop();
    await balancer.stop();
  }
}

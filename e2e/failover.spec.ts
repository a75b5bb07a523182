import { EVERYTHING, answerStatus } from '../tools/chain/faults';
import { startRelay } from '../tools/chain/relay';
import { GeneratedChain } from '../tools/generatedChain/GeneratedChain';
import { serveChain } from '../tools/generatedChain/serveChain';
import { expect, test } from './support/fixtures';
import { inspect } from './support/inspect';
import { createWallet } from './support/onboarding';
import { button, shown, waitForTip } from './support/payments';

test('@failover a default node that fails gives way to the next, and a chosen one is kept', async ({
  phone,
  page,
  preview,
  relay,
  chain,
}) => {
  const spare = await startRelay(chain.url);
  preview.settings.spareNodeUrls = [spare.url];
  const sign = page.getByTestId('node-sign');
  await phone.open();
  await createWallet(page);
  await waitForTip(page, chain);
  await expect(sign).toHaveText(`127.0.0.1:${relay.port}`);
  expect(spare.requests).toEqual([]);

  const mend = relay.on(EVERYTHING, answerStatus(500));
  await chain.mine();
  await expect(sign).toHaveText(`127.0.0.1:${spare.port}`);
  await waitForTip(page, chain);
  await inspect(page, 'failed-over');

  mend();
  await sign.click();
  await expect(page.getByRole('switch', { name: /^Automatic/ })).toBeChecked();
  await inspect(page, 'nodes-automatic');
  await page.getByRole('radio', { name: `Port ${relay.port}` }).click();
  await expect(page.getByRole('switch', { name: /^Automatic/ })).not.toBeChecked();
  await button(page, 'Back').click();
  await waitForTip(page, chain);

  spare.reset();
  relay.reset();
  relay.on(EVERYTHING, answerStatus(500));
  await expect(shown(page, /^The node refused the request/)).toBeVisible();
  await expect(button(page, 'Switch node')).toBeVisible();
  await expect.poll(() => relay.requests.length).toBeGreaterThan(3);
  await expect(sign).toHaveText(`127.0.0.1:${relay.port}`);
  expect(spare.requests).toEqual([]);
  await spare.stop();
});

test("a chain that stands still is not Synced, and a far shorter one takes the user's word", async ({
  phone,
  page,
  preview,
}) => {
  const chain = new GeneratedChain({ seed: 'unfit', transactionsPerBlock: 0 });
  chain.mineUpTo(200);
  const node = await serveChain(chain);
  preview.settings.defaultNodeUrl = node.url;
  await phone.open();
  await createWallet(page);
  await expect(shown(page, /^The newest block is more than 3 hours old/)).toBeVisible();
  await expect(shown(page, /^As of .*2023/)).toBeVisible();
  await inspect(page, 'stale-chain');

  chain.reachToday();
  chain.mineUpTo(400);
  await expect(shown(page, 'Block 400')).toBeVisible();
  chain.dropFrom(250);
  await expect(shown(page, /^The node is behind.*Nothing was changed/)).toBeVisible();
  await inspect(page, 'node-behind');
  await button(page, 'Follow this node').click();
  await inspect(page, 'follow-node');
  await button(page, 'Confirm').click();
  await expect(shown(page, 'Block 250')).toBeVisible();
  await node.stop();
});

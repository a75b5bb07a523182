import { EVERYTHING, answerStatus } from '../tools/chain/faults';
import { startRelay } from '../tools/chain/relay';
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

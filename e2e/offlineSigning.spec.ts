import type { Page } from '@playwright/test';
import { xmr } from '../tests/support/xmr';
import { holdCameraTo, withLiveCamera } from './support/camera';
import { expect, test } from './support/fixtures';
import { inspect } from './support/inspect';
import { createWallet, enterPin, finishSetup, openWallets } from './support/onboarding';
import {
  balance,
  button,
  confirmPayment,
  detail,
  historyRows,
  readAddress,
  readXmr,
  receivingAddress,
  review,
  reviewPayment,
  shown,
  waitForTip,
} from './support/payments';

const code = (page: Page) => page.getByRole('img', { name: /code/i }).filter({ visible: true });

test('one phone watches and another signs, through pictures of their codes @offline-signing', async ({
  phone,
  newPhone,
  chain,
  payee,
  relay,
}) => {
  test.slow();
  const signerPhone = await newPhone();
  const [watcher, signer] = [phone.page, signerPhone.page];
  await Promise.all([withLiveCamera(watcher), withLiveCamera(signer)]);

  await test.step('the signer is set up, and asks no node', async () => {
    await signerPhone.open();
    await button(signer, 'Offline signer').click();
    await inspect(signer, 'signer-set-up');
    await button(signer, 'Continue').click();
    await inspect(signer, 'signer-welcome');
    await createWallet(signer);
    await expect(button(signer, 'Scan a request')).toBeVisible();
    await expect(shown(signer, /XMR/)).toHaveCount(0);
    await inspect(signer, 'signer-home');
    await button(signer, 'Watch-only code').click();
    await enterPin(signer);
    await expect(code(signer)).toBeVisible();
    await inspect(signer, 'watch-code');
    expect(relay.requests).toEqual([]);
  });

  await test.step('the other phone watches, and passes no receipts off as a balance', async () => {
    await phone.open();
    await button(watcher, 'Restore a wallet').click();
    await button(watcher, /^Scan/).click();
    await holdCameraTo(watcher, code(signer), button(watcher, 'Continue'));
    await watcher.getByRole('textbox', { name: /^Restore height/ }).fill('0');
    await button(watcher, 'Continue').click();
    await expect(detail(watcher, 'Seed type')).toContainText('Watch-only');
    await inspect(watcher, 'watch-restore');
    await button(watcher, 'Restore this wallet').click();
    await finishSetup(watcher);
    await button(signer, 'Back').click();
    await chain.fund(await receivingAddress(watcher), xmr(3));
    await waitForTip(watcher, chain);
    await expect(shown(watcher, 'At most')).toBeVisible();
    await inspect(watcher, 'watch-home');
    await openWallets(watcher);
    await expect(watcher.getByRole('radio')).toContainText('At most 3 XMR');
    await button(watcher, 'Back').click();
  });

  /** From the watching phone's request to the signer's Review. */
  async function showRequest(confirm: string) {
    await button(signer, 'Scan a request').click();
    return holdCameraTo(signer, code(watcher), button(signer, confirm));
  }
  async function answer(confirm: string, isDone) {
    await button(signer, confirm).click();
    await enterPin(signer);
    await button(watcher, 'Scan the answer').click();
    const progress = await holdCameraTo(watcher, code(signer), isDone);
    await inspect(signer, 'signer-answer');
    await button(signer, 'Done').click();
    return progress;
  }

  await button(watcher, 'Update from the signer').click();
  await showRequest('Confirm');
  await inspect(signer, 'signer-update');
  await answer('Confirm', balance(watcher));
  await expect(shown(watcher, 'At most')).toBeHidden();
  await expect(balance(watcher)).toHaveText('3 XMR');

  await reviewPayment(watcher, payee.address, '1.25', 'Rent');
  const fee = await readXmr(detail(review(watcher), 'Network fee'));
  await confirmPayment(watcher, 'Sign on the other phone');
  await expect(code(watcher)).toBeVisible();
  await inspect(watcher, 'watch-request');

  await phone.restart();
  await enterPin(watcher);
  await button(watcher, /Rent.*Not signed yet/).click();
  await inspect(watcher, 'watch-unsigned');
  await button(watcher, 'Sign on the other phone').click();
  await showRequest('Sign');
  expect(await readAddress(detail(signer, 'To'))).toBe(payee.address);
  expect(await readXmr(detail(signer, 'To'))).toBe(xmr(1.25));
  expect(await readXmr(detail(signer, 'Network fee'))).toBe(fee);
  expect(await readXmr(detail(signer, 'Back to this wallet'))).toBe(xmr(1.75) - fee);
  await inspect(signer, 'signer-review');
  const progress = await answer('Sign', watcher.getByTestId('history'));
  expect(progress.filter((percent) => percent > 0 && percent < 100).length).toBeGreaterThan(3);

  await expect(historyRows(watcher).first()).toHaveText(/Rent.*−1\.25 XMR.*Pending/);
  await expect.poll(() => chain.pool()).toHaveLength(1);
  const [txid] = await chain.pool();
  await chain.mine(10);
  await button(watcher, 'Back').click();
  await waitForTip(watcher, chain);
  expect(await readXmr(balance(watcher))).toBe(xmr(1.75) - fee);
  await expect(shown(watcher, 'At most')).toBeHidden();
  expect((await payee.received()).find((row) => row.txid === txid).amount).toBe(xmr(1.25));
});

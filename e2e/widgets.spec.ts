import { xmr } from '../tests/support/xmr';
import { expect, test } from './support/fixtures';
import { inspect } from './support/inspect';
import { enterPin } from './support/onboarding';
import { button, openFundedWallet } from './support/payments';

test('Settings decides what the widgets show, and lists the licences', async ({ phone, chain }) => {
  await openFundedWallet(phone, chain, xmr(1.25));
  const { page } = phone;
  const balanceFace = () =>
    page.evaluate(() => JSON.parse(localStorage.getItem('standIn.widgets')).balance);
  expect(await balanceFace()).toEqual({ title: 'Balance', value: 'Locked', caption: '', rows: [] });

  await button(page, 'Settings').click();
  await page.getByRole('switch', { name: /Hide amounts in widgets/ }).click();
  await enterPin(page);
  await expect
    .poll(balanceFace)
    .toMatchObject({ value: '1.25 XMR', rows: [{ value: '+1.25 XMR' }] });
  await inspect(page, 'widget-setting');

  await page.getByRole('button', { name: /^Licen[cs]es/ }).click();
  const monero = page.getByRole('button', { name: /^Monero/ });
  await expect(monero).toBeVisible();
  await inspect(page, 'licences');
  await monero.click();
  await expect(
    page.getByRole('dialog', { name: 'Monero' }).getByText(/Redistribution and use/),
  ).toBeInViewport();
  await inspect(page, 'licence');
});

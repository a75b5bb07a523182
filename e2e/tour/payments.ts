import { expect } from '@playwright/test';
import { xmr } from '../../tests/support/xmr';
import type { Chain } from '../../tools/chain/Chain';
import { BROADCAST, refuse } from '../../tools/chain/faults';
import type { Relay } from '../../tools/chain/relay';
import { balance, button, historyRows, readAddress, shown } from '../support/payments';
import type { Visitor } from './Visitor';

// Each part starts and ends on Home.

export async function receive(user: Visitor, chain: Chain) {
  const { page, look } = user;
  await user.press('receive.title');
  const address = await readAddress(page);
  await look('receive');
  await user.press('receive.request');
  await user.fill('payment.amount', '2');
  await look('request');
  await user.press('common.done');
  await look('receive-request');
  await user.press('receive.subaddresses');
  await look('subaddresses');
  await user.press('common.back', 'common.close');
  await chain.fund(address, xmr('8.25'), xmr('4'), xmr('0.5'));
  await expect(balance(page)).toContainText(/12.75/);
}

export async function contacts(user: Visitor, chain: Chain) {
  await user.press('contacts.title');
  await user.look('contacts-empty');
  await user.press('contacts.add');
  await user.fill('contacts.name', 'Ada');
  await user.fill('contacts.destination', chain.faucetAddress);
  await user.look('contact-form');
  await user.press('common.save');
  await expect(user.button('contacts.editNamed', { name: 'Ada' })).toBeVisible();
  await user.look('contacts');
  await user.press('contacts.files');
  await user.look('contact-files');
  await user.press('common.close', 'common.back');
}

export async function send(user: Visitor, chain: Chain, relay: Relay) {
  const { page, look } = user;
  await user.press('send.title');
  await look('send-empty');
  await user.fill('send.recipient', chain.faucetAddress.slice(1));
  await user.press('common.continue');
  await look('send-errors');
  await user.press('common.close');
  await look('discard');
  await user.press('payment.discard', 'send.title', 'contacts.choose');
  await look('contact-picker');
  await button(page, /^Ada/).click();
  await user.fill('payment.amount', '2');
  await user.fill('payment.memo', 'Bike repair');
  await look('send');
  await user.press('common.continue');
  await user.sees('review.title.normal');
  await look('review');

  const mend = relay.on(BROADCAST, refuse());
  await user.press('common.confirm');
  await user.sees('approval.pay');
  await look('approval');
  await user.enterPin();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await historyRows(page).first().click();
  await user.sees('transaction.resend');
  await look('checking');
  mend();
  await user.openRow('transaction.resend');
  await user.sees('history.status.pending');
  await chain.mine(10);
  await user.sees('history.status.confirmed');
  await look('transaction');
  await user.press('common.back');
  await look('history');
  await user.press('common.back');
}

export async function links(user: Visitor, chain: Chain) {
  const { page, look, say } = user;
  await user.press('links.title');
  await look('links-empty');
  await user.press('links.create');
  await user.fill('payment.amount', '1');
  await user.fill('payment.memo', 'Birthday');
  await look('send-link');
  await user.press('common.continue');
  await user.sees('review.title.link');
  await look('review-link');
  await user.confirm();
  await expect.poll(() => chain.pool()).not.toEqual([]);
  await look('links-funding');
  await chain.mine(10);
  await user.sees('links.state.ready');
  await look('links');
  await user.press('common.share');
  await look('share-link');
  await user.press('common.copy');
  await user.enterPin();
  await user.sees('common.copied');
  const message = await page.evaluate(() => navigator.clipboard.readText());

  await user.press('common.share', 'links.showQr');
  await user.enterPin();
  await user.sees('links.qrWarning');
  await look('link-code');

  await user.press('common.close', 'common.back', 'claim.entry');
  await user.fill('claim.field', message);
  await look('paste-link');
  await user.press('common.continue');
  await expect(button(page, say('claim.submit'))).toBeEnabled();
  await look('claim');
  await user.press('common.back');
}

export async function coins(user: Visitor, chain: Chain) {
  const { page, look, say } = user;
  const firstCoin = () =>
    page.getByRole('button', { name: /XMR/ }).filter({ visible: true }).first();
  await user.press('settings.title', 'coins.title');
  await firstCoin().click();
  await look('coin');
  await user.openRow('coins.split');
  await look('split');
  await user.press('common.close');
  await firstCoin().click();
  await user.openRow('coins.freeze');
  await expect(firstCoin()).toContainText(say('coins.frozen'));
  await look('coins');
  await user.press('common.back', 'common.back');
  await look('home-frozen');

  await user.press('send.title', 'options.title');
  await look('options');
  await user.openRow('fees.title');
  await expect(page.getByRole('radio', { name: /XMR/ })).toHaveCount(4);
  await look('fees');
  await user.press('common.close', 'options.title');
  await user.openRow('options.chooseCoins');
  await page.getByRole('checkbox', { disabled: false }).first().click();
  await look('choose-coins');
  await user.press('common.done');
  await user.fill('send.recipient', `${chain.faucetAddress} 0.1\npay.signed.example`);
  await look('send-several');
  await user.press('common.close', 'payment.discard', 'settings.title', 'coins.title');
  await firstCoin().click();
  await user.openRow('coins.thaw');
  await expect(firstCoin()).not.toContainText(say('coins.frozen'));
  await user.press('common.back', 'common.back');
}

export async function transfer(user: Visitor, chain: Chain) {
  await user.press('transfer.title');
  await user.fill('payment.amount', '3');
  await user.look('transfer');
  await user.press('options.title');
  await user.look('transfer-options');
  await user.press('common.close');
  await user.press('common.continue');
  await user.sees('review.title.transfer');
  await user.look('review-transfer');
  await user.confirm();
  await expect.poll(() => chain.pool()).not.toEqual([]);
  await chain.mine(10);
  await user.press('common.back');
  await expect(shown(user.page, user.say('history.status.pending'))).toHaveCount(0);
  await user.sees('syncBar.synced');
  await user.look('home');
}

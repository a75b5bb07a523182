import type { Page } from '@playwright/test';

import { xmr } from '../tests/support/xmr';
import type { Chain } from '../tools/chain/Chain';
import { expect, test } from './support/fixtures';
import { inspect } from './support/inspect';
import { createWallet, enterPin } from './support/onboarding';
import {
  balance,
  button,
  confirmPayment,
  detail,
  field,
  historyRows,
  openFundedWallet,
  readXmr,
  review,
  shown,
} from './support/payments';
import type { Phone } from './support/Phone';
import { readQrCode } from './support/readQrCode';

const MEMO = 'for lunch';
const card = (page: Page) => detail(page, MEMO);

/** Mines the one payment that has just left. */
async function mine(chain: Chain, blocks: number) {
  await expect.poll(() => chain.pool()).not.toEqual([]);
  await chain.mine(blocks);
}

/** From Home to Review. */
async function reviewLink(page: Page) {
  await button(page, 'Send').click();
  await page.getByRole('tab', { name: 'Link' }).click();
  await field(page, 'Amount').fill('0.05');
  await field(page, 'Memo').fill(MEMO);
  await button(page, 'Continue').click();
  await expect(review(page).getByTestId('review-amount')).toHaveText('0.05 XMR');
}

async function copyLink({ page }: Phone): Promise<string> {
  await button(page.getByRole('dialog', { name: 'Share link' }), 'Copy').click();
  await enterPin(page);
  await expect(shown(page, 'Copied')).toBeVisible();
  return page.evaluate(() => navigator.clipboard.readText());
}

test('acceptance 7: a link is funding, then ready to share; a friend with no wallet claims it', async ({
  phone,
  newPhone,
  chain,
}) => {
  const { page } = phone;
  await openFundedWallet(phone, chain, xmr(1));
  await reviewLink(page);
  const [claimFee, fee, total] = await Promise.all(
    ['Prepaid claim fee', 'Network fee', 'Total'].map((name) =>
      readXmr(detail(review(page), name)),
    ),
  );
  expect(total).toBe(xmr(0.05) + claimFee + fee);
  await confirmPayment(page);

  await expect(card(page)).toContainText('Funding: 0 of 10');
  await mine(chain, 9);
  await expect(card(page)).toContainText('Funding: 9 of 10');
  await expect(button(card(page), 'Share')).toBeDisabled();
  await chain.mine();
  await expect(card(page)).toContainText('Ready');
  await button(card(page), 'Share').click();
  await expect(shown(page, /^Anyone who sees this link can take the money/)).toBeVisible();
  const message = await copyLink(phone);
  await button(card(page), 'Share').click();
  await button(page, 'Show QR code').click();
  await enterPin(page);
  const code = page.getByRole('img', { name: 'QR code of this link' });
  await expect.poll(() => readQrCode(code)).toBe(message.split('\n').at(-1));
  await inspect(page, 'link-code');

  const friend = await newPhone();
  await friend.open();
  await button(friend.page, 'Claim a link').click();
  await field(friend.page, 'Link').fill(message.slice(0, -1));
  await button(friend.page, 'Continue').click();
  await expect(shown(friend.page, /^This link is invalid/)).toBeVisible();
  await inspect(friend.page, 'claim-invalid');
  await field(friend.page, 'Link').fill(message);
  await button(friend.page, 'Continue').click();
  await expect(shown(friend.page, 'Someone sent you Monero')).toBeVisible();
  await inspect(friend.page, 'claim-no-wallet');
  await createWallet(friend.page);

  expect(await readXmr(friend.page.getByTestId('claim-amount'))).toBe(xmr(0.05));
  await expect(button(friend.page, 'Claim')).toBeEnabled();
  await inspect(friend.page, 'claim');
  await button(friend.page, 'Claim').click();
  await expect(review(friend.page).getByTestId('review-amount')).toHaveText('0.05 XMR');
  const [claimed, left] = await Promise.all(
    ['You get', 'Left of the prepaid fee'].map((name) =>
      readXmr(detail(review(friend.page), name)),
    ),
  );
  expect(claimed).toBe(xmr(0.05) + left);
  await inspect(friend.page, 'review-claim');
  await confirmPayment(friend.page);
  await mine(chain, 1);
  await expect(historyRows(friend.page)).toContainText(/Link claim.*\+0\.05 XMR/);
  await button(friend.page, 'Back').click();
  await expect.poll(() => readXmr(balance(friend.page))).toBe(claimed);
  await expect(code).toBeHidden();
  await expect(card(page)).toContainText('Claimed');
});

test('acceptance 8: a reclaimed link is back in the wallet, and already used on another phone (C1)', async ({
  phone,
  newPhone,
  chain,
}) => {
  const { page } = phone;
  const other = await newPhone();
  await Promise.all([
    openFundedWallet(phone, chain, xmr(1)),
    other.open().then(() => createWallet(other.page)),
  ]);
  await reviewLink(page);
  const fundingFee = await readXmr(detail(review(page), 'Network fee'));
  await confirmPayment(page);

  await button(card(page), 'Reclaim').click();
  await expect(card(page)).toContainText('You asked for it back');
  await mine(chain, 10);
  await expect(card(page)).toContainText('can now be reclaimed');
  await expect(button(card(page), 'Share')).toBeDisabled();
  await inspect(page, 'links-reclaim-due');
  await button(card(page), 'Keep link').click();
  await button(page, 'Back').click();
  await expect(button(page, /^In unclaimed links/)).toContainText('0.05 XMR');
  await inspect(page, 'home-links');
  await button(page, /^Link .*−0\.05 XMR/).click();
  await expect(detail(page, 'Prepaid claim fee')).toBeVisible();
  await inspect(page, 'transaction-link');
  await button(page, /^Show link/).click();
  await button(card(page), 'Share').click();
  const url = (await copyLink(phone)).split('\n').at(-1);

  await button(card(page), 'Reclaim').click();
  const reclaimFee = await readXmr(detail(review(page), 'Network fee'));
  await confirmPayment(page);
  await mine(chain, 1);
  await expect(card(page)).toContainText('Reclaimed');
  await button(page, 'Back').click();
  await expect.poll(() => readXmr(balance(page))).toBe(xmr(1) - fundingFee - reclaimFee);
  await expect(shown(page, 'Link reclaim')).toBeVisible();

  await other.restart();
  const lock = other.page.getByRole('heading', { name: 'Enter your PIN' });
  await expect(lock).toBeVisible();
  await other.openLink(url);
  await expect(shown(other.page, 'Claim a link')).toBeHidden();
  await enterPin(other.page);
  await expect(shown(other.page, /^Link already used/)).toBeVisible();
  expect(other.page.url()).not.toContain(url.split('#')[1]);
  await inspect(other.page, 'claim-used');
});

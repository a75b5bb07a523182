import type { Page } from '@playwright/test';
import { xmr } from '../tests/support/xmr';
import { expect, test } from './support/fixtures';
import { inspect } from './support/inspect';
import { enterPin } from './support/onboarding';
import {
  button,
  confirmPayment,
  detail,
  field,
  historyRows,
  openFundedWallet,
  readAddress,
  reviewPayment,
  shown,
} from './support/payments';

const MESSAGE = 'Zoë’s order\n№ 7';

const openTab = (page: Page, name: string) => page.getByRole('tab', { name, exact: true }).click();
const altered = (text: string) =>
  text.slice(0, -9) + (text.at(-9) === '2' ? '3' : '2') + text.slice(-8);

test('proofs and signatures pass to and from monero-wallet-rpc, and altered ones do not @proof', async ({
  phone,
  page,
  chain,
  payee,
}) => {
  await openFundedWallet(phone, chain, xmr(2));

  await test.step('it accepts the proof of our payment', async () => {
    await reviewPayment(page, payee.address, '0.25');
    await confirmPayment(page);
    await expect.poll(() => chain.pool()).not.toEqual([]);
    await chain.mine(1);
    await historyRows(page).first().click();
    await button(page, /^Share a proof/).click();
    await enterPin(page);
    const sheet = page.getByRole('dialog', { name: 'Share a proof' });
    await expect(sheet).toContainText('sees that this transaction paid this address');
    await inspect(page, 'proof-share');
    await button(sheet, 'Copy').click();
    await expect(shown(page, 'Copied')).toBeVisible();
    const [txid, address, signature] = (await phone.clipboard()).match(/\w{64,}/g)!;

    const proof = { txid, address, signature };
    const { good, received } = await payee.call('check_tx_proof', proof);
    expect([address, good, BigInt(received)]).toEqual([payee.address, true, xmr(0.25)]);
    expect(
      await payee.call('check_tx_proof', { ...proof, signature: altered(signature) }),
    ).toMatchObject({ good: false });
    await button(sheet, 'Close').click();
    await button(page, 'Back').click();
    await button(page, 'Back').click();
  });

  await button(page, 'Settings').click();
  await button(page, 'Proofs and signatures').click();

  await test.step('we accept its proof', async () => {
    const claim = { txid: await chain.pay(payee.address, xmr(1.5)), address: payee.address };
    await chain.mine(2);
    const { signature } = await (
      await chain.faucet()
    ).call('get_tx_proof', { ...claim, message: MESSAGE });
    async function check(code: string) {
      await field(page, 'Proof').fill(`Paid! ${claim.txid}\n${claim.address}\n${code}`);
      await button(page, 'Check proof').click();
    }
    await expect(shown(page, /^Checking tells the node which transaction/)).toBeVisible();
    await field(page, 'Message').fill(MESSAGE);
    await check(altered(signature));
    await expect(shown(page, /^This proof does not hold/)).toBeVisible();
    await inspect(page, 'proof-refused');
    await check(signature);
    await expect(shown(page, 'This address was paid 1.5 XMR')).toBeVisible();
    await expect(detail(page, 'Confirmations')).toHaveText(/2$/);
    await inspect(page, 'proof-checked');
  });

  await test.step('it accepts our signature', async () => {
    await openTab(page, 'Sign');
    const address = await field(page, 'Address').inputValue();
    await field(page, 'Message').fill(MESSAGE);
    await button(page, 'Sign').click();
    await enterPin(page);
    const signature = await readAddress(detail(page, 'Signature'));
    await inspect(page, 'message-signed');
    const verify = (data: string) => payee.call('verify', { address, data, signature });
    expect([(await verify(MESSAGE)).good, (await verify(`${MESSAGE}!`)).good]).toEqual([
      true,
      false,
    ]);
  });

  await test.step('we accept its signature, for that message alone', async () => {
    await openTab(page, 'Verify');
    const { signature } = await payee.call('sign', { data: MESSAGE });
    await field(page, 'Address').fill(payee.address);
    await field(page, 'Message').fill(MESSAGE);
    await field(page, 'Signature').fill(signature);
    await button(page, 'Verify').click();
    const signed = shown(page, 'The owner of this address signed this message.');
    await expect(signed).toBeVisible();
    await inspect(page, 'message-verified');
    await field(page, 'Message').fill(`${MESSAGE}0`);
    await expect(signed).toBeHidden();
    await button(page, 'Verify').click();
    await expect(shown(page, /^This address did not sign this message/)).toBeVisible();
  });
});

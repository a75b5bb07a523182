import { expect, test } from './support/fixtures';
import { enterPin } from './support/onboarding';
import {
  button,
  confirmPayment,
  detail,
  field,
  historyRows,
  openFundedWallet,
  readAddress,
  review,
} from './support/payments';
import aliases from '../tests/vectors/openalias.json';

const XMR = 10n ** 12n;

test('acceptance 6: a name without DNSSEC is not verified and cannot be paid (and D8)', async ({
  phone,
  page,
  chain,
  dns,
}) => {
  await openFundedWallet(phone, chain, XMR);
  await button(page, 'Send').click();
  await field(page, 'Amount').fill('0.1');
  const pay = async (name) => {
    await field(page, 'Recipient').fill(name);
    await button(page, 'Continue').click();
  };

  await field(page, 'Recipient').pressSequentially('pay@unsigned.example');
  expect(dns.questions).toEqual([]);
  await button(page, 'Continue').click();
  await expect(page.getByRole('alert')).toContainText('Name not verified');
  await expect(review(page)).toBeHidden();

  await pay('missing@signed.example');
  await expect(page.getByRole('alert')).toContainText('has no Monero address');

  dns.silent = true;
  await pay('pay@signed.example');
  await expect(button(page, 'Continue')).toHaveAttribute('aria-busy', 'true');
  await expect(page.getByRole('alert')).toContainText('timed out');
  await expect(review(page)).toBeHidden();

  dns.silent = false;
  await pay(' Pay@Signed.Example');
  await expect(detail(review(page), 'Name')).toHaveText(
    /pay@signed\.example.*Verified with DNSSEC/,
  );
  expect(await readAddress(review(page))).toBe(aliases.cases[0].expect.address);
});

test('A14: a contact keeps all 106 characters of an integrated address, through paying and searching', async ({
  phone,
  page,
  chain,
  payee,
}) => {
  const { integrated_address: address, payment_id: paymentId } =
    await payee.call('make_integrated_address');
  await openFundedWallet(phone, chain, XMR);
  await button(page, 'Contacts').click();
  await button(page, 'Add contact').click();
  await field(page, 'Name').fill('Exchange');
  await field(page, 'Address or OpenAlias name').fill(` monero:${address}\n`);
  await button(page, 'Save').click();
  await expect(button(page, 'Edit Exchange')).toBeVisible();

  await phone.restart();
  await enterPin(page);
  await button(page, 'Send').click();
  await button(page, 'Choose a contact').click();
  await button(page, /^Exchange/).click();
  await expect(field(page, 'Recipient')).toHaveValue(address);
  await field(page, 'Amount').fill('0.25');
  await button(page, 'Continue').click();
  expect(await readAddress(review(page))).toBe(address);
  await confirmPayment(page);

  await expect(historyRows(page)).toHaveCount(2);
  await field(page, 'Search').fill(address);
  await expect(historyRows(page)).toHaveText([/To Exchange/]);
  await historyRows(page).click();
  await expect(
    page
      .getByTestId('address')
      .filter({ hasText: address.match(/.{1,5}/g).join(' '), visible: true }),
  ).toBeVisible();

  await chain.mine(1);
  expect(await payee.received()).toContainEqual(
    expect.objectContaining({ payment_id: paymentId, amount: XMR / 4n }),
  );
});

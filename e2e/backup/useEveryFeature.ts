import { expect, type Page } from '@playwright/test';
import { xmr } from '../../tests/support/xmr';
import type { Chain } from '../../tools/chain/Chain';
import { BROADCAST, refuse } from '../../tools/chain/faults';
import type { Relay } from '../../tools/chain/relay';
import type { RpcWallet } from '../../tools/chain/RpcWallet';
import { freePort, LOOPBACK } from '../../tools/support/loopback';
import { pickFile } from '../support/files';
import {
  createWallet,
  enterPin,
  openAddWallet,
  openWallets,
  restoreWallet,
} from '../support/onboarding';
import {
  button,
  confirmPayment,
  detail,
  field,
  historyRows,
  readAddress,
  review,
  reviewPayment,
  shown,
  waitForTip,
} from '../support/payments';
import type { Phone } from '../support/Phone';

/** Each must show on the new phone, and nowhere in the file. */
export const TYPED = {
  savings: 'Rainy day savings',
  spending: 'Pocket money',
  account: 'Market stall',
  label: 'Invoice for the bakery',
  request: 'Tickets for the concert',
  contact: 'Augusta the landlady',
  importedContact: 'The bicycle shop',
  incomingMemo: 'Wages for January',
  memo: 'Deposit for the flat',
  transferMemo: 'For the weekend',
  linkMemo: 'Birthday present',
  claimedMemo: 'Sent to myself',
  cancelledMemo: 'Ordered by mistake',
  unsettledMemo: 'Still on its way',
  nodeUser: 'keeper-of-the-node',
};

const ALIAS = 'pay@signed.example';
const NODE_PASSWORD = 'sesame-for-my-node';

async function press(page: Page, ...names: (string | RegExp)[]) {
  for (const name of names) await button(page, name).last().click();
}

async function saveText(page: Page, text: string) {
  await page.getByRole('dialog').last().getByRole('textbox').fill(text);
  await press(page, 'Save');
}

/** From Welcome to Home, with two wallets. The node goes on refusing one payment. */
export async function useEveryFeature(phone: Phone, chain: Chain, relay: Relay, payee: RpcWallet) {
  const { page } = phone;
  /** A block for each payment, since rows of one block have no order that a new phone could know. */
  async function mine(blocks: number) {
    await expect.poll(() => chain.pool()).not.toEqual([]);
    await chain.mine(blocks);
  }

  const savings = await createWallet(page);
  const other = await chain.wallet();
  const spending = await other.secret('mnemonic');
  await openAddWallet(page);
  const from = `${(await chain.height()) - 1}`;
  await restoreWallet(page, spending, { name: TYPED.spending, from });
  await nameAndFreeze(page, chain, (await other.call('create_account')).address);
  await openWallets(page);
  await press(page, 'Options for My wallet', 'Rename');
  await saveText(page, TYPED.savings);
  await page.getByRole('radio', { name: TYPED.savings }).click();

  const subaddress = await receiveCoins(page, chain);
  await addContacts(page, payee.address);
  await addAlertAndNode(page);

  await reviewPayment(page, ALIAS, '0.5', TYPED.memo);
  await confirmPayment(page);
  await mine(1);
  await historyRows(page).first().click();
  await press(page, /^Transaction key/);
  await enterPin(page);
  const transactionKey = await readAddress(detail(page, 'Transaction key'));
  await press(page, 'Back');
  await historyRows(page).last().click();
  await press(page, 'Add');
  await saveText(page, TYPED.incomingMemo);
  await press(page, 'Back', 'Back', 'Transfer');

  await field(page, 'Amount').fill('0.25');
  await field(page, 'Memo').fill(TYPED.transferMemo);
  await press(page, 'Continue');
  await confirmPayment(page);
  await mine(1);
  await press(page, 'Back', 'Links');

  await makeLink(page, TYPED.claimedMemo);
  await mine(10);
  await press(page, 'Share', 'Copy');
  await enterPin(page);
  await expect(shown(page, 'Copied')).toBeVisible();
  const message = await phone.clipboard();
  await makeLink(page, TYPED.linkMemo);
  await mine(10);
  await press(page, 'Back', 'Claim a link');
  await field(page, 'Link').fill(message);
  await press(page, 'Continue', /^Into wallet/);
  await page.getByRole('radio', { name: TYPED.spending }).click();
  await press(page, 'Claim');
  await confirmPayment(page);
  await mine(1);

  await phone.restart();
  await enterPin(page);
  await openWallets(page);
  await page.getByRole('radio', { name: TYPED.savings }).click();
  const mend = relay.on(BROADCAST, refuse());
  await payInVain(page, chain, chain.faucetAddress, TYPED.cancelledMemo);
  await press(page, /^Pause resending/, /^Cancel payment/);
  await expect(review(page)).toBeVisible();
  mend();
  await confirmPayment(page);
  await mine(1);

  await phone.restart();
  await enterPin(page);
  relay.on(BROADCAST, refuse());
  await payInVain(page, chain, payee.address, TYPED.unsettledMemo);
  await press(page, /^Pause resending/, 'Back', 'Back');

  const secrets = {
    ...{ subaddress, transactionKey, alias: ALIAS, nodePassword: NODE_PASSWORD },
    ...{ address: other.address, recipient: payee.address },
    spendKey: await other.secret('spend_key'),
    viewKey: await other.secret('view_key'),
    linkCode: /#(\w+)/.exec(message)[1],
  };
  return { savings, spending, secrets };
}

async function nameAndFreeze(page: Page, chain: Chain, secondAccount: string) {
  await chain.fund(secondAccount, xmr('2'));
  await waitForTip(page, chain);
  await press(page, 'Settings', 'Accounts', 'Rename Account 1');
  await saveText(page, TYPED.account);
  await press(page, 'Back', 'Coins', /^2 XMR/, /^Freeze/);
  await expect(button(page, /^2 XMR/)).toContainText('Frozen');
  await press(page, 'Back', 'Back');
}

/** Leaves a labelled subaddress that was paid, a request, and one that was only handed out. */
async function receiveCoins(page: Page, chain: Chain) {
  await press(page, 'Receive');
  const address = await readAddress(page);
  await press(page, 'New subaddress');
  await expect(shown(page, 'Subaddress 2')).toBeVisible();
  await press(page, 'Request an amount');
  await field(page, 'Amount').fill('1.5');
  await field(page, 'Label').fill(TYPED.request);
  await press(page, 'Done');
  await expect(button(page, /^Requesting 1.5 XMR/)).toBeVisible();
  await press(page, 'New subaddress', 'Subaddresses', 'Edit the label of subaddress 1');
  await saveText(page, TYPED.label);
  await press(page, 'Back', 'Close');
  await expect(shown(page, 'Synced')).toBeVisible();
  await chain.fund(address, ...Array.from({ length: 6 }, () => xmr('1')));
  await waitForTip(page, chain);
  return address;
}

async function addContacts(page: Page, address: string) {
  await press(page, 'Contacts', 'Add contact');
  await field(page, 'Name').fill(TYPED.contact);
  await field(page, 'Address or OpenAlias name').fill(ALIAS);
  await press(page, 'Save', 'Import and export');
  const csv = Buffer.from(`address,description\n${address},"${TYPED.importedContact}"\n`);
  await pickFile(page, csv, () => press(page, /^Import from CSV/));
  await expect(shown(page, 'Contacts added: 1')).toBeVisible();
  await press(page, 'Back');
}

async function addAlertAndNode(page: Page) {
  await press(page, /^XMR price/, 'Add alert');
  await saveText(page, '9000');
  await press(page, 'Back', 'Settings', 'Nodes', 'Add a node');
  await field(page, 'Address').fill(`http://${LOOPBACK}:${await freePort()}`);
  await field(page, 'User name').fill(TYPED.nodeUser);
  await page.getByLabel('Password', { exact: true }).fill(NODE_PASSWORD);
  await press(page, 'Save and use');
  await page.getByRole('radio', { name: /Default/ }).click();
  await press(page, 'Back', 'Back');
  await expect(shown(page, 'Synced')).toBeVisible();
}

/** On Links. */
async function makeLink(page: Page, memo: string) {
  await press(page, 'New link');
  await field(page, 'Amount').fill('0.1');
  await field(page, 'Memo').fill(memo);
  await press(page, 'Continue');
  await confirmPayment(page);
}

/** From Home to the page of a payment that is checking. */
async function payInVain(page: Page, chain: Chain, address: string, memo: string) {
  await waitForTip(page, chain);
  await reviewPayment(page, address, '0.2', memo);
  await confirmPayment(page);
  await historyRows(page).first().click();
}

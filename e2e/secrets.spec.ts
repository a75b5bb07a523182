import { filesUnder, findLeaks, phraseSecrets } from '../tests/support/findLeaks';
import { xmr } from '../tests/support/xmr';
import { expect, test } from './support/fixtures';
import { enterPin, PIN, readSeedWords } from './support/onboarding';
import {
  button,
  confirmPayment,
  detail,
  historyRows,
  openFundedWallet,
  readAddress,
  receivingAddress,
  reviewPayment,
} from './support/payments';

test('a journey leaves no secret in a URL, a log line, the page’s storage or a file', async ({
  phone,
  chain,
}) => {
  const { page } = phone;
  const urls: string[] = [];
  const log: string[] = [];
  page.on('framenavigated', (frame) => urls.push(frame.url()));
  page.on('request', (request) => urls.push(request.url()));
  page.on('console', (line) => log.push(line.text()));

  const memo = 'Deposit for the flat';
  const phrase = await openFundedWallet(phone, chain, xmr('1'));
  const subaddress = await receivingAddress(page);
  await phone.openLink(`monero:${chain.faucetAddress}?tx_description=${encodeURIComponent(memo)}`);
  await expect(page.getByRole('textbox', { name: 'Memo' })).toHaveValue(memo);
  await phone.restart();
  await enterPin(page);
  await reviewPayment(page, chain.faucetAddress, '0.1', memo);
  await confirmPayment(page);
  await historyRows(page).first().click();
  await button(page, /^Transaction key/).click();
  await enterPin(page);
  const transactionKey = await readAddress(detail(page, 'Transaction key'));
  await chain.mine(1);

  await phone.restart();
  await enterPin(page);
  await button(page, 'Settings').click();
  await button(page, 'View seed').click();
  await enterPin(page);
  await readSeedWords(page);
  const address = await readAddress(detail(page, 'Primary address'));

  const storage = await page.evaluate(() =>
    JSON.stringify([{ ...localStorage }, { ...sessionStorage }, history.state]),
  );
  const directory = await phone.directory();
  await phone.kill();

  const secrets = {
    ...phraseSecrets('seed', phrase.split(' ')),
    ...{ PIN, memo, address, subaddress, transactionKey, recipient: chain.faucetAddress },
  };
  const places = { urls: urls.join('\n'), log: log.join('\n'), storage, ...filesUnder(directory) };
  expect(findLeaks(secrets, places)).toEqual([]);
  expect(findLeaks({ route: '/history/detail' }, places)).toContain('route in urls');
});

import type { Page } from '@playwright/test';
import { zipSync } from 'fflate';
import { filesUnder, findLeaks, phraseSecrets } from '../tests/support/findLeaks';
import { liveIn, MONERUJO_PASSWORD, OldWallets } from '../tests/support/oldWallets';
import { xmr } from '../tests/support/xmr';
import vectors from '../tests/vectors/seeds.json';
import { formatXmr } from '../src/monero/amount';
import { showToCamera } from './support/camera';
import { expect, test as base } from './support/fixtures';
import { inspect } from './support/inspect';
import {
  enterPin,
  finishSetup,
  openAddWallet,
  readPrimaryAddress,
  readSeedWords,
  wordBox,
} from './support/onboarding';
import { balance, button, detail, field, readAddress, shown } from './support/payments';

const test = base.extend<{ old: OldWallets; leaksOf: (secrets: object) => Promise<string[]> }>({
  async old({ chain }, use) {
    const old = await OldWallets.start(chain);
    await use(old);
    await old.rpc.stop();
  },
  /** Ends the app, and searches the URLs, the console, the page's storage and the files. */
  async leaksOf({ phone, page }, use) {
    const seen: string[] = [];
    page.on('framenavigated', (frame) => seen.push(frame.url()));
    page.on('request', (request) => seen.push(request.url()));
    page.on('console', (line) => seen.push(line.text()));
    await use(async (secrets) => {
      const storage = await page.evaluate(() =>
        JSON.stringify([{ ...localStorage }, { ...sessionStorage }, history.state]),
      );
      const directory = await phone.directory();
      await phone.kill();
      return findLeaks(secrets, { seen: seen.join('\n'), storage, ...filesUnder(directory) });
    });
  },
});

async function pick(page: Page, ...files: Uint8Array[]) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'File').click();
  await (
    await chooser
  ).setFiles(
    files.map((bytes, name) => ({ name: `${name}`, mimeType: '', buffer: Buffer.from(bytes) })),
  );
}

/** From a complete form to Home, which must show what `monero-wallet-rpc` has. */
async function finish(page: Page, { rpc }: OldWallets, picture?: string) {
  await button(page, 'Continue').click();
  expect(await readPrimaryAddress(page)).toBe((await rpc.call('get_address')).address);
  if (picture) await inspect(page, picture);
  await button(page, 'Restore this wallet').click();
  await finishSetup(page);
  const expected = formatXmr((await rpc.balance()).balance);
  await expect(balance(page)).toHaveText(new RegExp(`^${expected}\\s*XMR$`));
}

async function restoreAnother(page: Page) {
  await openAddWallet(page);
  await button(page, 'Restore a wallet').click();
}

async function viewSeed(page: Page) {
  await button(page, 'Settings').click();
  await button(page, 'View seed').click();
  await enterPin(page);
}

async function leaveSeed(page: Page) {
  await button(page, 'Back').click();
  await button(page, 'Back').click();
}

test('keys and Cake’s code restore by typing, paste and camera, and View seed gives them back', async ({
  phone,
  page,
  chain,
  old,
  leaksOf,
}) => {
  const cake = vectors.polyseed16.find(({ id }) => id === 'poly-french');
  await showToCamera(
    page,
    `monero-wallet:?${new URLSearchParams({ seed: cake.phrase, height: '7' })}`,
  );
  const odd = await old.makeWithOwnViewKey();
  await chain.fund(odd.address, xmr('1.5'));
  await phone.open();
  await button(page, 'Restore a wallet').click();
  await inspect(page, 'restore-start');
  await page.getByRole('radio', { name: 'Keys' }).click();
  await field(page, 'Secret spend key').fill(odd.spendKey);
  await field(page, 'Secret view key').fill(odd.viewKey);
  await field(page, 'Primary address').fill(chain.faucetAddress);
  await button(page, 'Continue').click();
  await expect(page.getByRole('alert')).toContainText('do not fit this address');
  await inspect(page, 'restore-keys');
  await field(page, 'Primary address').fill(odd.address);
  await finish(page, old);
  await viewSeed(page);
  expect(await readAddress(detail(page, 'Secret view key'))).toBe(odd.viewKey);
  await expect(shown(page, /^No seed gives this wallet/)).toBeVisible();
  await inspect(page, 'view-seed-keys');
  await leaveSeed(page);

  await chain.fund(await old.make(), xmr('2.5'));
  const spendKey = await old.rpc.secret('spend_key');
  await restoreAnother(page);
  await wordBox(page, 1).fill(`View key: ${await old.rpc.secret('view_key')}`);
  await button(page, 'Continue').click();
  await expect(page.getByRole('alert')).toContainText('primary address is needed too');
  await page.evaluate((text) => navigator.clipboard.writeText(text), spendKey);
  await button(page, 'Paste').click();
  await finish(page, old);
  await viewSeed(page);
  expect((await readSeedWords(page)).join(' ')).toBe(await old.rpc.secret('mnemonic'));
  await leaveSeed(page);

  await old.make('', 'restore_deterministic_wallet', { seed: cake.equivalent25Words });
  await chain.fund(cake.primaryAddress, xmr('3.5'));
  await restoreAnother(page);
  await button(page, 'Scan').click();
  await expect(page.getByRole('textbox', { name: /^Restore height/ })).toHaveValue('7');
  await finish(page, old);
  await button(page, 'Receive').click();
  await expect(shown(page, /may have been handed out/)).toBeVisible();
  await inspect(page, 'receive-restored');
  await button(page, 'Close').click();
  await viewSeed(page);
  await page.getByRole('tab', { name: '25 words' }).click();
  await expect.poll(() => readSeedWords(page)).toEqual(cake.equivalent25Words.split(' '));
  await inspect(page, 'view-seed-equal');
  await page.getByRole('tab', { name: 'Keys' }).click();
  expect(await readAddress(detail(page, 'Secret spend key'))).toBe(cake.spendKey);

  const secrets = { ...odd, pasted: spendKey, scanned: cake.spendKey };
  const words = phraseSecrets('equal words', cake.equivalent25Words.split(' '));
  expect(
    await leaksOf({ ...secrets, ...words, ...phraseSecrets('seed', cake.phrase.split(' ')) }),
  ).toEqual([]);
});

test('a keys file restores alone, with its cache, and from Monerujo’s zip', async ({
  phone,
  page,
  chain,
  old,
  leaksOf,
}) => {
  const password = page.getByLabel('Password', { exact: true });
  await old.make(MONERUJO_PASSWORD);
  const life = await liveIn(old.rpc, chain);
  const { keys, cache } = await old.files();
  await old.rpc.call('thaw', { key_image: life.frozen });
  const spendKey = await old.rpc.secret('spend_key');
  await chain.mine(1);

  await phone.open();
  await button(page, 'Restore a wallet').click();
  await pick(page, keys.subarray(0, 700));
  await expect(page.getByRole('alert')).toContainText('cut short');
  await pick(page, zipSync({ 'Mine.keys': keys, Mine: cache }));
  await button(page, 'Continue').click();
  await expect(page.getByRole('alert')).toContainText('password does not open');
  await inspect(page, 'restore-file');
  await password.fill(MONERUJO_PASSWORD.toLowerCase());
  await finish(page, old, 'restore-file-check');
  await expect(shown(page, /Salary for January/)).toBeVisible();
  await button(page, 'Receive').click();
  await expect(shown(page, /^Subaddress #?4$/)).toBeVisible();
  await expect(shown(page, /may have been handed out/)).toBeHidden();
  await button(page, 'Close').click();

  const txid = await chain.fund(await old.make('second secret'), xmr('7'));
  await old.rpc.call('set_tx_notes', { txids: [txid], notes: ['Sold the bicycle'] });
  const second = await old.files();
  await restoreAnother(page);
  await pick(page, second.keys);
  await password.fill('second secret');
  await finish(page, old);

  await restoreAnother(page);
  await pick(page, second.keys);
  await expect(shown(page, /^Keys only/)).toBeVisible();
  await password.fill('second secret');
  await pick(page, second.cache);
  await expect(shown(page, /^Keys and cache/)).toBeVisible();
  await finish(page, old, 'restore-file-again');
  await expect(shown(page, /Sold the bicycle/)).toBeVisible();

  const secrets = {
    spendKey,
    password: 'second secret',
    transactionKey: life.payments[1].key,
    memo: 'Sold the bicycle',
    keysFile: keys.subarray(20, 80).toString('hex'),
    cacheFile: cache.subarray(20, 80).toString('hex'),
  };
  expect(await leaksOf(secrets)).toEqual([]);
});

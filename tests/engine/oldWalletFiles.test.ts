import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { chacha8 } from '@noble/ciphers/chacha.js';
import { zipSync } from 'fflate';
import { selectFacts } from '../../src/store/ledger/ledgerSelectors';
import { revealSeed } from '../../src/store/wallets/manageWallets';
import { selectWallet, selectIsWatchOnly } from '../../src/store/wallets/walletSelectors';
import { startChain } from '../../tools/chain/Chain';
import { callJsonRpc } from '../../tools/chain/rpc';
import { startMoneroProgram } from '../../tools/chain/startMoneroProgram';
import { buildMoneroProgram } from '../../tools/engine/buildMonero';
import { openDriver } from '../../tools/headless/openDriver';
import { endChild } from '../../tools/support/spawnChild';
import { removeDirectory, temporaryDirectory } from '../../tools/support/temporaryDirectory';
import { waitFor } from '../../tools/support/waitFor';
import { filesUnder, findLeaks } from '../support/findLeaks';
import {
  decrypt,
  encrypt,
  FILE_KEYS,
  liveIn,
  MONERUJO_PASSWORD,
  OldWallets,
  withSettings,
} from '../support/oldWallets';
import { xmr } from '../support/xmr';
import vectors from '../vectors/seeds.json';

let chain, directory, driver;
const old = {};

beforeAll(async () => {
  chain = await startChain();
  old.Debian = await OldWallets.start(chain);
  old.pinned = await OldWallets.start(chain, await buildMoneroProgram('monero-wallet-rpc'));
});

beforeEach(async () => {
  directory = temporaryDirectory('old-wallets');
  driver = await openDriver({ directory, nodeUrl: chain.url });
});

afterEach(async () => {
  await driver.stop();
  removeDirectory(directory);
});

afterAll(async () => {
  await Promise.all(Object.values(old).map(({ rpc }) => rpc.stop()));
  await chain.stop();
});

async function synced(id) {
  await driver.syncTo(await chain.height());
  return driver.read(id);
}

test.each(['Debian', 'pinned'])(
  'a zip of the %s wallet-rpc brings all that its cache has',
  async (which) => {
    const { rpc } = old[which];
    const address = await old[which].make(MONERUJO_PASSWORD);
    const life = await liveIn(rpc, chain);
    const { keys, cache } = await old[which].files();
    await chain.mine(1);

    const states = new Set();
    driver.app.store.subscribe(() => states.add(JSON.stringify(driver.app.getState())));
    const typed = MONERUJO_PASSWORD.replaceAll(' ', '').toLowerCase();
    const id = await driver.restoreFile([zipSync({ 'Mine.keys': keys, Mine: cache })], typed);
    const wallet = await synced(id);
    await rpc.call('thaw', { key_image: life.frozen });
    expect(wallet).toMatchObject({
      address,
      balance: (await rpc.balance()).balance,
      frozen: xmr('1'),
    });

    const rowOf = (txid) => wallet.rows.find((row) => row.txid === txid);
    for (const [txid, memo] of Object.entries(life.memos)) expect(rowOf(txid).memo).toBe(memo);
    for (const { txid, to, key } of life.payments) {
      expect(rowOf(txid).recipients.toSorted()).toEqual(to.toSorted());
      expect(await driver.transactionKey(id, txid)).toBe(key);
    }
    expect(driver.labels(id)).toEqual(life.labels);
    expect(driver.contacts()).toEqual(life.contacts);
    expect(driver.receiving(id).index).toBe(4);
    const state = driver.app.getState();
    expect(selectFacts(state, id).choices.accountNames).toEqual({
      1: { value: 'Rainy day savings', editedAt: 0 },
    });
    expect(selectWallet(state, id).addressesUnknown).toBe(false);

    const secrets = {
      spendKey: await rpc.secret('spend_key'),
      viewKey: await rpc.secret('view_key'),
      transactionKey: life.payments[1].key,
      password: MONERUJO_PASSWORD,
      keysFile: keys.subarray(20, 80).toString('hex'),
      cacheFile: cache.subarray(20, 80).toString('hex'),
    };
    expect(findLeaks(secrets, { store: [...states].join(), ...filesUnder(directory) })).toEqual([]);
  },
);

test('keys alone restore the money, and a cache that comes later overwrites nothing', async () => {
  const { rpc } = old.Debian;
  const password = ' pässword 密码 ';
  const address = await old.Debian.make(password);
  const txid = await chain.fund(address, xmr('2'));
  await rpc.refresh();
  await rpc.call('set_tx_notes', { txids: [txid], notes: ['Old memo'] });
  await rpc.call('create_address', { label: 'Old label' });
  const { keys, cache } = await old.Debian.files();

  const id = await driver.restoreFile([keys], password);
  expect(await synced(id)).toMatchObject({ address, balance: xmr('2'), rows: [{ memo: '' }] });
  expect(selectWallet(driver.app.getState(), id).addressesUnknown).toBe(true);
  await expect(driver.restoreFile([keys], password)).rejects.toThrow('walletExists');

  await driver.setMemo(id, txid, 'New memo');
  for (let round = 0; round < 2; round++) {
    expect(await driver.restoreFile([cache, keys], password)).toBe(id);
    expect((await driver.rows(id))[0].memo).toBe('New memo');
    expect(driver.labels(id)).toMatchObject([{ label: 'Old label' }]);
    expect(driver.receiving(id).index).toBe(2);
  }
});

test('a payment far past the look-ahead, and one before the file’s height, are found', async () => {
  const { rpc } = old.Debian;
  const { address, spendKey, viewKey } = await old.Debian.makeWithOwnViewKey();
  const made = [];
  for (let batch = 0; batch < 8; batch++) {
    made.push(...(await rpc.call('create_address', { count: 64 })).addresses);
  }
  await chain.fund(made[250], xmr('1'));
  await rpc.refresh();
  const { keys, cache } = await old.Debian.files();
  const late = withSettings(keys, { refresh_height: (await chain.height()) - 2 });

  const id = await driver.restoreFile([late, cache], '');
  expect(await synced(id)).toMatchObject({ address, balance: xmr('1') });
  await driver.stop();
  await chain.fund(made[511], xmr('2'));
  driver = await openDriver({ directory, nodeUrl: chain.url });
  expect((await synced(id)).balance).toBe((await rpc.balance()).balance);
  expect(driver.figures(id).balance).toBe(xmr('3'));

  // The keys alone miss both, until the cache or a backup says how far to look.
  const backup = await driver.backUp();
  await driver.create();
  await driver.deleteWallet(id);
  for (const mend of [
    () => driver.restoreFile([keys, cache], ''),
    () => driver.importBackup(backup),
  ]) {
    const from = (await chain.height()) - 1;
    const again = await driver.restore(`${address} ${spendKey} ${viewKey}`, { from });
    expect((await synced(again)).balance).toBe(0n);
    await mend();
    await waitFor(() => driver.figures(again).balance === xmr('3'));
    await driver.deleteWallet(again);
  }
});

test('Feather’s Polyseed comes along, and only if it gives the file’s keys', async () => {
  const [own, other] = vectors.polyseed16;
  await old.Debian.make('', 'restore_deterministic_wallet', { seed: own.equivalent25Words });
  for (const [words, expected] of [
    [other.phrase, []],
    [own.phrase, own.phrase.split(' ')],
  ]) {
    await old.Debian.rpc.call('set_attribute', { key: 'feather.seed', value: words });
    const id = await driver.restoreFile(Object.values(await old.Debian.files()), '');
    const seed = await driver.app.approve(driver.app.dispatch(revealSeed(id)));
    expect(seed).toMatchObject({ words: expected, spendKey: own.spendKey });
    if (expected.length === 0) await driver.create().then(() => driver.deleteWallet(id));
  }
});

test('a keys file opens in ASCII, and under the cipher of before 2018', async () => {
  await driver.create();
  const address = await old.Debian.make();
  const { keys } = await old.Debian.files();
  const lines = keys.toString('base64').replace(/.{64}/g, '$&\n');
  const ascii = `-----BEGIN MoneroAsciiDataV1-----\n${lines}\n-----END MoneroAsciiDataV1-----\n`;
  const early = encrypt(decrypt(keys, FILE_KEYS.keys), FILE_KEYS.keys, chacha8);
  for (const file of [Buffer.from(ascii), early]) {
    const id = await driver.restoreFile([file], '');
    expect(driver.figures(id).address).toBe(address);
    await driver.deleteWallet(id);
  }
});

async function stagenetKeys() {
  const folder = temporaryDirectory('stagenet');
  const flags = ['--stagenet', '--offline', '--no-dns', '--disable-rpc-login'];
  const { child, url } = await startMoneroProgram('monero-wallet-rpc', folder, [
    ...flags,
    `--daemon-address=${chain.url}`,
    `--wallet-dir=${folder}`,
    `--shared-ringdb-dir=${folder}/rings`,
  ]);
  try {
    const seed = vectors.words25[0].phrase;
    await callJsonRpc(url, 'restore_deterministic_wallet', { filename: 'test', seed });
    return readFileSync(join(folder, 'test.keys'));
  } finally {
    await endChild(child);
    removeDirectory(folder);
  }
}

async function multisigKeys() {
  const prepare = async () => {
    await old.pinned.make();
    return old.pinned.rpc.call('prepare_multisig', { enable_multisig_experimental: true });
  };
  const partner = await prepare();
  await prepare();
  await old.pinned.rpc.call('make_multisig', {
    multisig_info: [partner.multisig_info],
    threshold: 2,
  });
  return (await old.pinned.files()).keys;
}

test("a watch-only wallet's files give a watch-only wallet", async () => {
  const address = await old.Debian.make();
  const viewkey = await old.Debian.rpc.secret('view_key');
  await old.Debian.make('pass', 'generate_from_keys', { address, viewkey });
  const { keys, cache } = await old.Debian.files();
  const id = await driver.restoreFile([keys, cache], 'pass');
  expect(JSON.parse(await driver.watchCode(id))).toMatchObject({
    primaryAddress: address,
    privateViewKey: viewkey,
  });
  expect(selectIsWatchOnly(driver.app.getState(), id)).toBe(true);
});

test('each file that cannot be restored has its own refusal, and leaves nothing behind', async () => {
  await old.Debian.make();
  const { keys, cache } = await old.Debian.files();
  await old.Debian.make();
  const other = await old.Debian.files();
  const zip = zipSync({ 'a.keys': keys, a: cache });
  const flipped = Buffer.from(keys);
  flipped[flipped.length - 1] ^= 1;

  const before = Object.keys(filesUnder(directory));
  const cases = [
    ['walletFilePassword', [keys, cache], 'wrong'],
    ['walletFileCut', [keys.subarray(0, -1)]],
    ['walletFileCut', [flipped]],
    ['walletFileCut', [keys, cache.subarray(0, 100_000)]],
    ['walletFileCut', [zip.subarray(0, -100)]],
    ['walletFileUnknown', [cache]],
    ['walletCacheUnreadable', [keys, other.cache]],
    ['walletSeveral', [keys, other.keys]],
    ['walletOtherNetwork', [await stagenetKeys()]],
    ['walletMultisig', [await multisigKeys()]],
    ['walletHardware', [withSettings(keys, { key_on_device: 1 })]],
    ['walletTooManyAddresses', [withSettings(keys, { subaddress_lookahead_minor: 2 ** 31 })]],
  ];
  const outcomes = [];
  for (const [, files, password = ''] of cases) {
    outcomes.push(await driver.restoreFile(files, password).catch(({ code }) => code));
  }
  expect(outcomes).toEqual(cases.map(([code]) => code));
  expect([driver.wallets(), driver.contacts()]).toEqual([[], []]);
  expect(Object.keys(filesUnder(directory))).toEqual(before);
});

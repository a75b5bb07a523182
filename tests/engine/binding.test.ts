// Text and events across a binding. `npm run check:phones` also runs this through Kotlin and Swift.
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { openNodeEngine } from '../../modules/wallet-engine/node/openNodeEngine';
import { primaryAddressOf } from '../../src/monero/keys';
import { startChain } from '../../tools/chain/Chain';
import { removeDirectory, temporaryDirectory } from '../../tools/support/temporaryDirectory';
import { engineWallet } from '../support/engineWallet';
import { xmr } from '../support/xmr';

// JNI's own strings would spoil the emoji, and a signed or unsigned char the rest.
const TEXT = 'ключ 鍵 ß 🔑';
const parent = temporaryDirectory('binding');
let engine;
let chain;

beforeAll(async () => {
  chain = await startChain();
  engine = await openNodeEngine({ directory: join(parent, TEXT), regtest: true });
});

afterAll(async () => {
  engine.close();
  await chain.stop();
  removeDirectory(parent);
});

test('non-ASCII text comes out intact', async () => {
  const lists = await engine.seedWordLists();
  const firstWord = (name) => lists.find(({ language }) => language === name).words[0];
  expect(['Japanese', 'Russian'].map(firstWord)).toEqual(['あいこくしん', 'абажур']);
  expect(readdirSync(parent)).toEqual([TEXT]);
});

test('a wallet with a non-ASCII passphrase is restored, and its events arrive', async () => {
  const judge = await chain.wallet();
  const seedKey = await judge.secret('spend_key');
  const seed = await judge.secret('mnemonic');
  const { address } = await judge.call('restore_deterministic_wallet', {
    filename: 'offset',
    seed,
    seed_offset: TEXT,
  });
  await chain.fund(address, xmr(2));

  const { spendKey } = await engine.applySeedOffset({ spendKey: seedKey, passphrase: TEXT });
  expect(primaryAddressOf(spendKey)).toBe(address);

  const events = [];
  engine.subscribe((event) => events.push(event));
  const walletId = 'restored';
  await engine.createWallet({
    walletId,
    spendKey,
    password: TEXT,
    syncPassword: 'view',
    restoreHeight: 0,
  });
  await engine.setNetwork({ node: { url: chain.url }, proxy: null });
  await engine.sync({ walletIds: [walletId] });
  const { balance } = await engineWallet(() => engine, walletId).read();

  expect(balance).toBe(xmr(2));
  expect(events).toContainEqual(
    expect.objectContaining({ event: 'walletSynced', walletId, height: await chain.height() }),
  );
});

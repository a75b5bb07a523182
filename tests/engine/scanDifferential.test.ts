import { createHmac, randomBytes } from 'node:crypto';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { xchacha20poly1305 } from '@noble/ciphers/chacha.js';

import { RpcWallet } from '../../tools/chain/RpcWallet';
import { Fn, Fp, Point, scalarBytes } from '../../tools/generatedChain/curve';
import { GeneratedChain } from '../../tools/generatedChain/GeneratedChain';
import { Payee } from '../../tools/generatedChain/Payee';
import { serveChain } from '../../tools/generatedChain/serveChain';
import { removeDirectory, temporaryDirectory } from '../../tools/support/temporaryDirectory';
import { holdRanges, scanGenerated } from '../support/generatedNode';
import { mineOddPayments } from '../support/oddPayments';
import { expectTruth, PASSWORDS, readTruth, type Truth } from '../support/scanning';

const SEEDS = (process.env.SCAN_SEEDS ?? 'one').split(',');

async function askWallet2(chain: GeneratedChain, payees: Payee[], program?: string) {
  const directory = temporaryDirectory('wallet2');
  const node = await serveChain(chain);
  const wallet2 = await RpcWallet.start(directory, node.url, program);
  const truths: Truth[] = [];
  try {
    for (const { address, spendKey: spendkey, viewKey: viewkey } of payees) {
      await wallet2.call('generate_from_keys', { filename: address, address, spendkey, viewkey });
      truths.push(await readTruth(wallet2));
    }
  } finally {
    await Promise.all([wallet2.stop(), node.stop()]);
    removeDirectory(directory);
  }
  return truths;
}

describe.each(SEEDS)('finds what plain wallet2 finds on the chain of seed %s', (seed) => {
  const chain = new GeneratedChain({ seed, transactionsPerBlock: 5 });
  // X25519 takes the view key of one, and the negative of the other's.
  const names = Array.from({ length: 40 }, (_, number) => `${seed} ${number}`);
  const payees = [true, false].map(
    (high) => new Payee(names.find((name) => new Payee(name).viewScalar >= 2n ** 251n === high)!),
  );
  const truths: Truth[] = [];

  beforeAll(async () => {
    const certain = payees.map((payee) => mineOddPayments(chain, payee));
    truths.push(...(await askWallet2(chain, payees, process.env.SCAN_PEER)));
    for (const { outputs } of truths) {
      expect(outputs.length).toBeGreaterThanOrEqual(certain[0]!);
      expect(outputs.filter(({ spent }) => spent)).toHaveLength(6);
    }
  });

  // Several wallets share part of the sieve's work.
  test.each([
    { name: 'alone, unlocked' },
    { name: 'alone and locked, in short answers', locked: true, node: { maxTransactions: 40 } },
    { name: 'together, locked', together: true, locked: true },
    {
      name: 'together, from an old node',
      together: true,
      node: { old: true, maxTransactions: 300 },
    },
  ])('$name', async ({ node, locked, together }) => {
    const scan = await scanGenerated(chain, node);
    const ids = together ? ['0', '1', '2', '3'] : ['0', '1'];
    await Promise.all(ids.map((id, number) => scan.add(id, payees[number % 2]!)));
    if (locked) await scan.engine.lockWallets();
    if (together) await scan.sync(...ids);
    for (const [number, id] of ids.entries()) {
      await scan.sync(id);
      await scan.unlock(id);
      await expectTruth(scan, id, truths[number % 2]!);
    }
    expect(scan.node.counts.faultsTowardsBan).toBe(0);
  });

  test('in a thorough rescan, which makes up for the blocks that it passed while locked', async () => {
    const scan = await scanGenerated(chain);
    await addWithoutSieve(scan, 'a', payees[0]!);

    const held = holdRanges(scan.relay, 2, chain.height - 1);
    const syncing = scan.sync('a');
    await held.reached;
    await scan.engine.lockWallets();
    held.release();
    await syncing;
    await scan.unlock('a');
    await scan.sync('a');
    await expectTruth(scan, 'a', truths[0]!);
  });
});

// Monero disagrees with itself on this key. Its x86 assembly reduces the coordinate. Its portable
// code, which is all that ARM has, refuses it, and wallet2 then takes the neutral derivation.
test('a key with y = p + 18 pays as the wallet2 in this engine reads it', async () => {
  const payee = new Payee('unreduced');
  const chain = new GeneratedChain({ seed: 'unreduced', transactionsPerBlock: 2 });
  const bytes = scalarBytes(Fp.ORDER + 18n);
  const point = Point.fromBytes(scalarBytes(18n)).clearCofactor();
  const [reduced, refused] = [point.multiply(payee.viewScalar), Point.ZERO].map((shared, index) => {
    const derivationFor = () => Buffer.from(shared.toBytes());
    const amount = 5n + BigInt(index);
    chain.mine([chain.payment(payee, { amount }, { bytes, derivationFor })]);
    return amount;
  });

  const scan = await scanGenerated(chain);
  await addWithoutSieve(scan, 'plain', payee);
  await scan.add('sieved', payee);
  await scan.sync('plain', 'sieved');
  // A hosted engine is the phones' build, which has no x86 assembly.
  const expected = process.arch === 'x64' && !process.env.TACIT_HOST ? reduced : refused;
  expect([await scan.balance('plain'), await scan.balance('sieved')]).toEqual([expected, expected]);
  const [truth] = await askWallet2(chain, [payee]);
  expect(truth!.balance).toBe(process.arch === 'x64' ? reduced : refused);
});

/** All that this wallet finds is wallet2's own doing. It restarts the engine. */
async function addWithoutSieve(scan, walletId: string, payee: Payee) {
  await scan.add(walletId, payee);
  await scan.engine.rescan({ walletId, height: 0, thorough: true });
  await editScanFile(scan, walletId, blindSieve);
  await scan.open(walletId);
  await scan.unlock(walletId);
}

/** Spoils the sieve's table, which has 51 accounts with 201 fingerprints of 8 bytes. */
function blindSieve(content: Buffer) {
  const table = content.indexOf(Buffer.of(1, 51, 201, 1)) + 2;
  expect(table).toBeGreaterThan(2);
  for (let account = 0; account < 51; account++) {
    randomBytes(201 * 8).copy(content, table + account * (2 + 201 * 8) + 2);
  }
}

async function editScanFile(scan, walletId: string, edit: (content: Buffer) => void) {
  const path = join(scan.directory, walletId, 'scan');
  const key = createHmac('sha256', PASSWORDS.syncPassword).update(`scan of ${walletId}`).digest();
  const sealed = readFileSync(path);
  const version = sealed.subarray(0, 1);
  const content = xchacha20poly1305(key, sealed.subarray(1, 25), version).decrypt(
    sealed.subarray(25),
  );
  edit(Buffer.from(content.buffer, content.byteOffset, content.length));
  const nonce = randomBytes(24);
  await scan.restart(() =>
    writeFileSync(
      path,
      Buffer.concat([version, nonce, xchacha20poly1305(key, nonce, version).encrypt(content)]),
    ),
  );
}

test('view keys at both ends of their range and at each seam work, alone and together', async () => {
  const overhang = Fn.ORDER - 2n ** 252n;
  const viewKeys = [1n, overhang, overhang + 1n, 2n ** 251n - 1n, 2n ** 251n];
  viewKeys.push(2n ** 252n - 1n, 2n ** 252n, Fn.ORDER - 1n);
  const chain = new GeneratedChain({ seed: 'view keys', transactionsPerBlock: 2 });
  function payEach() {
    for (const viewKey of viewKeys) {
      const payee = new Payee(viewKey.toString(16), viewKey);
      chain.mine(Array.from({ length: 6 }, () => chain.payment(payee, { amount: 5n })));
    }
  }

  const scan = await scanGenerated(chain);
  const ids = viewKeys.map((viewKey) => viewKey.toString(16));
  for (const id of ids) {
    await scan.add(id, new Payee(id));
    // No spend key hashes to a chosen view key.
    await editScanFile(scan, id, (content) => content.set(scalarBytes(BigInt(`0x${id}`)), 1));
  }
  for (const id of ids) await scan.open(id);
  const found = () => Promise.all(ids.map(async (id) => (await scan.read(id)).transactions.length));

  payEach();
  for (const id of ids) await scan.sync(id);
  expect(await found()).toEqual(ids.map(() => 6));
  payEach();
  await scan.sync(...ids);
  expect(await found()).toEqual(ids.map(() => 12));
});

test.each([false, true])(
  'finds payments that climb the subaddresses (locked: %s)',
  async (locked) => {
    const payee = new Payee('climber');
    const chain = new GeneratedChain({ seed: 'climb', transactionsPerBlock: 2 });
    const pay = (account: number, index: number) =>
      chain.payment(payee, { amount: 1n, account, index });
    for (let step = 1; step <= 5; step += 1) chain.mine([pay(0, 199 * step)]);
    // In one block, with the farthest first.
    chain.mine([8, 7, 6].map((step) => pay(0, 199 * step)));
    chain.mine([pay(49, 0)]);
    chain.mine([pay(98, 398), pay(98, 199)]);

    const scan = await scanGenerated(chain);
    await scan.add('a', payee);
    if (locked) await scan.engine.lockWallets();
    await scan.sync('a');
    // And one step more after a cold start.
    chain.mine([pay(0, 199 * 9)]);
    await scan.restart();
    await scan.open('a');
    await scan.sync('a');
    await scan.unlock('a');
    expect(await scan.balance('a')).toBe(12n);
  },
);

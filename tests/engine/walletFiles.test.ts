import { once } from 'node:events';
import * as fs from 'node:fs';
import { join } from 'node:path';

import { openNodeEngine } from '../../modules/wallet-engine/node/openNodeEngine';
import { type Chain, startChain } from '../../tools/chain/Chain';
import { endChild, spawnChild } from '../../tools/support/spawnChild';
import { removeDirectory, temporaryDirectory } from '../../tools/support/temporaryDirectory';
import { createEngineWallet, PASSWORDS } from '../support/engineWallet';
import { xmr } from '../support/xmr';

const directory = temporaryDirectory('wallet-files');
let chain: Chain;
let engine: Awaited<ReturnType<typeof openNodeEngine>>;

async function restart() {
  engine?.close();
  engine = await openNodeEngine({ directory, regtest: true });
  await engine.setNetwork({ node: { url: chain.url }, proxy: null });
}

beforeAll(async () => {
  chain = await startChain();
  await restart();
});

afterAll(async () => {
  engine.close();
  await chain.stop();
  removeDirectory(directory);
});

/** Whether the bytes are anywhere in the writable memory of a child of this test. */
function memoryHolds(processId: number, bytes: Buffer): boolean {
  const memory = fs.openSync(`/proc/${processId}/mem`, 'r');
  const maps = fs.readFileSync(`/proc/${processId}/smaps`, 'utf8');
  const regions = [...maps.matchAll(/^(\w+)-(\w+) rw-p[^]*?^Rss: +(\d+)/gm)];
  const found = regions.some(([, from, to, resident]) => {
    if (resident === '0') return false;
    const content = Buffer.allocUnsafeSlow(Number(BigInt(`0x${to}`) - BigInt(`0x${from}`)));
    const length = fs.readSync(memory, content, 0, content.length, BigInt(`0x${from}`));
    return content.subarray(0, length).includes(bytes);
  });
  fs.closeSync(memory);
  return found;
}

test('locking leaves no copy of the spend key in memory, and nothing is logged or stored in the clear', async () => {
  const home = fs.mkdtempSync(join(directory, '.child-'));
  const script = join(__dirname, '../support/engineProcess.ts');
  const child = spawnChild(process.execPath, ['--import', 'tsx', script, home], {
    stdio: ['ignore', 'pipe', 'pipe', 'ipc'],
  });
  let printed = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (printed += text));
  const call =
    (method) =>
    async (params = {}) => {
      child.send([method, params]);
      const [{ result, error }] = await once(child, 'message');
      if (error) throw new Error(error);
      return result;
    };
  const remote = new Proxy({}, { get: (_target, method) => call(method) });

  try {
    await once(child, 'message');
    await remote.setNetwork({ node: { url: chain.url }, proxy: null });
    const wallet = await createEngineWallet(() => remote, await chain.height());
    const txid = await chain.fund(wallet.address, xmr(1));
    await wallet.sync();
    // Monero's library logs this failure with the amounts.
    await expect(wallet.sign(wallet.address, xmr(0.9999))).rejects.toThrow('notEnoughFunds');
    const { keyImages } = await wallet.sign(chain.faucetAddress, xmr(0.1));

    const spendKey = Buffer.from(wallet.spendKey, 'hex');
    expect(memoryHolds(child.pid, spendKey)).toBe(true);
    await remote.lockWallets();
    expect(memoryHolds(child.pid, spendKey)).toBe(false);
    expect(printed).toBe('');

    const files = fs
      .globSync('**/*', { cwd: home, withFileTypes: true })
      .filter((entry) => entry.isFile());
    expect(files.map(({ name }) => name).sort()).toEqual(['coins', 'decoys', 'key', 'scan']);
    const stored = Buffer.concat(
      files.map((file) => fs.readFileSync(join(file.parentPath, file.name))),
    );
    for (const secret of [wallet.spendKey, txid, keyImages[0]]) {
      expect([stored.includes(secret, 0, 'hex'), stored.includes(secret)]).toEqual([false, false]);
    }
    await remote.deleteWallet({ walletId: wallet.walletId });
    expect(fs.readdirSync(home)).toEqual([]);
  } finally {
    await endChild(child);
  }
});

test.each(['scan', 'coins'])(
  'a file of %s that cannot be written is a fault, and loses nothing',
  async (name) => {
    const wallet = await createEngineWallet(() => engine, await chain.height());
    const path = join(directory, wallet.walletId, name);
    fs.renameSync(path, `${path}.aside`);
    fs.mkdirSync(join(path, 'inside'), { recursive: true });
    const txid = await chain.fund(wallet.address, xmr(1));
    await expect(wallet.sync()).rejects.toThrow('saveFailed');

    await restart();
    fs.rmSync(path, { recursive: true });
    fs.renameSync(`${path}.aside`, path);
    await wallet.reopen();
    expect(await wallet.sync()).toMatchObject({ transactions: [{ txid }], balance: xmr(1) });
  },
);

test('a file of coins that is cut short at any point loses nothing that a sync cannot mend', async () => {
  const wallet = await createEngineWallet(() => engine, await chain.height());
  const folder = join(directory, wallet.walletId);
  for (let payment = 0; payment < 2; payment++) {
    await chain.fund(wallet.address, xmr(1));
    await wallet.sync();
    await engine.lockWallets();
    await restart();
    await wallet.reopen();
  }
  await restart();
  fs.cpSync(folder, `${folder}.whole`, { recursive: true });
  const { size } = fs.statSync(join(folder, 'coins'));
  for (const kept of [size - 1, size - 100, size >> 1, 3, 0]) {
    fs.cpSync(`${folder}.whole`, folder, { recursive: true });
    fs.truncateSync(join(folder, 'coins'), kept);
    // The app rebuilds a damaged wallet from its seed.
    await wallet
      .reopen()
      .catch((error) => (error.code === 'walletDamaged' ? wallet.create() : Promise.reject(error)));
    expect([kept, (await wallet.sync()).balance]).toEqual([kept, xmr(2)]);
    await restart();
  }
  fs.rmSync(`${folder}.whole`, { recursive: true });
});

test('files that are missing, or that belong to another wallet, read as damaged', async () => {
  const [first, second] = await Promise.all(
    [0, 0].map((from) => createEngineWallet(() => engine, from)),
  );
  await restart();
  fs.copyFileSync(
    join(directory, first.walletId, 'coins'),
    join(directory, second.walletId, 'coins'),
  );
  fs.rmSync(join(directory, first.walletId), { recursive: true });
  await expect(first.reopen()).rejects.toThrow('walletDamaged');
  await expect(second.reopen()).rejects.toThrow('walletDamaged');
  await expect(second.read()).rejects.toThrow('walletNotOpen');
});

test.each([
  ['an id that leaves the folder', { walletId: '../outside' }],
  ['a key that is cut short', { spendKey: 'abcd' }],
  ['a key that is not hex', { spendKey: 'z'.repeat(64) }],
  ['a negative height', { restoreHeight: -1 }],
])('%s is refused, and writes nothing', async (_what, change) => {
  const before = await engine.listWallets();
  const params = { walletId: 'refused', spendKey: '01'.repeat(32), restoreHeight: 0, ...PASSWORDS };
  await expect(engine.createWallet({ ...params, ...change })).rejects.toThrow('badRequest');
  expect(await engine.listWallets()).toEqual(before);
});

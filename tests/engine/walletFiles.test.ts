import { once } from 'node:events';
import * as fs from 'node:fs';
import { join } from 'node:path';

import { openNodeEngine } from '../../modules/wallet-engine/node/openNodeEngine';
import { type Chain, startChain } from '../../tools/chain/Chain';
import { endChild, spawnChild } from '../../tools/support/spawnChild';
import { removeDirectory, temporaryDirectory } from '../../tools/support/temporaryDirectory';
import { createEngineWallet, PASSWORDS } from '../support/engineWallet';
import { xmr } from '../support/xmr';

const FUNDED = { accounts: [{ unlocked: `${xmr(1)}` }] };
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
    await expect(wallet.prepare(wallet.address, xmr(0.9999))).rejects.toThrow('notEnoughFunds');
    const { keyImages } = await wallet.prepare(chain.faucetAddress, xmr(0.1));

    const spendKey = Buffer.from(wallet.spendKey, 'hex');
    expect(memoryHolds(child.pid, spendKey)).toBe(true);
    await remote.lockWallets();
    expect(memoryHolds(child.pid, spendKey)).toBe(false);
    expect(printed).toBe('');

    const files = fs
      .globSync('**/*', { cwd: home, withFileTypes: true })
      .filter((entry) => entry.isFile());
    expect(files.map(({ name }) => name).sort()).toEqual(['key', 'ledger', 'rings', 'scan']);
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

describe('a file that cannot be replaced', () => {
  /** Gives how the sync ended, after checking that a stop at that point loses nothing. */
  async function syncWithout(name) {
    const wallet = await createEngineWallet(() => engine, await chain.height());
    const path = join(directory, wallet.walletId, name);
    const before = fs.readFileSync(path);
    // The new content goes to this name first, and a folder cannot be written.
    const obstacle = `${path}.new`;
    fs.mkdirSync(join(obstacle, 'inside'), { recursive: true });
    const txid = await chain.fund(wallet.address, xmr(1));
    const outcome = await wallet.sync().catch((error) => error);

    await restart();
    expect(fs.readFileSync(path)).toEqual(before);
    fs.rmSync(obstacle, { recursive: true });
    await wallet.reopen();
    expect(await wallet.sync()).toMatchObject({ transactions: [{ txid }], ...FUNDED });
    return outcome;
  }

  test("fails the sync where it is the scan's", async () => {
    expect(await syncWithout('scan')).toMatchObject({ code: 'saveFailed' });
  });

  test("hides no money where it is the ledger's, since the scan's file keeps what that lacks", async () => {
    expect(await syncWithout('ledger')).toMatchObject(FUNDED);
  });
});

test('files that are missing, or that belong to another wallet, read as damaged', async () => {
  const [first, second] = await Promise.all(
    [0, 0].map((from) => createEngineWallet(() => engine, from)),
  );
  await restart();
  fs.copyFileSync(
    join(directory, first.walletId, 'ledger'),
    join(directory, second.walletId, 'ledger'),
  );
  fs.rmSync(join(directory, first.walletId), { recursive: true });
  await expect(first.reopen()).rejects.toThrow('walletDamaged');
  await expect(second.reopen()).rejects.toThrow('walletDamaged');
  await expect(second.read()).rejects.toThrow('walletLocked');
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

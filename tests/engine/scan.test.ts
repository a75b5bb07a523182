import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import english from '../../src/locales/en.json';
import { startChain } from '../../tools/chain/Chain';
import { BLOCKS, stall } from '../../tools/chain/faults';
import { startRelay } from '../../tools/chain/relay';
import { startSocksProxy } from '../../tools/network/socksProxy';
import { removeDirectory, temporaryDirectory } from '../../tools/support/temporaryDirectory';
import { waitFor } from '../../tools/support/waitFor';
import { OldWallets } from '../support/oldWallets';
import vectors from '../vectors/seeds.json';

const XMR = 10n ** 12n;
const [polyseed] = vectors.polyseed16;
const altered = vectors.invalid.cases[0].input;
const temporary = temporaryDirectory('scan-test');
let chain;

beforeAll(async () => {
  chain = await startChain();
});

afterAll(async () => {
  await chain.stop();
  removeDirectory(temporary);
});

function startScan(flags, phrases) {
  const child = spawn(process.execPath, ['--import', 'tsx', 'tools/scan/main.ts', ...flags], {
    cwd: join(__dirname, '../..'),
    env: { ...process.env, TMPDIR: temporary },
  });
  child.stdin.end(phrases.join('\r\n'));
  const ended = Promise.all([text(child.stdout), text(child.stderr), once(child, 'exit')]);
  const result = ended.then(([output, progress, [code]]) => {
    // The TypeScript loader's cache holds only our own code.
    expect(readdirSync(temporary).filter((name) => !name.startsWith('tsx-'))).toEqual([]);
    return {
      code,
      progress,
      lines: output
        .split('\n')
        .filter(Boolean)
        .map((line) => JSON.parse(line)),
    };
  });
  return { child, result };
}

const scan = (flags, phrases) => startScan(flags, phrases).result;

test('takes keys and Cake’s code, each to the address and balance of monero-wallet-rpc', async () => {
  const old = await OldWallets.start(chain);
  const cases = [];
  async function add(address, ...texts) {
    await chain.fund(address, BigInt(cases.length + 1) * XMR);
    const balance = `${(await old.rpc.balance()).balance}`;
    cases.push(...texts.map((line) => ({ line, address, balance })));
  }
  try {
    const odd = await old.makeWithOwnViewKey();
    const query = `spend_key=${odd.spendKey}&view_key=${odd.viewKey}`;
    await add(odd.address, Object.values(odd).join(' '), `monero_wallet:${odd.address}?${query}`);
    await add(await old.make(), await old.rpc.secret('spend_key'));
    const [seed, passphrase] = [await old.rpc.secret('mnemonic'), 'a+b c&d'];
    const code = `monero-wallet:?${new URLSearchParams({ seed, height: '1', passphrase })}`;
    const params = { seed, seed_offset: passphrase };
    await add(await old.make('', 'restore_deterministic_wallet', params), code);

    const watching = `${odd.address} ${odd.viewKey}`;
    const refused = vectors.words25[1].phrase.split(' ').toSpliced(6, 1).join(' ');
    const flags = ['--regtest', '--node', chain.url];
    const { lines } = await scan(flags, [watching, ...cases.map(({ line }) => line), refused]);
    expect(lines).toMatchObject([
      ...[cases[0], ...cases].map(({ address, balance }) => ({ address, balance })),
      { error: english.errors.seedWordMissing },
    ]);
    expect((await scan(flags, [watching])).lines).toMatchObject([
      { address: odd.address, balance: null, received: cases[0].balance },
    ]);
  } finally {
    await old.rpc.stop();
  }
});

test('agrees with monero-wallet-rpc on a wallet that has received and spent in two accounts', async () => {
  const judge = await chain.wallet();
  const { address: second } = await judge.call('create_account');
  await chain.payMany([
    { address: judge.address, amount: 2n * XMR },
    { address: second, amount: 3n * XMR },
    { address: polyseed.primaryAddress, amount: XMR },
  ]);
  await chain.mine(10);
  await judge.transfer([{ address: chain.faucetAddress, amount: XMR / 3n }]);
  await chain.mine(2);
  const { balance, unlocked } = await judge.balance();
  expect(unlocked).toBeLessThan(balance);

  const phrases = [
    await judge.secret('mnemonic'),
    altered,
    '',
    polyseed.phrase,
    polyseed.equivalent25Words,
  ];
  const height = await chain.height();
  const paid = {
    address: polyseed.primaryAddress,
    balance: `${XMR}`,
    unlocked: `${XMR}`,
    transactions: 1,
    height,
  };
  const { code, lines } = await scan(['--regtest', '--node', chain.url], phrases);
  expect(lines).toEqual([
    {
      address: judge.address,
      balance: `${balance}`,
      unlocked: `${unlocked}`,
      transactions: 2,
      height,
    },
    { error: english.errors.seedChecksum },
    paid,
    paid,
  ]);
  expect(code).toBe(1);

  // Alone, the Polyseed starts at its birthday, which this short chain has not reached.
  const proxy = await startSocksProxy();
  const flags = [
    '--regtest',
    '--node',
    `node.test:${chain.port}`,
    '--proxy',
    `127.0.0.1:${proxy.address.port}`,
  ];
  const alone = await scan(flags, [polyseed.phrase]).finally(proxy.stop);
  expect(alone).toMatchObject({ code: 0, lines: [paid] });

  const late = await scan(
    ['--regtest', '--node', chain.url, '--height', `${height - 1}`],
    [polyseed.phrase],
  );
  expect(late.lines).toEqual([{ ...paid, balance: '0', unlocked: '0', transactions: 0 }]);
});

test('--offline prints the address alone, by the chosen derivation', async () => {
  const { phrase, primaryAddress } = vectors.words24.vectors[1];
  const { code, lines } = await scan(
    ['--regtest', '--offline', '--derivation', 'ledger'],
    [phrase],
  );
  expect({ code, lines }).toEqual({ code: 0, lines: [{ address: primaryAddress }] });
});

test('refuses a height past the tip, and never repeats words given as arguments', async () => {
  const { lines } = await scan(
    ['--regtest', '--node', chain.url, '--height', '99999'],
    [polyseed.phrase],
  );
  expect(lines).toEqual([{ error: english.errors.restoreHeightPastTip }]);

  const { code, progress } = await scan(['--regtest', ...polyseed.phrase.split(' ')], []);
  expect(code).toBe(1);
  expect(progress).toContain('standard input');
  expect(progress).not.toContain('payment');
});

test('leaves no file when it is interrupted in mid-scan', async () => {
  const relay = await startRelay(chain.url);
  let asked = false;
  relay.on(BLOCKS, () => ((asked = true), stall()()));
  const { child, result } = startScan(['--regtest', '--node', relay.url], [polyseed.phrase]);
  await waitFor(() => asked);
  child.kill('SIGINT');
  expect(await result.finally(() => relay.stop())).toMatchObject({ code: 130, lines: [] });
});

test('logs in to a node, and says so when the login is wrong', async () => {
  await chain.stopNode();
  await chain.startNode({ flags: ['--rpc-login', 'ana:sec:ret'] });
  const login = (as) =>
    scan(['--regtest', '--node', chain.url, '--login', as], [polyseed.phrase, altered]);
  expect((await login('ana:sec:ret')).lines[0].address).toBe(polyseed.primaryAddress);
  expect((await login('ana:wrong')).lines).toEqual([
    { error: english.errors.nodeLogin },
    { error: english.errors.seedChecksum },
  ]);
});

// What a wallet finds must not show in what it asks, or in when it asks.
import { execFileSync } from 'node:child_process';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { GeneratedChain } from '../../tools/generatedChain/GeneratedChain';
import { Payee, type OwnedOutput } from '../../tools/generatedChain/Payee';
import { waitFor } from '../../tools/support/waitFor';
import { payee } from '../support/busyChain';
import { scanGenerated, spelledRequests } from '../support/generatedNode';
import { linkKeysOf } from '../support/linkKeys';
import { faultOf } from '../support/networkEngine';
import { PASSWORDS } from '../support/scanning';

const stranger = new Payee('stranger');

/** Coin 0 comes before block 5. Links have no change, as with Max, and come after 1,000 other coins. */
function chainWithLinks() {
  const chain = new GeneratedChain({ seed: 'links', transactionsPerBlock: 2 });
  chain.reachToday();
  const coins = Array.from({ length: 4 }, (_, index) => {
    const payment = chain.payment(payee, { amount: 100n, index: 1 });
    chain.mine([payment]);
    if (index === 0) chain.mineUpTo(10);
    return payment.output;
  });
  const key = chain.newKey();
  const outputs = Array.from({ length: 1000 }, (_, at) => payee.output(key, at, { amount: 1n }));
  chain.mine([{ ...chain.payment(payee, { amount: 1n }, key), outputs }]);

  function fund(...inputs: OwnedOutput[]) {
    const link = new Payee(linkKeysOf(payee.spendKey, inputs[0].keyImage()).scalar);
    const funding = chain.payment(link, { amount: 90n });
    chain.mine([{ ...funding, inputs: inputs.map((coin) => chain.spending(coin)) }]);
    return funding.output;
  }
  function claim(link: OwnedOutput, height: number) {
    chain.mineUpTo(height);
    const sweep = chain.sweep(link);
    chain.mine([sweep]);
    return { txid: chain.identify(sweep).txid.toString('hex'), height };
  }
  const links = [fund(coins[1]), fund(coins[0], coins[2]), fund(coins[3])];
  // The last is only a decoy.
  chain.mine([{ ...chain.crowd.transaction(), inputs: [chain.crowd.input(links[2].globalIndex)] }]);
  const claims = [claim(links[1], 200), claim(links[0], 380)];
  chain.mine([chain.payment(payee, { amount: 7n })]);
  chain.mineUpTo(400);
  return { chain, links, claims };
}

describe('F2: a scan never goes back', () => {
  const { chain, links, claims } = chainWithLinks();

  async function restore(wallet: Payee, meanwhile: 'unlocked' | 'locked' | 'restarted', from = 0) {
    const scan = await scanGenerated(chain);
    await scan.add('a', wallet, from);
    if (meanwhile !== 'unlocked') await scan.engine.lockWallets();
    await scan.sync('a');
    if (meanwhile === 'restarted') await scan.restart().then(() => scan.open('a'));
    await scan.unlock('a');
    await scan.sync('a');
    return scan;
  }

  async function expectClaims(scan, expected) {
    const { transactions } = await scan.read('a');
    const heights = transactions.map(({ height }) => height);
    expect(heights).toEqual(heights.toSorted((left, right) => left - right));
    expect(transactions.filter(({ link }) => link)).toHaveLength(links.length);
    expect(transactions.filter(({ linkSpends }) => linkSpends)).toMatchObject(expected);
    return transactions;
  }

  test.each([
    ['unlocked', 0],
    ['locked', 0],
    ['restarted', 0],
    // It knows only one input of the second link.
    ['locked', 5],
  ] as const)('for links among many coins, %s, from block %i', async (meanwhile, from) => {
    const scan = await restore(payee, meanwhile, from);
    const other = await restore(stranger, meanwhile, from);
    expect(spelledRequests(scan.relay)).toEqual(spelledRequests(other.relay));
    const found = await expectClaims(scan, claims);

    await scan.engine.rescan({ walletId: 'a', height: from, thorough: true });
    await scan.sync('a');
    expect((await scan.read('a')).transactions).toEqual(found);
  });

  test('for the coin of a link that it claims, or had claimed before it was rebuilt', async () => {
    const [scan, other] = [await scanGenerated(chain), await restore(stranger, 'unlocked')];
    const [first, second] = links.map((link) => link.keyImage().toString('hex'));
    const wallet = { walletId: 'a', spendKey: stranger.spendKey, restoreHeight: 0, ...PASSWORDS };
    await scan.engine.createWallet({ ...wallet, watched: [first] });
    await scan.restart().then(() => scan.open('a'));
    await scan.sync('a');
    await scan.unlock('a');
    expect(await scan.engine.watchCoins({ walletId: 'a', keyImages: [second] })).toEqual({
      height: chain.height,
    });
    await scan.sync('a');
    expect(spelledRequests(scan.relay)).toEqual(spelledRequests(other.relay));
    expect((await scan.read('a')).transactions).toMatchObject([claims[1]]);
  });

  test('and a claim that a reorg took meanwhile does not count', async () => {
    const scan = await scanGenerated(chain);
    await scan.add('a', payee);
    await scan.engine.lockWallets();
    await scan.sync('a');
    chain.dropFrom(370);
    chain.mineUpTo(405);
    await scan.sync('a');
    await scan.unlock('a');
    await expectClaims(scan, [claims[0]]);
  });
});

test('no request waits for the work that hits make', async () => {
  const chain = new GeneratedChain({ seed: 'held', transactionsPerBlock: 1 });
  for (let height = 100; height <= 2500; height += 100) {
    chain.mineUpTo(height);
    chain.mine([chain.payment(payee, { amount: 1n })]);
  }
  // So large that some is fetched after the wallet is at the tip.
  chain.pool = Array.from({ length: 1000 }, () => chain.identify(chain.crowd.transaction()));
  const free = await scanGenerated(chain);
  await free.add('a', stranger);
  await free.sync('a');
  await free.sync('a');

  const held = await scanGenerated(chain);
  await held.add('a', payee);
  // A save stands still until somebody reads this pipe, and the judge stands behind the save.
  const pipe = join(held.directory, 'a', 'scan.new');
  execFileSync('mkfifo', [pipe]);
  const syncs = [faultOf(held.sync('a'))];
  const fetches = ({ relay }) => relay.requests.filter(({ name }) => name === '/gettransactions');
  try {
    await waitFor(() => fetches(held).length === fetches(free).length);
    syncs.push(faultOf(held.sync('a')));
    await waitFor(() => held.relay.requests.length === free.relay.requests.length);
    expect(spelledRequests(held.relay)).toEqual(spelledRequests(free.relay));
    expect(held.events.map(({ event }) => event)).not.toContain('walletSynced');
  } finally {
    await readFile(pipe);
  }
  await Promise.all(syncs);
  await held.sync('a');
  expect(await held.balance('a')).toBe(25n);
});

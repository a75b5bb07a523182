// On generated chains, since today's nodes relay no time locks and regtest pays one miner a block.
import { globSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { BLOCKS, rewrite } from '../../tools/chain/faults';
import { extraFields } from '../../tools/generatedChain/encodeTransaction';
import { GeneratedChain } from '../../tools/generatedChain/GeneratedChain';
import { Payee } from '../../tools/generatedChain/Payee';
import { serveChain } from '../../tools/generatedChain/serveChain';
import { eventually } from '../support/eventually';
import { keep, openPhone } from '../support/phones';
import { xmr } from '../support/xmr';

const payee = new Payee('ledger cases');
const DAY = 86_400_000;
const PAGE = 4096;

async function setUp() {
  const chain = new GeneratedChain({ seed: 'ledger cases', transactionsPerBlock: 0 });
  chain.reachToday();
  chain.mineUpTo(20);
  const phone = await openPhone((await keep(serveChain(chain))).url, payee);
  await phone.sync();
  return { chain, phone };
}

const inAYear = Date.now() + 365 * DAY;
const aboutThen = expect.closeTo(inAYear, -Math.log10(2 * DAY));

test.each([
  ['until a date', BigInt(Math.floor(inAYear / 1000)), aboutThen],
  ['for a year of blocks', 20n + 365n * 720n, aboutThen],
  ['for ever', 2n ** 63n, null],
])(
  'E12: a coin that is locked %s stands apart, from the pool on',
  async (_how, unlockTime, until) => {
    const { chain, phone } = await setUp();
    const locked = { ...chain.payment(payee, { amount: xmr(2) }), unlockTime };
    const timeLocked = [{ amount: xmr(2), until }];
    chain.pool = [chain.identify(locked)];
    await phone.sync();
    const pooled = await phone.read(phone.id);

    chain.pool = [];
    chain.mine([locked, chain.payment(payee, { amount: xmr(1) })]);
    await phone.sync();
    expect(await phone.read(phone.id)).toMatchObject({
      balance: xmr(3),
      unlocking: [{ amount: xmr(1), height: 30 }],
      timeLocked,
    });
    expect(pooled).toMatchObject({ balance: 0n, unlocking: [], timeLocked });

    chain.mineUpTo(40);
    await phone.sync();
    expect(await phone.read(phone.id)).toMatchObject({
      unlocked: xmr(1),
      unlocking: [],
      timeLocked,
    });
  },
);

test('E18: History follows a rescan that corrects an amount 200 blocks back', async () => {
  const { chain, phone } = await setUp();
  const key = chain.newKey();
  const payment = chain.payment(payee, { amount: xmr(1) }, key);
  const lie = payee.output(key, 0, { amount: xmr(9) });
  const stopLying = phone.relay.on(
    BLOCKS,
    rewrite((body) => {
      for (const field of ['hiddenAmount', 'commitment']) {
        const at = body.indexOf(payment.output[field]);
        if (at >= 0) body.set(lie[field], at);
      }
      return body;
    }),
  );
  chain.mine([payment]);
  chain.mineUpTo(chain.height + 200);
  await phone.sync();
  const showing = (amount) => ({ balance: xmr(amount), rows: [{ effect: xmr(amount) }] });
  expect(await phone.read(phone.id)).toMatchObject(showing(9));

  stopLying();
  await phone.rescan(phone.id);
  await phone.sync();
  await eventually(async () => expect(await phone.read(phone.id)).toMatchObject(showing(1)));
  await phone.restart();
  expect(await phone.read(phone.id)).toMatchObject(showing(1));
});

function filesIn(folder: string): Map<string, Buffer> {
  const paths = globSync('**/*', { cwd: folder, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => join(entry.parentPath, entry.name));
  return new Map(paths.map((path) => [path, readFileSync(path)]));
}

/** Sealed bytes differ whenever they are written anew. */
function bytesChanged(before: Map<string, Buffer>, after: Map<string, Buffer>): number {
  let changed = 0;
  for (const [path, bytes] of after) {
    for (let at = 0; at < bytes.length; at += PAGE) {
      const old = before.get(path)?.subarray(at, at + PAGE);
      if (!old?.equals(bytes.subarray(at, at + PAGE))) changed += PAGE;
    }
  }
  return changed;
}

test("E19: 2,000 of a pool's payouts take under 2 MB, and one more costs what a first one does", async () => {
  const { chain, phone } = await setUp();
  const amount = xmr(0.001);
  const miners = Array.from({ length: 599 }, () => chain.crowd.output(amount));
  let payouts = 0;
  function payOut() {
    const key = chain.newKey();
    const outputs = [...miners, payee.output(key, miners.length, { amount })];
    chain.mine([], { inputs: [], outputs, extra: extraFields.key(key.bytes) });
    payouts += 1;
  }
  /** After a sync and a restart, so that a save which was put off is counted. */
  async function storedFiles() {
    await phone.sync();
    await phone.restart();
    await phone.sync();
    expect((await phone.read(phone.id)).balance).toBe(BigInt(payouts) * amount);
    let files;
    await phone.restart(() => (files = filesIn(phone.directory)));
    return files;
  }
  async function costOfPayout() {
    const before = await storedFiles();
    payOut();
    return bytesChanged(before, await storedFiles());
  }

  const firstCost = await costOfPayout();
  await phone.restart(() => {
    while (payouts < 2000) payOut();
  });
  const laterCost = await costOfPayout();
  await phone.stop();
  const sizes = [...filesIn(join(phone.directory, 'wallets')).values()].map((it) => it.length);
  expect(sizes.reduce((sum, size) => sum + size)).toBeLessThan(2_000_000);
  expect(firstCost).toBeGreaterThan(0);
  expect(laterCost).toBeLessThanOrEqual(2 * firstCost);
});

import { mkdtempSync } from 'node:fs';
import { join } from 'node:path';

import { BLOCKS, BROADCAST, refuse } from '../../tools/chain/faults';
import { startRelay } from '../../tools/chain/relay';
import { openDriver } from '../../tools/headless/openDriver';
import { freePort, LOOPBACK } from '../../tools/support/loopback';
import { removeDirectory, temporaryDirectory } from '../../tools/support/temporaryDirectory';
import made from '../fixtures/0.1.0/made.json';
import shown from '../fixtures/0.1.0/shown.json';
import { eventually } from '../support/eventually';
import {
  comparable,
  copyReleasedProfile,
  readProfile,
  startReleasedChain,
} from '../support/releasedProfile';
import { ringsOf } from '../support/rings';
import { runTraced } from '../support/strace';
import { xmr } from '../support/xmr';

const [savings, spending, hardware] = shown.wallets;
const root = temporaryDirectory('upgrade');
const newFolder = () => mkdtempSync(join(root, 'folder-'));
const newCopy = () => copyReleasedProfile(newFolder());
const deadNode = async () => `http://${LOOPBACK}:${await freePort()}`;

afterAll(() => removeDirectory(root));

/** `after` only names the case in a failure. */
async function expectWholeOffline(directory: string, after?: object) {
  const driver = await openDriver({ directory, nodeUrl: await deadNode() });
  try {
    await driver.sync();
    await eventually(async () => {
      const profile = comparable(await readProfile(driver));
      expect({ after, ...profile }).toEqual({ after, ...comparable(shown) });
    });
  } finally {
    await driver.stop();
  }
}

test('a profile of 0.1.0 opens whole with no node, and again after a restart', async () => {
  const directory = newCopy();
  await expectWholeOffline(directory);
  await expectWholeOffline(directory);
  expect(spending.rows.map(({ txid }) => txid)).toEqual(
    expect.arrayContaining(made.scannedWhileLocked),
  );
});

describe('a profile of 0.1.0 on its chain', () => {
  let node, relay, driver, stopRefusing;
  const order = (address, amount) => ({ to: [{ address, amount }] });
  const linkWith = (memo) => savings.links.find((link) => link.memo === memo);

  beforeAll(async () => {
    node = await startReleasedChain(newFolder());
    relay = await startRelay(node.url);
  });
  beforeEach(async () => {
    relay.reset();
    stopRefusing = relay.on(BROADCAST, refuse());
  });
  afterEach(async () => {
    await driver.stop();
    const minedByTest = (await node.height()) - (made.height + 1);
    if (minedByTest > 0) await node.popBlocks(minedByTest);
    await node.flushPool();
  });
  afterAll(() => Promise.all([relay.stop(), node.stopNode()]));

  async function open() {
    driver = await openDriver({ directory: newCopy(), nodeUrl: relay.url });
    await driver.sync();
  }

  test('opens whole, and scans no old block again', async () => {
    const field = Buffer.from('\x0cstart_height\x05');
    const starts = [];
    relay.on(BLOCKS, async (request, forward) => {
      const reply = await forward(request);
      const at = reply.body.indexOf(field) + field.length;
      if (reply.body.includes('\x06blocks')) starts.push(Number(reply.body.readBigUInt64LE(at)));
      return reply;
    });
    await open();

    expect(comparable(await readProfile(driver))).toEqual(comparable(shown));
    for (const { id } of shown.wallets) {
      expect(await driver.read(id)).toMatchObject({ height: made.height + 1, canSend: true });
    }
    expect(starts).not.toEqual([]);
    expect(Math.min(...starts)).toBeGreaterThanOrEqual(made.height - 100);
  });

  test('keeps the rings of a checking payment, and of a coin that only reached Review', async () => {
    await open();
    const cancellation = await driver.reviewCancel(made.checking.txid);
    expect(ringsOf(made.checking.blob)).toMatchObject(ringsOf(cancellation.blob));
    const { blob } = await driver.review(hardware.id, order(made.miner, xmr(2)));
    expect(ringsOf(blob)).toEqual(ringsOf(made.onlyReviewed.blob));
  });

  test('refuses to pay the recipient of its checking payment again, and sends the same bytes', async () => {
    await open();
    await expect(
      driver.review(savings.id, order(made.checking.address, xmr(0.24))),
    ).rejects.toThrow('paymentUnsettled');

    stopRefusing();
    await driver.resend(made.checking.txid);
    expect((await node.transaction(made.checking.txid)).blob).toBe(made.checking.blob);
  });

  test('its links are found from the seed with their amounts, and its shared ones can be claimed', async () => {
    driver = await openDriver({ directory: newFolder(), nodeUrl: relay.url });
    const id = await driver.addSpendKey(savings.seed.spendKey);
    await driver.syncTo(await node.height());
    const amountsOf = (links) => Object.fromEntries(links.map((it) => [it.id, BigInt(it.amount)]));
    const mined = savings.links.filter((link) => link.state !== 'unfunded');
    expect(amountsOf(driver.links(id))).toEqual(amountsOf(mined));

    const friend = await driver.create();
    await driver.sync();
    stopRefusing();
    const { url, amount } = savings.links.find(({ state }) => state === 'ready');
    const claim = await driver.reviewClaim(friend, url);
    expect(await driver.confirm()).toBe('sent');
    await node.mineTo(made.miner, 1);
    await driver.sync();
    expect(await driver.rows(friend)).toMatchObject([
      { txid: claim.txid, status: 'confirmed', linkAmount: BigInt(amount) },
    ]);
  });

  test('pays from each wallet, reclaims a link, and remembers which link was wanted back', async () => {
    await open();
    const approved = new Set();
    stopRefusing();
    // The payments that the profile left open stay so.
    relay.on(BROADCAST, (request, forward) =>
      (approved.has(JSON.parse(`${request.body}`).tx_as_hex) ? forward : refuse())(
        request,
        forward,
      ),
    );
    async function send(reviewing) {
      const review = await reviewing;
      approved.add(review.blob);
      expect(await driver.confirm()).toBe('sent');
      await driver.sync();
      return review;
    }
    const expected = {};
    for (const { id, balance } of shown.wallets) {
      const { amount, fee } = await send(driver.review(id, order(made.miner, xmr(0.1))));
      expected[id] = BigInt(balance) - amount - fee;
    }
    const ready = savings.links.find(({ state }) => state === 'ready');
    expected[savings.id] += (await send(driver.reviewReclaim(ready.id))).amount;
    await node.mineTo(made.miner, 10);
    await driver.sync();

    for (const { id } of shown.wallets) expect((await driver.read(id)).balance).toBe(expected[id]);
    expect((await driver.read(savings.id)).links).toEqual(
      expect.arrayContaining(
        [
          { id: ready.id, state: 'reclaimed' },
          { id: linkWith('Link that is funding').id, state: 'ready', isReclaimDue: false },
          { id: linkWith('Link that is wanted back').id, state: 'ready', isReclaimDue: true },
        ].map((link) => expect.objectContaining(link)),
      ),
    );
  });
});

/** SQLite's own `pwrite64`s are left out. Each of its commits ends by unlinking the journal. */
const WRITES = '/^(write|writev|ftruncate|rename|renameat2?|unlink|unlinkat)$';

async function firstStart(flagsFor: (directory: string) => string[]) {
  const directory = newCopy();
  const run = await runTraced(flagsFor(directory), 'firstStart.ts', [directory, await deadNode()]);
  return { directory, ...run };
}

/** `strace` counts the calls of each thread apart, so a write is named by its file too. */
function writesIn({ directory, lines }) {
  const counts = new Map();
  const writes = new Map();
  for (const line of lines) {
    const [, thread, call] = /^(\d+) +(\w+)\(/.exec(line) ?? [];
    const file = line.split(`${directory}/`)[1]?.split(/[">]/)[0];
    if (!call || !file) continue;
    const key = `${thread} ${call} ${file}`;
    const nth = (counts.get(key) ?? 0) + 1;
    counts.set(key, nth);
    writes.set(`${call} ${file} ${nth}`, { call, file, nth });
  }
  return [...writes.values()];
}

test('a kill at any write of the first start and unlock loses nothing', async () => {
  const whole = await firstStart(() => ['--seccomp-bpf', '-e', `trace=${WRITES}`]);
  expect(whole.end).toBe(0);

  const killedIn = new Set();
  for (const write of writesIn(whole)) {
    const { call, file, nth } = write;
    const { directory, end } = await firstStart((folder) => [
      ...['-e', `trace=${call}`, '-P', join(folder, file)],
      ...['-e', `inject=${call}:signal=KILL:when=${nth}`],
    ]);
    // A run may do without a write that the first one made.
    expect(['SIGKILL', 0]).toContain(end);
    if (end === 'SIGKILL') killedIn.add(file.split('/')[0]);
    await expectWholeOffline(directory, write);
  }
  expect([...killedIn]).toEqual(expect.arrayContaining(['records.db-journal', 'wallets']));
}, 900_000);

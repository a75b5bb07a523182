import { createHmac } from 'node:crypto';
import { once } from 'node:events';
import { mkdtempSync } from 'node:fs';
import { join } from 'node:path';

import { ed25519 } from '@noble/curves/ed25519.js';
import { bytesToNumberLE, numberToBytesLE } from '@noble/curves/utils.js';

import { openNodeEngine } from '../../modules/wallet-engine/node/openNodeEngine';
import { primaryAddressOf } from '../../src/monero/keys';
import { formatClaimLink, parseClaimLink } from '../../src/monero/link/claimLink';
import { checkClaim, openClaimLink, prepareClaim } from '../../src/store/links/claimLink';
import { readLinkUrl } from '../../src/store/links/linkRecords';
import { selectDueReclaim, selectLink, selectLinks } from '../../src/store/links/linkSelectors';
import { prepareLink } from '../../src/store/links/prepareLink';
import { reclaimLink } from '../../src/store/links/reclaimLink';
import { selectPayments } from '../../src/store/payments/paymentSelectors';
import { type Chain, startChain } from '../../tools/chain/Chain';
import { FEE_ESTIMATE, multiplyFees } from '../../tools/chain/faults';
import { type Relay, startRelay } from '../../tools/chain/relay';
import { spawnScript } from '../../tools/support/spawnChild';
import { removeDirectory, temporaryDirectory } from '../../tools/support/temporaryDirectory';
import { waitFor } from '../../tools/support/waitFor';
import { PASSWORDS, randomSpendKey } from '../support/engineWallet';
import { openPayingApp } from '../support/payingApp';
import { xmr } from '../support/xmr';

const AMOUNT = xmr(0.05);
const root = temporaryDirectory('links');
const phones = [];
let chain: Chain;
let relay: Relay;
let sender;
let friend;

/** A profile with one wallet. `app` changes when it restarts. */
async function openPhone(spendKey = randomSpendKey()) {
  const options = { directory: mkdtempSync(join(root, 'phone-')), nodeUrl: relay.url };
  const app = await openPayingApp(options);
  const { id: walletId, address } = await app.addCopyOf(spendKey, 'Wallet');
  const phone = {
    app,
    walletId,
    address,
    spendKey,
    run: (thunk) => phone.app.dispatch(thunk),
    sync: async () => phone.app.syncTo(await chain.height()),
    links: () => selectLinks(phone.app.getState(), walletId),
    linkWhen: (id, state) =>
      phone.app.until((now) => selectLink(now, id)?.state === state && selectLink(now, id)),
    rowWhen: async (txid, status) => {
      const isIt = (row) => row.txid === txid && row.status === status;
      return (await phone.app.rowsWhen(walletId, (rows) => rows.some(isIt))).find(isIt);
    },
    total: () => phone.app.balance(walletId).total,
    async find(url) {
      phone.run(openClaimLink(url));
      await phone.run(checkClaim());
      return phone.app.getState().links.claim.finding;
    },
    async reviewClaim(url) {
      await phone.sync();
      phone.run(openClaimLink(url));
      await phone.run(prepareClaim(walletId));
      return phone.app.reviewed().attempt;
    },
    async dieDuring(job, argument, killAt) {
      await phone.app.stop();
      const task = { ...options, height: await chain.height(), walletId, job, argument, killAt };
      const child = spawnScript(join(__dirname, '../support/linkProcess.ts'), [
        JSON.stringify(task),
      ]);
      expect((await once(child, 'exit'))[1]).toBe('SIGKILL');
      phone.app = await openPayingApp(options);
      await phone.sync();
    },
  };
  phones.push(phone);
  return phone;
}

const urlOf = (id) => sender.app.approve(sender.run(readLinkUrl(id)));
const order = (memo = '') => ({ amount: `${AMOUNT}`, memo });

async function mine(blocks, txid?) {
  if (txid) await waitFor(async () => (await chain.pool()).includes(txid));
  await chain.mine(blocks);
}

async function fundLink(memo?) {
  await sender.sync();
  await sender.run(prepareLink({ walletId: sender.walletId, account: 0, ...order(memo) }));
  const { intent, attempt } = sender.app.reviewed();
  expect(await sender.app.confirm()).toBe('sent');
  return { id: intent.linkId, intent, attempt };
}

async function readyLink(memo?) {
  const link = await fundLink(memo);
  await mine(10, link.attempt.txid);
  await sender.linkWhen(link.id, 'ready');
  return { ...link, url: await urlOf(link.id) };
}

beforeAll(async () => {
  chain = await startChain();
  relay = await startRelay(chain.url);
  [sender, friend] = await Promise.all([openPhone(), openPhone()]);
  await chain.fund(sender.address, xmr(1), xmr(1), xmr(1), xmr(1), xmr(1));
});

afterEach(() => relay.reset());

afterAll(async () => {
  await Promise.all(phones.map(({ app }) => app.stop()));
  await Promise.all([relay.stop(), chain.stop()]);
  removeDirectory(root);
});

test('a link is ready at exactly 10 confirmations, gives at least its amount, and only once', async () => {
  const { id, intent, attempt } = await fundLink('for lunch');
  expect(BigInt(attempt.amount)).toBe(AMOUNT + BigInt(intent.claimFee));
  await mine(9, attempt.txid);
  await sender.app.until((state) => selectLink(state, id)?.confirmations === 9);
  expect(sender.links()[0]).toMatchObject({
    state: 'funding',
    amount: `${AMOUNT}`,
    memo: 'for lunch',
  });
  await expect(urlOf(id)).rejects.toThrow('linkNotReady');

  await mine(1);
  await sender.linkWhen(id, 'ready');
  const url = await urlOf(id);
  expect(await friend.find(`Here you go (${url}).`)).toEqual({ amount: attempt.amount });
  const claim = await friend.reviewClaim(url);
  expect(await friend.app.confirm()).toBe('sent');
  await mine(10, claim.txid);

  expect(await friend.rowWhen(claim.txid, 'confirmed')).toMatchObject({
    kind: 'claim',
    direction: 'in',
  });
  await friend.app.until((state) => selectPayments(state).length === 0);
  expect(friend.total()).toBe(BigInt(claim.amount));
  expect(friend.total()).toBeGreaterThanOrEqual(AMOUNT);
  await sender.linkWhen(id, 'claimed');
  expect(await friend.find(url)).toMatchObject({ problem: { code: 'linkUsed' } });

  // The derivation that docs/links.md gives.
  const hmac = (key, ...parts) => createHmac('sha512', key).update(Buffer.concat(parts)).digest();
  const hex = (text) => Buffer.from(text, 'hex');
  const secret = hmac(
    hex(sender.spendKey),
    Buffer.from('Tacit link secret 1'),
    hex(attempt.keyImages[0]),
  ).subarray(0, 16);
  const scalar = ed25519.Point.Fn.create(
    bytesToNumberLE(hmac(secret, Buffer.from('Tacit link key 1'))),
  );
  expect(parseClaimLink(url).secret).toBe(secret.toString('hex'));
  expect(primaryAddressOf(Buffer.from(numberToBytesLE(scalar, 32)).toString('hex'))).toBe(
    intent.address,
  );
  for (const { app } of [sender, friend]) {
    expect(JSON.stringify(app.getState())).not.toContain(secret.toString('hex'));
    expect(await app.services.engine.listWallets()).toHaveLength(1);
  }
});

test.each(['claim', 'reclaim'])(
  'in a race the %s comes first, and the other loses nothing',
  async (first) => {
    const { id, url } = await readyLink();
    const sweeps = { claim: await friend.reviewClaim(url) };
    await sender.sync();
    await sender.run(reclaimLink(id));
    sweeps.reclaim = sender.app.reviewed().attempt;
    const [winner, loser, last] =
      first === 'claim' ? [friend, sender, 'reclaim'] : [sender, friend, 'claim'];
    const before = [winner.total(), loser.total()];

    expect(await winner.app.confirm()).toBe('sent');
    expect(await loser.app.confirm()).toBe('checking');
    expect((await loser.rowWhen(sweeps[last].txid, 'checking')).checking.reason.code).toBe(
      'linkUsed',
    );
    await mine(10, sweeps[first].txid);

    await winner.rowWhen(sweeps[first].txid, 'confirmed');
    await loser.rowWhen(sweeps[last].txid, 'dropped');
    await sender.linkWhen(id, `${first}ed`);
    await Promise.all([winner.sync(), loser.sync()]);
    expect([winner.total(), loser.total()]).toEqual([
      before[0] + BigInt(sweeps[first].amount),
      before[1],
    ]);
    expect(loser.app.balance(loser.walletId).incoming).toBe(0n);
  },
);

test('D7: a reorg takes a ready link back to funding, and the shared link works once it is ready again', async () => {
  const { id, url, attempt } = await readyLink();
  await chain.popBlocks(10);
  await chain.flushPool();
  await mine(11);
  expect(await sender.linkWhen(id, 'funding')).toMatchObject({ confirmations: 0 });

  await chain.post('/send_raw_transaction', { tx_as_hex: attempt.blob });
  await mine(4, attempt.txid);
  const notReady = { code: 'linkNotReady', details: { confirmations: 4, needed: 10 } };
  expect(await friend.find(url)).toEqual({ problem: notReady });

  await sender.run(reclaimLink(id));
  expect(sender.app.getState().payments.review).toBeNull();
  expect(selectDueReclaim(sender.app.getState(), sender.walletId)).toBeUndefined();
  await mine(6);
  await sender.app.until((state) => selectDueReclaim(state, sender.walletId)?.id === id);
  expect(await friend.find(url)).toEqual({ amount: attempt.amount });
});

test('A8: a fee 1,000 times the usual is refused for a link, a claim and a reclaim', async () => {
  const { id } = sender.links().find(({ state }) => state === 'ready');
  const url = await urlOf(id);
  await sender.sync();
  relay.on(FEE_ESTIMATE, multiplyFees(1000));
  await expect(fundLink()).rejects.toThrow('feeTooHigh');
  await expect(friend.reviewClaim(url)).rejects.toThrow('feeTooHigh');
  await expect(sender.run(reclaimLink(id))).rejects.toThrow('feeTooHigh');
});

test('a link from the future is invalid', async () => {
  const link = { secret: 'ab'.repeat(16), startHeight: 1_000_000 };
  const finding = await friend.find(formatClaimLink(link, { scheme: 'tacit' }));
  expect(finding).toMatchObject({ problem: { code: 'linkInvalid' } });
});

test('a fresh profile with only the seed finds every link in its state, and reclaims the open one', async () => {
  const statesOf = (phone) => Object.fromEntries(phone.links().map(({ id, state }) => [id, state]));
  const expected = statesOf(sender);
  expect(Object.values(expected).sort()).toEqual(['claimed', 'claimed', 'ready', 'reclaimed']);

  const restored = await openPhone(sender.spendKey);
  await restored.app.until(() => restored.links().length > 0);
  expect(statesOf(restored)).toEqual(expected);
  const kinds = (await restored.app.rows(restored.walletId)).map(({ kind }) => kind);
  expect(kinds.sort()).toEqual(['link', 'link', 'link', 'link', 'normal', 'reclaim']);

  const { id } = restored.links().find(({ state }) => state === 'ready');
  await restored.sync();
  const before = restored.total();
  const { engine } = restored.app.services;
  const { openLink } = engine;
  // The link's own start is out of reach, so this works only if the maker hands over the funding.
  engine.openLink = (params) => openLink({ ...params, height: 1_000_000 });
  await restored.run(reclaimLink(id));
  const { txid, amount } = restored.app.reviewed().attempt;
  expect(await restored.app.confirm()).toBe('sent');
  await mine(10, txid);
  await Promise.all([restored.linkWhen(id, 'reclaimed'), sender.linkWhen(id, 'reclaimed')]);
  await Promise.all([restored.sync(), sender.sync()]);
  expect([restored.total(), sender.total()]).toEqual([0, 0].map(() => before + BigInt(amount)));
  await restored.app.stop();
});

test('a scan that passed its links while locked goes back to see which were spent', async () => {
  const engine = await openNodeEngine({ directory: join(root, 'locked'), regtest: true });
  const wallet = { walletId: 'locked', spendKey: sender.spendKey, restoreHeight: 0, ...PASSWORDS };
  const sync = () => engine.sync({ walletIds: [wallet.walletId] });
  try {
    await engine.setNetwork({ node: { url: chain.url }, proxy: null });
    await Promise.all([engine.createWallet(wallet), engine.lockWallets()]);
    await sync();
    await engine.unlockWallet(wallet);
    const firstFunding = Math.min(...sender.links().map(({ height }) => height));
    expect((await engine.readLinks(wallet)).height).toBeLessThanOrEqual(firstFunding + 10);

    await sync();
    const spendsOf = (links) =>
      Object.fromEntries(links.map(({ txid, spentBy }) => [txid, spentBy]));
    expect(spendsOf((await engine.readLinks(wallet)).links)).toEqual(spendsOf(sender.links()));
  } finally {
    engine.close();
  }
});

describe('a kill', () => {
  test('before a funding, a claim or a reclaim is stored changes nothing', async () => {
    const { id, url } = await readyLink();
    const count = sender.links().length;
    await sender.dieDuring('fund', order(), 'before it is stored');
    await Promise.all([
      sender.dieDuring('reclaim', id, 'before it is stored'),
      friend.dieDuring('claim', url, 'before it is stored'),
    ]);
    expect(await chain.pool()).toEqual([]);
    await sender.linkWhen(id, 'ready');
    expect(sender.links()).toHaveLength(count);
  });

  test.each(['after it is stored', 'after it is posted'])(
    '%s ends each of them once',
    async (step) => {
      const open = sender.links().find(({ state }) => state === 'ready') ?? (await readyLink());
      const url = await urlOf(open.id);
      const count = sender.links().length;
      const friendBefore = friend.total();
      await Promise.all([
        sender.dieDuring('fund', order(step), step),
        friend.dieDuring('claim', url, step),
      ]);
      await waitFor(async () => (await chain.pool()).length === 2);
      await mine(10);

      const { id } = await sender.app.until(() => sender.links().find(({ memo }) => memo === step));
      await Promise.all([
        sender.linkWhen(id, 'ready'),
        sender.linkWhen(open.id, 'claimed'),
        friend.sync(),
      ]);
      expect(sender.links()).toHaveLength(count + 1);
      expect((friend.total() - friendBefore) / AMOUNT).toBe(1n);

      await sender.sync();
      const senderBefore = sender.total();
      await sender.dieDuring('reclaim', id, step);
      await waitFor(async () => (await chain.pool()).length === 1);
      await mine(10);
      await Promise.all([sender.linkWhen(id, 'reclaimed'), sender.sync()]);
      expect((sender.total() - senderBefore) / AMOUNT).toBe(1n);
    },
  );
});

test.each(['claim', 'reclaim'])(
  'a %s that a node made too cheap to relay can be signed anew',
  async (kind) => {
    const { id, url } = await readyLink();
    const phone = kind === 'claim' ? friend : sender;
    async function sweep() {
      await phone.sync();
      await (kind === 'claim' ? phone.reviewClaim(url) : phone.run(reclaimLink(id)));
      return { ...phone.app.reviewed().attempt, outcome: await phone.app.confirm() };
    }
    relay.on(FEE_ESTIMATE, multiplyFees(0.5));
    expect((await sweep()).outcome).toBe('checking');
    relay.reset();

    const before = phone.total();
    const { outcome, txid, amount } = await sweep();
    expect(outcome).toBe('sent');
    await mine(10, txid);
    await Promise.all([sender.linkWhen(id, `${kind}ed`), phone.sync()]);
    expect([phone.total(), phone.app.balance(phone.walletId).incoming]).toEqual([
      before + BigInt(amount),
      0n,
    ]);
  },
);

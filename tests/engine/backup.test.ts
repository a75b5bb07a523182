import { mkdtempSync } from 'node:fs';
import { join } from 'node:path';

import { updateWallet } from '../../src/store/wallets/manageWallets';
import { BLOCKS, BROADCAST, hangUp, refuse } from '../../tools/chain/faults';
import { startRelay } from '../../tools/chain/relay';
import { openDriver } from '../../tools/headless/openDriver';
import { removeDirectory, temporaryDirectory } from '../../tools/support/temporaryDirectory';
import made from '../fixtures/0.1.0/made.json';
import { keep, openPhone, order, sharedChain } from '../support/phones';
import { copyReleasedProfile, readProfile, startReleasedChain } from '../support/releasedProfile';
import { ringsOf } from '../support/rings';
import { xmr } from '../support/xmr';

const { chain, fund, mine, newShop, phoneWith, relayLate } = sharedChain();
const LONG_ENOUGH_TO_RESEND = 5 * 60_000;

async function restored(lost, options = {}) {
  const phone = await openPhone(chain().url, { spendKey: lost.spendKey, ...options });
  await phone.sync();
  return phone;
}

/** A phone whose payment of 1 XMR is in doubt, and its backup of that moment. */
async function lostInDoubt(...coins: number[]) {
  const [lost, shop] = [await phoneWith(...coins), await newShop()];
  const payment = await lost.sendRefused(lost.review(lost.id, order(shop.address, 1, 'Bicycle')));
  return { lost, shop, payment, file: await lost.backUp() };
}

/** Gives the app every chance to post a payment by itself. */
async function idle(phone) {
  await phone.restart();
  await phone.sync();
  phone.passTime(LONG_ENOUGH_TO_RESEND);
  await mine(phone, 1);
  await mine(phone, 1);
}

test('an imported payment in doubt holds its coins, waits for the user, and is paid once', async () => {
  const { lost, shop, payment, file } = await lostInDoubt(2, 3);
  const before = await lost.read(lost.id);
  await lost.stop();
  const phone = await restored(lost);
  expect(await phone.importBackup(file)).toMatchObject({ missing: 0, unsettled: true });
  await idle(phone);

  expect(phone.posted()).toEqual([]);
  const { balance, unlocked, held } = before;
  expect(await phone.read(phone.id)).toMatchObject({ balance, unlocked, held });
  expect(await phone.row(payment.txid)).toMatchObject({ status: 'checking', memo: 'Bicycle' });
  await expect(phone.review(phone.id, order(shop.address, 1))).rejects.toThrow('paymentUnsettled');

  await phone.resend(payment.txid);
  await mine(phone, 1);
  await phone.importBackup(file);
  await idle(phone);
  expect(phone.posted()).toEqual([payment.blob]);
  expect(await shop.paid()).toEqual([xmr(1)]);
  expect(await phone.row(payment.txid)).toMatchObject({ status: 'confirmed' });
  const tx_key = await phone.transactionKey(phone.id, payment.txid);
  const judge = await chain().wallet();
  expect(
    await judge.call('check_tx_key', { txid: payment.txid, tx_key, address: shop.address }),
  ).toMatchObject({ received: Number(xmr(1)) });
});

test('a bill that was paid anew before the import cannot be paid by the imported payment', async () => {
  const { lost, shop, payment, file } = await lostInDoubt(2);
  await lost.stop();
  const phone = await restored(lost);
  const otherId = await phone.create();
  await fund(phone, (await phone.read(otherId)).address, 2);
  const anew = await phone.send(phone.review(otherId, order(shop.address, 1)));
  await mine(phone, 1);

  await phone.importBackup(file);
  await phone.pauseResending(payment.txid, false);
  await idle(phone);
  await phone.resend(payment.txid);
  await expect(phone.reviewPayAgain(payment.txid)).rejects.toThrow('paymentPaidAnew');
  expect(phone.posted()).toEqual([anew.blob]);

  await phone.send(phone.reviewCancel(payment.txid));
  await mine(phone, 1);
  await relayLate(payment);
  await mine(phone, 1);
  expect(await phone.row(payment.txid)).toMatchObject({ status: 'notPaid', cause: 'cancelled' });
  expect(await shop.paid()).toEqual([xmr(1)]);
});

test('a payment that the old phone paid again after the backup does not read as simply unpaid', async () => {
  const { lost, shop, payment, file } = await lostInDoubt(2, 3);
  const again = await lost.send(lost.reviewPayAgain(payment.txid));
  const newerFile = await lost.backUp();
  await mine(lost, 1);
  const phone = await restored(lost);
  await phone.importBackup(file);
  await phone.sync();
  expect(await phone.row(payment.txid)).toMatchObject({ cause: 'overtakenElsewhere' });

  for (const next of [newerFile, file]) {
    await phone.importBackup(next);
    await idle(phone);
    expect(await phone.row(payment.txid)).toBeUndefined();
    expect(await phone.row(again.txid)).toMatchObject({ status: 'confirmed', memo: 'Bicycle' });
  }
  expect(phone.posted()).toEqual([]);
  expect(await shop.paid()).toEqual([xmr(1)]);
});

test('an import never restarts a payment that this phone is cancelling', async () => {
  const { lost: phone, shop, payment, file } = await lostInDoubt(2);
  const cancellation = await phone.sendRefused(phone.reviewCancel(payment.txid));
  await phone.importBackup(file);
  phone.relay.requests.length = 0;
  payment.stopRefusing();
  cancellation.stopRefusing();
  await idle(phone);
  expect(new Set(phone.posted())).toEqual(new Set([cancellation.blob]));
  expect(await shop.paid()).toEqual([]);
});

test("a restore that began after a payment's coin scans again, and never takes it for lost", async () => {
  const { lost, shop, payment, file } = await lostInDoubt(2);
  await lost.stop();
  const phone = await restored(lost, { from: (await chain().height()) - 1 });
  const mend = phone.relay.on(BLOCKS, hangUp());
  await phone.importBackup(file);
  expect(await phone.row(payment.txid)).toMatchObject({ reason: 'paymentAwaitsScan' });
  await phone.resend(payment.txid);
  await chain().mine(12);

  mend();
  await idle(phone);
  await mine(phone, 12);
  expect(await phone.row(payment.txid)).toMatchObject({
    status: 'checking',
    effect: -xmr(1) - payment.fee,
  });
  await expect(phone.review(phone.id, order(shop.address, 0.5))).rejects.toThrow(
    'paymentUnsettled',
  );
  expect(phone.posted()).toEqual([]);
});

test.each([
  ['made in the app skips to its start', 'certain', true],
  ['that was itself restored keeps the earlier start', 'done', false],
])('the scan of a wallet %s', async (_rule, startCheck, skips) => {
  const from = (await chain().height()) - 1;
  const lost = await openPhone(chain().url, { from });
  await lost.app.dispatch(updateWallet(lost.id, { startCheck }));
  await fund(lost, lost.address, 2);

  const phone = await openPhone(chain().url);
  const mend = phone.relay.on(BLOCKS, hangUp());
  const id = await phone.addSpendKey(lost.spendKey);
  await phone.importBackup(await lost.backUp());
  const { engine } = phone.app.services;
  expect((await engine.readChanges({ walletId: id })).height).toBe(skips ? from : 1);
  mend();
  await phone.sync();
  expect((await phone.read(id)).balance).toBe(xmr(2));
});

test('a coin that a node has seen in a ring keeps it on the new phone', async () => {
  const [lost, shop] = [await phoneWith(2), await newShop()];
  const reviewed = await lost.review(lost.id, order(shop.address, 1));
  const phone = await restored(lost);
  const ringsHere = async () =>
    ringsOf((await phone.review(phone.id, order(shop.address, 1))).blob);
  await phone.importBackup(await lost.backUp());
  expect(await ringsHere()).toEqual(ringsOf(reviewed.blob));
});

test('a profile of 0.1.0 moves to a new phone whole', async () => {
  const root = temporaryDirectory('backup');
  await keep(Promise.resolve({ stop: () => removeDirectory(root) }));
  const node = await startReleasedChain(mkdtempSync(join(root, 'node-')));
  await keep(Promise.resolve({ stop: () => node.stopNode() }));
  const relay = await keep(startRelay(node.url));
  relay.on(BROADCAST, refuse());
  const open = (directory) => keep(openDriver({ directory, nodeUrl: relay.url }));
  const old = await open(copyReleasedProfile(join(root, 'old')));
  await old.sync();
  const before = await readProfile(old);
  const file = await old.backUp();
  await old.stop();

  const phone = await open(join(root, 'new'));
  for (const { seed } of before.wallets.toReversed()) await phone.app.addWallet({ seed });
  relay.requests.length = 0;
  await phone.importBackup(file);
  await phone.sync();

  /** Wallets have new ids, settings stay behind, and rows of one block have no order. */
  function comparable({ wallets, contacts, nodes, alerts }) {
    const named = wallets.reduce(
      (json, { id, name }) => json.replaceAll(id, name),
      JSON.stringify(wallets),
    );
    return {
      wallets: JSON.parse(named).map((wallet) => ({ ...wallet, rows: new Set(wallet.rows) })),
      alerts: alerts.map(({ armed: _byThePrice, ...alert }) => alert),
      ...{ contacts, nodes },
    };
  }
  expect(comparable(await readProfile(phone))).toEqual(comparable(before));
  const posted = relay.requests.filter(({ name }) => BROADCAST.test(name));
  expect(posted.map(({ body }) => `${body}`).join()).not.toContain(made.checking.blob);
});

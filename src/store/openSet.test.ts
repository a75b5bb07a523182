import { addNamed, PIN, seedNamed } from '../../tests/support/keyedApp';
import { SECOND, setUpHidden } from '../../tests/support/secondPinApp';
import { pass, POLL_MS } from '../../tests/support/syncingApp';
import { xmr } from '../../tests/support/xmr';
import { runBackgroundSync } from './background/runBackgroundSync';
import { backupKeyOf, openBackup } from './backup/backupFile';
import { readLedger, changeLedger } from './ledger/changeLedger';
import { importBackup, pickBackup } from './backup/importBackup';
import { makeBackup } from './backup/makeBackup';
import { exportContacts, importContacts } from './contacts/importContacts';
import { setMemo } from './history/setMemo';
import { selectBalance, selectFacts } from './ledger/ledgerSelectors';
import { labelSubaddress, newSubaddress } from './receive/subaddresses';
import { submitPin } from './security/unlock';
import { announcingSwitched } from './sync/backgroundSlice';
import { widgetAmountsHidden } from './widgets/widgetsSlice';

const tracesOf = ({ savings }) =>
  new RegExp(`${savings.id}|${savings.address}|Savings|Banker|Nest egg|Salary|transfer`, 'i');

/** A labelled coin comes to Main from Savings, and a transfer back is still in doubt. */
async function withTransfers() {
  const app = await setUpHidden();
  const { id } = app.savings;
  const source = await app.dispatch(newSubaddress(id));
  await app.dispatch(labelSubaddress(id, source, 'Salary'));
  app.node.pay(source.address, xmr(2));
  await app.mine(10);
  const coins = [app.node.transactions.at(-1).outputs[0].keyImage];
  const received = await app.transfer(id, app.walletId, { amount: 'max', apart: true, coins });
  await app.mine(10);
  app.node.refusal = 'invalid';
  const sent = await app.transfer(app.walletId, id);
  return { ...app, received, sent };
}

const labelsOf = (app) =>
  selectFacts(app.getState(), app.walletId).subaddresses.map((it) => it.label);

test('from the lock on, the store holds no trace of a hidden wallet, and nor does a backup', async () => {
  const app = await withTransfers();
  await app.approve(makeBackup(), PIN);
  expect(labelsOf(app)).toContain('Salary');
  await app.lock();
  expect(app.readable()).not.toMatch(tracesOf(app));
  await app.enter(SECOND);
  expect(app.readable()).not.toMatch(tracesOf(app));
  expect(app.getState().backup.madeAt).toBeNull();

  await app.approve(makeBackup(), SECOND);
  const keys = new Map([['main', backupKeyOf(seedNamed('Main'))]]);
  const { shared, parts, unopened } = await openBackup(
    app.services,
    app.services.files.shared.bytes,
    keys,
  );
  expect(unopened).toBe(0);
  expect(JSON.stringify([shared, ...parts.values()])).not.toMatch(tracesOf(app));
});

test('transfers read as payments, take memos and settle, and stay transfers for the first PIN', async () => {
  const app = await withTransfers();
  await app.enter(SECOND);
  const plain = { kind: 'normal', memo: '', otherWalletId: undefined };
  expect(await app.row(app.received)).toMatchObject({ ...plain, direction: 'in' });
  expect(await app.row(app.sent)).toMatchObject({ ...plain, status: 'checking' });
  await app.dispatch(setMemo(app.walletId, app.sent, 'Rent'));
  app.node.refusal = null;
  await pass(3 * POLL_MS);
  await app.mine(1);
  const again = await app.relaunch();
  await again.enter(SECOND);
  expect(await again.row(app.sent)).toMatchObject({ ...plain, memo: 'Rent', status: 'confirmed' });

  await again.enter(PIN);
  const transfer = { kind: 'transfer', memo: 'Nest egg', otherWalletId: app.savings.id };
  expect(await again.row(app.received)).toMatchObject(transfer);
  expect(await again.row(app.sent)).toMatchObject(transfer);
  expect(selectFacts(again.getState(), app.walletId).payments[0].intent.kind).toBe('transfer');
  expect(labelsOf(again)).toContain('Salary');
});

test("a hidden wallet's payment in doubt refuses a second one under the first PIN alone", async () => {
  const app = await setUpHidden();
  app.node.refusal = 'invalid';
  await app.pay({ ...app.order, walletId: app.savings.id });
  await app.enter(SECOND);
  await app.review();
  await app.enter(PIN);
  await expect(app.review()).rejects.toMatchObject({ code: 'paymentUnsettled' });
});

test('work on a ledger that a lock overtakes is stored whole, and shows nothing', async () => {
  const app = await withTransfers();
  const gate = Promise.withResolvers();
  const note = (memo) => ({ notes: { [app.received]: { memo } } });
  const before = selectFacts(app.getState(), app.walletId).subaddresses;
  const subaddresses = [{ ...before[0], label: 'Late' }];
  const work = app.dispatch(
    changeLedger(app.walletId, () =>
      gate.promise.then(() => ({ ...note('Nest egg 2'), subaddresses })),
    ),
  );
  await app.lock();
  const unlocking = app.dispatch(submitPin(SECOND));
  await pass();
  expect(app.getState().security.locked).toBe(true);
  gate.resolve();
  await Promise.all([work, unlocking]);
  await pass();
  expect(app.readable()).not.toMatch(tracesOf(app));

  await app.enter(PIN);
  expect((await app.row(app.received)).memo).toBe('Nest egg 2');
  expect(labelsOf(app)).toEqual(expect.arrayContaining(['Late', 'Salary']));
});

test('a backup that was picked under the first PIN is not imported under the second', async () => {
  const app = await setUpHidden();
  await app.approve(makeBackup(), PIN);
  const picked = Promise.withResolvers();
  app.services.files.pick = () => picked.promise;
  const importing = app.dispatch(pickBackup());
  await app.lock();
  picked.resolve([app.services.files.shared.bytes]);
  await app.enter(SECOND);
  expect([await importing, app.contacts()]).toEqual([null, []]);
});

test("the copy of a hidden wallet is backed up, and gets none of that wallet's notes", async () => {
  const app = await setUpHidden();
  const txid = await app.transfer(app.savings.id, app.walletId);
  await app.mine(1);
  await app.enter(SECOND);
  // So that the copy first finds the transfer under the first PIN.
  const scan = Promise.withResolvers();
  app.node.scanGate = scan.promise;
  const copy = await app.dispatch(addNamed('Savings'));
  await app.dispatch(setMemo(copy.id, 'ab'.repeat(32), 'Of the copy'));
  await app.enter(PIN);
  scan.resolve();
  await app.mine(1);
  await app.approve(makeBackup(), PIN);
  expect(await app.dispatch(importBackup(app.services.files.shared.bytes))).toMatchObject({
    missing: 0,
  });

  const memosOf = async (id) =>
    new Map(await app.dispatch(readLedger(id, (_view, records) => records.readAllNotes())));
  expect((await memosOf(copy.id)).get(txid)?.memo).toBeUndefined();
  expect((await memosOf(app.savings.id)).get('ab'.repeat(32)).memo).toBe('Of the copy');
  await app.enter(SECOND);
  expect(app.readable()).not.toMatch(/Nest egg/);
});

test('a backup that is shared after the lock leaves no date under the second PIN', async () => {
  const app = await setUpHidden();
  const shared = Promise.withResolvers();
  app.services.files.share = () => shared.promise;
  const making = app.dispatch(makeBackup());
  await app.dispatch(submitPin(PIN));
  await pass();
  await app.enter(SECOND);
  shared.resolve();
  await making;
  expect(app.getState().backup.madeAt).toBeNull();
});

test('contacts that were picked under the first PIN are not imported under the second', async () => {
  const app = await setUpHidden();
  await app.dispatch(exportContacts());
  const picked = Promise.withResolvers();
  app.services.files.pick = () => picked.promise;
  const importing = app.dispatch(importContacts());
  await app.lock();
  picked.resolve([app.services.files.shared.bytes]);
  await expect(importing).rejects.toMatchObject({ code: 'walletLocked' });
  expect(app.contacts()).toEqual([]);
});

test('a payment to a hidden wallet brings no notification, though the first PIN was the last', async () => {
  const app = await setUpHidden();
  app.dispatch(announcingSwitched(true));
  app.services.presence.set('background');
  async function toldOfPaymentTo({ address }) {
    app.node.pay(address, xmr(1));
    await Promise.all([app.dispatch(runBackgroundSync(new Promise(() => {}))), pass()]);
    return app.services.notifier.shown.length;
  }
  expect(await toldOfPaymentTo(app.savings)).toBe(0);
  expect(await toldOfPaymentTo(app.getState().wallets.list[0])).toBe(1);
});

test('widgets show the second set, whichever PIN is open', async () => {
  const app = await setUpHidden();
  app.dispatch(widgetAmountsHidden(false));
  await pass();
  await app.enter(SECOND);
  await app.enter(PIN);
  const titles = new Set(app.services.widgets.written.map(({ balance }) => balance.title));
  expect([...titles].filter((title) => ['Main', 'Savings'].includes(title))).toEqual(['Main']);
});

test("a hidden wallet's long scan has no notification, stops at the lock, and goes on later", async () => {
  const app = await setUpHidden();
  const { background, notifier } = app.services;
  background.hasService = true;
  const gate = Promise.withResolvers();
  app.node.scanGate = gate.promise;
  app.node.pay(app.savings.address, xmr(1));
  await app.mine(5000);
  expect([notifier.scan, background.awake]).toEqual([null, true]);

  await app.lock();
  app.sync.mockClear();
  gate.resolve();
  await app.enter(SECOND);
  await pass(POLL_MS);
  expect(new Set(app.sync.mock.calls.flatMap(([{ walletIds }]) => walletIds))).toEqual(
    new Set([app.walletId]),
  );
  expect(app.readable()).not.toMatch(tracesOf(app));
  await app.enter(PIN);
  expect(selectBalance(app.getState(), app.savings.id).total).toBe(xmr(15));
});

import { secondPhone, withBackups } from '../../../tests/support/backupPhones';
import { damage, restart, setUpFunded } from '../../../tests/support/fundedApp';
import { addNamed, seedNamed } from '../../../tests/support/keyedApp';
import { pass } from '../../../tests/support/syncingApp';
import { xmr } from '../../../tests/support/xmr';
import { primaryAddressOf } from '../../monero/keys';
import { NO_WALLET } from '../../services/records/Records';
import { COLLECTIONS } from '../collections';
import { saveContact } from '../contacts/manageContacts';
import { setMemo } from '../history/setMemo';
import { changeLedger } from '../ledger/changeLedger';
import { freezeCoins, nameAccount } from '../ledger/editChoices';
import { selectFacts, selectView } from '../ledger/ledgerSelectors';
import { prepareTransfer } from '../payments/prepareTransfer';
import { readTransactionKey } from '../payments/readTransactionKey';
import { pauseResending } from '../payments/waysOut';
import { labelSubaddress, newSubaddress } from '../receive/subaddresses';
import { addWallet, renameWallet, updateWallet } from '../wallets/manageWallets';
import { pickBackup } from './importBackup';

const FIRST = { account: 0, index: 1 };
const names = ({ getState }) => getState().wallets.list.map(({ name }) => name);
const factsOf = ({ getState, walletId }) => selectFacts(getState(), walletId);
const later = ({ phone }) => phone.ports.clock.pass(1000);

/** A phone with something in each record, and the id of its one payment. */
async function usedPhone() {
  const app = withBackups(await setUpFunded());
  const { dispatch, walletId } = app;
  const { txid } = await app.pay({ ...app.order, memo: 'Rent' });
  await app.mine(1);
  const { keyImage } = factsOf(app).digest.transactions[0].coins.at(-1);
  await dispatch(labelSubaddress(walletId, await dispatch(newSubaddress(walletId)), 'Shop'));
  await dispatch(freezeCoins(walletId, [keyImage], true));
  await dispatch(nameAccount(walletId, 0, 'Daily'));
  await dispatch(saveContact({ name: 'Ada', destination: app.order.address }));
  return { ...app, txid, keyImage };
}

test('every kind of record that the registry marks comes back', async () => {
  const first = await usedPhone();
  await first.dispatch(pauseResending(first.txid, true));
  const losses = { payments: { suspects: [first.keyImage] } };
  await first.dispatch(changeLedger(first.walletId, () => ({ losses, imported: [] })));
  const second = await secondPhone(first);
  await second.take(await first.backUp());

  async function stored({ services, dispatch, walletId }, collection) {
    if (collection === COLLECTIONS.transactionKeys) {
      return [await dispatch(readTransactionKey(walletId, first.txid))].filter(Boolean);
    }
    const own = await services.records.list(collection, walletId);
    const all = [...own, ...(await services.records.list(collection, NO_WALLET))];
    return JSON.parse(JSON.stringify(all).replaceAll(walletId, 'its id'));
  }
  for (const collection of Object.values(COLLECTIONS).filter(({ inBackup }) => inBackup)) {
    const { name } = collection;
    const values = await stored(first, collection);
    expect([name, values]).not.toEqual([name, []]);
    expect({ name, values: await stored(second, collection) }).toMatchObject({ name, values });
  }
  expect(selectView(second.getState(), second.walletId).lostPayment).toBeDefined();
});

test('a second import changes nothing, and neither does an import on the phone that made it', async () => {
  const first = await usedPhone();
  const second = await secondPhone(first);
  const file = await first.backUp();
  await second.take(file);
  for (const app of [first, second]) {
    const shown = () => {
      const { wallets, contacts, ledger, prices, network } = app.getState();
      return { wallets, contacts, facts: ledger.facts, prices, nodes: network.customNodes };
    };
    const before = shown();
    await app.take(file);
    expect(shown()).toEqual(before);
  }
});

test.each([
  [
    'memo',
    (app, text, { txid }) => app.dispatch(setMemo(app.walletId, txid, text)),
    async (app, { txid }) => (await app.row(txid)).memo,
  ],
  [
    'label',
    (app, text) => app.dispatch(labelSubaddress(app.walletId, FIRST, text)),
    (app) => factsOf(app).subaddresses.find(({ index }) => index === 1).label,
  ],
  [
    'account name',
    (app, text) => app.dispatch(nameAccount(app.walletId, 0, text)),
    (app) => factsOf(app).choices.accountNames[0].value,
  ],
  [
    'frozen coin',
    (app, text, { keyImage }) => app.dispatch(freezeCoins(app.walletId, [keyImage], !!text)),
    (app, { keyImage }) => (factsOf(app).choices.frozen[keyImage].value ? 'Newest' : ''),
  ],
  [
    'wallet name',
    (app, text) => app.dispatch(renameWallet(app.walletId, `${text}!`)),
    (app) => names(app)[0].slice(0, -1),
  ],
])('the newer edit of a %s wins on either phone, also one that clears', async (_, edit, read) => {
  const first = await usedPhone();
  const second = await secondPhone(first);
  await edit(first, 'Old', first);
  const old = await first.backUp();
  later(first);
  await edit(second, '', first);
  await second.take(old);
  expect(await read(second, first)).toBe('');
  await first.take(await second.backUp());
  expect(await read(first, first)).toBe('');

  // An edit that follows another wins, even where the clock has gone back.
  first.phone.ports.clock.shiftDate(-60_000);
  await edit(first, 'Newest', first);
  await second.take(await first.backUp());
  expect(await read(second, first)).toBe('Newest');
});

test.each([
  [{ memo: 'Here' }, { memo: 'There' }, 'Here'],
  [{ memo: '' }, { memo: 'There' }, 'There'],
  [{ memo: 'Here' }, { memo: '' }, 'Here'],
  [{ memo: 'Here' }, { kind: 'normal' }, 'Here'],
  [{ memo: 'Here' }, { memo: '', editedAt: 1 }, ''],
  [{ memo: '', editedAt: 1 }, { memo: 'There' }, ''],
])('memos without a time, as of 0.1.0: %j with %j gives %j', async (ours, theirs, memo) => {
  const first = withBackups(await setUpFunded());
  const second = await secondPhone(first);
  const [{ txid }] = factsOf(first).digest.transactions;
  await first.dispatch(changeLedger(first.walletId, () => ({ notes: { [txid]: theirs } })));
  await second.dispatch(changeLedger(second.walletId, () => ({ notes: { [txid]: ours } })));
  await second.take(await first.backUp());
  expect((await second.row(txid)).memo).toBe(memo);
});

test('a wallet that is restored later takes its part then, and the transfer finds it', async () => {
  const first = withBackups(await setUpFunded());
  const { id: targetWalletId } = await first.dispatch(addNamed('Savings'));
  await first.mine(1);
  await first.dispatch(prepareTransfer({ ...first.order, memo: 'Aside', targetWalletId }));
  const { txid } = first.reviewed();
  await first.confirm();
  await first.mine(1);
  const file = await first.backUp();

  const second = await secondPhone(first);
  expect(await second.take(file)).toMatchObject({ names: ['Main'], missing: 1 });
  expect(await second.row(txid)).toMatchObject({ kind: 'transfer', memo: 'Aside' });

  const start = { restoreHeight: 0, startCheck: 'done' };
  const { id } = await second.dispatch(
    addWallet({ name: 'New', seed: seedNamed('Savings'), ...start }),
  );
  await pass();
  expect(await second.take(file)).toMatchObject({ names: ['Main', 'Savings'], missing: 0 });
  expect(await second.row(txid)).toMatchObject({ otherWalletId: id });
  expect(await second.row(txid, id)).toMatchObject({
    ...{ kind: 'transfer', memo: 'Aside', amount: `${xmr(0.5)}` },
    otherWalletId: second.walletId,
  });
  expect(factsOf(second).payments[0].intent.targetWalletId).toBe(id);
});

test('wallets get back their names and order, and never the name of another', async () => {
  const first = withBackups(await setUpFunded());
  for (const name of ['Second', 'Third']) await first.dispatch(addNamed(name));
  const second = await secondPhone(first);
  const start = { restoreHeight: 0, startCheck: 'done' };
  for (const [name, seed] of [
    ['Second', 'Third'],
    ['Wallet', 'Second'],
    ['Third', 'Stranger'],
  ]) {
    await second.dispatch(addWallet({ name, seed: seedNamed(seed), ...start }));
  }
  const file = await first.backUp();
  for (let round = 0; round < 2; round++) {
    await second.take(file);
    expect(names(second)).toEqual(['Main', 'Second', 'Third 2', 'Third']);
  }
  expect(second.getState().wallets.list[1].address).toBe(
    primaryAddressOf(seedNamed('Second').spendKey),
  );
});

test('Receive goes on from the addresses that were handed out, and no longer warns', async () => {
  const first = await usedPhone();
  await first.dispatch(newSubaddress(first.walletId));
  const second = await secondPhone(first);
  await second.dispatch(updateWallet(second.walletId, { addressesUnknown: true }));
  await second.take(await first.backUp());
  expect(factsOf(second).subaddresses).toEqual(factsOf(first).subaddresses);
  expect(second.getState().wallets.list[0].addressesUnknown).toBe(false);
});

test('an import mends damaged memos, and a key outlives its lost note', async () => {
  const first = await usedPhone();
  const file = await first.backUp();
  const key = await first.dispatch(readTransactionKey(first.walletId, first.txid));
  await first.mine(31);
  await damage(first, 'notes');
  const damaged = withBackups(await restart(first));
  const second = await secondPhone(damaged);
  await second.take(await damaged.backUp());
  expect(await second.dispatch(readTransactionKey(second.walletId, first.txid))).toBe(key);

  expect((await damaged.row(first.txid)).memo).toBe('');
  await damaged.take(file);
  expect((await damaged.row(first.txid)).memo).toBe('Rent');
});

test.each([
  ['backupDamaged', (file) => file.subarray(0, -9)],
  ['backupTooNew', (file) => Buffer.from(`${Buffer.from(file)}`.replace('backup 1', 'backup 2'))],
  ['backupUnknown', () => Buffer.from('address,description\n')],
])('%s changes nothing', async (code, spoil) => {
  const first = await usedPhone();
  const second = await secondPhone(first);
  const file = spoil(await first.backUp());
  const [stored, state] = [await second.phone.stored(), second.getState()];
  await expect(second.take(file)).rejects.toThrow(code);
  expect(await second.phone.stored()).toBe(stored);
  expect(second.getState()).toBe(state);
});

test('an import that a full disk cuts short at any write is finished by repeating it', async () => {
  const first = await usedPhone();
  await first.dispatch(renameWallet(first.walletId, 'Renamed'));
  const file = await first.backUp();
  for (let writes = 0, failed = true; failed; writes++) {
    const second = await secondPhone(first);
    const { write } = second.services.records;
    let left = writes;
    second.services.records.write = (changes) =>
      left-- === 0 ? Promise.reject(new Error('full')) : write(changes);
    failed = await second.take(file).then(
      () => false,
      () => true,
    );
    expect(failed || writes > 2).toBe(true);
    second.services.records.write = write;
    await second.take(file);
    expect([(await second.row(first.txid)).memo, names(second)]).toEqual(['Rent', ['Renamed']]);
    expect(second.getState().contacts).toEqual(first.getState().contacts);
  }
});

test("Android's picker takes the keys away, and the import waits for them", async () => {
  const first = await usedPhone();
  const second = await secondPhone(first);
  const { files, presence } = second.services;
  files.toPick = [await first.backUp()];
  const importing = second.dispatch(pickBackup());
  presence.set('background');
  await pass();
  expect(second.getState().security.keysOpen).toBe(false);
  presence.set('active');
  await pass();
  expect(await importing).toMatchObject({ names: ['Main'] });
  expect((await second.row(first.txid)).memo).toBe('Rent');
});

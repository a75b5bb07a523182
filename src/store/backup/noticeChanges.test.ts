import { secondPhone, withBackups } from '../../../tests/support/backupPhones';
import { restart, setUpFunded } from '../../../tests/support/fundedApp';
import { xmr } from '../../../tests/support/xmr';
import { WalletError } from '../../monero/WalletError';
import { saveContact } from '../contacts/manageContacts';
import { setMemo } from '../history/setMemo';
import { nameAccount } from '../ledger/editChoices';
import { selectFacts } from '../ledger/ledgerSelectors';
import { saveNode } from '../network/editNetwork';
import { saveSettings } from '../persistence';
import { addAlert } from '../prices/addAlert';
import { newSubaddress } from '../receive/subaddresses';
import { pinRemoved } from '../security/securitySlice';
import { renameWallet } from '../wallets/manageWallets';
import { backupSlice, reminderSeen, selectDueReminder } from './backupSlice';

const DAY_MS = 86_400_000;
const isDueIn = ({ getState, services }, days: number) =>
  selectDueReminder(getState(), services.clock.now() + days * DAY_MS) !== null;
const firstTxid = ({ getState, walletId }) =>
  selectFacts(getState(), walletId).digest.transactions[0].txid;

test('what the chain gives back is no reason to remind', async () => {
  const app = await setUpFunded();
  const { subaddresses } = selectFacts(app.getState(), app.walletId);
  app.node.pay(subaddresses.at(-1).address, xmr(1));
  await app.mine(0);
  await app.mine(10);
  expect(isDueIn(await restart(app), 365)).toBe(false);
});

test.each([
  ['a payment', (app) => app.pay()],
  ['a memo', (app) => app.dispatch(setMemo(app.walletId, firstTxid(app), 'Gift'))],
  ['a new address', (app) => app.dispatch(newSubaddress(app.walletId))],
  ["an account's name", (app) => app.dispatch(nameAccount(app.walletId, 0, 'Daily'))],
  ["a wallet's name", (app) => app.dispatch(renameWallet(app.walletId, 'Savings'))],
  ['a contact', (app) => app.dispatch(saveContact({ name: 'Ada', destination: 'ada@a.test' }))],
  ['a node', (app) => app.dispatch(saveNode({ url: 'https://home.test:443' }))],
  ['an alert', (app) => app.dispatch(addAlert('above', '100', '.'))],
])('%s is due after a month, until it is in a backup', async (_change, make) => {
  const app = withBackups(await setUpFunded());
  await app.backUp();
  await make(app);
  expect([isDueIn(app, 29), isDueIn(app, 30)]).toEqual([false, true]);
  await app.backUp();
  await app.mine(10);
  expect(isDueIn(await restart(app), 365)).toBe(false);
});

test('it reminds once, and again only for the month after a backup', async () => {
  const first = await setUpFunded();
  await first.dispatch(newSubaddress(first.walletId));
  first.dispatch(reminderSeen());
  await first.dispatch(saveSettings());
  const app = withBackups(await restart(first));
  await app.dispatch(newSubaddress(app.walletId));
  expect(isDueIn(app, 365)).toBe(false);
  await app.backUp();
  await app.dispatch(newSubaddress(app.walletId));
  expect(isDueIn(app, 30)).toBe(true);
});

test('a backup that never reached the share sheet does not count', async () => {
  const app = withBackups(await setUpFunded());
  await app.dispatch(newSubaddress(app.walletId));
  app.services.files.share = () => Promise.reject(new WalletError('fileNotShared'));
  await expect(app.backUp()).rejects.toThrow('fileNotShared');
  expect(isDueIn(app, 30)).toBe(true);
});

test('what an import brings is in a backup, and what was changed before it is not', async () => {
  const first = withBackups(await setUpFunded());
  await first.dispatch(setMemo(first.walletId, firstTxid(first), 'Gift'));
  const [file, second] = [await first.backUp(), await secondPhone(first)];
  await second.take(file);
  const restarted = withBackups(await restart(second));
  expect(isDueIn(restarted, 365)).toBe(false);
  await restarted.dispatch(newSubaddress(second.walletId));
  await restarted.take(file);
  expect(isDueIn(restarted, 30)).toBe(true);
});

test('memos from before there were backups count from the update', async () => {
  const app = await setUpFunded();
  await app.dispatch(setMemo(app.walletId, firstTxid(app), 'Gift'));
  await app.dispatch(saveSettings());
  const { backup: _unknownThen, ...older } = JSON.parse(await app.services.settings.read());
  await app.services.settings.write(JSON.stringify(older));
  const updated = await restart(app);
  expect([isDueIn(updated, 29), isDueIn(updated, 30)]).toEqual([false, true]);
});

test('the last wallet takes the list of deletions with it', () => {
  const initial = backupSlice.getInitialState();
  expect(backupSlice.reducer({ ...initial, deletions: { a: 1 } }, pinRemoved())).toEqual(initial);
});

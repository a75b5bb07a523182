import { secondPhone, withBackups } from '../../../tests/support/backupPhones';
import { restart, setUpFunded } from '../../../tests/support/fundedApp';
import { ANY_CERTIFICATE } from '../../services/engine/networkCalls';
import { deleteContact, saveContact } from '../contacts/manageContacts';
import { openLogin } from '../network/applyNetwork';
import { saveNode } from '../network/editNetwork';
import {
  fingerprintAccepted,
  nodeDeleted,
  nodeSelected,
  torSwitched,
} from '../network/networkSlice';
import { preferencesChanged } from '../preferences/preferencesSlice';
import { addAlert } from '../prices/addAlert';
import { alertDeleted } from '../prices/pricesSlice';

const [HOME, FRIEND, OFFICE] = ['home', 'friend', 'office'].map((it) => `https://${it}.test:443`);
const [PRINT, OTHER_PRINT] = ['a', 'b'].map((digit) => digit.repeat(64));
const login = (password: string) => ({ username: 'me', password });

async function twoPhones() {
  const first = withBackups(await setUpFunded());
  const second = await secondPhone(first);
  async function edit(app, action) {
    first.phone.ports.clock.pass(1000);
    await app.dispatch(action);
  }
  return { first, second, edit };
}

const contactsOf = ({ getState }) =>
  getState().contacts.list.map(({ name, destination }) => `${name}: ${destination}`);
const idOf = ({ getState }, name) => getState().contacts.list.find((it) => it.name === name).id;
const contact = (name, destination, id?) => saveContact({ name, destination }, id);
const urlsOf = ({ getState }) => getState().network.customNodes.map(({ url }) => url);

test('contacts end with one name for each address, and one address for each name', async () => {
  const { first, second, edit } = await twoPhones();
  await edit(first, contact('Ada', 'ada@a.test'));
  await edit(second, contact('Ada L', 'ada@a.test'));
  await edit(second, contact('Bob', 'bob@b.test'));
  await edit(first, contact('bob', 'other@b.test'));
  const file = await first.backUp();
  for (let round = 0; round < 2; round++) {
    await second.take(file);
    expect(contactsOf(second)).toEqual([
      'Ada L: ada@a.test',
      'Bob: bob@b.test',
      'bob 2: other@b.test',
    ]);
  }
});

test("an older backup neither undoes a contact's new address nor brings back a deleted one", async () => {
  const { first, second, edit } = await twoPhones();
  for (const name of ['Ada', 'Bob']) await edit(first, contact(name, `${name}@old.test`));
  const old = await first.backUp();
  await second.take(old);
  await edit(first, contact('Ada', 'ada@new.test', idOf(first, 'Ada')));
  await edit(first, deleteContact(idOf(first, 'Bob')));

  const restarted = withBackups(await restart({ ...first }));
  await restarted.take(old);
  expect(contactsOf(restarted)).toEqual(['Ada: ada@new.test']);
  await second.take(await restarted.backUp());
  await second.take(old);
  expect(contactsOf(second)).toEqual(['Ada: ada@new.test']);
});

test('alerts come once, and stay deleted', async () => {
  const { first, second, edit } = await twoPhones();
  const targets = () => second.getState().prices.alerts.map(({ target }) => target / 1e6);
  for (const target of ['100', '200']) await edit(first, addAlert('above', target, '.'));
  await edit(second, addAlert('above', '100', '.'));
  const file = await first.backUp();
  await second.take(file);
  expect(targets()).toEqual([100, 200]);
  await edit(second, alertDeleted(second.getState().prices.alerts[1].id));
  await second.take(file);
  expect(targets()).toEqual([100]);
});

test('nodes come with their logins, the newer login wins, and a deleted node stays away', async () => {
  const { first, second, edit } = await twoPhones();
  await edit(second, saveNode({ url: HOME, login: login('older') }));
  await edit(first, saveNode({ url: HOME, login: login('newer') }));
  await edit(first, saveNode({ url: FRIEND }));
  await edit(second, nodeSelected(null));
  const file = await first.backUp();
  await second.take(file);
  expect(urlsOf(second)).toEqual([HOME, FRIEND]);
  const [home] = second.getState().network.customNodes;
  expect(await openLogin(second.services, home)).toEqual(login('newer'));

  await edit(second, nodeDeleted(FRIEND));
  await second.take(file);
  expect(urlsOf(second)).toEqual([HOME]);
});

test('the node in use and every setting stay as they are', async () => {
  const { first, second, edit } = await twoPhones();
  await edit(second, saveNode({ url: HOME, login: login('in use') }));
  await edit(second, torSwitched(true));
  await edit(second, preferencesChanged({ hideBalance: true }));
  await edit(first, saveNode({ url: HOME, login: login('newer') }));
  await edit(first, fingerprintAccepted({ url: HOME, fingerprint: PRINT }));
  const changed = await first.backUp();
  await edit(first, nodeDeleted(HOME));
  const deleted = await first.backUp();

  const settings = () => {
    const { network, preferences, security, names, background, widgets } = second.getState();
    return {
      network: { ...network, readings: {} },
      preferences,
      security,
      names,
      background,
      widgets,
    };
  };
  await second.mine(1);
  const before = settings();
  for (const file of [changed, deleted]) await second.take(file);
  expect(settings()).toEqual(before);
});

test('only a node that is new here brings its certificate, and none brings leave to take any', async () => {
  const { first, second, edit } = await twoPhones();
  const shipped = 'https://maker.test:443';
  const prints = {
    [HOME]: PRINT,
    [FRIEND]: ANY_CERTIFICATE,
    [OFFICE]: OTHER_PRINT,
    [shipped]: PRINT,
  };
  await edit(second, saveNode({ url: OFFICE }));
  await edit(second, saveNode({ url: 'https://used.test:443' }));
  for (const [url, fingerprint] of Object.entries(prints)) {
    await edit(first, saveNode({ url }));
    await edit(first, fingerprintAccepted({ url, fingerprint }));
  }
  await second.take(await first.backUp());
  expect(urlsOf(second)).toHaveLength(5);
  expect(second.getState().network.fingerprints).toEqual({ [HOME]: PRINT });
});

import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { PIN, renderApp, startTestApp } from '../../../tests/support/renderApp';
import aliases from '../../../tests/vectors/openalias.json';
import { ROUTES } from '../../constants/routes';
import { i18n } from '../../i18n/i18n';
import { WalletError } from '../../monero/WalletError';
import { COLLECTIONS } from '../../store/collections';
import { contactsListed } from '../../store/contacts/contactsSlice';
import { saveContact } from '../../store/contacts/manageContacts';
import { submitPin } from '../../store/security/unlock';

const ADDRESS = aliases.cases[0].expect.address;
const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }));

async function save(name, destination) {
  await fireEvent.changeText(screen.getByLabelText('Name'), name);
  await fireEvent.changeText(screen.getByLabelText('Address or OpenAlias name'), destination);
  await press('Save');
}

async function open(route) {
  const app = await startTestApp();
  await app.addWallet('Savings');
  await app.store.dispatch(saveContact({ name: 'Zoë', destination: ADDRESS }));
  await renderApp(app, route);
  return { ...app, stored: () => app.services.records.list(COLLECTIONS.contacts) };
}

test('a contact is added, edited and deleted, and a twin is refused', async () => {
  const app = await open(ROUTES.contacts);
  await press('Add contact');
  await save(' zoe ', ADDRESS);
  expect(await screen.findByText(/Another contact has this name/)).toBeOnTheScreen();
  expect(await screen.findByText('This is already saved as Zoë.')).toBeOnTheScreen();
  await save('Shop', 'Pay@Example.org');

  await press('Edit Shop');
  await save('Bakery', 'pay@example.org');
  await press('Edit Zoë');
  await press('Delete contact');
  await press('Delete');
  await waitFor(() => expect(screen.queryByText('Zoë')).toBeNull());
  expect(await app.stored()).toMatchObject([{ name: 'Bakery', destination: 'pay@example.org' }]);
});

test('a save that fails says so and keeps what was typed', async () => {
  const app = await open(ROUTES.contacts);
  app.services.records.write = () => Promise.reject(new WalletError('storageFailed'));
  await press('Add contact');
  await save('Shop', 'pay@example.org');
  expect(await screen.findByText(i18n.t('errors.storageFailed'))).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Shop');
});

test('the last wallet takes the contacts with it, and says so first', async () => {
  const app = await open(ROUTES.wallets);
  await press('Options for Savings');
  await press('Delete wallet');
  expect(screen.getByText(/contacts are erased too/)).toBeOnTheScreen();
  await press('Delete wallet');
  expect(await app.stored()).toHaveLength(1);
  await act(() => app.store.dispatch(submitPin(PIN)));
  await waitFor(async () => expect(await app.stored()).toEqual([]));
});

test('of 1,000 contacts one page is drawn, and a search finds the last', async () => {
  const { store } = await open(ROUTES.contacts);
  const many = Array.from({ length: 1000 }, (_, id) => ({
    id: `${id}`,
    name: `Friend ${id}`,
    destination: `f${id}@example.org`,
  }));
  await act(() => store.dispatch(contactsListed(many)));
  expect(screen.getAllByText(/^Friend/)).toHaveLength(25);
  await fireEvent.changeText(screen.getByLabelText('Search contacts'), 'friend 999');
  expect(screen.getByText('f999@example.org')).toBeOnTheScreen();
});

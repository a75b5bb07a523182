import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderApp, startTestApp } from '../../../tests/support/renderApp';
import { enterPin, expectReviewed, field, press } from '../../../tests/support/screenActions';
import { xmr } from '../../../tests/support/xmr';
import { createFormat } from '../../i18n/createFormat';
import { primaryAddressOf } from '../../monero/keys';
import { addContacts } from '../../store/contacts/importContacts';
import { deleteContact, saveContact } from '../../store/contacts/manageContacts';
import { shorten } from '../../utils/shorten';

const ADDRESS = primaryAddressOf('0a'.padEnd(64, '0'));
/** What i18next or a replacement would read as an order. */
const NAME = 'Al $t(send.title) {{name}} $&';

test('J3, J9, J16: a payment is found by all that its row shows, after its contact has gone', async () => {
  const app = await startTestApp();
  await app.addWallet('Savings', xmr(5));
  await app.store.dispatch(saveContact({ name: NAME, destination: ADDRESS }));
  await renderApp(app, '/send');
  await fireEvent.changeText(field('Recipient'), ADDRESS);
  await fireEvent.changeText(field('Amount'), '1.25');
  await expectReviewed('1.25 XMR');
  await press('Confirm');
  await enterPin();
  await screen.findByText(`To ${NAME}`);
  await act(() => app.store.dispatch(deleteContact(app.store.getState().contacts.list[0].id)));

  const rows = () => screen.queryAllByRole('button', { name: /XMR/ });
  const today = createFormat('en', '.').date(app.services.clock.now());
  for (const text of [NAME, `To ${NAME}`, shorten(ADDRESS), '−1.25 XMR', 'Pending', today]) {
    await fireEvent.changeText(field('Search'), 'nothing');
    await screen.findByText('No matches');
    await fireEvent.changeText(field('Search'), text);
    await screen.findByText(`To ${NAME}`);
    if (text !== today) expect(rows()).toHaveLength(1);
  }

  await press(/1\.25 XMR/);
  await press('Add');
  await fireEvent.changeText(screen.getByDisplayValue(''), 'word '.repeat(100));
  expect(screen.getByDisplayValue(/^word/).props).toMatchObject({
    multiline: true,
    numberOfLines: 6,
  });
});

test('J9: a contact is found by its OpenAlias name and by its address as the list shows it', async () => {
  const app = await startTestApp();
  await app.addWallet('Savings');
  const shops = [...'abcdefg'].map((letter) => ({
    name: `Shop ${letter}`,
    destination: `pay@${letter}.example`,
  }));
  await app.store.dispatch(addContacts([...shops, { name: 'Ada', destination: ADDRESS }]));
  await renderApp(app, '/contacts');
  for (const [text, name] of [
    ['pay.c.example', 'Shop c'],
    ['pay@d.', 'Shop d'],
    [shorten(ADDRESS), 'Ada'],
  ]) {
    await fireEvent.changeText(field('Search contacts'), text);
    await waitFor(() => expect(screen.getByText(/^(Shop .|Ada)$/)).toHaveTextContent(name));
  }
});

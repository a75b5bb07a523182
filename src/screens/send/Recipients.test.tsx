import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderApp, startTestApp } from '../../../tests/support/renderApp';
import { expectReviewed, field, press } from '../../../tests/support/screenActions';
import { xmr } from '../../../tests/support/xmr';
import { payTo } from '../../hooks/payTo';
import { primaryAddressOf } from '../../monero/keys';

const [A, B, C] = ['0a', '0b', '0c'].map((key) => primaryAddressOf(key.padEnd(64, '0')));
const values = (...labels) => labels.map((label) => field(label).props.value);

async function openSend() {
  const app = await startTestApp();
  await app.addWallet('Savings', xmr(20));
  await renderApp(app, '/send');
}

test('a slip in a pasted list shows on its line, and mending it keeps the others', async () => {
  await openSend();
  await fireEvent.changeText(field('Recipient'), `${A.slice(1)}, 1\n${B}, 2\n${C}, 1,234`);
  expect(await screen.findByText(/and this has 94/)).toBeOnTheScreen();
  expect(screen.getByText(/could mean 1234 or 1.234/)).toBeOnTheScreen();
  await fireEvent.changeText(field('Recipient 1'), A);
  await press('Remove recipient 3');
  expect(values('Amount 1', 'Recipient 2', 'Amount 2')).toEqual(['1', B, '2']);
  await expectReviewed('3 XMR');
});

test('recipients are added by hand and by a scan, and one that repeats is named', async () => {
  await openSend();
  await fireEvent.changeText(field('Recipient'), A);
  await press('Max');
  await press('Options');
  await press(/^Add a recipient/);
  await act(() => payTo(`monero:${B}?tx_amount=2`));
  await press('Continue');
  expect(await screen.findByText(/Max works only with one recipient/)).toBeOnTheScreen();

  await fireEvent.changeText(field('Amount 1'), '1');
  await act(() => payTo(`monero:${A}?tx_amount=1`));
  expect(values('Recipient 1', 'Recipient 2', 'Recipient 3')).toEqual([A, B, A]);
  await press('Continue');
  expect(await screen.findByText(/already among the recipients/)).toBeOnTheScreen();
  expect(field('Recipient 3').props['aria-invalid']).toBe(true);
});

test('what a request asked for goes when a key changes its recipient', async () => {
  await openSend();
  await act(() => payTo(`monero:${A}?tx_amount=2&tx_description=Rent`));
  await fireEvent.changeText(field('Recipient'), A.slice(0, -1));
  expect(values('Amount', 'Memo')).toEqual(['', '']);
});

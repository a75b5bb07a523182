import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { getLocales } from 'expo-localization';
import { renderApp, startTestApp } from '../../../tests/support/renderApp';
import { enterPin, expectReviewed, field, press, type } from '../../../tests/support/screenActions';
import { xmr } from '../../../tests/support/xmr';
import { redirectSystemPath } from '../../app/+native-intent';
import { lockApp } from '../../store/security/keys';

const PAYEE =
  '888tNkZrPN6JsEgekjMnABU4TBzc2Dt29EPAvkRxbANsAnjyPbb3iQ1YBRk1UXcdRsiKc9dhwMVgN5S9cQUiyoogDavup3H';

async function openSend(decimalSeparator = '.') {
  Object.assign(getLocales()[0], { decimalSeparator });
  const app = await startTestApp();
  const wallet = await app.addWallet('Savings', xmr(2000), xmr(5));
  await renderApp(app, '/send');
  await fireEvent.changeText(field('Recipient'), PAYEE);
  return { ...app, wallet };
}

async function closeReview() {
  await press('Close');
  await waitFor(() => expect(screen.queryByTestId('review-amount')).toBeNull());
}

test('A2, A3, A4: amounts read as they were meant, typed or pasted', async () => {
  await openSend();
  const spellings = [
    [type, '0,024', '0.024'],
    [type, '.5', '0.5'],
    [fireEvent.changeText, '1,234.5', '1234.5'],
    [fireEvent.changeText, '1.234,5', '1234.5'],
    [fireEvent.changeText, '0.5 XMR', '0.5'],
  ] as const;
  for (const [enter, text, amount] of spellings) {
    await enter(field('Amount'), text);
    await expectReviewed(`${amount} XMR`);
    await closeReview();
  }

  await fireEvent.changeText(field('Amount'), '1,234');
  await press('Continue');
  expect(await screen.findByText(/could mean 1234 or 1.234/)).toBeOnTheScreen();
  expect(screen.queryByTestId('review-amount')).toBeNull();
});

test('A3: the region settles a doubtful comma, whatever the language', async () => {
  await openSend(',');
  await fireEvent.changeText(field('Amount'), '1,234');
  await expectReviewed('1,234 XMR');
});

test('A5: a thirteenth decimal stays in the field, with the reason', async () => {
  await openSend();
  await fireEvent.changeText(field('Amount'), '1.0000000000001');
  expect(screen.getByText('Use at most 12 decimals.')).toBeOnTheScreen();
  expect(field('Amount')).toHaveDisplayValue('1.0000000000001');
});

test('A11: a request clears Max', async () => {
  await openSend();
  await press('Max');
  await fireEvent.changeText(field('Recipient'), `monero:${PAYEE}?tx_amount=0.000001`);
  await expectReviewed('0.000001 XMR');
});

test('a request that is typed by hand counts only once it is whole', async () => {
  await openSend();
  await type(field('Recipient'), `${PAYEE}?tx_amount=1.5`, PAYEE.length);
  await press('Continue');
  expect(field('Amount')).toHaveDisplayValue('1.5');
  await expectReviewed('1.5 XMR');
});

test('a change to the form drops the payment that was being signed', async () => {
  const { services, store } = await openSend();
  const { buildPayment } = services.engine;
  const signing = Promise.withResolvers<void>();
  const prepare = jest
    .spyOn(services.engine, 'buildPayment')
    .mockImplementationOnce((order) => signing.promise.then(() => buildPayment(order)));

  await fireEvent.changeText(field('Amount'), '100');
  await press('Continue');
  await waitFor(() => expect(prepare).toHaveBeenCalled());
  await fireEvent.changeText(field('Amount'), '1');
  await act(async () => signing.resolve());
  await waitFor(() => expect(screen.getByRole('button', { name: 'Continue' })).toBeEnabled());
  expect(store.getState().payments.review).toBeNull();
  await expectReviewed('1 XMR');
});

test('A8: an outsized fee is refused, with a way to another node', async () => {
  const { node } = await openSend();
  node.feeRate *= 1000;
  await fireEvent.changeText(field('Amount'), '1');
  await press('Continue');
  expect(await screen.findByRole('button', { name: 'Switch node' })).toBeOnTheScreen();
});

test('B5: funds in two accounts bring a picker, and Max means the chosen one', async () => {
  const { services, node, wallet, sync } = await openSend();
  expect(screen.queryByText('From account')).toBeNull();
  const [address] = await services.engine.subaddresses({
    walletId: wallet.id,
    account: 1,
    from: 0,
    count: 1,
  });
  node.fund(address, xmr(7));
  await act(sync);

  await press(/From account/);
  await fireEvent.press(await screen.findByRole('radio', { name: /Account 1/ }));
  await press('Max');
  await press('Continue');
  expect(within(await screen.findByLabelText('Total')).getByText('7 XMR')).toBeOnTheScreen();
});

test('a link waits behind the lock, and never reaches the router', async () => {
  const { store } = await openSend();
  await act(() => store.dispatch(lockApp()));
  const path = `monero:${PAYEE}?tx_amount=0.01&tx_description=two words`;
  await act(async () => {
    expect(redirectSystemPath({ path, initial: false })).toBeNull();
  });
  expect(screen.queryByDisplayValue('0.01', { includeHiddenElements: true })).toBeNull();

  await enterPin();
  await waitFor(() => expect(field('Amount')).toHaveDisplayValue('0.01'));
  expect(field('Memo')).toHaveDisplayValue('two words');
});

test('another app cannot swap the recipient under a typed amount', async () => {
  const { wallet } = await openSend();
  await fireEvent.changeText(field('Amount'), '1000');
  await expectReviewed('1000 XMR');
  await act(
    async () => void redirectSystemPath({ path: `monero:${wallet.address}`, initial: false }),
  );
  await waitFor(() => expect(field('Recipient')).toHaveDisplayValue(wallet.address));
  expect(field('Amount')).toHaveDisplayValue('');
  expect(screen.queryByTestId('review-amount')).toBeNull();
});

test("a request's amount and memo do not pass to the next recipient", async () => {
  const { wallet } = await openSend();
  await fireEvent.changeText(field('Recipient'), `monero:${PAYEE}?tx_amount=3&tx_description=Shop`);
  await fireEvent.changeText(field('Recipient'), wallet.address);
  expect(field('Amount')).toHaveDisplayValue('');
  expect(field('Memo')).toHaveDisplayValue('');
});

test('a refused payment reads "Checking", leaves no form behind, and can be cancelled', async () => {
  const { node, sync } = await openSend();
  node.refusal = 'invalid';
  await fireEvent.changeText(field('Amount'), '1');
  await expectReviewed('1 XMR');
  await press('Confirm');
  await enterPin();
  await press(/Checking/);
  expect(screen.queryByLabelText('Recipient', { includeHiddenElements: true })).toBeNull();

  await press(/Pay again/);
  expect(await screen.findByText(/paid only once/)).toBeOnTheScreen();
  await closeReview();

  await press(/Cancel payment/);
  await screen.findByRole('heading', { name: 'Review cancellation' });
  node.refusal = null;
  await press('Confirm');
  await enterPin();
  expect(await screen.findAllByRole('button', { name: /Cancelling/ })).toHaveLength(2);
  node.mine(1);
  await act(sync);
  expect(await screen.findByRole('button', { name: /Not paid/ })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /Cancellation fee/ })).toBeOnTheScreen();
  expect(
    node.transactions.flatMap(({ outputs }) => outputs).filter(({ address }) => address === PAYEE),
  ).toEqual([]);
});

test('leaving a payment while its cancellation waits for the node ends that build', async () => {
  const { node, store } = await openSend();
  node.refusal = 'invalid';
  await fireEvent.changeText(field('Amount'), '1');
  await expectReviewed('1 XMR');
  await press('Confirm');
  await enterPin();
  await press(/Checking/);

  node.buildGate = new Promise(() => {});
  await press(/Cancel payment/);
  await waitFor(() =>
    expect(store.getState().payments.review).toMatchObject({ step: 'preparing' }),
  );
  await press('Back');
  await waitFor(() => expect(store.getState().payments.review).toBeNull());
});

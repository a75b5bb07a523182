import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { renderApp, startTestApp } from '../../../tests/support/renderApp';
import { expectReviewed, field, press } from '../../../tests/support/screenActions';
import { xmr } from '../../../tests/support/xmr';
import { payTo } from '../../hooks/payTo';
import { primaryAddressOf } from '../../monero/keys';
import { incomingLinks } from '../../services/incomingLinks/incomingLinks';
import { goBack } from '../../utils/goBack';

const [A, B] = ['0a', '0b'].map((key) => primaryAddressOf(key.padEnd(64, '0')));

const tapInOtherApp = (text) => act(async () => incomingLinks.put(text));
const expectForm = (...values) =>
  waitFor(() =>
    expect([field('Recipient').props.value, field('Amount').props.value]).toEqual(values),
  );

async function openSend() {
  const app = await startTestApp();
  await app.addWallet('Savings', xmr(20));
  await renderApp(app, '/send', { '(unlocked)/scan': () => null });
  return app;
}

test.each(['/scan', '/nodes'])('J2: a request skips a Send that lies under %s', async (route) => {
  const { store } = await openSend();
  await act(async () => router.push(route));
  await tapInOtherApp(`monero:${A}?tx_amount=1`);
  await expectForm(A, '1');

  await press('Close');
  await press('Discard');
  // What Scan does with a code.
  await act(async () => (goBack(), payTo(`monero:${B}?tx_amount=2`)));
  await expectForm(B, '2');
  await expectReviewed('2 XMR');
  expect(store.getState().payments.review.prepared.attempt.recipients).toMatchObject([
    { address: B },
  ]);
});

test('J2: a request does not land behind the choice of coins', async () => {
  await openSend();
  await press('Options');
  await press(/^Coins to use/);
  expect(screen.queryByLabelText('Recipient')).toBeNull();
  await tapInOtherApp(`monero:${A}?tx_amount=1`);
  await expectForm(A, '1');
});

test('J16: Continue is free as soon as the name that it waits for is changed', async () => {
  const { services } = await openSend();
  const lookUp = jest.spyOn(services.resolver, 'lookUp').mockReturnValue(new Promise(() => {}));
  await fireEvent.changeText(field('Recipient'), 'pay@slow.example');
  await fireEvent.changeText(field('Amount'), '1');
  await press('Continue');
  await waitFor(() => expect(lookUp).toHaveBeenCalled());
  await fireEvent.changeText(field('Recipient'), A);
  await expectReviewed('1 XMR');
});

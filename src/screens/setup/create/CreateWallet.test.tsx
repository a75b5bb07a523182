import { act, screen } from '@testing-library/react-native';

import { renderApp, startTestApp } from '../../../../tests/support/renderApp';
import { press } from '../../../../tests/support/screenActions';
import { incomingLinks } from '../../../services/incomingLinks/incomingLinks';
import { lockApp } from '../../../store/security/keys';
import { eraseApp } from '../../../store/startApp';

async function open(route) {
  const app = await startTestApp();
  const wallet = await app.addWallet('Savings');
  await renderApp(app, route);
  return { ...app, wallet };
}

const findWords = () => screen.findByLabelText('Seed words');

test.each(['/', '/create'])('G6: erasing from a lock over %s leads to Welcome', async (route) => {
  const { store } = await open(route);
  await act(() => store.dispatch(lockApp()));
  await store.dispatch(eraseApp());
  expect(await screen.findByText('Your private Monero wallet')).toBeVisible();
  expect(screen.queryByText('Your seed', { includeHiddenElements: true })).toBeNull();
});

test('G7: Back asks before the words go, and a link waits until they have', async () => {
  const { wallet } = await open('/create');
  const words = await findWords();
  await act(async () => incomingLinks.put(`monero:${wallet.address}?tx_amount=0.25`));
  await press('Back');
  await press('Cancel');
  expect(await findWords()).toBe(words);
  expect(screen.queryByDisplayValue('0.25', { includeHiddenElements: true })).toBeNull();

  await press('Back');
  await press('Discard the words');
  expect(await screen.findByDisplayValue('0.25')).toBeVisible();
});

test('G7: on iOS no stack around the words can be swiped away', async () => {
  await open('/create');
  const gestures = [];
  for (let view = await findWords(); view; view = view.parent) {
    if (view.type === 'RNSScreen') gestures.push(view.props.gestureEnabled);
  }
  expect(gestures).toEqual([false, false]);
});

import { act, screen, userEvent } from '@testing-library/react-native';

import { renderApp, startTestApp, type TestApp } from '../../../tests/support/renderApp';
import { xmr } from '../../../tests/support/xmr';
import { formatClaimLink } from '../../monero/link/claimLink';
import { openClaimLink } from '../../store/links/claimLink';

const SECRET = 'ab'.repeat(16);

/** Opens a link that starts at block 100, and returns its address. */
async function openLink({ store, services }: TestApp): Promise<string> {
  const walletId = 'for-its-address';
  await services.engine.openLink({ walletId, secret: SECRET, height: 100 });
  const [address] = await services.engine.subaddresses({ walletId, account: 0, from: 0, count: 1 });
  store.dispatch(
    openClaimLink(formatClaimLink({ secret: SECRET, startHeight: 100 }, services.config)),
  );
  return address;
}

test('a link counts its confirmations, and then goes into the wallet that is chosen', async () => {
  const app = await startTestApp();
  const savings = await app.addWallet('Savings');
  await app.addWallet('Spending');
  app.node.pay(await openLink(app), xmr(0.5));
  app.node.mine(3);
  await renderApp(app, '/claim');
  expect(await screen.findByText(/not ready yet: 3 of 10 confirmations/)).toBeOnTheScreen();

  app.node.mine(7);
  await act(() => app.sync());
  expect(await screen.findByText('0.5 XMR')).toBeOnTheScreen();
  await userEvent.press(screen.getByRole('button', { name: /Into wallet/ }));
  await userEvent.press(await screen.findByRole('radio', { name: 'Savings' }));
  await userEvent.press(screen.getByRole('button', { name: 'Claim' }));
  expect(await screen.findByText('Review claim')).toBeOnTheScreen();
  expect(app.store.getState().payments.review.prepared.intent).toMatchObject({
    walletId: savings.id,
    recipients: [{ address: savings.address }],
  });
});

test('a well-formed link that was never funded is invalid, and not an empty wallet', async () => {
  const app = await startTestApp();
  app.node.mine(1000);
  await app.addWallet('Savings');
  await openLink(app);
  await renderApp(app, '/claim');
  expect(await screen.findByText(/This link is invalid/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Claim' })).toBeNull();
});

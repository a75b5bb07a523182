import { act, screen, userEvent, waitFor, within } from '@testing-library/react-native';
import { Share } from 'react-native';

import { PIN, renderApp, startTestApp, type TestApp } from '../../../tests/support/renderApp';
import { enterPin, press } from '../../../tests/support/screenActions';
import { xmr } from '../../../tests/support/xmr';
import { parseClaimLink } from '../../monero/link/claimLink';
import { selectLinks, selectOpenLinkCount } from '../../store/links/linkSelectors';
import { prepareLink } from '../../store/links/prepareLink';
import { confirmPayment } from '../../store/payments/confirmPayment';
import { prepareCancel } from '../../store/payments/waysOut';
import { preferencesChanged } from '../../store/preferences/preferencesSlice';
import { lockApp } from '../../store/security/keys';
import { submitPin } from '../../store/security/unlock';

async function confirm({ store }: TestApp) {
  const { prepared } = store.getState().payments.review;
  const sent = store.dispatch(confirmPayment());
  await waitFor(() => expect(store.getState().security.approval).toBe('pay'));
  await store.dispatch(submitPin(PIN));
  await sent;
  return prepared;
}

async function fundLink(amount: bigint | 'max', ...coins: bigint[]) {
  const app = await startTestApp();
  const { id: walletId } = await app.addWallet('Savings', ...coins);
  await app.store.dispatch(prepareLink({ walletId, account: 0, amount: `${amount}`, memo: '' }));
  return { app, walletId };
}

test('Share says what a friend without the app should do', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  const { app, walletId } = await fundLink(xmr(0.05), xmr(1));
  const { intent } = await confirm(app);
  app.node.mine(10);
  await app.sync();
  await renderApp(app, '/links');
  await screen.findByText('Ready');

  await userEvent.press(screen.getByRole('button', { name: 'Share' }));
  await screen.findByText(/Anyone who sees this link/);
  await userEvent.press(screen.getAllByRole('button', { name: 'Share' }).at(-1));
  await screen.findByText('Enter your PIN');
  expect(share).not.toHaveBeenCalled();
  await act(() => app.store.dispatch(submitPin(PIN)));
  await waitFor(() => expect(share).toHaveBeenCalled());
  const { message } = share.mock.calls[0][0];
  const key = await app.services.engine.linkKey({ walletId, linkId: intent.linkId });
  expect(message).toContain('Install Tacit Wallet');
  expect(parseClaimLink(message).secret).toBe(key.secret);
});

test('Home prompts for a reclaim that was asked for before the funds unlocked', async () => {
  const { app } = await fundLink(xmr(0.05), xmr(1));
  await confirm(app);
  await renderApp(app, '/');
  await userEvent.press(await screen.findByRole('button', { name: /^Links/ }));
  await userEvent.press(await screen.findByRole('button', { name: 'Reclaim' }));
  await screen.findByText(/You asked for it back/);
  await userEvent.press(screen.getByRole('button', { name: 'Back' }));
  app.node.mine(10);
  await act(() => app.sync());
  expect(await screen.findByText(/can now be reclaimed/)).toBeOnTheScreen();
});

test('a coin that covers the amount but not the claim fee is joined by another', async () => {
  const { app } = await fundLink(xmr(0.9999), xmr(1), xmr(1));
  const { intent, attempt } = await confirm(app);
  expect(attempt.inputs.map(({ keyImage }) => keyImage)).toEqual([
    intent.linkId,
    expect.any(String),
  ]);
  expect(BigInt(attempt.recipients[0].amount)).toBe(xmr(0.9999) + BigInt(intent.claimFee));
});

test('a link of Max empties the wallet, and takes both fees out of it', async () => {
  const { app, walletId } = await fundLink('max', xmr(1));
  const { intent, attempt } = await confirm(app);
  await app.sync();
  const [{ amount }] = selectLinks(app.store.getState(), walletId);
  expect(BigInt(amount) + BigInt(intent.claimFee) + BigInt(attempt.fee)).toBe(xmr(1));
});

test('a link whose funding is cancelled is no longer open', async () => {
  const { app, walletId } = await fundLink(xmr(0.05), xmr(1));
  app.node.refusal = 'invalid';
  const { attempt } = await confirm(app);
  await app.sync();
  expect(selectOpenLinkCount(app.store.getState(), walletId)).toBe(1);

  await app.store.dispatch(prepareCancel(attempt.txid));
  app.node.refusal = null;
  await confirm(app);
  app.node.mine(10);
  await app.sync();
  await renderApp(app, '/links');
  expect(await screen.findByText('Not funded')).toBeOnTheScreen();
  expect(selectOpenLinkCount(app.store.getState(), walletId)).toBe(0);
});

async function readyLink() {
  const { app, walletId } = await fundLink(xmr(0.05), xmr(1));
  await confirm(app);
  app.node.mine(10);
  await app.sync();
  return { app, walletId };
}

test('J1, J6, J16: Home says what links hold, and a row leads to its link, under one amount', async () => {
  const { app } = await readyLink();
  await renderApp(app, '/');
  expect(await screen.findByRole('button', { name: /In unclaimed links/ })).toHaveTextContent(
    /0\.05 XMR/,
  );
  await press(/^Link.*−0\.05 XMR/);
  const prepaid = within(await screen.findByLabelText('Prepaid claim fee'));
  expect(prepaid.getByText('0.000128 XMR')).toBeOnTheScreen();
  expect(screen.queryByLabelText('To')).toBeNull();

  await act(async () => app.store.dispatch(preferencesChanged({ hideBalance: true })));
  expect(screen.queryAllByText(/XMR/)).toEqual([]);
  await press(/^Show link/);
  expect(await screen.findByRole('button', { name: 'Reclaim' })).toBeOnTheScreen();
});

test('J5: a funding that the node refuses reads "Checking", and leads to the ways out', async () => {
  const { app } = await fundLink(xmr(0.05), xmr(1));
  app.node.refusal = 'invalid';
  await confirm(app);
  await renderApp(app, '/links');
  expect(await screen.findByText('Checking')).toBeOnTheScreen();
  await press('Show payment');
  expect(await screen.findByRole('button', { name: /Cancel payment/ })).toBeOnTheScreen();
});

test('a code shows only after the PIN and with capture blocked, and not again after a lock', async () => {
  const { app } = await readyLink();
  const { screenGuard } = app.services;
  const code = () =>
    screen.queryByLabelText('QR code of this link', { includeHiddenElements: true });
  await renderApp(app, '/links');
  await press('Share');
  await press('Show QR code');
  await press('4');
  expect(code()).toBeNull();

  jest.spyOn(screenGuard, 'blockCapture').mockRejectedValueOnce(new Error('refused'));
  await act(() => app.store.dispatch(submitPin(PIN)));
  await screen.findByRole('button', { name: 'Try again' });
  expect(code()).toBeNull();
  await press('Try again');
  await waitFor(() => expect(code()).not.toBeNull());

  await act(() => app.store.dispatch(lockApp()));
  await enterPin();
  await screen.findByRole('button', { name: 'Show QR code' });
  expect(code()).toBeNull();
});

async function duringReclaimScan() {
  const { app } = await readyLink();
  const guests = () => Object.keys(app.store.getState().sync.guests);
  await renderApp(app, '/links');
  const gate = Promise.withResolvers<void>();
  app.node.scanGate = gate.promise;
  await press('Reclaim');
  await waitFor(() => expect(guests()).toHaveLength(1));
  expect(screen.getByText('Looking for the money')).toBeOnTheScreen();
  return { app, guests, finish: gate.resolve };
}

test("leaving Links ends a reclaim's scan", async () => {
  const { guests, finish } = await duringReclaimScan();
  await press('Back');
  await waitFor(() => expect(guests()).toEqual([]));
  finish();
});

test("a lock does not throw away a reclaim's scan", async () => {
  const { app, guests, finish } = await duringReclaimScan();
  const deleted = jest.spyOn(app.services.engine, 'deleteWallet');
  await act(() => app.store.dispatch(lockApp()));
  await enterPin();
  finish();
  await screen.findByRole('button', { name: 'Reclaim', disabled: false });
  await waitFor(() => expect(guests()).toEqual([]));
  await act(() => app.sync());
  expect(deleted).not.toHaveBeenCalled();
  await press('Reclaim');
  expect(await screen.findByText('Review reclaim')).toBeOnTheScreen();
});

import { act, screen, userEvent, within } from '@testing-library/react-native';

import { renderApp, startTestApp, type TestApp } from '../../../tests/support/renderApp';
import { enterPin, press } from '../../../tests/support/screenActions';
import { xmr } from '../../../tests/support/xmr';
import { formatXmr } from '../../monero/amount';
import { formatClaimLink } from '../../monero/link/claimLink';
import { incomingLinks } from '../../services/incomingLinks/incomingLinks';
import { checkClaim, openClaimLink } from '../../store/links/claimLink';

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

test('a link counts its confirmations, and then goes into the chosen wallet, though a request is lost (J7)', async () => {
  const app = await startTestApp();
  const savings = await app.addWallet('Savings');
  await app.addWallet('Spending');
  app.node.pay(await openLink(app), xmr(0.500128));
  app.node.mine(3);
  await renderApp(app, '/claim');
  expect(await screen.findByText(/not ready yet: 3 of 10 confirmations/)).toBeOnTheScreen();

  app.node.mine(7);
  await act(() => app.sync());
  expect(await screen.findByText('0.5 XMR')).toBeOnTheScreen();
  await userEvent.press(screen.getByRole('button', { name: /Into wallet/ }));
  await userEvent.press(await screen.findByRole('radio', { name: 'Savings' }));
  app.node.fault = 'nodeUnreachable';
  await act(() => app.store.dispatch(checkClaim()));
  app.node.fault = null;
  await act(() => app.store.dispatch(checkClaim()));
  await act(() => app.sync());
  await press('Claim');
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

const FIVEFOLD = { backlogBlocks: 1, feeRate: 25_000 };

async function reviewClaim(fees = {}) {
  const app = await startTestApp();
  await app.addWallet('Savings');
  app.node.fund(await openLink(app), xmr(0.050128));
  Object.assign(app.node, fees);
  await app.sync();
  await renderApp(app, '/claim');
  expect(await screen.findByTestId('claim-amount')).toHaveTextContent('0.05 XMR');
  await press('Claim');
  expect(await screen.findByTestId('review-amount')).toHaveTextContent('0.05 XMR');
  return { app, attempt: app.store.getState().payments.review.prepared.attempt };
}

const figure = (label) => within(screen.getByLabelText(label)).getByText(/XMR/);

test.each([
  ['Left of the prepaid fee', {}],
  ['Fee beyond what was prepaid', FIVEFOLD],
])('J1: a claim of 0.05 has the line "%s"', async (line, fees) => {
  const { attempt } = await reviewClaim(fees);
  const rest = xmr(0.000128) - BigInt(attempt.fee);
  function expectLines() {
    expect(figure(line)).toHaveTextContent(`${formatXmr(rest < 0n ? -rest : rest)} XMR`);
    expect(figure('You get')).toHaveTextContent(`${formatXmr(xmr(0.05) + rest)} XMR`);
  }
  expectLines();
  await press('Confirm');
  await enterPin();
  await press(/Link claim.*\+0\.05 XMR/);
  await screen.findByLabelText('Date');
  expectLines();
});

test('J7: a claim that another has just beaten says so', async () => {
  const { app } = await reviewClaim();
  app.node.refusal = 'doubleSpend';
  await press('Confirm');
  await enterPin();
  expect(await screen.findByText(/^Link already used\. Someone/)).toBeOnTheScreen();
  expect(
    await screen.findByRole('button', { name: /Link claim.*Link already used/ }),
  ).toBeOnTheScreen();
});

test('J7: a link that you claimed says that it was you', async () => {
  const { app } = await reviewClaim();
  await press('Confirm');
  await enterPin();
  await screen.findByRole('button', { name: /Link claim/ });
  const url = formatClaimLink({ secret: SECRET, startHeight: 100 }, app.services.config);
  await act(async () => incomingLinks.put(url));
  expect(await screen.findByText(/You claimed this link.*“Savings”/)).toBeOnTheScreen();
});

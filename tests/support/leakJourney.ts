// A user's whole journey, run as a child by leak.test.ts under strace. Whatever new feature uses the
// network belongs in it.
import { once } from 'node:events';
import { formatClaimLink } from '../../src/monero/link/claimLink';
import { runBackgroundSync } from '../../src/store/background/runBackgroundSync';
import { selectBalance } from '../../src/store/ledger/ledgerSelectors';
import { checkClaim, openClaimLink, prepareClaim } from '../../src/store/links/claimLink';
import { readClaimLink } from '../../src/store/links/linkRecords';
import { selectLinks } from '../../src/store/links/linkSelectors';
import { prepareLink } from '../../src/store/links/prepareLink';
import { resolveRecipient } from '../../src/store/names/resolveRecipient';
import { testNode } from '../../src/store/network/checkNode';
import { changeAndSave, saveNode } from '../../src/store/network/editNetwork';
import { proxyChosen, torSwitched } from '../../src/store/network/networkSlice';
import { confirmPayment } from '../../src/store/payments/confirmPayment';
import { preparePayment } from '../../src/store/payments/preparePayment';
import { selectQuote } from '../../src/store/prices/priceSelectors';
import { selectIsSynced } from '../../src/store/sync/syncSelectors';
import { atomicText } from '../../src/monero/amount';
import { openHeadlessApp, type HeadlessOptions } from '../../tools/headless/openHeadlessApp';
import { LOOPBACK } from '../../tools/support/loopback';
import { xmr } from './xmr';

export interface JourneyPlan extends HeadlessOptions {
  otherNodeUrl: string;
  /** Null for the control, which leaves Tor off and ends after its first sync. */
  proxyPort: number | null;
}

/** Only the parent may talk to the chain. */
export type Favour = { fund: string } | { mine: number };

async function ask(favour: Favour): Promise<void> {
  process.send?.(favour);
  await once(process, 'message');
}

async function travel({ otherNodeUrl, proxyPort, ...options }: JourneyPlan): Promise<void> {
  const app = await openHeadlessApp({ ...options, locked: true });
  const { dispatch, until } = app;
  if (proxyPort) {
    dispatch(proxyChosen({ host: LOOPBACK, port: proxyPort }));
    await dispatch(changeAndSave(torSwitched(true)));
  }
  await app.unlock();
  const { id: walletId, address } = await app.addWallet();
  await until((state) => selectIsSynced(state, walletId));
  if (!proxyPort) return app.stop();

  await until((state) => selectQuote(state));
  await dispatch(testNode({ url: otherNodeUrl }));
  await dispatch(saveNode({ url: otherNodeUrl }));
  await ask({ fund: address });
  await until(
    (state) => selectIsSynced(state, walletId) && selectBalance(state, walletId).unlocked,
  );

  async function send(preparing: Promise<void>): Promise<void> {
    await preparing;
    const outcome = await app.approve(dispatch(confirmPayment()));
    if (outcome !== 'sent') throw new Error(`A payment ended as ${outcome}`);
  }
  const order = { walletId, account: 0, amount: atomicText(xmr('0.1')), memo: '' };
  const payee = await dispatch(resolveRecipient('pay@signed.example'));
  await send(dispatch(preparePayment({ ...order, address: payee.address, alias: payee.alias })));

  await send(dispatch(prepareLink(order)));
  await ask({ mine: 10 });
  const link = await until((state) =>
    selectLinks(state, walletId).find((row) => row.state === 'ready'),
  );
  dispatch(
    openClaimLink(formatClaimLink(await dispatch(readClaimLink(link.id)), app.services.config)),
  );
  await dispatch(checkClaim());
  await send(dispatch(prepareClaim(walletId)));
  await app.stop();

  const restarted = await openHeadlessApp({ ...options, locked: true });
  if (!(await restarted.dispatch(runBackgroundSync(new Promise(() => {}))))) {
    throw new Error('The background run failed');
  }
  await restarted.stop();
}

void travel(JSON.parse(process.argv[2] ?? '')).then(() => process.exit(0));

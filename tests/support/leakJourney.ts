// A user's whole journey, run as a child by leak.test.ts under strace. Whatever new feature uses the
// network belongs in it.
import { once } from 'node:events';
import { runBackgroundSync } from '../../src/store/background/runBackgroundSync';
import { resolveRecipient } from '../../src/store/names/resolveRecipient';
import { testNode } from '../../src/store/sync/checkNode';
import { changeAndSave, saveNode } from '../../src/store/network/editNetwork';
import { proxyChosen, torSwitched } from '../../src/store/network/networkSlice';
import { selectQuote } from '../../src/store/prices/priceSelectors';
import { checkProof, provePayment } from '../../src/store/proofs/proofs';
import { type DriverOptions, openDriver } from '../../tools/headless/openDriver';
import { LOOPBACK } from '../../tools/support/loopback';
import { waitFor } from '../../tools/support/waitFor';
import { xmr } from './xmr';

export interface JourneyPlan extends DriverOptions {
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
  const driver = await openDriver({ ...options, locked: true });
  const { dispatch, until } = driver.app;
  if (proxyPort) {
    dispatch(proxyChosen({ host: LOOPBACK, port: proxyPort }));
    await dispatch(changeAndSave(torSwitched(true)));
  }
  await driver.unlock();
  const walletId = await driver.create();
  const figures = () => driver.figures(walletId);
  await waitFor(() => figures().canSend);
  if (!proxyPort) return driver.stop();

  await until((state) => selectQuote(state));
  await dispatch(testNode({ url: otherNodeUrl }));
  await dispatch(saveNode({ url: otherNodeUrl }));
  await ask({ fund: figures().address });
  await waitFor(() => figures().canSend && figures().unlocked);

  async function send<Review>(reviewing: Promise<Review>): Promise<Review> {
    const review = await reviewing;
    const outcome = await driver.confirm();
    if (outcome !== 'sent') throw new Error(`A payment ended as ${outcome}`);
    return review;
  }
  const amount = xmr('0.1');
  const { address, alias } = await dispatch(resolveRecipient('pay@signed.example'));
  const { txid } = await send(driver.review(walletId, { to: [{ address, alias, amount }] }));

  await send(driver.reviewLink(walletId, amount));
  await ask({ mine: 10 });
  const [proof] = await driver.app.approve(dispatch(provePayment(walletId, txid, [address])));
  await dispatch(checkProof(Object.values(proof).join(' '), ''));
  const { priceProblem } = await driver.exportStatement(walletId);
  if (priceProblem) throw new Error(`The statement's prices ended as ${priceProblem.code}`);

  const link = await waitFor(() => driver.links(walletId).find(({ state }) => state === 'ready'));
  const url = await driver.linkUrl(link.id);
  await driver.openLink(url);
  await send(driver.reviewClaim(walletId, url));
  await driver.stop();

  const restarted = await openDriver({ ...options, locked: true });
  if (!(await restarted.app.dispatch(runBackgroundSync(new Promise(() => {}))))) {
    throw new Error('The background run failed');
  }
  await restarted.stop();
}

void travel(JSON.parse(process.argv[2] ?? '')).then(() => process.exit(0));

// Funds, claims or reclaims a link, and is killed at the given step of Confirm.
import { openClaimLink, prepareClaim } from '../../src/store/links/claimLink';
import { prepareLink } from '../../src/store/links/prepareLink';
import { reclaimLink } from '../../src/store/links/reclaimLink';
import { PAYMENTS } from '../../src/store/payments/Payment';
import { openPayingApp } from './payingApp';

async function run({ directory, nodeUrl, height, walletId, job, argument, killAt }) {
  const app = await openPayingApp({ directory, nodeUrl });
  const { dispatch, services } = app;
  await app.syncTo(height);
  if (job === 'fund') await dispatch(prepareLink({ walletId, account: 0, ...argument }));
  if (job === 'reclaim') await dispatch(reclaimLink(argument));
  if (job === 'claim') {
    dispatch(openClaimLink(argument));
    await dispatch(prepareClaim(walletId));
  }

  const reach = (step) => step === killAt && process.kill(process.pid, 'SIGKILL');
  const { write } = services.records;
  const { broadcast } = services.engine;
  services.records.write = async (changes) => {
    const isPayment = changes.some(({ collection }) => collection === PAYMENTS);
    if (isPayment) reach('before it is stored');
    await write(changes);
    if (isPayment) reach('after it is stored');
  };
  services.engine.broadcast = (params) =>
    broadcast(params).finally(() => reach('after it is posted'));
  await app.confirm();
  process.exit(1);
}

void run(JSON.parse(process.argv[2]));

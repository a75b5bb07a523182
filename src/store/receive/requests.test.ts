import { secondPhone, withBackups } from '../../../tests/support/backupPhones';
import { restart, setUpFunded } from '../../../tests/support/fundedApp';
import { pass, POLL_MS } from '../../../tests/support/syncingApp';
import { xmr } from '../../../tests/support/xmr';
import { selectCurrentSubaddress, selectSubaddresses } from './receiveSelectors';
import { readTakings, setRequest } from './requests';
import { labelSubaddress } from './subaddresses';

const FIRST = { account: 0, index: 1 };
const ASKED = {
  amount: `${xmr(1.5)}`,
  description: 'Table 4',
  rate: { currency: 'EUR', price: 150e6 },
};
const entryOf = ({ getState, walletId }, index = 1) =>
  selectSubaddresses(getState(), walletId).find((it) => it.index === index);
const offered = ({ getState, walletId }) => selectCurrentSubaddress(getState(), walletId).index;

async function requesting() {
  const app = withBackups(await setUpFunded());
  await app.dispatch(setRequest(app.walletId, FIRST, ASKED));
  return app;
}

test('J4: a request keeps its address through a restart, and through a backup', async () => {
  const first = await requesting();
  const second = await secondPhone(first);
  await second.take(await first.backUp());
  for (const app of [second, await restart(first)]) {
    expect(entryOf(app)).toMatchObject({ label: 'Table 4', request: ASKED });
    expect(offered(app)).toBe(2);
  }
});

test('a removed request stays removed on the other phone, and its address is not offered again', async () => {
  const first = await requesting();
  const second = await secondPhone(first);
  await second.take(await first.backUp());
  await first.dispatch(setRequest(first.walletId, FIRST, null));
  await second.take(await first.backUp());
  expect([entryOf(second).request, offered(second)]).toEqual([null, 2]);
});

test('what came is summed over blocks and the pool, without coins that are locked for long', async () => {
  const app = await requesting();
  const { dispatch, node, walletId, mine } = app;
  const { address, request } = entryOf(app);
  node.pay(address, xmr(0.015));
  await mine(200);
  for (let count = 0; count < 20; count++) node.pay(entryOf(app, 2).address, 1n);
  node.pay(address, xmr(9));
  node.transactions.at(-1).unlockTime = 400_000_000;
  await mine(1);
  const takings = async () => (await dispatch(readTakings(walletId, request.height))).get('0/1');
  expect(await takings()).toEqual({ amount: xmr(0.015), isPending: false });

  node.pay(address, xmr(1));
  await pass(POLL_MS);
  expect(await takings()).toEqual({ amount: xmr(1.015), isPending: true });
});

test("the next customer's request never takes an address that was paid", async () => {
  const app = await requesting();
  app.node.pay(entryOf(app).address, xmr(1.5));
  await app.mine(1);
  const next = { amount: `${xmr(1)}`, description: 'Table 5' };
  expect(await app.dispatch(setRequest(app.walletId, FIRST, next))).toBe(2);
  expect([entryOf(app).label, entryOf(app, 2).label, offered(app)]).toEqual([
    'Table 4',
    'Table 5',
    3,
  ]);
});

test("the user's own label stays, and is not what the payer sees", async () => {
  const app = await requesting();
  await app.dispatch(labelSubaddress(app.walletId, FIRST, 'Pays late'));
  await app.dispatch(setRequest(app.walletId, FIRST, { ...ASKED, description: 'Invoice 7' }));
  expect(entryOf(app)).toMatchObject({ label: 'Pays late', request: { description: 'Invoice 7' } });
});

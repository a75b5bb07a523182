import { BROADCAST, EVERYTHING, hangUp, refuse } from '../../tools/chain/faults';
import { eventually } from '../support/eventually';
import { openPhone, order, sharedChain } from '../support/phones';
import { xmr } from '../support/xmr';

const { chain, fund, mine, newShop, phoneWith, relayLate, replaceBlocks, whenInPool } =
  sharedChain();
const LONG_ENOUGH_TO_RESEND = 5 * 60_000;

test('E1: a payment that a deep reorg removes is checking again, is sent again, and is paid once', async () => {
  const [phone, shop] = [await phoneWith(1.05, 3), await newShop()];
  const first = await phone.send(phone.review(phone.id, order(shop.address, 1, 'Bicycle')));
  await mine(phone, 12);
  await phone.restart();
  await phone.sync();

  phone.relay.requests.length = 0;
  phone.refuse(first);
  await replaceBlocks(phone, 12);
  phone.passTime(LONG_ENOUGH_TO_RESEND);
  await phone.sync();
  expect(await phone.row(first.txid)).toMatchObject({ status: 'checking', memo: 'Bicycle' });
  await eventually(() => expect(phone.posted()).toContain(first.blob));
  await expect(phone.review(phone.id, order(shop.address, 1.05))).rejects.toThrow(
    'paymentUnsettled',
  );

  await relayLate(first);
  await mine(phone, 10);
  expect(await shop.paid()).toEqual([xmr(1)]);
  expect(await phone.row(first.txid)).toMatchObject({ status: 'confirmed', memo: 'Bicycle' });
  expect((await phone.read(phone.id)).balance).toBe(xmr(3.05) - first.fee);
});

test('E3: ten blocks after a reorg took its coin, a payment is not paid and frees its recipient', async () => {
  const [phone, shop] = [await phoneWith(), await newShop()];
  const otherId = await phone.create();
  await fund(phone, (await phone.read(otherId)).address, 2);
  await fund(phone, phone.address, 2);
  const { txid } = await phone.send(phone.review(phone.id, order(shop.address, 1)));
  await mine(phone, 8);

  phone.relay.on(BROADCAST, refuse());
  await replaceBlocks(phone, 18);
  phone.passTime(LONG_ENOUGH_TO_RESEND);
  await mine(phone, 8);
  expect(await phone.row(txid)).toMatchObject({ status: 'checking' });
  await expect(phone.review(otherId, order(shop.address, 1))).rejects.toThrow('paymentUnsettled');

  await mine(phone, 2);
  expect(await phone.row(txid)).toMatchObject({
    status: 'notPaid',
    cause: 'inputLost',
    effect: 0n,
  });
  expect((await phone.read(phone.id)).balance).toBe(0n);
  phone.relay.reset();
  await phone.sync();
  await phone.send(phone.review(otherId, order(shop.address, 1)));
  await mine(phone, 1);
  expect(await shop.paid()).toEqual([xmr(1)]);
});

test('E3: a payment whose coin another copy of the seed spent names that cause', async () => {
  const phone = await phoneWith(2);
  const { txid } = await phone.sendRefused(
    phone.review(phone.id, order((await newShop()).address, 1)),
  );
  const copy = await openPhone(chain().url, phone);
  await copy.sync();
  await copy.send(copy.review(copy.id, order(chain().faucetAddress, 'max')));
  await mine(phone, 10);
  expect(await phone.row(txid)).toMatchObject({ status: 'notPaid', cause: 'overtaken' });
});

test('E6: where a checking payment holds the only coin, the refusal names that payment', async () => {
  const phone = await phoneWith(2);
  const { txid } = await phone.sendRefused(
    phone.review(phone.id, order((await newShop()).address, 0.5)),
  );
  await expect(phone.review(phone.id, order(chain().faucetAddress, 0.1))).rejects.toMatchObject({
    code: 'fundsReserved',
    details: { txid },
  });
});

test.each(['payment', 'transfer'])(
  'E7: a %s is cancelling from Confirm until the cancellation is mined',
  async (kind) => {
    const phone = await phoneWith(2);
    const targetId = await phone.create();
    await phone.sync();
    const payment = await phone.sendRefused(
      kind === 'transfer'
        ? phone.reviewTransfer(phone.id, targetId, xmr(1))
        : phone.review(phone.id, order(chain().faucetAddress, 1)),
    );
    const cancellation = await phone.reviewCancel(payment.txid);
    async function expectCancelling() {
      const rows = [await phone.row(payment.txid), await phone.row(cancellation.txid)];
      expect(rows.map((row) => row?.status)).toEqual(['cancelling', 'cancelling']);
      expect((await phone.read(phone.id)).balance).toBe(xmr(2) - cancellation.fee);
      expect((await phone.read(targetId)).incoming).toBe(0n);
    }

    const stopHangingUp = phone.relay.on(BROADCAST, hangUp());
    expect(await phone.confirm()).toBe('checking');
    await expectCancelling();
    stopHangingUp();
    await phone.resend(payment.txid);
    await expectCancelling();
    await whenInPool(cancellation);
    await phone.restart();
    await phone.sync();
    await expectCancelling();

    await mine(phone, 10);
    expect(await phone.row(payment.txid)).toMatchObject({ status: 'notPaid', cause: 'cancelled' });
    expect(await phone.row(cancellation.txid)).toMatchObject({
      status: 'confirmed',
      effect: -cancellation.fee,
    });
  },
);

test('E8: cancelling with no node says that it needs a connection', async () => {
  const phone = await phoneWith(2);
  const { txid } = await phone.sendRefused(phone.review(phone.id, order(chain().faucetAddress, 1)));
  phone.relay.on(EVERYTHING, hangUp());
  await phone.sync();
  await expect(phone.reviewCancel(txid)).rejects.toThrow('needsConnection');
});

test('E8: resending can be paused, also across a restart, and the recipient stays refused', async () => {
  const [phone, shop] = [await phoneWith(2, 2), await newShop()];
  const payment = await phone.sendRefused(phone.review(phone.id, order(shop.address, 1)));
  await phone.pauseResending(payment.txid, true);
  payment.stopRefusing();
  phone.relay.requests.length = 0;
  for (const restart of [false, true]) {
    if (restart) await phone.restart();
    phone.passTime(LONG_ENOUGH_TO_RESEND);
    await mine(phone, 1);
    await phone.sync();
    expect(phone.posted()).toEqual([]);
  }
  expect(await phone.row(payment.txid)).toMatchObject({ status: 'checking' });
  await expect(phone.review(phone.id, order(shop.address, 1))).rejects.toThrow('paymentUnsettled');

  await phone.pauseResending(payment.txid, false);
  await whenInPool(payment);
});

import { waysOut } from '../../src/monero/ledger/paymentState';
import { selectPayment } from '../../src/store/ledger/ledgerSelectors';
import { openPhone, order, sharedChain } from '../support/phones';
import { openPair, openSigner } from '../support/signerPair';
import { xmr } from '../support/xmr';

const { chain, fund, mine, newShop, replaceBlocks } = sharedChain();

async function pairWith(...amounts: number[]) {
  const pair = await openPair(chain().url);
  await fund(pair.phone, pair.phone.address, ...amounts);
  expect(await pair.exchange()).toBe('updated');
  return pair;
}

/** Up to the code that the phone shows. */
async function ask(phone, reviewing) {
  const review = await reviewing;
  expect(await phone.confirm()).toBe('unsigned');
  return review;
}

test('a watch-only wallet gives no balance until it has the key images, and then sees past spends', async () => {
  const spender = await openPhone(chain().url);
  await fund(spender, await spender.newAddress(spender.id), 2, 1);
  const { txid } = await spender.send(
    spender.review(spender.id, order(chain().faucetAddress, 0.5)),
  );
  await mine(spender, 10);
  const { phone, exchange } = await openPair(chain().url, spender.spendKey);
  await phone.sync();

  const { balance } = await spender.read(spender.id);
  const blind = await phone.read(phone.id);
  expect([blind.balance, blind.unlocked, blind.atMost > balance]).toEqual([null, 0n, true]);
  await expect(phone.review(phone.id, order(chain().faucetAddress, 0.1))).rejects.toThrow(
    'fundsUnseen',
  );
  await exchange();
  const expectSame = async () => {
    expect(await phone.read(phone.id)).toMatchObject({ balance, unlocked: balance });
    expect((await phone.row(txid)).effect).toBe((await spender.row(txid)).effect);
  };
  await expectSame();
  await phone.restart();
  await phone.rescan(phone.id, 0);
  await phone.sync();
  await expectSame();
  await expect(phone.reviewLink(phone.id, xmr(0.1))).rejects.toThrow('watchOnlyCannotSign');
});

test('a payment takes one round, awaits it through a restart, and brings its change and new coins along', async () => {
  const { phone, signer, exchange } = await pairWith(2);
  const [shop, other] = [await newShop(), await newShop()];
  const to = [shop, other].map(({ address }) => ({ address, amount: xmr(0.25) }));
  const review = await ask(phone, phone.review(phone.id, { to, memo: 'Rent' }));
  await fund(phone, phone.address, 1);
  await phone.restart();
  await phone.sync();
  expect(await phone.row(review.txid)).toMatchObject({ status: 'unsigned', memo: 'Rent' });
  expect(phone.posted()).toEqual([]);
  await expect(phone.review(phone.id, order(shop.address, 0.1))).rejects.toThrow(
    'paymentUnsettled',
  );
  await expect(phone.review(phone.id, order(chain().faucetAddress, 1.2))).rejects.toThrow(
    'fundsReserved',
  );

  const request = await phone.askSigner(phone.id);
  const [shown] = (await signer.readRequest(request)).transactions;
  expect(shown).toMatchObject({ fee: `${review.fee}`, change: `${xmr(1.5) - review.fee}` });
  expect(new Set(shown.recipients)).toEqual(
    new Set(to.map((it) => ({ ...it, amount: `${it.amount}` }))),
  );
  const answer = await signer.answer(request);
  expect(await exchange()).toBe('sent');
  await expect(phone.takeAnswer(phone.id, answer)).rejects.toThrow('signerNotAsked');

  await mine(phone, 10);
  const { balance, unlocked, rows } = await phone.read(phone.id);
  expect([balance, unlocked]).toEqual(Array(2).fill(xmr(2.5) - review.fee));
  expect(rows).toMatchObject([
    { status: 'confirmed', memo: 'Rent', effect: -xmr(0.5) - review.fee },
    {},
    {},
  ]);
  expect([await shop.paid(), await other.paid()]).toEqual([[xmr(0.25)], [xmr(0.25)]]);
  expect(await phone.transactionKey(phone.id, rows[0].txid)).toMatch(/^[\da-f]{64,}$/);
});

test('a dropped payment that was signed cannot be paid twice', async () => {
  const { phone, signer, exchange } = await pairWith(1, 3);
  const shop = await newShop();
  const first = await ask(phone, phone.review(phone.id, order(shop.address, 2)));
  const floating = await signer.answer(await phone.askSigner(phone.id));
  await phone.dropUnsigned(first.txid);
  expect(await phone.row(first.txid)).toMatchObject({ status: 'notPaid', cause: 'dropped' });
  expect((await phone.read(phone.id)).unlocked).toBe(xmr(4));
  await expect(phone.takeAnswer(phone.id, floating)).rejects.toThrow('signerNotAsked');

  await fund(phone, await phone.newAddress(phone.id), 2.1);
  await exchange();
  await mine(phone, 40);
  const others = (await phone.coins(phone.id))
    .map((it) => it.keyImage)
    .filter((it) => !first.keyImages.includes(it));
  await expect(
    phone.review(phone.id, { ...order(shop.address, 2), coins: others }),
  ).rejects.toThrow('paymentDropped');
  const spending = await phone.create();
  await fund(phone, (await phone.read(spending)).address, 3);
  await expect(phone.review(spending, order(shop.address, 2))).rejects.toThrow('paymentDropped');

  const second = await ask(phone, phone.review(phone.id, order(shop.address, 2)));
  expect(second.keyImages.some((it) => first.keyImages.includes(it))).toBe(true);
  expect(await exchange()).toBe('sent');
  await mine(phone, 1);
  expect(await shop.paid()).toEqual([xmr(2)]);
  expect(await phone.row(first.txid)).toMatchObject({ status: 'notPaid', cause: 'overtaken' });
});

test('the signature of another order for the same coin is refused', async () => {
  const { phone, signer } = await pairWith(1);
  const [shop, thief] = [await newShop(), await newShop()];
  // A thief has the watch-only code, and gets the signer to sign another payment.
  const stolen = await openPhone(chain().url, { text: signer.code });
  await stolen.sync();
  await stolen.takeAnswer(stolen.id, await signer.answer(await stolen.askSigner(stolen.id)));
  await ask(phone, phone.review(phone.id, order(shop.address, 0.5)));

  for (const [address, amount] of [
    [thief.address, 0.5],
    [shop.address, 0.6],
  ]) {
    const { txid } = await ask(stolen, stolen.review(stolen.id, order(address, amount)));
    const request = await stolen.askSigner(stolen.id);
    const { transactions } = await signer.readRequest(request);
    expect(transactions[0].recipients).toEqual([{ address, amount: `${xmr(amount)}` }]);
    await expect(phone.takeAnswer(phone.id, await signer.answer(request))).rejects.toThrow(
      'paymentMismatch',
    );
    await stolen.dropUnsigned(txid);
  }
  expect(phone.posted()).toEqual([]);
});

test('a payment in doubt is resent as it is, and cancelled through the signer', async () => {
  const { phone, exchange } = await pairWith(1);
  const shop = await newShop();
  const { txid } = await ask(phone, phone.review(phone.id, order(shop.address, 0.5)));
  await exchange();
  await mine(phone, 1);
  const stopRefusing = phone.refuse({ blob: phone.posted()[0] });
  await replaceBlocks(phone, 1);
  expect((await phone.read(phone.id)).rows[0].status).toBe('checking');

  await phone.pauseResending(txid, true);
  await ask(phone, phone.reviewCancel(txid));
  await phone.dropUnsigned(txid);
  expect((await phone.read(phone.id)).rows[0].status).toBe('checking');
  expect(waysOut(selectPayment(phone.app.getState(), txid))).toMatchObject({
    isPaused: true,
    canPayAgain: false,
  });
  const cancel = await ask(phone, phone.reviewCancel(txid));
  expect(await exchange()).toBe('sent');
  stopRefusing();
  await mine(phone, 1);
  expect([await shop.paid(), (await phone.read(phone.id)).balance]).toEqual([
    [],
    xmr(1) - cancel.fee,
  ]);
});

test('everything, a source at a time, takes one round', async () => {
  const { phone, signer, exchange } = await pairWith(1);
  await fund(phone, await phone.newAddress(phone.id), 2);
  await exchange();
  const target = await phone.create();
  const askForAll = () =>
    ask(phone, phone.reviewTransfer(phone.id, target, 'max', '', { apart: true, parts: 4 }));
  await askForAll();
  for (const { txid, status } of (await phone.read(phone.id)).rows) {
    if (status === 'unsigned') await phone.dropUnsigned(txid);
  }
  const { amount } = await askForAll();
  expect((await signer.readRequest(await phone.askSigner(phone.id))).transactions).toHaveLength(2);
  expect(await exchange()).toBe('sent');
  await mine(phone, 1);
  expect([(await phone.read(phone.id)).balance, (await phone.read(target)).balance]).toEqual([
    0n,
    amount,
  ]);
  expect((await phone.read(target)).rows).toMatchObject([
    { kind: 'transfer' },
    { kind: 'transfer' },
  ]);
});

test('a message of another wallet, of another step, or with a changed byte names its cause', async () => {
  const { phone, signer } = await openPair(chain().url);
  await fund(phone, phone.address, 1);
  const request = await phone.askSigner(phone.id);
  const answer = await signer.answer(request);
  const stranger = await openSigner(chain().url);
  await expect(stranger.readRequest(request)).rejects.toThrow('signerOtherWallet');
  await expect(signer.readRequest(answer)).rejects.toThrow('signerWrongStep');
  await expect(phone.takeAnswer(phone.id, request)).rejects.toThrow('signerWrongStep');
  await expect(phone.takeAnswer(phone.id, 'abcd')).rejects.toThrow('signerNoMessage');
  for (const damaged of [
    answer.slice(0, 60),
    answer.slice(0, -2),
    `${answer.slice(0, 100)}0000${answer.slice(104)}`,
  ]) {
    await expect(phone.takeAnswer(phone.id, damaged)).rejects.toThrow('signerOtherWallet');
  }
  const take = () => phone.takeAnswer(phone.id, answer);
  expect([await take(), await take()]).toEqual(['updated', 'updated']);
});

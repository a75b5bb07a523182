import { hash } from 'node:crypto';
import * as fs from 'node:fs';
import { join } from 'node:path';

import { EVERYTHING, hangUp } from '../../tools/chain/faults';
import { damageRecords } from '../support/damageRecords';
import { eventually } from '../support/eventually';
import { order, sharedChain } from '../support/phones';
import { copyReleasedProfile, EDITED_MEMO } from '../support/releasedProfile';
import { ringsOf } from '../support/rings';
import { xmr } from '../support/xmr';

const { chain, fund, mine, newShop, phoneWith, relayLate } = sharedChain();
const toFaucet = (amount, memo?) => order(chain().faucetAddress, amount, memo);

/** Adds a second wallet, and returns a check that it has come to no harm. */
async function addHealthyWallet(phone) {
  const id = await phone.create();
  const address = await phone.newAddress(id, 'Healthy');
  await fund(phone, address, 3);
  await phone.setMemo(id, (await phone.read(id)).rows[0].txid, 'Gift');
  return async () => {
    const wallet = await phone.read(id);
    expect(wallet).toMatchObject({ balance: xmr(3), problem: null, rows: [{ memo: 'Gift' }] });
    expect(await phone.labels(id)).toEqual([{ address, label: 'Healthy' }]);
    await phone.send(phone.review(id, toFaucet(1)));
    return wallet;
  };
}

test.each([
  ['labels', /address|label/i],
  ['notes', /note/i],
])(
  'E13: a wallet that lost its %s says so and pays, and the other is untouched',
  async (loss, collection) => {
    const phone = await phoneWith(2);
    const [{ txid }] = (await phone.read(phone.id)).rows;
    await phone.newAddress(phone.id, 'Shop');
    await phone.setMemo(phone.id, txid, 'Salary');
    const checkHealthy = await addHealthyWallet(phone);
    await phone.restart(() => damageRecords(phone.directory, collection, phone.id));
    await phone.sync();

    const healthy = await checkHealthy();
    expect(await phone.read(phone.id)).toMatchObject({
      balance: xmr(2),
      rows: [{ txid, memo: loss === 'notes' ? '' : 'Salary' }],
      losses: [loss],
    });
    expect(healthy.losses).toEqual([]);
    await phone.newAddress(phone.id, 'Another');
    const payment = await phone.send(phone.review(phone.id, toFaucet(1, 'Rent')));
    expect(await phone.row(payment.txid)).toMatchObject({ memo: 'Rent' });
  },
);

test('E13: a wallet that lost a payment pays again only after it has moved its coins', async () => {
  const [phone, shop] = [await phoneWith(2, 2), await newShop()];
  const checkHealthy = await addHealthyWallet(phone);
  const lost = await phone.sendRefused(phone.review(phone.id, order(shop.address, 1)));
  await phone.restart(() => damageRecords(phone.directory, /payment/i, phone.id));
  await phone.sync();

  expect((await checkHealthy()).losses).toEqual([]);
  expect(await phone.read(phone.id)).toMatchObject({ balance: xmr(4), losses: ['payments'] });
  async function expectRefusals() {
    for (const address of [shop.address, chain().faucetAddress]) {
      await expect(phone.review(phone.id, order(address, 1))).rejects.toThrow('paymentRecordLost');
    }
    await expect(phone.reviewLink(phone.id, xmr(1))).rejects.toThrow('paymentRecordLost');
  }
  await expectRefusals();
  await phone.restart();
  await phone.sync();
  await expectRefusals();

  const move = await phone.send(phone.reviewSafetyMove(phone.id));
  expect(move.keyImages).toEqual(expect.arrayContaining(lost.keyImages));
  await expectRefusals();
  await mine(phone, 31);
  expect((await phone.read(phone.id)).balance).toBe(xmr(4) - move.fee);

  await phone.send(phone.review(phone.id, order(shop.address, 1)));
  await relayLate(lost);
  await mine(phone, 10);
  expect(await shop.paid()).toEqual([xmr(1)]);
});

test("E14: a wallet's file that cannot be opened just now changes nothing", async () => {
  const phone = await phoneWith(2);
  const review = () => phone.review(phone.id, toFaucet(1));
  const rings = ringsOf((await review()).blob);
  const folder = join(phone.directory, 'wallets', phone.id);
  const aside = join(phone.directory, 'aside');
  const contents = () =>
    fs.readdirSync(folder, { withFileTypes: true }).map((entry) => ({
      name: entry.name,
      content: entry.isFile()
        ? hash('sha256', fs.readFileSync(join(folder, entry.name)))
        : 'no file',
    }));
  await phone.restart();
  await phone.sync();

  const names = fs.readdirSync(folder);
  expect(names.length).toBeGreaterThan(2);
  for (const name of names) {
    const path = join(folder, name);
    let before;
    await phone.restart(() => {
      fs.renameSync(path, aside);
      // A link to itself fails `open` with an error that says nothing about the content.
      fs.symlinkSync(name, path);
      before = contents();
    });
    await phone.sync();
    // A file that only paying needs may be missed only then.
    const code =
      (await phone.read(phone.id)).problem ??
      (await review().then(
        () => 'none',
        (error) => error.code,
      ));
    expect({ name, code, files: contents() }).toEqual({ name, code: 'readFailed', files: before });

    fs.renameSync(aside, path);
    await eventually(async () => {
      await phone.sync();
      expect(await phone.read(phone.id)).toMatchObject({ balance: xmr(2), canSend: true });
    });
    expect(ringsOf((await review()).blob)).toEqual(rings);
  }
});

test('E20: with a database that cannot be opened, erasing works and keeps that file aside', async () => {
  const phone = await phoneWith();
  const garbage = Buffer.alloc(8192, 'not a database');
  await phone.restart(() => fs.writeFileSync(join(phone.directory, 'records.db'), garbage), {
    locked: true,
  });
  await phone.erase();
  await phone.unlock();
  const id = await phone.addSpendKey(phone.spendKey);
  await phone.restart();
  await fund(phone, phone.address, 1);
  expect((await phone.read(id)).balance).toBe(xmr(1));

  const kept = fs
    .readdirSync(phone.directory, { withFileTypes: true })
    .filter((entry) => entry.isFile())
    .filter(({ name }) => garbage.equals(fs.readFileSync(join(phone.directory, name))));
  expect(kept).toHaveLength(1);
});

test('E20: a wallet whose files could not be written opens by itself once they can', async () => {
  const phone = await phoneWith();
  const { random } = phone.app.services;
  const id = await random.id();
  jest.spyOn(random, 'id').mockResolvedValueOnce(id);
  const obstacle = join(phone.directory, 'wallets', id);
  fs.writeFileSync(obstacle, '');
  expect(await phone.create()).toBe(id);
  await phone.sync();
  expect(await phone.read(id)).toMatchObject({ problem: 'saveFailed', canSend: false });

  fs.rmSync(obstacle, { force: true });
  await fund(phone, (await phone.read(id)).address, 1);
  await eventually(async () => {
    await phone.sync();
    expect(await phone.read(id)).toMatchObject({ problem: null, canSend: true, balance: xmr(1) });
  });
});

test('E21: a link whose memo was edited in 0.1.0 has the one in History', async () => {
  const phone = await phoneWith();
  phone.relay.on(EVERYTHING, hangUp());
  await phone.restart(() => {
    fs.rmSync(phone.directory, { recursive: true });
    copyReleasedProfile(phone.directory);
  });
  const [savings] = await phone.wallets();
  await phone.sync();
  const { links } = await phone.read(savings.id);
  expect(links.find(({ state }) => state === 'ready').memo).toBe(EDITED_MEMO);
});

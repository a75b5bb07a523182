import { existsSync } from 'node:fs';
import { connect } from 'node:net';

import { stall } from '../../tools/chain/faults';
import { joinSockets, startTcpServer } from '../../tools/network/tcpServer';
import { LOOPBACK } from '../../tools/support/loopback';
import { waitFor } from '../../tools/support/waitFor';
import { eventually } from '../support/eventually';
import { keep, order, sharedChain } from '../support/phones';
import { outputsAskedIn, ringsOf } from '../support/rings';
import { runTraced } from '../support/strace';
import { xmr } from '../support/xmr';

const { chain, fund, mine, newShop, phoneWith } = sharedChain();
const GET_OUTS = '/get_outs.bin';
const toFaucet = (amount) => order(chain().faucetAddress, amount);
const ringRequests = ({ relay }) => relay.requests.filter(({ name }) => name === GET_OUTS);

test('E2: a coin left over from a cancelled payment keeps its ring beside a new coin', async () => {
  const phone = await phoneWith(1, 2);
  const refused = await phone.sendRefused(phone.review(phone.id, toFaucet(2.5)));
  const cancellation = await phone.send(phone.reviewCancel(refused.txid));
  const leftover = refused.keyImages.filter((it) => !cancellation.keyImages.includes(it));
  expect(leftover).toHaveLength(1);
  await mine(phone, 10);

  const later = await phone.review(phone.id, order((await newShop()).address, 2.5));
  expect(later.keyImages).toHaveLength(2);
  expect(ringsOf(later.blob)[leftover[0]]).toEqual(ringsOf(refused.blob)[leftover[0]]);
});

test('E2: coins that only reached Review keep their rings in every mix with new ones', async () => {
  const phone = await phoneWith(1);
  let known = ringsOf((await phone.review(phone.id, toFaucet('max'))).blob);
  for (const coins of [2, 3]) {
    await phone.restart();
    await fund(phone, phone.address, 1);
    const rings = ringsOf((await phone.review(phone.id, toFaucet('max'))).blob);
    expect(Object.keys(rings)).toHaveLength(coins);
    expect(rings).toMatchObject(known);
    known = rings;
  }
});

test.each(['claim', 'reclaim'])(
  "E2: a link's coin keeps its ring when a %s is built again after a restart",
  async (kind) => {
    const sender = await phoneWith(1);
    const { linkId } = await sender.send(sender.reviewLink(sender.id, xmr(0.1)));
    const phone = kind === 'claim' ? await phoneWith() : sender;
    await mine(sender, 10);
    const url = await sender.linkUrl(linkId);
    async function rings() {
      await phone.sync();
      const sweep =
        kind === 'claim' ? phone.reviewClaim(phone.id, url) : phone.reviewReclaim(linkId);
      return ringsOf((await sweep).blob);
    }
    const first = await rings();
    await phone.restart();
    expect(await rings()).toEqual(first);
  },
);

test('E2: a build that is left while the node holds its request keeps those decoys', async () => {
  const phone = await phoneWith(1);
  // On a chain this short, two requests share 16 outputs by chance, and four share about 2.
  for (let left = 1; left <= 3; left++) {
    const stopHolding = phone.relay.on(GET_OUTS, stall());
    const building = phone.review(phone.id, toFaucet(0.5)).catch(() => {});
    await waitFor(() => ringRequests(phone).length === left);
    await phone.closeReview();
    await building;
    stopHolding();
    await phone.restart();
    await phone.sync();
  }
  await phone.review(phone.id, toFaucet(0.5));
  const [first, ...later] = ringRequests(phone).map(({ body }) => outputsAskedIn(body));
  const inAll = [...first].filter((index) => later.every((asked) => asked.has(index)));
  expect(inAll.length).toBeGreaterThanOrEqual(16);
});

/** Taps Continue on a node that never answers the request for decoys. */
async function stallBuilding(phone) {
  const held = Promise.withResolvers();
  const front = await keep(
    startTcpServer((socket) => {
      socket.on('data', (bytes) => bytes.includes(GET_OUTS) && held.resolve(socket));
      joinSockets(socket, connect(phone.relay.port, LOOPBACK));
    }),
  );
  await phone.useNode(`http://${LOOPBACK}:${front.port}`);
  await phone.sync();
  const stopStalling = phone.relay.on(GET_OUTS, stall());
  phone.review(phone.id, toFaucet(0.5)).catch(() => {});
  return { connection: await held.promise, stopStalling };
}

async function useWallet(phone) {
  const [{ txid }] = (await phone.read(phone.id)).rows;
  await phone.newAddress(phone.id, 'Stall');
  await phone.setMemo(phone.id, txid, 'Salary');
  await fund(phone, phone.address, 2);
  expect(await phone.read(phone.id)).toMatchObject({
    balance: xmr(3),
    rows: [{}, { memo: 'Salary' }],
  });
}

test('E15: a build on a stalled node keeps no memo, new address or sync waiting', async () => {
  const phone = await phoneWith(1);
  const { connection } = await stallBuilding(phone);
  await useWallet(phone);
  // Had anything waited for the build, the request would have timed out by now.
  expect(connection.destroyed).toBe(false);
});

test('E15: leaving Send ends the request of its build, and the next payment goes through', async () => {
  const phone = await phoneWith(1);
  const { connection, stopStalling } = await stallBuilding(phone);
  await phone.closeReview();
  // Well before the request would time out by itself.
  await eventually(() => expect(connection.destroyed).toBe(true), 10_000);
  stopStalling();
  await useWallet(phone);
  expect(ringRequests(phone)).toHaveLength(1);
  await phone.send(phone.review(phone.id, toFaucet(0.5)));
});

test('E16: paying works with 5 MB free, and makes no scratch files', async () => {
  const [phone, shop] = [await phoneWith(1), await newShop()];
  await phone.stop();
  // The start of `struct statfs`: the type, the size of a block, and all, free and usable blocks.
  const nearlyFull = BigUint64Array.of(0xef53n, 4096n, 1_000_000n, 1280n, 1280n);
  const { end, lines } = await runTraced(
    [
      ...['-e', 'trace=statfs,fstatfs,openat'],
      ...[
        '-e',
        `inject=statfs,fstatfs:poke_exit=@arg2=${Buffer.from(nearlyFull.buffer).toString('hex')}`,
      ],
    ],
    'payOnce.ts',
    [phone.directory, phone.relay.url, shop.address, `${xmr(0.5)}`],
  );
  expect(end).toBe(0);
  expect(await shop.paid()).toEqual([xmr(0.5)]);

  const created = lines.flatMap(
    (line) => /"([^"]*\/wallets\/[^"]*?)(?:\.new)?".*O_CREAT/.exec(line)?.[1] ?? [],
  );
  expect(created.filter((path) => !existsSync(path))).toEqual([]);
});

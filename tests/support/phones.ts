import { type Chain, startChain } from '../../tools/chain/Chain';
import { BROADCAST, refuse } from '../../tools/chain/faults';
import { startRelay } from '../../tools/chain/relay';
import { openDriver } from '../../tools/headless/openDriver';
import { removeDirectory, temporaryDirectory } from '../../tools/support/temporaryDirectory';
import { waitFor } from '../../tools/support/waitFor';
import { randomSpendKey } from './engineWallet';
import { stoppedAfterEach } from './networkEngine';
import { xmr } from './xmr';

export const keep = stoppedAfterEach();

export const order = (address: string, amount: number | 'max', memo = '') => ({
  to: [{ address, amount: amount === 'max' ? amount : xmr(amount) }],
  memo,
});

const blobIn = ({ body }) => JSON.parse(`${body}`).tx_as_hex;

/** A driver with one wallet and a relay of its own, until the test ends. */
export async function openPhone(
  nodeUrl: string,
  { spendKey = randomSpendKey(), from = 0, text = '' } = {},
) {
  const directory = temporaryDirectory('phone');
  await keep(Promise.resolve({ stop: () => removeDirectory(directory) }));
  const relay = await keep(startRelay(nodeUrl));
  const open = (options?) => keep(openDriver({ directory, nodeUrl: relay.url, ...options }));
  const driver = await open();
  const id = await (text ? driver.restore(text, { from }) : driver.addSpendKey(spendKey, { from }));

  const phone = {
    ...driver,
    directory,
    relay,
    id,
    spendKey,
    address: (await driver.read(id)).address,
    async restart(whileStopped = () => {}, options?) {
      await phone.stop();
      await whileStopped();
      Object.assign(phone, await open(options));
    },
    row: async (txid, walletId = id) =>
      (await phone.read(walletId)).rows.find((row) => row.txid === txid),
    posted: () => relay.requests.filter(({ name }) => BROADCAST.test(name)).map(blobIn),
    /** Has the node refuse these bytes, until the function that it returns is called. */
    refuse: ({ blob }) =>
      relay.on(BROADCAST, (request, forward) =>
        blobIn(request) === blob ? refuse()(request, forward) : forward(request),
      ),
    async send(reviewing) {
      const review = await reviewing;
      expect(await phone.confirm()).toBe('sent');
      await phone.sync();
      return review;
    },
    async sendRefused(reviewing) {
      const review = await reviewing;
      const stopRefusing = phone.refuse(review);
      expect(await phone.confirm()).toBe('checking');
      await phone.sync();
      return { ...review, stopRefusing };
    },
  };
  return phone;
}

/** One chain for the tests of a file. Each test brings its own wallets, so each passes alone. */
export function sharedChain() {
  let chain: Chain;
  let shops;
  beforeAll(async () => {
    chain = await startChain();
  });
  beforeEach(() => chain.flushPool());
  afterAll(() => chain.stop());

  async function mine(phone, blocks: number) {
    await chain.mine(blocks);
    await phone.sync();
  }
  /** Spendable coins, each older than the next. */
  async function fund(phone, address: string, ...amounts: number[]) {
    for (const amount of amounts) {
      await chain.pay(address, xmr(amount));
      await chain.mine(1);
    }
    await mine(phone, 9);
  }

  return {
    chain: () => chain,
    mine,
    fund,
    /** One coin for each amount, in as few transactions as can hold them. They are left in the pool. */
    async payCoins(address: string, amounts: bigint[]) {
      for (let first = 0; first < amounts.length; first += 15) {
        await chain.payMany(
          amounts.slice(first, first + 15).map((amount) => ({ address, amount })),
        );
      }
    },
    async phoneWith(...amounts: number[]) {
      const phone = await openPhone(chain.url);
      await fund(phone, phone.address, ...amounts);
      return phone;
    },
    /** A fresh address of a `monero-wallet-rpc`, which tells what it was paid. */
    async newShop() {
      shops ??= await chain.wallet();
      const { address } = await shops.call('create_address', { account_index: 0 });
      const paid = async () =>
        (await shops.received()).filter((row) => row.address === address).map((row) => row.amount);
      return { address, paid };
    },
    /** As a node does that kept these bytes. It may be too late for them. */
    relayLate: ({ blob }) => chain.post('/send_raw_transaction', { tx_as_hex: blob }),
    whenInPool: ({ txid }) => waitFor(async () => (await chain.pool()).includes(txid)),
    /** Puts a longer run of empty blocks in their place, and loses their transactions. */
    async replaceBlocks(phone, count: number) {
      await chain.popBlocks(count);
      await chain.flushPool();
      await mine(phone, count + 1);
    },
  };
}

import { openNodeEngine } from '../../modules/wallet-engine/node/openNodeEngine';
import { checkSigned } from '../../src/monero/ledger/checkSigned';
import { type Chain, startChain } from '../../tools/chain/Chain';
import { FEE_ESTIMATE, hangUp, rewriteJson, stall } from '../../tools/chain/faults';
import { type Relay, startRelay } from '../../tools/chain/relay';
import { removeDirectory, temporaryDirectory } from '../../tools/support/temporaryDirectory';
import { waitFor } from '../../tools/support/waitFor';
import { createEngineWallet, PASSWORDS } from '../support/engineWallet';
import { ringsOf } from '../support/rings';
import { xmr } from '../support/xmr';

const directory = temporaryDirectory('signing');
let chain: Chain;
let relay: Relay;
let engine: Awaited<ReturnType<typeof openNodeEngine>>;
/** Holds one coin, which no test spends. */
let holder: Awaited<ReturnType<typeof createEngineWallet>>;

const newWallet = async () => createEngineWallet(() => engine, await chain.height());

async function fundedWallet(...amounts: bigint[]) {
  const wallet = await newWallet();
  await chain.fund(wallet.address, ...amounts);
  await wallet.sync();
  return wallet;
}

const ringOf = ({ blob, keyImages }) => ringsOf(blob)[keyImages[0]];

beforeAll(async () => {
  chain = await startChain();
  relay = await startRelay(chain.url);
  engine = await openNodeEngine({ directory, regtest: true });
  await engine.setNetwork({ node: { url: relay.url }, proxy: null });
  holder = await fundedWallet(xmr(1));
});

afterEach(() => relay.reset());

afterAll(async () => {
  engine.close();
  await Promise.all([relay.stop(), chain.stop()]);
  removeDirectory(directory);
});

test('Monero’s wallet gets the exact amount at a subaddress, and the id of an integrated address', async () => {
  const [wallet, payee] = await Promise.all([fundedWallet(xmr(1), xmr(1)), chain.wallet()]);
  const { address } = await payee.call('create_address', { account_index: 0 });
  const integrated = await payee.call('make_integrated_address', {});

  const [first, second] = (await wallet.read()).coins.map(({ keyImage }) => [keyImage]);
  const plain = await wallet.sign(address, xmr('0.100000000001'), { coins: first });
  const withId = await wallet.sign(integrated.integrated_address, xmr(0.2), { coins: second });
  expect([plain.keyImages, withId.keyImages]).toEqual([first, second]);
  await Promise.all([engine.broadcast(plain), engine.broadcast(withId)]);
  await waitFor(async () => (await chain.pool()).length === 2);
  await chain.mine();

  const received = await payee.received();
  const rowOf = ({ txid }) => received.find((row) => row.txid === txid);
  expect(rowOf(plain)).toMatchObject({
    address,
    amount: xmr('0.100000000001'),
    fee: BigInt(plain.fee),
  });
  expect(rowOf(withId)).toMatchObject({ amount: xmr(0.2), payment_id: integrated.payment_id });
});

test('one transaction pays several recipients, at the fee level that was asked', async () => {
  const [wallet, payee] = await Promise.all([fundedWallet(xmr(1)), chain.wallet()]);
  const { address } = await payee.call('create_address', { account_index: 0 });
  const addresses = [payee.address, address];
  const recipients = addresses.map((to, index) => ({
    address: to,
    amount: `${xmr(0.1 * (index + 1))}`,
  }));
  const [slow, fast] = [
    await wallet.build('', 0n, { recipients, level: 1 }),
    await wallet.build('', 0n, { recipients, level: 3 }),
  ];
  expect(BigInt(fast.fee)).toBeGreaterThan(10n * BigInt(slow.fee));

  const signed = await engine.signPayment({ walletId: wallet.walletId, ...fast, addresses });
  expect(signed.payouts).toEqual(recipients.map(({ amount }) => ({ amount, owner: null })));
  expect(await engine.broadcast(signed)).toEqual({ accepted: true });
  await chain.mine();
  const received = (await payee.received()).map((row) => [row.address, `${row.amount}`, row.txid]);
  expect(received.sort()).toEqual(recipients.map((it) => [it.address, it.amount, signed.txid]));
});

test('what signing reports is read from the transaction, so it shows one that was not asked for', async () => {
  const { address: other } = await newWallet();
  const { unsigned, keyImages } = await holder.build(chain.faucetAddress, xmr(0.2));
  const addresses = [other, chain.faucetAddress];
  const signed = await engine.signPayment({ walletId: holder.walletId, unsigned, addresses });
  expect(signed.payouts.map(({ amount }) => amount)).toEqual(['0', `${xmr(0.2)}`]);

  const { coins } = await holder.read();
  const checking = (payout, address, amount) => () =>
    checkSigned(
      { ...signed, payouts: [signed.payouts[payout]] },
      { recipients: [{ address, amount: `${xmr(amount)}` }] },
      coins,
    );
  expect(checking(1, chain.faucetAddress, 0.2)().inputs).toMatchObject([
    { keyImage: keyImages[0] },
  ]);
  expect(checking(1, chain.faucetAddress, 0.1)).toThrow('paymentMismatch');
  expect(checking(0, other, 0.2)).toThrow('paymentMismatch');
});

test('Max takes every subaddress of the account, and coins too small to pay their own fee', async () => {
  const wallet = await newWallet();
  const { walletId } = wallet;
  const addresses = await engine.subaddresses({ walletId, account: 0, from: 0, count: 3 });
  const amounts = [xmr(1), xmr(2), 1n];
  await chain.payMany(addresses.map((address, index) => ({ address, amount: amounts[index] })));
  await chain.mine(10);
  await wallet.sync();

  const sweep = await wallet.sign(chain.faucetAddress, 'max');
  expect(BigInt(sweep.payouts[0].amount) + BigInt(sweep.fee)).toBe(xmr(3) + 1n);
  expect(await engine.broadcast(sweep)).toEqual({ accepted: true });
  await chain.mine();
  expect((await wallet.sync()).coins).toEqual([]);
});

test('a payment of more coins than fit is refused, and never split', async () => {
  const wallet = await newWallet();
  await chain.mine(150, wallet.address);
  await chain.mine(60);
  const all = (await wallet.sync()).balance;

  for (const amount of ['max', all - xmr(50)] as const) {
    await expect(wallet.sign(chain.faucetAddress, amount)).rejects.toThrow('paymentTooLarge');
  }
  await expect(wallet.sign(chain.faucetAddress, all + 1n)).rejects.toThrow('notEnoughFunds');
});

test('a coin keeps its ring in every payment, also after the wallet is rebuilt', async () => {
  const first = await holder.sign(chain.faucetAddress, xmr(0.1));
  await holder.create();
  await holder.sync();
  const second = await holder.sign(holder.address, xmr(0.2));
  expect(ringOf(first)).toHaveLength(16);
  expect(ringOf(second)).toEqual(ringOf(first));
});

test('a coin that a reorg moves out of its stored ring can still be spent', async () => {
  const wallet = await newWallet();
  const { blob } = await chain.transaction(await chain.fund(wallet.address, xmr(1)));
  await wallet.sync();
  const oldRing = ringOf(await wallet.sign(chain.faucetAddress, xmr(0.1)));

  await chain.popBlocks(10);
  await chain.flushPool();
  await chain.mine(12);
  await engine.broadcast({ blob });
  await chain.mine(10);
  await wallet.sync();
  const payment = await wallet.sign(chain.faucetAddress, xmr(0.1));
  // One new member among the old ones would be the coin itself.
  expect(ringOf(payment).filter((index) => !oldRing.includes(index))).not.toHaveLength(1);
  expect(await engine.broadcast(payment)).toEqual({ accepted: true });
  await chain.mine();
});

test('wallet2’s requests carry no key by which a node could link two payments', async () => {
  const clientKeys = [];
  while (clientKeys.length < 2) {
    relay.reset();
    await holder.sign(chain.faucetAddress, xmr(0.1));
    const { body } = relay.requests.find(({ name }) => name === FEE_ESTIMATE);
    clientKeys.push(JSON.parse(`${body}`).params.client.slice(0, 64));
  }
  expect(clientKeys[0]).not.toBe(clientKeys[1]);
});

test.each([
  ['rounds the fee up to half a coin', FEE_ESTIMATE, { quantization_mask: 5e11 }, 'feeTooHigh'],
  ['asks for an old, telltale format', 'hard_fork_info', { earliest_height: 1e9 }, 'nodeBadAnswer'],
])('a node that %s gets no payment', async (_lie, call, answer, code) => {
  relay.on(
    call,
    rewriteJson(() => answer),
  );
  await expect(holder.sign(chain.faucetAddress, xmr(0.1))).rejects.toThrow(code);
});

test('a fee estimate that fails is a fault, where wallet2 would take a default', async () => {
  relay.on(FEE_ESTIMATE, hangUp());
  await expect(holder.sign(chain.faucetAddress, xmr(0.1))).rejects.toThrow(/^node/);
});

test('locking ends a payment that waits for the node, and an unlock that was asked before it', async () => {
  relay.on(FEE_ESTIMATE, stall());
  const waiting = holder.sign(chain.faucetAddress, xmr(0.1)).catch(({ code }) => code);
  await waitFor(() => relay.requests.some(({ name }) => name === FEE_ESTIMATE));

  const unlock = () => engine.unlockWallet({ walletId: holder.walletId, ...PASSWORDS });
  await Promise.all([unlock(), engine.lockWallets()]);
  expect(await waiting).toBe('walletLocked');
  await expect(holder.linkKey()).rejects.toThrow('walletLocked');

  await Promise.all([engine.lockWallets(), unlock()]);
  await expect(holder.linkKey()).resolves.toHaveProperty('secret');
});

test('a wallet that starts past block 1,000, where Monero has checkpoints, can spend', async () => {
  await chain.mine(1010 - (await chain.height()));
  const wallet = await fundedWallet(xmr(1));
  const payment = await wallet.sign(chain.faucetAddress, xmr(0.5));
  expect(await engine.broadcast(payment)).toEqual({ accepted: true });
  await chain.mine();
  const { transactions } = await wallet.sync();
  expect(transactions.at(-1)).toMatchObject({ txid: payment.txid, coins: payment.coins });
});

test('a public node, which refuses many calls, is enough to pay through', async () => {
  const wallet = await fundedWallet(xmr(1));
  await chain.stopNode();
  await chain.startNode({ flags: ['--restricted-rpc'] });
  await wallet.sync();
  const payment = await wallet.sign(chain.faucetAddress, xmr(0.5));
  expect(await engine.broadcast(payment)).toEqual({ accepted: true });
});

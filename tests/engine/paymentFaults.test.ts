// FAULT_PAYMENTS and FAULT_SEED make a longer or another run. FAULT_EVENTS is a pattern that keeps
// only some of the events in faultPlans.ts.
import * as faults from '../../tools/chain/faults';
import { planPayments } from '../support/faultPlans';
import { startHostileNode } from '../support/hostileNode';
import { startPayer } from '../support/startPayer';
import { xmr } from '../support/xmr';

const SEED = Number(process.env.FAULT_SEED ?? 1);
const PAYMENT_COUNT = Number(process.env.FAULT_PAYMENTS ?? 14);
const plans = planPayments(PAYMENT_COUNT, SEED, RegExp(process.env.FAULT_EVENTS));

/** Enough that a wallet seldom waits for its change, since mining is the dearest part of a run. */
const COINS = Array(10).fill(xmr(2));
const MORE_THAN_A_WALLET_HOLDS = xmr(30);
/** Replays come at least every few payments, so this reaches past the deepest reorg. */
const REPLAYS_IN_A_DEEP_REORG = 20;
/** A ring that is kept through a reorg may now hold a mined coin, which is locked for 60 blocks. */
const MOST_BLOCKS_TO_SETTLE = 80;

const SECOND_TRY_REFUSED = /^payment(Unsettled|Replaced|WentThrough)$/;
const NO_FUNDS_YET = /^funds(AllLocked|Locked|Reserved)$/;

const counts = {};
const count = (name, times = 1) => (counts[name] = (counts[name] ?? 0) + times);
let node, chain, payer, payee, judges, walletIds, fundedHeight;

const sync = async () => payer.ask('catchUp', await chain.height());
const rowsIn = (wallet) => payer.ask('rows', walletIds[wallet]);
const rowsOf = async ({ from, memo }) =>
  (await rowsIn(from)).filter((row) => row.memo === memo && row.kind !== 'cancel');
const isNotPaid = ({ status }) => status === 'notPaid';

/** Only a reorg under its rings excuses a payment from going through by itself. */
const isUndercut = ({ txids }) => node.rings.undercut().some((txid) => txids.includes(txid));

async function mine(blocks) {
  count('blocks', blocks);
  await payer.ask('catchUp', await chain.mine(blocks));
}

/** Gives `{ result }`, or `{ error }` with the code. */
async function review(command, taps = 1) {
  const { result, error, died } = await payer.attempt('tapContinue', taps, ...command);
  expect(died).toBeUndefined();
  if (result && node.rings.note(result.blob, result.txid)) count('known and new coins mixed');
  return { result, error };
}

/** Gives the outcome, the code of the error, or 'killed'. */
async function pay(plan, command, { taps = 1, killAt = null } = {}) {
  const reviewed = await review(command, taps);
  if (reviewed.error) return reviewed.error;
  plan.txids.push(reviewed.result.txid);
  const { result, error, died } = await payer.attempt('tapConfirm', taps, killAt);
  if (!died) return result ?? error;
  expect([died, killAt]).toEqual(['SIGKILL', expect.any(String)]);
  count('kills');
  await payer.launch();
  await sync();
  return 'killed';
}

function orderOf({ from, to, amount, memo, addresses, level, extras }) {
  const recipients = addresses.map((address) => ({ address, amount }));
  const target = walletIds[(from + to) % 3];
  return to === 0
    ? ['review', walletIds[from], { to: recipients, memo, level }]
    : ['reviewTransfer', walletIds[from], target, amount, memo, { level, parts: extras + 1 }];
}

async function openRows() {
  const rows = [];
  for (const wallet of walletIds.keys()) rows.push(...(await rowsIn(wallet)));
  return rows.filter(({ status }) => ['pending', 'checking', 'cancelling'].includes(status));
}

/** No node will take the bytes of such a payment again, so the user has it signed anew. */
async function signAnewIfUndercut({ txid, memo, status, direction, kind }) {
  const plan = plans.find((it) => it.memo === memo);
  if (status === 'pending' || direction === 'in' || kind === 'cancel' || !isUndercut(plan)) return;
  const isOnlyTry = (await rowsOf(plan)).filter((row) => !isNotPaid(row)).length === 1;
  const verb = isOnlyTry && !plan.mayBeCancelled ? 'reviewPayAgain' : 'reviewCancel';
  const outcome = await pay(plan, [verb, txid]);
  // Its input may be gone, or be back and still locked.
  expect(outcome).toMatch(
    /^(sent|checking|payment(Settled|InputLost|Ended)|notEnoughFunds|funds.*)$/,
  );
  count(`signed anew after a reorg: ${outcome}`);
}

async function settleEverything() {
  for (let round = 0, open; (open = await openRows()).length > 0; round++) {
    if (round === MOST_BLOCKS_TO_SETTLE) expect(open).toEqual([]);
    if (round % 4 === 3) for (const row of open) await signAnewIfUndercut(row);
    // Past the wait for an accepted payment to show, and past the pause between posts.
    await payer.ask('passTime', 3 * 60_000);
    await node.mineAndExpirePool();
    count('blocks');
    await sync();
  }
  await mine(10);
}

/** Waits out every refusal that time mends. */
async function carryOut(plan, { nodeFault = 'none', ...options } = {}) {
  for (let tries = 1; ; tries++) {
    const fault = faults[nodeFault]?.();
    const endFault = fault ? node.relay.on(faults.BROADCAST, fault) : () => {};
    const outcome = await pay(plan, orderOf(plan), options);
    endFault();
    if (['sent', 'checking', 'killed'].includes(outcome)) return outcome;
    if (!NO_FUNDS_YET.test(outcome)) expect(outcome).toMatch(SECOND_TRY_REFUSED);
    expect({ outcome, gaveUp: tries === 6 }).toEqual({ outcome, gaveUp: false });
    count(`waited for ${outcome}`);
    await settleEverything();
  }
}

/** What a user does who has not been told that the payment went through. */
async function react(plan, outcome) {
  const row = (await rowsOf(plan)).find(({ txid }) => txid === plan.txids.at(-1));
  if (!row) return expect(await pay(plan, orderOf(plan))).toBe('sent');
  const isChecking = row.status === 'checking';
  if (plan.reaction === 'startOver' && (outcome === 'checking' || isChecking)) {
    count('second tries refused');
    return expect(await pay(plan, orderOf(plan))).toMatch(/^payment(Unsettled|WentThrough)$/);
  }
  if (!isChecking || ['startOver', 'wait'].includes(plan.reaction)) return;
  count(plan.reaction);
  if (plan.reaction === 'resend') return payer.ask('resend', row.txid);
  plan.mayBeCancelled = plan.reaction === 'reviewCancel';
  const reacted = await pay(plan, [plan.reaction, row.txid], { taps: plan.taps });
  expect(reacted).toMatch(/^(sent|checking|paymentSettled|paymentEnded)$/);
}

/** Two reviews that are never confirmed. The second needs the first one's coins, and others. */
async function mixRings({ from }) {
  const { unlocked } = await payer.ask('figures', walletIds[from]);
  for (const amount of [unlocked / 100n, (unlocked * 95n) / 100n]) {
    if (amount === 0n) continue;
    const order = orderOf({ from, to: 0, amount, addresses: [chain.faucetAddress] });
    expect((await review(order)).error).toBeUndefined();
  }
  await payer.ask('closeReview');
}

/** Pays from a coin that a reorg then removes for good. */
async function loseInput(plan) {
  const amount = MORE_THAN_A_WALLET_HOLDS;
  await chain.pay(judges[plan.from].address, amount + xmr(1));
  await mine(10);
  expect(await pay(plan, orderOf({ ...plan, amount, addresses: plan.addresses.slice(0, 1) }))).toBe(
    'sent',
  );
  await mine(plan.blocks + 1);
  await node.popBlocks(plan.blocks + 11, { keepsPool: false });
  await mine(plan.blocks + 12);
  await node.replay({ goingBack: REPLAYS_IN_A_DEEP_REORG });
  await mine(10);
  expect(await rowsOf(plan)).toMatchObject([{ status: 'notPaid', effect: 0n }]);
  plan.timesRepaid += 1;
}

/** Under the plan's fault at the node, and a kill at one of the steps. */
async function confirmBesides(plan, command) {
  const { nodeFault, taps, killAt } = plan;
  const fault = faults[nodeFault]?.();
  const endFault = fault ? node.relay.on(faults.BROADCAST, fault) : () => {};
  const outcome = await pay({ txids: [] }, command, { taps, killAt });
  endFault();
  expect(outcome).toMatch(/^(sent|checking|partly|killed)$/);
  await settleEverything();
}

async function moveWithin(plan) {
  const id = walletIds[plan.from];
  await chain.payMany(
    COINS.slice(0, 2).map((amount) => ({ address: judges[plan.from].address, amount })),
  );
  await settleEverything();
  const [before, coins] = [await payer.ask('figures', id), await payer.ask('coins', id)];
  const { keyImage } = coins.findLast(({ amount }) => amount === COINS[0]);
  const known = new Set((await rowsIn(plan.from)).map(({ txid }) => txid));
  await confirmBesides(
    plan,
    plan.event === 'split' ? ['reviewSplit', id, keyImage, 6] : ['reviewMerge', id],
  );

  const rows = (await rowsIn(plan.from)).filter(({ txid }) => !known.has(txid));
  expect(rows).toMatchObject(
    plan.killAt === 'before it is stored' ? [] : [{ kind: 'move', status: 'confirmed' }],
  );
  expect((await payer.ask('figures', id)).balance).toBe(before.balance - (rows[0]?.fee ?? 0n));
}

/** A source at a time. Then the wallet is filled again. */
async function transferEverything(plan) {
  const [id, target] = [walletIds[plan.from], walletIds[(plan.from + 1) % 3]];
  for (const amount of COINS.slice(0, 2))
    await chain.pay(await payer.ask('newAddress', id), amount);
  await settleEverything();
  const [{ balance }, targetBefore] = [
    await payer.ask('figures', id),
    await payer.ask('figures', target),
  ];
  const memo = `Everything before ${plan.memo}`;
  const command = ['reviewTransfer', id, target, 'max', memo, { apart: true }];
  await confirmBesides(plan, command);

  const { unfinishedTransfer } = await payer.ask('figures', id);
  const gone = await rowsOf({ from: plan.from, memo });
  if (unfinishedTransfer) count('transfers of everything that stopped midway');
  if (unfinishedTransfer) expect(unfinishedTransfer.gone).toBe(gone.length);
  if (unfinishedTransfer || gone.length === 0) {
    await confirmBesides({}, unfinishedTransfer ? ['reviewRest', id] : command);
  }
  const fees = (await rowsOf({ from: plan.from, memo })).reduce((sum, { fee }) => sum + fee, 0n);
  const [left, arrived] = [await payer.ask('figures', id), await payer.ask('figures', target)];
  expect(left).toMatchObject({ balance: 0n, unfinishedTransfer: undefined });
  expect(arrived.balance - targetBefore.balance).toBe(balance - fees);
  await chain.payMany(COINS.map((amount) => ({ address: judges[plan.from].address, amount })));
  await mine(10);
  fundedHeight = await chain.height();
}

async function reorganizeDeeply(plan) {
  const { depth, buried, keepsPool, replaysFirst, replaysNewestFirst: newestFirst } = plan;
  const replay = () => node.replay({ goingBack: REPLAYS_IN_A_DEEP_REORG, newestFirst });
  // The wallets' first coins stay.
  await mine(Math.max(Math.min(buried, depth), fundedHeight + depth - (await chain.height())));
  const rowCount = (await rowsOf(plan)).length;
  const endFault = node.relay.on(faults.BROADCAST, faults.hangUp());
  await node.popBlocks(depth, { keepsPool });
  if (replaysFirst) await replay();
  await mine(depth + 1);

  const rows = await rowsOf(plan);
  expect(rows).toHaveLength(rowCount);
  if (rows.some(({ status }) => status === 'checking')) {
    count('second tries refused after a deep reorg');
    expect((await review(orderOf(plan))).error).toMatch(SECOND_TRY_REFUSED);
  }
  endFault();
  // Half of the time it is left to the app to send them again.
  if (plan.taps === 2) await replay();
}

async function disturbChain({ blocks, hasShallowReorg, keepsPool, replaysFirst }) {
  if (replaysFirst) {
    await chain.flushPool();
    await node.replay();
  }
  if (blocks > 0) await mine(blocks);
  if (!hasShallowReorg || blocks === 0) return;
  count('shallow reorgs');
  await node.popBlocks(blocks, { keepsPool });
  await mine(blocks + 1);
}

/** A deep reorg can void the transaction whose change a later payment spent. */
async function repayWhatWasNotPaid() {
  for (const plan of plans.filter((it) => !it.mayBeCancelled && isUndercut(it))) {
    const rows = await rowsOf(plan);
    if (rows.length === 0 || !rows.every(isNotPaid)) continue;
    count('repaid after a reorg took the change that it spent');
    plan.timesRepaid += 1;
    await carryOut(plan);
  }
}

async function expectPaidOnce(plan, received) {
  const { from, to, amount, memo, addresses } = plan;
  const target = (from + to) % 3;
  const paid =
    to === 0
      ? received[0].filter((row) => addresses.includes(row.address))
      : received[target + 1].filter((row) => row.amount === amount);
  const isCancelled = plan.mayBeCancelled && paid.length === 0;
  count(isCancelled ? 'cancelled' : 'paid once');
  const amounts = paid.map((row) => row.amount);
  expect({ memo, amounts }).toEqual({
    memo,
    amounts: isCancelled ? [] : addresses.map(() => amount),
  });
  expect(new Set(paid.map((row) => row.address)).size).toBe(paid.length);

  const total = amount * BigInt(addresses.length);
  const recipient = to === 0 ? { recipients: addresses } : { otherWalletId: walletIds[target] };
  const fate = isCancelled ? { status: 'notPaid' } : { status: 'confirmed', txid: paid[0].txid };
  const rows = await rowsOf(plan);
  const isLastTry = (row) => row.amount === total && row.status === fate.status;
  expect([...rows.filter(isLastTry), ...rows.filter((row) => !isLastTry(row))]).toMatchObject([
    { amount: total, ...recipient, ...fate },
    ...Array(plan.timesRepaid).fill({ status: 'notPaid' }),
  ]);
  if (to === 0) return;
  const inTarget = { kind: 'transfer', otherWalletId: walletIds[from], ...fate };
  expect(await rowsOf({ from: target, memo })).toMatchObject(isCancelled ? [] : [inTarget]);
}

beforeAll(async () => {
  node = await startHostileNode();
  ({ chain } = node);
  [payee, ...judges] = await Promise.all([0, 1, 2, 3].map(() => chain.wallet()));
  payer = await startPayer(node.relay.url);
  walletIds = [];
  for (const judge of judges) {
    walletIds.push(await payer.ask('addSpendKey', await judge.secret('spend_key')));
    await chain.payMany(COINS.map((amount) => ({ address: judge.address, amount })));
  }
  fundedHeight = (await chain.height()) + 1;
  await mine(10);
});

afterAll(async () => {
  if (process.env.FAULT_PAYMENTS) console.log({ seed: SEED, ...counts });
  await payer?.stop();
  await node?.stop();
});

test(
  'through lost replies, false refusals, double taps, reorgs and kills, nothing is paid twice or lost, and no ring changes',
  async () => {
    for (const [index, plan] of plans.entries()) {
      count('payments');
      if (plan.event) count(plan.event);
      const asked = { account_index: 0, count: plan.to === 0 ? plan.extras + 1 : 1 };
      ({ addresses: plan.addresses } = await payee.call('create_address', asked));
      if (plan.extras > 0) count(plan.to === 0 ? 'several recipients' : 'transfers in parts');
      if (plan.event === 'split' || plan.event === 'merge') await moveWithin(plan);
      if (plan.event === 'everything') await transferEverything(plan);
      if (plan.event === 'mixedRings') await mixRings(plan);
      if (plan.event === 'vanishedInput') await loseInput(plan);
      const outcome = await carryOut(plan, plan);
      count(`node fault: ${plan.nodeFault}`);
      if (plan.taps > 1) count('double taps');
      if (outcome !== 'sent') await react(plan, outcome);
      await (plan.event === 'deepReorg' ? reorganizeDeeply(plan) : disturbChain(plan));
      // Monero's wallet widens its subaddress table only between refreshes, and fails on a
      // connection that the node has closed after half an hour of silence.
      if (index % 50 === 49) await Promise.all([payee, ...judges].map((it) => it.refresh()));
    }
    await node.replay({ goingBack: Infinity });
    await settleEverything();
    await repayWhatWasNotPaid();
    await node.replay({ goingBack: REPLAYS_IN_A_DEEP_REORG });
    await settleEverything();

    const received = await Promise.all([payee, ...judges].map((wallet) => wallet.received()));
    for (const plan of plans) await expectPaidOnce(plan, received);
    for (const [index, judge] of judges.entries()) {
      const { balance, unlocked } = await payer.ask('figures', walletIds[index]);
      expect({ balance, unlocked }).toEqual(await judge.balance());
    }
    if (counts.mixedRings) expect(counts['known and new coins mixed']).toBeGreaterThan(0);
    expect(node.rings.changes).toEqual([]);
  },
  PAYMENT_COUNT * 30_000,
);

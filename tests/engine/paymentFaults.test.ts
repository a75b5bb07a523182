// FAULT_PAYMENTS and FAULT_SEED make a longer or another run.
import { join } from 'node:path';

import fc from 'fast-check';

import { startChain } from '../../tools/chain/Chain';
import * as faults from '../../tools/chain/faults';
import { startRelay } from '../../tools/chain/relay';
import { endChild, spawnScript } from '../../tools/support/spawnChild';
import { removeDirectory, temporaryDirectory } from '../../tools/support/temporaryDirectory';
import { KILL_STEPS } from '../support/killPoints';
import { xmr } from '../support/xmr';

const PAYMENT_COUNT = Number(process.env.FAULT_PAYMENTS ?? 14);
const SEED = Number(process.env.FAULT_SEED ?? 1);

const NODE_FAULTS = ['none', 'dropReply', 'refuseYetRelay', 'refuse', 'hangUp'];
const REACTIONS = ['reviewPayAgain', 'startOver', 'reviewCancel', 'resend', 'wait'];

const plans = fc
  .sample(
    fc.noBias(
      fc.record({
        from: fc.nat(2),
        /** 0 is a stranger, and 1 and 2 count on from the payer's wallet. */
        to: fc.nat(2),
        nodeFault: fc.constantFrom(...NODE_FAULTS),
        reaction: fc.constantFrom(...REACTIONS),
        taps: fc.constantFrom(1, 2),
        blocks: fc.nat(3),
        reorg: fc.constantFrom(null, null, null, 'keeps the pool', 'empties the pool'),
        replaysFirst: fc.boolean(),
      }),
    ),
    { seed: SEED, numRuns: PAYMENT_COUNT },
  )
  .map((plan, index) => ({
    ...plan,
    amount: xmr(0.01) + BigInt(index),
    memo: `Payment ${index}`,
    killAt: index % 2 ? KILL_STEPS[((index - 1) / 2) % KILL_STEPS.length] : null,
  }));

const counts = {};
const count = (name) => (counts[name] = (counts[name] ?? 0) + 1);
let chain, relay, payee, judges, directory, child, walletIds;

/** Resolves to `{ killed: true }` if the app dies first. */
function answer() {
  return new Promise((resolve) => {
    const onExit = () => resolve({ killed: true });
    child.once('exit', onExit).once('message', (reply) => {
      child.off('exit', onExit);
      resolve(reply);
    });
  });
}

async function ask(...command) {
  child.send(command);
  const { result, error, killed } = await answer();
  if (error || killed) throw new Error(`${command[0]}: ${error ?? 'the app died'}`);
  return result;
}

async function launch() {
  child = spawnScript(join(__dirname, '../support/payerProcess.ts'), [directory, relay.url], {
    serialization: 'advanced',
  });
  expect(await answer()).toEqual({});
}

const sync = async () => ask('syncTo', await chain.height());
const mine = async (blocks) => ask('syncTo', await chain.mine(blocks));
const allRows = async () => {
  const rows = [];
  for (const id of walletIds) rows.push(...(await ask('rows', id)));
  return rows;
};
const rowsOf = async ({ from, memo }) =>
  (await ask('rows', walletIds[from])).filter((row) => row.memo === memo && row.kind !== 'cancel');

/** Gives the outcome, the code of the error, or 'killed'. */
async function pay(review, { taps = 1, killAt = null } = {}) {
  child.send(['tapContinue', taps, ...review]);
  const reviewed = await answer();
  if (!reviewed.result) return reviewed.error;
  child.send(['tapConfirm', taps, killAt]);
  const { result, error, killed } = await answer();
  if (!killed) return result ?? error;
  expect(killAt).not.toBeNull();
  count('kills');
  await launch();
  await sync();
  return 'killed';
}

function payAsPlanned({ from, to, amount, memo, address }, options) {
  return to === 0
    ? pay(['review', walletIds[from], { to: [{ address, amount }], memo }], options)
    : pay(['reviewTransfer', walletIds[from], walletIds[(from + to) % 3], amount, memo], options);
}

/** The worst that a node can do: it kept every transaction that it was shown, and relays them now. */
async function replayAll() {
  const posts = relay.requests.splice(0).filter(({ name }) => faults.BROADCAST.test(name));
  for (const { body } of posts) {
    await chain.post('/send_raw_transaction', JSON.parse(body)).catch(() => undefined);
  }
}

async function settleEverything() {
  // Past the wait for an accepted payment to show, and past the pause between posts.
  const isOpen = ({ status }) => status === 'pending' || status === 'checking';
  for (let round = 0; (await allRows()).some(isOpen); round++) {
    expect(round).toBeLessThan(50);
    await ask('passTime', 3 * 60_000);
    await mine(1);
  }
  await mine(10);
}

async function carryOut(plan) {
  for (;;) {
    const fault = faults[plan.nodeFault]?.();
    const endFault = fault ? relay.on(faults.BROADCAST, fault) : () => {};
    const outcome = await payAsPlanned(plan, plan);
    endFault();
    if (['sent', 'checking', 'killed'].includes(outcome)) return outcome;
    expect(outcome).toMatch(
      /^(fundsLocked|fundsReserved|payment(Unsettled|Replaced|WentThrough))$/,
    );
    await settleEverything();
  }
}

/** What a user does who has not been told that the payment went through. */
async function react(plan) {
  const [row] = await rowsOf(plan);
  if (!row) return expect(await payAsPlanned(plan)).toBe('sent');
  if (plan.reaction === 'startOver' && (plan.outcome === 'checking' || row.status === 'checking')) {
    count('second tries refused');
    return expect(await payAsPlanned(plan)).toMatch(/^payment(Unsettled|WentThrough)$/);
  }
  if (row.status !== 'checking' || ['startOver', 'wait'].includes(plan.reaction)) return;
  count(plan.reaction);
  if (plan.reaction === 'resend') return ask('resend', row.txid);
  plan.mayBeCancelled = plan.reaction === 'reviewCancel';
  const outcome = await pay([plan.reaction, row.txid], { taps: plan.taps });
  expect(outcome).toMatch(/^(sent|checking|paymentSettled)$/);
}

async function disturbChain({ blocks, reorg, replaysFirst }) {
  if (replaysFirst) {
    await chain.flushPool();
    await replayAll();
  }
  if (blocks > 0) await mine(blocks);
  if (!reorg || blocks === 0) return;
  count('reorgs');
  await chain.popBlocks(blocks);
  if (reorg === 'empties the pool') await chain.flushPool();
  await mine(blocks + 1);
}

beforeAll(async () => {
  chain = await startChain();
  relay = await startRelay(chain.url);
  [payee, ...judges] = await Promise.all([0, 1, 2, 3].map(() => chain.wallet()));
  directory = temporaryDirectory('faults');
  await launch();
  walletIds = [];
  for (const judge of judges) {
    walletIds.push(await ask('addSpendKey', await judge.secret('spend_key')));
  }
  await chain.payMany(judges.flatMap(({ address }) => Array(5).fill({ address, amount: xmr(2) })));
  await mine(10);
});

afterAll(async () => {
  if (child) await endChild(child);
  await relay?.stop();
  await chain?.stop();
  removeDirectory(directory);
});

test(
  'through lost replies, false refusals, double taps, reorgs and kills, nothing is paid twice or lost',
  async () => {
    for (const [index, plan] of plans.entries()) {
      ({ address: plan.address } = await payee.call('create_address', { account_index: 0 }));
      plan.outcome = await carryOut(plan);
      count(`node fault: ${plan.nodeFault}`);
      if (plan.taps > 1) count('double taps');
      if (plan.outcome !== 'sent') await react(plan);
      await disturbChain(plan);
      // Monero's wallet widens its subaddress table only between refreshes.
      if (index % 50 === 49) await Promise.all(judges.map((judge) => judge.refresh()));
    }
    await replayAll();
    await settleEverything();

    const received = await Promise.all([payee, ...judges].map((wallet) => wallet.received()));
    for (const plan of plans) {
      const { from, to, amount, memo } = plan;
      const target = (from + to) % 3;
      const paid = received[to === 0 ? 0 : target + 1].filter((row) => row.amount === amount);
      const isCancelled = plan.mayBeCancelled && paid.length === 0;
      if (isCancelled) count('cancelled');
      expect({ memo, payments: paid.length }).toEqual({ memo, payments: isCancelled ? 0 : 1 });

      const recipient =
        to === 0 ? { recipients: [plan.address] } : { otherWalletId: walletIds[target] };
      const fate = isCancelled
        ? { status: 'notPaid' }
        : { status: 'confirmed', txid: paid[0].txid };
      expect(await rowsOf(plan)).toMatchObject([{ amount, ...recipient, ...fate }]);
      if (to !== 0) {
        const inTarget = { kind: 'transfer', otherWalletId: walletIds[from], ...fate };
        expect(await rowsOf({ from: target, memo })).toMatchObject(isCancelled ? [] : [inTarget]);
      }
    }
    for (const [index, judge] of judges.entries()) {
      const { balance, unlocked } = await ask('figures', walletIds[index]);
      expect({ balance, unlocked }).toEqual(await judge.balance());
    }
    if (process.env.FAULT_PAYMENTS) console.log(counts);
  },
  PAYMENT_COUNT * 30_000,
);

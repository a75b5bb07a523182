// LEDGER_STEPS makes a longer run, and prints what it met.
// It asserts through Node, since Jest's `expect` would take most of the time.
import assert from 'node:assert/strict';

import fc from 'fast-check';

import { unlockHeightOf, unspentOf } from '../../../tests/support/ledgerModel/ModelChain';
import { WALLETS } from '../../../tests/support/ledgerModel/ModelPhone';
import { createWorld, MOVES } from '../../../tests/support/ledgerModel/moves';
import { coinsIn } from '../../../tests/support/ledgerModel/userMoves';
import { WalletError } from '../WalletError';
import { chartOf } from './chart';
import { hasRow, RECENT_COUNT } from './digest';
import { doubtOf, isOpen } from './paymentState';
import { chainRow, mergeRows } from './rows';
import { statementLines } from './statement';
import { coinsOf, isSpendable } from './view';

const STEPS = Number(process.env.LEDGER_STEPS ?? 10_000);
const STEPS_PER_RUN = 200;
const FAR_OFF = 60;

const STEP = fc.record({
  move: fc.constantFrom(
    ...Object.entries(MOVES).flatMap(([name, [weight]]) => Array(weight).fill(name)),
  ),
  dice: fc.array(fc.nat(9999), { minLength: 8, maxLength: 8 }),
  /** A wallet that does not sync lags behind the node, and behind the other wallet. */
  syncing: fc.constantFrom(WALLETS, WALLETS, WALLETS, [WALLETS[0]], [WALLETS[1]], []),
  seconds: fc.constantFrom(0, 1, 200),
});

const sum = (amounts) => amounts.reduce((total, amount) => total + BigInt(amount), 0n);
const amountOf = (coins) => sum(coins.map(({ amount }) => amount));

function expectFiguresToAgree(phone, id) {
  const view = phone.view(id);
  const { chain, facts } = phone.wallets[id];
  const { total, incoming, unlocked, unlocking, held, frozen, timeLocked } = view.balance;
  const confirmed = chain.filter(hasRow).map((it) => chainRow(it, facts.notes[it.txid]));
  const lines = statementLines(confirmed, view, { from: 0, until: Infinity });
  const rows = mergeRows(view.unminedRows, confirmed.reverse(), Infinity);

  assert.equal(sum(rows.map(({ effect }) => effect)), total + incoming);
  assert.equal(new Set(rows.map(({ txid }) => txid)).size, rows.length);
  assert.deepEqual(view.recentRows, rows.slice(0, RECENT_COUNT));
  const waiting = [...unlocking, ...timeLocked.filter(({ isMined }) => isMined)];
  assert.equal(unlocked + held + frozen + amountOf(waiting), total);
  assert.equal(amountOf(coinsOf(view, chain).filter((coin) => isSpendable(view, coin))), unlocked);

  assert.equal(chartOf(view, 0).at(-1)?.balance ?? 0n, total);
  const moves = lines.flatMap(({ moved }) =>
    moved ? moved.received - moved.sent - moved.fee : [],
  );
  assert.deepEqual(
    [lines.length, lines.at(-1)?.balance ?? 0n, sum(moves)],
    [rows.length, total, total],
  );

  const undigested = phone.view(id, {
    ...facts,
    digest: { transactions: chain, rest: {}, unseen: {} },
  });
  assert.deepEqual(view.balance, undigested.balance);
  assert.deepEqual(view.unminedRows, undigested.unminedRows);
}

/** What the chain would allow if the wallet's spends under way were in its next block. */
function expectTheChainsFigures({ node, phone, frozen }, id) {
  const { balance, leaving, payments } = phone.view(id);
  const known = [...node.pool, ...node.shown];
  const next = leaving.map(({ txid }) => ({
    ...known.find((it) => it.txid === txid),
    height: node.height,
  }));
  const open = payments.filter(({ state }) => isOpen(state));
  const isHeld = ({ keyImage, source }) =>
    open.some(
      ({ payment, state }) =>
        payment.attempts[0].inputs.some((it) => it.keyImage === keyImage) ||
        (doubtOf(state) && state.attempt.txid === source.txid),
    );
  const coins = [...unspentOf([...node.mined, ...next]).values()].filter((it) => it.owner === id);
  // A coin has no key image until the pool or a block shows it.
  const listed = new Map(coinsIn({ phone }, id).coins.map((coin) => [coin.keyImage, coin]));
  const isFrozen = ({ keyImage }) => frozen.has(keyImage) && listed.has(keyImage);
  const free = coins.filter((coin) => !isHeld(coin));
  const freeAt = (height) =>
    amountOf(free.filter((coin) => !isFrozen(coin) && unlockHeightOf(coin.source) <= height));
  const unlocking = Array.from({ length: FAR_OFF }, (_, ahead) => node.height + ahead + 1)
    .map((height) => ({ height, amount: freeAt(height) - freeAt(height - 1) }))
    .filter(({ amount }) => amount > 0n);
  assert.equal(balance.total, amountOf(coins));
  assert.equal(balance.unlocked, freeAt(node.height));
  assert.deepEqual(balance.unlocking, unlocking);
  assert.equal(balance.frozen, amountOf(free.filter(isFrozen)));

  const sources = new Map();
  for (const { inputs, outputs } of [...node.mined, ...next]) {
    const inherited = new Set(inputs.flatMap(({ keyImage }) => sources.get(keyImage) ?? []));
    for (const { keyImage, account, index } of outputs.filter(({ owner }) => owner === id)) {
      sources.set(keyImage, inherited.size > 0 ? [...inherited].sort() : [`${account}/${index}`]);
    }
  }
  for (const [keyImage, coin] of listed) {
    if (keyImage) assert.deepEqual([...coin.sources].sort(), sources.get(keyImage));
  }

  for (const { payment, state } of payments) {
    const paying = payment.attempts.filter(({ cancels }) => !cancels).map(({ txid }) => txid);
    assert.equal(
      state.status === 'confirmed',
      node.mined.some(({ txid }) => paying.includes(txid)),
    );
    const canBeMined = node.shown.some((it) => paying.includes(it.txid) && node.canMine(it));
    if (canBeMined) assert.equal(isOpen(state), true);
  }
}

test(
  'rows add up to the balance, funds unlock when it says, and nobody is paid twice',
  () => {
    const met = {};
    const note = (what) => (met[what] = (met[what] ?? 0) + 1);
    const steps = fc.array(STEP, { minLength: STEPS_PER_RUN, maxLength: STEPS_PER_RUN });

    const run = fc.property(fc.noShrink(fc.noBias(steps)), (drawn) => {
      const world = createWorld();
      const { node, phone } = world;
      for (const { move, dice, syncing, seconds } of drawn) {
        let thrown = 0;
        try {
          note(
            `${move} ${MOVES[move][1](world, (sides) => dice[thrown++ % dice.length] % sides) ?? ''}`,
          );
        } catch (error) {
          if (!(error instanceof WalletError)) throw error;
          note(`${move} ${error.code}`);
        }
        phone.now += seconds * 1000;
        for (const id of syncing) phone.sync(id);

        for (const id of WALLETS) expectFiguresToAgree(phone, id);
        for (const id of syncing) expectTheChainsFigures(world, id);
        const paid = node.mined.flatMap(({ order }) => order ?? []);
        assert.deepEqual(paid, [...new Set(paid)]);
      }
      for (const { state } of phone.views().flatMap(({ payments }) => payments)) {
        note(`ended ${state.cause ?? state.status}`);
      }
    });
    fc.assert(run, { seed: 13, numRuns: STEPS / STEPS_PER_RUN });

    if (process.env.LEDGER_STEPS) console.log(Object.fromEntries(Object.entries(met).sort()));
    expect(Object.keys(met)).toEqual(
      expect.arrayContaining([
        ...['payment', 'transfer', 'selfPayment', 'cancellation', 'payAgain'].map(
          (it) => `${it} sent`,
        ),
        ...['severalRecipients', 'split', 'merge', 'everything'].map((it) => `${it} sent`),
        ...['everything stopped', 'freezing frozen', 'freezing thawed'],
        ...['sent', 'tied', 'not tied', 'paymentUnsettled', 'paymentReplaced'].map(
          (it) => `secondTry ${it}`,
        ),
        ...['confirmed', 'cancelled', 'overtaken', 'inputLost'].map((it) => `ended ${it}`),
      ]),
    );
  },
  Math.max(STEPS * 20, 240_000),
);

// What the user can do. Each move takes its choices from `roll`.
import assert from 'node:assert/strict';

import { editOf } from '../../../src/monero/ledger/choices';
import { unspentCoins } from '../../../src/monero/ledger/coins';
import { keyImagesOf, newestAttempt } from '../../../src/monero/ledger/Payment';
import { waysOut } from '../../../src/monero/ledger/paymentState';
import { askedBy, canKeepTies, offersOf, purseOf } from '../../../src/monero/ledger/purse';
import { refuseSecondPayment, tiesFor } from '../../../src/monero/ledger/secondPayment';
import { batchesOf } from '../../../src/monero/ledger/selection';
import { withSources } from '../../../src/monero/ledger/sources';
import { coinsOf } from '../../../src/monero/ledger/view';
import { FEE, WALLETS } from './ModelPhone';

export const pick = (items, roll) => items[roll(Math.max(items.length, 1))];
const sumOf = (coins) => coins.reduce((sum, { amount }) => sum + BigInt(amount), 0n);

/** The node may relay it or keep it for later, and may say either. */
function post({ node, phone }, roll, { signed, payment }) {
  node.shown.push(signed);
  const isRelayed = roll(2) === 0 && node.relay(signed);
  if (roll(3) < (isRelayed ? 2 : 1)) {
    const wasInDoubt = payment.attempts.length > 1;
    const accepted = { ...payment, acceptedAt: phone.now, doubt: null, wasInDoubt };
    phone.commit(payment.intent.walletId, { payment: accepted });
  }
}

const TERMS = { quote: { fee: `${FEE}`, feePerInput: '0' }, outputs: 2 };

export function coinsIn({ phone }, walletId) {
  const view = phone.view(walletId);
  const { chain } = phone.wallets[walletId];
  const coins = withSources(coinsOf(view, chain), chain.concat(view.leaving));
  return { ...purseOf(view, coins, { account: 0 }), chain };
}

/** One transaction for all of `paid`. */
export function pay(world, roll, paid) {
  const { phone, orders } = world;
  const [{ address, walletId: usualPayer }] = paid;
  const isWallet = WALLETS.includes(address);
  const walletId = isWallet || roll(4) > 0 ? usualPayer : pick(WALLETS, roll);
  const isTransfer = isWallet && address !== walletId;
  const intent = {
    ...{ walletId, account: 0, memo: '', kind: isTransfer ? 'transfer' : 'normal' },
    recipients: paid.map((it) => ({
      address: it.address,
      amount: `${it.amount}`,
      isOwn: it.address === walletId || undefined,
    })),
    targetWalletId: isTransfer ? address : undefined,
    parts: isTransfer ? 1 + roll(3) : undefined,
  };
  const { view, chain, spendable } = coinsIn(world, walletId);
  refuseSecondPayment(phone.views(), intent);
  const ties = tiesFor(view, chain, intent);
  // wallet2 may take any of the coins that it is offered.
  const free = pick(offersOf(spendable, sumOf(paid), TERMS, ties), roll);
  if (!free) return 'too poor';
  const coins = [];
  while (free.length > 0 && (sumOf(coins) < sumOf(paid) + FEE || roll(4) === 0)) {
    coins.push(...free.splice(roll(free.length), 1));
  }
  if (!canKeepTies(coins, ties)) return 'not tied';
  const sent = phone.confirm(intent, coins, { order: paid.map((it) => orders.indexOf(it)) });
  for (const { paymentIds } of paid) paymentIds.push(sent.payment.id);
  post(world, roll, sent);
  return ties.length > 0 ? 'tied' : 'sent';
}

export const newOrder =
  (payeeOf, count = 1) =>
  (world, roll) => {
    const walletId = pick(WALLETS, roll);
    const paid = Array.from({ length: count }, (_, position) => ({
      walletId,
      address: payeeOf(walletId, world.orders.length + position),
      amount: BigInt(1 + roll(900 / count)),
      paymentIds: [],
    }));
    world.orders.push(...paid);
    return pay(world, roll, paid);
  };

/** Of one coin into several, or of one source's coins into one. */
export const moveHome = (isSplit) => (world, roll) => {
  const walletId = pick(WALLETS, roll);
  const batches = batchesOf(coinsIn(world, walletId).spendable, TERMS, true);
  const batch = pick(
    batches.filter(({ length }) => isSplit || length > 1),
    roll,
  );
  const coins = isSplit ? batch?.slice(-1) : batch;
  if (!coins || sumOf(coins) < 20n) return 'too poor';
  const recipients = [{ address: walletId, amount: 'max', isOwn: true }];
  const parts = isSplit ? 2 + roll(4) : 1;
  const intent = { walletId, account: 0, memo: '', kind: 'normal', recipients, parts };
  post(world, roll, world.phone.confirm(intent, coins, {}));
  return 'sent';
};

/** A source at a time, and perhaps killed midway. */
export function transferEverything(world, roll) {
  const [walletId, targetWalletId] = roll(2) ? WALLETS : [...WALLETS].reverse();
  const batches = batchesOf(coinsIn(world, walletId).spendable, TERMS, true);
  if (batches.length < 2) return 'too poor';
  const [id, count] = [world.node.newId(), batches.length];
  const done = batches.slice(0, 1 + roll(count));
  const recipients = [{ address: targetWalletId, amount: 'max' }];
  done.forEach((coins, position) => {
    const series = { id, count, asked: position === 0 ? {} : undefined };
    const intent = {
      walletId,
      targetWalletId,
      account: 0,
      memo: '',
      kind: 'transfer',
      recipients,
      series,
    };
    post(world, roll, world.phone.confirm(intent, coins, {}));
  });
  const offersRest = world.phone.view(walletId).unfinishedTransfer !== undefined;
  assert.equal(offersRest, done.length < count);
  return offersRest ? 'stopped' : 'sent';
}

export function freezeOrThaw(world, roll) {
  const walletId = pick(WALLETS, roll);
  const { view, coins } = coinsIn(world, walletId);
  const { keyImage } = pick(coins, roll) ?? {};
  if (!keyImage) return 'no coin';
  const isFrozen = !world.frozen.delete(keyImage);
  if (isFrozen) world.frozen.add(keyImage);
  const edit = editOf(view.facts.choices.frozen[keyImage], isFrozen, world.phone.now);
  world.phone.commit(walletId, { choices: { frozen: { [keyImage]: edit } } });
  return isFrozen ? 'frozen' : 'thawed';
}

export const wayOut = (way) => (world, roll) => {
  const { phone, node } = world;
  const view = phone.view(pick(WALLETS, roll));
  const { payment } =
    pick(
      view.payments.filter((it) => waysOut(it)?.[way]),
      roll,
    ) ?? {};
  if (!payment) return 'nothing in doubt';
  const { intent } = payment;
  const { head, digest } = view.facts;
  const inputs = keyImagesOf(newestAttempt(payment));
  const coins = unspentCoins(digest.transactions, head).filter((it) =>
    inputs.includes(it.keyImage),
  );
  if (coins.some(({ unlockHeight }) => unlockHeight > head.height)) return 'locked again';
  const replaces = payment.id;
  if (way === 'canPayAgain') {
    const asked = askedBy(intent);
    if (sumOf(coins) < (asked === 'max' ? 1n : asked) + FEE) return 'too poor';
    const { order } = node.shown.find(({ txid }) => txid === replaces);
    post(world, roll, phone.confirm(intent, coins, { order, replaces }));
    return 'sent';
  }
  const swept = pick(coins, roll);
  if (BigInt(swept.amount) <= FEE) return 'too poor';
  const amount = `${BigInt(swept.amount) - FEE}`;
  const recipients = [{ address: intent.walletId, amount, isOwn: true }];
  post(
    world,
    roll,
    phone.confirm({ ...intent, recipients, parts: 1 }, [swept], { replaces, cancels: true }),
  );
  return 'sent';
};

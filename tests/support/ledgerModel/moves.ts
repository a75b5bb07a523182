// What the user, the node and the miners can do. Each move takes its choices from `roll`.
import { unspentCoins } from '../../../src/monero/ledger/coins';
import { keyImagesOf, newestAttempt } from '../../../src/monero/ledger/Payment';
import { waysOut } from '../../../src/monero/ledger/paymentState';
import { keepsTies, refuseSecondPayment, tiesFor } from '../../../src/monero/ledger/secondPayment';
import { coinsOf, isSpendable } from '../../../src/monero/ledger/view';
import { DEEPEST, ModelChain, unspentOf } from './ModelChain';
import { FEE, ModelPhone, WALLETS } from './ModelPhone';

export function createWorld() {
  const node = new ModelChain();
  return { node, phone: new ModelPhone(node), orders: [] };
}

const pick = (items, roll) => items[roll(Math.max(items.length, 1))];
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

function pay(world, roll, order) {
  const { phone, orders } = world;
  const { address, amount } = order;
  const isWallet = WALLETS.includes(address);
  const walletId = isWallet || roll(4) > 0 ? order.walletId : pick(WALLETS, roll);
  const isTransfer = isWallet && address !== walletId;
  const intent = {
    ...{ walletId, account: 0, memo: '', kind: isTransfer ? 'transfer' : 'normal' },
    recipients: [{ address, amount: `${amount}`, isOwn: address === walletId || undefined }],
    targetWalletId: isTransfer ? address : undefined,
  };
  const view = phone.view(walletId);
  const { chain } = phone.wallets[walletId];
  refuseSecondPayment(phone.views(), intent);
  const ties = tiesFor(view, chain, intent);
  const free = coinsOf(view, chain).filter((it) => it.account === 0 && isSpendable(view, it));
  const coins = [];
  while (free.length > 0 && (sumOf(coins) < amount + FEE || roll(4) === 0)) {
    coins.push(...free.splice(roll(free.length), 1));
  }
  if (sumOf(coins) < amount + FEE) return 'too poor';
  if (
    !keepsTies(
      coins.map(({ keyImage }) => keyImage),
      ties,
    )
  )
    return 'not tied';
  const sent = phone.confirm(intent, coins, { order: orders.indexOf(order) });
  order.paymentIds.push(sent.payment.id);
  post(world, roll, sent);
  return ties.length > 0 ? 'tied' : 'sent';
}

const newOrder = (payeeOf) => (world, roll) => {
  const walletId = pick(WALLETS, roll);
  const address = payeeOf(walletId, world.orders.length);
  const order = { walletId, address, amount: BigInt(1 + roll(900)), paymentIds: [] };
  world.orders.push(order);
  return pay(world, roll, order);
};

const wayOut = (way) => (world, roll) => {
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
    if (sumOf(coins) < BigInt(intent.recipients[0].amount) + FEE) return 'too poor';
    const { order } = node.shown.find(({ txid }) => txid === replaces);
    post(world, roll, phone.confirm(intent, coins, { order, replaces }));
    return 'sent';
  }
  const swept = pick(coins, roll);
  if (BigInt(swept.amount) <= FEE) return 'too poor';
  const amount = `${BigInt(swept.amount) - FEE}`;
  const recipients = [{ address: intent.walletId, amount, isOwn: true }];
  post(world, roll, phone.confirm({ ...intent, recipients }, [swept], { replaces, cancels: true }));
  return 'sent';
};

/** By name, with how often each is drawn. */
export const MOVES = {
  receipt: [
    5,
    ({ node }, roll) => {
      const coin = {
        amount: BigInt(1 + roll(2000)),
        account: roll(8) === 0 ? 1 : 0,
        index: roll(3),
      };
      const outputs = [{ ...coin, owner: pick(WALLETS, roll), keyImage: node.newId() }];
      const unlockTime = roll(6) === 0 ? node.height + pick([5, 30, 60, 90], roll) : undefined;
      const receipt = { txid: node.newId(), inputs: [], outputs, fee: FEE, unlockTime };
      node.shown.push(receipt);
      node.relay(receipt);
    },
  ],
  payment: [4, newOrder((_from, number) => `shop ${number}`)],
  transfer: [1, newOrder((from) => WALLETS.find((id) => id !== from))],
  selfPayment: [1, newOrder((from) => from)],
  cancellation: [3, wayOut('canCancel')],
  payAgain: [1, wayOut('canPayAgain')],
  /** From Send, by a user to whom no row says that it is on its way or paid. */
  secondTry: [
    6,
    (world, roll) => {
      const tracked = world.phone.views().flatMap(({ payments }) => payments);
      const looksGood = (id) =>
        ['pending', 'confirmed'].includes(tracked.find((it) => it.payment.id === id).state.status);
      const failed = world.orders.filter(
        ({ paymentIds: ids }) => ids.length > 0 && !ids.some(looksGood),
      );
      return failed.length > 0 ? pay(world, roll, pick(failed.slice(-4), roll)) : 'nothing failed';
    },
  ],
  spendByAnotherCopy: [
    1,
    ({ node }, roll) => {
      const coin = pick(
        [...unspentOf(node.mined).values()].filter((it) => WALLETS.includes(it.owner)),
        roll,
      );
      if (!coin) return;
      const { keyImage, outputIndex, amount } = coin;
      const inputs = [{ keyImage, outputIndex }];
      node.relay({ txid: node.newId(), inputs, outputs: [], fee: amount < FEE ? amount : FEE });
    },
  ],
  blocks: [
    7,
    ({ node }, roll) => node.mine(pick([1, 1, 2, 9, 10], roll), { empty: roll(5) === 0 }),
  ],
  /** The node may first offer all that it has kept, the oldest first. */
  reorg: [
    2,
    ({ node }, roll) => {
      const popped = node.popBlocks(1 + roll(DEEPEST), { keepsPool: roll(2) === 0 });
      if (roll(2) === 0) node.shown.forEach((it) => it.inputs.length > 0 && node.relay(it));
      node.mine(roll(4) === 0 ? roll(popped + 1) : popped + 1);
    },
  ],
  lateRelay: [
    3,
    ({ node }, roll) =>
      void (node.shown.length > 0 && node.relay(pick(node.shown.slice(-12), roll))),
  ],
  poolLoss: [1, ({ node }) => void (node.pool = [])],
};

// What the user, the node and the miners can do. Each move takes its choices from `roll`.
import { DEEPEST, ModelChain, unspentOf } from './ModelChain';
import { FEE, ModelPhone, WALLETS } from './ModelPhone';
import {
  freezeOrThaw,
  moveHome,
  newOrder,
  pay,
  pick,
  transferEverything,
  wayOut,
} from './userMoves';

export function createWorld() {
  const node = new ModelChain();
  return { node, phone: new ModelPhone(node), orders: [], frozen: new Set() };
}

/** By name, with how often each is drawn. */
export const MOVES = {
  receipt: [
    7,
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
  payment: [3, newOrder((_from, number) => `shop ${number}`)],
  severalRecipients: [2, newOrder((_from, number) => `shop ${number}`, 3)],
  split: [1, moveHome(true)],
  merge: [1, moveHome(false)],
  everything: [1, transferEverything],
  freezing: [1, freezeOrThaw],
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
      return failed.length > 0
        ? pay(world, roll, [pick(failed.slice(-4), roll)])
        : 'nothing failed';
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

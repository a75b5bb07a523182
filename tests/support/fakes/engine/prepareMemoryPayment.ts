import { atomicText, sumAtomic } from '../../../../src/monero/amount';
import { WalletError } from '../../../../src/monero/WalletError';
import type { PaymentOrder, SignedTransaction } from '../../../../src/services/engine/paymentCalls';
import type { FakeNode } from './FakeNode';
import { addressOf, type MemoryWallet } from './MemoryWallet';
import { outputsOf } from './readMemoryWallet';

const WEIGHT = 1500;

export function prepareMemoryPayment(
  node: FakeNode,
  wallet: MemoryWallet,
  order: PaymentOrder,
): SignedTransaction {
  if (node.feeRate > order.maxFeeRate) throw new WalletError('feeTooHigh');
  const fee = BigInt(node.feeRate * WEIGHT);
  const usable = outputsOf(node, wallet).filter(
    ({ account, unlockHeight, keyImage, spentBy }) =>
      account === order.account &&
      unlockHeight <= wallet.height &&
      !spentBy?.height &&
      (order.onlyKeyImages?.includes(keyImage) ??
        (!spentBy && !order.reservedKeyImages.includes(keyImage))),
  );
  const available = sumAtomic(usable.map((output) => output.amount));
  const amount = order.amount === 'max' ? available - fee : BigInt(order.amount);
  if (amount <= 0n || amount + fee > available) {
    throw new WalletError('notEnoughFunds', { fee: atomicText(fee) });
  }

  const keyImages: string[] = [];
  let change = -amount - fee;
  for (const input of usable) {
    if (change >= 0n) break;
    keyImages.push(input.keyImage);
    change += input.amount;
  }
  const changeAddress = addressOf(node, wallet, order.account, 0);
  const outputs = [
    { address: order.address, amount },
    { address: changeAddress, amount: change, isChange: true },
  ]
    .filter((output) => output.amount > 0n)
    .map((output) => ({ ...output, keyImage: node.newId() }));
  const [txid, blob] = [node.newId(), node.newId()];
  node.signed.set(blob, { txid, height: null, timestamp: 0, fee, keyImages, outputs });
  return {
    txid,
    blob,
    transactionKey: node.newId(),
    address: order.address,
    amount: atomicText(amount),
    fee: atomicText(fee),
    change: atomicText(change),
    weight: WEIGHT,
    keyImages,
  };
}

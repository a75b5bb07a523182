import { atomicText, sumAtomic } from '../../../../src/monero/amount';
import type { SignedTransaction } from '../../../../src/monero/ledger/checkSigned';
import { unspentCoins } from '../../../../src/monero/ledger/coins';
import type { FeeQuotes } from '../../../../src/monero/ledger/fees';
import { WalletError } from '../../../../src/monero/WalletError';
import type {
  PaymentOrder,
  UnsignedTransaction,
} from '../../../../src/services/engine/paymentCalls';
import type { FakeNode } from './FakeNode';
import { addressOf, type MemoryWallet } from './MemoryWallet';
import { transactionsOf } from './readMemoryChanges';

const WEIGHT = 1500;
const LEVEL_FACTORS = [1, 4, 16, 200];

export function quoteMemoryFees(node: FakeNode, maxFeeRates: number[]): FeeQuotes {
  const levels = LEVEL_FACTORS.map((factor, position) => {
    const rate = node.feeRate * factor;
    const blocksAhead = position === 0 ? node.backlogBlocks : 0;
    const quote = {
      fee: atomicText(BigInt(rate * WEIGHT)),
      feePerInput: '0',
      blocksAhead,
    } as const;
    return rate > (maxFeeRates[position] ?? 0) ? null : quote;
  });
  return { automaticLevel: node.backlogBlocks > 0 ? 2 : 1, levels };
}

export function buildMemoryPayment(
  node: FakeNode,
  wallet: MemoryWallet,
  order: PaymentOrder,
): UnsignedTransaction {
  const { automaticLevel, levels } = quoteMemoryFees(node, order.maxFeeRates);
  const { level = automaticLevel, parts = 1 } = order;
  const quote = levels[level - 1];
  if (!quote) throw new WalletError('feeTooHigh');
  const fee = BigInt(quote.fee);
  const confirmed = transactionsOf(node, wallet).filter(({ height }) => height !== null);
  const usable = unspentCoins(confirmed, { height: wallet.height, asOf: null }).filter(
    ({ keyImage }) => order.coins.includes(keyImage ?? ''),
  );
  const available = sumAtomic(usable.map((coin) => coin.amount));
  const paid = order.recipients.flatMap(({ address, amount }) => {
    const whole = amount === 'max' ? available - fee : BigInt(amount);
    return Array.from({ length: parts }, (_, part) => ({
      address,
      amount: whole / BigInt(parts) + (part < whole % BigInt(parts) ? 1n : 0n),
    }));
  });
  const total = sumAtomic(paid.map(({ amount }) => amount));
  if (total <= 0n || total + fee > available) throw new WalletError('notEnoughFunds');

  const keyImages: string[] = [];
  let change = -total - fee;
  for (const coin of usable) {
    if (change >= 0n) break;
    keyImages.push(coin.keyImage ?? '');
    change += BigInt(coin.amount);
  }
  const outputs = [
    ...paid,
    { address: addressOf(node, wallet, usable[0]?.account ?? 0, 0), amount: change },
  ]
    .filter((output) => output.amount > 0n)
    .map((output) => ({ ...output, keyImage: node.newId() }));
  const unsigned = node.newId();
  node.signed.set(unsigned, {
    txid: node.newId(),
    height: null,
    timestamp: 0,
    fee,
    keyImages,
    outputs,
  });
  return {
    unsigned,
    keyImages,
    fee: atomicText(fee),
    change: atomicText(change),
    weight: WEIGHT,
    level,
  };
}

/** A blob here is only an id, so the unsigned one serves as the signed one too. */
export function signMemoryPayment(
  node: FakeNode,
  wallet: MemoryWallet,
  { unsigned, addresses }: { unsigned: string; addresses: string[] },
): SignedTransaction {
  const transaction = node.signed.get(unsigned);
  if (!transaction) throw new WalletError('badRequest');
  const { txid, fee, keyImages, outputs } = transaction;
  const ownerOf = (address: string) => {
    const owner = node.owners.get(address);
    return owner?.primary === wallet.address
      ? { account: owner.account, index: owner.index }
      : null;
  };
  return {
    ...{ txid, keyImages, blob: unsigned, transactionKey: node.newId(), unlockTime: 0 },
    fee: atomicText(fee),
    payouts: addresses.map((address) => ({
      amount: atomicText(
        sumAtomic(outputs.filter((it) => it.address === address).map((it) => it.amount)),
      ),
      owner: ownerOf(address),
    })),
    coins: outputs.flatMap(({ address, amount }) => {
      const owner = ownerOf(address);
      return owner ? { ...owner, amount: atomicText(amount) } : [];
    }),
  };
}

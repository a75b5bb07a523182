import { atomicText, sumAtomic } from '../../../../src/monero/amount';
import { UNLOCK_CONFIRMATIONS } from '../../../../src/monero/chain';
import type {
  AccountFunds,
  ChainTransaction,
  WalletSnapshot,
} from '../../../../src/services/engine/walletCalls';
import type { FakeNode, FakeTransaction } from './FakeNode';
import type { MemoryWallet } from './MemoryWallet';

const total = (outputs: { amount: bigint }[]) =>
  atomicText(sumAtomic(outputs.map(({ amount }) => amount)));

const spendOf = (wallet: MemoryWallet, keyImage: string) =>
  wallet.seen.find(({ keyImages }) => keyImages.includes(keyImage));

/** The wallet's outputs. Those in the pool never unlock. */
export function outputsOf(node: FakeNode, wallet: MemoryWallet) {
  return wallet.seen.flatMap(({ txid, height, outputs }) =>
    outputs.flatMap((output) => {
      const owner = node.owners.get(output.address);
      if (owner?.primary !== wallet.address) return [];
      const spentBy = spendOf(wallet, output.keyImage);
      const unlockHeight = (height ?? Infinity) + UNLOCK_CONFIRMATIONS;
      return { ...output, ...owner, txid, unlockHeight, spentBy };
    }),
  );
}

export function readMemoryWallet(
  node: FakeNode,
  wallet: MemoryWallet,
  { fromHeight, reservedKeyImages }: { fromHeight: number; reservedKeyImages: string[] },
): WalletSnapshot {
  const outputs = outputsOf(node, wallet);
  const onChain = outputs.filter(({ unlockHeight }) => unlockHeight < Infinity);

  function describe({ txid, height, timestamp, fee }: FakeTransaction): ChainTransaction[] {
    const received = outputs.filter((output) => output.txid === txid);
    const spent = outputs.filter((output) => output.spentBy?.txid === txid);
    const first = spent[0] ?? received[0];
    if (!first) return [];
    const paid = new Map(
      received
        .filter(({ isChange }) => !isChange)
        .map(({ address, account, index }) => [address, { account, index }]),
    );
    const transaction = {
      txid,
      height,
      timestamp,
      received: total(received),
      spent: total(spent),
      fee: atomicText(fee),
      account: first.account,
      subaddresses: [...paid.values()],
      unlockHeight: height === null ? null : height + UNLOCK_CONFIRMATIONS,
    };
    return [transaction];
  }

  function fundsOf(account: number): AccountFunds {
    const own = onChain.filter((output) => output.account === account);
    const free = own.filter(
      ({ spentBy, keyImage }) => !spentBy && !reservedKeyImages.includes(keyImage),
    );
    const waits = free.map(({ unlockHeight }) => unlockHeight).filter((at) => at > wallet.height);
    return {
      account,
      unlocked: total(free.filter(({ unlockHeight }) => unlockHeight <= wallet.height)),
      locked: ascending(waits).map((unlockHeight) => ({
        amount: total(free.filter((output) => output.unlockHeight === unlockHeight)),
        unlockHeight,
      })),
      highestPaidIndex: Math.max(0, ...own.map(({ index }) => index)),
    };
  }

  const watched = [...new Set(wallet.watched)]
    .filter((keyImage) => !onChain.some((output) => output.keyImage === keyImage))
    .map((keyImage) => ({ keyImage, account: 0, amount: 0n, spentBy: spendOf(wallet, keyImage) }));
  const known = wallet.seen.flatMap(describe);
  const confirmed = known
    .filter(({ height }) => height !== null)
    .sort((a, b) => Number(a.height) - Number(b.height) || a.txid.localeCompare(b.txid));
  return {
    height: wallet.height,
    accounts: ascending([0, ...onChain.map(({ account }) => account)]).map(fundsOf),
    transactions: confirmed.filter(({ height }) => Number(height) >= fromHeight),
    transactionCount: confirmed.length,
    pool: known.filter(({ height }) => height === null),
    reserved: [...onChain, ...watched]
      .filter(({ keyImage }) => reservedKeyImages.includes(keyImage))
      .map(({ keyImage, account, amount, spentBy }) => ({
        keyImage,
        account,
        amount: atomicText(amount),
        spentBy: spentBy ? { txid: spentBy.txid, height: spentBy.height } : null,
      })),
  };
}

function ascending(numbers: number[]): number[] {
  return [...new Set(numbers)].sort((a, b) => a - b);
}

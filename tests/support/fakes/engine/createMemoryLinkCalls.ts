import { keccak_256 } from '@noble/hashes/sha3.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';

import { atomicText } from '../../../../src/monero/amount';
import { primaryAddressOf, reduceToKey } from '../../../../src/monero/keys';
import type { FundedLink, LinkCalls } from '../../../../src/services/engine/linkCalls';
import type { FakeNode, FakeTransaction } from './FakeNode';
import type { MemoryWallet } from './MemoryWallet';

interface Host {
  node: FakeNode;
  unlocked(walletId: string): MemoryWallet;
  /** Opens and unlocks a wallet that `listWallets` leaves out. */
  openWithoutFiles(walletId: string, spendKey: string, height: number): void;
}

const hash = (text: string) => keccak_256(utf8ToBytes(text));
const spendKeyOf = (secret: string) => bytesToHex(reduceToKey(hash(secret)));

/** Links with keys of their own kind: the real derivation lives in the engine alone. */
export function createMemoryLinkCalls({ node, unlocked, openWithoutFiles }: Host): LinkCalls {
  function keyOf(wallet: MemoryWallet, sourceKeyImage: string) {
    const secret = bytesToHex(hash(wallet.spendKey + sourceKeyImage).subarray(0, 16));
    return { secret, address: primaryAddressOf(spendKeyOf(secret)) };
  }

  function linksIn(wallet: MemoryWallet, funding: FakeTransaction): FundedLink[] {
    const { txid, height, timestamp, keyImages, outputs } = funding;
    const [sourceKeyImage] = keyImages;
    if (sourceKeyImage === undefined) return [];
    const { address } = keyOf(wallet, sourceKeyImage);
    const output = outputs.find((candidate) => candidate.address === address);
    if (!output) return [];
    const spend = wallet.seen.find((other) => other.keyImages.includes(output.keyImage));
    const spentBy = spend ? { txid: spend.txid, height: spend.height } : null;
    const cameBack = (spend?.outputs ?? []).some(
      (paid) => node.owners.get(paid.address)?.primary === wallet.address,
    );
    const amount = atomicText(output.amount);
    return [{ sourceKeyImage, txid, height, timestamp, amount, spentBy, cameBack }];
  }

  return {
    linkKey: async ({ walletId, sourceKeyImage }) => keyOf(unlocked(walletId), sourceKeyImage),
    async readLinks({ walletId }) {
      const wallet = unlocked(walletId);
      const links = wallet.seen.flatMap((transaction) => linksIn(wallet, transaction));
      return { height: wallet.height, links };
    },
    openLink: async ({ walletId, secret, height }) =>
      openWithoutFiles(walletId, spendKeyOf(secret), height),
    async watchOutputs({ walletId, keyImages }) {
      const wallet = unlocked(walletId);
      wallet.watched = [...(wallet.watched ?? []), ...keyImages];
    },
  };
}

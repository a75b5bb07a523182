import { keccak_256 } from '@noble/hashes/sha3.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';

import { primaryAddressOf, reduceToKey } from '../../../../src/monero/keys';
import type { LinkCalls } from '../../../../src/services/engine/linkCalls';
import type { MemoryWallet } from './MemoryWallet';

interface Host {
  unlocked(walletId: string): MemoryWallet;
  /** Opens and unlocks a wallet that `listWallets` leaves out. */
  openWithoutFiles(walletId: string, spendKey: string, height: number): void;
}

const hash = (text: string) => keccak_256(utf8ToBytes(text));
const spendKeyOf = (secret: string) => bytesToHex(reduceToKey(hash(secret)));

/** Links with keys of their own kind: the real derivation lives in the engine alone. */
export function linkKeyOf(wallet: MemoryWallet, linkId: string) {
  const secret = bytesToHex(hash(wallet.spendKey + linkId).subarray(0, 16));
  return { secret, address: primaryAddressOf(spendKeyOf(secret)) };
}

export function createMemoryLinkCalls({ unlocked, openWithoutFiles }: Host): LinkCalls {
  return {
    linkKey: async ({ walletId, linkId }) => linkKeyOf(unlocked(walletId), linkId),
    openLink: async ({ walletId, secret, height }) =>
      openWithoutFiles(walletId, spendKeyOf(secret), height),
    async watchCoins({ walletId, keyImages }) {
      const wallet = unlocked(walletId);
      wallet.watched = [...(wallet.watched ?? []), ...keyImages];
      return { height: wallet.height };
    },
  };
}

import { keccak_256 } from '@noble/hashes/sha3.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';

import { primaryAddressOf, reduceToKey } from '../../../../src/monero/keys';
import { WalletError } from '../../../../src/monero/WalletError';
import { createMemoryLinkCalls } from './createMemoryLinkCalls';
import { MONERO_VERSION } from '../../../../tools/engine/pin';
import { nodeKeyMath } from '../../../../tools/support/nodeKeyMath';
import { FakeNode } from './FakeNode';
import { addressOf, type MemoryWallet } from './MemoryWallet';
import { buildMemoryPayment, quoteMemoryFees, signMemoryPayment } from './memoryPayments';
import { readMemoryChanges } from './readMemoryChanges';
import type { NetworkCalls } from '../../../../src/services/engine/networkCalls';
import type { EngineEvent, WalletEngine } from '../../../../src/services/engine/WalletEngine';

type WalletKeys = Omit<MemoryWallet, 'address' | 'height' | 'seen'>;

export interface MemoryEngine extends WalletEngine {
  readonly node: FakeNode;
  /** Hand these to a new engine to restart. */
  readonly files: Map<string, MemoryWallet>;
}

const needsRealEngine = () => Promise.reject(new Error('Only the real engine signs offline'));

function unlessStopped(gate: Promise<unknown>, stoppers: Set<() => void>) {
  return new Promise((resolve, reject) => {
    const stop = () => reject(new WalletError('stopped'));
    stoppers.add(stop);
    gate.then(resolve, reject).finally(() => stoppers.delete(stop));
  });
}

/** For tests of screens and rules. It has no word lists, and no network but its node. */
export function createMemoryEngine(
  node = new FakeNode(),
  files = new Map<string, MemoryWallet>(),
): MemoryEngine {
  const linkWallets = new Map<string, MemoryWallet>();
  const access = new Map<string, 'view' | 'full'>();
  const listeners = new Set<(event: EngineEvent) => void>();
  const stoppers = new Set<() => void>();
  const cancellers = new Set<() => void>();
  let network: Parameters<NetworkCalls['setNetwork']>[0] | undefined;

  const emit = (event: EngineEvent) => listeners.forEach((listener) => listener(event));

  function opened(walletId: string): MemoryWallet {
    const wallet = files.get(walletId) ?? linkWallets.get(walletId);
    if (!wallet || !access.has(walletId)) throw new WalletError('walletNotOpen');
    return wallet;
  }

  function unlocked(walletId: string): MemoryWallet {
    const wallet = opened(walletId);
    if (access.get(walletId) !== 'full') throw new WalletError('walletLocked');
    return wallet;
  }

  function create(walletId: string, keys: WalletKeys, home: typeof files): string {
    const address = primaryAddressOf(keys.spendKey, keys.viewKey);
    home.set(walletId, { ...keys, address, height: keys.restoreHeight, seen: [] });
    node.owners.set(address, { primary: address, account: 0, index: 0 });
    access.set(walletId, 'full');
    return address;
  }

  function openWithoutFiles(walletId: string, spendKey: string, restoreHeight: number): void {
    if (linkWallets.has(walletId)) access.set(walletId, 'full');
    else create(walletId, { spendKey, restoreHeight, password: '', syncPassword: '' }, linkWallets);
  }

  function reach(endpoint = network?.node): FakeNode {
    if (!network || network.offline || !endpoint) throw new WalletError('offline');
    node.reach();
    return node;
  }

  async function scan(walletId: string): Promise<void> {
    const wallet = opened(walletId);
    const chainHeight = reach().height;
    if (wallet.height < chainHeight) {
      const height = Math.floor((wallet.height + chainHeight) / 2);
      emit({
        event: 'syncProgress',
        walletId,
        height,
        chainHeight,
        fraction: 0.5,
        secondsLeft: null,
      });
    }
    await unlessStopped(node.scanGate, stoppers);
    if (!access.has(walletId)) return;
    wallet.height = reach().height;
    wallet.seen = node.transactions
      .filter(({ height }) => (height ?? Infinity) >= wallet.restoreHeight)
      .map((transaction) => ({ ...transaction }));
    emit({ event: 'tipFetched', walletId });
    emit({ event: 'walletSynced', walletId, height: wallet.height, blockTime: node.blockTime });
  }

  return {
    ...createMemoryLinkCalls({ unlocked, openWithoutFiles }),
    node,
    files,
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },

    setNetwork: async (setting) => void (network = setting),
    probeNode: async (params) => ({ ...node.status, height: reach(params.node).height }),
    probeBlocks: async (params) => ({ blockTime: reach(params.node).blockTime }),
    httpGet: () => Promise.reject(new WalletError('offline')),
    lookUpTxt: () => Promise.reject(new WalletError('offline')),
    // Nothing in memory reads pictures, or another wallet's files.
    decodeQr: async () => ({ text: null }),
    holdCachePart: async () => {},
    openWalletFile: async () => ({ refusal: 'walletFilePassword' }),
    // Nor can it make or check a signature.
    provePayment: () => Promise.reject(new WalletError('unexpected')),
    checkPayment: () => Promise.reject(new WalletError('unexpected')),
    signMessage: () => Promise.reject(new WalletError('unexpected')),
    verifyMessage: () => Promise.reject(new WalletError('unexpected')),

    outlinePayment: needsRealEngine,
    askSigner: needsRealEngine,
    takeKeyImages: needsRealEngine,
    takeSigned: needsRealEngine,
    readRequest: needsRealEngine,
    answerRequest: needsRealEngine,

    ...nodeKeyMath,
    libraryVersion: async () => MONERO_VERSION,
    seedWordLists: async () => [],
    // Monero's offset needs CryptoNight, so this one only gives each passphrase a key of its own.
    applySeedOffset: async ({ spendKey, passphrase }) => ({
      spendKey: bytesToHex(reduceToKey(keccak_256(utf8ToBytes(spendKey + passphrase)))),
    }),
    createWallet: async ({ walletId, spendKey, ...rest }) =>
      spendKey ? { address: create(walletId, { ...rest, spendKey }, files) } : needsRealEngine(),
    async openWallet({ walletId, syncPassword }) {
      const wallet = files.get(walletId);
      if (wallet?.syncPassword !== syncPassword) throw new WalletError('walletDamaged');
      if (!access.has(walletId)) access.set(walletId, 'view');
      return { height: wallet.height };
    },
    async unlockWallet({ walletId, password }) {
      if (opened(walletId).password !== password) throw new WalletError('walletDamaged');
      access.set(walletId, 'full');
    },
    lockWallets: async () => access.forEach((_level, walletId) => access.set(walletId, 'view')),
    async deleteWallet({ walletId }) {
      access.delete(walletId);
      files.delete(walletId);
      linkWallets.delete(walletId);
    },
    listWallets: async () => [...files.keys()],
    subaddresses: async ({ walletId, account, from, count }) =>
      Array.from({ length: count }, (_, step) =>
        addressOf(node, opened(walletId), account, from + step),
      ),
    readChanges: async ({ walletId, after }) =>
      readMemoryChanges(node, opened(walletId), after, access.get(walletId) === 'full'),
    readRings: async ({ walletId }) => opened(walletId).rings ?? [],
    async addRings({ walletId, rings }) {
      const all = [...rings, ...(opened(walletId).rings ?? [])];
      opened(walletId).rings = [...new Map(all.map((ring) => [ring.keyImage, ring])).values()];
    },

    sync: async ({ walletIds }) => void (await Promise.all(walletIds.map(scan))),
    stopSync: async () => stoppers.forEach((stop) => stop()),
    async rescan({ walletId, height }) {
      Object.assign(unlocked(walletId), { restoreHeight: height, height, seen: [] });
    },

    async quoteFees({ maxFeeRates }) {
      await unlessStopped(reach().buildGate, cancellers);
      return quoteMemoryFees(node, maxFeeRates);
    },
    async buildPayment(order) {
      const wallet = opened(order.walletId);
      await unlessStopped(reach().buildGate, cancellers);
      await Promise.all(order.recipients.map(nodeKeyMath.checkAddress));
      return buildMemoryPayment(node, wallet, order);
    },
    signPayment: async (params) => signMemoryPayment(node, unlocked(params.walletId), params),
    cancelPayments: async () => cancellers.forEach((cancel) => cancel()),
    broadcast: async ({ blob }) => reach().submit(blob),
  };
}

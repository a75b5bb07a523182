import { editTime } from '../../monero/editTime';
import { keysIn } from '../../monero/keys';
import { LOOKAHEAD } from '../../monero/ledger/addressBook';
import { widest } from '../../monero/oldWallet/WalletCache';
import type { Seed, StartCheck } from '../../monero/seed/Seed';
import { WalletError } from '../../monero/WalletError';
import { createNamer } from '../../utils/createNamer';
import { selectIsSigner } from '../network/networkSelectors';
import { requestApproval } from '../security/approval';
import { admitWallet } from '../security/pinSets';
import { inQueue } from '../queues';
import type { AppThunk } from '../types';
import { openWallets, takeStep } from './openWallets';
import { selectAccess, selectWallet, selectWallets, whyNotOpen } from './walletSelectors';
import { foldName, type Wallet, WALLET_NAME_LIMIT } from './Wallet';
import { openSeed, readWalletRecord, sealWalletRecord, writeWalletRecord } from './walletRecord';
import { walletAdded, walletUpdated } from './walletsSlice';

export interface NewWallet {
  name: string;
  seed: Seed;
  restoreHeight: number;
  startCheck: StartCheck;
  lookahead?: Wallet['lookahead'];
}

/**
 * Stores the seed, and only then lists the wallet, as the active one, and builds its files. Needs
 * open keys, so the first PIN comes before it. Rejects with `walletExists`.
 */
export const addWallet =
  ({ name, seed, restoreHeight, startCheck, lookahead }: NewWallet): AppThunk<Promise<Wallet>> =>
  async (dispatch, getState, services) => {
    const { wallet, built } = await inQueue(services, 'wallet records', async () => {
      const { address } = await services.engine.primaryAddress(keysIn(seed));
      const wallets = selectWallets(getState());
      const twin = wallets.find((listed) => listed.address === address);
      if (twin) throw new WalletError('walletExists', { name: twin.name });

      const added: Wallet = {
        id: await services.random.id(),
        name: walletNamer(wallets)(parseWalletName(name)),
        seedType: seed.type,
        address,
        restoreHeight,
        startCheck,
        lookahead,
        addressesUnknown: startCheck === 'restored',
        signsOnly: selectIsSigner(getState()) || undefined,
        // Wallets are listed by this time, whatever the clock has done since the last one.
        createdAt: Math.max(services.clock.now(), (wallets.at(-1)?.createdAt ?? 0) + 1),
      };
      await dispatch(admitWallet(added.id));
      await writeWalletRecord(services, await sealWalletRecord(services, added, seed));
      dispatch(walletAdded(added));
      return { wallet: added, built: dispatch(buildNewWallet(added.id)) };
    });
    await built;
    void dispatch(openWallets());
    return wallet;
  };

const buildNewWallet =
  (walletId: string): AppThunk<Promise<void>> =>
  (dispatch, getState, services) =>
    inQueue(services, 'wallet files', async () => {
      if (getState().security.keysOpen && selectAccess(getState(), walletId) === 'closed') {
        await dispatch(takeStep({ walletId, kind: 'build' }));
      }
    });

/** Has a wallet watch at least this far. If that is further than before, it is scanned anew. */
export const widenLookahead =
  (walletId: string, wanted: Wallet['lookahead']): AppThunk<Promise<void>> =>
  async (dispatch, getState, services) => {
    const before = selectWallet(getState(), walletId)?.lookahead ?? LOOKAHEAD;
    const lookahead = wanted && widest(before, wanted);
    if (
      !lookahead ||
      (lookahead.accounts <= before.accounts && lookahead.indices <= before.indices)
    )
      return;
    const step = { walletId, kind: 'build', lookahead } as const;
    if (!(await inQueue(services, 'wallet files', () => dispatch(takeStep(step))))) {
      throw whyNotOpen(getState(), walletId);
    }
    // Last, so that after a lock or a kill the same import scans anew again.
    await dispatch(updateWallet(walletId, { lookahead }));
  };

/** On disk when it resolves. */
export const updateWallet =
  (
    walletId: string,
    changes: Partial<Omit<Wallet, 'id' | 'seedType' | 'address'>>,
  ): AppThunk<Promise<void>> =>
  (dispatch, _getState, services) =>
    inQueue(services, 'wallet records', async () => {
      const record = await readWalletRecord(services, walletId);
      const wallet = { ...record.wallet, ...changes };
      await writeWalletRecord(services, { ...record, wallet });
      dispatch(walletUpdated(wallet));
    });

export const renameWallet =
  (walletId: string, name: string): AppThunk<Promise<void>> =>
  async (dispatch, getState, { clock }) => {
    const parsed = parseWalletName(name);
    const others = selectWallets(getState()).filter(({ id }) => id !== walletId);
    if (isNameTaken(parsed, others)) throw new WalletError('walletNameTaken');
    const renamedAt = editTime(clock.now(), selectWallet(getState(), walletId)?.renamedAt);
    await dispatch(updateWallet(walletId, { name: parsed, renamedAt }));
  };

/** Asks for the PIN. Null when it was not given. */
export const revealSeed =
  (walletId: string): AppThunk<Promise<Seed | null>> =>
  async (dispatch, _getState, services) =>
    (await dispatch(requestApproval('viewSeed')))
      ? openSeed(services, await readWalletRecord(services, walletId))
      : null;

export function parseWalletName(text: string): string {
  const name = text.replace(/\s+/g, ' ').trim();
  if (name === '' || [...name].length > WALLET_NAME_LIMIT) {
    throw new WalletError('walletNameLength', { limit: WALLET_NAME_LIMIT });
  }
  return name;
}

/** With two wallets of one name, the user could pay from the wrong one, or delete it. */
const isNameTaken = (name: string, others: readonly Wallet[]) =>
  others.some((other) => foldName(other.name) === foldName(name));

/** A new wallet is numbered and not refused, since its seed is already on paper. */
export const walletNamer = (others: readonly Wallet[]) =>
  createNamer(
    others.map(({ name }) => name),
    WALLET_NAME_LIMIT,
    foldName,
  );

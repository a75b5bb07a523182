import { hasCode, toProblem, WalletError } from '../../monero/WalletError';
import type { Services } from '../../services/Services';
import type { AppThunk, RootState } from '../types';
import { selectAccess, selectWallet, selectWalletProblem } from './walletSelectors';
import {
  fileQueueOf,
  openPassword,
  openSeed,
  readWalletRecord,
  type WalletRecord,
} from './walletRecord';
import { walletFailed, walletOpened } from './walletsSlice';

interface Step {
  walletId: string;
  kind: 'open' | 'unlock' | 'build';
}

/**
 * Gives each wallet all the access that the keys allow, the active one first, and builds damaged
 * files anew from the seed. Each step is chosen when its turn comes, so a lock, a switch or a
 * deletion in between is heeded. Never rejects.
 */
export const openWallets = (): AppThunk<Promise<void>> => async (dispatch, getState, services) => {
  const takeNextStep = async () => {
    const step = nextStep(getState());
    if (step) await dispatch(takeStep(step));
    return step !== undefined;
  };
  while (await fileQueueOf(services)(takeNextStep));
};

function nextStep(state: RootState): Step | undefined {
  const { list, activeId } = state.wallets;
  const { keysOpen } = state.security;
  const ids = list.map(({ id }) => id);
  for (const walletId of activeId ? [activeId, ...ids] : ids) {
    const problem = selectWalletProblem(state, walletId);
    const access = selectAccess(state, walletId);
    if (problem?.code === 'walletDamaged' && keysOpen) return { walletId, kind: 'build' };
    if (problem) continue;
    if (access === 'closed') return { walletId, kind: 'open' };
    if (access === 'view' && keysOpen) return { walletId, kind: 'unlock' };
  }
  return undefined;
}

/** The caller holds the file queue. */
export const takeStep =
  ({ walletId, kind }: Step): AppThunk<Promise<void>> =>
  async (dispatch, getState, services) => {
    const { engine } = services;
    const { session } = getState().security;
    const keysKept = () => getState().security.session === session;
    const listed = () => selectWallet(getState(), walletId) !== undefined;
    const checkKeysKept = () => {
      if (!keysKept()) throw new WalletError('walletLocked');
    };

    try {
      const record = await readWalletRecord(services, walletId);
      let height: number | undefined;
      if (kind === 'open') {
        ({ height } = await engine.openWallet({ walletId, syncPassword: record.syncPassword }));
      } else if (kind === 'unlock') {
        const password = await openPassword(services, record);
        checkKeysKept();
        await engine.unlockWallet({ walletId, password });
      } else {
        await buildFiles(services, record, checkKeysKept);
      }
      // The lock may have reached the engine before this step's key did.
      if (kind !== 'open' && !keysKept()) await engine.lockWallets();
      const access = kind !== 'open' && keysKept() ? 'full' : 'view';
      if (listed()) dispatch(walletOpened({ walletId, access, rebuilt: kind === 'build', height }));
    } catch (error) {
      if (!listed() || (hasCode(error, 'walletLocked', 'stopped') && !keysKept())) return;
      // Files that are damaged when new would be built for ever.
      const hopeless = kind === 'build' && hasCode(error, 'walletDamaged');
      const problem = toProblem(hopeless ? new WalletError('storageFailed') : error);
      dispatch(walletFailed({ walletId, problem }));
    }
  };

async function buildFiles(services: Services, record: WalletRecord, checkKeysKept: () => void) {
  const { id: walletId, address, restoreHeight } = record.wallet;
  const password = await openPassword(services, record);
  const { spendKey } = await openSeed(services, record);
  checkKeysKept();
  const built = await services.engine.createWallet({
    walletId,
    spendKey,
    password,
    syncPassword: record.syncPassword,
    restoreHeight,
  });
  if (built.address !== address) {
    await services.engine.deleteWallet({ walletId });
    throw new WalletError('unexpected');
  }
}

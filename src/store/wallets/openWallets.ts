import { keysIn } from '../../monero/keys';
import { sweptCoinsOf } from '../../monero/ledger/sweptCoins';
import { type ErrorCode, hasCode, toProblem, WalletError } from '../../monero/WalletError';
import type { Services } from '../../services/Services';
import { keysOpened } from '../security/securitySlice';
import { inQueue } from '../queues';
import type { AppThunk, RootState, StartListening } from '../types';
import type { Wallet, WalletRecord } from './Wallet';
import { selectAccess, selectWallet, selectWalletProblem } from './walletSelectors';
import { openPassword, openSeed, readWalletRecord } from './walletRecord';
import { walletFailed, walletOpened } from './walletsSlice';

interface Step {
  walletId: string;
  kind: 'open' | 'unlock' | 'build';
  /** For a build, in place of the wallet's own. */
  lookahead?: Wallet['lookahead'];
}

/** Faults that pass by themselves, such as a full disk. */
const PASSING_FAULTS: ErrorCode[] = ['readFailed', 'saveFailed', 'storageFailed'];

export function listenForWallets(startListening: StartListening): void {
  startListening({
    actionCreator: keysOpened,
    effect: (_action, { dispatch }) => dispatch(openWallets()),
  });
}

/**
 * Gives each wallet all the access that the keys allow, the active one first, and builds damaged
 * files anew from the seed. Each step is chosen when its turn comes, so a lock, a switch or a
 * deletion in between is heeded. Never rejects.
 */
export const openWallets =
  ({ retry = false } = {}): AppThunk<Promise<void>> =>
  async (dispatch, getState, services) => {
    const tried = new Set<string>();
    const takeNextStep = async () => {
      const step = nextStep(getState(), (walletId) => retry && !tried.has(walletId));
      if (!step) return false;
      tried.add(step.walletId);
      await dispatch(takeStep(step));
      return true;
    };
    while (await inQueue(services, 'wallet files', takeNextStep));
  };

function nextStep(state: RootState, mayRetry: (walletId: string) => boolean): Step | undefined {
  const { list, activeId } = state.wallets;
  const { keysOpen } = state.security;
  const ids = list.map(({ id }) => id);
  for (const walletId of activeId ? [activeId, ...ids] : ids) {
    const problem = selectWalletProblem(state, walletId);
    const access = selectAccess(state, walletId);
    if (problem?.code === 'walletDamaged' && keysOpen) return { walletId, kind: 'build' };
    if (problem && !(PASSING_FAULTS.includes(problem.code) && mayRetry(walletId))) continue;
    if (access === 'closed') return { walletId, kind: 'open' };
    if (access === 'view' && keysOpen) return { walletId, kind: 'unlock' };
  }
  return undefined;
}

/** The caller holds the file queue. False if the step failed. */
export const takeStep =
  ({ walletId, kind, lookahead }: Step): AppThunk<Promise<boolean>> =>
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
        const { syncPassword, wallet } = record;
        ({ height } = await engine.openWallet({
          walletId,
          syncPassword,
          lookahead: wallet.lookahead,
        }));
      } else if (kind === 'unlock') {
        const password = await openPassword(services, record);
        checkKeysKept();
        await engine.unlockWallet({ walletId, password });
      } else {
        const watched = sweptCoinsOf(getState().ledger.facts[walletId]?.payments ?? []);
        const wallet = { ...record.wallet, ...(lookahead && { lookahead }) };
        await buildFiles(services, { ...record, wallet }, watched, checkKeysKept);
      }
      // The lock may have reached the engine before this step's key did.
      if (kind !== 'open' && !keysKept()) await engine.lockWallets();
      const access = kind !== 'open' && keysKept() ? 'full' : 'view';
      if (listed()) dispatch(walletOpened({ walletId, access, rebuilt: kind === 'build', height }));
      return true;
    } catch (error) {
      if (!listed() || (hasCode(error, 'walletLocked', 'stopped') && !keysKept())) return false;
      // Files that are damaged when new would be built for ever.
      const hopeless = kind === 'build' && hasCode(error, 'walletDamaged');
      const problem = toProblem(hopeless ? new WalletError('unexpected') : error);
      dispatch(walletFailed({ walletId, problem }));
      return false;
    }
  };

async function buildFiles(
  services: Services,
  record: WalletRecord,
  watched: string[],
  checkKeysKept: () => void,
) {
  const { id: walletId, address, restoreHeight, lookahead } = record.wallet;
  const password = await openPassword(services, record);
  const keys = keysIn(await openSeed(services, record));
  checkKeysKept();
  const built = await services.engine.createWallet({
    walletId,
    ...keys,
    password,
    syncPassword: record.syncPassword,
    restoreHeight,
    watched,
    lookahead,
  });
  if (built.address !== address) {
    await services.engine.deleteWallet({ walletId });
    throw new WalletError('unexpected');
  }
}

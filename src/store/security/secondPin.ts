// What the open PIN can do with its second PIN. It is the same under every PIN.
import { WalletError } from '../../monero/WalletError';
import { inQueue } from '../queues';
import type { AppThunk } from '../types';
import { requestApproval, requestPinChoice } from './approval';
import { changeSets, trimInnerSets } from './pinSets';
import { selectOpenSetId, selectSecondSet } from './pinSetsSlice';

/** Asks for the PIN. The function that it gives takes the second PIN, which then opens these wallets. */
export const beginSecondPin = (walletIds: string[]) =>
  requestPinChoice((pin) => async (dispatch, getState, services) => {
    const openId = selectOpenSetId(getState());
    await inQueue(services, 'wallet records', async () => {
      const set = { id: await services.random.id(), walletIds };
      await dispatch(trimInnerSets(() => false));
      try {
        // The set first, so that no kill leaves a PIN that opens nothing.
        await dispatch(changeSets(({ outer }) => ({ outer, inner: [set] })));
        await services.pin.put(set.id, pin, openId);
      } catch (error) {
        await dispatch(trimInnerSets()).catch(() => undefined);
        throw error;
      }
    });
  });

export const beginSecondPinChange = () =>
  requestPinChoice((pin) => async (_dispatch, getState, services) => {
    const second = selectSecondSet(getState());
    if (!second) throw new WalletError('unexpected');
    await services.pin.put(second.id, pin, selectOpenSetId(getState()));
  });

/** Asks for the PIN. */
export const markForSecondPin = (walletId: string, isShown: boolean) =>
  onceApproved(
    isShown
      ? changeSets(({ outer, inner }) => ({
          outer,
          inner: inner.map((set, depth) =>
            depth === 0 ? { ...set, walletIds: [...set.walletIds, walletId] } : set,
          ),
        }))
      : trimInnerSets((id) => id !== walletId),
  );

/** Asks for the PIN. The wallets stay, and the contacts that were added under the second PIN go. */
export const removeSecondPin = () => onceApproved(trimInnerSets(() => false));

const onceApproved =
  (change: AppThunk<Promise<void>>): AppThunk<Promise<void>> =>
  async (dispatch, _getState, services) => {
    if (!(await dispatch(requestApproval('changeSecurity')))) return;
    await inQueue(services, 'wallet records', () => dispatch(change));
  };

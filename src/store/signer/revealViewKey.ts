import { viewKeyIn } from '../../monero/keys';
import { requestApproval } from '../security/approval';
import type { AppThunk } from '../types';
import { openSeed, readWalletRecord } from '../wallets/walletRecord';

/** Asks for the PIN. Null when it was not given. The caller keeps it out of the store. */
export const revealViewKey =
  (walletId: string): AppThunk<Promise<string | null>> =>
  async (dispatch, _getState, services) =>
    (await dispatch(requestApproval('reveal')))
      ? viewKeyIn(await openSeed(services, await readWalletRecord(services, walletId)))
      : null;

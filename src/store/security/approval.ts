import { WalletError } from '../../monero/WalletError';
import { perStore } from '../perStore';
import type { AppThunk } from '../types';
import { approvalChanged, type ApprovalReason } from './securitySlice';

export const approvalOf = perStore(() => ({
  answer: null as ((approved: boolean) => void) | null,
}));

/**
 * Asks for the PIN or biometrics afresh. False when the user declines, when the keys are or get
 * dropped, and when another request is waiting, so that a double tap is approved once.
 */
export const requestApproval =
  (reason: ApprovalReason): AppThunk<Promise<boolean>> =>
  async (dispatch, getState, services) => {
    const approval = approvalOf(services);
    if (approval.answer || !getState().security.keysOpen) return false;
    return new Promise((resolve) => {
      approval.answer = (approved) => {
        approval.answer = null;
        dispatch(approvalChanged(null));
        resolve(approved);
      };
      dispatch(approvalChanged(reason));
    });
  };

/** For a setting that protects less than before. It asks once there is a wallet to protect. */
export const approveWeakening = (): AppThunk<Promise<boolean>> => async (dispatch, getState) =>
  getState().wallets.list.length === 0 || dispatch(requestApproval('changeSecurity'));

/** Asks for the present PIN. The function that it gives works once, and only until the keys are dropped. */
export const requestPinChoice =
  (
    keep: (newPin: string) => AppThunk<Promise<void>>,
  ): AppThunk<Promise<((newPin: string) => Promise<void>) | null>> =>
  async (dispatch, getState) => {
    if (!(await dispatch(requestApproval('changeSecurity')))) return null;
    let approvedIn: number | null = getState().security.session;
    return async (newPin) => {
      if (approvedIn !== getState().security.session) throw new WalletError('walletLocked');
      await dispatch(keep(newPin));
      approvedIn = null;
    };
  };

export const declineApproval = (): AppThunk => (_dispatch, _getState, services) =>
  approvalOf(services).answer?.(false);

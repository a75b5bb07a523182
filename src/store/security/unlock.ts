import { hasCode, toProblem } from '../../monero/WalletError';
import type { PinVerdict } from '../../services/pin/PinGuard';
import { enterSet } from '../openSet';
import type { AppThunk } from '../types';
import { approvalOf } from './approval';
import { openKeys } from './keys';
import { noticeLeaving, promptBiometrics } from './leaving';
import { selectOpenSetId } from './pinSetsSlice';
import { enrolmentChanged, storageRefused } from './securitySlice';
import { selectBiometricsAccepted } from './securitySelectors';

/** A right PIN answers the approval that is waiting, or else unlocks its set of wallets. */
export const submitPin =
  (pin: string): AppThunk<Promise<PinVerdict>> =>
  async (dispatch, getState, services) => {
    const admit = dispatch(prepareAdmission());
    // No PIN approves for another's set.
    const only = getState().security.locked ? undefined : selectOpenSetId(getState());
    const verdict = await dispatch(reportingLostKeys(services.pin.check(pin, { only })));
    if (verdict.right) await admit(verdict.setId);
    return verdict;
  };

/** Milliseconds until a PIN is looked at again. */
export const readPinWait = (): AppThunk<Promise<number>> => (dispatch, _getState, services) =>
  dispatch(reportingLostKeys(services.pin.waitLeft()));

/** Does what the innermost set's PIN does, where biometrics are accepted. */
export const submitBiometrics =
  (prompt: string): AppThunk<Promise<void>> =>
  async (dispatch, getState, { biometrics }) => {
    if (!selectBiometricsAccepted(getState()) || getState().security.errands > 0) return;
    const admit = dispatch(prepareAdmission());
    const answer = await dispatch(promptBiometrics(() => biometrics.check(prompt)));
    if (answer === 'approved')
      return admit().catch((error) => void dispatch(storageRefused(toProblem(error))));
    dispatch(noticeLeaving());
    if (answer === 'changed') dispatch(enrolmentChanged());
  };

/** Binds a proof to the question that was on screen when it was given, and to no later one. */
const prepareAdmission =
  (): AppThunk<(setId?: string) => Promise<void>> => (dispatch, getState, services) => {
    const approval = approvalOf(services);
    const { answer } = approval;
    const wasLocked = getState().security.locked;
    return async (setId) => {
      if (answer && approval.answer === answer) answer(true);
      if (!wasLocked) return;
      await dispatch(enterSet(setId));
      await dispatch(openKeys());
    };
  };

const reportingLostKeys =
  <Result>(call: Promise<Result>): AppThunk<Promise<Result>> =>
  (dispatch) =>
    call.catch((error: unknown) => {
      if (hasCode(error, 'keysLost', 'storageTooNew')) dispatch(storageRefused(toProblem(error)));
      throw error;
    });

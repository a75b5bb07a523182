import type { UnknownAction } from '@reduxjs/toolkit';
import { useState } from 'react';

import { toProblem, type Problem } from '../../monero/WalletError';
import { changeAndSave } from '../../store/network/editNetwork';
import { useAppDispatch } from '../store';

/** Unlike `useAction`, it drops no tap while a save is under way: each change counts at once. */
export function useSavedChange() {
  const dispatch = useAppDispatch();
  const [problem, setProblem] = useState<Problem>();

  function change(action: UnknownAction): void {
    setProblem(undefined);
    dispatch(changeAndSave(action)).catch((error: unknown) => setProblem(toProblem(error)));
  }
  return { change, problem };
}

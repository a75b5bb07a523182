import { useState } from 'react';
import { toProblem, type Problem } from '../monero/WalletError';
import { selectChainHeight } from '../store/sync/syncSelectors';
import { useAppSelector } from './store';

export type RestorePointState = ReturnType<typeof useRestorePoint>;

/** A typed height or date. `read` gives its height, or throws the reason why it has none. */
export function useRestorePoint(read: (text: string) => number) {
  const [text, setText] = useState('');
  // A new tip can make a refused height valid.
  useAppSelector(selectChainHeight);

  let height: number | undefined;
  let problem: Problem | undefined;
  try {
    height = read(text);
  } catch (error) {
    problem = toProblem(error);
  }
  return { text, setText, height, problem };
}

import { useCallback, useRef, useState } from 'react';
import { type Problem, toProblem } from '../monero/WalletError';

/** Runs one piece of work at a time, and keeps its failure for the screen to show. */
export function useAction() {
  const isRunning = useRef(false);
  const [busy, setBusy] = useState(false);
  const [problem, setProblem] = useState<Problem>();

  async function run(work: () => Promise<unknown>): Promise<void> {
    if (isRunning.current) return;
    isRunning.current = true;
    setBusy(true);
    setProblem(undefined);
    try {
      await work();
    } catch (error) {
      setProblem(toProblem(error));
    } finally {
      isRunning.current = false;
      setBusy(false);
    }
  }

  return { run, busy, problem, isRunning: useCallback(() => isRunning.current, []) };
}

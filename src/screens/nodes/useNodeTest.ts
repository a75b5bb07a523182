import { useState } from 'react';

import { toProblem, type Problem } from '../../monero/WalletError';
import type { NodeStatus } from '../../services/engine/networkCalls';
import { testNode } from '../../store/sync/checkNode';
import { changeAndSave } from '../../store/network/editNetwork';
import { fingerprintAccepted } from '../../store/network/networkSlice';
import type { NodeEntry } from '../../store/network/NodeEntry';
import { useAppDispatch } from '../../hooks/store';

interface Outcome {
  tested: string;
  status?: NodeStatus;
  problem?: Problem;
}

/** A result belongs to the address and login that were tested, and goes when they are edited. */
export function useNodeTest(node: NodeEntry | undefined) {
  const dispatch = useAppDispatch();
  const [outcome, setOutcome] = useState<Outcome>();
  const tested = JSON.stringify(node);
  const current = outcome?.tested === tested ? outcome : undefined;

  async function test(fingerprint?: string): Promise<void> {
    if (!node) return;
    const finish = (result: Omit<Outcome, 'tested'>) =>
      setOutcome((latest) => (latest?.tested === tested ? { tested, ...result } : latest));
    setOutcome({ tested });
    try {
      if (fingerprint)
        await dispatch(changeAndSave(fingerprintAccepted({ url: node.url, fingerprint })));
      finish({ status: await dispatch(testNode(node)) });
    } catch (error) {
      finish({ problem: toProblem(error) });
    }
  }

  const { status, problem } = current ?? {};
  return { test, status, problem, busy: !!current && !status && !problem };
}

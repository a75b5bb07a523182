import { memo } from 'react';
import { useAppSelector } from '../../hooks/store';
import { useFormat } from '../../hooks/useFormat';
import { selectWalletSync } from '../../store/sync/syncSelectors';
import { selectWalletProblem } from '../../store/wallets/walletSelectors';
import { LongScanNotice } from '../LongScanNotice/LongScanNotice';
import { NodeBanner } from '../NodeBanner/NodeBanner';
import { Notice } from '../Notice/Notice';

/** What keeps a wallet from being up to date: the node, or its own files. */
export const WalletNotices = memo(function WalletNotices({ walletId }: { walletId: string }) {
  const format = useFormat();
  const problem = useAppSelector(
    (state) => selectWalletProblem(state, walletId) ?? selectWalletSync(state, walletId)?.problem,
  );
  return (
    <>
      <NodeBanner walletId={walletId} />
      <LongScanNotice walletId={walletId} />
      {problem && <Notice tone="danger" message={format.problem(problem)} />}
    </>
  );
});

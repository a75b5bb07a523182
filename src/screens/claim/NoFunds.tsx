import { useTranslation } from 'react-i18next';

import { useAppDispatch } from '../../hooks/store';
import { useAction } from '../../hooks/useAction';
import { useFormat } from '../../hooks/useFormat';
import type { Problem } from '../../monero/WalletError';
import { checkClaim, closeClaim } from '../../store/links/claimLink';
import { Button } from '../../components/Button/Button';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { ProblemNotice } from '../../components/ProblemNotice/ProblemNotice';
import { Screen } from '../../components/Screen/Screen';
import type { ClaimFrame } from './ClaimFrame';

export function NoFunds({ frame, problem }: { frame: ClaimFrame; problem: Problem }) {
  const { t } = useTranslation();
  const format = useFormat();
  const dispatch = useAppDispatch();
  const retry = useAction();

  if (['linkUsed', 'linkUsedByYou', 'linkInvalid'].includes(problem.code)) {
    const another = <Button label={t('claim.another')} onPress={() => dispatch(closeClaim())} />;
    return (
      <Screen {...frame} footer={another}>
        <EmptyState icon="link" title={t('claim.nothing')} message={format.problem(problem)} />
      </Screen>
    );
  }
  return (
    <Screen
      {...frame}
      footer={
        <Button
          label={t('common.retry')}
          busy={retry.busy}
          onPress={() => retry.run(() => dispatch(checkClaim()))}
        />
      }
    >
      {problem.code === 'linkNotReady' ? (
        <EmptyState icon="link" title={t('claim.onItsWay')} message={format.problem(problem)} />
      ) : (
        <ProblemNotice problem={problem} />
      )}
    </Screen>
  );
}

import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ROUTES } from '../../constants/routes';
import { useFormat } from '../../hooks/useFormat';
import type { Problem } from '../../monero/WalletError';
import { Notice, type NoticeAction } from '../Notice/Notice';

/** After a fork, another node that works would be one on the chain that has died. */
const NODE_FAULT =
  /^(node(?!NewerFork)|feeTooHigh|onionNeedsTor|notLoopback|badEndpoint|offline|needsConnection)/;
const SEE_HISTORY = /^(paymentUnsettled|paymentWentThrough)$/;

interface ProblemNoticeProps {
  problem: Problem;
  otherAction?: NoticeAction;
}

/** A failure's sentence, with a way to the screen that mends it where there is one. */
export function ProblemNotice({ problem, otherAction }: ProblemNoticeProps) {
  const { t } = useTranslation();
  const format = useFormat();

  function action() {
    if (NODE_FAULT.test(problem.code))
      return { label: t('common.switchNode'), onPress: () => router.navigate(ROUTES.nodes) };
    if (problem.code.startsWith('proxy'))
      return { label: t('tor.open'), onPress: () => router.navigate(ROUTES.tor) };
    if (problem.code === 'fundsReserved') {
      const params = { txid: problem.details?.txid };
      return {
        label: t('transaction.show'),
        onPress: () => router.navigate({ pathname: ROUTES.transaction, params }),
      };
    }
    if (SEE_HISTORY.test(problem.code))
      return { label: t('history.title'), onPress: () => router.navigate(ROUTES.history) };
    return undefined;
  }

  return (
    <Notice
      tone="danger"
      message={format.problem(problem)}
      action={action()}
      otherAction={otherAction}
    />
  );
}

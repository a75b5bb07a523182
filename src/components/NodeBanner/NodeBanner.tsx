import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ROUTES } from '../../constants/routes';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { selectIsNetworkAllowed, selectNodeProblem } from '../../store/network/networkSelectors';
import { networkAllowed } from '../../store/network/networkSlice';
import { Button } from '../Button/Button';
import { Notice } from '../Notice/Notice';
import { ProblemNotice } from '../ProblemNotice/ProblemNotice';
import { OtherChainNotice } from './OtherChainNotice';

/** What keeps a wallet from the chain, with the way to mend it. Draws nothing while all is well. */
export function NodeBanner({ walletId }: { walletId: string }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const allowed = useAppSelector(selectIsNetworkAllowed);
  const problem = useAppSelector((state) => selectNodeProblem(state, walletId));

  if (allowed) {
    if (problem?.code === 'nodeBehind' || problem?.code === 'nodeOtherChain') {
      return <OtherChainNotice problem={problem} />;
    }
    return problem && <ProblemNotice problem={problem} />;
  }

  // A wallet with no leave to connect: its settings were lost, and Tor may have been among them.
  return (
    <Notice
      tone="warning"
      icon="offline"
      message={t('nodes.notConnected')}
      action={{ label: t('nodes.review'), onPress: () => router.navigate(ROUTES.nodes) }}
    >
      <Button compact label={t('nodes.connect')} onPress={() => dispatch(networkAllowed())} />
    </Notice>
  );
}

import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ROUTES } from '../../constants/routes';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { useFormat } from '../../hooks/useFormat';
import { selectIsNetworkAllowed, selectNodeProblem } from '../../store/network/networkSelectors';
import { networkAllowed } from '../../store/network/networkSlice';
import { Button } from '../Button/Button';
import { Notice } from '../Notice/Notice';

/** What keeps the app from the chain, with the way to mend it. Draws nothing while all is well. */
export function NodeBanner() {
  const { t } = useTranslation();
  const format = useFormat();
  const dispatch = useAppDispatch();
  const allowed = useAppSelector(selectIsNetworkAllowed);
  const problem = useAppSelector(selectNodeProblem);
  const open = (label: string, route: 'nodes' | 'tor') => ({
    label,
    onPress: () => router.navigate(ROUTES[route]),
  });

  // A wallet with no leave to connect: its settings were lost, and Tor may have been among them.
  if (!allowed) {
    return (
      <Notice
        tone="warning"
        icon="offline"
        message={t('nodes.notConnected')}
        action={open(t('nodes.review'), 'nodes')}
      >
        <Button compact label={t('nodes.connect')} onPress={() => dispatch(networkAllowed())} />
      </Notice>
    );
  }
  if (!problem) return null;

  const action = problem.code.startsWith('proxy')
    ? open(t('tor.open'), 'tor')
    : open(t('common.switchNode'), 'nodes');
  return <Notice tone="danger" icon="offline" message={format.problem(problem)} action={action} />;
}

import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ROUTES } from '../../constants/routes';
import { useAppDispatch } from '../../hooks/store';
import { networkAllowed } from '../../store/network/networkSlice';
import { Button } from '../../components/Button/Button';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { Screen } from '../../components/Screen/Screen';
import type { ClaimFrame } from './ClaimFrame';

/** No node is asked yet, so that Tor can still be turned on from the first screen. */
export function NeedsWallet({ frame }: { frame: ClaimFrame }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();

  const goTo = (route: (typeof ROUTES)['createWallet' | 'restoreWallet']) => () => {
    dispatch(networkAllowed());
    router.replace(route);
  };

  return (
    <Screen
      {...frame}
      footer={
        <>
          <Button label={t('claim.createWallet')} onPress={goTo(ROUTES.createWallet)} />
          <Button
            variant="secondary"
            label={t('claim.restoreWallet')}
            onPress={goTo(ROUTES.restoreWallet)}
          />
        </>
      }
    >
      <EmptyState
        icon="link"
        title={t('claim.needsWalletTitle')}
        message={t('claim.needsWallet')}
      />
    </Screen>
  );
}

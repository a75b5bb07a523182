import { Redirect, router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ROUTES } from '../../constants/routes';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { networkAllowed } from '../../store/network/networkSlice';
import { selectHasWallets } from '../../store/wallets/walletSelectors';
import { Button } from '../../components/Button/Button';
import { GradientScreen } from './GradientScreen';
import { Inline } from '../../components/Layout/Layout';

export function Welcome() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const hasWallets = useAppSelector(selectHasWallets);
  if (hasWallets) return <Redirect href={ROUTES.home} />;

  // Until then the user can still turn Tor on before any node has seen this phone.
  const goOn = (route: string) => () => {
    dispatch(networkAllowed());
    router.navigate(route);
  };

  return (
    <GradientScreen art="wallet" title={t('welcome.title')} message={t('welcome.message')}>
      <Button
        variant="dark"
        icon="wallet"
        label={t('welcome.create')}
        onPress={goOn(ROUTES.createWallet)}
      />
      <Button
        variant="onGradient"
        label={t('welcome.restore')}
        onPress={goOn(ROUTES.restoreWallet)}
      />
      <Inline $justify="center" $wrap>
        <Button
          compact
          variant="onGradient"
          icon="link"
          label={t('claim.entry')}
          onPress={goOn(ROUTES.claim)}
        />
        <Button
          compact
          variant="onGradient"
          icon="node"
          label={t('welcome.network')}
          onPress={() => router.navigate(ROUTES.nodes)}
        />
      </Inline>
    </GradientScreen>
  );
}

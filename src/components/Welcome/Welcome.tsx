import { Redirect, router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ROUTES } from '../../constants/routes';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { networkAllowed } from '../../store/network/networkSlice';
import { selectHasWallets } from '../../store/wallets/walletSelectors';
import { Button } from '../Button/Button';
import { CardGroup } from '../Card/Card';
import { GradientScreen } from '../GradientScreen/GradientScreen';
import { Inline } from '../Layout/Layout';
import { Row } from '../Row/Row';
import { Sheet } from '../Sheet/Sheet';
import { Text } from '../Text/Text';

export function Welcome() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const hasWallets = useAppSelector(selectHasWallets);
  const [choosingNetwork, setChoosingNetwork] = useState(false);
  if (hasWallets) return <Redirect href={ROUTES.home} />;

  // Until then the user can still turn Tor on before any node has seen this phone.
  const goOn = (route: string) => () => {
    dispatch(networkAllowed());
    router.navigate(route);
  };
  const openSetting = (route: string) => () => {
    setChoosingNetwork(false);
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
          label={t('welcome.claim')}
          onPress={goOn(ROUTES.claim)}
        />
        <Button
          compact
          variant="onGradient"
          icon="node"
          label={t('welcome.network')}
          onPress={() => setChoosingNetwork(true)}
        />
      </Inline>
      <Sheet
        open={choosingNetwork}
        title={t('welcome.network')}
        onClose={() => setChoosingNetwork(false)}
      >
        <Text color="muted">{t('welcome.networkNote')}</Text>
        <CardGroup>
          <Row
            compact
            chevron
            icon="node"
            title={t('welcome.nodes')}
            onPress={openSetting(ROUTES.nodes)}
          />
          <Row
            compact
            chevron
            icon="tor"
            title={t('welcome.tor')}
            onPress={openSetting(ROUTES.tor)}
          />
        </CardGroup>
      </Sheet>
    </GradientScreen>
  );
}

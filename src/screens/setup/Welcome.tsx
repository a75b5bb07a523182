import { Redirect, router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ROUTES } from '../../constants/routes';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { selectIsSigner } from '../../store/network/networkSelectors';
import { networkAllowed, signerChosen } from '../../store/network/networkSlice';
import { selectHasWallets } from '../../store/wallets/walletSelectors';
import { Button } from '../../components/Button/Button';
import { GradientScreen } from './GradientScreen';
import { ConfirmDialog } from '../../components/ConfirmDialog/ConfirmDialog';
import { IconButton } from '../../components/IconButton/IconButton';
import { Inline } from '../../components/Layout/Layout';

export function Welcome() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const hasWallets = useAppSelector(selectHasWallets);
  const isSigner = useAppSelector(selectIsSigner);
  const [isAsking, setIsAsking] = useState(false);
  if (hasWallets) return <Redirect href={ROUTES.home} />;

  // Until then the user can still turn Tor on before any node has seen this phone.
  const goOn = (route: string) => () => {
    if (!isSigner) dispatch(networkAllowed());
    router.navigate(route);
  };

  return (
    <GradientScreen
      art={isSigner ? 'shield' : 'wallet'}
      title={t(isSigner ? 'signer.title' : 'welcome.title')}
      message={t(isSigner ? 'signer.welcome' : 'welcome.message')}
      action={
        !isSigner && (
          <IconButton
            icon="offline"
            color="onFill"
            label={t('signer.title')}
            onPress={() => setIsAsking(true)}
          />
        )
      }
    >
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
      {isSigner ? (
        <Button
          compact
          variant="onGradient"
          label={t('signer.undo')}
          onPress={() => dispatch(signerChosen(false))}
        />
      ) : (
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
      )}
      <ConfirmDialog
        open={isAsking}
        title={t('signer.setUpTitle')}
        message={t('signer.setUp')}
        confirmLabel={t('common.continue')}
        onConfirm={() => {
          setIsAsking(false);
          dispatch(signerChosen(true));
        }}
        onCancel={() => setIsAsking(false)}
      />
    </GradientScreen>
  );
}

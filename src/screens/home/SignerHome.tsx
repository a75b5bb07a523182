import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button/Button';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { Screen } from '../../components/Screen/Screen';
import { ROUTES } from '../../constants/routes';
import { HomeHeader } from './HomeHeader';
import { UnreadableWallets } from './UnreadableWallets';

/** A signer has no node, and so no balance and no history. */
export function SignerHome({ name }: { name: string }) {
  const { t } = useTranslation();
  return (
    <Screen
      header={<HomeHeader name={name} scanRoute={ROUTES.answerRequest} />}
      footer={
        <>
          <Button
            icon="scan"
            label={t('signer.scanRequest')}
            onPress={() => router.navigate(ROUTES.answerRequest)}
          />
          <Button
            variant="secondary"
            icon="eye"
            label={t('signer.watchCode')}
            onPress={() => router.navigate(ROUTES.watchCode)}
          />
        </>
      }
    >
      <UnreadableWallets />
      <EmptyState icon="offline" title={t('signer.title')} message={t('signer.home')} />
    </Screen>
  );
}

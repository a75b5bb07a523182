import { useTranslation } from 'react-i18next';
import { revealSeed } from '../../../store/wallets/manageWallets';
import { SecretScreen } from '../../../components/SecretScreen/SecretScreen';
import { SeedDetails } from '../../../components/SeedDetails/SeedDetails';
import { Reveal } from './Reveal';
import { SecretForms } from './SecretForms';

export function ViewSeed() {
  const { t } = useTranslation();
  return (
    <Reveal
      ask={revealSeed}
      title={t('viewSeed.title')}
      message={t('viewSeed.message')}
      action={t('viewSeed.show')}
    >
      {(seed, { address, restoreHeight }) => (
        <>
          <SecretScreen>{seed.spendKey !== undefined && <SecretForms seed={seed} />}</SecretScreen>
          <SeedDetails seed={seed} address={address} restoreHeight={restoreHeight} />
        </>
      )}
    </Reveal>
  );
}

import { useTranslation } from 'react-i18next';
import { useBackButton } from '../../../hooks/useBackButton';
import { isUnchecked } from '../../../monero/seed/readPhrase';
import type { RestoredDraft } from '../../../store/restore/draftWallet';
import { Button } from '../../../components/Button/Button';
import { DownloadEstimate } from '../../../components/DownloadEstimate/DownloadEstimate';
import { Notice } from '../../../components/Notice/Notice';
import { Screen } from '../../../components/Screen/Screen';
import { SeedDetails } from '../../../components/SeedDetails/SeedDetails';
import { Text } from '../../../components/Text/Text';
import { WalletNameField } from '../WalletNameField';

interface AddressCheckProps {
  draft: RestoredDraft;
  name: string;
  onNameChange: (name: string) => void;
  onConfirm: () => void;
  onBack: () => void;
}

/** The 25-word checksum misses one wrong word in 26, and nothing checks a passphrase. */
export function AddressCheck({ draft, name, onNameChange, onConfirm, onBack }: AddressCheckProps) {
  const { t } = useTranslation();
  useBackButton(onBack);
  return (
    <Screen
      title={t('restore.checkTitle')}
      onLeave={onBack}
      footer={
        <>
          <Button label={t('restore.confirm')} onPress={onConfirm} />
          <Button variant="text" label={t('restore.edit')} onPress={onBack} />
        </>
      }
    >
      <Text color="muted">{t('restore.checkMessage')}</Text>
      {isUnchecked(draft.seed) && <Notice tone="warning" message={t('restore.unchecked')} />}
      <SeedDetails seed={draft.seed} address={draft.address} restoreHeight={draft.restoreHeight} />
      <DownloadEstimate fromHeight={draft.restoreHeight} />
      <WalletNameField value={name} onChangeText={onNameChange} />
    </Screen>
  );
}

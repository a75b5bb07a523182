import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../../hooks/store';
import { useBackButton } from '../../../hooks/useBackButton';
import { isUnchecked } from '../../../monero/seed/readPhrase';
import type { RestoredDraft } from '../../../store/restore/draftWallet';
import { selectWalletAt } from '../../../store/wallets/walletSelectors';
import { Button } from '../../../components/Button/Button';
import { DownloadEstimate } from '../../../components/DownloadEstimate/DownloadEstimate';
import { Notice } from '../../../components/Notice/Notice';
import { Screen } from '../../../components/Screen/Screen';
import { SeedDetails } from '../../../components/SeedDetails/SeedDetails';
import { Text } from '../../../components/Text/Text';
import { WalletNameField } from '../WalletNameField';
import { CacheDetails } from './CacheDetails';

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
  const twin = useAppSelector((state) => selectWalletAt(state, draft.address));
  const hasWords = draft.seed.words.length > 0 && !draft.cache;
  useBackButton(onBack);
  return (
    <Screen
      title={t('restore.checkTitle')}
      onLeave={onBack}
      footer={
        <>
          <Button label={t('restore.confirm')} onPress={onConfirm} />
          <Button
            variant="text"
            label={t(hasWords ? 'restore.edit' : 'common.edit')}
            onPress={onBack}
          />
        </>
      }
    >
      <Text color="muted">{t(hasWords ? 'restore.checkMessage' : 'restore.checkKeys')}</Text>
      {twin && <Notice message={t('restore.alreadyHere', { name: twin.name })} />}
      {!draft.seed.spendKey && <Notice message={t('signer.watchOnlyNotice')} />}
      {isUnchecked(draft.seed) && <Notice tone="warning" message={t('restore.unchecked')} />}
      <SeedDetails
        seed={draft.seed}
        address={draft.address}
        restoreHeight={(twin ?? draft).restoreHeight}
      />
      {draft.cache && <CacheDetails cache={draft.cache} />}
      {!twin && (
        <>
          <DownloadEstimate fromHeight={draft.restoreHeight} />
          <WalletNameField value={name} onChangeText={onNameChange} />
        </>
      )}
    </Screen>
  );
}

import { useTranslation } from 'react-i18next';
import { useBackButton } from '../../../hooks/useBackButton';
import { QrCamera } from '../../../components/QrCamera/QrCamera';
import { Screen } from '../../../components/Screen/Screen';
import { SecretScreen } from '../../../components/SecretScreen/SecretScreen';

interface ScanWalletProps {
  /** Throws for a code that is no wallet's. */
  onText: (text: string) => void;
  onClose: () => void;
}

/** The viewfinder shows the code, which is the seed. */
export function ScanWallet({ onText, onClose }: ScanWalletProps) {
  const { t } = useTranslation();
  useBackButton(onClose);
  const take = (text: string) => {
    onText(text);
    onClose();
  };
  return (
    <Screen title={t('scan.title')} leave="close" onLeave={onClose}>
      <SecretScreen>
        <QrCamera hint={t('restore.scanHint')} onText={take} />
      </SecretScreen>
    </Screen>
  );
}

import { useTranslation } from 'react-i18next';
import { useOpenLink } from '../../hooks/useOpenLink';
import { goBack } from '../../utils/goBack';
import { QrCamera } from '../../components/QrCamera/QrCamera';
import { Screen } from '../../components/Screen/Screen';

export function ScanScreen() {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  return (
    <Screen title={t('scan.title')} leave="close">
      <QrCamera hint={t('scan.hint')} onText={(text) => openLink(text, goBack)} />
    </Screen>
  );
}

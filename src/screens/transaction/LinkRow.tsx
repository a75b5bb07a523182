import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Row } from '../../components/Row/Row';
import { ROUTES } from '../../constants/routes';
import { useAppSelector } from '../../hooks/store';
import { useLinkState } from '../../hooks/useLinkState';
import { selectLinkOfRow } from '../../store/links/linkSelectors';

export function LinkRow({ walletId, txid }: { walletId: string; txid: string }) {
  const { t } = useTranslation();
  const stateOf = useLinkState();
  const link = useAppSelector((state) => selectLinkOfRow(state, walletId, txid));
  if (!link) return null;
  return (
    <Row
      chevron
      icon="link"
      title={t('links.show')}
      caption={stateOf(link)}
      onPress={() => router.push({ pathname: ROUTES.links, params: { txid: link.txid } })}
    />
  );
}

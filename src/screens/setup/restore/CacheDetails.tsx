import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../hooks/useFormat';
import { subaddressesIn, type WalletCache } from '../../../monero/oldWallet/WalletCache';
import { Detail, DetailList } from '../../../components/DetailList/DetailList';
import { Section } from '../../../components/Section/Section';

export function CacheDetails({ cache }: { cache: WalletCache }) {
  const { t } = useTranslation();
  const format = useFormat();
  const counts = {
    'restore.memos': cache.notes.filter(([, text]) => text.trim()).length,
    'restore.labels': subaddressesIn(cache).filter(({ label }) => label).length,
    'contacts.title': cache.contacts.length,
    'restore.transactionKeys': cache.transactionKeys.length,
  };
  return (
    <Section title={t('restore.inCache')}>
      <DetailList>
        {(Object.keys(counts) as (keyof typeof counts)[]).map((label) => (
          <Detail key={label} label={t(label)} value={format.integer(counts[label])} />
        ))}
      </DetailList>
    </Section>
  );
}

import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ROUTES } from '../../constants/routes';
import { useAppSelector } from '../../hooks/store';
import { selectRecentRows } from '../../store/ledger/ledgerSelectors';
import { Button } from '../../components/Button/Button';
import { Section } from '../../components/Section/Section';
import { NoTransactions } from '../../components/TransactionRow/NoTransactions';
import { TransactionRow } from '../../components/TransactionRow/TransactionRow';

export function RecentActivity({ walletId }: { walletId: string }) {
  const { t } = useTranslation();
  const rows = useAppSelector((state) => selectRecentRows(state, walletId));
  return (
    <Section
      title={t('home.recent')}
      action={
        <Button
          compact
          variant="text"
          label={t('history.title')}
          onPress={() => router.navigate(ROUTES.history)}
        />
      }
    >
      {rows?.map((row) => (
        <TransactionRow key={row.txid} walletId={walletId} row={row} />
      ))}
      {!rows?.length && <NoTransactions walletId={walletId} isLoading={!rows} />}
    </Section>
  );
}

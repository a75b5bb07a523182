import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { useTheme } from 'styled-components/native';
import { ROUTES } from '../../constants/routes';
import { useAppSelector } from '../../hooks/store';
import { useActiveWallet } from '../../hooks/useActiveWallet';
import { useFormat } from '../../hooks/useFormat';
import { useHistorySearch } from './useHistorySearch';
import { MAX_REQUEST_LENGTH } from '../../monero/uri';
import type { HistoryFilter } from '../../store/history/filterHistory';
import { selectIsSynced } from '../../store/sync/syncSelectors';
import { Chips } from '../../components/Chips/Chips';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { IconButton } from '../../components/IconButton/IconButton';
import { Column } from '../../components/Layout/Layout';
import { Notice } from '../../components/Notice/Notice';
import { Screen } from '../../components/Screen/Screen';
import { SyncBar } from '../../components/SyncBar/SyncBar';
import { TextField } from '../../components/TextField/TextField';
import { NoTransactions } from '../../components/TransactionRow/NoTransactions';
import { TransactionRow } from '../../components/TransactionRow/TransactionRow';

const DIRECTIONS = ['all', 'in', 'out'] as const;

export function HistoryScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const { space } = useTheme();
  const walletId = useActiveWallet().id;
  const isSynced = useAppSelector((state) => selectIsSynced(state, walletId));
  const [text, setText] = useState('');
  const [direction, setDirection] = useState<HistoryFilter['direction']>('all');
  const { matches, hasHistory, problem, showMore, expectSearch } = useHistorySearch(walletId, {
    text,
    direction,
  });

  function renderEmpty() {
    if (problem) return <Notice tone="danger" message={format.problem(problem)} />;
    if (!hasHistory || !matches) return <NoTransactions walletId={walletId} isLoading={!matches} />;
    return (
      <EmptyState icon="search" title={t('history.noMatchTitle')} message={t('history.noMatch')} />
    );
  }

  return (
    <Screen
      title={t('history.title')}
      scroll={false}
      action={
        <IconButton
          icon="document"
          label={t('statement.title')}
          onPress={() => router.navigate(ROUTES.statement)}
        />
      }
    >
      <FlatList
        testID="history"
        data={matches}
        keyExtractor={({ txid }) => txid}
        renderItem={({ item }) => <TransactionRow walletId={walletId} row={item} />}
        keyboardShouldPersistTaps="handled"
        showsVerticalScrollIndicator={false}
        windowSize={7}
        onEndReached={showMore}
        contentContainerStyle={{ gap: space.sm, paddingBottom: space.md }}
        ListEmptyComponent={renderEmpty()}
        ListHeaderComponent={
          <Column $gap="sm" style={{ marginBottom: space.sm }}>
            <TextField
              hideLabel
              icon="search"
              label={t('history.search')}
              placeholder={t('history.searchHint')}
              enterKeyHint="search"
              maxLength={MAX_REQUEST_LENGTH}
              value={text}
              onFocus={expectSearch}
              onChangeText={setText}
              action={
                text !== '' && (
                  <IconButton
                    icon="close"
                    color="muted"
                    label={t('common.clear')}
                    onPress={() => setText('')}
                  />
                )
              }
            />
            <Chips
              label={t('history.filter')}
              options={DIRECTIONS.map((value) => ({
                value,
                label: t(`history.direction.${value}`),
              }))}
              value={direction}
              onChange={setDirection}
            />
            {!isSynced && <SyncBar walletId={walletId} />}
          </Column>
        }
      />
    </Screen>
  );
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAppDispatch } from '../../hooks/store';
import { useFormat } from '../../hooks/useFormat';
import type { Problem } from '../../monero/WalletError';
import { startApp } from '../../store/startApp';
import { Button } from '../../components/Button/Button';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { Screen } from '../../components/Screen/Screen';
import { EraseScreen } from './EraseScreen';

/** Nothing stored has been touched, and nothing is until the user erases it here. */
export function StorageProblem({ problem }: { problem: Problem }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const message = useFormat().problem(problem);
  const [erasing, setErasing] = useState(false);
  const [retrying, setRetrying] = useState(false);

  async function retry() {
    setRetrying(true);
    await dispatch(startApp());
    setRetrying(false);
  }

  if (erasing) return <EraseScreen reason={message} onBack={() => setErasing(false)} />;
  return (
    <Screen
      leave="none"
      footer={
        <>
          <Button label={t('common.retry')} busy={retrying} onPress={retry} />
          {!['storageTooNew', 'keystoreBusy'].includes(problem.code) && (
            <Button variant="danger" label={t('erase.title')} onPress={() => setErasing(true)} />
          )}
        </>
      }
    >
      <View role="alert" style={{ flexGrow: 1, justifyContent: 'center' }}>
        <EmptyState icon="key" title={t('storageProblem.title')} message={message} />
      </View>
    </Screen>
  );
}

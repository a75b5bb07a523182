import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CoinList } from '../../components/CoinList/CoinList';
import { IconButton } from '../../components/IconButton/IconButton';
import { PreparingNote } from '../../components/PreparingNote/PreparingNote';
import { ProblemNotice } from '../../components/ProblemNotice/ProblemNotice';
import { Screen } from '../../components/Screen/Screen';
import { Sheet } from '../../components/Sheet/Sheet';
import { Text } from '../../components/Text/Text';
import { useReviewAction } from '../../hooks/payment/useReviewAction';
import { useActiveWallet } from '../../hooks/useActiveWallet';
import { useCoins } from '../../hooks/useCoins';
import { useSourceNames } from '../../hooks/useSourceNames';
import type { SourcedCoin } from '../../monero/ledger/sources';
import { CoinActions } from './CoinActions';

export function CoinsScreen() {
  const { t } = useTranslation();
  const active = useActiveWallet();
  const { walletId = active.id } = useLocalSearchParams<{ walletId?: string }>();
  const reading = useCoins(walletId);
  const { namesOf } = useSourceNames(walletId);
  const { run, busy, problem } = useReviewAction();
  const [opened, setOpened] = useState<readonly SourcedCoin[]>([]);
  const [first] = opened;

  return (
    <Screen
      title={t('coins.title')}
      scroll={false}
      footer={
        (busy || problem) && (
          <>
            {problem && <ProblemNotice problem={problem} />}
            {busy && (
              <Text variant="caption" color="muted" align="center">
                {t('common.loading')}
              </Text>
            )}
            <PreparingNote />
          </>
        )
      }
    >
      <CoinList
        walletId={walletId}
        reading={reading}
        intro={t('coins.intro')}
        sourceAction={({ coins }, name) =>
          coins.length > 1 && (
            <IconButton
              icon="more"
              label={t('coins.actionsFor', { name })}
              onPress={() => setOpened(coins)}
            />
          )
        }
        rowOf={(coin) => ({ chevron: true, onPress: () => setOpened([coin]) })}
      />
      {first && reading.value && (
        <Sheet open title={namesOf(first.sources)} onClose={() => setOpened([])}>
          <CoinActions
            view={reading.value.view}
            coins={opened}
            run={(work) => {
              setOpened([]);
              void run(work);
            }}
          />
        </Sheet>
      )}
    </Screen>
  );
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAmountMask } from '../../hooks/useAmountMask';
import { useBackButton } from '../../hooks/useBackButton';
import { useCoins } from '../../hooks/useCoins';
import { useFormat } from '../../hooks/useFormat';
import { sumAtomic } from '../../monero/amount';
import type { SourcedCoin } from '../../monero/ledger/sources';
import { isSpendable } from '../../monero/ledger/view';
import { Button } from '../Button/Button';
import { CoinList } from '../CoinList/CoinList';
import { Icon } from '../Icon/Icon';
import { Screen } from '../Screen/Screen';
import { Text } from '../Text/Text';

interface CoinChooserProps {
  walletId: string;
  /** Unset, coins of any account can be chosen. */
  account?: number;
  chosen: readonly string[] | undefined;
  /** With none, the choice is the app's again. */
  onDone: (chosen: string[] | undefined) => void;
}

/** Stands in a payment form's place while its coins are chosen. */
export function CoinChooser({ walletId, account, chosen: before, onDone }: CoinChooserProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const mask = useAmountMask();
  const reading = useCoins(walletId);
  const [chosen, setChosen] = useState<ReadonlySet<string | null>>(new Set(before));
  const { view, coins = [] } = reading.value ?? {};

  const isOpen = (coin: SourcedCoin) =>
    !!view && coin.account === (account ?? coin.account) && isSpendable(view, coin);
  const isChosen = (coin: SourcedCoin) => chosen.has(coin.keyImage) && isOpen(coin);
  const picked = coins.filter(isChosen);
  const total = mask(format.xmr(sumAtomic(picked.map(({ amount }) => amount))));

  function toggle(some: readonly SourcedCoin[]) {
    const [next, isOn] = [new Set(chosen), some.every(isChosen)];
    for (const { keyImage } of some) next[isOn ? 'delete' : 'add'](keyImage);
    setChosen(next);
  }
  function finish() {
    const keyImages = view ? picked.flatMap(({ keyImage }) => keyImage ?? []) : [...(before ?? [])];
    onDone(keyImages.length > 0 ? keyImages : undefined);
  }
  useBackButton(finish);

  return (
    <Screen
      title={t('options.chooseCoins')}
      scroll={false}
      onLeave={finish}
      footer={
        <>
          <Text variant="captionBold" align="center">
            {picked.length > 0
              ? `${t('coins.count', { count: picked.length })} · ${total}`
              : t('options.noneChosen')}
          </Text>
          <Button label={t('common.done')} onPress={finish} />
        </>
      }
    >
      <CoinList
        walletId={walletId}
        reading={reading}
        intro={t('options.chooseCoinsHint')}
        sourceAction={(source, name) => {
          const open = source.coins.filter(isOpen);
          const label = t(open.every(isChosen) ? 'options.none' : 'options.all');
          return (
            open.length > 1 && (
              <Button
                compact
                variant="text"
                label={label}
                aria-label={`${label}: ${name}`}
                onPress={() => toggle(open)}
              />
            )
          );
        }}
        rowOf={(coin) => ({
          role: 'checkbox',
          'aria-checked': isChosen(coin),
          disabled: !isOpen(coin),
          active: isChosen(coin),
          trailing: isChosen(coin) && <Icon name="check" color="onFill" />,
          onPress: () => toggle([coin]),
        })}
      />
    </Screen>
  );
}

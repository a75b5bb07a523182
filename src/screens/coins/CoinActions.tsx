import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button/Button';
import { CardGroup } from '../../components/Card/Card';
import { Chips } from '../../components/Chips/Chips';
import { CoinRow } from '../../components/CoinList/CoinRow';
import { Row } from '../../components/Row/Row';
import { Text } from '../../components/Text/Text';
import { useAppDispatch } from '../../hooks/store';
import { MAX_RECIPIENTS } from '../../monero/chain';
import { isFrozen } from '../../monero/ledger/choices';
import type { SourcedCoin } from '../../monero/ledger/sources';
import { isSpendable, type WalletView } from '../../monero/ledger/view';
import { freezeCoins } from '../../store/ledger/editChoices';
import { prepareMerge, prepareSplit } from '../../store/payments/prepareMoves';

const PART_COUNTS = Array.from({ length: MAX_RECIPIENTS - 1 }, (_, position) => position + 2);

interface CoinActionsProps {
  view: WalletView;
  /** One coin, or all of one source. */
  coins: readonly SourcedCoin[];
  run: (work: () => Promise<unknown>) => void;
}

const keyImagesOf = (coins: readonly SourcedCoin[]) => coins.flatMap((it) => it.keyImage ?? []);

export function CoinActions({ view, coins, run }: CoinActionsProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [parts, setParts] = useState<number>();
  const { walletId, facts } = view;
  const only = coins.length === 1 ? coins[0] : undefined;
  const spendable = keyImagesOf(coins.filter((coin) => isSpendable(view, coin)));
  const frozen = keyImagesOf(coins.filter((coin) => isFrozen(facts.choices, coin)));
  const thawed = keyImagesOf(
    coins.filter((it) => !isFrozen(facts.choices, it) && !view.holderOf(it)),
  );
  const freeze = (keyImages: string[], value: boolean) =>
    run(() => dispatch(freezeCoins(walletId, keyImages, value)));

  if (only && parts) {
    return (
      <>
        <CoinRow view={view} coin={only} />
        <Text variant="caption">{t('coins.howMany')}</Text>
        <Chips
          label={t('coins.howMany')}
          options={PART_COUNTS.map((value) => ({ value, label: `${value}` }))}
          value={parts}
          onChange={setParts}
        />
        <Button
          label={t('common.continue')}
          onPress={() => run(() => dispatch(prepareSplit(walletId, only.keyImage ?? '', parts)))}
        />
      </>
    );
  }
  return (
    <>
      {only && <CoinRow view={view} coin={only} />}
      <CardGroup>
        {only ? (
          <Row
            icon="split"
            title={t('coins.split')}
            caption={t(spendable.length > 0 ? 'coins.splitHint' : 'coins.onceSpendable')}
            disabled={spendable.length === 0}
            onPress={() => setParts(5)}
          />
        ) : (
          <Row
            icon="merge"
            title={t('coins.merge')}
            caption={t(spendable.length > 1 ? 'coins.mergeHint' : 'coins.onceSpendable')}
            disabled={spendable.length < 2}
            onPress={() => run(() => dispatch(prepareMerge(walletId, { coins: spendable })))}
          />
        )}
        {thawed.length > 0 && (
          <Row
            icon="snow"
            title={t(only ? 'coins.freeze' : 'coins.freezeAll')}
            caption={t('coins.freezeHint')}
            onPress={() => freeze(thawed, true)}
          />
        )}
        {frozen.length > 0 && (
          <Row
            icon="undo"
            title={t(only ? 'coins.thaw' : 'coins.thawAll')}
            onPress={() => freeze(frozen, false)}
          />
        )}
      </CardGroup>
    </>
  );
}

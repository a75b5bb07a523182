import { useTranslation } from 'react-i18next';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { useAmountMask } from '../../hooks/useAmountMask';
import { useFormat } from '../../hooks/useFormat';
import { minutesUntil } from '../../monero/chain';
import { selectBalance } from '../../store/ledger/ledgerSelectors';
import { preferencesChanged, selectPreferences } from '../../store/preferences/preferencesSlice';
import { selectSettledHeight } from '../../store/sync/syncSelectors';
import { FiatValue } from './FiatValue';
import { Icon, type IconName } from '../../components/Icon/Icon';
import { Column, Inline } from '../../components/Layout/Layout';
import { Text } from '../../components/Text/Text';
import { Touchable } from '../../components/Touchable/Touchable';
import { BalanceFigure } from './BalanceFigure';

export function Balance({ walletId }: { walletId: string }) {
  const { t } = useTranslation();
  const format = useFormat();
  const mask = useAmountMask();
  const dispatch = useAppDispatch();
  const { hideBalance } = useAppSelector(selectPreferences);
  const { total, locked, incoming, unlockHeight } = useAppSelector((state) =>
    selectBalance(state, walletId),
  );
  const height = useAppSelector((state) => selectSettledHeight(state, walletId));
  const lockedAmount = mask(format.xmr(locked));

  return (
    <Column $center $gap="xs">
      <Touchable
        testID="balance"
        accessibilityHint={t(hideBalance ? 'home.showBalance' : 'home.hideBalance')}
        aria-label={hideBalance ? t('home.showBalance') : undefined}
        style={{ maxWidth: '100%' }}
        onPress={() => dispatch(preferencesChanged({ hideBalance: !hideBalance }))}
      >
        <BalanceFigure amount={mask(format.amount(total))} />
      </Touchable>
      <FiatValue amount={total} />
      {locked > 0n && (
        <Part
          icon="lock"
          text={
            unlockHeight === null
              ? t('home.locked', { amount: lockedAmount })
              : t('home.lockedFor', {
                  amount: lockedAmount,
                  duration: format.duration(Math.max(minutesUntil(unlockHeight, height), 1) * 60),
                })
          }
        />
      )}
      {incoming > 0n && (
        <Part icon="receive" text={t('home.incoming', { amount: mask(format.xmr(incoming)) })} />
      )}
    </Column>
  );
}

function Part({ icon, text }: { icon: IconName; text: string }) {
  return (
    <Inline $gap="xs" style={{ maxWidth: '100%' }}>
      <Icon name={icon} size={16} color="warning" />
      <Text variant="caption" color="muted" align="center">
        {text}
      </Text>
    </Inline>
  );
}

import { useTranslation } from 'react-i18next';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { useAmountMask } from '../../hooks/useAmountMask';
import { useFormat } from '../../hooks/useFormat';
import { selectBalance, selectHasFigures } from '../../store/ledger/ledgerSelectors';
import { preferencesChanged, selectPreferences } from '../../store/preferences/preferencesSlice';
import { FiatValue } from './FiatValue';
import { Column } from '../../components/Layout/Layout';
import { Text } from '../../components/Text/Text';
import { Touchable } from '../../components/Touchable/Touchable';
import { Skeleton } from '../../components/Skeleton/Skeleton';
import { BalanceFigure } from './BalanceFigure';
import { BalanceParts } from './BalanceParts';

export function Balance({ walletId }: { walletId: string }) {
  const { t } = useTranslation();
  const format = useFormat();
  const mask = useAmountMask();
  const dispatch = useAppDispatch();
  const { hideBalance } = useAppSelector(selectPreferences);
  const { total, unseen } = useAppSelector((state) => selectBalance(state, walletId));
  const hasFigures = useAppSelector((state) => selectHasFigures(state, walletId));
  if (!hasFigures) return <Skeleton />;

  return (
    <Column $center $gap="xs">
      {unseen > 0n && <Text color="warning">{t('signer.atMost')}</Text>}
      <Touchable
        testID="balance"
        accessibilityHint={t(hideBalance ? 'home.showBalance' : 'home.hideBalance')}
        aria-label={hideBalance ? t('home.showBalance') : undefined}
        style={{ maxWidth: '100%' }}
        onPress={() => dispatch(preferencesChanged({ hideBalance: !hideBalance }))}
      >
        <BalanceFigure amount={mask(format.amount(total))} />
      </Touchable>
      {unseen === 0n && <FiatValue amount={total} />}
      <BalanceParts walletId={walletId} />
    </Column>
  );
}

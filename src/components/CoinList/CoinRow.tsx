import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../hooks/store';
import { useAccountName } from '../../hooks/useAccountName';
import { useAmountMask } from '../../hooks/useAmountMask';
import { useFormat } from '../../hooks/useFormat';
import { minutesUntil } from '../../monero/chain';
import { isFrozen } from '../../monero/ledger/choices';
import { isFarOff, isUnseenCoin, type OwnedCoin } from '../../monero/ledger/coins';
import type { WalletView } from '../../monero/ledger/view';
import { selectAccounts } from '../../store/ledger/ledgerSelectors';
import type { IconName } from '../Icon/Icon';
import { Row, type RowProps } from '../Row/Row';

type CoinRowProps = { view: WalletView; coin: OwnedCoin } & Partial<RowProps>;

/** A coin's amount and age, and what keeps it from being spent. */
export function CoinRow({ view, coin, ...rest }: CoinRowProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const mask = useAmountMask();
  const accountName = useAccountName(view.walletId);
  const hasAccounts = useAppSelector((state) => selectAccounts(state, view.walletId).length > 1);
  const { head, choices } = view.facts;

  function lock(): [IconName, string] | undefined {
    if (isUnseenCoin(coin)) return ['eye', t('signer.maybeSpent')];
    if (view.holderOf(coin)) return ['clock', t('coins.held')];
    if (isFrozen(choices, coin)) return ['snow', t('coins.frozen')];
    if (isFarOff(coin.unlockHeight, head)) return ['alert', t('coins.timeLocked')];
    const minutes = minutesUntil(coin.unlockHeight, head.height);
    const duration = format.duration(minutes * 60);
    return minutes > 0 ? ['lock', t('history.spendableIn', { duration })] : undefined;
  }

  const [icon, state] = lock() ?? (['coins'] as const);
  const seconds = Math.max((head.asOf ?? 0) / 1000 - coin.timestamp, 60);
  const age = coin.height !== null && t('coins.age', { duration: format.duration(seconds) });
  return (
    <Row
      compact
      icon={icon}
      iconColor={state ? 'warning' : 'primary'}
      title={mask(format.xmr(coin.amount))}
      caption={[state, age, hasAccounts && accountName(coin.account)].filter(Boolean).join(' · ')}
      {...rest}
    />
  );
}

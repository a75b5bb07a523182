import { useTranslation } from 'react-i18next';
import { selectBalance, selectHead } from '../store/ledger/ledgerSelectors';
import { useAppSelector } from './store';
import { useAmountMask } from './useAmountMask';
import { useFormat } from './useFormat';

/** A wallet's money in a list of wallets, with what is on its way. */
export function useBalanceCaption(walletId: string): string {
  const { t } = useTranslation();
  const format = useFormat();
  const mask = useAmountMask();
  const { total, incoming } = useAppSelector((state) => selectBalance(state, walletId));
  const wasSynced = useAppSelector((state) => selectHead(state, walletId).asOf !== null);
  const held = wasSynced ? mask(format.xmr(total)) : t('walletList.notSynced');
  return incoming > 0n
    ? `${held}\n${t('home.incoming', { amount: mask(format.xmr(incoming)) })}`
    : held;
}

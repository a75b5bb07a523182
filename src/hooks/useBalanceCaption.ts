import { useTranslation } from 'react-i18next';
import { describeFunds } from '../i18n/describeFunds';
import { selectIsSigner } from '../store/network/networkSelectors';
import { selectBalance, selectHead } from '../store/ledger/ledgerSelectors';
import { useAppSelector } from './store';
import { useAmountMask } from './useAmountMask';
import { useFormat } from './useFormat';

/** A wallet's money in a list of wallets, with what is on its way. */
export function useBalanceCaption(walletId: string): string {
  const { t } = useTranslation();
  const format = useFormat();
  const mask = useAmountMask();
  const balance = useAppSelector((state) => selectBalance(state, walletId));
  const { total, incoming } = balance;
  const isSigner = useAppSelector(selectIsSigner);
  const wasSynced = useAppSelector((state) => selectHead(state, walletId).asOf !== null);
  if (isSigner) return t('signer.title');
  const held = wasSynced
    ? describeFunds(mask(format.xmr(total)), balance)
    : t('walletList.notSynced');
  return incoming > 0n
    ? `${held}\n${t('home.incoming', { amount: mask(format.xmr(incoming)) })}`
    : held;
}

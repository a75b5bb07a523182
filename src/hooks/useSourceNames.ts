import { useTranslation } from 'react-i18next';
import type { SubaddressIndex } from '../monero/ledger/facts';
import { selectLabels } from '../store/receive/receiveSelectors';
import { useAppSelector } from './store';
import { useAccountName } from './useAccountName';

const MOST_NAMED = 5;

export function useSourceNames(walletId: string) {
  const { t } = useTranslation();
  const labels = useAppSelector((state) => selectLabels(state, walletId));
  const accountName = useAccountName(walletId);

  /** A subaddress by its number. */
  function placeOf({ account, index }: SubaddressIndex): string {
    const place = index > 0 ? t('receive.subaddress', { index }) : t('transaction.primaryAddress');
    return account > 0 ? `${accountName(account)} · ${place}` : place;
  }

  function nameOf(key: string): string {
    const [account = 0, index = 0] = key.split('/').map(Number);
    return labels.get(key) || placeOf({ account, index });
  }

  return {
    placeOf,
    /** Sources by their labels, the labelled ones first. */
    namesOf(sources: Iterable<string>): string {
      const keys = [...sources].sort((a, b) => Number(!labels.get(a)) - Number(!labels.get(b)));
      const names = keys.slice(0, MOST_NAMED).map(nameOf).join(' + ');
      const rest = keys.length - MOST_NAMED;
      return rest > 0 ? t('coins.andMore', { names, number: rest }) : names;
    },
  };
}

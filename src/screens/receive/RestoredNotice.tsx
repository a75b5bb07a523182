import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice/Notice';
import { useAppDispatch } from '../../hooks/store';
import { updateWallet } from '../../store/wallets/manageWallets';
import type { Wallet } from '../../store/wallets/Wallet';

/** For the first visit after a restore: the chain shows only the addresses that were paid. */
export function RestoredNotice({ wallet: { id, addressesUnknown } }: { wallet: Wallet }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [isDue] = useState(addressesUnknown);
  useEffect(() => {
    // If this is not stored, the next visit says it again.
    if (isDue) dispatch(updateWallet(id, { addressesUnknown: false })).catch(() => undefined);
  }, [dispatch, id, isDue]);
  return isDue ? <Notice message={t('receive.restored')} /> : null;
}

import { useEffect } from 'react';

import { checkClaim } from '../../store/links/claimLink';
import { selectClaim } from '../../store/links/linkSelectors';
import { selectKeysOpen } from '../../store/security/securitySelectors';
import { selectChainHeight } from '../../store/sync/syncSelectors';
import { selectHasWallets } from '../../store/wallets/walletSelectors';
import { useAppDispatch, useAppSelector } from '../../hooks/store';

/** The opened link, which is looked up again after each block and each unlock. */
export function useClaim() {
  const dispatch = useAppDispatch();
  const claim = useAppSelector(selectClaim);
  const chainHeight = useAppSelector(selectChainHeight);
  const canLook = useAppSelector((state) => selectHasWallets(state) && selectKeysOpen(state));
  const id = claim?.id;

  useEffect(() => {
    if (id !== undefined && canLook) void dispatch(checkClaim());
  }, [dispatch, id, canLook, chainHeight]);

  return claim;
}

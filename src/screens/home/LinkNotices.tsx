import { router } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { ROUTES } from '../../constants/routes';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { selectClaim, selectDueReclaim } from '../../store/links/linkSelectors';
import { claimChanged } from '../../store/links/linksSlice';
import { Notice } from '../../components/Notice/Notice';

/** For Home. It goes on with a claim that waited through onboarding, and prompts for a due reclaim. */
export function LinkNotices({ walletId }: { walletId: string }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const claim = useAppSelector(selectClaim);
  const isReclaimDue = useAppSelector((state) => !!selectDueReclaim(state, walletId));
  const waitingId = claim?.awaitsWallet ? claim.id : undefined;

  useEffect(() => {
    if (waitingId === undefined) return;
    dispatch(claimChanged({ id: waitingId, awaitsWallet: false }));
    router.push(ROUTES.claim);
  }, [dispatch, waitingId]);

  if (!isReclaimDue) return null;
  return (
    <Notice
      icon="undo"
      message={t('links.reclaimDue')}
      action={{ label: t('links.reclaim'), onPress: () => router.push(ROUTES.links) }}
    />
  );
}

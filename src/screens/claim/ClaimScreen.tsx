import { useIsFocused } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { useBackButton } from '../../hooks/useBackButton';
import { useClaim } from './useClaim';
import { closeClaim } from '../../store/links/claimLink';
import { selectActiveWallet } from '../../store/wallets/walletSelectors';
import { goBack } from '../../utils/goBack';
import { ClaimFunds } from './ClaimFunds';
import { NeedsWallet } from './NeedsWallet';
import { PasteLink } from './PasteLink';

export function ClaimScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const claim = useClaim();
  const wallet = useAppSelector(selectActiveWallet);

  function onLeave() {
    goBack();
    // Without a wallet the way back leads to onboarding, and the link waits.
    if (wallet) dispatch(closeClaim());
  }
  useBackButton(onLeave, useIsFocused());

  const frame = { title: t('claim.entry'), onLeave };
  if (!claim) return <PasteLink frame={frame} />;
  if (!wallet) return <NeedsWallet frame={frame} />;
  return <ClaimFunds key={claim.id} frame={frame} claim={claim} activeId={wallet.id} />;
}

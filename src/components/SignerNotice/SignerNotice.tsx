import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ROUTES } from '../../constants/routes';
import { useAppSelector } from '../../hooks/store';
import { awaitsSignature } from '../../monero/ledger/paymentState';
import { selectView } from '../../store/ledger/ledgerSelectors';
import { Notice } from '../Notice/Notice';

export function openSignerExchange(walletId: string): void {
  router.push({ pathname: ROUTES.askSigner, params: { walletId } });
}

/** What a watch-only wallet needs from its signer. Any other wallet needs nothing. */
export function SignerNotice({ walletId }: { walletId: string }) {
  const { t } = useTranslation();
  const { balance, payments } = useAppSelector((state) => selectView(state, walletId));
  const isUnsigned = payments.some(({ state }) => awaitsSignature(state));
  const action = (label: string) => ({ label, onPress: () => openSignerExchange(walletId) });
  return (
    <>
      {isUnsigned && (
        <Notice
          tone="warning"
          icon="key"
          message={t('errors.paymentUnsigned')}
          action={action(t('signer.signThere'))}
        />
      )}
      {balance.unseen > 0n && (
        <Notice
          icon="eye"
          title={t('signer.cannotSeeTitle')}
          message={t('signer.cannotSee')}
          action={isUnsigned ? undefined : action(t('signer.update'))}
        />
      )}
    </>
  );
}

import { useTranslation } from 'react-i18next';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { useAction } from '../../hooks/useAction';
import { useFormat } from '../../hooks/useFormat';
import { selectContacts } from '../../store/contacts/contactsSlice';
import { selectBalance, selectView } from '../../store/ledger/ledgerSelectors';
import { selectOpenLinkCount } from '../../store/links/linkSelectors';
import { isUnseen } from '../../monero/ledger/paymentState';
import { selectSecondSet } from '../../store/security/pinSetsSlice';
import { selectIsSynced } from '../../store/sync/syncSelectors';
import { deleteWallet } from '../../store/wallets/deleteWallet';
import type { Wallet } from '../../store/wallets/Wallet';
import { selectWallets } from '../../store/wallets/walletSelectors';
import { ConfirmDialog } from '../../components/ConfirmDialog/ConfirmDialog';
import { Notice } from '../../components/Notice/Notice';
import { ProblemNotice } from '../../components/ProblemNotice/ProblemNotice';
import { showToast } from '../../components/Toast/Toast';

export function DeleteWalletDialog({ wallet, onClose }: { wallet: Wallet; onClose: () => void }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const warnings = useWarnings(wallet.id);
  const { run, busy, problem } = useAction();
  const confirm = () =>
    void run(async () => {
      if (await dispatch(deleteWallet(wallet.id))) showToast(t('walletList.deleted'));
    });

  return (
    <ConfirmDialog
      open
      danger
      title={t('walletList.deleteTitle', { name: wallet.name })}
      message={t('walletList.deleteMessage')}
      confirmLabel={t('walletList.delete')}
      busy={busy}
      onConfirm={confirm}
      onCancel={onClose}
    >
      {warnings.map((message) => (
        <Notice key={message} tone="warning" message={message} />
      ))}
      {problem && <ProblemNotice problem={problem} />}
    </ConfirmDialog>
  );
}

/** What would be lost. Amounts show even where the balance is hidden. */
function useWarnings(walletId: string): string[] {
  const { t } = useTranslation();
  const format = useFormat();
  const { total, incoming, unseen } = useAppSelector((state) => selectBalance(state, walletId));
  const isSynced = useAppSelector((state) => selectIsSynced(state, walletId));
  const isPaying = useAppSelector((state) =>
    selectView(state, walletId).payments.some((it) => isUnseen(it.state)),
  );
  const openLinks = useAppSelector((state) => selectOpenLinkCount(state, walletId));
  const takesContacts = useAppSelector(
    (state) => selectWallets(state).length === 1 && selectContacts(state).length > 0,
  );
  const takesSecondPin = useAppSelector((state) =>
    selectSecondSet(state)?.walletIds.every((id) => id === walletId),
  );
  return [
    total > 0n && unseen === 0n && t('walletList.holds', { amount: format.xmr(total) }),
    unseen > 0n && t('signer.atMostAmount', { amount: format.xmr(total) }),
    incoming > 0n && t('walletList.awaits', { amount: format.xmr(incoming) }),
    openLinks > 0 && t('walletList.openLinks', { count: openLinks }),
    !isSynced && t('walletList.maybeMore'),
    isPaying && t('walletList.unsettled'),
    takesContacts && t('walletList.lastWallet'),
    takesSecondPin === true && t('secondPin.goesWithWallet'),
  ].filter((warning) => warning !== false);
}

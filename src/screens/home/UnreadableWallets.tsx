import { useTranslation } from 'react-i18next';

import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { useAction } from '../../hooks/useAction';
import { deleteWallet } from '../../store/wallets/deleteWallet';
import { selectUnreadableWalletIds } from '../../store/wallets/walletSelectors';
import { Notice } from '../../components/Notice/Notice';
import { ProblemNotice } from '../../components/ProblemNotice/ProblemNotice';

/** Says so when a wallet is missing from the list because its record is damaged. */
export function UnreadableWallets() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const walletIds = useAppSelector(selectUnreadableWalletIds);
  const { run, problem } = useAction();
  return (
    <>
      {walletIds.map((walletId) => (
        <Notice
          key={walletId}
          tone="danger"
          message={t('storageProblem.unreadable')}
          action={{
            label: t('storageProblem.remove'),
            onPress: () => void run(() => dispatch(deleteWallet(walletId))),
          }}
        />
      ))}
      {problem && <ProblemNotice problem={problem} />}
    </>
  );
}

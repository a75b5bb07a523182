import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppDispatch } from '../../hooks/store';
import type { Problem } from '../../monero/WalletError';
import { anyChainAllowed } from '../../store/network/networkSlice';
import { ConfirmDialog } from '../ConfirmDialog/ConfirmDialog';
import { ProblemNotice } from '../ProblemNotice/ProblemNotice';

/** Also takes the user's word that the node in use is right, and the blocks that the wallet has seen were not. */
export function OtherChainNotice({ problem }: { problem: Problem }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [isAsking, setIsAsking] = useState(false);

  function follow() {
    setIsAsking(false);
    dispatch(anyChainAllowed(true));
  }

  return (
    <>
      <ProblemNotice
        problem={problem}
        otherAction={{ label: t('nodes.follow'), onPress: () => setIsAsking(true) }}
      />
      <ConfirmDialog
        danger
        open={isAsking}
        title={t('nodes.follow')}
        message={t('nodes.followMessage')}
        confirmLabel={t('common.confirm')}
        onConfirm={follow}
        onCancel={() => setIsAsking(false)}
      />
    </>
  );
}

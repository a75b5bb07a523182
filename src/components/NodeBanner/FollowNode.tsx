import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppDispatch } from '../../hooks/store';
import { anyChainAllowed } from '../../store/network/networkSlice';
import { Button } from '../Button/Button';
import { ConfirmDialog } from '../ConfirmDialog/ConfirmDialog';

/** The user's word that the node in use is right, and the blocks that the wallet has seen were not. */
export function FollowNode() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [isAsking, setIsAsking] = useState(false);

  function follow() {
    setIsAsking(false);
    dispatch(anyChainAllowed(true));
  }

  return (
    <>
      <Button
        compact
        variant="secondary"
        label={t('nodes.follow')}
        onPress={() => setIsAsking(true)}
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

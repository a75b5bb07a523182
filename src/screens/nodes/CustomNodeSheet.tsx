import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { NodeEntry } from '../../store/network/NodeEntry';
import { Button } from '../../components/Button/Button';
import { ConfirmDialog } from '../../components/ConfirmDialog/ConfirmDialog';
import { FormSheet } from '../../components/FormSheet/FormSheet';
import { NodeForm } from './NodeForm';

interface CustomNodeSheetProps {
  /** Undefined for a new node. */
  saved?: NodeEntry;
  isInUse: boolean;
  onDelete: () => void;
  onClose: () => void;
}

export function CustomNodeSheet({ saved, isInUse, onDelete, onClose }: CustomNodeSheetProps) {
  const { t } = useTranslation();
  const [deleting, setDeleting] = useState(false);

  return (
    <>
      <FormSheet open title={t(saved ? 'nodes.edit' : 'nodes.add')} onClose={onClose}>
        <NodeForm saved={saved} onSaved={onClose} />
        {saved && (
          <Button
            variant="text"
            icon="trash"
            label={t('nodes.delete')}
            onPress={() => setDeleting(true)}
          />
        )}
      </FormSheet>
      <ConfirmDialog
        danger
        open={deleting}
        title={t('nodes.delete')}
        message={t(isInUse ? 'nodes.deleteInUse' : 'nodes.deleteMessage', { url: saved?.url })}
        confirmLabel={t('common.delete')}
        onConfirm={onDelete}
        onCancel={() => setDeleting(false)}
      />
    </>
  );
}

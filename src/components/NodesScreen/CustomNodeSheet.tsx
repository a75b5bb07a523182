import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { NodeEntry } from '../../store/network/NodeEntry';
import { Button } from '../Button/Button';
import { ConfirmDialog } from '../ConfirmDialog/ConfirmDialog';
import { Sheet } from '../Sheet/Sheet';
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
  const [dirty, setDirty] = useState(false);
  const [question, setQuestion] = useState<'discard' | 'delete'>();
  const cancel = () => setQuestion(undefined);

  return (
    <>
      <Sheet
        open
        title={t(saved ? 'nodes.edit' : 'nodes.add')}
        onClose={() => (dirty ? setQuestion('discard') : onClose())}
      >
        <NodeForm saved={saved} onDirty={setDirty} onSaved={onClose} />
        {saved && (
          <Button
            variant="text"
            icon="trash"
            label={t('nodes.delete')}
            onPress={() => setQuestion('delete')}
          />
        )}
      </Sheet>
      <ConfirmDialog
        danger
        open={question === 'discard'}
        title={t('nodes.discardTitle')}
        message={t('nodes.discardMessage')}
        confirmLabel={t('nodes.discard')}
        onConfirm={onClose}
        onCancel={cancel}
      />
      <ConfirmDialog
        danger
        open={question === 'delete'}
        title={t('nodes.delete')}
        message={t(isInUse ? 'nodes.deleteInUse' : 'nodes.deleteMessage', { url: saved?.url })}
        confirmLabel={t('common.delete')}
        onConfirm={onDelete}
        onCancel={cancel}
      />
    </>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../Button/Button';
import { Column } from '../Layout/Layout';
import { Sheet } from '../Sheet/Sheet';
import { Text } from '../Text/Text';

interface ConfirmDialogProps {
  open: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
  busy?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
  children?: ReactNode;
}

export function ConfirmDialog(props: ConfirmDialogProps) {
  const { open, title, message, confirmLabel, cancelLabel, danger, busy, onConfirm, onCancel } =
    props;
  const { t } = useTranslation();
  return (
    <Sheet open={open} title={title} onClose={onCancel} dismissible={!busy}>
      <Text>{message}</Text>
      {props.children}
      <Column $gap="sm">
        <Button
          label={confirmLabel}
          variant={danger ? 'danger' : 'primary'}
          busy={busy}
          onPress={onConfirm}
        />
        <Button
          label={cancelLabel ?? t('common.cancel')}
          variant="text"
          disabled={busy}
          onPress={onCancel}
        />
      </Column>
    </Sheet>
  );
}

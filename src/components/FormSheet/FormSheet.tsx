import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../ConfirmDialog/ConfirmDialog';
import { Sheet } from '../Sheet/Sheet';

const ReportUnsaved = createContext<(isUnsaved: boolean) => void>(() => {});

/** Called by the form inside a `FormSheet`. */
export function useUnsaved(isUnsaved: boolean): void {
  const report = use(ReportUnsaved);
  useEffect(() => {
    report(isUnsaved);
    return () => report(false);
  }, [isUnsaved, report]);
}

interface FormSheetProps {
  open: boolean;
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** A sheet that asks before it loses what was typed. */
export function FormSheet({ open, title, onClose, children }: FormSheetProps) {
  const { t } = useTranslation();
  const [isUnsaved, setIsUnsaved] = useState(false);
  const [isAsking, setIsAsking] = useState(false);
  return (
    <>
      <Sheet open={open} title={title} onClose={() => (isUnsaved ? setIsAsking(true) : onClose())}>
        <ReportUnsaved value={setIsUnsaved}>{children}</ReportUnsaved>
      </Sheet>
      <ConfirmDialog
        danger
        open={open && isAsking}
        title={t('common.discardTitle')}
        message={t('payment.discardMessage')}
        confirmLabel={t('payment.discard')}
        cancelLabel={t('payment.keepEditing')}
        onConfirm={() => {
          setIsAsking(false);
          onClose();
        }}
        onCancel={() => setIsAsking(false)}
      />
    </>
  );
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { useFormat } from '../../hooks/useFormat';
import { Button } from '../Button/Button';
import { FormSheet, useUnsaved } from '../FormSheet/FormSheet';
import { ProseField } from '../ProseField/ProseField';

interface TextSheetProps {
  open: boolean;
  title: string;
  label: string;
  hint?: string;
  initialText: string;
  /** A rejection keeps the sheet open, with the text and the reason. */
  onSave: (text: string) => Promise<unknown>;
  onClose: () => void;
}

/** Edits one short text, such as a memo or a label. */
export function TextSheet({ open, title, ...form }: TextSheetProps) {
  return (
    <FormSheet open={open} title={title} onClose={form.onClose}>
      <TextForm {...form} />
    </FormSheet>
  );
}

function TextForm({
  label,
  hint,
  initialText,
  onSave,
  onClose,
}: Omit<TextSheetProps, 'open' | 'title'>) {
  const { t } = useTranslation();
  const format = useFormat();
  const [text, setText] = useState(initialText);
  const { run, busy, problem } = useAction();
  useUnsaved(text !== initialText);
  const save = () => run(() => onSave(text).then(onClose));
  return (
    <>
      <ProseField
        label={label}
        hint={hint}
        error={problem && format.problem(problem)}
        value={text}
        onChangeText={setText}
        onSubmitEditing={save}
      />
      <Button label={t('common.save')} busy={busy} onPress={save} />
    </>
  );
}

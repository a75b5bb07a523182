import { useFormik } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch, useAppSelector, useServices } from '../../hooks/store';
import { useAction } from '../../hooks/useAction';
import { describeProblem } from '../../i18n/describeProblem';
import { toProblem } from '../../monero/WalletError';
import {
  parseContactName,
  parseDestination,
  type Contact,
  type ContactFields,
} from '../../store/contacts/Contact';
import { selectContacts } from '../../store/contacts/contactsSlice';
import { deleteContact, saveContact } from '../../store/contacts/manageContacts';
import { Button } from '../../components/Button/Button';
import { ConfirmDialog } from '../../components/ConfirmDialog/ConfirmDialog';
import { useUnsaved } from '../../components/FormSheet/FormSheet';
import { ProblemNotice } from '../../components/ProblemNotice/ProblemNotice';
import { TextField } from '../../components/TextField/TextField';

const PARSERS = { name: parseContactName, destination: parseDestination };

function errorsOf(fields: ContactFields, others: readonly Contact[]): Partial<ContactFields> {
  const errors: Partial<ContactFields> = {};
  for (const field of ['name', 'destination'] as const) {
    try {
      PARSERS[field](fields[field], others);
    } catch (error) {
      errors[field] = describeProblem(toProblem(error));
    }
  }
  return errors;
}

export function ContactForm({ contact, onDone }: { contact?: Contact; onDone: () => void }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { clipboard } = useServices();
  const others = useAppSelector(selectContacts).filter(({ id }) => id !== contact?.id);
  const [deleting, setDeleting] = useState(false);
  const { run, busy, problem } = useAction();
  const form = useFormik<ContactFields>({
    initialValues: { name: contact?.name ?? '', destination: contact?.destination ?? '' },
    validate: (fields) => errorsOf(fields, others),
    onSubmit: (fields) => run(() => dispatch(saveContact(fields, contact?.id)).then(onDone)),
  });
  useUnsaved(form.dirty);
  const field = (name: keyof ContactFields) => ({
    value: form.values[name],
    onChangeText: form.handleChange(name),
    error: form.submitCount > 0 ? form.errors[name] : undefined,
  });
  const paste = () => run(async () => form.setFieldValue('destination', await clipboard.paste()));

  return (
    <>
      <TextField label={t('contacts.name')} autoCapitalize="words" {...field('name')} />
      <TextField
        multiline
        figures
        numberOfLines={5}
        label={t('contacts.destination')}
        keyboardType="email-address"
        action={
          form.values.destination === '' && (
            <Button compact variant="text" label={t('common.paste')} onPress={paste} />
          )
        }
        {...field('destination')}
      />
      {problem && <ProblemNotice problem={problem} />}
      <Button label={t('common.save')} busy={busy} onPress={form.submitForm} />
      {contact && (
        <>
          <Button
            compact
            variant="danger"
            label={t('contacts.delete')}
            onPress={() => setDeleting(true)}
          />
          <ConfirmDialog
            danger
            open={deleting}
            title={t('contacts.deleteTitle', { name: contact.name })}
            message={t('contacts.deleteMessage')}
            confirmLabel={t('common.delete')}
            onConfirm={() => {
              setDeleting(false);
              void run(() => dispatch(deleteContact(contact.id)).then(onDone));
            }}
            onCancel={() => setDeleting(false)}
          />
        </>
      )}
    </>
  );
}

import { useFormik } from 'formik';
import { useTranslation } from 'react-i18next';
import {
  convertEntry,
  entryOf,
  knownAmount,
  NO_AMOUNT,
  readAmount,
} from '../../hooks/payment/AmountEntry';
import { useAction } from '../../hooks/useAction';
import { useFormat } from '../../hooks/useFormat';
import { MAX_LABEL_LENGTH } from '../../monero/ledger/addressBook';
import type { RequestFields } from '../../store/receive/requests';
import { problemOf } from '../../utils/problemOf';
import { AmountInput } from '../../components/AmountInput/AmountInput';
import { Button } from '../../components/Button/Button';
import { useUnsaved } from '../../components/FormSheet/FormSheet';
import { Notice } from '../../components/Notice/Notice';
import { ProblemNotice } from '../../components/ProblemNotice/ProblemNotice';
import { ProseField } from '../../components/ProseField/ProseField';

interface RequestFormProps {
  request?: RequestFields;
  /** Part of it has been paid, so it can only be removed. */
  isFixed: boolean;
  /** Null removes it. A rejection keeps the form open. */
  onDone: (request: RequestFields | null) => Promise<unknown>;
}

export function RequestForm({ request, isFixed, onDone }: RequestFormProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const mark = format.decimalMark;
  const { run, busy, problem } = useAction();

  const form = useFormik({
    initialValues: {
      entry: request?.amount
        ? convertEntry(entryOf(request.amount, mark), request.rate, mark)
        : NO_AMOUNT,
      description: request?.description ?? '',
    },
    onSubmit({ entry, description }) {
      if (fault) return;
      const amount = knownAmount(entry, mark);
      const rate = amount ? entry.rate : undefined;
      return run(() => onDone(amount || description.trim() ? { amount, description, rate } : null));
    },
  });
  const { entry, description } = form.values;
  const fault = entry.text.trim() === '' ? undefined : problemOf(() => readAmount(entry, mark));
  useUnsaved(form.dirty);

  return (
    <>
      {isFixed ? (
        <Notice message={t('receive.requestFixed')} />
      ) : (
        <>
          <AmountInput
            label={t('payment.amount')}
            stored={entry}
            error={form.submitCount > 0 && fault ? format.problem(fault) : undefined}
            onChange={(changed) => form.setFieldValue('entry', changed)}
          />
          <ProseField
            label={t('receive.label')}
            hint={t('receive.requestLabelHint')}
            placeholder={t('common.optional')}
            maxLength={MAX_LABEL_LENGTH}
            value={description}
            onChangeText={form.handleChange('description')}
          />
          <Button label={t('common.done')} busy={busy} onPress={form.submitForm} />
        </>
      )}
      {problem && <ProblemNotice problem={problem} />}
      {request && (
        <Button
          variant="text"
          label={t('receive.removeRequest')}
          onPress={() => run(() => onDone(null))}
        />
      )}
    </>
  );
}

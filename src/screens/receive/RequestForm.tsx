import { useFormik } from 'formik';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import type { Request } from './useReceiving';
import { atomicText } from '../../monero/amount';
import { parseAmount } from '../../monero/amountInput';
import { MAX_LABEL_LENGTH } from '../../monero/ledger/addressBook';
import { problemOf } from '../../utils/problemOf';
import { Button } from '../../components/Button/Button';
import { useUnsaved } from '../../components/FormSheet/FormSheet';
import { FieldUnit, TextField } from '../../components/TextField/TextField';

export function RequestForm({
  request,
  onDone,
}: {
  request?: Request;
  onDone: (request?: Request) => void;
}) {
  const { t } = useTranslation();
  const format = useFormat();
  const readAmount = (text: string) =>
    text.trim() === '' ? null : atomicText(parseAmount(text, format.decimalMark));

  const form = useFormik({
    initialValues: {
      amount: request?.amount ? format.amount(request.amount) : '',
      description: request?.description ?? '',
    },
    validate(values) {
      const problem = problemOf(() => readAmount(values.amount));
      return problem && { amount: format.problem(problem) };
    },
    onSubmit(values) {
      const [amount, description] = [readAmount(values.amount), values.description.trim()];
      onDone(amount || description ? { amount, description } : undefined);
    },
  });

  useUnsaved(form.dirty);

  return (
    <>
      <TextField
        label={t('payment.amount')}
        inputMode="decimal"
        placeholder="0"
        value={form.values.amount}
        error={form.submitCount > 0 ? form.errors.amount : undefined}
        onChangeText={form.handleChange('amount')}
        action={<FieldUnit>XMR</FieldUnit>}
      />
      <TextField
        label={t('receive.label')}
        hint={t('receive.requestLabelHint')}
        placeholder={t('common.optional')}
        autoCapitalize="sentences"
        maxLength={MAX_LABEL_LENGTH}
        value={form.values.description}
        onChangeText={form.handleChange('description')}
      />
      <Button label={t('common.done')} onPress={form.submitForm} />
      {request && (
        <Button variant="text" label={t('receive.removeRequest')} onPress={() => onDone()} />
      )}
    </>
  );
}

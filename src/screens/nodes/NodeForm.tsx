import { useFormik } from 'formik';
import { useTranslation } from 'react-i18next';

import { useAppDispatch } from '../../hooks/store';
import { useAction } from '../../hooks/useAction';
import { useFormat } from '../../hooks/useFormat';
import { isEncryptedUrl } from '../../monero/nodeUrl';
import { saveNode } from '../../store/network/editNetwork';
import { fieldsOf, readNodeFields } from '../../store/network/NodeEntry';
import type { NodeEntry, NodeFields } from '../../store/network/NodeEntry';
import { Button } from '../../components/Button/Button';
import { useUnsaved } from '../../components/FormSheet/FormSheet';
import { Column } from '../../components/Layout/Layout';
import { Notice } from '../../components/Notice/Notice';
import { TextField } from '../../components/TextField/TextField';
import { NodeTest } from './NodeTest';

interface NodeFormProps {
  /** Undefined for a new node. */
  saved?: NodeEntry;
  onSaved: () => void;
}

export function NodeForm({ saved, onSaved }: NodeFormProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const dispatch = useAppDispatch();
  const saving = useAction();
  const form = useFormik({
    initialValues: fieldsOf(saved),
    onSubmit: (values) =>
      saving.run(async () => {
        const entry = readNodeFields(values).node;
        if (!entry) return;
        await dispatch(saveNode(entry, saved?.url));
        onSaved();
      }),
  });
  useUnsaved(form.dirty);

  const { node, problems } = readNodeFields(form.values);
  const field = (name: keyof NodeFields) => ({
    label: t(`nodes.${name}`),
    value: form.values[name],
    onChangeText: form.handleChange(name),
    error: form.submitCount > 0 && problems[name] ? format.problem(problems[name]) : undefined,
  });
  const hint = () => {
    if (!node) return undefined;
    return isEncryptedUrl(node.url) ? node.url : t('nodes.plainHint', { url: node.url });
  };

  return (
    <>
      <TextField
        {...field('address')}
        inputMode="url"
        placeholder="https://node.example.org"
        hint={hint()}
      />
      <TextField {...field('port')} inputMode="numeric" placeholder={t('common.optional')} />
      <TextField {...field('username')} placeholder={t('common.optional')} />
      <TextField {...field('password')} secureTextEntry placeholder={t('common.optional')} />
      {saving.problem && <Notice tone="danger" message={format.problem(saving.problem)} />}
      <Column $gap="sm">
        <NodeTest node={node} onInvalid={form.submitForm} />
        <Button
          label={t(saved ? 'common.save' : 'nodes.saveAndUse')}
          busy={saving.busy}
          onPress={form.submitForm}
        />
      </Column>
    </>
  );
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useAction } from '../../../hooks/useAction';
import { useBackButton } from '../../../hooks/useBackButton';
import type { RestoreFormState } from './useRestoreForm';
import { isUnchecked } from '../../../monero/seed/readPhrase';
import type { RestoredDraft } from '../../../store/restore/draftWallet';
import { goBack } from '../../../utils/goBack';
import { Button } from '../../../components/Button/Button';
import { Chips } from '../../../components/Chips/Chips';
import { ConfirmDialog } from '../../../components/ConfirmDialog/ConfirmDialog';
import { Inert } from '../../../components/Inert/Inert';
import { Column } from '../../../components/Layout/Layout';
import { Notice } from '../../../components/Notice/Notice';
import { Screen } from '../../../components/Screen/Screen';
import { SecretScreen } from '../../../components/SecretScreen/SecretScreen';
import { SwitchRow } from '../../../components/SwitchRow/SwitchRow';
import { Text } from '../../../components/Text/Text';
import { FileFields } from './FileFields';
import { KeyFields } from './KeyFields';
import { RestoreOptions } from './RestoreOptions';
import { RestoreStatus } from './RestoreStatus';
import { WalletSources } from './WalletSources';
import { WordBoxes } from './WordBoxes';
import { WordSuggestions } from './WordSuggestions';

const LENGTHS = [16, 24, 25] as const;

interface RestoreFormProps {
  form: RestoreFormState;
  onScan: () => void;
  onDerived: (draft: RestoredDraft) => void;
}

export function RestoreForm({ form, onScan, onDerived }: RestoreFormProps) {
  const { t } = useTranslation();
  const { seed, derive, kind, edition } = form;
  const { count } = seed.entry;
  const [leaving, setLeaving] = useState(false);
  const { run, busy, problem: refusal } = useAction();
  // A refusal is about what was submitted, and goes when that changes.
  const [submitted, setSubmitted] = useState<unknown[]>([]);
  const isRefused = submitted.every((value, index) => value === edition[index]);

  const leave = () => (form.isEmpty ? goBack() : setLeaving(true));
  useBackButton(leave);

  const submit = () =>
    run(async () => {
      Keyboard.dismiss();
      setSubmitted(edition);
      if (derive) onDerived(await derive());
    });

  const { editing } = seed;
  return (
    <Screen
      title={t('restore.title')}
      onLeave={leave}
      action={
        !form.isEmpty && (
          <Button
            compact
            variant="text"
            label={t('restore.clear')}
            disabled={busy}
            onPress={form.clear}
          />
        )
      }
      footer={
        <>
          <RestoreStatus form={form} refusal={isRefused ? refusal : undefined} />
          {kind === 'words' && editing !== null && (
            <SecretScreen>
              <WordSuggestions seed={seed} position={editing} />
            </SecretScreen>
          )}
          <Button label={t('common.continue')} disabled={!derive} busy={busy} onPress={submit} />
        </>
      }
    >
      <SecretScreen>
        <Inert inert={busy}>
          <Column>
            <Text variant="caption" color="muted">
              {t('restore.message')}
            </Text>
            <WalletSources form={form} onScan={onScan} />
            {kind !== 'file' && (
              <Chips<(typeof LENGTHS)[number] | 'keys'>
                label={t('seed.type')}
                options={[
                  ...LENGTHS.map((value) => ({
                    value,
                    label: t('restore.count', { count: value }),
                  })),
                  { value: 'keys', label: t('seed.schemes.keys') },
                ]}
                value={kind === 'keys' ? kind : count === 12 ? 24 : count}
                onChange={(chosen) => {
                  form.setKind(chosen === 'keys' ? chosen : 'words');
                  if (chosen !== 'keys') seed.setCount(chosen);
                }}
              />
            )}
            {kind === 'words' && <WordFields form={form} />}
            {kind === 'keys' && <KeyFields form={form} />}
            {kind === 'file' && form.file && <FileFields form={form} file={form.file} />}
          </Column>
        </Inert>
      </SecretScreen>
      <ConfirmDialog
        danger
        open={leaving}
        title={t('restore.discardTitle')}
        message={t('restore.discardMessage')}
        confirmLabel={t('restore.discard')}
        onConfirm={goBack}
        onCancel={() => setLeaving(false)}
      />
    </Screen>
  );
}

function WordFields({ form }: Pick<RestoreFormProps, 'form'>) {
  const { t } = useTranslation();
  const { entry, phrase, setCount } = form.seed;
  return (
    <>
      {(entry.count === 12 || entry.count === 24) && (
        <SwitchRow
          title={t('restore.twelveWords')}
          value={entry.count === 12}
          onChange={(twelve) => setCount(twelve ? 12 : 24)}
        />
      )}
      <WordBoxes form={form} />
      {phrase && isUnchecked(phrase) && <Notice tone="warning" message={t('restore.unchecked')} />}
      <RestoreOptions form={form} />
    </>
  );
}

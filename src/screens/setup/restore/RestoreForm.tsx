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
import { RestoreOptions } from './RestoreOptions';
import { RestoreStatus } from './RestoreStatus';
import { WordBoxes } from './WordBoxes';
import { WordSuggestions } from './WordSuggestions';

const LENGTHS = [16, 24, 25] as const;

interface RestoreFormProps {
  form: RestoreFormState;
  onDerived: (draft: RestoredDraft) => void;
}

export function RestoreForm({ form, onDerived }: RestoreFormProps) {
  const { t } = useTranslation();
  const { seed, derive } = form;
  const { count } = seed.entry;
  const [leaving, setLeaving] = useState(false);
  const { run, busy, problem: refusal } = useAction();
  // A refusal is about the words that were submitted, and goes when they change.
  const [submitted, setSubmitted] = useState<unknown[]>([]);
  const current = [seed.entry, form.passphrase, form.derivation];
  const isRefused = submitted.every((value, index) => value === current[index]);

  const leave = () => (form.isEmpty ? goBack() : setLeaving(true));
  useBackButton(leave);

  const submit = () =>
    run(async () => {
      Keyboard.dismiss();
      setSubmitted(current);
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
          {editing !== null && (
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
            <Text color="muted">{t('restore.message')}</Text>
            <Chips
              label={t('seed.type')}
              options={LENGTHS.map((value) => ({
                value,
                label: t('restore.count', { count: value }),
              }))}
              value={count === 12 ? 24 : count}
              onChange={seed.setCount}
            />
            {(count === 12 || count === 24) && (
              <SwitchRow
                title={t('restore.twelveWords')}
                value={count === 12}
                onChange={(twelve) => seed.setCount(twelve ? 12 : 24)}
              />
            )}
            <WordBoxes form={form} />
            {seed.phrase && isUnchecked(seed.phrase) && (
              <Notice tone="warning" message={t('restore.unchecked')} />
            )}
            <RestoreOptions form={form} />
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

import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch } from '../../../hooks/store';
import { useAction } from '../../../hooks/useAction';
import { viewKeyIn } from '../../../monero/keys';
import type { SpendingSeed } from '../../../monero/seed/Seed';
import { equalWordsOf } from '../../../store/restore/draftWallet';
import { AddressText } from '../../../components/AddressText/AddressText';
import { Chips } from '../../../components/Chips/Chips';
import { CopyButton } from '../../../components/CopyButton/CopyButton';
import { Detail, DetailList } from '../../../components/DetailList/DetailList';
import { Notice } from '../../../components/Notice/Notice';
import { ProblemNotice } from '../../../components/ProblemNotice/ProblemNotice';
import { useSecretScreen } from '../../../components/SecretScreen/SecretScreen';
import { SeedWords } from '../../../components/SeedWords/SeedWords';
import { Text } from '../../../components/Text/Text';

type Form = 'seed' | 'equalWords' | 'keys';

/** Each form in which another wallet can take this one over. */
export function SecretForms({ seed }: { seed: SpendingSeed }) {
  useSecretScreen();
  const { t } = useTranslation();
  const isUniversal = seed.words.length === 25 && seed.passphrase === '';
  const options: { value: Form; label: string }[] = [
    ...(seed.words.length > 0 ? [{ value: 'seed' as const, label: t('seed.words') }] : []),
    ...(isUniversal || seed.viewKey
      ? []
      : [{ value: 'equalWords' as const, label: t('restore.count', { count: 25 }) }]),
    { value: 'keys', label: t('seed.schemes.keys') },
  ];
  const [form, setForm] = useState(options[0]?.value);

  return (
    <>
      {options.length > 1 && (
        <Chips tabs label={t('seed.type')} options={options} value={form} onChange={setForm} />
      )}
      {form === 'seed' && seed.passphrase !== '' && (
        <Notice tone="warning" message={t('viewSeed.passphraseToo')} />
      )}
      {form === 'seed' && <SeedWords words={seed.words} />}
      {form === 'equalWords' && <EqualWords spendKey={seed.spendKey} />}
      {form === 'keys' && <Keys seed={seed} />}
    </>
  );
}

function EqualWords({ spendKey }: Pick<SpendingSeed, 'spendKey'>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [words, setWords] = useState<string[]>();
  const { run, problem } = useAction();
  const load = useEffectEvent(() => run(() => dispatch(equalWordsOf(spendKey)).then(setWords)));
  useEffect(() => void load(), []);
  return (
    <>
      <Text variant="caption" color="muted">
        {t('viewSeed.equalWords')}
      </Text>
      {problem && <ProblemNotice problem={problem} />}
      {words && <SeedWords words={words} />}
    </>
  );
}

function Keys({ seed }: { seed: SpendingSeed }) {
  const { t } = useTranslation();
  const keys = [
    [t('seed.spendKey'), seed.spendKey],
    [t('seed.viewKey'), viewKeyIn(seed)],
  ] as const;
  return (
    <>
      {seed.viewKey && <Notice message={t('viewSeed.keysOnly')} />}
      <DetailList>
        {keys.map(([label, key]) => (
          <Detail key={label} label={label} action={<CopyButton secret text={key} />}>
            <AddressText value={key} />
          </Detail>
        ))}
      </DetailList>
      <Notice tone="warning" message={t('viewSeed.keysWarning')} />
    </>
  );
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useNewSeed } from './useNewSeed';
import { Button } from '../../../components/Button/Button';
import { FinishSetup } from '../FinishSetup';
import { ProblemNotice } from '../../../components/ProblemNotice/ProblemNotice';
import { Screen } from '../../../components/Screen/Screen';
import { SecretScreen } from '../../../components/SecretScreen/SecretScreen';
import { SeedWords } from '../../../components/SeedWords/SeedWords';
import { Skeleton } from '../../../components/Skeleton/Skeleton';
import { Text } from '../../../components/Text/Text';
import { BackupCheck } from './BackupCheck';

/** The height of eight rows of words. */
const WORDS_HEIGHT = 424;

export function CreateWallet() {
  const { t } = useTranslation();
  const { made, problem, retry } = useNewSeed();
  const [step, setStep] = useState<'words' | 'check' | 'finish'>('words');
  const [name, setName] = useState('');

  if (made && step === 'finish') {
    return <FinishSetup draft={made.draft} name={name} onBack={() => setStep('words')} />;
  }
  if (made && step === 'check') {
    return (
      <BackupCheck
        words={made.draft.seed.words}
        asked={made.asked}
        name={name}
        onNameChange={setName}
        onPassed={() => setStep('finish')}
        onBack={() => setStep('words')}
      />
    );
  }
  return (
    <Screen
      title={t('create.title')}
      footer={
        problem ? (
          <Button label={t('common.retry')} onPress={retry} />
        ) : (
          <Button label={t('common.continue')} disabled={!made} onPress={() => setStep('check')} />
        )
      }
    >
      <Text color="muted">{t('create.message')}</Text>
      <SecretScreen>{made && <SeedWords words={made.draft.seed.words} />}</SecretScreen>
      {problem && <ProblemNotice problem={problem} />}
      {!made && !problem && <Skeleton height={WORDS_HEIGHT} />}
    </Screen>
  );
}

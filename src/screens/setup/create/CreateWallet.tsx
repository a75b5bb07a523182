import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useNewSeed } from './useNewSeed';
import { useBackButton } from '../../../hooks/useBackButton';
import { incomingLinks } from '../../../services/incomingLinks/incomingLinks';
import { goBack } from '../../../utils/goBack';
import { ConfirmDialog } from '../../../components/ConfirmDialog/ConfirmDialog';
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
  const seed = useNewSeed();
  const { made } = seed;
  const [step, setStep] = useState<'words' | 'check' | 'finish'>('words');
  const [name, setName] = useState('');
  // A link would lead away from words that the user may have written down.
  useEffect(() => incomingLinks.hold(), []);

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
  return <NewWords {...seed} onContinue={() => setStep('check')} />;
}

function NewWords({
  made,
  problem,
  retry,
  onContinue,
}: ReturnType<typeof useNewSeed> & { onContinue: () => void }) {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);
  const leave = () => (made ? setAsking(true) : goBack());
  useBackButton(leave);

  return (
    <Screen
      title={t('create.title')}
      onLeave={leave}
      footer={
        problem ? (
          <Button label={t('common.retry')} onPress={retry} />
        ) : (
          <Button label={t('common.continue')} disabled={!made} onPress={onContinue} />
        )
      }
    >
      <Text color="muted">{t('create.message')}</Text>
      <SecretScreen>{made && <SeedWords words={made.draft.seed.words} />}</SecretScreen>
      {problem && <ProblemNotice problem={problem} />}
      {!made && !problem && <Skeleton height={WORDS_HEIGHT} />}
      <ConfirmDialog
        danger
        open={asking}
        title={t('create.discardTitle')}
        message={t('create.discardMessage')}
        confirmLabel={t('create.discard')}
        onConfirm={goBack}
        onCancel={() => setAsking(false)}
      />
    </Screen>
  );
}

import { useTranslation } from 'react-i18next';
import { useServices } from '../../hooks/store';
import { useAction } from '../../hooks/useAction';
import { Button } from '../Button/Button';
import { Notice } from '../Notice/Notice';
import { ProblemNotice } from '../ProblemNotice/ProblemNotice';
import { useSecretScreen } from '../SecretScreen/SecretScreen';
import { Text } from '../Text/Text';
import { showToast } from '../Toast/Toast';
import { SeedGrid, SeedPill, SEPARATE_LETTERS } from './SeedPill';

export function SeedWords({ words }: { words: readonly string[] }) {
  useSecretScreen();
  const { t } = useTranslation();
  const { clipboard } = useServices();
  const { run, problem } = useAction();
  const copy = () =>
    run(async () => {
      await clipboard.copySecret(words.join(' '));
      showToast(t('seed.copied'));
    });

  return (
    <>
      <SeedGrid role="list" aria-label={t('seed.words')}>
        {words.map((word, index) => (
          <SeedPill
            key={index}
            position={index + 1}
            label={t('seed.numberedWord', { position: index + 1, word })}
          >
            <Text variant="label" style={SEPARATE_LETTERS}>
              {word}
            </Text>
          </SeedPill>
        ))}
      </SeedGrid>
      <Button compact variant="text" icon="copy" label={t('seed.copy')} onPress={copy} />
      {problem && <ProblemNotice problem={problem} />}
      <Notice tone="warning" message={t('seed.warning')} />
    </>
  );
}

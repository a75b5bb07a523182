import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInputInstance } from 'react-native';
import { useBackButton } from '../../../hooks/useBackButton';
import { splitWords } from '../../../monero/seed/typedWords';
import { Button } from '../../../components/Button/Button';
import { Column } from '../../../components/Layout/Layout';
import { Screen } from '../../../components/Screen/Screen';
import { SecretScreen } from '../../../components/SecretScreen/SecretScreen';
import { SeedWordBox } from '../SeedWordBox';
import { Text } from '../../../components/Text/Text';
import { WalletNameField } from '../WalletNameField';

interface BackupCheckProps {
  words: readonly string[];
  /** From 0. */
  asked: readonly number[];
  name: string;
  onNameChange: (name: string) => void;
  onPassed: () => void;
  onBack: () => void;
}

/** The words are typed with no suggestions, since picking from a few would prove no backup. */
export function BackupCheck({
  words,
  asked,
  name,
  onNameChange,
  onPassed,
  onBack,
}: BackupCheckProps) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState<Record<number, string>>({});
  const [focused, setFocused] = useState<number | null>(null);
  const boxes = useRef<(TextInputInstance | null)[]>([]);
  useBackButton(onBack);

  const answer = (index: number) => splitWords(typed[index] ?? '').join(' ');
  const isRight = (index: number) => answer(index) === words[index];
  // Marking each letter as it is typed would let the word be guessed, and not read from paper.
  const isWrong = (index: number) => !!typed[index] && !isRight(index) && focused !== index;
  const isComplete = asked.every((index) => typed[index]);

  const submit = () => {
    if (asked.every(isRight)) return onPassed();
    setFocused(null);
  };

  return (
    <Screen
      title={t('create.checkTitle')}
      onLeave={onBack}
      footer={<Button label={t('common.continue')} disabled={!isComplete} onPress={submit} />}
    >
      <Text color="muted">{t('create.checkMessage')}</Text>
      <SecretScreen>
        {asked.map((index, order) => (
          <Column key={index} $gap="xs">
            <Text variant="caption" color="muted" aria-hidden>
              {t('seed.word', { position: index + 1 })}
            </Text>
            <SeedWordBox
              wide
              ref={(box) => void (boxes.current[order] = box)}
              position={index + 1}
              autoFocus={order === 0}
              value={typed[index] ?? ''}
              invalid={isWrong(index)}
              onChangeText={(text) => {
                setFocused(index);
                setTyped((before) => ({ ...before, [index]: text }));
              }}
              onFocusChange={(now) => !now && setFocused(null)}
              onSubmitEditing={() =>
                order + 1 < asked.length ? boxes.current[order + 1]?.focus() : submit()
              }
            />
            {isWrong(index) && (
              <Text variant="caption" color="danger" role="alert">
                {t('create.wrongWord', { position: index + 1 })}
              </Text>
            )}
          </Column>
        ))}
      </SecretScreen>
      <Button compact variant="text" label={t('create.showAgain')} onPress={onBack} />
      <WalletNameField value={name} onChangeText={onNameChange} />
    </Screen>
  );
}

import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { isUnchecked } from '../../../monero/seed/readPhrase';
import { Button } from '../../../components/Button/Button';
import { IconButton } from '../../../components/IconButton/IconButton';
import { Inline } from '../../../components/Layout/Layout';
import { useSecretScreen } from '../../../components/SecretScreen/SecretScreen';
import type { RestoreFormState } from './useRestoreForm';

// In a browser, a click would take the focus from the box and so remove its own target.
const KEEP_FOCUS = { onMouseDown: (event: { preventDefault(): void }) => event.preventDefault() };

interface WordSuggestionsProps {
  seed: RestoreFormState['seed'];
  /** The box that is being typed in. */
  position: number;
}

/** Stands in for the keyboard's own suggestions, which would learn the seed, and moves later words. */
export function WordSuggestions({ seed, position }: WordSuggestionsProps) {
  useSecretScreen();
  const { t } = useTranslation();
  if (seed.phrase && !isUnchecked(seed.phrase)) return null;
  const hasLaterWords = seed.entry.boxes.slice(position + 1).some(Boolean);
  const isAmongWords = hasLaterWords || position >= seed.entry.count;
  if (seed.suggestions.length === 0 && !isAmongWords) return null;
  return (
    <Inline {...KEEP_FOCUS}>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="always"
        showsHorizontalScrollIndicator={false}
      >
        <Inline role="group" aria-label={t('restore.suggestions')}>
          {seed.suggestions.map((word) => (
            <Button
              key={word}
              compact
              variant="secondary"
              label={word}
              onPress={() => seed.pick(position, word)}
            />
          ))}
        </Inline>
      </ScrollView>
      {isAmongWords && (
        <>
          <IconButton
            icon="add"
            label={t('restore.insertWord', { position: position + 1 })}
            onPress={() => seed.openGap(position)}
          />
          <IconButton
            icon="trash"
            label={t('restore.removeWord', { position: position + 1 })}
            onPress={() => seed.removeWord(position)}
          />
        </>
      )}
    </Inline>
  );
}

import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Button } from '../../../components/Button/Button';
import { Inline } from '../../../components/Layout/Layout';
import { useSecretScreen } from '../../../components/SecretScreen/SecretScreen';

// In a browser, a click would take the focus from the box and so remove its own target.
const KEEP_FOCUS = { onMouseDown: (event: { preventDefault(): void }) => event.preventDefault() };

interface WordSuggestionsProps {
  words: readonly string[];
  onPick: (word: string) => void;
}

/** Stands in for the keyboard's own suggestions, which would learn the seed. */
export function WordSuggestions({ words, onPick }: WordSuggestionsProps) {
  useSecretScreen();
  const { t } = useTranslation();
  if (words.length === 0) return null;
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
    >
      <Inline role="group" aria-label={t('restore.suggestions')} {...KEEP_FOCUS}>
        {words.map((word) => (
          <Button
            key={word}
            compact
            variant="secondary"
            label={word}
            onPress={() => onPick(word)}
          />
        ))}
      </Inline>
    </ScrollView>
  );
}

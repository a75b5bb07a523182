import { useLayoutEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, type TextInputInstance } from 'react-native';
import { SeedGrid } from '../../../components/SeedWords/SeedPill';
import { SeedWordBox } from '../SeedWordBox';
import type { RestoreFormState } from './useRestoreForm';

export function WordBoxes({ form: { seed, anyAlphabet, enterWord } }: { form: RestoreFormState }) {
  const { t } = useTranslation();
  const inputs = useRef<(TextInputInstance | null)[]>([]);
  const { move } = seed;
  // After drawing, since the box may be a new one.
  useLayoutEffect(() => {
    if (!move) return;
    const input = inputs.current[move.to];
    if (input) input.focus();
    else Keyboard.dismiss();
  }, [move]);

  return (
    <SeedGrid role="group" aria-label={t('seed.words')}>
      {seed.entry.boxes.slice(0, seed.length).map((text, index) => (
        <SeedWordBox
          key={index}
          ref={(input) => void (inputs.current[index] = input)}
          position={index + 1}
          value={text}
          invalid={seed.unknown.includes(index)}
          anyAlphabet={anyAlphabet}
          onChangeText={(changed) => enterWord(index, changed)}
          onFocusChange={(focused) => seed.changeFocus(index, focused)}
          onSubmitEditing={() => seed.moveTo(index + 1)}
        />
      ))}
    </SeedGrid>
  );
}

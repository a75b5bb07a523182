import { useState, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, TextInput, type TextInputInstance, type TextInputProps } from 'react-native';
import { useTheme } from 'styled-components/native';
import { useSecretScreen } from '../../components/SecretScreen/SecretScreen';
import { SeedPill, SEPARATE_LETTERS } from '../../components/SeedWords/SeedPill';
import { memoWithHandlers } from '../../utils/memoWithHandlers';

interface SeedWordBoxProps extends Pick<
  TextInputProps,
  'value' | 'onChangeText' | 'onSubmitEditing' | 'autoFocus'
> {
  /** From 1. */
  position: number;
  invalid: boolean;
  wide?: boolean;
  /** Android's keyboards learn nothing from a password field, but offer only Latin letters there. */
  anyAlphabet?: boolean;
  onFocusChange: (focused: boolean) => void;
  ref?: Ref<TextInputInstance>;
}

export const SeedWordBox = memoWithHandlers(function SeedWordBox({
  position,
  invalid,
  wide,
  anyAlphabet,
  onFocusChange,
  ...input
}: SeedWordBoxProps) {
  useSecretScreen();
  const { t } = useTranslation();
  const { colors, fonts, fontSizes, scheme, sizes } = useTheme();
  const [focused, setFocused] = useState(false);
  const changeFocus = (now: boolean) => () => {
    setFocused(now);
    onFocusChange(now);
  };
  const restingBorder = focused ? 'primary' : 'line';

  return (
    <SeedPill position={position} wide={wide} border={invalid ? 'danger' : restingBorder}>
      <TextInput
        aria-label={t('seed.word', { position })}
        aria-invalid={invalid}
        autoCorrect={false}
        autoCapitalize="none"
        autoComplete="off"
        spellCheck={false}
        importantForAutofill="no"
        textContentType="none"
        keyboardType={Platform.OS === 'android' && !anyAlphabet ? 'visible-password' : 'default'}
        keyboardAppearance={scheme}
        enterKeyHint="next"
        submitBehavior="submit"
        // A pasted phrase then replaces the box's word instead of joining it.
        selectTextOnFocus={!focused && !!input.value}
        cursorColor={colors.primary}
        onFocus={changeFocus(true)}
        onBlur={changeFocus(false)}
        style={{
          ...SEPARATE_LETTERS,
          flex: 1,
          minWidth: 0,
          minHeight: sizes.target,
          padding: 0,
          color: invalid ? colors.danger : colors.text,
          fontFamily: fonts.bold,
          fontSize: fontSizes.body,
          outlineStyle: 'solid',
          outlineWidth: 0,
        }}
        {...input}
      />
    </SeedPill>
  );
});

import { useState, type ComponentRef, type ReactNode, type Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import styled, { useTheme } from 'styled-components/native';
import type { ColorName } from '../../styles/theme';
import { Icon, type IconName } from '../Icon/Icon';
import { Column } from '../Layout/Layout';
import { Text } from '../Text/Text';
import { memoWithHandlers } from '../../utils/memoWithHandlers';

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  /** Keeps the label for screen readers only. */
  hideLabel?: boolean;
  error?: string;
  hint?: string;
  icon?: IconName;
  /** Controls inside the field, at its end. */
  action?: ReactNode;
  /** Small Roboto, for addresses and ids. */
  figures?: boolean;
  ref?: Ref<ComponentRef<typeof TextInput>>;
}

export const TextField = memoWithHandlers(function TextField({
  label,
  hideLabel,
  error,
  hint,
  icon,
  action,
  figures,
  onFocus,
  onBlur,
  ...rest
}: TextFieldProps) {
  const { colors, fonts, fontSizes, scheme, sizes, space } = useTheme();
  const [focused, setFocused] = useState(false);
  const isFigures = figures && !!rest.value;
  const restingBorder = focused ? 'primary' : 'line';
  return (
    <Column $gap="xs">
      {!hideLabel && (
        <Text variant="caption" color="muted" aria-hidden>
          {label}
        </Text>
      )}
      <Box $border={error ? 'danger' : restingBorder}>
        {icon && <Icon name={icon} size={20} color="muted" />}
        <TextInput
          aria-label={label}
          aria-invalid={!!error}
          // Nothing typed into a wallet should reach a dictionary or an autofill service.
          autoCorrect={false}
          autoCapitalize="none"
          autoComplete="off"
          spellCheck={false}
          importantForAutofill="no"
          keyboardAppearance={scheme}
          placeholderTextColor={colors.muted}
          cursorColor={colors.primary}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={{
            flex: 1,
            minWidth: 0,
            minHeight: sizes.control - 2,
            paddingVertical: rest.multiline ? 19 : space.sm,
            ...(rest.multiline && { lineHeight: 20 }),
            paddingHorizontal: space.sm,
            color: colors.text,
            fontFamily: isFigures ? fonts.figures : fonts.regular,
            fontSize: isFigures ? fontSizes.caption : fontSizes.body,
            outlineStyle: 'solid',
            outlineWidth: 0,
          }}
          {...rest}
        />
        {action}
      </Box>
      {!!error && (
        <Text variant="caption" color="danger" role="alert">
          {error}
        </Text>
      )}
      {!error && !!hint && (
        <Text variant="caption" color="muted">
          {hint}
        </Text>
      )}
    </Column>
  );
});

/** The unit of an amount, as a field's `action`. */
export const FieldUnit = styled(Text).attrs({ variant: 'captionBold', color: 'muted' })`
  margin: 0 ${({ theme }) => theme.space.sm}px;
`;

const Box = styled.View<{ $border: ColorName }>`
  flex-direction: row;
  align-items: center;
  padding: 0 ${({ theme }) => theme.space.sm}px;
  border: 1px solid ${({ theme, $border }) => theme.colors[$border]};
  border-radius: ${({ theme }) => theme.radii.sm}px;
  background-color: ${({ theme }) => theme.colors.card};
`;

import { memo } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { useTheme } from 'styled-components/native';
import type { ColorName } from '../../styles/theme';

const VARIANTS = {
  display: { size: 'display', font: 'bold' },
  title: { size: 'title', font: 'bold' },
  heading: { size: 'heading', font: 'bold' },
  subheading: { size: 'large', font: 'bold' },
  label: { size: 'body', font: 'bold' },
  body: { size: 'body', font: 'regular' },
  captionBold: { size: 'caption', font: 'bold' },
  caption: { size: 'caption', font: 'regular' },
  small: { size: 'small', font: 'regular' },
  figures: { size: 'caption', font: 'figures' },
} as const;

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANTS;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
}

export const Text = memo(function Text({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...rest
}: TextProps) {
  const theme = useTheme();
  const { size, font } = VARIANTS[variant];
  const fontSize = theme.fontSizes[size];
  const isLarge = fontSize >= theme.fontSizes.heading;
  return (
    <NativeText
      // Type that is already large grows less, as the system's own titles do.
      maxFontSizeMultiplier={isLarge ? 1.4 : undefined}
      style={[
        {
          fontSize,
          fontFamily: theme.fonts[font],
          lineHeight: Math.round(fontSize * (isLarge ? 1.25 : 1.4)),
          color: theme.colors[color],
          textAlign: align,
          flexShrink: 1,
          maxWidth: '100%',
        },
        style,
      ]}
      {...rest}
    />
  );
});

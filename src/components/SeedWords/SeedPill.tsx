import type { ReactNode } from 'react';
import { useWindowDimensions, type TextStyle } from 'react-native';
import styled from 'styled-components/native';
import type { ColorName } from '../../styles/theme';
import { Text } from '../Text/Text';

/** The narrowest screen, in points at normal text size, on which long words fit two abreast. */
const TWO_COLUMN_WIDTH = 350;

/** In this font the ligature of f and i reads as "fl". */
export const SEPARATE_LETTERS: TextStyle = {
  fontVariant: ['no-common-ligatures'],
  letterSpacing: 0.2,
};

export const SeedGrid = styled.View`
  flex-flow: row wrap;
  justify-content: space-between;
  row-gap: ${({ theme }) => theme.space.sm}px;
`;

interface SeedPillProps {
  /** From 1. */
  position: number;
  border?: ColorName;
  /** Takes a line of its own. */
  wide?: boolean;
  /** Set where the pill is read out as one item. */
  label?: string;
  children: ReactNode;
}

export function SeedPill({ position, border = 'card', wide, label, children }: SeedPillProps) {
  const { width, fontScale } = useWindowDimensions();
  const spoken = label && ({ accessible: true, role: 'listitem', 'aria-label': label } as const);
  return (
    <Frame $border={border} $wide={wide || width / fontScale < TWO_COLUMN_WIDTH} {...spoken}>
      <Text
        variant="figures"
        color={border === 'danger' ? 'danger' : 'muted'}
        align="right"
        aria-hidden
        style={{ minWidth: 18 * fontScale, flexShrink: 0 }}
      >
        {position}
      </Text>
      {children}
    </Frame>
  );
}

const Frame = styled.View<{ $border: ColorName; $wide: boolean }>`
  flex-direction: row;
  align-items: center;
  gap: ${({ theme }) => theme.space.sm}px;
  width: ${({ $wide }) => ($wide ? '100%' : '48.8%')};
  min-height: ${({ theme }) => theme.sizes.target + 2}px;
  padding: 0 ${({ theme }) => theme.space.sm}px 0 12px;
  border: 1px solid ${({ theme, $border }) => theme.colors[$border]};
  border-radius: ${({ theme }) => theme.radii.md}px;
  background-color: ${({ theme }) => theme.colors.card};
`;

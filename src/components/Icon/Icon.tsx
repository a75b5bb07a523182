import { memo } from 'react';
import { View } from 'react-native';
import styled, { useTheme } from 'styled-components/native';
import { ICONS, type IconName } from '../../assets/icons';
import { tint, type ColorName } from '../../styles/theme';

export type { IconName };

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Always decoration: the control or text beside it carries the meaning. */
export const Icon = memo(function Icon({ name, size = 24, color = 'primary' }: IconProps) {
  const Picture = ICONS[name];
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Picture width={size} height={size} color={colors[color]} />
    </View>
  );
});

/** An icon on a tinted disc. */
export function IconBadge({ name, size = 40, color = 'primary' }: IconProps) {
  return (
    <Disc $size={size} $color={color}>
      <Icon name={name} size={size / 2} color={color} />
    </Disc>
  );
}

const Disc = styled.View<{ $size: number; $color: ColorName }>`
  width: ${({ $size }) => $size}px;
  height: ${({ $size }) => $size}px;
  align-items: center;
  justify-content: center;
  border-radius: ${({ theme }) => theme.radii.round}px;
  background-color: ${({ theme, $color }) => tint(theme.colors[$color])};
`;

import { ActivityIndicator } from 'react-native';
import styled, { useTheme } from 'styled-components/native';
import { tint, type Theme } from '../../styles/theme';
import { Icon, type IconName } from '../Icon/Icon';
import { Text } from '../Text/Text';
import { Touchable } from '../Touchable/Touchable';
import { memoWithHandlers } from '../../utils/memoWithHandlers';

function looks({ colors }: Theme) {
  return {
    primary: { ground: colors.fill, color: 'onFill' },
    secondary: { ground: tint(colors.primary), color: 'link' },
    danger: { ground: tint(colors.danger), color: 'danger' },
    text: { ground: 'transparent', color: 'link' },
    dark: { ground: colors.ink, color: 'onFill' },
    onGradient: { ground: 'transparent', color: 'onFill' },
  } as const;
}

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof ReturnType<typeof looks>;
  icon?: IconName;
  /** 44 high with smaller type, for use inside a field, a notice or a row. */
  compact?: boolean;
  disabled?: boolean;
  /** Shows a spinner and takes no taps. */
  busy?: boolean;
  /** For a label that is unclear out of its context. */
  'aria-label'?: string;
}

export const Button = memoWithHandlers(function Button({
  label,
  variant = 'primary',
  icon,
  compact,
  disabled,
  busy,
  onPress,
  ...rest
}: ButtonProps) {
  const theme = useTheme();
  const { ground, color } = looks(theme)[variant];
  const isLow = compact || ground === 'transparent';
  return (
    <Frame
      $ground={ground}
      $height={isLow ? theme.sizes.target : theme.sizes.control}
      $padding={compact && ground === 'transparent' ? theme.space.sm : theme.space.md}
      disabled={disabled || busy}
      aria-busy={busy}
      onPress={() => void onPress()}
      {...rest}
    >
      {busy && <ActivityIndicator aria-hidden color={theme.colors[color]} />}
      {icon && !busy && <Icon name={icon} size={20} color={color} />}
      <Text variant={compact ? 'captionBold' : 'label'} color={color} align="center">
        {label}
      </Text>
    </Frame>
  );
});

const Frame = styled(Touchable)<{ $ground: string; $height: number; $padding: number }>`
  flex-direction: row;
  align-items: center;
  max-width: 100%;
  gap: ${({ theme }) => theme.space.sm}px;
  min-height: ${({ $height }) => $height}px;
  padding: ${({ theme }) => theme.space.sm}px ${({ $padding }) => $padding}px;
  border-radius: ${({ theme }) => theme.radii.md}px;
  background-color: ${({ $ground }) => $ground};
`;

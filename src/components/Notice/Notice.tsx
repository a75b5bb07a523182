import type { ReactNode } from 'react';
import styled from 'styled-components/native';
import { tint, type ColorName } from '../../styles/theme';
import { Button } from '../Button/Button';
import { Icon, type IconName } from '../Icon/Icon';
import { Column } from '../Layout/Layout';
import { Text } from '../Text/Text';

export const TONES = {
  info: { color: 'primary', icon: 'info' },
  success: { color: 'success', icon: 'check' },
  warning: { color: 'warning', icon: 'alert' },
  danger: { color: 'danger', icon: 'alert' },
} as const;

export type Tone = keyof typeof TONES;

export interface NoticeAction {
  label: string;
  onPress: () => void;
}

interface NoticeProps {
  tone?: Tone;
  icon?: IconName;
  title?: string;
  message: string;
  action?: NoticeAction;
  /** Beside `action`, for the rarer way out. */
  otherAction?: NoticeAction;
  children?: ReactNode;
}

export function Notice({
  tone = 'info',
  icon,
  title,
  message,
  action,
  otherAction,
  children,
}: NoticeProps) {
  const { color } = TONES[tone];
  return (
    <Frame $color={color} role={tone === 'danger' ? 'alert' : undefined}>
      <Icon name={icon ?? TONES[tone].icon} size={20} color={color} />
      <Column $gap="xs" $grow>
        {!!title && <Text variant="captionBold">{title}</Text>}
        <Text variant="caption">{message}</Text>
        {children}
        {action && (
          <Action>
            <Button compact variant="text" {...action} />
            {otherAction && <Button compact variant="text" {...otherAction} />}
          </Action>
        )}
      </Column>
    </Frame>
  );
}

const Frame = styled.View<{ $color: ColorName }>`
  flex-direction: row;
  gap: 12px;
  padding: ${({ theme }) => theme.space.md}px;
  border-radius: ${({ theme }) => theme.radii.md}px;
  background-color: ${({ theme, $color }) => tint(theme.colors[$color])};
`;

// Lines the button's label up with the message.
const Action = styled.View`
  flex-direction: row;
  flex-wrap: wrap;
  align-items: flex-start;
  margin: -4px 0 -12px -8px;
`;

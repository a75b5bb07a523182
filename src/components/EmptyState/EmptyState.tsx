import styled from 'styled-components/native';
import { Button } from '../Button/Button';
import { IconBadge, type IconName } from '../Icon/Icon';
import { Text } from '../Text/Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  action?: { label: string; onPress: () => void };
}

export function EmptyState({ icon, title, message, action }: EmptyStateProps) {
  return (
    <Frame>
      <IconBadge name={icon} size={56} />
      <Text variant="label" align="center">
        {title}
      </Text>
      {!!message && (
        <Text variant="caption" color="muted" align="center">
          {message}
        </Text>
      )}
      {action && <Button compact variant="secondary" {...action} />}
    </Frame>
  );
}

const Frame = styled.View`
  align-items: center;
  gap: ${({ theme }) => theme.space.sm}px;
  padding: ${({ theme }) => theme.space.lg}px ${({ theme }) => theme.space.md}px;
`;

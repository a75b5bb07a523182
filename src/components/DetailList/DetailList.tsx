import type { ReactNode } from 'react';
import styled from 'styled-components/native';
import type { ColorName } from '../../styles/theme';
import { Text } from '../Text/Text';

export { CardGroup as DetailList } from '../Card/Card';

interface DetailProps {
  label: string;
  value?: string;
  color?: ColorName;
  strong?: boolean;
  /** Stands beside the label, such as a Copy button. */
  action?: ReactNode;
  /** Stands under the label at full width, such as an address. */
  children?: ReactNode;
}

export function Detail({ label, value, color, strong, action, children }: DetailProps) {
  return (
    <Frame role="group" aria-label={label}>
      <Line>
        <Text variant="caption" color="muted">
          {label}
        </Text>
        {value !== undefined && (
          <Text variant={strong ? 'label' : 'captionBold'} color={color}>
            {value}
          </Text>
        )}
        {action && <Action>{action}</Action>}
      </Line>
      {children}
    </Frame>
  );
}

const Frame = styled.View`
  gap: ${({ theme }) => theme.space.xs}px;
  padding: 12px ${({ theme }) => theme.space.md}px;
`;

const Line = styled.View`
  flex-flow: row wrap;
  align-items: center;
  justify-content: space-between;
  column-gap: ${({ theme }) => theme.space.md}px;
`;

// The target keeps its size without making the line taller.
const Action = styled.View`
  margin: -12px -8px;
`;

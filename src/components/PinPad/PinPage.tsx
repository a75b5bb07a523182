import type { ReactNode } from 'react';
import styled from 'styled-components/native';

import { IconBadge } from '../Icon/Icon';
import { Column } from '../Layout/Layout';
import { Text } from '../Text/Text';
import { useIsShortScreen } from './useIsShortScreen';

interface PinPageProps {
  title: string;
  hint?: string;
  children: ReactNode;
}

/** Fills a screen with a heading over a pad. */
export function PinPage({ title, hint, children }: PinPageProps) {
  const short = useIsShortScreen();
  return (
    <Frame>
      <Column $center $gap="sm">
        {!short && <IconBadge name="lock" size={56} />}
        <Text variant="heading" role="heading" align="center">
          {title}
        </Text>
        {!!hint && (
          <Text variant="caption" color="muted" align="center">
            {hint}
          </Text>
        )}
      </Column>
      {children}
    </Frame>
  );
}

const Frame = styled.View`
  flex-grow: 1;
  justify-content: center;
  gap: ${({ theme }) => theme.space.lg}px;
`;

import type { ReactNode } from 'react';
import styled from 'styled-components/native';

interface ScreenHeaderProps {
  left?: ReactNode;
  right?: ReactNode;
  children?: ReactNode;
}

export function ScreenHeader({ left, right, children }: ScreenHeaderProps) {
  return (
    <Bar>
      <Side>{left}</Side>
      <Middle>{children}</Middle>
      <Side>{right}</Side>
    </Bar>
  );
}

const Bar = styled.View`
  flex-direction: row;
  align-items: center;
  min-height: 56px;
  padding: 0 ${({ theme }) => theme.space.sm}px;
`;

const Side = styled.View`
  flex-direction: row;
  min-width: ${({ theme }) => theme.sizes.target}px;
`;

const Middle = styled.View`
  flex: 1;
  align-items: center;
`;

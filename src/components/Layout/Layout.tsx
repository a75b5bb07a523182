import styled from 'styled-components/native';
import type { SpaceName } from '../../styles/theme';

export const Column = styled.View<{ $gap?: SpaceName; $center?: boolean; $grow?: boolean }>`
  gap: ${({ theme, $gap = 'md' }) => theme.space[$gap]}px;
  align-items: ${({ $center }) => ($center ? 'center' : 'stretch')};
  ${({ $grow }) => $grow && 'flex: 1;'}
`;

export const Inline = styled.View<{
  $gap?: SpaceName;
  $justify?: 'flex-start' | 'center' | 'space-between' | 'flex-end';
  $wrap?: boolean;
}>`
  flex-direction: row;
  align-items: center;
  gap: ${({ theme, $gap = 'sm' }) => theme.space[$gap]}px;
  justify-content: ${({ $justify = 'flex-start' }) => $justify};
  flex-wrap: ${({ $wrap }) => ($wrap ? 'wrap' : 'nowrap')};
`;

export const Fill = styled.View`
  flex: 1;
`;

import { Children, Fragment, type ReactNode } from 'react';
import styled from 'styled-components/native';

export const Card = styled.View`
  gap: ${({ theme }) => theme.space.sm}px;
  padding: ${({ theme }) => theme.space.md}px;
  border-radius: ${({ theme }) => theme.radii.md}px;
  background-color: ${({ theme }) => theme.colors.card};
`;

/** Joins rows into one card, with a line between them. */
export function CardGroup({ children }: { children: ReactNode }) {
  return (
    <Group>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={typeof child === 'object' && 'key' in child ? child.key : index}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </Group>
  );
}

const Group = styled.View`
  overflow: hidden;
  border-radius: ${({ theme }) => theme.radii.md}px;
  background-color: ${({ theme }) => theme.colors.card};
`;

const Divider = styled.View`
  height: 1px;
  margin: 0 ${({ theme }) => theme.space.md}px;
  opacity: 0.5;
  background-color: ${({ theme }) => theme.colors.line};
`;

import type { ReactNode } from 'react';
import { Column, Inline } from '../Layout/Layout';
import { Text } from '../Text/Text';

interface SectionProps {
  title: string;
  action?: ReactNode;
  children: ReactNode;
}

export function Section({ title, action, children }: SectionProps) {
  return (
    <Column $gap="sm">
      <Inline $justify="space-between" $wrap>
        <Text variant="label" role="heading" aria-level={2}>
          {title}
        </Text>
        {action}
      </Inline>
      {children}
    </Column>
  );
}

import type { ReactNode } from 'react';
import { Column } from '@/ui/layout';
import { Text } from '@/ui/Text';

export function Section({ title, children }: { title: string; children: ReactNode }) {
  return (
    <Column gap="sm">
      <Text variant="label" color="muted" level={2}>
        {title}
      </Text>
      {children}
    </Column>
  );
}

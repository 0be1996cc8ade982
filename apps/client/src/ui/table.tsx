import type { ReactNode } from 'react';
import type { ViewStyle } from 'react-native';
import { Column, Row } from './layout';
import { Text } from './Text';
import { space } from './theme';

export interface TableColumn {
  caption: string;
  size: Pick<ViewStyle, 'flex' | 'width'>;
}

export function TableCaptions({ columns }: { columns: Record<string, TableColumn> }) {
  return (
    <Row aria-hidden gap="lg" style={{ paddingHorizontal: space.lg, paddingVertical: space.md }}>
      {Object.entries(columns).map(([name, { caption, size }]) => (
        <Text key={name} variant="label" color="muted" style={size}>
          {caption}
        </Text>
      ))}
    </Row>
  );
}

export function Cell({ column, children }: { column: TableColumn; children?: ReactNode }) {
  return (
    <Column gap="none" style={column.size}>
      {typeof children === 'string' ? <Text>{children}</Text> : children}
    </Column>
  );
}

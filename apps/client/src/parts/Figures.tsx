import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/Text';

/** Labeled numbers side by side. A figure that does not exist reads as a word, never as zero. */
export function Figures({ figures }: { figures: Record<string, string | null> }) {
  return (
    <Row wrap gap="md" align="flex-start">
      {Object.entries(figures).map(([label, value]) => (
        <Column key={label} gap="none" style={{ flexGrow: 1, flexBasis: 84 }}>
          <Text variant="small" color="muted">
            {label}
          </Text>
          <Text variant={value ? 'strong' : 'body'} color={value ? 'text' : 'muted'}>
            {value ?? 'None'}
          </Text>
        </Column>
      ))}
    </Row>
  );
}

import { Column } from '@/ui/layout';
import { Text } from '@/ui/Text';

/** `about` says what the section is for. */
export function SectionHeading({ title, about }: { title: string; about?: string }) {
  return (
    <Column gap="none">
      <Text variant="heading" level={2}>
        {title}
      </Text>
      {about !== undefined && (
        <Text variant="small" color="muted">
          {about}
        </Text>
      )}
    </Column>
  );
}

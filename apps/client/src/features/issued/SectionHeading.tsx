import { Column } from '@/ui/layout';
import { Text } from '@/ui/Text';

export function SectionHeading({ title, about }: { title: string; about: string }) {
  return (
    <Column gap="none">
      <Text variant="heading" level={2}>
        {title}
      </Text>
      <Text variant="small" color="muted">
        {about}
      </Text>
    </Column>
  );
}

import { Text } from '@/ui/Text';
import { space } from '@/ui/theme';

export const SectionTitle = ({ children }: { children: string }) => (
  <Text variant="heading" level={2} style={{ marginBottom: space.sm }}>
    {children}
  </Text>
);

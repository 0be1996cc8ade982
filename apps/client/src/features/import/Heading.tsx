import { Text } from '@/ui/Text';
import { space } from '@/ui/theme';

/** Sits closer to the card that it names than to the one before. */
export const Heading = ({ children }: { children: string }) => (
  <Text variant="heading" level={2} style={{ marginBottom: -space.sm }}>
    {children}
  </Text>
);

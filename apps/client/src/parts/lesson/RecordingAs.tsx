import { Row } from '@/ui/layout';
import { Tap } from '@/ui/Tap';
import { Text } from '@/ui/Text';
import { space, touch } from '@/ui/theme';

/** On a shared device, the only thing that tells whose name the entries will carry. */
export function RecordingAs({ name, onNotYou }: { name: string; onNotYou: () => void }) {
  return (
    <Row gap="none" style={{ flexShrink: 1 }}>
      <Text variant="small" color="muted" numberOfLines={1} style={{ flexShrink: 1 }}>
        Recording as {name}
      </Text>
      <Tap
        onPress={onNotYou}
        style={{
          minHeight: touch.target,
          justifyContent: 'center',
          paddingHorizontal: space.sm,
          outlineOffset: -space.sm,
        }}
      >
        <Text variant="label" color="accent">
          Not you?
        </Text>
      </Tap>
    </Row>
  );
}

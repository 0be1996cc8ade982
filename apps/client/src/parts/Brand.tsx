import { View } from 'react-native';
import { Icon } from '@/ui/Icon';
import { Row } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { radius, space, useColors } from '@/ui/theme';

export function Brand() {
  return (
    <Row gap="md">
      <View style={{ backgroundColor: useColors().accent, borderRadius: radius.control, padding: space.sm }}>
        <Icon name="logo" color="onAccent" />
      </View>
      <Text variant="heading">IEP Tracker</Text>
    </Row>
  );
}

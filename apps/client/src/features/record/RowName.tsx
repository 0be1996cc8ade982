import type { MissedReason } from '@iep/domain';
import { memo } from 'react';
import { Icon } from '@/ui/Icon';
import { Row } from '@/ui/layout';
import { Badge } from '@/ui/status';
import { Tap } from '@/ui/Tap';
import { Text } from '@/ui/Text';
import { space, touch } from '@/ui/theme';

interface RowNameProps {
  name: string;
  serviceName?: string;
  subject: string;
  /** How many other goals have a score. */
  otherGoals: number;
  missedReason: MissedReason | null;
  onPress: () => void;
}

/** Who a group's row is for, and on which goal. */
export const RowName = memo(function RowName({
  name,
  serviceName,
  subject,
  otherGoals,
  missedReason,
  onPress,
}: RowNameProps) {
  return (
    <Tap accessibilityHint="Change the goal" onPress={onPress} style={WHO}>
      <Text variant="strong" numberOfLines={1}>
        {name}
        {serviceName !== undefined && <Text variant="small" color="muted">{` · ${serviceName}`}</Text>}
      </Text>
      {missedReason ? (
        <Row>
          <Badge
            icon="absent"
            tone="neutral"
            label={missedReason === 'student_absent' ? 'Absent' : 'Missed'}
          />
        </Row>
      ) : (
        <Row gap="none">
          <Text variant="small" color="muted" numberOfLines={1} style={{ flexShrink: 1 }}>
            {otherGoals > 0 && `${otherGoals + 1} goals · `}
            {subject}
          </Text>
          <Icon name="expand" color="muted" size={16} />
        </Row>
      )}
    </Tap>
  );
});

const WHO = {
  flex: 1,
  minWidth: 0,
  minHeight: touch.target,
  justifyContent: 'center',
  paddingLeft: space.xs,
} as const;

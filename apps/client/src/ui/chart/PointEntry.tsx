import { formatDate, formatHelp, formatScore, type Entry, type Scale } from '@iep/domain';
import { useEffect, useRef, type ComponentRef } from 'react';
import type { View } from 'react-native';
import { bringIntoView } from '@/platform/keyboard';
import { Button } from '@/ui/Button';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { radius, space, useColors } from '@/ui/theme';

interface PointEntryProps {
  entry: Entry;
  scale: Scale;
  recordedBy: string;
  isFirst: boolean;
  isLast: boolean;
  onStep: (by: number) => void;
}

/** The entry behind a point. Its buttons reach the points that lie too close together for a finger. */
export function PointEntry({ entry, scale, recordedBy, isFirst, isLast, onStep }: PointEntryProps) {
  const { ground } = useColors();
  const panel = useRef<ComponentRef<typeof View>>(null);
  useEffect(() => bringIntoView(panel.current), [entry.id]);
  const details = [formatHelp(entry), entry.sdiMinutes > 0 && `${entry.sdiMinutes} min`, recordedBy];
  return (
    <Column
      ref={panel}
      gap="none"
      style={{ backgroundColor: ground, borderRadius: radius.control, padding: space.md }}
    >
      <Row gap="none" align="flex-start">
        <Column gap="none" grow>
          <Text variant="small" color="muted">
            {formatDate(entry.sessionDate)}
          </Text>
          <Text variant="strong">{formatScore(scale, entry)}</Text>
        </Column>
        <Button
          kind="plain"
          iconOnly
          icon="back"
          label="Earlier entry"
          disabled={isFirst}
          onPress={() => onStep(-1)}
        />
        <Button
          kind="plain"
          iconOnly
          icon="forward"
          label="Later entry"
          disabled={isLast}
          onPress={() => onStep(1)}
        />
      </Row>
      <Text variant="small" color="muted">
        {details.filter(Boolean).join(' · ')}
      </Text>
      {entry.note !== null && <Text>{entry.note}</Text>}
    </Column>
  );
}

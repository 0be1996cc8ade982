import type { Group } from '@iep/domain';
import { useCaseload } from '@/data';
import { groupName, studentNames } from '@/parts/group-labels';
import { paths } from '@/parts/paths';
import { joinDetails } from '@/parts/student-labels';
import { Button } from '@/ui/Button';
import { Icon } from '@/ui/Icon';
import { Row } from '@/ui/layout';
import { Badge } from '@/ui/status';
import { themedStyles } from '@/ui/styles';
import { Tap } from '@/ui/Tap';
import { Text } from '@/ui/Text';
import { space } from '@/ui/theme';

const BUTTON_KINDS = { next: 'primary', waiting: 'soft', recorded: 'secondary' } as const;

/** A line must not break between a first name and its initial. */
const keepingInitials = (names: string) => names.replace(/ (?=\S\.)/g, '\u00a0');

interface GroupRowProps {
  group: Group;
  /** Today's time, or the week's. */
  when: string;
  standing?: keyof typeof BUTTON_KINDS;
}

export function GroupRow({ group, when, standing = 'waiting' }: GroupRowProps) {
  const styles = useStyles();
  const { records } = useCaseload();
  const name = groupName(group, records);
  const canStart = group.studentIds.length > 0;
  const timing = joinDetails(when, group.minutes !== null && `${group.minutes} min`);
  const who = canStart
    ? group.name && studentNames(group.studentIds, records)
    : 'No student with an active IEP';
  return (
    <Row gap="none">
      <Tap
        href={paths.editGroup(group.id)}
        aria-label={[`Edit ${name}`, timing, who, standing !== 'waiting' && standing]
          .filter(Boolean)
          .join(', ')}
        style={styles.link}
      >
        <Row gap="sm">
          <Text variant="strong" numberOfLines={2} style={{ flexShrink: 1 }}>
            {name}
          </Text>
          <Icon name="edit" color="muted" size={14} />
        </Row>
        <Text variant="small" color="muted">
          {timing}
        </Text>
        {who && (
          <Text variant="small" color="muted" numberOfLines={2}>
            {keepingInitials(who)}
          </Text>
        )}
        {standing === 'recorded' && (
          <Row style={{ marginTop: space.xs }}>
            <Badge icon="check" tone="good" label="Recorded" />
          </Row>
        )}
      </Tap>
      {canStart && (
        <Button
          kind={BUTTON_KINDS[standing]}
          label="Start"
          aria-label={`Start ${name}`}
          href={paths.recordGroup(group.id)}
          style={styles.start}
        />
      )}
    </Row>
  );
}

const useStyles = themedStyles(() => ({
  link: {
    flex: 1,
    paddingVertical: space.md,
    paddingLeft: space.lg,
    paddingRight: space.sm,
    outlineOffset: -2,
  },
  start: { marginRight: space.md },
}));

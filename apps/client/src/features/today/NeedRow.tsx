import { countOf, formatMonthDay, goalTitle, type Need } from '@iep/domain';
import { memo } from 'react';
import { paths } from '@/parts/paths';
import { useStudentLabel } from '@/parts/student-labels';
import { Icon, type IconName } from '@/ui/Icon';
import { themedStyles } from '@/ui/styles';
import { Tap } from '@/ui/Tap';
import { Text } from '@/ui/Text';
import { space } from '@/ui/theme';
import type { StudentNeed } from './useCaseloadNeeds';

function iepEnd(daysLeft: number): string {
  if (daysLeft < 0) return daysLeft === -1 ? 'ended yesterday' : `ended ${countOf(-daysLeft, 'day')} ago`;
  return `ends ${['today', 'tomorrow'][daysLeft] ?? `in ${daysLeft} days`}`;
}

/** What follows the student's name, and where to act on it. */
function describe(need: Need, studentId: string): { icon: IconName; words: string; href: string } {
  switch (need.kind) {
    case 'data_overdue': {
      const title = `“${goalTitle(need.goal)}”`;
      return {
        icon: 'clock',
        words:
          need.days === null
            ? ` has no data yet on ${title}`
            : ` has had no data on ${title} for ${need.days} days`,
        href: paths.record(studentId, need.goal.id),
      };
    }
    case 'behind':
      return {
        icon: 'falling',
        words: ` is behind on “${goalTitle(need.goal)}”`,
        href: paths.goal(studentId, need.goal.id),
      };
    case 'minutes_short': {
      const { minutes, service, range } = need;
      const dates = `${formatMonthDay(range.from)} to ${formatMonthDay(range.to)}`;
      return {
        icon: 'timer',
        words: ` is ${countOf(minutes, 'minute')} short on ${service.name} from ${dates}`,
        href: paths.minutes(studentId, range),
      };
    }
    case 'iep_ending':
      return { icon: 'calendar', words: `’s IEP ${iepEnd(need.daysLeft)}`, href: paths.nextIep(studentId) };
  }
}

export const NeedRow = memo(function NeedRow({ item: { record, need } }: { item: StudentNeed }) {
  const styles = useStyles();
  const { icon, words, href } = describe(need, record.student.id);
  return (
    <Tap href={href} style={styles.row}>
      <Icon name={icon} color="caution" />
      <Text style={{ flex: 1 }}>
        <Text variant="strong">{useStudentLabel(record.student)}</Text>
        {words}
      </Text>
      <Icon name="forward" color="muted" />
    </Tap>
  );
});

const useStyles = themedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 56,
    padding: space.md,
    paddingLeft: space.lg,
    backgroundColor: colors.surface,
    outlineOffset: -2,
  },
}));

import { countOf, formatMonthDay, goalTitle, type Need } from '@iep/domain';
import { memo } from 'react';
import { paths } from '@/parts/paths';
import { joinDetails, useStudentLabel } from '@/parts/student-labels';
import { Icon, type IconName } from '@/ui/Icon';
import { ListRow } from '@/ui/ListRow';
import type { StudentNeed } from './useCaseloadNeeds';

function iepEnd(daysLeft: number): string {
  if (daysLeft < 0) return daysLeft === -1 ? 'ended yesterday' : `ended ${countOf(-daysLeft, 'day')} ago`;
  return `ends ${['today', 'tomorrow'][daysLeft] ?? `in ${daysLeft} days`}`;
}

interface Description {
  icon: IconName;
  /** Follows the student's name. */
  words: string;
  detail: string;
  /** Where to act on it. */
  href: string;
}

function describe(need: Need, studentId: string): Description {
  switch (need.kind) {
    case 'data_overdue':
      return {
        icon: 'clock',
        words: ' has data overdue',
        detail: joinDetails(
          goalTitle(need.goal),
          need.days === null ? 'no score yet' : `last score ${need.days} days ago`,
        ),
        href: paths.record(studentId, need.goal.id),
      };
    case 'behind':
      return {
        icon: 'falling',
        words: ' is behind on a goal',
        detail: goalTitle(need.goal),
        href: paths.goal(studentId, need.goal.id),
      };
    case 'minutes_short': {
      const { minutes, service, range } = need;
      return {
        icon: 'timer',
        words: ` is ${countOf(minutes, 'minute')} short on ${service.name}`,
        detail: `${formatMonthDay(range.from)} to ${formatMonthDay(range.to)}`,
        href: paths.minutes(studentId, range),
      };
    }
    case 'iep_ending':
      return {
        icon: 'calendar',
        words: `’s IEP ${iepEnd(need.daysLeft)}`,
        detail: 'Start the next one after the annual review',
        href: paths.nextIep(studentId),
      };
  }
}

export const NeedRow = memo(function NeedRow({ item: { record, need } }: { item: StudentNeed }) {
  const { icon, words, detail, href } = describe(need, record.student.id);
  return (
    <ListRow
      leading={<Icon name={icon} color="caution" />}
      title={useStudentLabel(record.student) + words}
      detail={detail}
      href={href}
    />
  );
});

import {
  dayOf,
  formatMonthDay,
  formatTimeOfDay,
  localTimeOf,
  nextMeeting,
  weeklyTimesOf,
  type CalendarDate,
  type Day,
  type Group,
} from '@iep/domain';
import { useMemo, useSyncExternalStore } from 'react';
import { useAccount, useCaseload, usePlanner, useSyncStatus } from '@/data';
import { NextStep } from '@/parts/NextStep';
import { paths } from '@/parts/paths';
import { SectionHeading } from '@/parts/SectionHeading';
import { everyMinute } from '@/parts/useToday';
import { formatWeekdays } from '@/parts/weekdays';
import { Column, RowGroup } from '@/ui/layout';
import { ListRow } from '@/ui/ListRow';
import { GroupRow } from './GroupRow';

const weeklyLabel = ({ meetings }: Group): string =>
  weeklyTimesOf(meetings)
    .map(({ weekdays, time }) => `${formatWeekdays(weekdays)} ${formatTimeOfDay(time)}`)
    .join('; ') || 'No set time';

function NoSessions({ day, today }: { day: Day | null; today: CalendarDate }) {
  const isOffline = useSyncStatus().state === 'offline';
  if (!day && isOffline)
    return (
      <ListRow
        icon="offline"
        title="Your groups aren’t on this device yet"
        detail="Connect once to get them."
      />
    );
  if (!day) return <ListRow icon="pending" title="Loading your groups" />;
  if (day.schoolBreak) {
    const { name, to } = day.schoolBreak;
    const detail = to > today ? `${name}, through ${formatMonthDay(to)}` : name;
    return <ListRow icon="calendar" title="No school today" detail={detail} href={paths.calendar} />;
  }
  return day.otherGroups.length > 0 ? (
    <ListRow icon="today" title="Nothing is scheduled today" />
  ) : (
    <ListRow
      icon="today"
      title="Put your week here"
      detail="Save a group, or one student, with its days and time. Each session then starts with one tap."
      href={paths.newGroup}
    />
  );
}

function Sessions({ day, today }: { day: Day | null; today: CalendarDate }) {
  const now = useSyncExternalStore(everyMinute, () => localTimeOf(new Date()));
  const meetings = day?.meetings ?? [];
  const next = nextMeeting(meetings, now);
  return (
    <RowGroup>
      {meetings.length === 0 && <NoSessions day={day} today={today} />}
      {meetings.map((meeting) => (
        <GroupRow
          key={meeting.group.id + meeting.time}
          group={meeting.group}
          when={formatTimeOfDay(meeting.time)}
          standing={meeting.isRecorded ? 'recorded' : meeting === next ? 'next' : 'waiting'}
        />
      ))}
    </RowGroup>
  );
}

/** Today's sessions, then the groups that do not meet today. */
export function Schedule({ today }: { today: CalendarDate }) {
  const { records } = useCaseload();
  const planner = usePlanner();
  const userId = useAccount().id;
  const day = useMemo(
    () => planner && dayOf(planner, records, userId, today),
    [planner, records, userId, today],
  );
  return (
    <Column>
      <NextStep when={({ kind }) => kind !== 'report'} />
      <Column gap="sm">
        <SectionHeading title="Sessions" />
        <Sessions day={day} today={today} />
      </Column>
      {day && day.otherGroups.length > 0 && (
        <Column gap="sm">
          <SectionHeading title={day.meetings.length > 0 ? 'Other groups' : 'Your groups'} />
          <RowGroup>
            {day.otherGroups.map((group) => (
              <GroupRow key={group.id} group={group} when={weeklyLabel(group)} />
            ))}
          </RowGroup>
        </Column>
      )}
    </Column>
  );
}

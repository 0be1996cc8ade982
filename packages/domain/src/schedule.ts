/** A provider's day: which of their groups meet, and which of those they have recorded. */
import { isWithin, weekdayOf, type CalendarDate } from './dates';
import { canRecord } from './permissions';
import type { Group, Planner } from './schemas/planner';
import type { SchoolBreak, StudentRecord } from './schemas/record';

/** Assumed of a group that has no usual length. */
const USUAL_MINUTES = 30;

/** The `HH:MM` that a wall clock on this device shows at that instant. */
export const localTimeOf = (instant: Date): string => instant.toTimeString().slice(0, 5);

const minuteOfDay = (time: string) => Number(time.slice(0, 2)) * 60 + Number(time.slice(3));

/** "1:30 PM" */
export function formatTimeOfDay(time: string): string {
  const hour = Number(time.slice(0, 2));
  return `${hour % 12 || 12}${time.slice(2)} ${hour < 12 ? 'AM' : 'PM'}`;
}

/** One time of day, on each of these weekdays. */
export interface WeeklyTime {
  weekdays: number[];
  time: string;
}

export const weeklyTimesOf = (meetings: Group['meetings']): WeeklyTime[] =>
  [...new Set(meetings.map(({ time }) => time))].sort().map((time) => ({
    time,
    weekdays: [
      ...new Set(meetings.filter((each) => each.time === time).map(({ weekday }) => weekday)),
    ].sort(),
  }));

/** A day and time that is given twice is one meeting. */
export function meetingsOf(times: WeeklyTime[]): Group['meetings'] {
  const spread = (each: WeeklyTime[]) =>
    each.flatMap(({ weekdays, time }) => weekdays.map((weekday) => ({ weekday, time })));
  return spread(weeklyTimesOf(spread(times)));
}

export interface Meeting {
  group: Group;
  time: string;
  isRecorded: boolean;
}

export interface Day {
  schoolBreak: SchoolBreak | undefined;
  /** In time order. There are none during a break. */
  meetings: Meeting[];
  otherGroups: Group[];
}

/** The lessons that this user saved for a date, each with its students, oldest first. */
function lessonsOn(records: StudentRecord[], userId: string, date: CalendarDate) {
  const lessons = new Map<string, { studentIds: Set<string>; savedAt: Date }>();
  for (const { student, entries } of records) {
    // From the end, since a year's entries come before today's.
    let start = entries.length;
    while ((entries[start - 1]?.sessionDate ?? '') >= date) start--;
    for (const { sessionDate, authorId, sessionId, recordedAt } of entries.slice(start)) {
      if (sessionDate !== date || authorId !== userId) continue;
      const lesson = lessons.get(sessionId) ?? { studentIds: new Set(), savedAt: new Date(recordedAt) };
      lesson.studentIds.add(student.id);
      lessons.set(sessionId, lesson);
    }
  }
  return [...lessons.values()].sort((a, b) => +a.savedAt - +b.savedAt);
}

/** Entries name no group, so a lesson belongs to the groups most like it, if more than half of the students match. */
function groupsLike(present: Set<string>, groups: Group[]): Group[] {
  const likeness = ({ studentIds }: Group) =>
    studentIds.filter((id) => present.has(id)).length / Math.max(studentIds.length, present.size);
  const best = Math.max(...groups.map(likeness));
  return best > 0.5 ? groups.filter((group) => likeness(group) === best) : [];
}

/** Each group holds only its students who have an active IEP. One with none does not meet. */
export function dayOf(planner: Planner, records: StudentRecord[], userId: string, date: CalendarDate): Day {
  const active = new Set(records.filter(canRecord).map(({ student }) => student.id));
  const groups = planner.groups.map((group) => ({
    ...group,
    studentIds: group.studentIds.filter((id) => active.has(id)),
  }));
  const schoolBreak = planner.calendar.breaks.find((range) => isWithin(date, range));
  const meetings = groups
    .filter(({ studentIds }) => studentIds.length > 0 && !schoolBreak)
    .flatMap((group) =>
      group.meetings
        .filter(({ weekday }) => weekday === weekdayOf(date))
        .map(({ time }) => ({ group, time, isRecorded: false })),
    )
    .sort((a, b) => minuteOfDay(a.time) - minuteOfDay(b.time));

  for (const { studentIds, savedAt } of lessonsOn(records, userId, date)) {
    const alike = groupsLike(studentIds, groups);
    const open = meetings.filter(({ group, isRecorded }) => !isRecorded && alike.includes(group));
    const begun = open.filter(({ time }) => time <= localTimeOf(savedAt));
    const meeting = begun.at(-1) ?? open[0];
    if (meeting) meeting.isRecorded = true;
  }
  const meetToday = new Set(meetings.map(({ group }) => group));
  return { schoolBreak, meetings, otherGroups: groups.filter((group) => !meetToday.has(group)) };
}

/** The first unrecorded meeting that is not over or, when all are over, the first that is unrecorded. */
export function nextMeeting(meetings: Meeting[], now: string): Meeting | undefined {
  const open = meetings.filter(({ isRecorded }) => !isRecorded);
  const isAhead = ({ time, group }: Meeting) =>
    minuteOfDay(now) < minuteOfDay(time) + (group.minutes ?? USUAL_MINUTES);
  return open.find(isAhead) ?? open[0];
}

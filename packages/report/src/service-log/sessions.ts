import {
  authorName,
  entriesWithin,
  sessionsOf,
  totalMinutes,
  type CalendarDate,
  type DateRange,
  type Entry,
  type MakeUps,
  type MissedReason,
  type StudentRecord,
} from '@iep/domain';
import { makeUpDates, type DatedMinutes } from '../make-ups';

export interface LoggedSession {
  date: CalendarDate;
  serviceId: string | null;
  minutes: number;
  missed: { reason: MissedReason; minutes: number; madeUp: DatedMinutes[] } | null;
  /** The missed sessions that some of its minutes went to. */
  makesUp: DatedMinutes[];
  recordedBy: string[];
  /** Empty unless entry notes were chosen. */
  notes: string[];
}

const distinct = (texts: string[]) => [...new Set(texts)];

/** Entries can be edited one by one, and a row must not put one's minutes under another's date or service. */
const rowKey = ({ id, sessionId, sessionDate, serviceId, missedReason }: Entry) =>
  missedReason ? id : `${sessionId} ${sessionDate} ${serviceId}`;

/** The sessions in the range that gave minutes or an accommodation, or were missed. */
export function loggedSessions(
  record: StudentRecord,
  range: DateRange,
  makeUps: MakeUps,
  includeNotes: boolean,
): LoggedSession[] {
  const { madeUp, makesUp } = makeUpDates(makeUps);
  const entries = entriesWithin(record.entries, range).filter(
    ({ sdiMinutes, missedReason, accommodationIds, serviceId }) =>
      sdiMinutes > 0 || missedReason || accommodationIds.length > 0 || serviceId,
  );

  return sessionsOf(entries.map((entry) => ({ ...entry, sessionId: rowKey(entry) }))).map((session) => {
    const [first] = session;
    const { sessionDate, serviceId, missedReason, missedMinutes } = first;
    return {
      date: sessionDate,
      serviceId,
      minutes: totalMinutes(session),
      missed: missedReason && {
        reason: missedReason,
        minutes: missedMinutes,
        madeUp: madeUp(first),
      },
      makesUp: makesUp(session),
      recordedBy: distinct(session.map((entry) => authorName(record, entry))),
      notes: includeNotes ? distinct(session.flatMap(({ note }) => note ?? [])) : [],
    };
  });
}

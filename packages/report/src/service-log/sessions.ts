import {
  authorName,
  entriesWithin,
  sessionsOf,
  sum,
  totalMinutes,
  type CalendarDate,
  type DateRange,
  type Entry,
  type MakeUps,
  type MissedReason,
  type StudentRecord,
} from '@iep/domain';

interface DatedMinutes {
  date: CalendarDate;
  minutes: number;
}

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

function byDate(parts: DatedMinutes[]): DatedMinutes[] {
  return distinct(parts.map(({ date }) => date)).map((date) => ({
    date,
    minutes: sum(parts.filter((part) => part.date === date).map(({ minutes }) => minutes)),
  }));
}

/** Entries can be edited one by one, and a row must not put one's minutes under another's date or service. */
const rowKey = ({ id, sessionId, sessionDate, serviceId, missedReason }: Entry) =>
  missedReason ? id : `${sessionId} ${sessionDate} ${serviceId}`;

/** The sessions in the range that gave minutes or an accommodation, or were missed. */
export function loggedSessions(
  record: StudentRecord,
  range: DateRange,
  { missed, credits }: MakeUps,
  includeNotes: boolean,
): LoggedSession[] {
  const missedById = new Map(missed.map((session) => [session.entry.id, session]));
  const credit = ({ id }: Entry) => credits.get(id) ?? 0;
  const madeUpBy = (entry: Entry): DatedMinutes[] => {
    const date = missedById.get(entry.makesUpId ?? '')?.entry.sessionDate;
    return date && credit(entry) > 0 ? [{ date, minutes: credit(entry) }] : [];
  };
  const entries = entriesWithin(record.entries, range).filter(
    ({ sdiMinutes, missedReason, accommodationIds, serviceId }) =>
      sdiMinutes > 0 || missedReason || accommodationIds.length > 0 || serviceId,
  );

  return sessionsOf(entries.map((entry) => ({ ...entry, sessionId: rowKey(entry) }))).map((session) => {
    const [{ id, sessionDate, serviceId, missedReason, missedMinutes }] = session;
    const makeUps = missedById.get(id)?.makeUps ?? [];
    return {
      date: sessionDate,
      serviceId,
      minutes: totalMinutes(session),
      missed: missedReason && {
        reason: missedReason,
        minutes: missedMinutes,
        madeUp: byDate(makeUps.map((entry) => ({ date: entry.sessionDate, minutes: credit(entry) }))),
      },
      makesUp: byDate(session.flatMap(madeUpBy)),
      recordedBy: distinct(session.map((entry) => authorName(record, entry))),
      notes: includeNotes ? distinct(session.flatMap(({ note }) => note ?? [])) : [],
    };
  });
}

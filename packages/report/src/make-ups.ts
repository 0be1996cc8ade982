import { sum, type CalendarDate, type Entry, type MakeUps } from '@iep/domain';

export interface DatedMinutes {
  date: CalendarDate;
  minutes: number;
}

function byDate(parts: DatedMinutes[]): DatedMinutes[] {
  return [...new Set(parts.map(({ date }) => date))].map((date) => ({
    date,
    minutes: sum(parts.filter((part) => part.date === date).map(({ minutes }) => minutes)),
  }));
}

/** Ties missed sessions and their make-ups to each other's dates. */
export function makeUpDates({ missed, credits }: MakeUps) {
  const missedById = new Map(missed.map((session) => [session.entry.id, session]));
  const credit = ({ id }: Entry) => credits.get(id) ?? 0;
  return {
    /** When a missed session was made up. */
    madeUp: ({ id }: Entry) =>
      byDate(
        (missedById.get(id)?.makeUps ?? []).map((entry) => ({
          date: entry.sessionDate,
          minutes: credit(entry),
        })),
      ),
    /** The missed sessions that these entries' minutes went to. */
    makesUp: (entries: Entry[]) =>
      byDate(
        entries.flatMap((entry) => {
          const date = missedById.get(entry.makesUpId ?? '')?.entry.sessionDate;
          return date && credit(entry) > 0 ? [{ date, minutes: credit(entry) }] : [];
        }),
      ),
  };
}

export type MakeUpDates = ReturnType<typeof makeUpDates>;

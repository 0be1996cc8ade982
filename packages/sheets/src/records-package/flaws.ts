import { Instant, isCalendarDate, type ReportFileReply, type StudentRecord } from '@iep/domain';
import * as v from 'valibot';
import { quote } from '../problems';

function datesOf({ ieps, goals, services, breaks, comments, reports, entries }: StudentRecord) {
  return [
    ...ieps.flatMap(({ startDate, endDate }) => [startDate, endDate]),
    ...goals.flatMap((goal) => [
      goal.startDate,
      goal.dueDate,
      ...goal.objectives.map(({ dueDate }) => dueDate),
      ...goal.instructionChanges.map(({ date }) => date),
    ]),
    ...services.flatMap(({ terms, endDate }) => [endDate, ...terms.map(({ from }) => from)]),
    ...[...breaks, ...reports].flatMap(({ from, to }) => [from, to]),
    ...comments.map(({ date }) => date),
    ...entries.map(({ sessionDate }) => sessionDate),
  ];
}

/** What makes a well-shaped record impossible to show. The server checks each value when it is imported. */
export function flawOf(record: StudentRecord, files: ReportFileReply[] | undefined): string | null {
  const { ieps, goals, services, accommodations, comments, reports, entries } = record;
  const badDate = datesOf(record).find((date) => date !== null && !isCalendarDate(date));
  if (typeof badDate === 'string') return `${quote(badDate)} is not a date`;
  const badTime = [
    record.student.createdAt,
    ...ieps.map(({ archivedAt }) => archivedAt),
    ...reports.map(({ issuedAt }) => issuedAt),
    ...entries.map(({ recordedAt }) => recordedAt),
  ].find((time) => time !== null && !v.is(Instant, time));
  if (typeof badTime === 'string') return `${quote(badTime)} is not a time in UTC`;
  if (ieps.length === 0) return 'a student has no IEP';

  const references: [what: string, held: { id: string }[], named: (string | null)[]][] = [
    ['an IEP', ieps, [...goals, ...services, ...accommodations, ...entries].map(({ iepId }) => iepId)],
    ['a goal', goals, [...entries, ...comments].map(({ goalId }) => goalId)],
    ['an objective', goals.flatMap((goal) => goal.objectives), entries.map((entry) => entry.objectiveId)],
    ['a service', services, entries.map(({ serviceId }) => serviceId)],
    ['an accommodation', accommodations, entries.flatMap(({ accommodationIds }) => accommodationIds)],
    ['an entry', entries, []],
    ['an issued report', reports, reports.map(({ supersedesId }) => supersedesId)],
    // The export in Settings lists issued reports without their files.
    ['the PDF of an issued report', files ?? reports, reports.map(({ id }) => id)],
  ];
  for (const [what, held, named] of references) {
    const ids = new Set(held.map(({ id }) => id));
    if (ids.size < held.length) return `${what} is in it twice`;
    if (named.some((id) => id !== null && !ids.has(id))) return `${what} is missing`;
  }
  return null;
}

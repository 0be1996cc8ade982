import { addDays, addMonths, formatDateOfInstant, type CalendarDate, type DateRange } from './dates';
import type { Entry, Iep, Member, Plan, Student } from './schemas/record';
import { gradeLabel, ROLE_LABELS } from './vocabulary';

type Named = Pick<Student, 'firstName' | 'lastInitial'>;

export const studentName = ({ firstName, lastInitial }: Named): string =>
  lastInitial ? `${firstName} ${lastInitial}.` : firstName;

/** Text as a search compares it: "jose" finds "José". */
export const searchKey = (text: string): string => text.normalize('NFD').replace(/\p{M}/gu, '').toLowerCase();

export const haveSameName = (a: Named, b: Named): boolean =>
  searchKey(studentName(a)) === searchKey(studentName(b));

const DISTINCTIONS: ((student: Student) => string | null)[] = [
  ({ grade }) => grade && gradeLabel(grade),
  ({ school }) => school,
  ({ externalId }) => externalId && `ID ${externalId}`,
  ({ createdAt }) => `added ${formatDateOfInstant(createdAt)}`,
];

/** What tells a student from others of the same name in the caseload, or null if the name is enough. */
export function distinguishingLabel(student: Student, caseload: Student[]): string | null {
  const namesakes = caseload.filter((other) => other.id !== student.id && haveSameName(other, student));
  if (namesakes.length === 0) return null;
  for (const describe of DISTINCTIONS) {
    const label = describe(student);
    if (label && namesakes.every((other) => describe(other) !== label)) return label;
  }
  const arrival = ({ createdAt, id }: Student) => createdAt + id;
  return `no. ${namesakes.filter((other) => arrival(other) < arrival(student)).length + 1}`;
}

export const activeIep = ({ ieps }: Plan): Iep | undefined => ieps.find((iep) => iep.status === 'active');

/** The active IEP or, when all are archived, the latest. */
export const currentIep = (plan: Plan): Iep | undefined => activeIep(plan) ?? plan.ieps.at(-1);

export const isArchived = ({ ieps }: Plan, iepId: string): boolean =>
  ieps.some(({ id, status }) => id === iepId && status === 'archived');

export const iepRange = ({ startDate, endDate }: Pick<Iep, 'startDate' | 'endDate'>): DateRange => ({
  from: startDate,
  to: endDate,
});

/** An IEP runs for a year: one that starts on September 8 ends on September 7. */
export const defaultIepEnd = (start: CalendarDate): CalendarDate =>
  addDays(addMonths(start, 12), start.endsWith('-02-29') ? 0 : -1);

export const currentMembers = ({ members }: Plan): Member[] =>
  members.filter(({ leftAt }) => leftAt === null);

export const memberName = ({ displayName, role }: Member): string => displayName ?? ROLE_LABELS[role];

export function authorName({ members }: Plan, entry: Entry): string {
  const member = members.find(({ userId }) => userId === entry.authorId);
  if (entry.linkId !== null) return `${entry.authorLabel} (by link)`;
  return entry.authorLabel ?? member?.displayName ?? ROLE_LABELS[entry.authorRole];
}

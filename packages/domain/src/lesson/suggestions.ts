/** The context that a lesson starts with. A score is never suggested. */
import type { CalendarDate } from '../dates';
import { goalsOf } from '../goals';
import { remembered } from '../remembered';
import type { Entry, Goal, StudentRecord } from '../schemas/record';
import { servicesOn } from '../services/services';
import type { Attendee } from './lesson';
import type { Subject } from './tally';

export const recordableGoals = (record: StudentRecord, iepId: string): Goal[] =>
  goalsOf(record, iepId).filter((goal) => goal.status === 'active' && goal.measure !== null);

const lastRecorded = (entries: Entry[], isWanted: (entry: Entry) => boolean) =>
  entries.reduce<Entry | undefined>(
    (latest, entry) =>
      isWanted(entry) && !(latest && latest.recordedAt > entry.recordedAt) ? entry : latest,
    undefined,
  );

/** How many of these students were in each of their sessions. */
export function sessionSizes(records: StudentRecord[]): Map<string, number> {
  const sizes = new Map<string, number>();
  for (const { entries } of records)
    for (const id of new Set(entries.map(({ sessionId }) => sessionId)))
      sizes.set(id, (sizes.get(id) ?? 0) + 1);
  return sizes;
}

/**
 * The goal that was asked for, or else what this person recorded last, or else the first goal. In a group, it is
 * the last from a session with most of the same students, or a reading group would open on yesterday's math.
 */
export function suggestedSubject(
  record: StudentRecord,
  iepId: string,
  userId: string,
  { askedGoalId, sizes }: { askedGoalId?: string; sizes?: Map<string, number> } = {},
): Subject {
  const goals = recordableGoals(record, iepId);
  const own = record.entries.filter(
    (entry) => entry.authorId === userId && goals.some(({ id }) => id === entry.goalId),
  );
  const sizeOf = ({ sessionId }: Entry) => sizes?.get(sessionId) ?? 1;
  const largest = own.reduce((most, entry) => Math.max(most, sizeOf(entry)), 1);
  const last = lastRecorded(own, (entry) => sizeOf(entry) >= Math.ceil((3 * largest) / 4));
  const asked = goals.find(({ id }) => id === askedGoalId);
  const goal = asked ?? goals.find(({ id }) => id === last?.goalId) ?? goals[0];
  const objective = asked
    ? undefined
    : goal?.objectives.find(({ id, status }) => id === last?.objectiveId && status === 'active');
  return { goalId: goal?.id ?? null, objectiveId: objective?.id ?? null, measure: goal?.measure ?? null };
}

/**
 * The service that was chosen. Until one is: what this person last gave on this goal, or else the one service
 * that is their role's, or else what they gave last, or else the only one, if it is not another role's.
 */
export function serviceOf(
  record: StudentRecord,
  attendee: Attendee,
  userId: string,
  date: CalendarDate,
): string | null {
  if (attendee.serviceId !== undefined) return attendee.serviceId;
  return suggestedService(record, attendee.iepId, attendee.tallies[0]?.goalId, userId, date);
}

const suggestedService = remembered(
  (
    record: StudentRecord,
    iepId: string,
    goalId: string | null | undefined,
    userId: string,
    date: CalendarDate,
  ) => {
    const services = servicesOn(record, iepId, date);
    const own = record.entries.filter(
      (entry) => entry.authorId === userId && services.some(({ id }) => id === entry.serviceId),
    );

    const ofRole = services.filter(({ providerRole }) => providerRole === record.role);
    const [only] = services.length === 1 ? services.filter(({ providerRole }) => providerRole === null) : [];
    return (
      lastRecorded(own, (entry) => entry.goalId === goalId)?.serviceId ??
      (ofRole.length === 1 ? ofRole[0]?.id : undefined) ??
      lastRecorded(own, () => true)?.serviceId ??
      only?.id ??
      null
    );
  },
);

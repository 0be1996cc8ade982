import {
  MOST_MINUTES,
  recordableGoals,
  serviceOf,
  termOn,
  type Attendee,
  type Goal,
  type Lesson,
  type Service,
  type Setting,
  type StudentRecord,
} from '@iep/domain';

/** The active goals, and a retired one for an entry that was already made against it. */
function goalsFor(record: StudentRecord, { iepId, tallies }: Attendee): Goal[] {
  const recordable = recordableGoals(record, iepId);
  const isInUse = (goal: Goal) => goal.iepId === iepId && tallies.some(({ goalId }) => goalId === goal.id);
  return record.goals.filter((goal) => recordable.includes(goal) || isInUse(goal));
}

export function settingOf(
  record: StudentRecord,
  attendee: Attendee,
  { sessionDate }: Pick<Lesson, 'sessionDate'>,
  userId: string,
): Omit<Setting, 'goals'> & { goals: Goal[]; service: Service | undefined } {
  const serviceId = serviceOf(record, attendee, userId, sessionDate);
  const service = record.services.find(({ id }) => id === serviceId);
  const minutes = (service && termOn(service, sessionDate)?.minutes) ?? 0;
  return {
    goals: goalsFor(record, attendee),
    service,
    // A draft can outlive a service that was deleted.
    serviceId: service?.id ?? null,
    usualMinutes: minutes <= MOST_MINUTES ? minutes : 0,
  };
}

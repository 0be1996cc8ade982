/** What a student's record asks of the person who is looking at it. */
import { addDays, daysBetween, startOfMonth, type CalendarDate, type DateRange } from '../dates';
import { goalsOf, needsSetup } from '../goals';
import { canEditStudent } from '../permissions';
import type { Goal, Service, StudentRecord } from '../schemas/record';
import { serviceMinutes } from '../services/minutes';
import { monthOf, weekOf } from '../services/school-days';
import { servicesOf, termOn } from '../services/services';
import { activeIep } from '../students';
import { progressSoFar } from './progress';
import { isDataOverdue, lastScoreDates } from './standing';

export type Need =
  | { kind: 'data_overdue'; goal: Goal; /** Null when it has never had a score. */ days: number | null }
  | { kind: 'behind'; goal: Goal }
  | { kind: 'minutes_short'; service: Service; range: DateRange; minutes: number }
  | { kind: 'iep_ending'; /** Below zero once it has ended. */ daysLeft: number };

const IEP_NOTICE_DAYS = 30;
const WEEKS_LOOKED_BACK = 4;
/** "300 minutes once a week" states a total, not one sitting, so an hour of it counts as a session. */
const LONGEST_SESSION_OF_A_TOTAL = 60;

function goalNeeds(record: StudentRecord, goal: Goal, today: CalendarDate): Need[] {
  const progress = progressSoFar(record, goal, today);
  const needs: Need[] = [];
  if (isDataOverdue(progress, today)) {
    const waits = lastScoreDates(progress).map((date) => daysBetween(date, today));
    needs.push({ kind: 'data_overdue', goal, days: waits.length > 0 ? Math.min(...waits) : null });
  }
  if (progress.outlook === 'behind') needs.push({ kind: 'behind', goal });
  return needs;
}

/** Only finished periods, since the sessions of the current one may be still to come. */
function rangeToJudge(service: Service, today: CalendarDate): DateRange {
  if (termOn(service, today)?.per === 'month') return monthOf(addDays(startOfMonth(today), -1));
  const monday = weekOf(today).from;
  return { from: addDays(monday, -7 * WEEKS_LOOKED_BACK), to: addDays(monday, -1) };
}

function serviceNeeds(record: StudentRecord, service: Service, today: CalendarDate): Need[] {
  const range = rangeToJudge(service, today);
  const term = termOn(service, range.to);
  if (!term) return [];
  const session = term.times === 1 ? Math.min(term.minutes, LONGEST_SESSION_OF_A_TOTAL) : term.minutes;
  const minutes = serviceMinutes(record, service, range, today).notDelivered;
  return minutes > 0 && minutes >= session ? [{ kind: 'minutes_short', service, range, minutes }] : [];
}

/** The owner answers for everything. A team member answers for their role's services and the goals that they record on. */
export function needsOf(record: StudentRecord, userId: string, today: CalendarDate): Need[] {
  const iep = activeIep(record);
  if (!iep) return [];
  const isOwner = canEditStudent(record);
  const recordsOn = ({ id, carriedFromId }: Goal) =>
    record.entries.some(
      ({ authorId, goalId }) =>
        authorId === userId && goalId !== null && [id, carriedFromId].includes(goalId),
    );
  const daysLeft = daysBetween(today, iep.endDate);
  return [
    ...goalsOf(record, iep.id)
      .filter((goal) => goal.status === 'active' && !needsSetup(goal) && (isOwner || recordsOn(goal)))
      .flatMap((goal) => goalNeeds(record, goal, today)),
    ...servicesOf(record, iep.id)
      .filter(({ providerRole }) => isOwner || providerRole === record.role)
      .flatMap((service) => serviceNeeds(record, service, today)),
    ...(isOwner && daysLeft <= IEP_NOTICE_DAYS ? [{ kind: 'iep_ending', daysLeft } as const] : []),
  ];
}

const KINDS: Need['kind'][] = ['data_overdue', 'behind', 'minutes_short', 'iep_ending'];

function urgencyOf(need: Need): number {
  if (need.kind === 'data_overdue') return need.days ?? Number.MAX_SAFE_INTEGER;
  if (need.kind === 'minutes_short') return need.minutes;
  return need.kind === 'iep_ending' ? -need.daysLeft : 0;
}

/** By kind, and the most urgent of each kind first. */
export const compareNeeds = (a: Need, b: Need): number =>
  KINDS.indexOf(a.kind) - KINDS.indexOf(b.kind) || urgencyOf(b) - urgencyOf(a);

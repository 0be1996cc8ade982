import { daysBetween, localDateOf, type CalendarDate, type DateRange } from '../dates';
import { goalsOf } from '../goals';
import type { StudentRecord } from '../schemas/record';
import { activeIep } from '../students';
import { DATA_SCHEDULES } from '../vocabulary';
import type { Outlook } from './outlook';
import { progressSoFar, type GoalProgress } from './progress';
import { schoolDaysAfter } from './readings';

// A weekend and a holiday.
const GRACE_DAYS = 3;

/** Calendar days, less a week for every five weekdays of break. */
function daysInSession(from: CalendarDate, to: CalendarDate, breaks: DateRange[]): number {
  const weekdaysOff = schoolDaysAfter(from, to, []) - schoolDaysAfter(from, to, breaks);
  return daysBetween(from, to) - (weekdaysOff * 7) / 5;
}

/** The date of the last score on the goal itself, and on each objective that has one. */
export const lastScoreDates = ({ scores, objectives }: GoalProgress): CalendarDate[] =>
  [scores, ...objectives.map((objective) => objective.scores)].flatMap(
    (each) => each.at(-1)?.sessionDate ?? [],
  );

/** Whether a whole round of data was skipped, on the goal and on all of its objectives. */
export function isDataOverdue(progress: GoalProgress, today: CalendarDate): boolean {
  const { goal, aim, breaks } = progress;
  if (goal.status !== 'active') return false;
  const scoredOn = lastScoreDates(progress);
  // A goal typed in today for an IEP that began last fall has not been neglected.
  const since = scoredOn.length > 0 ? scoredOn : [aim.startDate, localDateOf(new Date(goal.updatedAt))];
  const waited = Math.min(...since.map((date) => daysInSession(date, today, breaks)));
  return waited > 2 * DATA_SCHEDULES[goal.dataSchedule].days + GRACE_DAYS;
}

/** A student at a glance: how many of the active goals have each outlook. */
export interface Standing {
  outlooks: Partial<Record<Outlook, number>>;
  dataOverdue: boolean;
}

export function standingOf(record: StudentRecord, today: CalendarDate): Standing {
  const iep = activeIep(record);
  const goals = iep ? goalsOf(record, iep.id).filter((goal) => goal.status === 'active') : [];
  const standing: Standing = { outlooks: {}, dataOverdue: false };
  for (const goal of goals) {
    const progress = progressSoFar(record, goal, today);
    standing.outlooks[progress.outlook] = (standing.outlooks[progress.outlook] ?? 0) + 1;
    standing.dataOverdue ||= isDataOverdue(progress, today);
  }
  return standing;
}

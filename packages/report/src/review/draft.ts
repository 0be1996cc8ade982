import {
  addDays,
  earliest,
  entriesWithin,
  goalProgress,
  isWithin,
  type CalendarDate,
  type DateRange,
  type Goal,
  type GoalComment,
  type GoalProgress,
  type Language,
  type ReportStatus,
  type StudentRecord,
} from '@iep/domain';
import { wordsIn } from '../words';
import { narrativeOf } from './narrative';
import { draftedStatus } from './status';

export interface GoalDraft {
  goal: Goal;
  progress: GoalProgress;
  status: ReportStatus;
  narrative: string;
  comments: GoalComment[];
}

/** The goals of each IEP that was in force in the range, and any other with an entry in it. */
export function coveredGoals({ ieps, goals, entries }: StudentRecord, range: DateRange): Goal[] {
  const inForce = ieps.filter(({ startDate, endDate, status }, index) => {
    const next = ieps[index + 1];
    // An IEP past its end date stays in force until it is archived.
    const end = status === 'active' ? range.to : earliest(endDate, next && addDays(next.startDate, -1));
    // The one before it was brought back.
    const neverBegan =
      status === 'archived' && ieps.slice(0, index).some((earlier) => earlier.status === 'active');
    return startDate <= range.to && end >= range.from && !neverBegan;
  });
  const recorded = new Set(entriesWithin(entries, range).map(({ goalId }) => goalId));
  return goals.filter(({ id, iepId }) => recorded.has(id) || inForce.some((iep) => iep.id === iepId));
}

/** Reports are often written before their period ends, when a due date within it has not passed yet. */
export function goalDrafts(
  record: StudentRecord,
  range: DateRange,
  language: Language,
  today: CalendarDate,
): GoalDraft[] {
  return coveredGoals(record, range).map((goal) => {
    const progress = goalProgress(record, goal, { from: range.from, to: earliest(range.to, today) });
    const status = draftedStatus(record, progress, range);
    const name = record.student.firstName;
    return {
      goal,
      progress,
      status,
      narrative: narrativeOf({ name, progress, status, range, words: wordsIn(language) }),
      comments: record.comments.filter(({ goalId, date }) => goalId === goal.id && isWithin(date, range)),
    };
  });
}

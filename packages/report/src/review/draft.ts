import {
  addDays,
  earliest,
  entriesWithin,
  goalProgress,
  isWithin,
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
function coveredGoals({ ieps, goals, entries }: StudentRecord, range: DateRange): Goal[] {
  const inForce = ieps.filter(({ startDate, endDate, status }, index) => {
    const next = ieps[index + 1];
    // An IEP past its end date stays in force until it is archived.
    const end = status === 'active' ? range.to : earliest(endDate, next && addDays(next.startDate, -1));
    return startDate <= range.to && end >= range.from;
  });
  const recorded = new Set(entriesWithin(entries, range).map(({ goalId }) => goalId));
  return goals.filter(({ id, iepId }) => recorded.has(id) || inForce.some((iep) => iep.id === iepId));
}

export function goalDrafts(record: StudentRecord, range: DateRange, language: Language): GoalDraft[] {
  return coveredGoals(record, range).map((goal) => {
    const progress = goalProgress(record, goal, range);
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

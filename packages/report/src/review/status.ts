import {
  isScored,
  totalMinutes,
  type DateRange,
  type GoalProgress,
  type Language,
  type OutlookReason,
  type Reporting,
  type ReportStatus,
  type StudentRecord,
} from '@iep/domain';
import { wordsIn } from '../words';
import { hasGained, isHolding } from './levels';

/** With a gain, and with none. docs/figures.md gives the reasons. */
const STATUS_BY_REASON: Record<OutlookReason, [ReportStatus, ReportStatus?]> = {
  mastery_holds: ['mastered'],
  reaches_target: ['sufficient'],
  one_low_score: ['sufficient'],
  falls_short: ['insufficient', 'no_progress'],
  past_due: ['insufficient', 'no_progress'],
  too_close: ['insufficient', 'not_enough_data'],
  met_earlier: ['insufficient'],
  too_noisy: ['not_enough_data'],
  trend_disagrees: ['not_enough_data'],
  too_much_help: ['not_enough_data'],
  no_target: ['not_enough_data'],
  few_dates: ['not_enough_data'],
  few_scores: ['not_enough_data'],
  no_scores: ['not_enough_data'],
};

/** What the scores support, for a goal that has been introduced. */
export function statusOfScores(progress: GoalProgress): ReportStatus {
  const { goal, aim, summary, mastery, outlookBasis } = progress;
  // Nobody goes on scoring a goal that was retired as mastered.
  if (goal.status === 'mastered' && mastery.stillMeeting) return 'mastered';
  if (summary.scored === 0) return 'not_enough_data';
  const [gaining, flat = gaining] = STATUS_BY_REASON[outlookBasis.reason];
  if (flat === 'no_progress' && isHolding(aim)) return 'insufficient';
  return hasGained(progress) ? gaining : flat;
}

export function draftedStatus(record: StudentRecord, progress: GoalProgress, range: DateRange): ReportStatus {
  const soFar = record.entries.filter(
    ({ goalId, sessionDate }) => goalId === progress.goal.id && sessionDate <= range.to,
  );
  // Scores from before a goal starts are its baseline.
  const isUntouched = progress.aim.startDate > range.to || !soFar.some(isScored);
  return isUntouched && totalMinutes(soFar) === 0 ? 'not_introduced' : statusOfScores(progress);
}

/** The owner's own term as it was typed, or else ours. */
export const statusLabel = (
  status: ReportStatus,
  { statusLabels }: Reporting,
  language: Language = 'en',
): string => statusLabels[status] ?? wordsIn(language).statuses[status];

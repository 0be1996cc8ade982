import { addDays, type Entry, type Goal, type Language, type StudentRecord } from '@iep/domain';
import { aGoal, anEntry, aRecord } from '@iep/domain/testing';
import type { ReportContext } from '../letterhead';
import { reportContent } from '../content/report-content';
import { blankReview, buildReviewedReport, draftReport, type ReviewChoices } from '../review/reviewed-report';

export const FALL = { from: '2025-09-08', to: '2026-01-30' };
export const weekDate = (week: number) => addDays('2025-09-15', 7 * week);

/** One goal, due May 18, 2026, with an entry a week from September 15. A number is an entry's value. */
export function weeklyRecord(fields: Partial<Goal>, weeks: (number | Partial<Entry>)[]) {
  const goal = aGoal({ measure: 'percent', dueDate: '2026-05-18', ...fields });
  const entries = weeks.map((week, index) =>
    anEntry(goal, weekDate(index), typeof week === 'number' ? { value: week } : week),
  );
  return aRecord({ goals: [goal], entries });
}

export const steps = (from: number, by: number, count = 18) =>
  Array.from({ length: count }, (_, week) => from + by * week);

export const draftOf = (record: StudentRecord, range = FALL, language: Language = 'en') =>
  draftReport(record, range, language).goals[0];

export const reviewedContent = (
  record: StudentRecord,
  choices: Partial<ReviewChoices> = {},
  draftAsOf?: ReportContext['draftAsOf'],
) =>
  reportContent(
    buildReviewedReport(
      record,
      { ...blankReview(FALL, 'en'), ...choices },
      { preparedOn: '2026-02-02', preparedBy: null, draftAsOf },
    ),
  );

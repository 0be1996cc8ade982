import type { DateRange, Language, Review, StudentRecord } from '@iep/domain';
import { buildReviewedReport, draftReport, statusWarning, type ReportDraft } from '@iep/report';
import { today } from '@/parts/useToday';
import { haveSameDates, type Issuable } from '@/parts/issuing';
import { storedReview } from './choices';
import { hasEdits, hasRival, type Unsaved } from './unsaved';

export type ReviewState =
  'new' | 'started' | 'unsaved' | 'conflict' | 'data_changed' | 'confirmed' | 'issued' | 'withdrawn';

export const isConfirmed = (state: ReviewState): boolean =>
  state === 'confirmed' || state === 'issued' || state === 'withdrawn';

/** A record is replaced whenever it changes, so one student's change drafts nobody else's report again. */
const known = new WeakMap<StudentRecord, Map<string, ReportDraft>>();

export function draftOf(record: StudentRecord, { from, to }: DateRange, language: Language): ReportDraft {
  const drafts = known.get(record) ?? new Map<string, ReportDraft>();
  const key = `${from}/${to}/${language}/${today()}`;
  const draft = drafts.get(key) ?? draftReport(record, { from, to }, language, today());
  known.set(record, drafts.set(key, draft));
  return draft;
}

export const hasDataChanged = (record: StudentRecord, review: Review | undefined): boolean =>
  review !== undefined &&
  review.confirmedDigest !== null &&
  review.confirmedDigest !== draftOf(record, review, review.language).digest;

const markOf = ({ confirmedDigest, version }: Review) => `${confirmedDigest}/${version}`;

export function reviewState(record: StudentRecord, range: DateRange, unsaved?: Unsaved): ReviewState {
  if (hasRival(record, unsaved)) return 'conflict';
  if (hasEdits(record, unsaved)) return 'unsaved';
  const review = storedReview(record, range);
  if (!review) return 'new';
  if (review.confirmedDigest === null) return 'started';
  if (hasDataChanged(record, review)) return 'data_changed';
  const issued = record.reports.filter(
    (report) => haveSameDates(report, range) && report.reviewMark === markOf(review),
  );
  if (issued.length === 0) return 'confirmed';
  return issued.some(({ status }) => status === 'issued') ? 'issued' : 'withdrawn';
}

export const issuableOf = (review: Review): Issuable => ({
  from: review.from,
  to: review.to,
  language: review.language,
  reviewMark: markOf(review),
  build(record, context) {
    if (storedReview(record, review)?.version !== review.version)
      throw new Error('This review was changed somewhere else. Look it over again.');
    if (hasDataChanged(record, review))
      throw new Error('The data changed after you confirmed. Confirm it again.');
    return buildReviewedReport(record, review, context);
  },
});

/** Whether a status that the owner chose contradicts its goal's data. */
export const hasContradiction = (record: StudentRecord, review: Review): boolean =>
  draftOf(record, review, review.language).goals.some(({ goal, progress }) => {
    const choice = review.goals.find(({ goalId }) => goalId === goal.id);
    return choice?.status && !choice.leftOut && statusWarning(progress, choice.status) !== null;
  });

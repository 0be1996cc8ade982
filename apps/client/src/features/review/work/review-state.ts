import type { DateRange, Language, Review, StudentRecord } from '@iep/domain';
import { remembered, schoolYearOf, type CalendarDate } from '@iep/domain';
import { buildReviewedReport, draftReport, statusWarning, type ReportDraft } from '@iep/report';
import { today } from '@/parts/useToday';
import { haveSameDates, type Issuable } from '@/parts/issuing';
import { storedReview } from './choices';
import { hasEdits, hasRival, type Unsaved } from './unsaved';

export type ReviewState =
  'new' | 'started' | 'unsaved' | 'conflict' | 'data_changed' | 'confirmed' | 'issued' | 'withdrawn';

export const isConfirmed = (state: ReviewState): boolean =>
  state === 'confirmed' || state === 'issued' || state === 'withdrawn';

const draftOn = remembered(draftReport, ({ from, to }, ...rest) => [from, to, ...rest].join());

export const draftOf = (record: StudentRecord, range: DateRange, language: Language): ReportDraft =>
  draftOn(record, range, language, today());

export const hasDataChanged = (record: StudentRecord, review: Review | undefined): boolean =>
  review !== undefined &&
  review.confirmedDigest !== null &&
  review.confirmedDigest !== draftOf(record, review, review.language).digest;

/** Those of earlier school years are folded away on the Reports screen. */
export const checkReviewsAhead = (record: StudentRecord, day: CalendarDate): boolean[] =>
  record.reviews
    .filter(({ to }) => schoolYearOf(to) >= schoolYearOf(day))
    .map((review) => hasDataChanged(record, review));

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

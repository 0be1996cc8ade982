import type { DateRange, Language, Review, StudentRecord } from '@iep/domain';
import MurmurHash3 from 'imurmurhash';
import { assembleReport } from '../build-report';
import { reportComment } from '../content/comments';
import type { ReportContext } from '../letterhead';
import type { ReportModel } from '../model';
import { wordsIn } from '../words';
import { goalDrafts, type GoalDraft } from './draft';
import { statusLabel } from './status';

export type ReviewChoices = Omit<Review, 'id' | 'version' | 'confirmedDigest'>;

export interface ReportDraft {
  /** Changes with any figure, entry, drafted status or comment in the range, and not with the language. */
  digest: string;
  goals: GoalDraft[];
}

/** Takes every draft as it stands. */
export const blankReview = ({ from, to }: DateRange, language: Language): ReviewChoices => ({
  from,
  to,
  language,
  goals: [],
  leftOutCommentIds: [],
  notes: null,
  includeEntryNotes: false,
  includeBreakEvidence: false,
});

type Context = ReportContext & { fullName?: string | null };

function reviewed(
  record: StudentRecord,
  drafts: GoalDraft[],
  review: ReviewChoices,
  context: Context,
): ReportModel {
  const { language, leftOutCommentIds } = review;
  const goals = drafts.flatMap(({ goal, progress, comments, ...draft }) => {
    const choice = review.goals.find(({ goalId }) => goalId === goal.id);
    if (choice?.leftOut) return [];
    const status = choice?.status ?? draft.status;
    const judgment = {
      status,
      label: statusLabel(status, record.reporting, language),
      narrative: choice?.narrative ?? draft.narrative,
      comments: comments
        .filter(({ id }) => !leftOutCommentIds.includes(id))
        .map((comment) => reportComment(record, comment, wordsIn(language))),
    };
    return { progress, judgment };
  });
  return assembleReport(record, goals, { ...review, fullName: context.fullName ?? null }, context);
}

export const buildReviewedReport = (
  record: StudentRecord,
  review: ReviewChoices,
  context: Context,
): ReportModel =>
  reviewed(record, goalDrafts(record, review, review.language, context.preparedOn), review, context);

export function draftReport(
  record: StudentRecord,
  { from, to }: DateRange,
  language: Language,
  today = to,
): ReportDraft {
  const goals = goalDrafts(record, { from, to }, language, today);
  // The fullest report there could be, as of the range's end, so that the passing of a day changes nothing.
  const fullest = () =>
    reviewed(
      record,
      goals.map((draft) => ({ ...draft, narrative: '' })),
      { ...blankReview({ from, to }, 'en'), includeEntryNotes: true, includeBreakEvidence: true },
      { preparedOn: to, preparedBy: null },
    );
  let digest: string | undefined;
  return {
    goals,
    // Costs more than the drafts, and is not needed until a review is confirmed.
    get digest() {
      return (digest ??= MurmurHash3(JSON.stringify(fullest())).result().toString(36));
    },
  };
}

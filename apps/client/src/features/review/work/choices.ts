import { ReviewInput, type DateRange, type Language, type Plan, type Review } from '@iep/domain';
import { blankReview, type GoalDraft, type ReportDraft, type ReviewChoices } from '@iep/report';
import * as v from 'valibot';
import { haveSameDates } from '@/parts/issuing';
import { lastLanguage } from '@/parts/report-choices';

export type GoalChoice = ReviewChoices['goals'][number];

export const storedReview = ({ reviews }: Plan, range: DateRange): Review | undefined =>
  reviews.find((review) => haveSameDates(review, range));

export const storedChoices = (plan: Plan, { from, to }: DateRange): ReviewChoices =>
  storedReview(plan, { from, to }) ?? blankReview({ from, to }, lastLanguage(plan));

export const goalChoice = ({ goals }: ReviewChoices, goalId: string): GoalChoice =>
  goals.find((choice) => choice.goalId === goalId) ?? {
    goalId,
    leftOut: false,
    status: null,
    narrative: null,
  };

const departsFromDraft = ({ leftOut, status, narrative }: GoalChoice) =>
  leftOut || status !== null || narrative !== null;

export const withGoalChoice = (choices: ReviewChoices, choice: GoalChoice): ReviewChoices => ({
  ...choices,
  goals: [...choices.goals.filter(({ goalId }) => goalId !== choice.goalId), choice].filter(departsFromDraft),
});

/** Whether a typed narrative was written over another draft than today's. */
export function changeSinceTyping(
  { typedOver }: GoalChoice,
  { narrative }: GoalDraft,
  language: Language,
): 'language' | 'data' | null {
  if (!typedOver) return null;
  if (typedOver.language !== language) return 'language';
  return typedOver.narrative === narrative ? null : 'data';
}

/** Confirming vouches for each typed narrative against today's draft. */
export const vouchedFor = (choices: ReviewChoices, { goals }: ReportDraft): ReviewChoices => ({
  ...choices,
  goals: choices.goals.map((choice) => {
    const narrative = goals.find(({ goal }) => goal.id === choice.goalId)?.narrative;
    return {
      ...choice,
      typedOver: choice.narrative && narrative ? { language: choices.language, narrative } : undefined,
    };
  }),
});

/** The same for choices that say the same, whatever their order. */
export const fingerprint = (choices: ReviewChoices): string =>
  JSON.stringify([
    choices.goals
      .map(({ goalId, leftOut, status, narrative }) => JSON.stringify([goalId, leftOut, status, narrative]))
      .sort(),
    [...choices.leftOutCommentIds].sort(),
    choices.language,
    choices.notes,
    choices.includeEntryNotes,
    choices.includeBreakEvidence,
  ]);

/** Drops the choices about goals and comments that have since been deleted. */
export const reviewInput = (
  plan: Plan,
  choices: ReviewChoices,
  confirmedDigest: string | null,
): ReviewInput =>
  v.parse(ReviewInput, {
    ...choices,
    version: (storedReview(plan, choices)?.version ?? 0) + 1,
    goals: choices.goals.filter(({ goalId }) => plan.goals.some(({ id }) => id === goalId)),
    leftOutCommentIds: choices.leftOutCommentIds.filter((leftOut) =>
      plan.comments.some(({ id }) => id === leftOut),
    ),
    confirmedDigest,
  });

const { notes: Notes, goals: Goals } = ReviewInput.entries;

export const notesProblem = (notes: string | null): string | undefined =>
  v.safeParse(Notes, notes).issues?.[0].message;

/** A blank narrative would be stored as no edit at all, and the draft would print in its place. */
export const narrativeProblem = (choice: GoalChoice): string | undefined =>
  choice.narrative?.trim() === '' && !choice.leftOut
    ? 'Write a narrative, or restore the draft.'
    : v.safeParse(Goals, [choice]).issues?.[0].message;

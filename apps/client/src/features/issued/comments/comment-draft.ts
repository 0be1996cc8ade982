import type { DateRange } from '@iep/domain';

/** Of a comment that is not saved yet. */
export const commentDraftKey = (goalId: string, period?: DateRange) =>
  `comment:${goalId}:${period ? `${period.from}/${period.to}` : 'today'}`;

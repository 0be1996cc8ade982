import { authorLabelOf } from './authors';
import type { GoalPlaces } from './goals';
import { pool } from './likeness';
import { placeOn, type Merge } from './merge';

export function mergeComments({ found, stored, input, newId }: Merge, goals: GoalPlaces): void {
  const take = pool(stored.comments, ({ goalId, date, text }) => goalId + date + text);
  input.comments = found.comments.flatMap((comment) => {
    const { date, text, authorRole } = comment;
    const goalId = placeOn(date, goals.get(comment.goalId) ?? [])?.id;
    if (!goalId || stored.comments.some(({ id }) => id === comment.id) || take(goalId + date + text))
      return [];
    return {
      id: newId(),
      goalId,
      date,
      text,
      authorRole,
      authorLabel: authorLabelOf(found, comment),
      version: 1,
    };
  });
}

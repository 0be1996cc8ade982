import { expect, test } from 'vitest';
import { matchSkill } from './match-skill';
import { readGoal } from './read-goal';
import { LABELED_GOALS } from './testing/labeled-goals';

test.each(LABELED_GOALS)('$skill: $request.goal_text', ({ skill, request }) => {
  expect(matchSkill(readGoal(request.goal_text), request.unit)?.name ?? 'none').toBe(skill);
});

import { expect, test } from 'vitest';
import { matchSkill } from './match-skill';
import { readGoal } from './read-goal';
import { LABELED_GOALS } from './testing/labeled-goals';

test.each(LABELED_GOALS)('$skill: $request.goalText', ({ skill, request }) => {
  expect(matchSkill(readGoal(request.goalText), request.unit)?.name ?? 'none').toBe(skill);
});

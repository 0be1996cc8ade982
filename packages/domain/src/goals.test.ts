import { expect, it } from 'vitest';
import { aimOf, directionOf, formatMastery, goalTitle } from './index';
import { aGoal, anObjective, aRecord } from './testing/builders';

it.each([
  [{ baseline: 8, target: 2 }, 'decrease'],
  [{ baseline: 40, target: 80 }, 'increase'],
  [{ baseline: null, target: 0 }, 'decrease'],
  [{ baseline: null, target: null }, 'increase'],
  [{ baseline: 8, target: 2, direction: 'increase' }, 'increase'],
])('takes the direction of %j to be %s', (goal, direction) => {
  expect(directionOf(goal)).toBe(direction);
});

it('takes a title from the text, without markup or half a word', () => {
  expect(goalTitle(aGoal({ title: 'Fluency' }))).toBe('Fluency');
  expect(goalTitle(aGoal())).toBe('Reads 20 words aloud');
  expect(goalTitle(aGoal({ text: 'Given an unpracticed second-grade passage, Samantha will read' }))).toBe(
    'Given an unpracticed second-grade passage…',
  );
});

it('aims over the IEP’s dates unless the goal or objective has its own', () => {
  expect(aimOf(aRecord(), aGoal())).toMatchObject({ startDate: '2025-09-08', dueDate: '2026-09-07' });
  const goal = aGoal({ startDate: '2026-01-05', dueDate: '2026-06-01' });
  expect(aimOf(aRecord(), goal, anObjective({ target: 60, dueDate: '2026-03-01' }))).toMatchObject({
    startDate: '2026-01-05',
    dueDate: '2026-03-01',
    baseline: null,
    target: 60,
  });
});

it('words a mastery rule', () => {
  expect(formatMastery({ n: 4, of: 5, by: 'entries' })).toBe('4 of the last 5 scored entries');
  expect(formatMastery({ n: 1, of: 1, by: 'days' })).toBe('the last day with a score');
});

import { expect, it } from 'vitest';
import { aimOf, formatMastery, goalTitle } from './index';
import { aGoal, anObjective, aRecord } from './testing/builders';

it('takes a title from the text, without markup or half a word', () => {
  expect(goalTitle(aGoal({ title: 'Fluency' }))).toBe('Fluency');
  expect(goalTitle(aGoal())).toBe('Reads 20 words aloud');
  expect(goalTitle(aGoal({ text: 'Given an unpracticed second-grade passage, Samantha reads aloud' }))).toBe(
    'Given an unpracticed second-grade passage…',
  );
  expect(
    goalTitle(aGoal({ text: 'By January, given a worksheet of 20 problems, Will will **add** fractions.' })),
  ).toBe('Add fractions');
});

it.each([
  ['read them aloud with 80% accuracy in 4 of 5 sessions', 'Read them aloud with 80% accuracy…'],
  ['read 90 words correct per minute on 3 consecutive probes', 'Read 90 words correct per minute…'],
  [
    'add and subtract whole numbers with sums to 100 independently',
    'Add and subtract whole numbers with sums to 100…',
  ],
])('does not end a title in half a criterion: %s', (action, title) => {
  expect(goalTitle(aGoal({ text: `Given a list, Sam will ${action}.` }))).toBe(title);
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

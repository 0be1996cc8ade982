import { expect, test } from 'vitest';
import { goalProgress, progressSoFar, upTo } from './analysis/progress';
import { trialsScore } from './scores';
import { aGoal, anEntry, aRecord } from './testing/builders';

test('figures are worked out once for a record, goal and day, and afresh when any of them changes', () => {
  const [reading, math] = [aGoal(), aGoal()];
  const record = aRecord({
    goals: [reading, math],
    entries: [anEntry(reading, '2025-10-01', trialsScore(7, 10))],
  });
  const first = progressSoFar(record, reading, '2025-10-02');
  expect(first).toEqual(goalProgress(record, reading, upTo('2025-10-02')));
  expect(progressSoFar(record, reading, '2025-10-02')).toBe(first);

  expect(progressSoFar(record, math, '2025-10-02').scores).toEqual([]);
  expect(progressSoFar(record, reading, '2025-09-30').scores).toEqual([]);
  expect(progressSoFar({ ...record, entries: [] }, reading, '2025-10-02').scores).toEqual([]);
});

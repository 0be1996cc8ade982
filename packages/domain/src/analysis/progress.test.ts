import fc from 'fast-check';
import { expect, it } from 'vitest';
import { goalProgress, trialsScore } from '../index';
import { aGoal, anEntry, anObjective, aRecord } from '../testing/builders';
import { weeklyProgress } from '../testing/progress';

it('counts the range with both its ends, and judges on all scores up to its end', () => {
  const weeks = [80, 80, 90, 100, 0].map((value) => ({ value, sdiMinutes: 10 }));
  const progress = weeklyProgress({}, weeks, { from: '2025-09-29', to: '2025-10-06' });
  expect(progress.summary).toMatchObject({ scored: 2, mean: 95, latest: { value: 100 }, sdiMinutes: 20 });
  expect(progress.mastery).toEqual({ firstMetOn: '2025-09-29', stillMeeting: true });
});

it('never takes a missing or voided score for zero, and keeps its minutes', () => {
  const { summary } = weeklyProgress({}, [
    0,
    10,
    { sdiMinutes: 15 },
    { value: 99, voidReason: 'Slip', sdiMinutes: 5 },
  ]);
  expect(summary).toMatchObject({ count: 4, scored: 2, mean: 5, latest: { value: 10 }, sdiMinutes: 20 });
});

it('takes the mean of trials from their rounded values, and pools their counts', () => {
  const { summary } = weeklyProgress({ measure: 'trials' }, [trialsScore(1, 8), trialsScore(23, 40)]);
  expect(summary).toMatchObject({ mean: 35.5, pooled: { correct: 24, attempts: 48 } });
});

it('pools nothing when some scores have no counts', () => {
  expect(weeklyProgress({ measure: 'trials' }, [trialsScore(1, 8), 90]).summary.pooled).toBeNull();
});

it('keeps an objective’s scores apart, and counts its minutes once in the goal’s', () => {
  const goal = aGoal({ objectives: [anObjective()] });
  const entries = [
    anEntry(goal, '2026-03-02', { value: 40, sdiMinutes: 10 }),
    anEntry(goal, '2026-03-03', { value: 90, sdiMinutes: 20, objectiveId: goal.objectives[0].id }),
    anEntry(null, '2026-03-03', { sdiMinutes: 45 }),
  ];
  expect(goalProgress(aRecord({ goals: [goal], entries }), goal)).toMatchObject({
    summary: { mean: 40 },
    objectives: [{ summary: { mean: 90, sdiMinutes: 20 } }],
    totalMinutes: 30,
  });
});

it('orders by date, then time recorded, then id, however entries arrive', () => {
  const goal = aGoal();
  const entries = [
    anEntry(goal, '2026-03-01', { id: 'z', recordedAt: '2026-03-09T10:00:00.000Z' }),
    anEntry(goal, '2026-03-02', { id: 'y', recordedAt: '2026-03-02T10:00:00.000Z' }),
    anEntry(goal, '2026-03-02', { id: 'a' }),
    anEntry(goal, '2026-03-02', { id: 'b' }),
  ];
  fc.assert(
    fc.property(fc.shuffledSubarray(entries, { minLength: 4 }), (arrived) => {
      expect(aRecord({ entries: arrived }).entries).toEqual(entries);
    }),
    { seed: 1 },
  );
});

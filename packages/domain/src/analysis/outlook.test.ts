import fc from 'fast-check';
import { expect, it } from 'vitest';
import { weeklyProgress } from '../testing/progress';

it.each([
  ['too_early', [41, 42, 43, 44, 45]],
  ['on_track', [41, 42, 43, 44, 45, 46]],
  ['behind', [40, 41, 40, 39, 41, 40]],
  ['unclear', [55, 28, 52, 30, 56, 39]],
  ['met', [80, 85, 90]],
])('is %s after %j, from 40 toward 80 in a year', (outlook, weeks) => {
  expect(weeklyProgress({}, weeks).outlook).toBe(outlook);
});

it('is unclear without a target', () => {
  expect(weeklyProgress({ target: null }, [1, 2, 3, 4, 5, 6]).outlook).toBe('unclear');
});

it('fits the trend over real dates, given three of them', () => {
  expect(weeklyProgress({}, [10, {}, {}, 16, 18]).trend?.perWeek).toBeCloseTo(2, 9);
  expect(weeklyProgress({}, [10, 12, { value: 14, sessionDate: '2025-09-22' }]).trend).toBeNull();
});

it('mirrors every result when the goal is mirrored', () => {
  const level = fc.nat(100);
  fc.assert(
    fc.property(level, level, fc.array(level, { maxLength: 30, size: 'max' }), (baseline, target, weeks) => {
      const up = weeklyProgress({ baseline, target }, weeks);
      const down = weeklyProgress(
        { direction: 'decrease', baseline: 100 - baseline, target: 100 - target },
        weeks.map((value) => 100 - value),
      );
      expect([down.outlook, down.mastery]).toEqual([up.outlook, up.mastery]);
      expect(down.trend?.perWeek ?? 0).toBeCloseTo(-(up.trend?.perWeek ?? 0), 6);
    }),
    { seed: 1, numRuns: 500 },
  );
});

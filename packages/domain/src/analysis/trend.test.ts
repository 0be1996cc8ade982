import { expect, it } from 'vitest';
import { weeklyProgress } from '../testing/progress';

const changedOn = (...dates) => ({
  instructionChanges: dates.map((date) => ({ date, label: 'New method' })),
});

it('fits the trend over real dates, given three of them', () => {
  expect(weeklyProgress({}, [10, {}, {}, 16, 18]).trend).toEqual({
    perWeek: expect.closeTo(2, 9),
    from: { date: '2025-09-15', value: expect.closeTo(10, 9) },
    to: { date: '2025-10-13', value: expect.closeTo(18, 9) },
  });
  expect(weeklyProgress({}, [10, 12, { value: 14, sessionDate: '2025-09-22' }]).trend).toBeNull();
});

it('starts on the day of the last change of instruction', () => {
  const weeks = [50, 0, 10, 16, 16];
  expect(weeklyProgress(changedOn('2025-09-16', '2025-09-29'), weeks).trend).toMatchObject({
    perWeek: expect.closeTo(3, 9),
    from: { date: '2025-09-29', value: expect.closeTo(11, 9) },
  });
  expect(weeklyProgress(changedOn('2025-09-30'), weeks).trend).toBeNull();
});

it('takes no notice of a change made after the range', () => {
  const report = (fields) => {
    const range = { from: '2025-09-08', to: '2025-10-31' };
    const { aim, trend, outlookBasis } = weeklyProgress(fields, [41, 44, 42, 45, 47, 46, 48, 70], range);
    return { aim, trend, outlookBasis };
  };
  expect(report(changedOn('2025-11-01'))).toEqual(report({}));
});

it('takes the recent level as the median of the last three scores', () => {
  expect(weeklyProgress({}, [90, 50, 10, {}, 60]).recentLevel).toBe(50);
  expect(weeklyProgress({}, [90, 50]).recentLevel).toBeNull();
});

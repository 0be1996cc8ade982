import { describe, expect, it } from 'vitest';
import { addDays, goalProgress, markedScore, outlookReason, standingOf, upTo } from '../index';
import { aGoal, anEntry, aRecord } from '../testing/builders';
import { weeklyProgress } from '../testing/progress';

const weeks = (count, valueOn) => Array.from({ length: count }, (_, week) => valueOn(week));
const rising = (count) => weeks(count, (week) => 41 + 1.2 * week + (week % 3));
const flat = (count) => weeks(count, (week) => 40 + (week % 3));
const outlook = (...args) => weeklyProgress(...args).outlook;
const reason = (...args) => weeklyProgress(...args).outlookBasis.reason;
const rule = (fields) => ({ n: 3, of: 3, by: 'entries', mostHelp: null, ...fields });

it.each([
  ['no_data', [], 'No scores have been recorded yet.'],
  ['too_early', [41, 42, 43, 44, 45], 'It takes 6 scores to judge, and there are 5 scores so far.'],
  [
    'on_track',
    [41, 42, 43, 44, 45, 46],
    'The scores so far point to reaching the target of 80 by Sep 7, 2026.',
  ],
  [
    'behind',
    [40, 40, 40, 40, 40, 40],
    'The scores so far point to about 42 by Sep 7, 2026, so the target of 80 is unlikely at this pace.',
  ],
  ['unclear', [55, 28, 52, 30, 56, 39], expect.stringMatching(/the target of 80 is still within reach\.$/)],
  ['met', [80, 85, 90], 'The target of 80 was reached in 3 of the last 3 scored entries.'],
])('is %s after %j, from 40 toward 80 in a year', (expected, scores, sentence) => {
  const progress = weeklyProgress({}, scores);
  expect([progress.outlook, outlookReason(progress)]).toEqual([expected, sentence]);
});

it('is unclear without a target, or with scores from one sitting', () => {
  expect(reason({ target: null }, flat(6))).toBe('no_target');
  expect(
    reason(
      {},
      weeks(6, () => ({ value: 50, sessionDate: '2025-09-15' })),
    ),
  ).toBe('few_dates');
});

it('tells the aim line from 85% of its pace when scores are steady', () => {
  expect(
    outlook(
      {},
      weeks(20, (week) => 40 + (40 * (week + 1)) / 52),
    ),
  ).toBe('on_track');
  expect(
    outlook(
      {},
      weeks(20, (week) => 40 + (34 * (week + 1)) / 52),
    ),
  ).toBe('behind');
});

it('is not swung by one wild score, but believes three', () => {
  expect(outlook({}, [...flat(12), 700])).toBe('behind');
  expect(outlook({}, [0, ...rising(12).map((value) => value + 1)])).toBe('on_track');
  expect(outlook({}, [...rising(14), 0])).not.toBe('behind');
  expect(weeklyProgress({}, [...rising(14), 30, 31, 29])).toMatchObject({
    outlook: 'behind',
    outlookBasis: { levelNow: expect.closeTo(30, -0.5), projected: expect.closeTo(30, -1) },
  });
});

it('stays on track at the target after one low score, but not after two, or on the way down', () => {
  const climb = weeks(15, (week) => 40 + 3 * week);
  for (const level of [80, 90]) {
    const progress = weeklyProgress({}, [...climb, ...weeks(20, () => level), 50]);
    expect([progress.outlook, outlookReason(progress)]).toEqual([
      'on_track',
      'Scores are at the target of 80 or better, apart from one score on May 18, 2026.',
    ]);
  }
  expect(outlook({}, [...climb, ...weeks(20, () => 80), 50, 50])).not.toBe('on_track');
  expect(outlook({ baseline: 100 }, [100, 96, 92, 88, 84, 81, 76])).toBe('behind');
});

it('prints no level that neither the recent scores nor the trend lead to', () => {
  const fall = [
    40, 30, 50, 40, 50, 60, 60, 60, 70, 70, 90, 80, 90, 90, 90, 80, 70, 70, 70, 60, 70, 60, 50, 60, 60,
  ];
  expect(outlookReason(weeklyProgress({ baseline: 30 }, [...fall, ...weeks(8, () => 50)]))).toBe(
    'The scores so far point to a shortfall by Sep 7, 2026, so the target of 80 is unlikely at this pace.',
  );
});

it('takes neither a long plateau nor a stale baseline for growth', () => {
  expect(
    outlook(
      {},
      weeks(30, (week) => Math.min(70, 40 + 3 * week) + 3 * ((week % 3) - 1)),
    ),
  ).toBe('behind');
  expect(
    weeklyProgress(
      {},
      weeks(8, (week) => 70 + (week % 2)),
    ).outlookBasis.projected,
  ).toBeLessThan(80);
});

it('follows the new pace sooner after a change of instruction', () => {
  const scores = [...flat(15), 42, 44, 45, 47, 49];
  expect(outlook({}, scores)).toBe('behind');
  expect(outlook({ instructionChanges: [{ date: '2025-12-22', label: 'New' }] }, scores)).not.toBe('behind');
});

describe('a target at the end of the scale', () => {
  it('is in reach when most scores are on it, and the projection stays within the scale', () => {
    const goal = { measure: 'percent', baseline: 50, target: 100 };
    const climb = weeks(9, (week) => 55 + 5 * week);
    expect(weeklyProgress(goal, climb).outlookBasis.projected).toBe(100);
    expect(outlook(goal, [...climb, ...weeks(30, (week) => (week % 3 ? 100 : 90))])).toBe('on_track');
  });

  it('is not reached by settling just short of it', () => {
    const goal = { measure: 'frequency', direction: 'decrease', baseline: 10, target: 0 };
    expect(
      outlook(
        goal,
        weeks(39, (week) => Math.max(1, 10 - week)),
      ),
    ).toBe('behind');
  });
});

it('asks yes-or-no scores for the share in the mastery rule', () => {
  const goal = { measure: 'yes_no', baseline: 0, target: 1, mastery: rule({ n: 4, of: 5 }) };
  const never = weeklyProgress(
    goal,
    weeks(20, () => 0),
  );
  expect(never).toMatchObject({ outlook: 'behind', outlookBasis: { needed: 0.8 } });
  expect(outlookReason(never)).toContain('the target of Yes 80% of the time');
  expect(
    outlook(
      goal,
      weeks(6, () => 0),
    ),
  ).toBe('unclear');
  expect(
    reason(
      goal,
      weeks(12, (week) => week % 2),
    ),
  ).toBe('too_noisy');
});

it('is not on track beside a trend line that leads away from the target', () => {
  expect(reason({}, [...rising(12), 0])).toBe('trend_disagrees');
});

it('judges a goal of keeping a level', () => {
  expect(outlook({ baseline: 80 }, [82, 85, 79, 84, 83, 86, 79, 84])).toBe('on_track');
  expect(outlook({ baseline: 80 }, [82, 80, 77, 74, 73, 70, 69])).toBe('behind');
});

it('adds up a day’s counts when the mastery rule does', () => {
  const goal = { measure: 'frequency', direction: 'decrease', baseline: 9, target: 4 };
  const thrice = weeks(30, (index) => ({
    value: 3,
    sessionDate: addDays('2025-09-15', 7 * Math.floor(index / 3)),
  }));
  expect(outlook({ ...goal, mastery: rule({ by: 'days' }) }, thrice)).toBe('behind');
});

it('expects no growth during a break, unless the student was taught in it', () => {
  const goal = aGoal({ measure: 'number' });
  const entries = rising(12).map((value, week) => anEntry(goal, addDays('2025-09-15', 7 * week), { value }));
  const outlookWith = (from) =>
    goalProgress(aRecord({ entries, breaks: [{ name: 'Closed', from, to: '2026-08-01' }] }), goal).outlook;
  expect([outlookWith('2026-01-01'), outlookWith('2025-10-01')]).toEqual(['behind', 'on_track']);
});

it('is behind once the due date has passed without mastery', () => {
  const goal = aGoal({ measure: 'number' });
  const entries = rising(12).map((value, week) => anEntry(goal, addDays('2025-09-15', 7 * week), { value }));
  const record = aRecord({ goals: [goal], entries });
  expect(goalProgress(record, goal, upTo('2026-09-07')).outlook).toBe('on_track');
  expect(goalProgress(record, goal, upTo('2026-09-08')).outlookBasis).toMatchObject({
    reason: 'past_due',
    projected: null,
  });
  expect(standingOf(record, '2026-09-08').outlooks).toEqual({ behind: 1 });
  expect(reason({ dueDate: '2025-10-15' }, [70, 75, 85, 88, 90, 89, 79, 90])).toBe('met_earlier');
});

it('is never on track on the strength of more help than the goal allows', () => {
  const goal = { measure: 'trials', mastery: rule({ mostHelp: 'independent' }) };
  const helped = (count) => weeks(count, () => ({ value: 90, promptLevel: 'verbal' }));
  expect(reason(goal, helped(8))).toBe('too_much_help');
  expect(reason(goal, [...rising(12), ...helped(2)])).toBe('too_much_help');
  const faded = weeks(3, () => ({ value: 40, promptLevel: 'verbal' }));
  expect(outlook(goal, [...faded, ...rising(12)])).toBe('on_track');
  expect(
    outlook(
      goal,
      weeks(10, () => markedScore('0000222222')),
    ),
  ).toBe('behind');
});

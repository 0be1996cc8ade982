import { describe, expect, it } from 'vitest';
import { trialsScore } from '../index';
import { weeklyProgress } from '../testing/progress';

const masteryOf = (goal, weeks) => weeklyProgress(goal, weeks).mastery;
const NOT_MET = { firstMetOn: null, stillMeeting: false };

it('follows a goal that lowers outbursts from 8 to 2', () => {
  const goal = { measure: 'frequency', direction: 'decrease', baseline: 8, target: 2 };
  expect(weeklyProgress(goal, []).outlook).toBe('no_data');
  expect(weeklyProgress(goal, [0, 0, 0]).outlook).toBe('met');
  expect(masteryOf(goal, [0, 0, 0, 5])).toEqual({ firstMetOn: '2025-09-29', stillMeeting: false });
});

it('needs as many scores as the rule looks at', () => {
  const goal = { mastery: { n: 4, of: 5, by: 'entries' } };
  expect(masteryOf(goal, [80, 80, 80, 80])).toEqual(NOT_MET);
  expect(masteryOf(goal, [80, 80, 80, 80, 0]).firstMetOn).toBe('2025-10-13');
});

it('skips entries with no score or a voided one', () => {
  expect(masteryOf({}, [80, { sdiMinutes: 15 }, 80, { value: 0, voidReason: 'Slip' }, 80]).stillMeeting).toBe(
    true,
  );
});

it('does not take 35 of 44 for 80%', () => {
  expect(masteryOf({ measure: 'trials' }, Array(3).fill(trialsScore(35, 44)))).toEqual(NOT_MET);
  expect(masteryOf({ measure: 'trials' }, Array(3).fill(trialsScore(36, 45))).stillMeeting).toBe(true);
});

it('is never met without a target', () => {
  expect(masteryOf({ target: null }, [90, 90, 90])).toEqual(NOT_MET);
});

describe('by days', () => {
  const mastery = { n: 1, of: 1, by: 'days' };
  const meets = (goal, scores) =>
    masteryOf(
      { mastery, ...goal },
      scores.map((score) => ({ ...score, sessionDate: '2026-03-02' })),
    ).stillMeeting;

  it('pools a day’s trials', () => {
    expect(meets({ measure: 'trials' }, [trialsScore(1, 2), trialsScore(17, 18)])).toBe(true);
  });

  it('sums a day’s counts', () => {
    expect(
      meets({ measure: 'frequency', direction: 'decrease', target: 2 }, [{ value: 2 }, { value: 1 }]),
    ).toBe(false);
  });

  it('counts a bare percentage beside counted trials', () => {
    expect(meets({ measure: 'trials' }, [trialsScore(9, 10), { value: 20 }])).toBe(false);
  });
});

import { expect, it } from 'vitest';
import { addDays, breakEvidence, upTo } from '../index';
import { aGoal, anEntry, anId, anIep, aRecord } from '../testing/builders';

const WINTER = { name: 'Winter', from: '2025-12-22', to: '2026-01-02' };
const weekly = (goal, from, values) =>
  values.flatMap((value, week) => (value === null ? [] : anEntry(goal, addDays(from, 7 * week), { value })));

function overWinter(before, after, { fields = {}, breaks = [WINTER], range = upTo('2026-06-01') } = {}) {
  const goal = aGoal({ measure: 'number', ...fields });
  const entries = [...weekly(goal, '2025-12-01', before), ...weekly(goal, '2026-01-05', after)];
  return breakEvidence(aRecord({ goals: [goal], entries, breaks }), goal, range);
}

it('gives the levels, and the school days to the first of two scores back at the level', () => {
  expect(overWinter([58, 64, 60], [40, 44, 61, 55, 60, 62])).toEqual([
    {
      break: WINTER,
      before: { value: 60, dates: ['2025-12-01', '2025-12-08', '2025-12-15'] },
      after: { value: 42, dates: ['2026-01-05', '2026-01-12'] },
      outcome: 'regressed',
      caveat: null,
      recovery: { date: '2026-02-02', schoolDays: 21 },
      datesDuring: 0,
    },
  ]);
});

it.each([
  ['held', [58, 64, 60], [60, 60], null],
  ['dipped', [58, 64, 60], [59, 59], { date: null, schoolDays: 6 }],
  ['not_enough_data', [60], [40, 40], null],
  ['not_enough_data', [58, 64, 60], [null, null, 40], null],
  ['not_enough_data', [58, 64, 60], [], null],
])('is %s from %j to %j', (outcome, before, after, recovery) => {
  expect(overWinter(before, after)).toMatchObject([{ outcome, recovery }]);
});

it('takes a rise for regression where lower is better, and a share for yes or no', () => {
  expect(overWinter([2, 3, 2], [6, 5], { fields: { direction: 'decrease' } })[0].outcome).toBe('regressed');
  expect(overWinter([1, 1, 1], [0, 1], { fields: { measure: 'yes_no' } })[0].after.value).toBe(0.5);
});

it('does not blame the break for a low score after a return at the earlier level', () => {
  expect(overWinter([90, 90, 90], [90, 50])).toMatchObject([
    { outcome: 'held', after: { value: 90 }, caveat: 'fell_later', recovery: null },
  ]);
  expect(overWinter([90, 90, 90], [50, 90])[0].outcome).toBe('regressed');
});

it.each([
  ['nothing_to_lose', { measure: 'percent' }, [0, 0, 0], [0, 0]],
  ['nothing_to_lose', { measure: 'percent', direction: 'decrease' }, [100, 100, 100], [100]],
  ['one_answer_after', { measure: 'yes_no' }, [1, 1, 1], [1]],
  ['one_answer_after', { measure: 'yes_no' }, [1, 1, 1], [0]],
  ['fell_later', { measure: 'yes_no' }, [1, 1, 1], [1, 0]],
])('judges nothing with %s on %j', (caveat, fields, before, after) => {
  expect(overWinter(before, after, { fields })).toMatchObject([{ outcome: 'not_enough_data', caveat }]);
});

it('knows nothing of what came after the range', () => {
  const until = (date) => overWinter([58, 64, 60], [40, 44, 61, 62], { range: upTo(date) });
  expect(until('2026-01-20')[0].recovery).toEqual({ date: null, schoolDays: 11 });
  expect(until('2025-12-31')).toEqual([]);
});

it('joins breaks that touch, and leaves out short ones', () => {
  const breaks = [
    { name: 'Snow', from: '2025-12-03', to: '2025-12-05' },
    { name: 'Christmas', from: '2025-12-24', to: '2025-12-26' },
    { name: 'Winter', from: '2025-12-29', to: '2026-01-02' },
  ];
  expect(overWinter([58, 64, 60], [60], { breaks }).map((each) => each.break)).toEqual([
    { name: 'Winter', from: '2025-12-24', to: '2026-01-02' },
  ]);
});

it('follows a carried goal back across summer, while the measure is the same', () => {
  const next = anIep({ id: anId(), startDate: '2026-08-24', endDate: '2027-08-23' });
  const outcomes = (measure) => {
    const old = aGoal({ measure });
    const goal = aGoal({ measure: 'number', iepId: next.id, carriedFromId: old.id });
    const entries = [
      ...weekly(old, '2026-05-18', [70, 72, 74, null, 10]),
      ...weekly(goal, '2026-08-24', [50, 52]),
    ];
    const breaks = [{ name: 'Summer', from: '2026-06-08', to: '2026-08-21' }];
    return breakEvidence(aRecord({ ieps: [anIep(), next], goals: [old, goal], entries, breaks }), goal);
  };
  expect(outcomes('number')).toMatchObject([{ outcome: 'regressed', before: { value: 72 }, datesDuring: 1 }]);
  expect(outcomes('percent')).toEqual([]);
});

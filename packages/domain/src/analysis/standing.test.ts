import { expect, test } from 'vitest';
import { aGoal, anEntry, anObjective, aRecord } from '../testing/builders';
import { standingOf } from './standing';

const objective = anObjective();
const goal = aGoal({ measure: 'percent', objectives: [objective] });

test('weekly data is overdue once a whole week was skipped', () => {
  const record = aRecord({ goals: [goal], entries: [anEntry(goal, '2026-03-02', { value: 50 })] });
  expect(standingOf(record, '2026-03-19')).toEqual({ outlooks: { too_early: 1 }, dataOverdue: false });
  expect(standingOf(record, '2026-03-20').dataOverdue).toBe(true);
});

test('a score on an objective counts as data, and an entry without a score does not', () => {
  const overdueWith = (fields) =>
    standingOf(aRecord({ goals: [goal], entries: [anEntry(goal, '2026-03-18', fields)] }), '2026-03-20')
      .dataOverdue;
  expect(overdueWith({ value: 50, objectiveId: objective.id })).toBe(false);
  expect(overdueWith({ sdiMinutes: 10 })).toBe(true);
});

test('a goal that was just typed in is not overdue, and a retired one is left out', () => {
  const goals = [aGoal({ updatedAt: '2026-03-19T12:00:00.000Z' }), aGoal({ status: 'mastered' })];
  expect(standingOf(aRecord({ goals }), '2026-03-20')).toEqual({
    outlooks: { no_data: 1 },
    dataOverdue: false,
  });
});

test('no data is due during a break', () => {
  const breaks = [{ name: 'Spring break', from: '2026-03-09', to: '2026-03-20' }];
  const record = aRecord({ breaks, goals: [goal], entries: [anEntry(goal, '2026-03-02', { value: 50 })] });
  expect(standingOf(record, '2026-04-02').dataOverdue).toBe(false);
  expect(standingOf(record, '2026-04-03').dataOverdue).toBe(true);
});

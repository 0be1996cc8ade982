import { namesOf, REPORT_STATUS_LABELS } from '@iep/domain';
import { aGoal, anIep, anObjective, aRecord } from '@iep/domain/testing';
import { expect, test } from 'vitest';
import { draftOf, FALL, steps, weeklyRecord } from '../testing/reviews';
import { draftReport } from './reviewed-report';
import { statusLabel } from './status';
import { statusWarning } from './status-warning';

const objective = anObjective({ target: 60 });
const WINTER = { from: '2026-02-01', to: '2026-03-31' };
const helped = steps(42, 2).map((value) => ({ value, promptLevel: 'model' }));
const limit = { mastery: { n: 3, of: 3, by: 'entries', mostHelp: 'independent' } };

test.each([
  ['the rule holds', {}, [80, 85, 90], FALL, 'mastered', 'met the target of 80% on Sep 29, 2025'],
  ['on track', {}, steps(42, 2), FALL, 'sufficient', 'is likely to reach'],
  ['behind and gaining', {}, steps(40, 0.5), FALL, 'insufficient', 'That is an improvement, but'],
  ['behind and flat', {}, steps(40, 0), FALL, 'no_progress', 'no steady improvement'],
  ['met and lost', {}, [80, 80, 80, ...steps(35, 0, 12)], FALL, 'no_progress', 'has not kept to it'],
  [
    'flat and noisy, a little over the baseline',
    { baseline: 25 },
    [42, 33, 25, 25, 25, 33, 25, 33, 42, 33, 33, 42, 25, 33, 25, 42, 33, 42],
    FALL,
    'no_progress',
    'no steady improvement',
  ],
  [
    'steady, well over the baseline',
    { baseline: 25 },
    steps(50, 0),
    FALL,
    'insufficient',
    'That is an improvement',
  ],
  [
    'one Yes',
    { measure: 'yes_no', baseline: 0, target: 1 },
    [...steps(0, 0, 16), 1, 0],
    FALL,
    'no_progress',
    'no steady improvement',
  ],
  [
    'one low score',
    {},
    [...steps(50, 5, 6), ...steps(90, 0, 11), 50],
    FALL,
    'sufficient',
    /on track.*One score, on Jan 12, 2026, fell short/,
  ],
  ['too early', {}, [42, 50, 61], FALL, 'not_enough_data', 'too few scores'],
  ['no target', { target: null }, steps(42, 2), FALL, 'not_enough_data', 'no target'],
  ['too much help', limit, helped, FALL, 'not_enough_data', 'more help than the goal allows'],
  [
    'only old scores',
    {},
    [80, 85, 90],
    WINTER,
    'not_enough_data',
    /was at 85% .*to Sep 29, 2025.*new scores are needed/,
  ],
  ['retired and met', { status: 'mastered' }, [80, 85, 90], WINTER, 'mastered', 'has closed this goal'],
  [
    'retired, not met',
    { status: 'mastered' },
    steps(40, 0.5),
    FALL,
    'insufficient',
    'do not show the target',
  ],
  ['discontinued', { status: 'discontinued' }, steps(40, 0), FALL, 'no_progress', 'has discontinued'],
  ['a level lost', { baseline: 80 }, steps(78, -2), FALL, 'insufficient', 'unlikely to keep to'],
  ['past due', { dueDate: '2025-12-01' }, steps(40, 1), FALL, 'insufficient', 'is not meeting the target'],
  ['untouched', {}, [], FALL, 'not_introduced', 'No work by Sam'],
  ['taught, never scored', {}, [{ sdiMinutes: 20 }], WINTER, 'not_enough_data', 'No scores were recorded'],
  ['starts later', { startDate: '2026-03-02' }, [40, 40], FALL, 'not_introduced', 'starts on Mar 2, 2026'],
  [
    'objectives alone',
    { objectives: [objective] },
    [60, 60, 60].map((value) => ({ value, objectiveId: objective.id })),
    FALL,
    'not_enough_data',
    /only this goal’s objectives.*has met 1 of 1 objective/,
  ],
])('%s', (_, fields, weeks, range, status, words) => {
  const draft = draftOf(weeklyRecord(fields, weeks), range);
  expect(draft.status).toBe(status);
  expect(draft.narrative).toMatch(words);
  expect(statusWarning(draft.progress, draft.status)).toBeNull();
});

test.each([
  ['met', [80, 85, 90], ['mastered']],
  ['on track', steps(42, 2), ['sufficient']],
  ['behind and gaining', steps(40, 0.5), ['insufficient']],
  ['flat', steps(40, 0), ['no_progress']],
  ['too early', [42, 50], ['not_enough_data']],
  ['untouched', [], ['not_introduced', 'not_enough_data']],
])('%s: every other status gets a warning', (_, weeks, fitting) => {
  const { progress } = draftOf(weeklyRecord({}, weeks));
  expect(namesOf(REPORT_STATUS_LABELS).filter((status) => !statusWarning(progress, status))).toEqual(fitting);
});

test('a warning gives the reason', () => {
  const { progress } = draftOf(weeklyRecord({}, steps(40, 0)));
  expect(statusWarning(progress, 'sufficient')).toMatch(/the target of 80% is unlikely at this pace/);
  expect(statusWarning(progress, 'not_introduced')).toMatch(/already has 18 scores/);
});

test('a renamed status stays as typed in either language', () => {
  const reporting = { periods: [], statusLabels: { sufficient: 'SP' } };
  expect([statusLabel('sufficient', reporting, 'es'), statusLabel('no_progress', reporting, 'es')]).toEqual([
    'SP',
    'Sin progreso',
  ]);
});

test('a report covers the goals of the IEPs in force', () => {
  const ieps = [
    anIep({ id: 'old', startDate: '2024-11-01', endDate: '2025-10-31', status: 'archived' }),
    anIep({ startDate: '2025-09-01' }),
  ];
  const goals = [aGoal({ iepId: 'old' }), aGoal()];
  const covered = (range) => draftReport(aRecord({ ieps, goals }), range, 'en').goals.map(({ goal }) => goal);
  expect(covered(FALL)).toEqual([goals[1]]);
  expect(covered({ ...FALL, from: '2025-08-01' })).toEqual(goals);
});

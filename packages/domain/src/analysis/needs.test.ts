import { expect, test } from 'vitest';
import { addDays } from '../dates';
import { aGoal, anEntry, anId, anIep, anObjective, aRecord, aService, OWNER_ID } from '../testing/builders';
import { compareNeeds, needsOf } from './needs';

const TODAY = '2026-03-18';
const FOUR_WEEKS = { from: '2026-02-16', to: '2026-03-15' };
const needs = (fields, today = TODAY) => needsOf(aRecord(fields), OWNER_ID, today);

const objective = anObjective();
const goal = aGoal({ measure: 'percent', objectives: [objective] });
const flatScores = (last, fields = {}) =>
  [0, 1, 2, 3, 4, 5].map((week) => anEntry(goal, addDays(last, -7 * week), { value: 40, ...fields }));

const given = (service, minutes, date = '2026-03-02', fields = {}) =>
  anEntry(null, date, { serviceId: service.id, sdiMinutes: minutes, ...fields });
const termed = (minutes, times, per) => aService({ terms: [{ from: '2025-09-08', minutes, times, per }] });
const shortOf = (service, entries, fields = {}) => needs({ services: [service], entries, ...fields })[0];

test('overdue data counts the days since the last score on the goal or an objective', () => {
  expect(needs({ goals: [goal] })).toEqual([{ kind: 'data_overdue', goal, days: null }]);
  const entries = [
    anEntry(goal, '2026-02-02', { value: 50 }),
    anEntry(goal, '2026-02-24', { value: 50, objectiveId: objective.id }),
  ];
  expect(needs({ goals: [goal], entries })).toEqual([{ kind: 'data_overdue', goal, days: 22 }]);
});

test('a goal with flat scores is behind, unless it is retired', () => {
  const entries = flatScores('2026-03-16');
  expect(needs({ goals: [goal], entries })).toEqual([{ kind: 'behind', goal }]);
  expect(needs({ goals: [{ ...goal, status: 'discontinued' }], entries })).toEqual([]);
});

test('minutes are short from one whole session, over the last four finished weeks', () => {
  const service = aService();
  expect(shortOf(service, [given(service, 211)])).toBeUndefined();
  const outside = [given(service, 30, '2026-02-15'), given(service, 30, '2026-03-16')];
  expect(shortOf(service, [given(service, 210), ...outside])).toEqual({
    kind: 'minutes_short',
    service,
    range: FOUR_WEEKS,
    minutes: 30,
  });
  expect(needs({ services: [service] }, '2026-03-22')[0].range).toEqual(FOUR_WEEKS);
});

test('a break, or a make-up held since, clears the shortfall', () => {
  const service = aService();
  const breaks = [{ name: 'Winter break', from: '2026-02-16', to: '2026-02-20' }];
  expect(shortOf(service, [given(service, 180)], { breaks })).toBeUndefined();
  const missed = given(service, 0, '2026-03-10', { missedReason: 'provider_absent', missedMinutes: 30 });
  const makeUp = given(service, 30, '2026-03-17', { makesUpId: missed.id });
  expect(shortOf(service, [given(service, 210), missed]).minutes).toBe(30);
  expect(shortOf(service, [given(service, 210), missed, makeUp])).toBeUndefined();
});

test('a monthly service is judged on last month', () => {
  const service = termed(30, 2, 'month');
  expect(shortOf(service, [given(service, 30, '2026-02-03'), given(service, 30)])).toMatchObject({
    range: { from: '2026-02-01', to: '2026-02-28' },
    minutes: 30,
  });
});

test('a weekly total is short from an hour', () => {
  const service = termed(100, 1, 'week');
  expect(shortOf(service, [given(service, 341)])).toBeUndefined();
  expect(shortOf(service, [given(service, 340)]).minutes).toBe(60);
});

test('an IEP needs its owner from 30 days before its end until it is archived', () => {
  expect(needs({}, '2026-08-07')).toEqual([]);
  expect(needs({}, '2026-08-08')).toEqual([{ kind: 'iep_ending', daysLeft: 30 }]);
  expect(needs({}, '2026-09-09')).toEqual([{ kind: 'iep_ending', daysLeft: -2 }]);
  expect(needs({ ieps: [anIep({ status: 'archived' })], goals: [goal] }, '2026-09-09')).toEqual([]);
});

test('a team member sees their role’s services and the goals that they record on', () => {
  const therapist = anId();
  const [speech, motor] = [aService({ providerRole: 'slp' }), aService({ providerRole: 'ot' })];
  const carried = aGoal({ carriedFromId: goal.id });
  const fields = {
    ieps: [anIep({ endDate: '2026-03-30' })],
    goals: [goal, carried, aGoal()],
    services: [speech, motor],
    entries: [
      ...flatScores('2026-03-16', { authorId: therapist }),
      given(speech, 5, TODAY, { authorId: therapist }),
    ],
  };
  expect(needsOf(aRecord({ ...fields, role: 'slp' }), therapist, TODAY)).toMatchObject([
    { kind: 'behind', goal },
    { kind: 'data_overdue', goal: carried },
    { kind: 'minutes_short', service: speech },
  ]);
  expect(needs(fields)).toHaveLength(6);
});

test('needs sort by kind, the most urgent first', () => {
  const sorted = [
    { kind: 'data_overdue', days: null },
    { kind: 'data_overdue', days: 40 },
    { kind: 'data_overdue', days: 18 },
    { kind: 'behind' },
    { kind: 'minutes_short', minutes: 90 },
    { kind: 'minutes_short', minutes: 30 },
    { kind: 'iep_ending', daysLeft: -3 },
    { kind: 'iep_ending', daysLeft: 19 },
  ];
  expect([...sorted].reverse().sort(compareNeeds)).toEqual(sorted);
});

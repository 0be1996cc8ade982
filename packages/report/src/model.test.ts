import { trialsScore } from '@iep/domain';
import { aGoal, anEntry, anIep, anObjective, aRecord, aStudent } from '@iep/domain/testing';
import { describe, expect, test } from 'vitest';
import { reportFileName } from './file-name';
import { modelOf } from './testing/reports';

describe('buildReport', () => {
  const objective = anObjective();
  const [goal, other] = [aGoal({ objectives: [objective] }), aGoal({ text: 'Other goal' })];
  const record = aRecord({
    student: aStudent({ note: 'Private remark' }),
    goals: [goal, other],
    entries: [
      anEntry(goal, '2026-02-28', { ...trialsScore(1, 10), sdiMinutes: 100 }),
      anEntry(goal, '2026-03-01', { ...trialsScore(7, 10), sdiMinutes: 15, note: 'Tired today' }),
      anEntry(goal, '2026-03-05', { ...trialsScore(3, 97), sdiMinutes: 4, voidReason: 'Wrong student' }),
      anEntry(goal, '2026-03-31', { ...trialsScore(16, 20), sdiMinutes: 20 }),
      anEntry(goal, '2026-04-01', { ...trialsScore(10, 10), sdiMinutes: 100 }),
      anEntry(goal, '2026-03-10', { ...trialsScore(1, 10), sdiMinutes: 7, objectiveId: objective.id }),
      anEntry(other, '2026-03-11', { sdiMinutes: 11 }),
      anEntry(null, '2026-03-12', { sdiMinutes: 30 }),
    ],
  });
  const model = modelOf(record, { goalIds: [goal.id] });

  test('figures use the range with both ends, and the goal’s own scores that stand', () => {
    expect(model.goals).toMatchObject([
      {
        count: 3,
        scored: 2,
        mean: 75,
        latest: { date: '2026-03-31', value: 80 },
        pooled: { correct: 23, attempts: 30 },
        totalMinutes: 46,
        objectives: [{ count: 1, mean: 10, sdiMinutes: 7 }],
      },
    ]);
  });

  test('the chart marks earlier scores, and leaves out later and voided ones', () => {
    expect(model.goals[0].points).toMatchObject([
      { date: '2026-02-28', value: 10, earlier: true },
      { date: '2026-03-01', value: 70, earlier: false },
      { date: '2026-03-31', value: 80, earlier: false },
    ]);
  });

  test('every minute in the range is accounted for', () => {
    expect(model.minutes).toEqual({ onGoalsLeftOut: 11, withoutGoal: 30, total: 46 + 11 + 30 });
  });

  test('it is plain JSON that holds nothing the report leaves out', () => {
    const json = JSON.stringify(model);
    expect(JSON.parse(json)).toStrictEqual(model);
    expect(json).not.toMatch(/Private remark|Tired today|Wrong student|Other goal|"attempts":97/);
  });

  test('it lists the IEPs that the range or a chosen goal belongs to', () => {
    const ieps = [
      anIep({ id: 'unrelated', startDate: '2023-09-08', endDate: '2024-09-07' }),
      anIep({ id: 'chosen', startDate: '2024-09-08', endDate: '2025-09-07' }),
      anIep({ id: 'current' }),
    ];
    const { ieps: listed } = modelOf(aRecord({ ieps, goals: [aGoal({ iepId: 'chosen' })] }));
    expect(listed.map(({ id }) => id)).toEqual(['chosen', 'current']);
  });
});

describe('reportFileName', () => {
  const nameFor = (firstName, choices = {}) =>
    reportFileName(modelOf(aRecord({ student: aStudent({ firstName }) }), choices));

  test.each([
    ['Sam', 'Sam K'],
    ['José-María', 'José-María K'],
    ['D’Andre', 'DAndre K'],
    ['../a/b\\c:*?"<>|\u202e', 'a b c K'],
  ])('%s', (firstName, expected) => {
    expect(nameFor(firstName)).toBe(`${expected} progress report 2026-03-01 to 2026-03-31.pdf`);
  });

  test('marks a draft, and leaves the full name out', () => {
    expect(nameFor('Sam', { draftAsOf: 'unknown', fullName: 'Samuel Kim' })).toMatch(/^Sam K .* draft\.pdf$/);
  });

  test('stays within 255 bytes', () => {
    expect(Buffer.byteLength(nameFor('𠮷'.repeat(40), { draftAsOf: 'unknown' }))).toBeLessThan(255);
  });
});

import { trialsScore } from '@iep/domain';
import { aGoal, anEntry, anIep, anObjective, aRecord, aStudent } from '@iep/domain/testing';
import { expect, test } from 'vitest';
import { textOf } from '../testing/reports';

const withEntries = (goal, entries) =>
  aRecord({ goals: [goal], entries: entries.map(([date, fields]) => anEntry(goal, date, fields)) });

test('says who and what the report is about', async () => {
  const record = aRecord({
    student: aStudent({ school: 'Maple Elementary', externalId: '00417' }),
    ieps: [anIep({ datesAssumed: true })],
  });
  const text = await textOf(record, { fullName: 'Samuel Kim', notes: 'A *good* month.' });
  expect(text).toContain(
    'Samuel Kim Grade 3 · Maple Elementary · District ID 00417 Report dates Mar 1, 2026 – Mar 31, 2026 ' +
      'IEP dates Sep 8, 2025 – Sep 7, 2026 (assumed) Prepared Apr 3, 2026 by Dana Rivera',
  );
  expect(text).toContain('No data in range. Notes A *good* month.');
  expect(text).not.toContain('Draft');
});

test('prints a goal’s figures and each kind of entry', async () => {
  const record = withEntries(aGoal(), [
    ['2026-03-01', { ...trialsScore(7, 10), sdiMinutes: 15, note: 'Tired today' }],
    ['2026-03-02', { missedReason: 'student_absent' }],
    ['2026-03-03', { sdiMinutes: 10, authorLabel: 'Mr. Bell' }],
    ['2026-03-04', { ...trialsScore(1, 10), sdiMinutes: 5, voidReason: 'Wrong student' }],
    ['2026-03-10', { ...trialsScore(17, 20), sdiMinutes: 20 }],
    ['2026-04-02', { ...trialsScore(10, 10), sdiMinutes: 30 }],
  ]);
  const text = await textOf(record);
  expect(text).toContain(
    'Baseline Target Entries Mean Latest SDI minutes 40% 80% 5 2 scored 77.5% 85% Mar 10, 2026 50',
  );
  expect(text).toContain('All trials together: 24 correct of 30.');
  expect(text).toContain(
    'Mar 1, 2026 70% (7 of 10) 15 Dana Rivera Mar 2, 2026 Student absent 0 Dana Rivera ' +
      'Mar 3, 2026 No score 10 Mr. Bell Mar 4, 2026 Score voided 5 Dana Rivera',
  );
  expect(text).not.toMatch(/Apr 2|Tired today|Wrong student|1 of 10|No data in range/);
  expect(await textOf(record, { includeEntryNotes: true })).toMatch(
    /Note: Tired today.*because: Wrong student/s,
  );
});

test('a goal to lower a count goes from no data, to met, to no longer met', async () => {
  const goal = aGoal({ measure: 'frequency', direction: 'decrease', baseline: 8, target: 2 });
  const record = withEntries(
    goal,
    [0, 0, 0, 5].map((value, day) => [`2026-03-1${day}`, { value }]),
  );
  expect(await textOf(record, { to: '2026-03-09' })).toMatch(/Lower is better.*No data in range\./s);
  expect(await textOf(record, { to: '2026-03-12' })).toContain(
    'First met on Mar 12, 2026, and still meeting it.',
  );
  expect(await textOf(record)).toContain('First met on Mar 12, 2026, but not still meeting it.');
});

test('a goal with data only on an objective says so, and counts its minutes once', async () => {
  const objective = anObjective({ baseline: 10, target: 50 });
  const entry = { ...trialsScore(3, 10), sdiMinutes: 15, objectiveId: objective.id };
  const text = await textOf(withEntries(aGoal({ objectives: [objective] }), [['2026-03-05', entry]]));
  expect(text).toContain('data was recorded on this goal’s objectives');
  expect(text).toMatch(/Objective 1\.1.*10% 50% 1 1 scored 30% 30% Mar 5, 2026 15/s);
  expect(text).toContain('Total SDI minutes 15');
  expect(text).not.toContain('No data in range');
});

test('the overview adds up, with goals left out and sessions with no goal', async () => {
  const goals = [aGoal({ title: 'Decoding' }), aGoal({ title: 'Unchosen' })];
  const entries = [...goals, null].map((goal, index) =>
    anEntry(goal, '2026-03-02', { sdiMinutes: 10 + index }),
  );
  const text = await textOf(aRecord({ goals, entries }), { goalIds: [goals[0].id] });
  expect(text).toContain(
    '1. Decoding 40% No score 80% 10 Goals not in this report 11 No goal 12 Total SDI minutes 33',
  );
  expect(text).toContain('Mar 2, 2026 Held 12');
  expect(text).not.toContain('Unchosen');
});

test.each([
  [{ measure: 'yes_no', baseline: 0, target: 1 }, [1, 0, 1, 1], 'No Yes 4 4 scored 3 of 4 were Yes Yes'],
  [{ measure: 'number', unit: 'wcpm' }, [51, 53], '40 wcpm 80 wcpm 2 2 scored 52 wcpm 53 wcpm'],
  [
    { measure: 'number', unit: 'words a minute' },
    [51, 52],
    '51.5 52 Mar 2, 2026 0 Scores are in words a minute.',
  ],
  [{ measure: null, target: null }, [3], 'Needs setup: this goal has no measure or target yet.'],
  [{ measure: 'percent', status: 'discontinued' }, [3], 'Due Sep 7, 2026 · Discontinued'],
])('%o', async (fields, values, expected) => {
  const entries = values.map((value, index) => [`2026-03-0${index + 1}`, { value }]);
  expect(await textOf(withEntries(aGoal(fields), entries))).toContain(expected);
});

test('goals from two IEPs each name theirs', async () => {
  const next = anIep({ id: 'next', startDate: '2026-09-08', endDate: '2027-09-07' });
  const goals = [aGoal({ title: 'Decoding' }), aGoal({ title: 'Decoding', iepId: next.id })];
  const text = await textOf(aRecord({ ieps: [anIep(), next], goals }), { to: '2026-10-01' });
  expect(text).toContain('1. Decoding IEP Sep 8, 2025 – Sep 7, 2026');
  expect(text).toContain('2. Decoding IEP Sep 8, 2026 – Sep 7, 2027');
});

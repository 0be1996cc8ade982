import { randomUUID } from 'node:crypto';
import { trialsScore } from '@iep/domain';
import { aGoal, anEntry, anId, anIep, aRecord, aStudent } from '@iep/domain/testing';
import { expect, onTestFinished, test, vi } from 'vitest';
import { recordsOf } from '../testing/sheets';
import { matchStudents, planImport } from '.';

const sam = (student = {}, fields = {}) => aRecord({ student: aStudent(student), ...fields });
const sheet = (...rows) => recordsOf('Student,Goal,Date,Score', ...rows.map((row) => `Sam K.,${row}`))[0];
const plan = (found, stored) => planImport(found, stored, randomUUID);

test.each([
  ['nobody of that name', {}, [{ firstName: 'Ana' }], null, true],
  ['one namesake', {}, [{ firstName: 'SÁM' }], 0, false],
  ['a namesake in another grade', {}, [{ grade: '5' }], null, false],
  ['two namesakes', {}, [{}, {}], null, false],
  ['an ID among namesakes', { externalId: 'a7' }, [{}, { externalId: 'A7', grade: '4' }], 1, true],
  ['an ID under another name', { externalId: '7' }, [{ externalId: '7', firstName: 'Ana' }], null, false],
  ['a different ID', { externalId: '7' }, [{ externalId: '8' }], null, true],
])('matching with %s', (_, found, students, index, isCertain) => {
  const caseload = students.map((student) => sam(student));
  const match = caseload[index]?.student.id ?? null;
  expect(matchStudents([sam(found)], caseload)).toMatchObject([{ match, isCertain }]);
});

test('the same data proves a match, and neither a shared match nor another team’s student is proposed', () => {
  const rows = ['Reads,3/2/2026,7/10', 'Reads,3/3/2026,8/10', 'Reads,3/4/2026,9/10'];
  const [earlier, theirs] = [sheet(...rows), sam({ externalId: '7' }, { role: 'slp' })];
  expect(matchStudents([sheet(...rows, 'Reads,3/5/2026,8/10')], [sam(), earlier])).toMatchObject([
    { match: earlier.student.id, isCertain: true },
  ]);
  expect(matchStudents([sam(), sam()], [sam()]).map(({ match }) => match)).toEqual([null, null]);
  expect(matchStudents([sam({ externalId: '7' })], [theirs])).toEqual([
    { match: null, isCertain: false, candidates: [], elsewhere: [theirs.student.id] },
  ]);
});

test('entries go to the IEP that holds their goal, and an archived one is a named problem', () => {
  const old = anIep({ id: anId(), startDate: '2024-09-08', endDate: '2025-09-07', status: 'archived' });
  const [before, carried] = [aGoal({ iepId: old.id }), aGoal({ title: 'Fluency' })];
  const stored = sam(
    {},
    {
      ieps: [old, anIep()],
      goals: [before, carried],
      entries: [anEntry(before, '2025-03-03', trialsScore(5, 10))],
    },
  );
  const days = ['3/3/2025,5/10', '3/4/2025,6/10', '3/2/2026,7/10'].map(
    (day) => `reads 20 words aloud.,${day}`,
  );
  const { input, alreadyThere, problems } = plan(sheet(...days, 'Writes,3/2/2026,1/2'), stored);
  expect([input.ieps, input.redatedIeps, alreadyThere]).toEqual([[], [], 1]);
  expect(input.goals).toMatchObject([{ text: 'Writes', iepId: carried.iepId }]);
  expect(input.entries.map(({ goalId }) => goalId)).toEqual([carried.id, input.goals[0].id]);
  expect(problems).toEqual([expect.stringMatching(/^Left out 1 entry of an archived IEP/)]);
  expect(plan(sheet('Fluency,3/2/2026,7/10'), stored).input.entries).toMatchObject([{ goalId: carried.id }]);
});

test('scores join a goal only where they mean the same', () => {
  const into = (goal, score) =>
    plan(sheet(`Reads,3/2/2026,${score}`), sam({}, { goals: [aGoal({ text: 'Reads', ...goal })] }));
  const words = { measure: 'number', unit: 'words correct per minute' };
  expect(into({ measure: 'percent' }, '7/10').input.entries).toMatchObject([{ value: 70, attempts: null }]);
  expect(into(words, '52 wcpm').input.entries).toMatchObject([{ value: 52 }]);
  expect(into({ measure: null }, '7/10').input.measuredGoals).toMatchObject([{ measure: 'trials' }]);
  for (const refused of [
    into({}, '52 wcpm'),
    into({ measure: 'duration' }, '52'),
    into(words, '7/10'),
    into(words, '3 prompts'),
    into({ measure: 'rating_0_5' }, '9'),
  ]) {
    expect(refused.adds).toMatchObject({ goals: 0, entries: 0 });
    expect(refused.problems).toEqual([expect.stringContaining('“Reads”')]);
  }
});

test('an earlier IEP comes in archived, and a later one waits until it is started', () => {
  const year = (from) =>
    aRecord({ ieps: [anIep({ id: anId(), startDate: `${from}-09-08`, endDate: `${from + 1}-09-07` })] });
  expect(plan(year(2024), sam()).input.ieps).toMatchObject([{ archivedAt: '2025-09-07T12:00:00.000Z' }]);
  expect(plan(year(2026), sam())).toMatchObject({
    adds: { ieps: 0 },
    problems: [expect.stringContaining('no IEP from')],
  });
});

test('a note that was reworded in the sheet adds no second score', () => {
  const noted = (note) => recordsOf('Student,Goal,Date,Score,Note', `Sam K.,Reads,3/2/2026,7/10,${note}`)[0];
  expect(plan(noted('Tired after lunch'), noted('Tired'))).toMatchObject({
    adds: { entries: 0 },
    alreadyThere: 1,
  });
});

test('a report with no file is named by the day that it was issued, on the teacher’s clock', () => {
  vi.stubEnv('TZ', 'America/Los_Angeles');
  onTestFinished(() => void vi.unstubAllEnvs());
  const report = { id: anId(), from: '2026-01-01', to: '2026-02-28', issuedAt: '2026-03-03T01:30:00.000Z' };
  expect(plan(sam({}, { reports: [report] }), null).problems).toEqual([
    expect.stringContaining('issued on Mar 2, 2026'),
  ]);
});

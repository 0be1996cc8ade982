import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { openSheets } from '..';
import { answered, recordsOf } from '../testing/sheets';
import { messyWorkbook } from '../testing/workbooks';
import { matchStudents, planImport } from '.';

const read = (header, rows) => recordsOf(header, ...rows.split(';'));
const stored = (records) =>
  records.map((record) => ({ ...record, student: { ...record.student, id: randomUUID() } }));

const ROSTER = 'Student #,Student,Grade,School';
const GOALS = 'Student,Grade,Goal';
const SCORES = 'Student,Grade,Goal,Date,Score';
const scores = (who, ...values) =>
  values.map((value, day) => `${who},Reads,3/${day + 1}/2026,${value}`).join(';');

test.each([
  ['an ID with another initial', ROSTER, '1,Sam Kim,1,Elm', '1,Sam Lopez,1,Elm', false],
  ['an ID two grades on', ROSTER, '70123,Sam Kim,1,Elm', '70123,Sam Kim,3,Elm', false],
  ['an ID at another school', ROSTER, '70123,Sam Kim,1,Elm', '70123,Sam Kim,1,Oak', false],
  ['an ID a grade on', ROSTER, '70123,Sam Kim,K,Elm', '70123,Sam Kim,1,', true],
  ['a row number a grade on', ROSTER, '1,Sam Kim,1,Elm', '1,Sam Kelly,2,Elm', false],
  ['the same roster again', ROSTER, '1,Sam Kim,1,Elm', '1,Sam Kim,1,Elm', true],
  ['one shared goal', GOALS, 'Sam Kim,1,Reads', 'Sam Kelly,1,Reads;Sam Kelly,1,Writes', false],
  ['the same goal a grade on', GOALS, 'Sam Kim,1,Reads', 'Sam Kelly,2,Reads', false],
  ['the same list again', GOALS, 'Sam Kim,1,Reads', 'Sam Kim,1,Reads', true],
  ['one shared entry', SCORES, scores('Sam Kim,', 40), scores('Sam Kelly,', 40, 50), false],
  ['shared yeses', SCORES, scores('Sam Kim,', ...'YNY'), scores('Sam Kelly,', ...'YNYN'), false],
  ['shared scores in grade 5', SCORES, scores('Sam Kim,1', 4, 5, 6), scores('Sam Kelly,5', 4, 5, 6), false],
  ['a sheet that has grown', SCORES, scores('Sam Kim,1', 4, 5, 6), scores('Sam Kim,2', 4, 5, 6, 7), true],
  ['the same entry again', SCORES, scores('Sam Kim,1', 40), scores('Sam Kim,1', 40), true],
])('certainty with %s', (_, header, before, after, isCertain) => {
  const caseload = stored(read(header, before));
  expect(matchStudents(read(header, after), caseload)).toMatchObject([
    { isCertain, candidates: [caseload[0].student.id] },
  ]);
});

test('of two students with one row number, the one who agrees is matched', () => {
  const caseload = stored([...read(ROSTER, '1,Sam Kim,1,Elm'), ...read(ROSTER, '1,Sam Lopez,5,Elm')]);
  expect(matchStudents(read(ROSTER, '1,Sam Lopez,5,Elm'), caseload)).toMatchObject([
    { match: caseload[1].student.id, isCertain: true },
  ]);
});

test('a workbook that is imported again asks nothing and adds nothing', async () => {
  const workbook = await openSheets(messyWorkbook());
  const [question] = answered(workbook).questions;
  const { records } = answered(workbook, question.options[0].value);
  const caseload = stored(records);
  expect(matchStudents(records, caseload)).toMatchObject(
    caseload.map(({ student }) => ({ match: student.id, isCertain: true })),
  );
  expect(records.map((record, index) => planImport(record, caseload[index], randomUUID))).toMatchObject(
    Array(4).fill({ adds: { goals: 0, entries: 0 }, problems: [] }),
  );
});

import { ALL_TIME, EntryInput, GoalInput, studentName, totalMinutes, goalProgress } from '@iep/domain';
import iconv from 'iconv-lite';
import Papa from 'papaparse';
import * as v from 'valibot';
import { describe, expect, it } from 'vitest';
import { openSheets } from './index';
import { answered, interpreted, read, sample } from './testing/sheets';
import { clockCell, dateCell, messyWorkbook, percentCell, xlsxOf } from './testing/workbooks';

const scoresOf = ({ goals, entries }) =>
  goals.map(({ id }) =>
    entries.filter(({ goalId, value }) => goalId === id && value !== null).map(({ value }) => value),
  );

it('reads form responses as one student’s sessions', () => {
  const { records } = read(sample('form-responses.csv'));
  const [linh] = records;
  expect(records.map(({ student }) => studentName(student))).toEqual(['Linh N.']);
  expect(scoresOf(linh)).toEqual([
    [60, 70, 90],
    [52, 58],
  ]);
  expect(linh.goals).toMatchObject([
    { target: 80, mastery: { n: 4, of: 5 } },
    { target: 90, direction: 'increase' },
  ]);
  expect(linh.entries.map(({ sdiMinutes }) => sdiMinutes)).toEqual([15, 15, 15, 15, 15]);
  expect(new Set(linh.entries.map(({ sessionId }) => sessionId)).size).toBe(3);
  expect(linh.entries.map(({ authorLabel }) => authorLabel)).toEqual(['Aide', 'Aide', 'Aide', 'SLP', 'SLP']);
});

it('reads a grid, where an absence is no zero', () => {
  const { records } = read(sample('grid.csv'));
  expect(records.map(({ student }) => studentName(student))).toEqual(['Theo B.', 'Ava R.']);
  expect(records.map(scoresOf)).toEqual([
    [
      [40, 55, 70],
      [180, 270, 360],
    ],
    [[0, 1, 1]],
  ]);
  expect(records[0].goals[1]).toMatchObject({ measure: 'duration', baseline: 150, target: 600 });
  expect(records[0].entries.find(({ missedReason }) => missedReason)).toMatchObject({
    sessionDate: '2026-03-10',
    value: null,
  });
});

/** What a spreadsheet stores when the text is typed into it. */
function typed(text) {
  const [, month, day, year] = /^(\d+)\/(\d+)\/(?:20)?(\d\d)\b/.exec(text) ?? [];
  if (year) return dateCell(`20${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`);
  if (/^\d{4}-/.test(text)) return dateCell(text);
  if (/^\d+%$/.test(text)) return percentCell(parseInt(text));
  if (/^\d+:\d+$/.test(text)) return clockCell(...text.split(':').map(Number));
  return /^\d+$/.test(text) ? Number(text) : text || null;
}

describe.each(['long.csv', 'grid.csv', 'form-responses.csv'])('%s', (name) => {
  const rows = Papa.parse(sample(name).trim()).data;
  const saved = (delimiter, encoding, addBOM = false) =>
    iconv.encode(Papa.unparse(rows, { delimiter }), encoding, { addBOM });

  it.each(
    Object.entries({
      'pasted cells': Papa.unparse(rows, { delimiter: '\t' }),
      TSV: saved('\t', 'utf8'),
      semicolons: saved(';', 'windows-1252'),
      'UTF-8 with a mark': saved(',', 'utf8', true),
      'UTF-16': saved('\t', 'utf-16le', true),
      'big-endian UTF-16': saved(',', 'utf-16be', true),
      'UTF-16 with no mark': saved(',', 'utf-16le'),
      'a workbook of text': xlsxOf({ Sheet1: { rows } }),
      'a workbook of dates, times and numbers': xlsxOf({
        Sheet1: { rows: rows.map((row) => row.map(typed)) },
        Sheet2: { rows: [] },
      }),
    }),
  )('is the same as %s', async (_, source) => {
    const { records, problems, questions } = interpreted(await openSheets(source));
    expect([problems, questions]).toEqual([[], []]);
    expect(records).toEqual(read(sample(name)).records);
  });
});

describe('a messy workbook', async () => {
  const workbook = await openSheets(messyWorkbook());
  const { tabs, records, students, problems, questions } = answered(workbook, 'scores');

  it('has each tab recognized, and one question', () => {
    expect(tabs.map(({ layout }) => layout)).toEqual([
      'skip',
      'roster',
      'goals',
      'grid',
      'form',
      'entries',
      'skip',
    ]);
    expect(problems).toEqual([]);
    expect(questions).toMatchObject([{ tab: 'José M.', cell: { row: 6, position: 1 }, answer: 'scores' }]);
  });

  it('is joined into one caseload', () => {
    expect(records.map(({ student }) => [studentName(student), student.grade, student.externalId])).toEqual([
      ['Theo B.', '3', '00412'],
      ['Ava R.', 'K', '00587'],
      ['Linh N.', '2', '00633'],
      ['José M.', '1', '00701'],
    ]);
    expect(records.map(scoresOf)).toEqual([
      [
        [40, 55, 70],
        [180, 270, 360],
      ],
      [[6, 5, 3]],
      [
        [60, 70, 90],
        [52, 58],
      ],
      [[50, 70, 80]],
    ]);
    expect(records.map(({ entries }) => totalMinutes(entries))).toEqual([0, 0, 75, 60]);
    expect(records.flatMap(({ goals }) => goals.map(({ target }) => target))).toEqual([
      80, 600, 2, 80, 90, 90,
    ]);
    expect(goalProgress(records[1], records[1].goals[0], ALL_TIME).aim.direction).toBe('decrease');
    expect(students[0].proposed[records[0].goals[0].id]).toEqual(['target', 'mastery']);
  });

  it('gives what the app would accept', () => {
    expect(records.flatMap(({ goals }) => goals).filter((goal) => !v.is(GoalInput, goal))).toEqual([]);
    expect(records.flatMap(({ entries }) => entries).filter((entry) => v.is(EntryInput, entry))).toHaveLength(
      20,
    );
  });

  it('leaves surnames, birth dates, addresses and adults out of the records', () => {
    expect(JSON.stringify(records)).not.toMatch(/Barnes|Ruiz|Nguyen|Martínez|Kowalczyk|Omar|2018|Alder/i);
    expect(records[0].goals[0].text).toMatch(/^Theo B\. will solve/);
  });

  it('keeps each student’s key when the choices change', () => {
    const other = interpreted(workbook, {
      tabs: { 'Last year': { layout: 'entries' }, 'Weekly data': { layout: 'skip' } },
    });
    expect(other.students.map(({ key }) => key)).toEqual([
      ...students.map(({ key }) => key),
      'name omar haddad',
    ]);
  });
});

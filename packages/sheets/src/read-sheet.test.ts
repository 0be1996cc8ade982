import { EntryInput, EntrySchema, GoalInput, goalProgress, PlanSchema } from '@iep/domain';
import fc from 'fast-check';
import iconv from 'iconv-lite';
import Papa from 'papaparse';
import * as v from 'valibot';
import { describe, expect, it } from 'vitest';
import { SheetError } from './index';
import { read, recordsOf, refusalOf, sample } from './testing/sheets';

const LONG = sample('long.csv');
const clean = read(LONG);
const rows = Papa.parse(LONG.trim()).data;
const saved = (table, options = {}) => Papa.unparse(table, options);

describe('the sample sheet', () => {
  it('gives the right figures for March', () => {
    const march = { from: '2026-03-01', to: '2026-03-31' };
    const [sam, jose] = clean.records.map((record) => goalProgress(record, record.goals[0], march));
    expect(sam.summary).toMatchObject({
      count: 3,
      scored: 2,
      mean: 75,
      latest: { value: 80 },
      sdiMinutes: 45,
    });
    expect(jose.summary).toMatchObject({ scored: 4, mean: 2, latest: { value: 1 }, sdiMinutes: 40 });
    expect(jose).toMatchObject({ aim: { direction: 'decrease' }, mastery: { firstMetOn: '2026-03-31' } });
    expect(clean.notices).toEqual([]);
  });

  it('gives records that the app would accept', () => {
    for (const record of clean.records) {
      expect(v.is(PlanSchema, record)).toBe(true);
      expect(record.goals.every((goal) => v.is(GoalInput, goal))).toBe(true);
      expect(record.entries.every((entry) => v.is(EntrySchema, entry) && v.is(EntryInput, entry))).toBe(true);
    }
  });
});

describe('the same sheet saved another way', () => {
  it.each(
    Object.entries({
      'Windows line ends': LONG.replaceAll('\n', '\r\n'),
      'old Mac line ends': LONG.replaceAll('\n', '\r'),
      'mixed line ends': LONG.replace('\n', '\r\n'),
      semicolons: saved(rows, { delimiter: ';' }),
      tabs: saved(rows, { delimiter: '\t' }),
      'a line that names the separator': `sep=;\n${saved(rows, { delimiter: ';' })}`,
      'a space after each comma': saved(rows, { quotes: true }).replaceAll('","', '", "'),
      'a byte order mark': `\ufeff${LONG}`,
      'Windows-1252': iconv.encode(LONG, 'windows-1252'),
      'UTF-16': iconv.encode(saved(rows, { delimiter: '\t' }), 'utf-16le', { addBOM: true }),
      'a Mac’s encoding': iconv.encode(LONG.replaceAll('\n', '\r'), 'macintosh'),
      'separate accents': LONG.normalize('NFD'),
      'other headings': saved([
        rows[0].map((text) => ` ${text.toUpperCase().replace(' ', '_')} `),
        ...rows.slice(1),
      ]),
      'columns in reverse': saved(rows.map((row) => [...row].reverse())),
      'empty rows and a repeated header below': `${LONG},,,,\n\n${rows[0].join()}\n`,
      'cells filled only on their first row': saved(
        rows.map((row, at) =>
          row.map((text, column) => (column < 9 && rows[at - 1]?.[0] === row[0] ? '' : text)),
        ),
      ),
    }),
  )('%s', (_, file) => {
    expect(read(file)).toEqual(clean);
  });

  it('numbers rows as a spreadsheet does, past titles, empty rows and line breaks in a cell', () => {
    const lines = [
      'Room 12, spring',
      '',
      'Student,Goal,Date,Score',
      'Sam,"Reads\naloud",3/1/26,7/10',
      '',
      ',,3/2/26,11/10',
    ];
    expect(refusalOf(...lines)).toBe('Row 6, Score (“11/10”): Correct can’t be more than the 10 attempts.');
  });

  it('finds semicolons although notes hold more commas', () => {
    const [record] = recordsOf('Student;Date;Note', 'Sam;3/1/26;a, b, c, d', 'Sam;3/2/26;e, f, g, h');
    expect(record.entries.map(({ note }) => note)).toEqual(['a, b, c, d', 'e, f, g, h']);
  });

  it('says which columns it did not use', () => {
    expect(read('Student,Teacher\nSam K.,Ms. Lee').notices).toEqual(['The column “Teacher” was not used.']);
  });
});

describe('a file that cannot be used', () => {
  it.each([
    ['Student,Goal,Week 1\nSam,Reads,4', 'Row 1, column 3 (“Week 1”): This column seems to hold scores'],
    ['Student,Goal,Date,Fluency\nSam,Reads,3/1/26,52', 'seems to hold scores'],
    ['', 'no students'],
    ['id,role,given\n1,student,Sam\n2,student,Ava', 'No column is headed “Student”'],
    ['Student,Goal', 'no students'],
    ['Student,Score,score\nSam,1,2', 'Column 2 is already the Score column'],
    ['Student,Date,Note\nSam,3/1/26,tired, but tried', 'Row 2, column 4 (“but tried”)'],
    ['Student,Date,Note\nSam,3/1/26,"tired\nAva,3/1/26,fine', 'Row 2 has a quotation mark'],
    [`${LONG}Printed on 4/3/2026`, 'Row 10, Student (“Printed on 4/3/2026”): Remove this row'],
  ])('is refused with its cause (%#)', (file, cause) => {
    expect(refusalOf(file)).toContain(cause);
  });

  it('lists the first ten problems', () => {
    expect(refusalOf('Student,Grade', ...Array(30).fill('Sam,13')).split('\n')).toHaveLength(10);
  });
});

describe('any input', () => {
  function expectRecordsOrRefusal(file) {
    try {
      const { records } = read(file);
      expect(records.flatMap(({ entries }) => entries).every((entry) => v.is(EntrySchema, entry))).toBe(true);
    } catch (error) {
      expect(error).toBeInstanceOf(SheetError);
    }
  }

  it('is read or refused when it is arbitrary bytes', () => {
    fc.assert(fc.property(fc.uint8Array({ size: 'medium' }), expectRecordsOrRefusal), {
      seed: 1,
      numRuns: 300,
    });
  });

  it('is read or refused when cells are changed', () => {
    const text = fc.oneof(
      fc.string({ unit: 'binary' }),
      fc.constantFrom('', ...rows.flat()),
      fc.nat().map(String),
    );
    const changes = fc.array(fc.tuple(fc.integer({ min: 1, max: 8 }), fc.nat(12), text), { maxLength: 4 });
    fc.assert(
      fc.property(changes, (list) => {
        const table = rows.map((row) => [...row]);
        for (const [row, column, value] of list) table[row][column] = value;
        expectRecordsOrRefusal(saved(table));
      }),
      { seed: 1, numRuns: 600 },
    );
  }, 60_000);
});

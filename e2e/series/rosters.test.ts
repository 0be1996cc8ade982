import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { readSheet } from '@iep/sheets';
import { xlsxOf } from '@iep/sheets/testing';
import { describe, expect, it } from 'vitest';

const COMMAND = join(import.meta.dirname, '../../bin/iep-tracker.js');
/** Public sample rosters, which are kept beside the project because of their licenses. */
const pathOf = (name) => join(import.meta.dirname, '../../../shared/data/rosters', name);

const studentsIn = (name) =>
  JSON.parse(
    execFileSync(process.execPath, [COMMAND, 'report', pathOf(name), '--json'], {
      encoding: 'utf8',
      stdio: 'pipe',
    }),
  ).students;
const recordsIn = async (source) =>
  (await readSheet(source, { now: new Date('2027-01-06'), newId: () => 'id' })).records;

it('takes 20 students from OneRoster, each with an ID and no grade', () => {
  const students = studentsIn('oneroster11_users.csv');
  expect(new Set(students.map(({ externalId }) => externalId)).size).toBe(20);
  expect(students.map(({ grade }) => grade)).toEqual(Array(20).fill(null));
});

it('takes 5 students from a district’s export, and nothing else about them', async () => {
  const students = studentsIn('sis_students_export.csv');
  expect(students).toHaveLength(5);
  expect(students[0]).toMatchObject({
    firstName: 'First',
    lastInitial: 'F',
    grade: '7',
    school: null,
    goals: [],
  });
  const records = await recordsIn(readFileSync(pathOf('sis_students_export.csv')));
  expect(JSON.stringify(records)).not.toMatch(/Fake|Francisco|1998|2000-|555|@|Inclusion|Lunch|1000000000/);
});

describe.each(['oneroster11_users.csv', 'sis_students_export.csv'])('%s', (name) => {
  const text = readFileSync(pathOf(name), 'utf8');
  const rows = text
    .trim()
    .split(/\r?\n/)
    .map((line) => JSON.parse(`[${line}]`));
  const joined = (separator) => rows.map((cells) => cells.join(separator)).join('\r\n');

  it.each(
    Object.entries({
      'pasted cells': joined('\t'),
      'UTF-16': Buffer.from(`\ufeff${joined('\t')}`, 'utf16le'),
      'Windows-1252 with semicolons': Buffer.from(joined(';'), 'latin1'),
      'a workbook': xlsxOf({
        Sheet1: {
          rows: rows.map((cells) => cells.map((cell) => (/^\d+$/.test(cell) ? Number(cell) : cell))),
        },
      }),
    }),
  )('is the same as %s', async (_, source) => {
    expect(await recordsIn(source)).toEqual(await recordsIn(Buffer.from(text)));
  });
});

import { spawnSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { ALL_TIME } from '@iep/domain';
import { pdfText } from '@iep/report/testing';
import { caseloadCsv } from '@iep/sheets/export';
import { afterEach, beforeEach, expect, it } from 'vitest';
import { demoCaseload } from '../demo/caseload';
import { figuresOf } from './report-figures';

const COMMAND = fileURLToPath(new URL('../../../../bin/iep-tracker.js', import.meta.url));
const SAMPLE = fileURLToPath(new URL('../../../../packages/sheets/src/testing/long.csv', import.meta.url));
const MARCH = ['--from', '2026-03-01', '--to', '2026-03-31'];

let folder;
beforeEach(() => void (folder = mkdtempSync(join(tmpdir(), 'iep-report-'))));
afterEach(() => rmSync(folder, { recursive: true }));

const report = (args, env = {}) =>
  spawnSync(process.execPath, [COMMAND, 'report', ...args], {
    cwd: folder,
    encoding: 'utf8',
    env: { ...process.env, ...env },
  });

function sheet(...lines) {
  writeFileSync(join(folder, 'sheet.csv'), lines.join('\n'));
  return 'sheet.csv';
}

const pdfsIn = (out) =>
  Promise.all(
    readdirSync(join(folder, out))
      .sort()
      .map((name) => pdfText(readFileSync(join(folder, out, name)))),
  );

it.each(['America/Los_Angeles', 'Pacific/Kiritimati'])('prints only the figures with --json in %s', (TZ) => {
  const { status, stdout, stderr } = report([SAMPLE, ...MARCH, '--json'], { TZ });
  expect([status, stderr, readdirSync(folder)]).toEqual([0, '', []]);
  expect(JSON.parse(stdout).students).toMatchObject([
    {
      firstName: 'Sam',
      lastInitial: 'K',
      grade: '3',
      sdiMinutes: 45,
      goals: [
        {
          text: 'Reads **20** words *aloud*',
          measure: 'trials',
          direction: 'increase',
          baseline: 40,
          target: 80,
          mastery: { n: 3, of: 3 },
          scored: 2,
          mean: 75,
          latest: 80,
          sdiMinutes: 45,
          slopePerWeek: null,
          metOn: null,
          outlook: 'too_early',
        },
      ],
    },
    {
      firstName: 'José',
      sdiMinutes: 40,
      goals: [
        {
          direction: 'decrease',
          scored: 4,
          mean: 2,
          latest: 1,
          slopePerWeek: expect.closeTo(-399 / 461, 9),
          metOn: '2026-03-31',
          outlook: 'met',
        },
      ],
    },
  ]);
});

it('gives times in seconds, and holds mastery to the help that is allowed', () => {
  const lines = [
    'Student,Goal,Target,Baseline,Mastery,Most help,Date,Score,Prompt level',
    'Sam,Stays seated,2:00,45 sec,1 of 1,Gesture,2026-03-02,2:30,Verbal',
    ',,,,,,2026-03-03,3 min 30 sec,Independent',
  ];
  expect(JSON.parse(report([sheet(...lines), '--json']).stdout).students[0].goals).toMatchObject([
    {
      measure: 'duration',
      baseline: 45,
      target: 120,
      mean: 180,
      latest: 210,
      metOn: '2026-03-03',
      independence: { entries: { verbal: 1, independent: 1 } },
    },
  ]);
});

it('gives the app’s own figures for a caseload that the app exported', () => {
  const { records } = demoCaseload('2026-03-10');
  const { stdout, stderr } = report([sheet(caseloadCsv(records)), '--json']);
  expect(stderr).toBe('');
  expect(JSON.parse(stdout).students).toEqual(records.map((record) => figuresOf(record, ALL_TIME)));
});

it('keeps notices off standard output, and gives null for what is unknown', () => {
  const { stdout, stderr } = report([sheet('Student,Goal,Teacher', 'Sam,Reads,Ms. Lee'), '--json']);
  expect(stderr).toBe('Note: The column “Teacher” was not used.\n');
  expect(JSON.parse(stdout).students).toMatchObject([
    {
      grade: null,
      goals: [{ measure: null, target: null, scored: 0, mean: null, latest: null, outlook: 'no_data' }],
    },
  ]);
});

it('writes one PDF a student, holding that student’s range alone', async () => {
  const { status, stdout } = report([SAMPLE, ...MARCH, '--out', 'new/reports']);
  expect([status, stdout.trim().split('\n').length]).toEqual([0, 2]);
  const [jose, sam] = await pdfsIn('new/reports');
  expect(jose).toContain('José M.');
  expect(sam).toContain('70% (7 of 10)');
  expect(sam).not.toMatch(/José|9 of 10|Case manager/);
});

it('keeps namesakes’ files apart and inside the folder, whatever a name holds', async () => {
  const file = sheet('Student,District ID', 'Sam Kim,A1', '"Kowalski, SAM",B2', '../../up,C3');
  expect(report([file, '--out', 'a/b/out']).status).toBe(0);
  const files = readdirSync(folder, { recursive: true }).filter((path) => path.endsWith('.pdf'));
  expect(new Set(files.map((path) => path.toLowerCase())).size).toBe(3);
  expect((await pdfsIn('a/b/out')).map((text) => /A1|B2|C3/.exec(text)?.[0]).sort()).toEqual([
    'A1',
    'B2',
    'C3',
  ]);
});

it('says that there is no data in a range after the last entry', async () => {
  expect(report([SAMPLE, '--from', '2026-12-01', '--out', 'out']).status).toBe(0);
  for (const text of await pdfsIn('out')) expect(text).toContain('No data in range');
});

it('leaves out the goals of an IEP that ended before the range', async () => {
  const file = sheet(
    'Student,IEP start,Goal,Date,Score',
    'Sam,9/8/24,Counts coins,10/1/24,4',
    'Sam,9/8/25,Tells time,3/2/26,5',
  );
  report([file, ...MARCH, '--out', 'out']);
  const [text] = await pdfsIn('out');
  expect([text.includes('Tells time'), text.includes('Counts coins')]).toEqual([true, false]);
});

it.each([
  [
    ['sheet.csv', '--out', 'out'],
    'Could not use sheet.csv.\nRow 3, Score (“11/10”): Correct can’t be more than the 10 attempts.',
  ],
  [['missing.csv'], 'Could not read missing.csv: no such file or directory.'],
  [[SAMPLE, '--out', 'sheet.csv'], 'Could not make the folder sheet.csv: file already exists.'],
  [[SAMPLE, '--from', '2026-04-01', '--to', '2026-03-01'], '--from must be on or before --to.'],
  [[SAMPLE, '--to', '2026-02-30'], 'written like 2027-03-01.'],
])('fails with a message, no stack and no files (%#)', (args, message) => {
  sheet('Student,Goal,Date,Score', 'Ava,Reads,3/1/26,7/10', 'Sam,Reads,3/1/26,11/10');
  const { status, stdout, stderr } = report(args);
  expect([status, stdout, readdirSync(folder)]).toEqual([1, '', ['sheet.csv']]);
  expect(stderr.slice(-message.length - 1)).toBe(`${message}\n`);
});

it('writes Spanish reports with --language es, and refuses another language', async () => {
  const path = sheet('Student,Goal,Date,Score', 'Sam,Reads aloud,2026-03-02,7/10');
  expect(report([path, '--language', 'es', '--out', 'out']).stdout).toContain('Sam informe de progreso');
  expect(await pdfsIn('out')).toEqual([expect.stringContaining('2 mar 2026 70% (7 de 10) 0 No se indica')]);
  expect(report([path, '--language', 'fr'])).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('en, es'),
  });
});

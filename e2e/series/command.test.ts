import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { expectedFigures, printedFigures } from './printed-figures';
import { STUDIES } from './studies';

const COMMAND = join(import.meta.dirname, '../../bin/iep-tracker.js');
const folder = mkdtempSync(join(tmpdir(), 'iep-series-'));
afterAll(() => rmSync(folder, { recursive: true }));

describe.each(STUDIES)('$name through iep-tracker report', ({ name, goal, sessions, ranges }) => {
  const sheet = join(folder, `${name}.csv`);
  const report = (...args) =>
    execFileSync(process.execPath, [COMMAND, 'report', sheet, ...args], { encoding: 'utf8' });

  beforeAll(() => {
    const rows = sessions.map(({ date, value }) =>
      ['Sam K.', goal.text, goal.measure, goal.unit, goal.direction, goal.target, date, value].join('\t'),
    );
    writeFileSync(
      sheet,
      ['Student\tGoal\tMeasure\tUnit\tDirection\tTarget\tDate\tScore', ...rows].join('\n'),
    );
  });

  it.each(ranges)('prints the figures of phase $phase', async (range) => {
    const dates = range.phase === 'all' ? [] : ['--from', range.from, '--to', range.to];
    const pdf = readFileSync(report('--out', join(folder, name), ...dates).trim());
    expect(await printedFigures(pdf)).toEqual(expectedFigures(goal, range));
  });

  it('gives unrounded figures and the trend as JSON', () => {
    const { n, mean, latest, ols_slope } = ranges.find(({ phase }) => phase === 'all');
    expect(JSON.parse(report('--json')).students[0].goals).toMatchObject([
      { scored: n, mean: expect.closeTo(mean, 5), latest, slopePerWeek: expect.closeTo(ols_slope * 7, 4) },
    ]);
  });
});

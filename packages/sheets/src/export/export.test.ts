import { ALL_TIME, authorName, entriesWithin, goalProgress, totalMinutes, trialsScore } from '@iep/domain';
import { aGoal, anEntry, aRecord, aStudent } from '@iep/domain/testing';
import fc from 'fast-check';
import Papa from 'papaparse';
import { describe, expect, it } from 'vitest';
import { caseloads } from '../testing/caseloads';
import { read, refusalOf } from '../testing/sheets';
import { caseloadCsv, caseloadJson } from './index';

const MARCH = { from: '2026-03-01', to: '2026-03-31' };
const BOOKKEEPING = [
  'id',
  'iepId',
  'goalId',
  'objectiveId',
  'sessionId',
  'recordedAt',
  'createdAt',
  'updatedAt',
  'authorId',
  'authorLabel',
];

/** All that a report says about a student, without the ids and times that a reading makes anew. */
function contentOf(record) {
  const figures = [ALL_TIME, MARCH].map((range) => ({
    minutes: totalMinutes(entriesWithin(record.entries, range)),
    goals: record.goals.map((goal) => goalProgress(record, goal, range)),
  }));
  const content = {
    student: record.student,
    ieps: record.ieps.map(({ id, startDate, endDate }) => ({
      dates: [startDate, endDate],
      withoutGoal: record.entries.filter(({ goalId, iepId }) => goalId === null && iepId === id),
    })),
    authors: record.entries.map((entry) => authorName(record, entry)),
    figures,
  };
  return JSON.parse(JSON.stringify(content, (key, value) => (BOOKKEEPING.includes(key) ? undefined : value)));
}

const forAnyCaseload = (check) => fc.assert(fc.property(caseloads, check), { seed: 1, numRuns: 60 });
const rowsIn = (csv) => Papa.parse(csv.trim(), { header: true }).data;

describe('the CSV export', () => {
  const goal = aGoal();
  const sam = aRecord({
    student: aStudent({ externalId: '00123' }),
    goals: [goal, aGoal({ text: 'Has no data yet' })],
    entries: [anEntry(goal, '2026-03-01', { ...trialsScore(7, 10), sdiMinutes: 15, note: '=1+1' })],
  });

  it('is read back to the same figures', () => {
    forAnyCaseload((records) => {
      expect(read(caseloadCsv(records)).records.map(contentOf)).toEqual(records.map(contentOf));
    });
  }, 60_000);

  it('has no cell that a spreadsheet would run, or turn into a date', () => {
    forAnyCaseload((records) => {
      const cells = rowsIn(caseloadCsv(records)).flatMap(Object.values);
      expect(cells.filter((cell) => /^\s*[=+\-@＝]|^\d+\/\d+$/.test(cell))).toEqual([]);
    });
  });

  it('has a row for each entry, and for a goal or student with none', () => {
    const csv = caseloadCsv([sam, aRecord({ student: aStudent({ firstName: 'José' }) })]);
    expect(csv).toMatch(/^\ufeffFirst name,Last name,District ID,.*\r\n/);
    expect(rowsIn(csv)).toMatchObject([
      { 'District ID': "'00123", Target: '80%', Score: '7 of 10', Minutes: '15', Note: "'=1+1" },
      { 'First name': 'Sam', Goal: 'Has no data yet', Date: '' },
      { 'First name': 'José', Goal: '', 'IEP start': '2025-09-08' },
    ]);
    expect(read(csv).notices).toEqual([]);
  });

  it('is refused, and not guessed at, when a row is added without its keys', () => {
    expect(refusalOf(`${caseloadCsv([sam])}Sam,K,,3`)).toContain('Row 4, Student key (empty): Copy this key');
  });
});

it('exports every field as JSON, but no invite code', () => {
  const invite = { id: 'i', email: 'slp@school.example', role: 'slp', expiresAt: '2027-01-20T12:00:00.000Z' };
  const account = { id: 'a', email: 'dana@school.example' };
  forAnyCaseload((records) => {
    const invited = (invites) => records.map((record) => ({ ...record, invites }));
    const json = caseloadJson(invited([{ ...invite, code: 'ABCD2345' }]), account, new Date('2027-01-06'));
    expect(JSON.parse(json)).toEqual({
      ...{ format: 'iep-tracker-export', version: 1, exportedAt: '2027-01-06T00:00:00.000Z', account },
      records: invited([invite]),
    });
  });
});

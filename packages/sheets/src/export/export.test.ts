import {
  ALL_TIME,
  authorName,
  entriesWithin,
  goalProgress,
  markedScore,
  minutesSummary,
  rateScore,
  totalMinutes,
  trialsScore,
} from '@iep/domain';
import { aGoal, anEntry, aRecord, aService, aStudent, IEP_ID } from '@iep/domain/testing';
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
  'linkId',
  'serviceId',
  'makesUpId',
  'accommodationIds',
  // A service is written with the day that it really stops.
  'endDate',
];

/** Rows go by goal, so one day's entries on different goals may change places. */
function withReasonsInOrder(summary) {
  for (const { missed } of summary.services) missed.sort((a, b) => a.reason.localeCompare(b.reason));
  return summary;
}

/** All that a report says about a student, without the ids and times that a reading makes anew. */
function contentOf(record) {
  const figures = [ALL_TIME, MARCH].map((range) => ({
    summary: withReasonsInOrder(minutesSummary(record, range, '2027-01-06')),
    minutes: totalMinutes(entriesWithin(record.entries, range)),
    goals: record.goals.map((goal) => goalProgress(record, goal, range)),
  }));
  const content = {
    student: record.student,
    breaks: record.breaks,
    ieps: record.ieps.map(({ id, startDate, endDate }) => ({
      dates: [startDate, endDate],
      withoutGoal: record.entries.filter(({ goalId, iepId }) => goalId === null && iepId === id),
    })),
    authors: [...record.goals, null].map((goal) =>
      record.entries
        .filter(({ goalId }) => goalId === (goal?.id ?? null))
        .map((entry) => entry.sessionDate + authorName(record, entry))
        .sort(),
    ),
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

  describe('of a lesson', () => {
    const steps = ['Wet hands', 'Get soap: one pump', 'Rinse'];
    const washing = aGoal({ measure: 'task_analysis', steps, tracksPrompts: true });
    const seated = aGoal({ measure: 'duration', baseline: 45, target: 600 });
    const callOuts = aGoal({ measure: 'hourly_rate', baseline: 30, target: 6, direction: 'decrease' });
    const speech = aService();
    const timer = { id: 'timer', iepId: IEP_ID, text: 'Visual timer', retired: false, version: 1 };
    const missed = anEntry(null, '2026-03-02', {
      missedReason: 'student_absent',
      missedMinutes: 30,
      serviceId: speech.id,
    });
    const csv = caseloadCsv([
      aRecord({
        goals: [washing, seated, callOuts],
        services: [speech],
        accommodations: [timer],
        breaks: [{ name: 'Spring break', from: '2026-04-06', to: '2026-04-10' }],
        entries: [
          missed,
          anEntry(washing, '2026-03-03', { ...markedScore('02-'), steps, accommodationIds: [timer.id] }),
          anEntry(seated, '2026-03-04', {
            value: 150,
            promptLevel: 'model',
            sdiMinutes: 30,
            serviceId: speech.id,
            makesUpId: missed.id,
          }),
          anEntry(callOuts, '2026-03-05', {
            ...rateScore('hourly_rate', 6, 20),
            authorId: null,
            authorLabel: 'Ms. Lee',
            linkId: 'link',
          }),
        ],
      }),
    ]);

    it('is in a teacher’s words', () => {
      expect(rowsIn(csv)).toMatchObject([
        {
          Score: '2 of 3',
          Independent: '1 of 3',
          'Trial by trial': 'Wet hands: Independent\nGet soap: one pump: Verbal\nRinse: Incorrect',
          Accommodations: '1. Visual timer',
        },
        {
          Target: '10 min',
          Score: '2 min 30 sec',
          'Prompt level': 'Model',
          Service: 'Speech',
          'Makes up': '2026-03-02',
        },
        { Target: '6 per hour', Score: '6 in 20 min (18 per hour)', 'Recorded by': 'Ms. Lee (by link)' },
        { Score: 'Student absent', 'Missed minutes': '30', Service: 'Speech' },
        { Service: 'Speech', 'Service schedule': 'From 2025-09-08: 30 minutes twice a week' },
        { Accommodations: '1. Visual timer', Status: 'Active' },
        { 'School breaks': '2026-04-06 to 2026-04-10: Spring break' },
      ]);
    });

    it.each([
      ['2 of 3', '3 of 3', 'These marks are 2 of 3'],
      ['6 in 20', '7 in 20', 'is a rate of 21'],
      [/.*twice a week.*\r\n/, '', 'No row of this IEP states service 1'],
      [/.*Student absent.*\r\n/, '', 'No row of this IEP states missed session 1'],
      [/.*Student absent.*\r\n/, '$&$&', 'Give each missed session its own number'],
    ])('is refused once %s is changed to “%s”', (written, typed, cause) => {
      expect(refusalOf(csv.replace(written, typed))).toContain(cause);
    });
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

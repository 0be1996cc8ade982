import { describe, expect, it } from 'vitest';
import { answered, recordsOf, refusalOf, scoreSheet, workbookOf } from '../testing/sheets';

const entryWith = (score, cells) => recordsOf(...scoreSheet([score], cells))[0].entries[0];

describe('attendance', () => {
  it.each([
    ['0%', { Attendance: 'Absent' }, 'student_absent'],
    ['', { Attendance: 'A' }, 'student_absent'],
    ['0', { 'Present?': 'No', Attempts: '0' }, 'student_absent'],
    ['', { Absent: 'X' }, 'student_absent'],
    ['', { Status: 'Cancelled' }, 'other'],
    ['', { Status: 'Canceled - snow day' }, 'school_closed'],
    ['0', { Note: 'Absent' }, 'student_absent'],
    ['absent', {}, 'student_absent'],
  ])('of “%s” beside %j is a missed session with its minutes', (score, cells, missedReason) => {
    expect(entryWith(score, { ...cells, Minutes: '30' })).toMatchObject({
      value: null,
      missedReason,
      sdiMinutes: 0,
      missedMinutes: 30,
    });
  });

  it.each([{ Attendance: 'Present' }, { Absent: 'No' }, { Status: 'In progress' }, { Note: 'Refused' }])(
    'leaves a zero beside %j',
    (cells) => {
      expect(entryWith('0', { ...cells, Minutes: '30' })).toMatchObject({ value: 0, sdiMinutes: 30 });
    },
  );

  it('takes a grid’s minutes for that day as missed', () => {
    const [{ entries }] = recordsOf(
      'Student,Goal,10/1/26,10/8/26',
      'Sam K,Reads,40,absent',
      'Sam K,Minutes,30,30',
    );
    expect(entries.map(({ sdiMinutes, missedMinutes }) => [sdiMinutes, missedMinutes])).toEqual([
      [0, 0],
      [30, 0],
      [0, 30],
    ]);
  });

  it('is refused beside a real score', () => {
    expect(refusalOf(...scoreSheet(['70%'], { Attendance: 'Absent' }))).toContain('this session was missed');
  });
});

describe('a form’s ordinary questions', () => {
  it('are not goals', () => {
    const [{ goals, entries }] = recordsOf(
      'Timestamp,Student,Birthday,Student DOB (MMDDYYYY),Parent phone,Reading fluency,Dials home phone,Group size,Duration (minutes),Was the student present?',
      '10/2/2026 15:01:22,Sam K,3/4/2018,03042018,5551234567,42,Y,3,30,Yes',
      '10/9/2026 15:01:22,Sam K,3/4/2018,03042018,5551234567,0,N,3,30,No',
    );
    expect(goals.map(({ text }) => text)).toEqual(['Reading fluency', 'Dials home phone']);
    expect(entries.map(({ sdiMinutes, missedMinutes }) => [sdiMinutes, missedMinutes])).toEqual([
      [15, 0],
      [15, 0],
      [0, 30],
    ]);
  });
});

describe('minutes', () => {
  it.each([
    ['1 hr', 60],
    ['1.5 hours', 90],
    ['1 hr 15 min', 75],
    ['0:30', 30],
    ['1:30', 90],
    ['30:00', 30],
  ])('written %s are %d', (Minutes, minutes) => {
    expect(entryWith('', { Minutes }).sdiMinutes).toBe(minutes);
  });
});

describe('a letter for a score', () => {
  it('is asked about once', () => {
    const lines = scoreSheet(['40', 'A', 'NS', 'a', 'X']).map((line) => line.replaceAll('\t', ','));
    const { questions, problems, records } = answered(workbookOf({ '': lines }), 'absent', 'none', 'zero');
    expect([questions.length, problems.length]).toEqual([3, 0]);
    expect(records[0].entries.map(({ value, missedReason }) => missedReason ?? value)).toEqual([
      40,
      'student_absent',
      'student_absent',
      0,
    ]);
  });
});

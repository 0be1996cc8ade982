import { describe, expect, it } from 'vitest';
import {
  answered,
  interpreted,
  previewOf,
  recordsOf,
  refusalOf,
  scoreSheet,
  workbookOf,
} from './testing/sheets';

const namesOf = ({ records }) => records.map(({ student }) => `${student.firstName}|${student.lastInitial}`);

describe('names that may have the surname first', () => {
  const roster = workbookOf({
    Roster: ['Student,Grade', 'SMITH JOHN,3', 'DE LA CRUZ MARIA,2', 'NG AMY L,1', 'GARCIA LOPEZ ANA,4'],
  });

  it('are asked about once, and nobody is imported until then', () => {
    const { questions, records } = interpreted(roster);
    expect(questions.map(({ text }) => text)).toEqual(['Which comes first in names like “SMITH JOHN”?']);
    expect(records).toEqual([]);
  });

  it('follow the answer', () => {
    expect(namesOf(answered(roster, 'surname'))).toEqual(['JOHN|S', 'MARIA|D', 'AMY|N', 'ANA|G']);
    expect(namesOf(answered(roster, 'given'))[0]).toBe('SMITH|J');
  });

  it('keep the surname out of a goal', () => {
    const goals = workbookOf({ Goals: ['Student,Goal', 'SMITH JOHN,John Smith will read'] });
    expect(answered(goals, 'surname').records[0].goals[0].text).toBe('John S. will read');
  });

  it.each([
    ['Student', 'SMITH John', 1],
    ['"Name (Last, First)"', 'Smith John', 1],
    ['Student', '"SMITH, JOHN"', 0],
    ['Student', 'JOHN S.', 0],
    ['Student', 'TJ Smith', 0],
    ['Student', 'STUDENT 12', 0],
  ])('under %s, %s raises %i questions', (heading, name, count) => {
    expect(previewOf([`${heading},Grade`, `${name},3`]).questions).toHaveLength(count);
  });
});

describe('attendance', () => {
  function read(tabs) {
    const { records, questions, problems } = interpreted(workbookOf(tabs));
    expect([...questions, ...problems]).toEqual([]);
    const [{ goals, entries }] = records;
    const missed = entries.filter(({ missedReason }) => missedReason);
    return { goals: goals.map(({ text }) => text), missed: missed.map(({ sessionDate }) => sessionDate) };
  }
  const DATES = '3/2/2026,3/3/2026,3/4/2026';

  it.each([
    ['a grid', { Attendance: [`Student,${DATES}`, 'Sam K.,Y,N,Y'] }],
    ['a title', { '': ['March attendance', `Student,${DATES}`, 'Sam K.,P,A,P'] }],
    ['a grid of absences', { Absences: [`Student,${DATES}`, 'Sam K.,N,Y,'] }],
    ['a list', { Attendance: ['Student,Date,Score', 'Sam K.,3/2/2026,Y', 'Sam K.,3/3/2026,N'] }],
  ])('in %s gives missed sessions and no goal', (_, tabs) => {
    expect(read(tabs)).toEqual({ goals: [], missed: ['2026-03-03'] });
  });

  it('may be a row among goals', () => {
    const Data = [`Student,Goal,${DATES}`, 'Sam K.,Reads,7/10,,8/10', 'Sam K.,Attendance,Y,N,Y'];
    expect(read({ Data })).toEqual({ goals: ['Reads'], missed: ['2026-03-03'] });
  });

  it.each([
    ['a target', { Data: [`Student,Goal,Target,${DATES}`, 'Sam K.,Attendance,Yes,Y,N,Y'] }],
    ['percentages', { Data: [`Student,Goal,${DATES}`, 'Sam K.,Attendance,80%,60%,100%'] }],
  ])('is a goal when it has %s', (_, tabs) => {
    expect(read(tabs)).toEqual({ goals: ['Attendance'], missed: [] });
  });
});

describe('numbers with an exponent', () => {
  it('are read as scores, attempts, targets and minutes', () => {
    const cells = { Attempts: '1E+01', Target: '8.00E+01', Minutes: '1.5e+01' };
    const [{ goals, entries }] = recordsOf(...scoreSheet(['8E+00', '0E+00'], cells));
    expect(goals[0].target).toBe(80);
    expect(entries).toMatchObject([
      { correct: 8, attempts: 10, sdiMinutes: 15 },
      { correct: 0, attempts: 10, sdiMinutes: 15 },
    ]);
  });

  it('are refused where digits may be lost', () => {
    expect(refusalOf(...scoreSheet(['1.23E+07']))).toContain('Write a score like');
  });
});

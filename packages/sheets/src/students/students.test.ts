import { studentName } from '@iep/domain';
import { describe, expect, it } from 'vitest';
import { recordsOf, refusalOf } from '../testing/sheets';

const namesIn = (...lines) => recordsOf(...lines).map(({ student }) => studentName(student));

describe('names', () => {
  it.each([
    ['Sam K', 'Sam K.'],
    ['Sam Kim', 'Sam K.'],
    ['"Kim, Sam"', 'Sam K.'],
    ['Sam Kim Jr.', 'Sam K.'],
    ['"Kim, Jr., Sam"', 'Sam K.'],
    ['Mary Ann S.', 'Mary Ann S.'],
    ['Ana de la Cruz', 'Ana D.'],
    ['Mateo Álvarez', 'Mateo Á.'],
    ['Sam', 'Sam'],
  ])('reads %s as %s', (typed, name) => {
    expect(namesIn('Student', typed)).toEqual([name]);
  });

  it('keeps children with different surnames apart, and keeps no surname', () => {
    const records = recordsOf('Student', 'Sam Kim', 'Sam Kowalski', '"KIM,  SAM"');
    expect(records).toHaveLength(2);
    expect(JSON.stringify(records)).not.toMatch(/kim|kowalski/i);
    expect(namesIn('First name,Last name', 'Sam,Kim', 'Sam,Kowalski')).toEqual(['Sam K.', 'Sam K.']);
  });

  it('takes differences of case, accent and period for one student', () => {
    expect(namesIn('Student', 'José M.', 'jose m')).toEqual(['José M.']);
  });

  it('does not guess whether a short name is a longer one', () => {
    expect(refusalOf('Student', 'Sam Kim', 'Sam K.')).toContain(
      'Row 3, Student (“Sam K.”): This may be the same',
    );
    expect(namesIn('Student,District ID', 'Sam,7', 'Sam K.,7', 'Sam Kim,7')).toEqual(['Sam K.']);
  });
});

describe('district IDs', () => {
  it('keep namesakes apart, with rows that continue one', () => {
    const lines = ['Sam K.,007,3/1/26,5', ',,3/2/26,5', 'Sam K.,008,3/1/26,5', ',007,3/3/26,5'];
    const records = recordsOf('Student,District ID,Date,Minutes', ...lines);
    expect(records.map(({ student, entries }) => [student.externalId, entries.length])).toEqual([
      ['007', 3],
      ['008', 1],
    ]);
  });

  it('may be typed once', () => {
    expect(namesIn('Student,District ID,Grade', 'Sam K.,,3', 'Sam K.,7,3')).toHaveLength(1);
  });

  it.each([
    [
      ['Sam K.,1,3', 'Sam K.,2,3', 'Sam K.,,3'],
      'Row 4, District ID (empty): Several students have this name',
    ],
    [['Sam Kim,1,3', 'Sam Kowalski,1,3'], 'Row 3, Student (“Sam Kowalski”): Row 2 has “Sam Kim”'],
    [['Sam K.,,3', 'Sam K.,,4'], 'Row 3, Grade (“4”): Row 2 has “3” instead'],
  ])('refuse %j', (lines, message) => {
    expect(refusalOf('Student,District ID,Grade', ...lines)).toContain(message);
  });
});

describe('a row with no student', () => {
  it('is refused where the rows above repeat their name', () => {
    const lines = ['Sam K.,Reads,3/1/26,1', 'Sam K.,Reads,3/2/26,2', ',Counts,3/2/26,3'];
    expect(refusalOf('Student,Goal,Date,Score', ...lines)).toContain('Row 4, Student (empty)');
  });
});

describe('grades', () => {
  it.each([
    ['03', '3'],
    ['3rd', '3'],
    ['Grade 3', '3'],
    ['third grade', '3'],
    ['KG', 'K'],
    ['Pre-K', 'PK'],
    ['ungraded', 'UG'],
    ['', null],
  ])('reads “%s” as %s', (typed, grade) => {
    expect(recordsOf('Student,Grade', `Sam K.,${typed}`)[0].student.grade).toBe(grade);
  });

  it.each(['13', '-1', '1/2', '1.2'])('refuses %s', (typed) => {
    expect(refusalOf('Student,Grade', `Sam K.,${typed}`)).toContain('Write PK, K');
  });

  it('go up by one over a summer', () => {
    const header = 'Student,Grade,Date,Minutes';
    expect(recordsOf(header, 'Sam,3,9/9/26,5', 'Sam,2,5/5/26,5')[0].student.grade).toBe('3');
    expect(refusalOf(header, 'Sam,5,9/9/26,5', 'Sam,2,5/5/26,5')).toContain('Row 2, Grade (“5”)');
  });
});

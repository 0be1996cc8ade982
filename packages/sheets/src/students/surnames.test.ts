import { studentName } from '@iep/domain';
import { describe, expect, it } from 'vitest';
import { read, recordsOf } from '../testing/sheets';

const namesIn = (...lines) => recordsOf(...lines).map(({ student }) => studentName(student));

describe('a first name', () => {
  it.each([
    'Kim, Sam (DOB 4/2/17)',
    'Kim, Sam DOB 4/2/17',
    'Kim, Sam, 3rd',
    'Sam Kimball (speech)',
    'Sam Kimball, speech',
    'Sam Kimball *',
    'Sam Kimball - 3rd',
    'Sam Kimball 3/14/2018',
    'Sam Kimball Grade 3',
    'Sam (Sammy) Kimball',
    '1. Sam Kimball',
  ])('is all that is kept of %s', (typed) => {
    expect(namesIn('Student,Grade', `"${typed}",3`)).toEqual(['Sam K.']);
  });

  it.each([
    ['Name: Sam Kimball DOB: 3/4/2018 Teacher: Lee', null],
    ['Student: Sam Kimball   Grade: 3', '3'],
    ['Teacher: Lee Student name: Sam Kimball Date of birth: 3/4/2018', null],
  ])('is all that is kept of the title %s', (title, grade) => {
    const [{ student, goals }] = recordsOf(title, 'Goal: Given a cue: reads', 'Date,Score', '10/1/26,40');
    expect(student).toMatchObject({ firstName: 'Sam', lastInitial: 'K', grade });
    expect(goals[0].text).toBe('Given a cue: reads');
  });

  it('is the first of three words, with a notice', () => {
    const { records, notices } = read('Student\nMaria Garcia Lopez\nMaria Perez Lopez');
    expect(records.map(({ student }) => studentName(student))).toEqual(['Maria L.', 'Maria L.']);
    expect(notices[0]).toContain('shortened to “Maria L.”');
  });

  it('loses a surname that also has a column', () => {
    expect(namesIn('Student,Last name', 'Sam Kimball,Kimball')).toEqual(['Sam K.']);
  });

  it('keeps apart children whom only a remark tells apart', () => {
    expect(namesIn('Student,Grade', 'Sam Kim (4/2/17),3', 'Sam Kim (5/6/17),3')).toHaveLength(2);
    expect(namesIn('Student,Grade', 'Sam Kim (speech),3', 'Sam Kim *,3')).toHaveLength(1);
  });
});

describe('a surname in a goal or a note', () => {
  it.each([
    ['Kim, Samuel James', 'Samuel Kim will read', 'Samuel K. will read'],
    ['Nunez, José', 'Jose Nuñez will read', 'Jose N. will read'],
    ['Samuel Kimball', 'Sam Kimball will read', 'Sam K. will read'],
    ['William Kimball', 'Bill Kimball will read', 'Bill K. will read'],
    ['Samuel Kimball', 'Kimball will read to Mrs. Kimball.', 'Samuel K. will read to Mrs. K.'],
    ['Maria Garcia Lopez', 'Maria Garcia Lopez will read', 'Maria L. will read'],
    ['Ava Smith-Jones', 'Ava Smith will read', 'Ava S. will read'],
    ['Ava O’Brien', "Ava O'Brien will read", 'Ava O. will read'],
    ['Liam Brown', 'Read Brown Bear and name brown', 'Read Brown Bear and name brown'],
    ['John Will Smith', 'John will read', 'John will read'],
  ])('of %s goes from “%s”', (name, text, kept) => {
    const [{ goals, entries }] = recordsOf(
      'Student,Goal,Date,Score,Note',
      `"${name}",${text},10/1/26,4,${text}`,
    );
    expect([goals[0].text, entries[0].note]).toEqual([kept, kept]);
  });
});

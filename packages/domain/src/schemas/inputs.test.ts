import fc from 'fast-check';
import * as v from 'valibot';
import { describe, expect, it } from 'vitest';
import {
  CodeSignIn,
  EntryInput,
  goalDatesProblem,
  GoalInput,
  NO_SCORE,
  PasswordReset,
  problemOf,
  ReportOptions,
  StudentInput,
  trialsScore,
} from '../index';
import { aGoal, anEntry, anIep, anObjective, aStudent } from '../testing/builders';

const student = { ...aStudent(), iep: anIep() };
const goal = aGoal();
const entry = anEntry(goal, '2026-03-02', trialsScore(7, 10));
const report = { from: '2026-03-01', to: '2026-03-31', goalIds: [] };
const reset = { email: " O'Brien@School.org", code: '123 456', password: 'long enough now' };
const objective = anObjective();

const fieldsAtFault = (schema, input) =>
  (v.safeParse(schema, input).issues ?? []).map((issue) => problemOf(issue).field);

describe.each([
  [
    'a student',
    StudentInput,
    student,
    [
      [{ firstName: '  ' }, 'firstName'],
      [{ firstName: 'S\0m' }, 'firstName'],
      [{ firstName: 'a'.repeat(41) }, 'firstName'],
      [{ lastInitial: 'Kim' }, 'lastInitial'],
      [{ grade: '13' }, 'grade'],
      [{ iep: anIep({ endDate: '2025-09-08' }) }, 'iep.endDate'],
    ],
  ],
  [
    'a goal',
    GoalInput,
    goal,
    [
      [{ text: 'a'.repeat(2001) }, 'text'],
      [{ target: 101 }, 'target'],
      [{ measure: 'number' }, 'unit'],
      [{ mastery: { n: 4, of: 3 } }, 'mastery.n'],
      [{ objectives: [anObjective({ baseline: -1 })] }, 'objectives.0.baseline'],
      [{ objectives: [objective, objective] }, 'objectives.1.id'],
    ],
  ],
  [
    'an entry',
    EntryInput,
    entry,
    [
      [trialsScore(11, 10), 'correct'],
      [{ sessionDate: '2026-02-30' }, 'sessionDate'],
      [{ recordedAt: '2026-03-02' }, 'recordedAt'],
      [{ sdiMinutes: 481 }, 'sdiMinutes'],
      [{ goalId: null }, 'goalId'],
      [NO_SCORE, 'value'],
      [{ missedReason: 'student_absent' }, 'missedReason'],
      [{ ...NO_SCORE, missedReason: 'student_absent', sdiMinutes: 5 }, 'sdiMinutes'],
    ],
  ],
  ['a report', ReportOptions, report, [[{ from: '2026-04-01' }, 'from']]],
  [
    'a new password',
    PasswordReset,
    reset,
    [
      [{ email: 'a@b' }, 'email'],
      [{ code: '12345' }, 'code'],
      [{ password: 'short' }, 'password'],
    ],
  ],
])('%s', (_, schema, valid, faults) => {
  it('is accepted, and accepted again as it comes out', () => {
    const output = v.parse(schema, valid);
    expect(v.parse(schema, output)).toEqual(output);
  });

  it.each(faults)('is refused on the field at fault (%#)', (change, field) => {
    expect(fieldsAtFault(schema, { ...valid, ...change })).toEqual([field]);
  });

  it('is answered, without throwing, whatever a field holds', () => {
    const value = fc.oneof(
      fc.anything(),
      fc.string({ unit: 'binary' }),
      fc.constantFrom('2026-99-99', '9999-'),
    );
    fc.assert(
      fc.property(fc.constantFrom(...Object.keys(valid)), fc.oneof(fc.jsonValue(), value), (field, held) => {
        expect(() => fieldsAtFault(schema, { ...valid, [field]: held })).not.toThrow();
      }),
      { seed: 1, numRuns: 1000 },
    );
  });
});

it('tidies what was typed', () => {
  const typed = { ...student, firstName: ' Jose\u0301  Luis ', lastInitial: 'á.', school: ' ' };
  expect(v.parse(StudentInput, typed)).toMatchObject({
    firstName: 'José Luis',
    lastInitial: 'Á',
    school: null,
  });
  expect(v.parse(CodeSignIn, reset)).toEqual({ email: "o'brien@school.org", code: '123456' });
});

it('counts only the characters that the reader sees', () => {
  expect(fieldsAtFault(GoalInput, { ...goal, text: `**${'😀'.repeat(2000)}**` })).toEqual([]);
});

it('checks a goal’s dates against those that it takes from its IEP', () => {
  const fieldOf = (fields) => goalDatesProblem(aGoal(fields), anIep())?.field;
  expect(fieldOf({})).toBeUndefined();
  expect(fieldOf({ startDate: '2026-09-07' })).toBe('startDate');
  expect(fieldOf({ dueDate: '2025-09-01' })).toBe('dueDate');
  expect(fieldOf({ objectives: [anObjective({ dueDate: '2025-09-08' })] })).toBe('objectives.0.dueDate');
});

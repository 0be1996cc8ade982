import fc from 'fast-check';
import * as v from 'valibot';
import { expect, test } from 'vitest';
import {
  impliedDirection,
  isCalendarDate,
  levelProblem,
  MasteryInput,
  missingGoalParts,
  parseRichText,
  readGoalWording,
} from '../index';

const PIECES = [
  ...'will given from to by of out in on per a no more than at least or fewer baseline: increase reduce score'.split(
    ' ',
  ),
  ...'times minutes hour seconds sessions days trials consecutive rubric 4-point wcpm prompts steps June'.split(
    ' ',
  ),
  ...'0 1 4 5 80 1.5 2027 9999999 0/0 4/5 6/1/27 2:30 two hundred % * ** ( ) , . - < constructor'.split(' '),
];
const pieces = fc.array(fc.constantFrom(...PIECES), { maxLength: 40, size: 'max' });
const anyText = fc.oneof(
  fc.string({ unit: 'binary', maxLength: 200 }),
  pieces.map((words) => words.join('')),
  { weight: 6, arbitrary: pieces.map((words) => words.join(' ')) },
);

function expectSound(text) {
  const { measure, baseline, target, unit, mastery, dueDate } = readGoalWording(text);
  for (const level of [baseline, target].filter((each) => each !== null)) {
    expect(levelProblem(measure ?? 'number', level)).toBeNull();
  }
  if (unit !== null) expect(unit).toMatch(/^[a-z -]{1,40}$/);
  if (mastery) expect(v.safeParse(MasteryInput, mastery).success).toBe(true);
  if (dueDate) expect(isCalendarDate(dueDate)).toBe(true);
  expect(missingGoalParts(text).length).toBeLessThanOrEqual(4);
  expect([null, 'increase', 'decrease']).toContain(
    impliedDirection({ text, measure: null, baseline: null, target: 4 }),
  );
  const shown = parseRichText(text)
    .map((span) => span.text)
    .join('');
  expect(shown.replaceAll('*', '')).toBe(text.replaceAll('*', ''));
}

test('whatever the text, the readers give values that a goal can hold', () => {
  fc.assert(fc.property(anyText, expectSound), { seed: 6, numRuns: 5000 });
});

// A pattern that backtracked without bound would not come back from these.
test('a few words repeated to 200,000 characters are read to the end', () => {
  const phrase = fc.array(fc.constantFrom(...PIECES, ' ', ' ', ' '), { minLength: 1, maxLength: 5 });
  fc.assert(
    fc.property(phrase, fc.constantFrom('', ' '), (words, gap) =>
      expectSound(''.padEnd(200_000, words.join(gap) + gap)),
    ),
    { seed: 6, numRuns: 60 },
  );
});

import { MEASURES, type Direction } from '@iep/domain';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { MEASURES_TO_TRY, requestFor } from './testing/goals';
import { LABELED_GOALS } from './testing/labeled-goals';
import { soundObjectives } from './testing/sound-objectives';

const scales = fc.constantFrom(...MEASURES_TO_TRY).chain((measure) => {
  const { min, max, wholeScores, hasUnit } = MEASURES[measure];
  const whole = fc.oneof(fc.integer({ min, max }), fc.integer({ min, max: Math.min(max, 12) }));
  const level = wholeScores
    ? whole
    : fc.oneof(
        whole,
        whole.map((tenths) => tenths / 10),
      );
  return fc.record({
    measure: fc.constant(measure),
    unit: hasUnit
      ? fc.constantFrom('minutes', 'words correct per minute', 'errors', '(', null)
      : fc.constant(null),
    baseline: fc.option(level),
    target: fc.option(level),
    direction: fc.option(fc.constantFrom<Direction>('increase', 'decrease')),
  });
});

const holdsFor = (texts: fc.Arbitrary<string>, numRuns: number) =>
  fc.assert(
    fc.property(texts, scales, (goal_text, scale) => void soundObjectives({ goal_text, ...scale })),
    { seed: 3, numRuns },
  );

test('real goals keep the number rules under any measure, levels and direction', () => {
  holdsFor(fc.constantFrom(...LABELED_GOALS.map(({ request }) => request.goal_text)), 3000);
});

test('so do jumbled words and any other text', () => {
  const word = fc.constantFrom(...LABELED_GOALS.flatMap(({ request }) => request.goal_text.split(' ')));
  const jumble = fc
    .array(word, { minLength: 1, maxLength: 300, size: 'medium' })
    .map((words) => words.join(' '));
  holdsFor(
    fc.oneof(
      jumble,
      jumble.map((words) => `The student will ${words}`),
      fc.string({ unit: 'grapheme', minLength: 1 }),
    ),
    1500,
  );
});

test.each(['1 ', 'a', ', ', 'will ', 'by the ', 'from 1 to ', '*a', '(', 'with no ', '/r/ ', '😀'])(
  'so does %j to the length limit',
  (part) => {
    for (const measure of MEASURES_TO_TRY)
      soundObjectives(requestFor(`The student will read ${part.repeat(1970 / part.length)}`, measure));
  },
);

test.each([
  ['will read with 90% accuracy (baseline: 50%)', 'percent', [60, 70, 80, 90]],
  ['will sort mail in 4 out of 5 trials', 'trials', [50, 60, 70, 80]],
  ['will increase laps from 4 to 12', 'frequency', [6, 8, 10, 12]],
  ['will call out fewer than 3 times a day', 'frequency', [5, 4, 3, 2]],
  ['will reduce time off task to 20% of intervals', 'percent', [50, 40, 30, 20]],
  ['will paint a mural, earning a score of 4 on the rubric', 'rating_1_4', [3, 3, 3, 4]],
  ['will water the plants', 'yes_no', [1, 1, 1]],
] as const)('reads the levels in "%s"', (words, measure, targets) => {
  expect(soundObjectives(requestFor(`The student ${words}.`, measure)).map(({ target }) => target)).toEqual(
    targets,
  );
});

test('the request’s target replaces a different one in the text', () => {
  const request = requestFor('The student will sort mail with 80% accuracy.', 'percent', { target: 95 });
  expect(soundObjectives(request).at(-1)?.text).toBe(
    'Given the opportunity, the student will sort mail with 95% accuracy.',
  );
});

test.each([
  ['increase reading fluency by 30 wcpm', 70],
  ['reduce errors by 25%', 30],
])('"%s" counts from the baseline', (words, target) => {
  const request = requestFor(`The student will ${words}.`, 'number', { baseline: 40 });
  expect(soundObjectives(request).at(-1)?.target).toBe(target);
});

import { expect, test } from 'vitest';
import { requestFor } from './testing/goals';
import { LABELED_GOALS } from './testing/labeled-goals';
import { soundObjectives } from './testing/sound-objectives';

const textsFor = (...request: Parameters<typeof requestFor>) =>
  soundObjectives(requestFor(...request)).map(({ text }) => text);

test('a speech sound steps up through harder material, then loses its support', () => {
  const goal =
    'By May 2027, in sentences, the student will produce **/r/ at the start of words** with 80% accuracy, without a model, as measured by SLP data.';
  expect(textsFor(goal, 'percent', { baseline: 20 })).toEqual([
    'Given a model, the student will produce /r/ in syllables with 35% accuracy.',
    'Given pictures to name, the student will produce /r/ in the initial position of words with 50% accuracy.',
    'In sentences, and with a visual cue for the sound, the student will produce /r/ at the start of words with 65% accuracy.',
    'In sentences, the student will produce /r/ at the start of words with 80% accuracy, without a model.',
  ]);
});

test('a goal with no skill fades help on its own words', () => {
  expect(textsFor('At lunch, the student will open a carton with at most one prompt.', 'yes_no')).toEqual([
    'At lunch, and with adult coaching and immediate feedback, the student will open a carton with at most 3 prompts on 4 of 5 occasions.',
    'At lunch, and with a brief reminder of what to do, the student will open a carton with at most 2 prompts on 4 of 5 occasions.',
    'At lunch, the student will open a carton with at most one prompt on 4 of 5 occasions.',
  ]);
});

test.each([
  ['will have zero incidents of elopement', 4, 0, 'will have no more than 3 incidents of elopement.'],
  ['will line up with no more than one protest a day', 9, 1, 'no more than 7 protests a day.'],
  ['will research three careers and list the pay for each', 0, 3, '1 career and list the pay for it.'],
  ['will visit the nurse 5 days per week', 1, 5, 'will visit the nurse 2 days per week.'],
  ['will reduce tardies from 20 to 2 a month', 10, 2, 'will reduce tardies to no more than 8 a month.'],
  ['will not leave the room', 4, 0, 'will leave the room no more than 3 times per observation.'],
  ['will keep hands to self', 4, 0, 'keep hands to self, with no more than 3 incidents per observation.'],
])('the first step of "%s" agrees with its count', (words, baseline, target, ending) => {
  const [first = ''] = textsFor(`The student ${words}.`, 'frequency', { baseline, target });
  expect(first.slice(-ending.length)).toBe(ending);
});

test.each([
  ['The student will produce /k/ in isolation.', /\/k\/ in isolation/, /syllables|words/],
  ['The student will subtract within 5.', /subtract/, /addition|within [^5]/],
  ['Using an AAC device, the student will request snacks.', /AAC/, /\bsay\b/],
  ['The student will read sight words in braille.', /braille/, /Shown|point/],
  ['The student will use irregular plurals in sentences.', /irregular plurals/, /target form/],
  ['The student will read a grade 3 passage aloud.', /grade 3 passage/, /\{/],
])('every step keeps the particulars of "%s"', (goal, kept, never) => {
  for (const text of textsFor(goal)) {
    expect(text).toMatch(kept);
    expect(text).not.toMatch(never);
  }
});

test('a passage is not called unpracticed in a step that practices it', () => {
  const goal = 'Given an unpracticed passage, the student will read 90 words per minute.';
  const texts = textsFor(goal, 'number', { unit: 'words per minute' });
  expect(texts.map((text) => text.split(',')[0])).toEqual([
    'Given a passage',
    'Given a passage',
    'Given an unpracticed passage',
    'Given an unpracticed passage',
  ]);
});

test.each(LABELED_GOALS)('leaves no seams in $request.goal_text', ({ request }) => {
  for (const { text } of soundObjectives(request)) {
    expect(text).not.toMatch(/\b(\w+) \1\b|[,.] ?[,.]| [,.]|[{}*]|as measured|20\d\d|baseline/);
  }
});

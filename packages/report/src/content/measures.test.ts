import { markedScore, rateScore, trialsScore } from '@iep/domain';
import { aGoal, anEntry, aRecord } from '@iep/domain/testing';
import { expect, test } from 'vitest';
import { textOf } from '../testing/reports';

function reportOn(fields, scores) {
  const goal = aGoal(fields);
  const entries = scores.map((score, index) => anEntry(goal, `2026-03-0${index + 1}`, score));
  return textOf(aRecord({ goals: [goal], entries }));
}

test.each([
  [
    { measure: 'duration', baseline: 45, target: 300 },
    [{ value: 60 }, { value: 150 }],
    ['45 sec 5 min', '1 min 45 sec', 'Mar 2, 2026 2 min 30 sec'],
  ],
  [
    { measure: 'latency', direction: 'decrease', baseline: 30, target: 5 },
    [{ value: 30 }, { value: 29 }, { value: 28 }],
    ['Time to begin', '–7 sec'],
  ],
  [
    { measure: 'hourly_rate', baseline: 20, target: 4 },
    [rateScore('hourly_rate', 6, 20), rateScore('hourly_rate', 4, 40)],
    ['Times per hour', '12 per hour', 'All observations together: 10 per hour (10 in 60 min).'],
  ],
  [
    { measure: 'interval', intervals: { seconds: 30, count: 20, method: 'whole' } },
    [trialsScore(16, 20), trialsScore(5, 10)],
    [
      'Percent of intervals',
      'All intervals together: 21 of 30. An interval of 30 sec counts if it lasted the whole time.',
    ],
  ],
  [
    { measure: 'rating_0_12', baseline: 2, target: 10 },
    [{ value: 5 }, { value: 8 }],
    ['Rating, 0 to 12', '6.5 of 12'],
  ],
])('%o has its own words', async (fields, scores, expected) => {
  const text = await reportOn(fields, scores);
  for (const words of expected) expect(text).toContain(words);
  expect(text).not.toMatch(/trial|correct|U\+|Prompt/);
});

test('a task analysis has a row for each step', async () => {
  const steps = ['Wet hands', 'Soap', 'Dry'];
  const text = await reportOn(
    { measure: 'task_analysis', steps },
    ['04-', '02-'].map((marks) => ({ ...markedScore(marks), steps })),
  );
  expect(text).toContain('All steps together: 4 done of 6.');
  expect(text).toContain('Where help was noted by step, 2 of 6 steps (33%) were independent.');
  expect(text).toContain(
    'Step Done Independent Latest Wet hands 2 of 2 2 of 2 Independent Soap 2 of 2 0 of 2 Verbal Dry 0 of 2 0 of 2 Not done',
  );
  expect(text).not.toContain('trial');
});

test('help is in the figures, the entries and the key', async () => {
  const text = await reportOn({ mastery: { n: 1, of: 1, by: 'entries', mostHelp: 'independent' } }, [
    markedScore('0022-'),
    { ...trialsScore(5, 5), promptLevel: 'verbal' },
    { ...markedScore('00000'), voidReason: 'Wrong student' },
  ]);
  expect(text).toContain('2 of 5 trials (40%) were independent. Help noted for a whole entry: 1 verbal.');
  expect(text).toContain('with no help. Not met yet.');
  expect(text).toMatch(/80% \(4 of 5\) 2 of 5 independent.*100% \(5 of 5\) Verbal prompt/s);
  expect(text).toMatch(/Squares on a chart.*Triangles are scores.*A goal that limits help/s);
  expect(text).not.toContain('5 of 5 independent');
});

test('a change of instruction after the range is left out', async () => {
  const instructionChanges = [
    { date: '2026-01-05', label: 'Cards' },
    { date: '2026-05-04', label: 'Tablet' },
  ];
  const text = await reportOn({ instructionChanges }, [trialsScore(1, 2)]);
  expect(text).toContain('Cards');
  expect(text).not.toContain('Tablet');
});

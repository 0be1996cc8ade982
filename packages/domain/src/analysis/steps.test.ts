import { expect, test } from 'vitest';
import { markedScore, trialsScore } from '../scores';
import { aGoal, anEntry } from '../testing/builders';
import { stepResults } from './steps';

const goal = aGoal({ measure: 'task_analysis' });
const marked = (day, marks, steps, fields = {}) =>
  anEntry(goal, `2026-03-0${day}`, { ...markedScore(marks), steps, ...fields });

test('follows each step by name through a change of steps, and keeps a repeated one apart', () => {
  const now = ['Soap', 'Rinse', 'Scrub', 'Rinse', 'Dry'];
  const entries = [
    marked(1, '++-+', ['Rinse', 'Soap', 'Rinse', 'Shake']),
    marked(2, '02-+', now.slice(0, 4)),
    marked(3, '0000', now.slice(0, 4), { voidReason: 'Wrong student' }),
    anEntry(goal, '2026-03-04', trialsScore(4, 4)),
  ];
  const results = stepResults(entries, now);
  expect(results.map(({ step, done, attempts, help }) => [step, done, attempts, help?.independent])).toEqual([
    ['Soap', 2, 2, 1],
    ['Rinse', 2, 2, 0],
    ['Scrub', 0, 1, 0],
    ['Rinse', 1, 2, 1],
    ['Dry', 0, 0, undefined],
    ['Shake', 1, 1, undefined],
  ]);
  expect(results[1]).toMatchObject({
    help: { attempts: 1 },
    latest: { date: '2026-03-02', done: true, level: 'verbal' },
  });
});

test('has no rows when the scores were typed as counts', () => {
  expect(stepResults([anEntry(goal, '2026-03-04', trialsScore(1, 2))], ['Soap', 'Rinse'])).toEqual([]);
});

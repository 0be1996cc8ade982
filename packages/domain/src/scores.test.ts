import { describe, expect, it } from 'vitest';
import { scoreProblem } from './score-problems';
import { formatHelp, formatScore, markedScore, NO_SCORE, rateScore, trialsScore } from './scores';

describe('a score', () => {
  it('counts a prompted trial as correct, but not as independent', () => {
    expect(markedScore('00+26---')).toMatchObject({ value: 63, correct: 5, attempts: 8 });
    expect(formatHelp(markedScore('00+26---'))).toBe('3 of 8 independent');
  });

  it.each([
    [markedScore('++-'), null],
    [{ ...trialsScore(2, 3), promptLevel: 'independent' }, 'Independent'],
    [{ ...trialsScore(2, 3), promptLevel: 'partial_physical' }, 'Partial physical prompt'],
  ])('says what help was noted (%#)', (score, words) => {
    expect(formatHelp(score)).toBe(words);
  });

  it.each([
    ['rate', 6, 20, 0.3],
    ['rate', 1, 1440, 0.00069],
    ['rate', 0, 5, 0],
    ['rate', 10, 3, 3.33],
    ['rate', 201, 200, 1.01],
    ['rate', 29, 200, 0.15],
    ['hourly_rate', 6, 20, 18],
    ['hourly_rate', 1, 0.5, 120],
  ])('as a %s of %d in %d minutes is %d', (measure, count, minutes, value) => {
    expect(rateScore(measure, count, minutes).value).toBe(value);
  });

  it.each([
    ['task_analysis', markedScore('++-'), '67% (2 of 3)'],
    ['hourly_rate', rateScore('hourly_rate', 0, 7.5), '0 per hour (0 in 7.5 min)'],
    ['latency', { ...NO_SCORE, value: 0 }, '0 sec'],
    ['rating_0_3', { ...NO_SCORE, value: 0 }, '0 of 3'],
    ['duration', NO_SCORE, 'No score'],
  ])('of a %s goal reads with its parts', (measure, score, words) => {
    expect(formatScore({ measure, unit: null }, score)).toBe(words);
    expect(scoreProblem(measure, score)).toBeNull();
  });
});

it.each([
  ['trials', { ...markedScore('++-'), marks: '+--' }, 'marks'],
  ['trials', { ...markedScore('02-'), promptLevel: 'verbal' }, 'promptLevel'],
  ['trials', { ...markedScore('+-'), steps: ['Soap', 'Rinse'] }, 'steps'],
  ['trials', { promptLevel: 'verbal' }, 'promptLevel'],
  ['task_analysis', { ...markedScore('+-'), steps: ['Soap'] }, 'steps'],
  ['task_analysis', { ...trialsScore(1, 2), steps: ['Soap', 'Rinse'] }, 'steps'],
  ['interval', { value: 80 }, 'correct'],
  ['rate', { value: 3 }, 'count'],
  ['rate', { value: 3, count: 3 }, 'observedMinutes'],
  ['rate', rateScore('hourly_rate', 6, 20), 'value'],
  ['frequency', rateScore('rate', 6, 2), 'count'],
  ['duration', markedScore('+'), 'correct'],
  ['duration', { value: 86_401 }, 'value'],
  ['latency', { value: -1 }, 'value'],
  ['rating_0_3', { value: 4 }, 'value'],
  ['rating_1_5', { value: 0 }, 'value'],
  ['rating_1_5', { value: 2.5 }, 'value'],
])('finds what is wrong with a %s score of %j', (measure, score, field) => {
  expect(scoreProblem(measure, { ...NO_SCORE, ...score })?.field).toBe(field);
});

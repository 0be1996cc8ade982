import { expect, it } from 'vitest';
import {
  formatMean,
  formatScore,
  formatValue,
  levelProblem,
  NO_SCORE,
  parseNumber,
  scoreProblem,
  trialsPercent,
  trialsScore,
} from './index';

const scale = (measure, unit = null) => ({ measure, unit });

it.each([
  [1, 8, 13],
  [23, 40, 58],
  [0, 5, 0],
  [2, 3, 67],
  [35, 44, 80],
])('rounds %d of %d half up to %d', (correct, attempts, percent) => {
  expect(trialsPercent(correct, attempts)).toBe(percent);
});

it.each([
  ['trials', trialsScore(11, 10), 'correct'],
  ['trials', { ...NO_SCORE, value: 0, correct: 0, attempts: 0 }, 'attempts'],
  ['trials', { ...trialsScore(7, 10), value: 71 }, 'value'],
  ['percent', trialsScore(7, 10), 'correct'],
  ['percent', { ...NO_SCORE, value: 100.5 }, 'value'],
  ['frequency', { ...NO_SCORE, value: 1.5 }, 'value'],
  ['rating_1_4', { ...NO_SCORE, value: 0 }, 'value'],
  ['yes_no', { ...NO_SCORE, value: 0.5 }, 'value'],
  ['frequency', { ...NO_SCORE, value: 0 }, undefined],
  ['trials', NO_SCORE, undefined],
])('finds the field at fault in a %s score of %j', (measure, score, field) => {
  expect(scoreProblem(measure, score)?.field).toBe(field);
});

it('holds levels to their measure’s range, in which zero is valid', () => {
  expect(levelProblem('frequency', 0)).toBeNull();
  expect(levelProblem('trials', 101)).toBe('Enter a number from 0 to 100.');
});

it('words each kind of figure', () => {
  expect(formatScore(scale('trials'), trialsScore(7, 10))).toBe('70% (7 of 10)');
  expect(formatScore(scale('frequency'), NO_SCORE)).toBe('No score');
  expect(formatValue(scale('frequency'), 1)).toBe('1 time');
  expect(formatValue(scale('number', 'wcpm'), 1052.5)).toBe('1,052.5 wcpm');
  expect(formatMean(scale('yes_no'), 0.75, 4)).toBe('3 of 4');
  expect(formatMean(scale('percent'), 200 / 3, 3)).toBe('66.7%');
});

it('words a mean as it reads once rounded', () => {
  expect(formatMean(scale('frequency'), 1.04, 25)).toBe('1 time');
  expect(formatValue(scale('frequency'), -0)).toBe('0 times');
});

it('rounds a mean that ends in 5 up, as a parent would by hand', () => {
  expect(formatMean(scale('percent'), (70.1 + 70.2) / 2, 2)).toBe('70.2%');
  expect(formatMean(scale('number'), (1.13 + 1.14) / 2, 2)).toBe('1.14');
  expect(formatMean(scale('percent'), (0.1 + 4.6) / 2, 2)).toBe('2.4%');
});

it.each([
  ['52', 52],
  [' .5 ', 0.5],
  ['52,5', 52.5],
  ['1,200', 1200],
  ['0,125', 0.125],
  ['', null],
  ['1e3', NaN],
  ['5 0', NaN],
])('reads the typed number “%s” as %s', (typed, number) => expect(parseNumber(typed)).toBe(number));

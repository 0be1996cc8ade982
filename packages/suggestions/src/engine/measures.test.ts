import { expect, test } from 'vitest';
import { requestFor } from './testing/goals';
import { soundObjectives } from './testing/sound-objectives';

const stepsFor = (words, measure, levels = {}) =>
  soundObjectives(requestFor(`The student will ${words}.`, measure, levels));

test.each([
  ['increase time on task from 2 to 10 minutes', 'duration', [240, 360, 480, 600]],
  ['reduce tantrums from 15 minutes to 2 minutes and 30 seconds', 'duration', [720, 540, 360, 150]],
  ['balance for 10 seconds after 5 minutes of rest (baseline: 2 seconds)', 'duration', [4, 6, 8, 10]],
  ['call out no more than 2 times in a 20-minute lesson', 'hourly_rate', [15, 12, 9, 6]],
  ['reduce call-outs from 6 to 2 times in 20 minutes', 'rate', [0.25, 0.2, 0.15, 0.1]],
  ['paint a mural, scoring 16 out of 20 on the rubric', 'rating_0_20', [8, 11, 13, 16]],
])('reads the levels in "%s"', (words, measure, targets) => {
  expect(stepsFor(words, measure).map(({ target }) => target)).toEqual(targets);
});

test.each([
  ['begin the task within 20 seconds', 'latency', 110, 20, 'begin the task within 1 minute 30 seconds'],
  ['begin work when asked', 'latency', 30, 10, 'begin work when asked, doing so within 25 seconds'],
  ['stay seated', 'duration', 120, 600, 'stay seated for at least 4 minutes'],
  ['calm down', 'duration', 600, 120, 'calm down, taking no more than 8 minutes'],
  ['increase attention by 4 minutes', 'duration', 120, null, 'increase attention to at least 3 minutes'],
  ['call out at most 2 times per class', 'hourly_rate', 12, 4, 'call out at most 10 times per hour'],
  ['not leave the room', 'hourly_rate', 4, 1, 'leave the room no more than 3 times per hour'],
  ['stay on task', 'interval', 40, 80, 'stay on task in 50% of observed intervals'],
  ['tie his shoes', 'task_analysis', 40, 80, 'tie his shoes, completing 50% of the steps'],
  ['complete 6 of 7 steps', 'task_analysis', 14, 85, 'complete 30% of the steps'],
  ['paint a mural', 'rating_0_3', 0, 3, 'paint a mural, scoring at least 1 on the 0-to-3 rubric'],
  ['paint (4 on the 5-point rubric)', 'rating_1_5', 1, 4, 'paint, scoring at least 2 on the 5-point rubric'],
])('the first step of "%s" is worded for %s', (words, measure, baseline, target, ending) => {
  expect(stepsFor(words, measure, { baseline, target })[0].text.split(' will ')[1]).toBe(`${ending}.`);
});

import { expect, test } from 'vitest';
import { readGoalWording } from '../index';

const NOTHING = {
  area: null,
  measure: null,
  unit: null,
  direction: null,
  baseline: null,
  target: null,
  mastery: null,
  dueDate: null,
};
const rule = (n, of, by = 'entries', mostHelp = null) => ({ n, of, by, mostHelp });

test('reads every part of a whole goal, through its markup', () => {
  expect(
    readGoalWording(
      'By **June 4, 2027**, given a 3rd-grade passage, Sam will *independently* increase reading from 45 to **ninety** wcpm with 95% accuracy on 3 consecutive probes.',
    ),
  ).toEqual({
    area: 'reading',
    measure: 'number',
    unit: 'words correct per minute',
    direction: 'increase',
    baseline: 45,
    target: 90,
    mastery: rule(3, 3, 'entries', 'independent'),
    dueDate: '2027-06-04',
  });
});

test.each([
  [
    'Will answer wh- questions with 80% accuracy in 4 of 5 sessions',
    { measure: 'trials', target: 80, mastery: rule(4, 5) },
  ],
  ['Will read 90 words correct per minute', { measure: 'number', target: 90, mastery: null }],
  ['Stays seated for 10 minutes', { measure: 'duration', target: 600, direction: 'increase' }],
  ['Calls out no more than 2 times a lesson', { measure: 'frequency', target: 2, direction: 'decrease' }],
  [
    'Calls out fewer than three times a day for three consecutive days',
    { target: 2, mastery: rule(3, 3, 'days') },
  ],
  ['Will greet a peer in 4 of 5 opportunities', { measure: 'trials', target: 80, mastery: null }],
  ['Will name shapes in 8 of 10 trials in 4 of 5 sessions', { target: 80, mastery: rule(4, 5) }],
  ['Will name shapes with 80% accuracy (4/5 trials)', { target: 80, mastery: null }],
  ['Will name a letter within 3 seconds in 9/10 trials', { measure: 'trials', target: 90 }],
  ['Will sort in 2 of 3 trials', { target: 66.6 }],
  ['Will turn in 90% of assignments (baseline: 55%)', { measure: 'percent', baseline: 55, target: 90 }],
  ['Will score 3 on a 4-point rubric', { measure: 'rating_1_4', target: 3 }],
  ['Will earn 4 or higher on a 0-5 scale', { measure: 'rating_0_5', target: 4 }],
  ['Will score at least 3 on the state rubric', { measure: null, target: 3 }],
  ['Will hop on one foot on 4 of 5 days', { measure: 'yes_no', target: 1, mastery: rule(4, 5, 'days') }],
  ['Will begin work within 1 minute 30 seconds', { measure: 'latency', target: 90, direction: 'decrease' }],
  ['Will increase time on task from 2:30 to 10 minutes', { measure: 'duration', baseline: 150, target: 600 }],
  ['Will comment 2 times per minute', { measure: 'rate', target: 2 }],
  ['Will reduce blurting from 12 to 3 times per hour', { measure: 'hourly_rate', baseline: 12, target: 3 }],
  ['Will reduce hitting from 6 times a day to 2.', { measure: 'frequency', baseline: 6, target: 2 }],
  ['Will be on task in 16 of 20 intervals', { measure: 'interval', target: 80 }],
  ['Will wash hands, completing 6 of 8 steps', { measure: 'task_analysis', target: 75 }],
  [
    'Instead of hitting 5 times a day, will ask for a break in 80% of chances',
    { target: 80, direction: 'increase' },
  ],
  [
    'Will match with 90% accuracy with no more than 1 verbal prompt in 3 of 4 sessions',
    { mastery: rule(3, 4, 'entries', 'verbal') },
  ],
  ['By 6/1/27, will match with 90% accuracy', { dueDate: '2027-06-01', mastery: null }],
  ['By the end of February 2028, will match', { dueDate: '2028-02-29' }],
])('reads “%s”', (text, expected) => {
  expect(readGoalWording(text)).toMatchObject(expected);
});

test.each([
  '',
  'Reads **20** words *aloud*',
  'Solves two-step word problems',
  'Asks for a break',
  'By May 2027, given 10 problems at grade 3, Sam will count from 1 to 20.',
  'By 2/30/2027, Sam will follow 2 step directions.',
  'Will spell with 80-90% accuracy',
  'Will spell with 180% accuracy',
])('proposes no figure for “%s”', (text) => {
  expect({ ...readGoalWording(text), area: null }).toEqual(NOTHING);
});

test('leaves open what only a person can say', () => {
  expect(readGoalWording('Will have 2 outbursts a day')).toMatchObject({ target: 2, direction: null });
  expect(readGoalWording('Will reduce tantrums by 50%')).toMatchObject({
    target: null,
    direction: 'decrease',
  });
  expect(readGoalWording('Will spell with 80% accuracy for 3 consecutive weeks').mastery).toBeNull();
  expect(readGoalWording('During math, will wear glasses').area).toBeNull();
});

import * as v from 'valibot';
import { expect, it } from 'vitest';
import { directionOf, GoalInput, impliedDirection } from './index';
import { IEP_ID } from './testing/builders';

const goal = (fields) => ({ text: 'Calls out', measure: 'frequency', baseline: null, target: 2, ...fields });

it.each([
  [{ baseline: 8 }, 'decrease'],
  [{ baseline: 40, target: 80, text: 'Will reduce errors' }, 'increase'],
  [{ target: 0 }, 'decrease'],
  [{ measure: 'trials', target: 20 }, 'increase'],
  [{ measure: 'yes_no', target: 1 }, 'increase'],
  [{ text: 'Sam will reduce calling out to 2 times a lesson' }, 'decrease'],
  [{ text: 'Calls out **no more than 2** times' }, 'decrease'],
  [{ text: 'Leaves the room 2 times or fewer' }, 'decrease'],
  [{ text: 'Asks at least 2 questions' }, 'increase'],
  [
    { text: 'Reads with no more than 2 prompts and 80% accuracy', measure: 'percent', target: 80 },
    'increase',
  ],
  [{ text: 'Starts work with no more than 25 words of help' }, null],
  [{ text: 'Will have 2 outbursts a day' }, null],
  [{ baseline: 2 }, null],
  [{ target: null }, null],
])('takes the direction of %j to be %s', (fields, direction) => {
  expect(impliedDirection(goal(fields))).toBe(direction);
});

it('lets a direction that was set by hand win', () => {
  expect(directionOf(goal({ baseline: 8, direction: 'increase' }))).toBe('increase');
});

it('refuses a goal whose direction would be a guess', () => {
  const check = (fields) => v.safeParse(GoalInput, goal({ version: 1, iepId: IEP_ID, ...fields }));
  expect(check({}).issues.map(v.getDotPath)).toEqual(['direction']);
  expect(check({ direction: 'decrease' }).success).toBe(true);
});

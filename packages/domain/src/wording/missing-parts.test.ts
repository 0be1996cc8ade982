import { expect, test } from 'vitest';
import { missingGoalParts } from '../index';

test.each([
  ['', []],
  ['By June 2027, given 20 words, Sam will read them with 80% accuracy.', []],
  ['Within 36 weeks, in the classroom, Sam will reduce calling out to 2 times a day.', []],
  ['Sam will improve reading comprehension.', ['condition', 'behavior', 'criterion', 'time_frame']],
  ['When upset, Sam will **ask for a break** in 4 of 5 opportunities.', ['time_frame']],
  ['By the annual review, given a text, Sam will understand it with 80% accuracy.', ['behavior']],
  ['By May, given a text, Sam will improve comprehension by retelling it.', ['criterion']],
  ['By 6/1/2027 Sam will read 90 words per minute.', ['condition']],
])('“%s” lacks %j', (text, names) => {
  expect(missingGoalParts(text).map(({ name }) => name)).toEqual(names);
});

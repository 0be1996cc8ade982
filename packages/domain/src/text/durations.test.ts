import { expect, it } from 'vitest';
import { formatSeconds } from './durations';

it.each([
  [0, undefined, '0 sec'],
  [45, undefined, '45 sec'],
  [60, undefined, '1 min'],
  [150.3, undefined, '2 min 30.3 sec'],
  [3605, undefined, '1 hr 5 sec'],
  [86_400, undefined, '24 hr'],
  [119.96, 1, '2 min'],
  [0.04, 1, '0 sec'],
  [(4.3 + 4.4) / 2, 1, '4.4 sec'],
  [(1.1 + 1.2) / 2, 1, '1.2 sec'],
])('reads %d seconds to %s decimals as “%s”', (seconds, decimals, words) => {
  expect(formatSeconds(seconds, decimals)).toBe(words);
});

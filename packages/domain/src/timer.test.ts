import { expect, test } from 'vitest';
import { formatElapsed, timedMinutes } from './timer';

test('a timer that runs from 1:50 daylight time to 1:10 standard time reads 20 minutes', () => {
  expect(timedMinutes(Date.parse('2026-11-01T01:50-04:00'), Date.parse('2026-11-01T01:10-05:00'))).toBe(20);
});

test('a timer asks past 480 minutes, and when the clock was set back', () => {
  expect(timedMinutes(0, 480 * 60_000)).toBe(480);
  expect(timedMinutes(0, 481 * 60_000)).toBeNull();
  expect(timedMinutes(1000, 999)).toBeNull();
});

test('elapsed time reads like a stopwatch', () => {
  expect([-5, 0, 245_900, 3_845_000].map(formatElapsed)).toEqual(['0:00', '0:00', '4:05', '1:04:05']);
});

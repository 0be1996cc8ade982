import { blankLesson } from '@iep/domain';
import { expect, it } from 'vitest';
import { pinProblem } from './pin';
import { isAboutToLock, isProven, isRunning, locked, unlocked, watchAt, withActivity } from './rules';

const MINUTE = 60_000;
const START = Date.UTC(2026, 2, 2, 9);
const awake = unlocked('first', START, true);
const after = (minutes) => START + minutes * MINUTE;

it.each([
  [0, 0, 'awake'],
  [14.99, 0, 'awake'],
  [15, 0, 'idle'],
  [480, 0, 'idle'],
  [481, 0, 'locked'],
  [-0.1, 0, 'awake'],
  [-1, 0, 'locked'],
  [2, 14, 'locked'],
])('%s minutes after the last activity, with the clock once at %s, the app is %s', (now, latest, stage) => {
  expect(watchAt(awake, 15, after(now), after(latest)).stage).toBe(stage);
});

it('warns for the last minute, and only while awake', () => {
  expect([13.99, 14].map((minutes) => isAboutToLock(awake, 15, after(minutes)))).toEqual([false, true]);
  expect(isAboutToLock(withActivity(awake, after(14.5)), 15, after(14.9))).toBe(false);
  expect(isAboutToLock(locked(awake), 15, after(14))).toBe(false);
});

it('is put off by activity only while awake, and never wakes by itself', () => {
  expect(watchAt(withActivity(awake, after(10)), 15, after(24), START).stage).toBe('awake');
  const idle = watchAt(awake, 15, after(15), START);
  expect(withActivity(idle, after(16))).toBe(idle);
  expect(watchAt(idle, 60, after(1), START).stage).toBe('idle');
  expect(watchAt(locked(awake), 60, START, START).stage).toBe('locked');
});

it('takes a sign-in as proof for 10 minutes, and not past a lock', () => {
  expect([9, 10].map((minutes) => isProven(awake, after(minutes)))).toEqual([true, false]);
  expect(isProven(watchAt(awake, 5, after(5), START), after(5))).toBe(false);
});

it('counts a lesson as running while it is open, or its timer is within the limit', () => {
  const lesson = blankLesson('session', '2026-03-02', []);
  const timed = { ...lesson, timerStartedAt: START };
  expect([true, false].map((isOpen) => isRunning(lesson, isOpen, after(20)))).toEqual([true, false]);
  expect([480, 481, -1].map((minutes) => isRunning(timed, false, after(minutes)))).toEqual([
    true,
    false,
    false,
  ]);
});

it.each([
  ['malformed', ['', '48291', '48291a', '482 915', '4829157360482', '４８２９１５']],
  ['obvious', ['000000', '123456', '654321', '890123', '246802', '112233', '121212', '481481', '123321']],
  ['obvious', ['111222', '159753', '147258', '852741', '789456', '102030', '314159', '0123456789']],
  [null, ['482915', '070319', '905526', '482915736048']],
])('finds these PINs %s: %j', (problem, pins) => {
  expect(pins.map(pinProblem)).toEqual(pins.map(() => problem));
});

import fc from 'fast-check';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import {
  addDays,
  addMonths,
  daysBetween,
  defaultIepEnd,
  formatDate,
  formatDateRange,
  formatRecentDate,
  futureDateProblem,
  isCalendarDate,
  isWithin,
  localDateOf,
  localNoonOf,
} from './index';

describe.each([
  ['America/Los_Angeles', '2027-04-01T00:30:00Z'],
  ['Asia/Tokyo', '2027-03-31T08:30:00Z'],
  ['Pacific/Kiritimati', '2027-03-31T03:30:00Z'],
  ['America/Santiago', '2027-03-31T20:30:00Z'],
])('in %s', (zone, halfPastFive) => {
  beforeEach(() => void vi.stubEnv('TZ', zone));
  afterEach(() => void vi.unstubAllEnvs());

  it('keeps the first of March and the evening of the 31st in March', () => {
    const instant = new Date(halfPastFive);
    expect(instant.getHours()).toBe(17);
    expect(localDateOf(instant)).toBe('2027-03-31');
    expect(isWithin(localDateOf(instant), { from: '2027-03-01', to: '2027-03-31' })).toBe(true);
    expect(formatDateRange({ from: '2027-03-01', to: '2027-03-31' })).toBe('Mar 1, 2027 – Mar 31, 2027');
  });

  it('takes every day of a year to a date picker and back, across clock changes', () => {
    for (let day = 0; day < 366; day++) {
      const date = addDays('2027-01-01', day);
      expect(localDateOf(localNoonOf(date))).toBe(date);
      expect(daysBetween('2027-01-01', date)).toBe(day);
    }
  });
});

it('knows which dates exist', () => {
  expect(['2028-02-29', '2027-12-31'].every(isCalendarDate)).toBe(true);
  expect(['2027-02-29', '2027-13-01', '2027-3-1', '2027-03-01T00:00', ''].filter(isCalendarDate)).toEqual([]);
  fc.assert(
    fc.property(fc.string(), (text) => !isCalendarDate(text)),
    { seed: 1 },
  );
});

it('stops at a month’s last day', () => {
  expect(addMonths('2027-01-31', 1)).toBe('2027-02-28');
  expect(addMonths('2027-01-15', -2)).toBe('2026-11-15');
});

it.each([
  ['2026-09-08', '2027-09-07'],
  ['2027-03-01', '2028-02-29'],
  ['2028-02-29', '2029-02-28'],
])('ends an IEP that starts on %s on %s', (start, end) => expect(defaultIepEnd(start)).toBe(end));

it.each([
  ['2027-03-10', 'today'],
  ['2027-03-09', 'yesterday'],
  ['2027-03-04', 'Thursday'],
  ['2027-03-03', 'Mar 3'],
  ['2026-03-03', 'Mar 3, 2026'],
])('calls %s “%s” on March 10', (date, name) => expect(formatRecentDate(date, '2027-03-10')).toBe(name));

it('names a range of one day once', () => {
  expect(formatDateRange({ from: '2027-03-01', to: '2027-03-01' })).toBe(formatDate('2027-03-01'));
});

it('blocks a session after today', () => {
  expect(futureDateProblem('2027-03-10', '2027-03-10')).toBeNull();
  expect(futureDateProblem('2027-03-11', '2027-03-10')?.field).toBe('sessionDate');
});

import { expect, test } from 'vitest';
import { schoolYearOf, usHolidays } from './holidays';

const daysOf = (year) => usHolidays(year).map(({ from, to }) => (from === to ? from : `${from}/${to}`));

test('holidays on a weekend move to the nearest weekday', () => {
  expect(daysOf(2026)).toEqual([
    '2026-09-07',
    '2026-10-12',
    '2026-11-11',
    '2026-11-26/2026-11-27',
    '2026-12-25',
    '2027-01-01',
    '2027-01-18',
    '2027-02-15',
    '2027-05-31',
    '2027-06-18',
    '2027-07-05',
  ]);
  expect(daysOf(2027)).toContain('2027-12-31');
});

test('Thanksgiving is the fourth Thursday of a November that has five', () => {
  expect(daysOf(2029)).toContain('2029-11-22/2029-11-23');
});

test('a school year begins in August', () => {
  expect(['2027-07-31', '2027-08-01'].map(schoolYearOf)).toEqual([2026, 2027]);
});

import { expect, test } from 'vitest';
import { reviseTerms } from './revise-terms';

const term = (day, minutes) => ({ from: `2027-${day}`, minutes, times: 2, per: 'week' as const });
const STORED = [term('01-04', 30), term('03-01', 45)];

test.each([
  ['nothing changed', {}, STORED],
  ['a new amount', { latest: term('04-05', 20) }, [...STORED, term('04-05', 20)]],
  ['a new amount from before the last', { latest: term('02-01', 20) }, [STORED[0], term('02-01', 20)]],
  ['a new amount from before the start', { latest: term('01-01', 20) }, [term('01-04', 20)]],
  ['a change taken back', { latest: term('03-01', 30) }, [STORED[0]]],
  ['a change that came later', { latest: term('03-15', 45) }, [STORED[0], term('03-15', 45)]],
  ['an earlier start', { startDate: '2027-01-01' }, [term('01-01', 30), STORED[1]]],
  ['a start after the change', { startDate: '2027-03-08' }, [term('03-08', 45)]],
  ['an end before the change', { endDate: '2027-02-26' }, [STORED[0]]],
])('%s', (_, edit, expected) => {
  const unchanged = { startDate: '2027-01-04', endDate: null, latest: STORED[1] };
  expect(reviseTerms(STORED, { ...unchanged, ...edit })).toEqual(expected);
});

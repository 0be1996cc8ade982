import { expect, test } from 'vitest';
import { fitOneRequest } from './one-request';

const LIMIT = 16 * 1024 * 1024;
const numbered = (count, fields) => Array.from({ length: count }, (_, id) => ({ id, ...fields }));

test('an ordinary import is left whole', () => {
  const input = { entries: numbered(15_000, { note: 'Tired' }), reports: numbered(4, { pdf: 'A' }) };
  expect([fitOneRequest(input), input.entries.length, input.reports.length]).toEqual([null, 15_000, 4]);
});

test('the newest reports and the last entries wait for a second import', () => {
  const input = { entries: numbered(15_001), reports: numbered(5, { pdf: 'A'.repeat(5_000_000) }) };
  expect(fitOneRequest(input)).toMatch(/again for the other 1 entry and 2 issued reports\.$/);
  expect(input.reports.map(({ id }) => id)).toEqual([2, 3, 4]);
});

test('long notes count by their bytes', () => {
  const input = { entries: numbered(15_000, { note: '语'.repeat(500) }), reports: [] };
  expect(fitOneRequest(input)).toMatch(/other [\d,]+ entries\.$/);
  expect(Buffer.byteLength(JSON.stringify(input)) / LIMIT).toSatisfy((share) => share > 0.99 && share < 1);
});

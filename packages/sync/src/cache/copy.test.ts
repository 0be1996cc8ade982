import { aGoal, anEntry, aRecord } from '@iep/domain/testing';
import fc from 'fast-check';
import * as v from 'valibot';
import { expect, it } from 'vitest';
import { applyChanges, COPIES } from './copy';

const goal = aGoal();
const [march1, march2, march3] = ['01', '02', '03'].map((day) => anEntry(goal, `2026-03-${day}`));
const held = { cursor: 'a', record: aRecord({ goals: [goal], entries: [march1, march3] }) };
const { entries: _, ...plan } = held.record;
const changes = (fields) => ({
  cursor: 'b',
  complete: false,
  plan: null,
  entries: [],
  deletedEntryIds: [],
  ...fields,
});
const stored = (copy) => JSON.parse(JSON.stringify(COPIES.pack(copy)));

it('puts changes in date order, and keeps what did not change', () => {
  const { record } = applyChanges(held, changes({ entries: [march2], deletedEntryIds: [march1.id] }));
  expect(record.entries).toEqual([march2, march3]);
  expect(record.entries[1]).toBe(march3);
  expect(record.goals).toBe(held.record.goals);
  expect(applyChanges(held, changes({ plan })).record.entries).toBe(held.record.entries);
});

it('lets a whole record replace the copy', () => {
  expect(applyChanges(held, changes({ complete: true, plan, entries: [march2] })).record.entries).toEqual([
    march2,
  ]);
});

it.each([null, changes({ plan, entries: [march2] })])(
  'never takes part of a record for all of it',
  (reply) => {
    expect(() => applyChanges(undefined, reply)).toThrow('Can’t reach');
  },
);

it('stores any entries without changing them', () => {
  const fields = fc.record({
    value: fc.constantFrom(null, 0, 1, 52.5),
    note: fc.option(fc.oneof(fc.constantFrom('0', 'null'), fc.string({ unit: 'grapheme' }))),
    sdiMinutes: fc.nat(2),
    steps: fc.option(fc.array(fc.constantFrom('Wash', 'Dry', 'Wash,Dry'), { maxLength: 2 })),
  });
  fc.assert(
    fc.property(fc.array(fields), (all) => {
      const copy = {
        cursor: 'a',
        record: aRecord({ entries: all.map((one) => anEntry(goal, '2026-03-01', one)) }),
      };
      expect(v.parse(COPIES.schema, stored(copy))).toEqual(copy);
    }),
    { seed: 1 },
  );
});

it('stores a list once, however many entries hold it', () => {
  const entries = [1, 2, 3].map(() => anEntry(goal, '2026-03-01', { steps: ['Wash'], accommodationIds: [] }));
  const { steps, accommodationIds } = stored({ cursor: 'a', record: aRecord({ entries }) }).record.entries
    .columns;
  expect([steps, accommodationIds]).toEqual([{ values: [['Wash']] }, { values: [[]] }]);
});

it('does not read a stored copy whose entries lack a field', () => {
  const old = stored(held);
  delete old.record.entries.columns.voidReason;
  expect(v.is(COPIES.schema, old)).toBe(false);
});

/**
 * Entries are most of what a device stores, and most of their values repeat. Stored as columns of distinct
 * values they take a third of the space, and share their strings in memory.
 */
import { EntrySchema, namesOf, type Entry } from '@iep/domain';
import * as v from 'valibot';

const FIELDS = namesOf(EntrySchema.entries);
const BLANK = Object.fromEntries(FIELDS.map((field) => [field, null]));

/** Lists are alike when they hold the same. No column mixes them with text. */
const keyOf = (cell: unknown) => (Array.isArray(cell) ? JSON.stringify(cell) : cell);

function packColumn(cells: unknown[]) {
  const distinct = new Map(cells.map((cell) => [keyOf(cell), cell]));
  const values = [...distinct.values()];
  // Picks say nothing where the cells are all alike or all different.
  if (values.length === 1 || values.length === cells.length) return { values };
  const places = new Map([...distinct.keys()].map((key, place) => [key, place]));
  return { values, picks: cells.map((cell) => places.get(keyOf(cell))) };
}

export const packEntries = (entries: Entry[]) => ({
  count: entries.length,
  columns: Object.fromEntries(
    FIELDS.map((field) => [field, packColumn(entries.map((entry) => entry[field]))]),
  ),
});

// The cells were checked when they arrived and are sealed on disk, so only the columns are checked here.
// That is enough to have a copy refetched once entries gain a field.
const Column = v.object({
  values: v.custom<unknown[]>(Array.isArray),
  picks: v.optional(v.custom<number[]>(Array.isArray)),
});

export const PackedEntries = v.pipe(
  v.object({ count: v.number(), columns: v.object(v.entriesFromList(FIELDS, Column)) }),
  v.transform(({ count, columns }) => {
    const constants = FIELDS.filter((field) => columns[field].values.length === 1);
    const shared = {
      ...BLANK,
      ...Object.fromEntries(constants.map((field) => [field, columns[field].values[0]])),
    };
    const entries = Array.from({ length: count }, (): Record<string, unknown> => ({ ...shared }));
    for (const field of FIELDS.filter((field) => !constants.includes(field))) {
      const { values, picks } = columns[field];
      entries.forEach((entry, row) => (entry[field] = values[picks?.[row] ?? row]));
    }
    return entries as Entry[];
  }),
);

/**
 * Entries are most of what a device stores, and most of their values repeat. Stored as columns of distinct
 * values they take a third of the space, and share their strings in memory.
 */
import { EntrySchema, namesOf, type Entry } from '@iep/domain';
import * as v from 'valibot';

const FIELDS = namesOf(EntrySchema.entries);
const BLANK = Object.fromEntries(FIELDS.map((field) => [field, null]));

/** Lists are alike when they hold the same. No column mixes them with text. */
const keyOf = (cell: unknown) =>
  !Array.isArray(cell) ? cell : cell.length === 0 ? '[]' : JSON.stringify(cell);

function packColumn(cells: unknown[]) {
  const [first] = cells;
  if (cells.length > 0 && cells.every((cell) => cell === first)) return { values: [first] };
  const values: unknown[] = [];
  const places = new Map<unknown, number>();
  const picks = cells.map((cell) => {
    const key = keyOf(cell);
    let place = places.get(key);
    if (place === undefined) places.set(key, (place = values.push(cell) - 1));
    return place;
  });
  // Picks say nothing where the cells are all alike or all different.
  return values.length === 1 || values.length === cells.length ? { values } : { values, picks };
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

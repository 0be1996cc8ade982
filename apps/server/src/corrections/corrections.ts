import type { Correction } from '@iep/domain';
import { WORDINGS, type Find, type Rows, type Wording } from './wording';

export type Columns = Record<string, unknown>;

export interface TableRow {
  table: string;
  row: Columns;
}

export interface History {
  /** Oldest first. */
  replaced: { table: keyof Rows; previous: Columns; at: string; by: string | null }[];
  /** Every row that one of those could name. */
  current: TableRow[];
}

export const inCamelCase = (columns: Columns): Columns =>
  Object.fromEntries(
    Object.entries(columns).map(([name, value]) => [
      name.replace(/_(\w)/g, (_, letter: string) => letter.toUpperCase()),
      value,
    ]),
  );

/** People choose their ids, so an entry may have the same one as a goal. */
const keyOf = (table: string, id: unknown) => `${table} ${id}`;

export function finderOf(stored: TableRow[]): Find {
  const rows = new Map(stored.map(({ table, row }) => [keyOf(table, row.id), inCamelCase(row)]));
  return ((table, id) => rows.get(keyOf(table, id))) as Find;
}

const isGone = (row: Columns) => Boolean(row.deletedAt ?? row.removedAt);

function actionOf(before: Columns, after: Columns): Correction['action'] {
  if (isGone(before) !== isGone(after)) return isGone(after) ? 'deleted' : 'restored';
  if (!before.voidReason && after.voidReason) return 'voided';
  return before.voidReason && !after.voidReason && before.value === after.value ? 'unvoided' : 'edited';
}

/** What changed between two versions of a row, or null if nothing that people see did. */
export function differenceOf(word: (row: Columns) => Wording, before: Columns, after: Columns) {
  if (isGone(before) && isGone(after)) return null;
  const action = actionOf(before, after);
  const [was, is] = [word(before), word(after)];
  const changes = Object.keys(is.fields)
    .map((field) => ({
      field,
      before: isGone(before) ? null : (was.fields[field] ?? null),
      // A void leaves the score in place, but it is what the reader needs to see.
      after: isGone(after)
        ? null
        : action === 'voided' && field === 'Score'
          ? 'Voided'
          : (is.fields[field] ?? null),
    }))
    .filter((change) => change.before !== change.after);
  return changes.length > 0 ? { action, subject: is.subject, changes } : null;
}

/** Compares each replaced version with the one that followed it. */
export function correctionsOf({ replaced, current }: History): Correction[] {
  const find = finderOf(current);
  const following = new Map<string, Columns>();
  const newestFirst = [...replaced].reverse().flatMap(({ table, previous, at, by }): Correction[] => {
    const before = inCamelCase(previous);
    const key = keyOf(table, before.id);
    const after = following.get(key) ?? (find(table, String(before.id)) as Columns | undefined);
    following.set(key, before);
    const difference = after && differenceOf((row) => WORDINGS[table](row as never, find), before, after);
    return difference ? [{ at, by: by ?? 'Former team member', ...difference }] : [];
  });
  return newestFirst.reverse();
}

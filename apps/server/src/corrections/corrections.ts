import type { Correction } from '@iep/domain';
import { WORDINGS, type Find, type Rows, type Wording } from './wording';

export type Columns = Record<string, unknown>;

export interface History {
  /** Oldest first. */
  replaced: { table: keyof Rows; previous: Columns; at: string; by: string | null }[];
  /** Every row that one of those could name. */
  current: Columns[];
}

export const inCamelCase = (columns: Columns): Columns =>
  Object.fromEntries(
    Object.entries(columns).map(([name, value]) => [
      name.replace(/_(\w)/g, (_, letter: string) => letter.toUpperCase()),
      value,
    ]),
  );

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
  const rows = new Map(current.map((row) => [row.id, inCamelCase(row)]));
  const find = ((_, id) => rows.get(id)) as Find;
  const following = new Map(rows);
  const newestFirst = [...replaced].reverse().flatMap(({ table, previous, at, by }): Correction[] => {
    const before = inCamelCase(previous);
    const after = following.get(before.id);
    following.set(before.id, before);
    const difference = after && differenceOf((row) => WORDINGS[table](row as never, find), before, after);
    return difference ? [{ at, by: by ?? 'Former team member', ...difference }] : [];
  });
  return newestFirst.reverse();
}

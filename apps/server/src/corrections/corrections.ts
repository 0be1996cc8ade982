import type { Correction } from '@iep/domain';
import { WORDINGS, type Find, type Rows } from './wording';

type Columns = Record<string, unknown>;

export interface History {
  /** Oldest first. */
  replaced: { table: keyof Rows; previous: Columns; at: string; by: string | null }[];
  /** Every row that one of those could name. */
  current: Columns[];
}

const inCamelCase = (columns: Columns): Columns =>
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

/** Compares each replaced version with the one that followed it. */
export function correctionsOf({ replaced, current }: History): Correction[] {
  const rows = new Map(current.map((row) => [row.id, inCamelCase(row)]));
  const find = ((_, id) => rows.get(id)) as Find;
  const following = new Map(rows);
  const newestFirst = [...replaced].reverse().flatMap(({ table, previous, at, by }): Correction[] => {
    const before = inCamelCase(previous);
    const after = following.get(before.id);
    following.set(before.id, before);
    if (!after || (isGone(before) && isGone(after))) return [];

    const action = actionOf(before, after);
    const [was, is] = [WORDINGS[table](before as never, find), WORDINGS[table](after as never, find)];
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
    return changes.length > 0
      ? [{ at, by: by ?? 'Former team member', action, subject: is.subject, changes }]
      : [];
  });
  return newestFirst.reverse();
}

/** While a restore runs, the data that it replaces is in the schemas replaced_app and replaced_private. */
import { sql, type RawBuilder } from 'kysely';
import type { Queries } from '../../db/database';

/** One kind of change to make again. Its query returns a row for each that it made. */
export interface Step {
  /** What to call one and several. A step without it goes unreported. */
  names?: [one: string, many: string];
  query: RawBuilder<unknown>;
}

export interface Reapplied {
  names: [one: string, many: string];
  count: number;
}

export async function runSteps(transaction: Queries, steps: Step[]): Promise<Reapplied[]> {
  const done = [];
  for (const { names, query } of steps) {
    const { rows } = await query.execute(transaction);
    if (names && rows.length > 0) done.push({ names, count: rows.length });
  }
  return done;
}

/** Joins a row, by the ids given in SQL, to the notes that it was removed. */
export const isNoted = (kind: string, ids: string) =>
  sql`noted.kind = ${sql.lit(kind)} and noted.key = private.key_of(${sql.raw(ids)})`;

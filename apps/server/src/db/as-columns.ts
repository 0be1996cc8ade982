import { sql } from 'kysely';

const columnOf = (field: string) => field.replace(/[A-Z]/g, (capital) => `_${capital.toLowerCase()}`);

/** A form as one jsonb argument, whose keys are the names of columns. */
export function asColumns(form: object) {
  const columns = Object.fromEntries(Object.entries(form).map(([field, value]) => [columnOf(field), value]));
  return sql`${JSON.stringify(columns)}::text::jsonb`;
}

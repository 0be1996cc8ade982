import { sql } from 'kysely';

/** Fields come from schemas, so there are few. */
const columns = new Map<string, string>();

function columnOf(field: string): string {
  const column = columns.get(field) ?? field.replace(/[A-Z]/g, (capital) => `_${capital.toLowerCase()}`);
  columns.set(field, column);
  return column;
}

export const columnsOf = (form: object) =>
  Object.fromEntries(Object.entries(form).map(([field, value]) => [columnOf(field), value]));

/** A form as one jsonb argument, whose keys are the names of columns. */
export const asColumns = (form: object) => sql`${JSON.stringify(columnsOf(form))}::text::jsonb`;

import { sql } from 'kysely';

/** Fields come from schemas, so there are few. */
const columns = new Map<string, string>();

function columnOf(field: string): string {
  const known = columns.get(field);
  if (known) return known;
  const column = field.replace(/[A-Z]/g, (capital) => `_${capital.toLowerCase()}`);
  columns.set(field, column);
  return column;
}

export function columnsOf(form: object) {
  const row: Record<string, unknown> = {};
  for (const [field, value] of Object.entries(form)) row[columnOf(field)] = value;
  return row;
}

/** A form as one jsonb argument, whose keys are the names of columns. */
export const asColumns = (form: object) => sql`${JSON.stringify(columnsOf(form))}::text::jsonb`;

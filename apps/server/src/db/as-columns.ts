import { sql } from 'kysely';

const columnOf = (field: string) => field.replace(/[A-Z]/g, (capital) => `_${capital.toLowerCase()}`);

export const columnsOf = (form: object) =>
  Object.fromEntries(Object.entries(form).map(([field, value]) => [columnOf(field), value]));

/** A form as one jsonb argument, whose keys are the names of columns. */
export const asColumns = (form: object) => sql`${JSON.stringify(columnsOf(form))}::text::jsonb`;

import { sql } from 'kysely';
import { invalid } from '../http/refusals';

/** A PDF that came as base64 in `field`, as a value for SQL. */
export function pdfBytes(pdf: string, field: string) {
  if (Buffer.from(pdf, 'base64').toString('base64') !== pdf)
    throw invalid({ field, message: 'A report’s PDF is damaged: it is not valid base64.' });
  return sql`decode(${pdf}, 'base64')`;
}

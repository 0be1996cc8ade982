/** What the access log and the list of corrections have in common. */
import type { Correction } from '@iep/domain';
import { guardText } from '../cells/guarded-text';

export const timeCell = (instant: string): string => instant.slice(0, 19).replace('T', ' ');

export const CHANGE_HEADINGS = ['Field', 'Before', 'After'];

/** A row for each field that changed, each starting with `about`. With no such field there is still one row. */
export function changeRows(about: unknown[], changes: Correction['changes']): unknown[][] {
  const fields = changes.map(({ field, before, after }) => [field, before, after].map(guardText));
  return (fields.length > 0 ? fields : [[null, null, null]]).map((cells) => [...about, ...cells]);
}

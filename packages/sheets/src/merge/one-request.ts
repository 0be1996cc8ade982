import { countOf, IMPORT_MEGABYTES, MOST_IMPORTED_ENTRIES, type ImportInput } from '@iep/domain';

/** Less a little for the request's other fields. */
const MOST_BYTES = IMPORT_MEGABYTES * 1024 * 1024 - 4096;
/** Below this no sheet's entries can reach the limit, so they are not measured. */
const FEW_ENTRIES = 1000;

const bytesOf = (value: unknown) => new TextEncoder().encode(JSON.stringify(value)).length;

/** Takes out of `input` what one request cannot carry, latest first, and says what a second import will bring. */
export function fitOneRequest(input: Pick<ImportInput, 'entries' | 'reports'>): string | null {
  const { entries, reports } = input;
  const held = { entries: entries.length, reports: reports.length };
  entries.splice(MOST_IMPORTED_ENTRIES);
  let excess = reports.length > 0 || entries.length > FEW_ENTRIES ? bytesOf(input) - MOST_BYTES : 0;
  // Reports are listed newest first.
  while (excess > 0 && reports.length > 0) excess -= bytesOf(reports.shift());
  while (excess > 0 && entries.length > 0) excess -= bytesOf(entries.pop());

  const later = [
    held.entries > entries.length && countOf(held.entries - entries.length, 'entry', 'entries'),
    held.reports > reports.length && countOf(held.reports - reports.length, 'issued report'),
  ].filter(Boolean);
  return later.length === 0
    ? null
    : `This is more than one import takes for a student. Import this file again for the other ${later.join(' and ')}.`;
}

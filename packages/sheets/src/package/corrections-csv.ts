import { CORRECTION_LABELS, type Correction } from '@iep/domain';
import { guardText } from '../cells/guarded-text';
import { csvText } from '../export/csv';

const HEADINGS = ['When (UTC)', 'Who', 'Change', 'What', 'Field', 'Before', 'After'];

/** One row for each field that changed. */
export function correctionsCsv(corrections: Correction[]): string {
  const rows = corrections.flatMap(({ at, by, action, subject, changes }) => {
    const about = [
      at.slice(0, 19).replace('T', ' '),
      guardText(by),
      CORRECTION_LABELS[action],
      guardText(subject),
    ];
    const fields = changes.map(({ field, before, after }) => [field, before, after].map(guardText));
    return (fields.length > 0 ? fields : [[null, null, null]]).map((cells) => [...about, ...cells]);
  });
  return csvText([HEADINGS, ...rows]);
}

import { CORRECTION_LABELS, type Correction } from '@iep/domain';
import { guardText } from '../cells/guarded-text';
import { CHANGE_HEADINGS, changeRows, timeCell } from '../export/change-rows';
import { csvText } from '../export/csv';

const HEADINGS = ['When (UTC)', 'Who', 'Change', 'What', ...CHANGE_HEADINGS];

/** One row for each field that changed. */
export function correctionsCsv(corrections: Correction[]): string {
  const rows = corrections.flatMap(({ at, by, action, subject, changes }) => {
    const about = [timeCell(at), guardText(by), CORRECTION_LABELS[action], guardText(subject)];
    return changeRows(about, changes);
  });
  return csvText([HEADINGS, ...rows]);
}

import type { ReportModel } from './model';
import { WORDS } from './words';

/** Each may take four bytes, and most file systems stop at 255. */
const MOST_NAME_CHARACTERS = 42;

/** "Sam K progress report 2027-03-01 to 2027-03-31.pdf", with nothing that any system refuses or hides. */
export function reportFileName({ studentName, range, draftAsOf }: ReportModel): string {
  const words = studentName.replace(/['’]/g, '').match(/[\p{L}\p{N}][\p{L}\p{M}\p{N}-]*/gu) ?? [];
  const name = [...words.join(' ')].slice(0, MOST_NAME_CHARACTERS).join('');
  return `${name} ${WORDS.fileName(range, draftAsOf !== null)}.pdf`.trim();
}

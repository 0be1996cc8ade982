import { searchKey } from '@iep/domain';
import type { Letterhead } from './letterhead';
import { wordsIn } from './words';
import { SERVICE_LOG_WORDS } from './words/en/service-log';

/** Each may take four bytes, and most file systems stop at 255. */
const MOST_NAME_CHARACTERS = 42;

/** "Sam K progress report 2027-03-01 to 2027-03-31.pdf", with nothing that any system refuses or hides. */
export function fileName(studentName: string, ending: string): string {
  const words = studentName.replace(/['’]/g, '').match(/[\p{L}\p{N}][\p{L}\p{M}\p{N}-]*/gu) ?? [];
  const name = [...words.join(' ')].slice(0, MOST_NAME_CHARACTERS).join('');
  return `${name} ${ending}`.trim();
}

const pdfName = (kind: string, { studentName, range, draftAsOf, language }: Letterhead): string =>
  fileName(studentName, `${wordsIn(language).fileName(kind, range, draftAsOf !== null)}.pdf`);

export const reportFileName = (model: Letterhead): string => pdfName(wordsIn(model.language).fileKind, model);
export const serviceLogFileName = (model: Letterhead): string => pdfName(SERVICE_LOG_WORDS.fileKind, model);

/** Numbers the names that a file system could take for one, as Windows and macOS ignore case. */
export function fileNamer(): (wanted: string) => string {
  const taken = new Set<string>();
  return (wanted) => {
    let name = wanted;
    for (let count = 2; taken.has(searchKey(name)); count++)
      name = wanted.replace(/(\.\w+)?$/, ` (${count})$1`);
    taken.add(searchKey(name));
    return name;
  };
}

import type { Findings } from '../findings';
import type { Cell } from '../interpretation';
import { quote } from '../problems';

const IN_CAPITALS = /^[\p{Lu}\p{M}'’.-]+$/u;

/** District systems write “SMITH JOHN”, and a wrong guess would send a surname as the first name. */
export function isSurnameFirst(cell: Cell, [first = '', ...others]: string[], findings: Findings): boolean {
  // “TJ Moore” is nothing of the kind.
  const isOfficial =
    IN_CAPITALS.test(first) && (/\p{L}{3}/u.test(first) || others.every((word) => IN_CAPITALS.test(word)));
  if (!isOfficial && !/\blast\b.*\bfirst\b/i.test(cell.column)) return false;
  const isTitle = cell.position === null || cell.column === 'title';
  const answer = findings.askAbout(isTitle ? 'workbook' : `tab ${cell.tab}`)(cell, {
    topic: 'order of names',
    text: `Which comes first in names like ${quote(cell.text)}?`,
    message: 'The surname could be first or last. Write names like “Kim, Sam” or “Sam Kim”.',
    options: { given: 'The first name', surname: 'The surname' },
  });
  return answer === 'surname';
}

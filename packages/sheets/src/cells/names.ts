import { FirstName, LastInitial, searchKey } from '@iep/domain';
import { checked, refuse, type Cell } from '../problems';

export interface Name {
  firstName: string;
  /** Empty when the sheet gives a first name alone. */
  lastInitial: string;
  /** The whole name however it is typed. It tells children apart, and never goes into a record. */
  key: string;
  /** The keys of the shorter names that could mean this child: "sam k" and "sam" for Sam Kim. */
  shortKeys: string[];
}

const LONGEST_NAME = 200;
const SUFFIX = /,? (?:jr|sr|ii|iii|iv)\.?(?=,|$)/i;
const PARTICLE = /^(?:da|de|del|della|di|dos|du|el|al|la|le|van|von|bin|st\.?)$/i;
const INITIAL = /^\p{L}\.?$/u;

const keyOf = (...parts: string[]) =>
  searchKey(parts.join(' '))
    .replace(/['’]/g, '')
    .replace(/[\s.,-]+/g, ' ')
    .trim();

function split(name: string): [given: string, surname: string] {
  const comma = name.indexOf(',');
  if (comma >= 0) {
    const [before, after] = [name.slice(0, comma).trim(), name.slice(comma + 1).trim()];
    return INITIAL.test(after) || after === '' ? [before, after] : [after, before];
  }
  const words = name.split(' ');
  const particle = INITIAL.test(words.at(-1) ?? '')
    ? -1
    : words.findIndex((word, at) => at > 0 && PARTICLE.test(word));
  const surnameAt = particle > 0 ? particle : Math.max(1, words.length - 1);
  return [words.slice(0, surnameAt).join(' '), words.slice(surnameAt).join(' ')];
}

/** "Sam K.", "Sam Kim", "Kim, Sam", or a first name with the surname from a column of its own. */
export function readName(cell: Cell, separateSurname = ''): Name {
  if (cell.text.length > LONGEST_NAME) refuse(cell, 'Write only the student’s name.');
  const typed = cell.text.normalize('NFC').replace(/\s+/g, ' ');
  const suffix = SUFFIX.exec(typed)?.[0] ?? '';
  const name = typed.replace(SUFFIX, '');
  const [given, surname] = separateSurname ? [name, separateSurname.normalize('NFC')] : split(name);

  const firstName = checked(cell, FirstName, given);
  const letter = /[\p{L}\p{N}]\p{M}*/u.exec(surname)?.[0];
  const lastInitial = letter ? checked(cell, LastInitial, letter) : '';
  const key = keyOf(given, surname, suffix);
  const shortKeys = [keyOf(given, lastInitial), keyOf(given)].filter((short) => short !== key);
  return { firstName, lastInitial, key, shortKeys };
}

/** A name that the app exported, which needs no taking apart. */
export const readExportedName = (cell: Cell, initial: string): Name => ({
  firstName: checked(cell, FirstName),
  lastInitial: initial && checked(cell, LastInitial, initial),
  key: keyOf(cell.text, initial),
  shortKeys: [],
});

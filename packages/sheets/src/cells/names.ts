import { FirstName, LastInitial, searchKey, StudentInput } from '@iep/domain';
import type { Cell } from '../interpretation';
import { checked, refuse } from '../problems';

export interface Name {
  firstName: string;
  /** Empty when the sheet gives a first name alone. */
  lastInitial: string;
  /** This and all below never go into a record. */
  surname: string;
  written: string;
  /** The whole name however it is typed. It tells children apart. */
  key: string;
  /** The keys of the shorter names that could mean this child: "sam k" and "sam" for Sam Kim. */
  shortKeys: string[];
}

const LONGEST_NAME = 200;
const FORMULA_OR_ERROR = /^(?:=|#[A-Z])/;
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
  if (cell.text.length + separateSurname.length > LONGEST_NAME || FORMULA_OR_ERROR.test(cell.text))
    refuse(cell, 'Write only the student’s name.');
  const typed = cell.text.normalize('NFC').replace(/\s+/g, ' ');
  const suffix = SUFFIX.exec(typed)?.[0] ?? '';
  const name = typed.replace(SUFFIX, '');
  const [given, surname] = separateSurname ? [name, separateSurname.normalize('NFC')] : split(name);

  // A roster's middle initial tells namesakes apart, but is no part of a first name.
  const firstName = checked(
    cell,
    FirstName,
    surname.length > 2 ? given.replace(/(\p{L}{2}) \p{L}\.?$/u, '$1') : given,
  );
  const letter = /[\p{L}\p{N}]\p{M}*/u.exec(surname)?.[0];
  const lastInitial = letter ? checked(cell, LastInitial, letter) : '';
  const key = keyOf(given, surname, suffix);
  const shorter = [keyOf(firstName, surname), keyOf(firstName, lastInitial), keyOf(firstName)];
  const shortKeys = [...new Set(shorter)].filter((short) => short !== key);
  return { firstName, lastInitial, surname, written: `${typed} ${separateSurname}`.trim(), key, shortKeys };
}

/** An ID is text, though a spreadsheet may have treated it as a number. */
export function readDistrictId(cell: Cell): string | null {
  if (/^\d(?:[.,]\d+)?E\+\d+$/.test(cell.text))
    refuse(cell, 'A spreadsheet shortened this ID. Format its column as a number, and save the file again.');
  return checked(cell, StudentInput.entries.externalId, cell.text.replace(/^(\d+)\.0$/, '$1'));
}

/** A name that the app exported, which needs no taking apart. */
export const readExportedName = (cell: Cell, initial: string): Name => ({
  firstName: checked(cell, FirstName),
  lastInitial: initial && checked(cell, LastInitial, initial),
  surname: initial,
  written: `${cell.text} ${initial}`.trim(),
  key: keyOf(cell.text, initial),
  shortKeys: [],
});

import { FirstName, LastInitial, searchKey, StudentInput } from '@iep/domain';
import type { Findings } from '../findings';
import type { Cell } from '../interpretation';
import { checked, refuse } from '../problems';
import { isSurnameFirst } from './name-order';
import { withoutRemarks } from './name-remarks';

export interface Name {
  firstName: string;
  /** Empty when the sheet gives a first name alone. */
  lastInitial: string;
  /** The surname, with any word that may be part of it. This and all below never go into a record. */
  withheld: string;
  /** Whether a word that may be a middle name or a surname was left out. */
  isCutShort: boolean;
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

/** A Student column may have the whole name, though the surname has a column too. */
function splitBeside(name: string, surname: string): [given: string, surname: string] {
  const own = keyOf(surname).split(' ');
  const isSurname = (word: string) =>
    keyOf(word)
      .split(' ')
      .every((part) => own.includes(part));
  const given = name.split(/,? |,/).filter((word) => !isSurname(word));
  return [given.join(' ') || name, surname];
}

/** Only the last whole word is sure to be no part of the surname. */
function splitSurnameFirst(name: string): [given: string, surname: string] {
  const [, surname = '', given = name] = /^(.*) ((?!\p{L}\.?(?: |$))\S+(?: \p{L}\.?)*)$/u.exec(name) ?? [];
  return [given, surname];
}

/** "Sam K.", "Sam Kim", "Kim, Sam", or a first name with the surname from a column of its own. */
export function readName(cell: Cell, separateSurname: string, findings: Findings): Name {
  if (cell.text.length + separateSurname.length > LONGEST_NAME || FORMULA_OR_ERROR.test(cell.text))
    refuse(cell, 'Write only the student’s name.');
  const typed = cell.text.normalize('NFC').replace(/\s+/g, ' ');
  const suffix = SUFFIX.exec(typed)?.[0] ?? '';
  const { name, remark } = withoutRemarks(typed.replace(SUFFIX, ''));
  const words = name.split(' ').filter((word) => !INITIAL.test(word) && /\p{L}/u.test(word));
  const isUnmarked = !separateSurname && !name.includes(',');
  const isTurned = isUnmarked && words.length > 1 && isSurnameFirst(cell, words, findings);
  const [given, surname] = separateSurname
    ? splitBeside(name, withoutRemarks(separateSurname.normalize('NFC')).name)
    : (isTurned ? splitSurnameFirst : split)(name);
  const [first = '', ...middle] = given.split(' ');
  // Nothing tells the Garcia of “Maria Garcia Lopez” from the Ann of “Mary Ann Smith”.
  const isCutShort = isTurned
    ? words.filter((word) => !PARTICLE.test(word)).length > 2
    : isUnmarked && !INITIAL.test(surname) && middle.some((word) => !INITIAL.test(word));

  // A roster's middle initial tells namesakes apart, but is no part of a first name.
  const firstName = checked(
    cell,
    FirstName,
    isCutShort
      ? first
      : surname && !INITIAL.test(surname)
        ? given.replace(/(\p{L}{2}) \p{L}\.?$/u, '$1')
        : given,
  );
  const letter = /[\p{L}\p{N}]\p{M}*/u.exec(surname)?.[0];
  const lastInitial = letter ? checked(cell, LastInitial, letter) : '';
  const key = keyOf(given, surname, suffix, remark);
  const withheld = isCutShort && !isTurned ? [...middle, surname].join(' ') : surname;
  const shorter = [
    keyOf(given, surname, suffix),
    ...[firstName, first, ...(isCutShort ? [given] : [])].flatMap((start) => [
      keyOf(start, surname),
      keyOf(start, lastInitial),
      keyOf(start),
    ]),
    ...(isCutShort ? [keyOf(first, withheld.charAt(0))] : []),
  ];
  const shortKeys = [...new Set(shorter)].filter((short) => short !== key);
  return {
    firstName,
    lastInitial,
    withheld,
    isCutShort,
    written: `${typed} ${separateSurname}`.trim(),
    key,
    shortKeys,
  };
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
  withheld: '',
  isCutShort: false,
  written: `${cell.text} ${initial}`.trim(),
  key: keyOf(cell.text, initial),
  shortKeys: [],
});

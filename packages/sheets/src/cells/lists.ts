/** The export's cells that hold several things, one a line. Each is written beside the code that reads it. */
import {
  AccommodationInput,
  CalendarInput,
  formatTerm,
  GoalInput,
  INTERVAL_METHODS,
  namesOf,
  ServiceInput,
  type Goal,
  type SchoolBreak,
  type ServiceTerm,
} from '@iep/domain';
import type { Cell } from '../interpretation';
import { checked, refuse } from '../problems';
import { guardText } from './guarded-text';
import { wordKey } from './words';

export const writeLines = (lines: string[]): string | null => guardText(lines.join('\n') || null);

const linesLike = (cell: Cell, pattern: RegExp, example: string) =>
  cell.text
    .split('\n')
    .map((line) => pattern.exec(line.trim()) ?? refuse(cell, `Write each line like “${example}”.`));

export const readSteps = (cell: Cell): string[] =>
  checked(cell, GoalInput.entries.steps, cell.text.split('\n'));

export const writeIntervals = ({ count, seconds, method }: NonNullable<Goal['intervals']>): string =>
  `${count} intervals of ${seconds} sec, ${INTERVAL_METHODS[method].label.toLowerCase()}`;

export function readIntervals(cell: Cell): Goal['intervals'] {
  const [, count, seconds, words = ''] =
    /^(\d+) intervals of (\d+) sec, (.+)$/i.exec(cell.text) ??
    refuse(cell, 'Write this like “20 intervals of 30 sec, at the cue”.');
  const method = namesOf(INTERVAL_METHODS).find(
    (name) => wordKey(INTERVAL_METHODS[name].label) === wordKey(words),
  );
  return checked(cell, GoalInput.entries.intervals, {
    count: Number(count),
    seconds: Number(seconds),
    method,
  });
}

export const writeInstructionChanges = (changes: Goal['instructionChanges']) =>
  writeLines(changes.map(({ date, label }) => `${date}: ${label}`));

export function readInstructionChanges(cell: Cell): Goal['instructionChanges'] {
  const changes = linesLike(cell, /^(\S+): (.+)$/, '2027-03-01: Smaller group')
    .map(([, date = '', label]) => ({ date, label }))
    .sort((a, b) => a.date.localeCompare(b.date));
  return checked(cell, GoalInput.entries.instructionChanges, changes);
}

export const writeTerms = (terms: ServiceTerm[]) =>
  writeLines(terms.map((term) => `From ${term.from}: ${formatTerm(term)}`));

const TERM = /^from (\S+): (\d+) minutes? (?:once|(twice)|(\d+) times) a (\w+)$/i;

export function readTerms(cell: Cell): ServiceTerm[] {
  const terms = linesLike(cell, TERM, 'From 2027-03-01: 30 minutes twice a week')
    .map(([, from = '', minutes, twice, times, per]) => ({
      from,
      minutes: Number(minutes),
      times: twice ? 2 : Number(times ?? 1),
      per: per?.toLowerCase(),
    }))
    .sort((a, b) => a.from.localeCompare(b.from));
  return checked(cell, ServiceInput.entries.terms, terms);
}

export const writeBreaks = (breaks: SchoolBreak[]) =>
  writeLines(breaks.map(({ from, to, name }) => `${from} to ${to}: ${name}`));

export function readBreaks(cell: Cell): SchoolBreak[] {
  const lines = linesLike(cell, /^(\S+) to (\S+): (.+)$/, '2027-04-05 to 2027-04-09: Spring break');
  const breaks = lines.map(([, from, to, name]) => ({ from, to, name }));
  return checked(cell, CalendarInput.entries.breaks, breaks);
}

/** The number tells apart two that read alike. */
export const writeAccommodation = (text: string, place: number): string => `${place + 1}. ${text}`;

export const readAccommodations = (cell: Cell) =>
  linesLike(cell, /^(\d+)\. (.+)$/, '1. Extended time').map(([, key = '', text]) => ({
    key,
    text: checked(cell, AccommodationInput.entries.text, text),
  }));

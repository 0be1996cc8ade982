import type { Iep, ImportInput, StudentRecord } from '@iep/domain';
import type { FoundRecord } from '../interpretation';

/** What the steps of planning one student's import share. Each step adds to `input`. */
export interface Merge {
  found: FoundRecord;
  /** Empty for a new student. */
  stored: Omit<StudentRecord, 'student'>;
  input: ImportInput;
  problems: Set<string>;
  /** Whether the user said that entries on a day with a different stored one are extra, and not corrections. */
  addsSameDay: boolean;
  newId(): string;
}

/** An IEP that things can go to. One that was archived before this import is closed to anything new. */
export type Home = Pick<Iep, 'id' | 'startDate' | 'endDate'> & { isClosed: boolean };

/** By the id of an IEP in the file, oldest first. Several only when the file's dates were assumed. */
export type Homes = Map<string, Home[]>;

/** Where something new goes when no date decides. */
export const usualHome = (homes: Home[] = []): Home | undefined =>
  homes.find(({ isClosed }) => !isClosed) ?? homes.at(-1);

/** The latest that had started by this date, or else the first. */
export const placeOn = <Place extends { home: Home }>(date: string, places: Place[]): Place | undefined =>
  places.filter(({ home }) => home.startDate <= date).at(-1) ?? places[0];

export const ARCHIVED_FIX = 'Make that IEP active again to import to it.';

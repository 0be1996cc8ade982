import type { DateRange, StudentRecord } from '@iep/domain';
import { useEffect } from 'react';
import { storedChoices } from './choices';
import { draftOf } from './review-state';

/** Lets the screen that asks be drawn first. */
const PAUSE = 150;

/** Drafts the review that is likely to be opened next, so that it opens at once. */
export function useDraftAhead(record: StudentRecord | undefined, { from, to }: DateRange): void {
  useEffect(() => {
    if (!record) return undefined;
    const range = { from, to };
    const timeout = setTimeout(() => draftOf(record, range, storedChoices(record, range).language), PAUSE);
    return () => clearTimeout(timeout);
  }, [record, from, to]);
}

import type { DateRange, StudentRecord } from '@iep/domain';
import { standingReports } from '@/parts/issuing';
import { isConfirmed, reviewState, type ReviewState } from './work/review-state';
import { useUnsavedLookup } from './work/unsaved';
import { useDraftAhead } from './work/useDraftAhead';

export interface StudentState {
  record: StudentRecord;
  state: ReviewState;
}

/** How far a period's reports have come. */
export function useTally(students: StudentRecord[], range: DateRange) {
  const unsavedOf = useUnsavedLookup();
  const states = students.map((record) => ({
    record,
    state: reviewState(record, range, unsavedOf(record, range)),
  }));
  useDraftAhead(states.find(({ state }) => !isConfirmed(state))?.record, range);
  const confirmed = states.filter(({ state }) => isConfirmed(state)).length;
  const issued = students.filter((record) => standingReports(record, range).length > 0).length;
  return {
    states,
    confirmed,
    issued,
    isStarted: states.some(({ state }) => state !== 'new'),
    summary: `${confirmed} of ${students.length} confirmed · ${issued} issued`,
  };
}

import { standingOf, type CalendarDate, type StudentRecord } from '@iep/domain';
import { checkReviewsAhead } from '@/features/review/work/review-state';
import { studentNeeds } from '@/features/today/useCaseloadNeeds';
import { inSlices } from '@/parts/slices';
import { byName } from '@/parts/student-search';

/** Works out what the caseload, Today and Reports show of every student, before they are opened. Returns how to stop. */
export function workAhead(records: StudentRecord[], userId: string, today: CalendarDate): () => void {
  const figures: ((record: StudentRecord) => unknown)[] = [
    (record) => standingOf(record, today),
    (record) => studentNeeds(record, userId, today),
    (record) => checkReviewsAhead(record, today),
  ];
  const steps = figures.flatMap((figure) => byName(records).map((record) => () => figure(record)));
  return inSlices(steps, (step) => void step());
}

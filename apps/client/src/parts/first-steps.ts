import { activeIep, canEditStudent, goalsOf, servicesOf, type StudentRecord } from '@iep/domain';
import { byName } from './student-search';

/** With more than this many entries, nobody needs telling where the reports are. */
const FIRST_ENTRIES = 3;

/** Whether there is nothing to record yet, and the user can change that. Some IEPs have services alone. */
export function awaitsGoal(record: StudentRecord): boolean {
  const iep = activeIep(record);
  return (
    iep !== undefined &&
    canEditStudent(record) &&
    goalsOf(record, iep.id).length + servicesOf(record, iep.id).length === 0 &&
    !record.entries.some(({ iepId }) => iepId === iep.id)
  );
}

export interface FirstStep {
  kind: 'goal' | 'entry' | 'report';
  record: StudentRecord;
}

/** What a new user does next, worked out from the records. Null once they are under way. */
export function firstStepOf(records: StudentRecord[]): FirstStep | null {
  const entries = records.reduce((sum, record) => sum + record.entries.length, 0);
  if (entries > FIRST_ENTRIES || records.some(({ reports }) => reports.length > 0)) return null;
  const sorted = byName(records);
  const step = (kind: FirstStep['kind'], record?: StudentRecord) => (record ? { kind, record } : null);
  const hasGoal = (record: StudentRecord) => goalsOf(record, activeIep(record)?.id ?? '').length > 0;
  return (
    step(
      'report',
      sorted.find((record) => record.entries.length > 0 && activeIep(record)),
    ) ??
    step('entry', sorted.find(hasGoal)) ??
    step('goal', sorted.find(awaitsGoal))
  );
}

import { countOf } from '@iep/domain';
import type { Interpretation } from '@iep/sheets';
import { addsSomething } from '../totals';
import type { Selection } from './useSelection';

/** Why the import cannot start yet, or null. */
export function obstacleOf({ questions }: Interpretation, { foundStudents, selected, plans }: Selection) {
  const open = questions.filter(({ answer }) => answer === null).length + selected.length - plans.length;
  if (open > 0) return `Answer ${countOf(open, 'question')} first.`;
  if (foundStudents.length === 0) return 'No students were found. Check the columns.';
  if (selected.length === 0) return 'Select the students to import.';

  // Each is planned without knowing of the other, so both could add the same goal.
  const names = new Map<string, string>();
  for (const { studentId, foundStudent } of plans) {
    const other = names.get(studentId);
    if (other)
      return `${other} and ${foundStudent.writtenName} match one student. Import them one at a time.`;
    names.set(studentId, foundStudent.writtenName);
  }
  return plans.some(addsSomething) ? null : 'There is nothing new to import.';
}

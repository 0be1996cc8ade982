import type { Group, StudentRecord } from '@iep/domain';
import { studentLabel } from './student-labels';

/** "Sam K., Ava R.", in the order given. `records` is the whole caseload, so that namesakes are told apart. */
export const studentNames = (studentIds: string[], records: StudentRecord[]): string =>
  studentIds
    .flatMap((id) => records.find(({ student }) => student.id === id) ?? [])
    .map(({ student }) => studentLabel(student, records))
    .join(', ');

/** A group with no name of its own goes by its students'. */
export const groupName = (group: Pick<Group, 'name' | 'studentIds'>, records: StudentRecord[]): string =>
  group.name ?? (studentNames(group.studentIds, records) || 'Empty group');

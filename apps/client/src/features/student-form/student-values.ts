import { currentIep, defaultIepEnd, type StudentRecord } from '@iep/domain';
import { newId } from '@/data';
import { asTyped } from '@/forms/typed-values';
import { today } from '@/parts/useToday';

export function studentValues(record?: StudentRecord) {
  const student = record?.student;
  const iep = record && currentIep(record);
  return {
    id: student?.id ?? newId(),
    version: (student?.version ?? 0) + 1,
    firstName: asTyped(student?.firstName),
    lastInitial: asTyped(student?.lastInitial),
    grade: asTyped(student?.grade),
    school: asTyped(student?.school),
    externalId: asTyped(student?.externalId),
    note: asTyped(student?.note),
    iep: {
      id: iep?.id ?? newId(),
      startDate: iep?.startDate ?? today(),
      endDate: iep?.endDate ?? defaultIepEnd(today()),
    },
  };
}

export type StudentValues = ReturnType<typeof studentValues>;

import {
  formatDateRange,
  iepRange,
  isCalendarDate,
  isWithin,
  studentName,
  type Lesson,
  type StudentRecord,
} from '@iep/domain';
import { Notice } from '@/ui/status';

export function OutsideIepNotice({ lesson, records }: { lesson: Lesson; records: StudentRecord[] }) {
  const { sessionDate, attendees } = lesson;
  if (!isCalendarDate(sessionDate)) return null;
  return records.map(({ student, ieps }) => {
    const iep = ieps.find(({ id }) => attendees.some(({ iepId }) => iepId === id));
    if (!iep || isWithin(sessionDate, iepRange(iep))) return null;
    const whose = attendees.length > 1 ? `${studentName(student)}’s` : 'the';
    const message = `This date is outside ${whose} IEP (${formatDateRange(iepRange(iep))}). You can still save it.`;
    return <Notice key={student.id} tone="caution" message={message} />;
  });
}

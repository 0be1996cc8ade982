import { countOf, hasLessonData, runningSince, type Lesson, type Student } from '@iep/domain';
import { useGlobalSearchParams, usePathname } from 'expo-router';
import { useCaseload, useDraft, useEntitlement } from '@/data';
import { newLessonKey, useUnsavedLessonPaths } from '@/parts/lesson/kept-lessons';
import { paths } from '@/parts/paths';
import { useStudentLabel } from '@/parts/student-labels';
import { Elapsed } from '@/parts/timers';
import { Banner } from './Banner';

const StudentLabel = ({ student }: { student: Student }) => useStudentLabel(student);

function LessonBanner({ path }: { path: string }) {
  const { records } = useCaseload();
  const lesson = useDraft<Lesson>(newLessonKey(path));
  if (!lesson || !hasLessonData(lesson)) return null;
  const [first, ...others] = lesson.attendees;
  const student = records.find((record) => record.student.id === first?.studentId)?.student;
  if (!student) return null;
  const since = runningSince(lesson);
  return (
    <Banner icon={since === null ? 'edit' : 'timer'} tone="accent" href={path}>
      {since === null ? 'Not saved yet: ' : 'Timing '}
      <StudentLabel student={student} />
      {others.length > 0 && ` and ${countOf(others.length, 'other')}`}
      {since !== null && ' · '}
      {since !== null && <Elapsed since={since} />}
    </Banner>
  );
}

/** A running timer or an unsaved lesson shows on every screen but its own, so that it is never forgotten. */
export function LessonBanners() {
  const unsaved = useUnsavedLessonPaths();
  const pathname = usePathname();
  const { students } = useGlobalSearchParams<{ students?: string }>();
  if (useEntitlement() === 'lapsed') return null;
  const openPath = students ? paths.recordTogether(students.split(',')) : pathname;
  return unsaved.map((path) => path !== openPath && <LessonBanner key={path} path={path} />);
}

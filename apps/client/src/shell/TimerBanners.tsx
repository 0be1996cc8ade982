import type { Student } from '@iep/domain';
import { usePathname } from 'expo-router';
import { useCaseload } from '@/data';
import { paths } from '@/parts/paths';
import { useStudentLabel } from '@/parts/student-labels';
import { Elapsed, useTimers } from '@/parts/timers';
import { Banner } from './Banner';

function TimerBanner({ student, startedAt }: { student: Student; startedAt: number }) {
  return (
    <Banner icon="timer" tone="accent" href={paths.record(student.id)}>
      Timing {useStudentLabel(student)} · <Elapsed since={startedAt} />
    </Banner>
  );
}

/** A running timer shows on every screen but its own. */
export function TimerBanners() {
  const timers = useTimers();
  const pathname = usePathname();
  return useCaseload().records.map(({ student }) => {
    const startedAt = timers[student.id];
    const shown = startedAt !== undefined && pathname !== paths.record(student.id);
    return shown && <TimerBanner key={student.id} student={student} startedAt={startedAt} />;
  });
}

import { activeIep, type Student } from '@iep/domain';
import { usePathname } from 'expo-router';
import { useCaseload, useEntitlement } from '@/data';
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

/** A running timer shows on every screen but its own, for as long as its minutes could be recorded. */
export function TimerBanners() {
  const timers = useTimers();
  const pathname = usePathname();
  const lapsed = useEntitlement() === 'lapsed';
  return useCaseload().records.map((record) => {
    const { student } = record;
    const startedAt = timers[activeIep(record)?.id ?? ''];
    const shown = startedAt !== undefined && !lapsed && pathname !== paths.record(student.id);
    return shown && <TimerBanner key={student.id} student={student} startedAt={startedAt} />;
  });
}

import { countOf, hasLessonData, runningSince, type Lesson, type StudentRecord } from '@iep/domain';
import { useGlobalSearchParams, usePathname, useRouter } from 'expo-router';
import { useState } from 'react';
import { useCaseload, useEntitlement, useLockStatus } from '@/data';
import { lessonPathAt, useUnsavedLessons } from '@/parts/lesson/kept-lessons';
import { studentLabel } from '@/parts/student-labels';
import { Elapsed } from '@/parts/timers';
import { Dialog } from '@/ui/Dialog';
import { ListRow } from '@/ui/ListRow';
import { Text } from '@/ui/Text';
import { Banner } from './Banner';

function whoOf({ attendees: [first, ...others] }: Lesson, records: StudentRecord[]): string | undefined {
  const student = records.find((record) => record.student.id === first?.studentId)?.student;
  return (
    student &&
    studentLabel(student, records) + (others.length > 0 ? ` and ${countOf(others.length, 'other')}` : '')
  );
}

/** A running timer or an unsaved lesson shows on every screen but its own, so that it is never forgotten. */
export function LessonBanner() {
  const router = useRouter();
  const here = lessonPathAt(usePathname(), useGlobalSearchParams());
  const { stage } = useLockStatus();
  const { records } = useCaseload();
  const [isListing, setListing] = useState(false);
  const unsaved = useUnsavedLessons(here).flatMap(({ path, lesson }) => {
    const who = hasLessonData(lesson) && whoOf(lesson, records);
    return who ? { path, who, since: runningSince(lesson) } : [];
  });
  const first = unsaved.find(({ since }) => since !== null) ?? unsaved[0];
  // Above a lesson that the lock has left open, it would name other students.
  if (useEntitlement() === 'lapsed' || stage !== 'awake' || !first) return null;

  const { path, who, since } = first;
  const more = unsaved.length - 1;
  return (
    <>
      <Banner
        icon={since === null ? 'edit' : 'timer'}
        tone="accent"
        {...(more > 0 ? { onPress: () => setListing(true) } : { href: path })}
      >
        {since === null ? `Not saved yet: ${who}` : `Timing ${who} · `}
        {since !== null && <Elapsed since={since} />}
        {more > 0 && ` · ${more} more`}
      </Banner>
      {isListing && (
        <Dialog flush title="Not saved yet" onClose={() => setListing(false)}>
          {unsaved.map((each) => (
            <ListRow
              key={each.path}
              opens
              icon={each.since === null ? 'edit' : 'timer'}
              title={each.who}
              trailing={
                each.since === null ? undefined : (
                  <Text color="accent">
                    <Elapsed since={each.since} />
                  </Text>
                )
              }
              onPress={() => {
                setListing(false);
                router.push(each.path);
              }}
            />
          ))}
        </Dialog>
      )}
    </>
  );
}

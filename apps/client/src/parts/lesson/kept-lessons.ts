import type { Lesson } from '@iep/domain';
import { useMemo, useSyncExternalStore } from 'react';
import { useDrafts } from '@/data';
import { paths } from '../paths';
import { steadyReader } from './steady-reader';
import type { LessonStore } from './useLesson';

const NEW_LESSON = 'lesson:';

/** A new lesson is kept under the address of the screen that records it. */
export const newLessonKey = (path: string): string => NEW_LESSON + path;

/** The address that a lesson on this screen would be kept under. Picked students are part of theirs. */
export function lessonPathAt(pathname: string, { students }: { students?: string | string[] }): string {
  const picked = paths.recordTogether([students ?? []].flat());
  return picked.startsWith(`${pathname}?`) ? picked : pathname;
}

export function useLessonStore(key: string): LessonStore {
  const drafts = useDrafts();
  return useMemo(
    () => ({
      get: () => drafts.get<Lesson>(key),
      set: (lesson) => (lesson ? drafts.setLesson(key, lesson) : drafts.remove(key)),
      subscribe: drafts.subscribe,
    }),
    [drafts, key],
  );
}

export const unsavedLessons = (drafts: ReturnType<typeof useDrafts>) =>
  drafts
    .keys()
    .sort()
    .flatMap((key) => {
      const lesson = key.startsWith(NEW_LESSON) && drafts.get<Lesson>(key);
      return lesson ? { path: key.slice(NEW_LESSON.length), lesson } : [];
    });

/** The lessons that were started and not saved, apart from the one at `openPath`, whose taps must redraw nothing else. */
export function useUnsavedLessons(openPath: string): { path: string; lesson: Lesson }[] {
  const drafts = useDrafts();
  const read = useMemo(
    () =>
      steadyReader(
        () => unsavedLessons(drafts).filter(({ path }) => path !== openPath),
        (last, next) =>
          last.length === next.length && last.every(({ lesson }, at) => lesson === next[at]?.lesson),
      ),
    [drafts, openPath],
  );
  return useSyncExternalStore(drafts.subscribe, read);
}

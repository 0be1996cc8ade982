import type { Lesson } from '@iep/domain';
import { useMemo, useSyncExternalStore } from 'react';
import { useDrafts } from '@/data';
import type { LessonStore } from './useLesson';

const NEW_LESSON = 'lesson:';

/** A new lesson is kept under the address of the screen that records it. */
export const newLessonKey = (path: string): string => NEW_LESSON + path;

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

/** The lessons that were started and not saved, apart from the one at `openPath`, whose taps must redraw nothing else. */
export function useUnsavedLessons(openPath: string): { path: string; lesson: Lesson }[] {
  const drafts = useDrafts();
  const read = () =>
    drafts
      .keys()
      .sort()
      .flatMap((key) => {
        const lesson =
          key.startsWith(NEW_LESSON) && key !== newLessonKey(openPath) && drafts.get<Lesson>(key);
        return lesson ? { path: key.slice(NEW_LESSON.length), lesson } : [];
      });
  // As text, which is the same value for as long as nothing changes.
  return JSON.parse(useSyncExternalStore(drafts.subscribe, () => JSON.stringify(read())));
}

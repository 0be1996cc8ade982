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

/** The addresses of the lessons that were started and not saved. */
export function useUnsavedLessonPaths(): string[] {
  const drafts = useDrafts();
  const listed = () =>
    drafts
      .keys()
      .filter((key) => key.startsWith(NEW_LESSON))
      .sort()
      .join('');
  return useSyncExternalStore(drafts.subscribe, listed).split(NEW_LESSON).slice(1);
}

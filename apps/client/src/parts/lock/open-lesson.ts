import { useFocusEffect, useIsFocused } from 'expo-router';
import { createContext, useCallback, useEffect } from 'react';
import { useLockStatus, useScreenLock } from '@/data';

/** Tells the lock screen that it appears because a lesson was saved, since it covers the toast. */
export const LessonSavedContext = createContext(() => {});

/** Keeps the lock off a lesson from its first tap until it is left. */
export function useOpenLesson(path: string, hasBegun: boolean) {
  const { setLessonOpen } = useScreenLock();
  const { stage, openLessons } = useLockStatus();
  const isNew = useIsFocused() && hasBegun && stage === 'awake' && !openLessons.includes(path);
  useEffect(() => {
    if (isNew) void setLessonOpen(path, true);
  }, [isNew, path, setLessonOpen]);
  useFocusEffect(useCallback(() => () => void setLessonOpen(path, false), [path, setLessonOpen]));
}

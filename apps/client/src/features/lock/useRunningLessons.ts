import { isRunning } from '@iep/sync';
import { useCallback, useSyncExternalStore } from 'react';
import { useDrafts, useLockStatus } from '@/data';
import { unsavedLessons } from '@/parts/lesson/kept-lessons';

/** How soon a timer that has passed its limit is noticed. */
const RECOUNT_EVERY = 10_000;

/** The addresses of the lessons that the lock is leaving open. None while there is no lock to get past. */
export function useRunningLessons(): string[] {
  const drafts = useDrafts();
  const { stage, openLessons } = useLockStatus();
  const isIdle = stage === 'idle';
  const subscribe = useCallback(
    (notify: () => void) => {
      if (!isIdle) return () => {};
      const [stop, interval] = [drafts.subscribe(notify), setInterval(notify, RECOUNT_EVERY)];
      return () => {
        stop();
        clearInterval(interval);
      };
    },
    [drafts, isIdle],
  );
  const read = () =>
    (isIdle ? unsavedLessons(drafts) : [])
      .filter(({ path, lesson }) => isRunning(lesson, openLessons.includes(path), Date.now()))
      .map(({ path }) => path);
  // As text, which is the same value for as long as nothing changes.
  return JSON.parse(useSyncExternalStore(subscribe, () => JSON.stringify(read())));
}

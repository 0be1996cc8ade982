import {
  afterTap,
  afterTyping,
  afterUndo,
  hasLessonData,
  haveSameOutline,
  partAt,
  type Lesson,
  type LessonProblem,
  type Place,
} from '@iep/domain';
import {
  useCallback,
  useEffect,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
  useSyncExternalStore,
} from 'react';
import { today, useToday } from '../useToday';
import { steadyReader } from './steady-reader';

/** Where a lesson is kept between taps. */
export interface LessonStore {
  get(): Lesson | undefined;
  /** Undefined removes it. */
  set(lesson: Lesson | undefined): void;
  subscribe(notify: () => void): () => void;
}

export interface LessonOptions {
  store: LessonStore;
  /** The lesson before its first tap, with fresh ids. */
  blank: (today: string) => Lesson;
  /** Brings a kept lesson up to date, or drops it. */
  resume?: (kept: Lesson) => Lesson | undefined;
  /** Whether it outlasts its screen. By default, if anything was recorded in it. */
  isWorthKeeping?: (lesson: Lesson) => boolean;
  /** A tap on a score then redraws only what shows scores, which must read them with `useScores`. */
  drawsScoresApart?: boolean;
}

type Change = (place: Place, patchOf: (part: never) => object) => void;

export interface LessonEditor {
  /** Read at the moment of a tap, since several can land between two draws. */
  current(): Lesson;
  /** Undefined discards it. */
  replace(lesson: Lesson | undefined): void;
  tap: Change;
  type: Change;
  undo(): void;
  store: LessonStore;
}

/** A lesson that holds nothing must not carry yesterday's date into today. */
function resumed(kept: Lesson | undefined, day: string, { resume }: LessonOptions): Lesson | undefined {
  if (!kept || (kept.openedOn !== day && !hasLessonData(kept))) return undefined;
  return resume ? resume(kept) : kept;
}

export type LessonState = ReturnType<typeof useLesson>;

/** The stored lesson is the only copy, so every screen and tab that shows it agrees, and a restart loses no tap. */
export function useLesson(options: LessonOptions) {
  const { store, blank, drawsScoresApart = false } = options;
  const day = useToday();
  const read = useMemo(
    () =>
      steadyReader(
        store.get,
        (last, next) => drawsScoresApart && !!last && !!next && haveSameOutline(last, next),
      ),
    [store, drawsScoresApart],
  );
  const kept = resumed(useSyncExternalStore(store.subscribe, read), day, options);
  const [problem, setProblem] = useState<LessonProblem | null>(null);
  const [restored] = useState(() => (kept && hasLessonData(kept) ? kept.sessionId : null));
  const latest = useRef(options);
  useLayoutEffect(() => {
    latest.current = options;
  });

  const current = useCallback(
    () => resumed(latest.current.store.get(), today(), latest.current) ?? latest.current.blank(today()),
    [],
  );
  const editor = useMemo((): LessonEditor => {
    function replace(lesson: Lesson | undefined) {
      store.set(lesson && { ...lesson, startedAt: lesson.startedAt ?? new Date().toISOString() });
      setProblem(null);
    }
    const changing =
      (apply: typeof afterTap): Change =>
      (place, patchOf) => {
        const lesson = current();
        const part = partAt(lesson, place);
        if (part) replace(apply(lesson, place, patchOf(part as never)));
      };
    const undo = () => replace(afterUndo(current()));
    return { current, replace, tap: changing(afterTap), type: changing(afterTyping), undo, store };
  }, [store, current]);

  // A goal that was chosen and then left must not greet the next visit.
  useEffect(
    () => () => {
      const left = store.get();
      if (left && !(latest.current.isWorthKeeping ?? hasLessonData)(left)) store.set(undefined);
    },
    [store],
  );

  const lesson = kept ?? blank(day);
  return { lesson, editor, problem, setProblem, isRestored: restored === lesson.sessionId };
}

import { isSamePlace, type Attendee, type LessonProblem, type Place } from '@iep/domain';
import {
  createContext,
  use,
  useEffect,
  useId,
  useMemo,
  useRef,
  useSyncExternalStore,
  type ReactNode,
} from 'react';
import { CardContext } from './card';
import { steadyReader } from './steady-reader';
import type { LessonEditor, LessonState } from './useLesson';

const EditorContext = createContext<LessonEditor | null>(null);
const ProblemContext = createContext<LessonProblem | null>(null);

export const LessonProvider = ({ state, children }: { state: LessonState; children: ReactNode }) => (
  <EditorContext value={state.editor}>
    <ProblemContext value={state.problem}>{children}</ProblemContext>
  </EditorContext>
);

const neverChanges = () => () => undefined;

/**
 * The attendee of that session with the latest scores, on a screen that `drawsScoresApart`.
 * With `looksAlike`, only with those that change what the caller shows.
 */
export function useScores(
  sessionId: string,
  attendee: Attendee,
  looksAlike?: (last: Attendee, next: Attendee) => boolean,
): Attendee {
  const store = use(EditorContext)?.store;
  const { studentId, iepId } = attendee;
  const read = useMemo(
    () =>
      steadyReader(
        () => {
          const lesson = store?.get();
          if (lesson?.sessionId !== sessionId) return undefined;
          return lesson.attendees.find((each) => each.studentId === studentId && each.iepId === iepId);
        },
        (last, next) => Boolean(last && next && looksAlike?.(last, next)),
      ),
    [store, sessionId, studentId, iepId, looksAlike],
  );
  return useSyncExternalStore(store?.subscribe ?? neverChanges, read) ?? attendee;
}

type Patch<Part> = Partial<Part> | ((part: Part) => Partial<Part>);

/** Changes the lesson, an attendee or a tally. Undo takes back a `tap`, and leaves what is typed alone. */
export function useEditing<Part>(place: Place) {
  const editor = use(EditorContext);
  const card = use(CardContext);
  const patchOf = (patch: Patch<Part>) => (part: Part) => (typeof patch === 'function' ? patch(part) : patch);
  return {
    tap(patch: Patch<Part>) {
      card?.noteTap();
      editor?.tap(place, patchOf(patch));
    },
    type: (patch: Patch<Part>) => editor?.type(place, patchOf(patch)),
  };
}

/** Why the save was refused, if one of these fields is at fault. The focus moves to whatever takes `focusRef`. */
export function useProblem(place: Place, ...fields: string[]) {
  const shown = use(ProblemContext);
  const problem = shown && isSamePlace(shown, place) && fields.includes(shown.field) ? shown : null;
  const control = useRef<{ focus?(): void } | null>(null);
  useEffect(() => {
    if (problem) control.current?.focus?.();
  }, [problem]);
  return {
    error: problem?.message,
    messageId: useId(),
    focusRef(handle: unknown) {
      control.current = handle as typeof control.current;
    },
  };
}

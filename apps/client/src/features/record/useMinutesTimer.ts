import { formatElapsed, timedMinutes } from '@iep/domain';
import { useTimer } from '@/parts/timers';
import { step, type EntryFormApi } from './entry-values';

export type MinutesTimer = ReturnType<typeof useMinutesTimer>;

/** The student's timer, tied to the form's minutes. */
export function useMinutesTimer(studentId: string, form: EntryFormApi, ask: (question: string) => void) {
  const { startedAt, start, clear } = useTimer(studentId);

  /** Adds the time to the minutes. False if the person has to say how long the session really was. */
  function stop(): boolean {
    if (startedAt === undefined) return true;
    const now = Date.now();
    const minutes = timedMinutes(startedAt, now);
    if (minutes === null) {
      const cause =
        now < startedAt
          ? 'The clock changed while the timer ran'
          : `The timer ran for ${formatElapsed(now - startedAt)}`;
      ask(`${cause}. How many minutes was the session?`);
    } else {
      step(form, 'sdiMinutes', minutes);
    }
    clear();
    return minutes !== null;
  }

  return { startedAt, start, stop };
}

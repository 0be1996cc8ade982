import { formatElapsed, timedMinutes } from '@iep/domain';
import { useTimer } from '@/parts/timers';
import { step, type EntryFormApi } from './entry-values';

export type MinutesTimer = ReturnType<typeof useMinutesTimer>;

/** The IEP's timer, tied to the form's minutes. */
export function useMinutesTimer(iepId: string, form: EntryFormApi) {
  const timer = useTimer(iepId);

  function start() {
    timer.start();
    form.setValue('isTimed', true);
  }

  /** Adds the time to the minutes, or asks how long the session really was. */
  function stop() {
    const startedAt = timer.take();
    if (startedAt === undefined) return;
    const now = Date.now();
    const minutes = timedMinutes(startedAt, now);
    if (minutes === null) {
      const cause =
        now < startedAt
          ? 'The clock changed while the timer ran'
          : `The timer ran for ${formatElapsed(now - startedAt)}`;
      form.setValue('minutesQuestion', `${cause}. How many minutes was the session?`);
    } else {
      step(form, 'sdiMinutes', minutes);
    }
    form.setValue('isTimed', false);
  }

  return { startedAt: timer.startedAt, start, stop };
}

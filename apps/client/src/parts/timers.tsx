import { formatElapsed } from '@iep/domain';
import { useEffect, useState } from 'react';
import { useDraft, useDrafts } from '@/data';

/** The instant at which each running timer was started, by the id of its IEP. */
type Timers = Partial<Record<string, number>>;

const TIMERS_KEY = 'timers';

export const useTimers = (): Timers => useDraft<Timers>(TIMERS_KEY) ?? {};

export function useTimer(iepId: string) {
  const drafts = useDrafts();
  const setStart = (startedAt?: number) =>
    drafts.set(TIMERS_KEY, { ...drafts.get<Timers>(TIMERS_KEY), [iepId]: startedAt });
  return {
    startedAt: useTimers()[iepId],
    start: () => setStart(Date.now()),

    /** Stops it and gives its start, once: a second tap gets nothing. */
    take() {
      const startedAt = drafts.get<Timers>(TIMERS_KEY)?.[iepId];
      if (startedAt !== undefined) setStart(undefined);
      return startedAt;
    },
  };
}

/** Ticks by itself, so that the screen around it does not redraw every second. */
export function Elapsed({ since }: { since: number }) {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const interval = setInterval(() => setNow(Date.now()), 500);
    return () => clearInterval(interval);
  }, []);
  return formatElapsed(now - since);
}

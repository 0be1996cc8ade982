import { formatElapsed } from '@iep/domain';
import { useEffect, useState } from 'react';
import { useDraft, useDrafts } from '@/data';

/** The instant at which each student's running timer was started. */
type Timers = Partial<Record<string, number>>;

const TIMERS_KEY = 'timers';

export const useTimers = (): Timers => useDraft<Timers>(TIMERS_KEY) ?? {};

export function useTimer(studentId: string) {
  const drafts = useDrafts();
  const setStart = (startedAt?: number) =>
    drafts.set(TIMERS_KEY, { ...drafts.get<Timers>(TIMERS_KEY), [studentId]: startedAt });
  return {
    startedAt: useTimers()[studentId],
    start: () => setStart(Date.now()),
    clear: () => setStart(undefined),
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

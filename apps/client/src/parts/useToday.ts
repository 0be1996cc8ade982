import { localDateOf, type CalendarDate } from '@iep/domain';
import { useSyncExternalStore } from 'react';

export const today = (): CalendarDate => localDateOf(new Date());

export function everyMinute(notify: () => void) {
  const interval = setInterval(notify, 60_000);
  return () => clearInterval(interval);
}

/** Today on this device, kept true on a screen that is left open overnight. */
export const useToday = (): CalendarDate => useSyncExternalStore(everyMinute, today);

import { useEffect } from 'react';
import { useAccount, useCaseload } from '@/data';
import { useToday } from '@/parts/useToday';

/** Lets the first screen be drawn, and a save be sent and fetched again. */
const PAUSE = 200;

/** Its code is loaded late, since the website's first screen needs none of it. */
export function FiguresAhead() {
  const { records } = useCaseload();
  const userId = useAccount().id;
  const today = useToday();
  useEffect(() => {
    if (records.length === 0) return undefined;
    let isWanted = true;
    let stop: (() => void) | undefined;
    const timeout = setTimeout(async () => {
      // Without it, each screen works out its own figures.
      const ahead = await import('./figures-ahead').catch(() => null);
      if (isWanted) stop = ahead?.workAhead(records, userId, today);
    }, PAUSE);
    return () => {
      isWanted = false;
      clearTimeout(timeout);
      stop?.();
    };
  }, [records, userId, today]);
  return null;
}

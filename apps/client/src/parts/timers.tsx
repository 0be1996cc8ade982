import { formatElapsed } from '@iep/domain';
import { useEffect, useState } from 'react';

/** The time, a few times a second. Use it in a small component, so that the screen around does not redraw. */
export function useNow(ticking = true): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    if (!ticking) return undefined;
    const interval = setInterval(() => setNow(Date.now()), 250);
    return () => clearInterval(interval);
  }, [ticking]);
  return now;
}

export const Elapsed = ({ since }: { since: number }) => formatElapsed(useNow() - since);

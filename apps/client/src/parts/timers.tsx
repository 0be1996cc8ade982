import { formatElapsed } from '@iep/domain';
import { useEffect, useState } from 'react';

/** The time, a few times a second. Use it in a small component, so that the screen around does not redraw. */
export function useNow(): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const interval = setInterval(() => setNow(Date.now()), 250);
    return () => clearInterval(interval);
  }, []);
  return now;
}

export const Elapsed = ({ since }: { since: number }) => formatElapsed(useNow() - since);

import { useEffect, useState } from 'react';
import { messageOf } from '@/ui/Toast';

type Outcome<Made> = { made: Made } | { problem: string };

/**
 * Makes a document again whenever `make` changes, after a pause. The last one is returned meanwhile, and
 * `isCurrent` tells the two apart.
 */
export function usePrepared<Made>(make: () => Promise<Made>, pause = 0) {
  const [last, setLast] = useState<{ make: typeof make; outcome: Outcome<Made> } | null>(null);
  useEffect(() => {
    let wanted = true;
    const timeout = setTimeout(async () => {
      const outcome = await make().then(
        (made) => ({ made }),
        (error: unknown) => ({ problem: messageOf(error) }),
      );
      if (wanted) setLast({ make, outcome });
    }, pause);
    return () => {
      wanted = false;
      clearTimeout(timeout);
    };
  }, [make, pause]);
  return { outcome: last?.outcome, isCurrent: last?.make === make };
}

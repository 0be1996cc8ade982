import { useEffect, useState } from 'react';
import { messageOf } from '@/ui/Toast';

/** Makes a document again whenever `make` changes, after a pause. The last one is returned meanwhile. */
export function usePrepared<Made>(make: () => Promise<Made>, pause = 0) {
  const [outcome, setOutcome] = useState<{ made: Made } | { problem: string } | null>(null);
  useEffect(() => {
    let wanted = true;
    const timeout = setTimeout(async () => {
      const next = await make().then(
        (made) => ({ made }),
        (error: unknown) => ({ problem: messageOf(error) }),
      );
      if (wanted) setOutcome(next);
    }, pause);
    return () => {
      wanted = false;
      clearTimeout(timeout);
    };
  }, [make, pause]);
  return outcome;
}

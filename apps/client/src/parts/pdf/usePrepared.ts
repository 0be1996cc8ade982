import { useEffect, useRef, useState } from 'react';
import { prepareViewer } from '@/ui/pdf/PdfPages';
import { messageOf } from '@/ui/Toast';

/** Makes a document again whenever `make` changes, after a pause. The last one is returned meanwhile. */
export function usePrepared<Made>(make: () => Promise<Made>, { first, later } = { first: 0, later: 0 }) {
  const [outcome, setOutcome] = useState<{ made: Made } | { problem: string } | null>(null);
  const isFirst = useRef(true);
  useEffect(() => {
    let wanted = true;
    const timeout = setTimeout(
      async () => {
        prepareViewer();
        const next = await make().then(
          (made) => ({ made }),
          (error: unknown) => ({ problem: messageOf(error) }),
        );
        if (!wanted) return;
        isFirst.current = false;
        setOutcome(next);
      },
      isFirst.current ? first : later,
    );
    return () => {
      wanted = false;
      clearTimeout(timeout);
    };
  }, [make, first, later]);
  return outcome;
}

import { useRef, useState } from 'react';
import { ApiError } from '@/data';
import { messageOf } from '@/ui/Toast';

export interface Failure {
  message: string;
  /** The server's reason, if it gave one. */
  code?: ApiError['code'];
}

export const failureOf = (error: unknown): Failure => ({
  message: messageOf(error),
  code: error instanceof ApiError ? error.code : undefined,
});

export type Task = ReturnType<typeof useTask>;

/** Work that a button starts: it runs once at a time, and its failure is kept to be shown. */
export function useTask(work: () => Promise<unknown>) {
  const [failure, setFailure] = useState<Failure | null>(null);
  const [busy, setBusy] = useState(false);
  // State is too slow to stop the second tap of a double tap.
  const running = useRef(false);

  async function submit() {
    if (running.current) return;
    running.current = true;
    setBusy(true);
    setFailure(null);
    await work().catch((error: unknown) => setFailure(failureOf(error)));
    running.current = false;
    setBusy(false);
  }

  return { submit, busy, failure, setFailure };
}

import { useEffect, useRef, useState } from 'react';
import { messageOf } from '@/ui/Toast';

export interface BatchControls {
  signal: AbortSignal;
  onProgress: (done: number) => void;
}

type Batch<Result> = { done: number; stopping: boolean } | { result: Result } | { problem: string };

/** Long work over many students. It stops at the next student when it is canceled or its dialog closes. */
export function useBatch<Result>(work: (controls: BatchControls) => Promise<Result>) {
  const [batch, setBatch] = useState<Batch<Result> | null>(null);
  const running = useRef<AbortController>(null);
  useEffect(() => () => running.current?.abort(), []);

  async function start() {
    if (running.current) return;
    const { signal } = (running.current = new AbortController());
    const onProgress = (done: number) => setBatch({ done, stopping: signal.aborted });
    onProgress(0);
    setBatch(
      await work({ signal, onProgress }).then(
        (result) => ({ result }),
        (error: unknown) => ({ problem: messageOf(error) }),
      ),
    );
    running.current = null;
  }

  function cancel() {
    running.current?.abort();
    setBatch((last) => (last && 'done' in last ? { ...last, stopping: true } : last));
  }

  return { batch, start, cancel };
}

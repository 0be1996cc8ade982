/** Runs `work` one at a time. Calls made during a run share the next one, which starts after them all. */
export function coalesce(work: () => Promise<void>): () => Promise<void> {
  let last: Promise<void> = Promise.resolve();
  let next: Promise<void> | null = null;
  const run = () => {
    next = null;
    return work();
  };
  return () => (next ??= last = last.then(run, run));
}

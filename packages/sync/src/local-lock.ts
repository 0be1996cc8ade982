import type { Lock } from './device';

/** A lock for one process, which is all that a phone has. */
export function createLocalLock(): Lock {
  const lines = new Map<string, Promise<unknown>>();
  return (name, work) => {
    const turn = (lines.get(name) ?? Promise.resolve()).then(work);
    lines.set(
      name,
      turn.catch(() => undefined),
    );
    return turn;
  };
}

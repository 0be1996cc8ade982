import type { Call } from './routes';

/** A wrong header must not hold entries back for long. */
const LONGEST_WAIT = 3_600_000;

const keyOf = ({ method, path }: Call<unknown>) => `${method} ${path}`;

/** The calls that the server asked not to be sent again yet. Others go on, so a full disk still allows reading. */
export function createWaits(now: () => number) {
  const waits = new Map<string, { since: number; length: number; error: unknown }>();
  return {
    /** `retryAfter` is the header, in seconds. */
    begin(call: Call<unknown>, retryAfter: string | null, error: unknown) {
      const length = Math.min(Number(retryAfter) * 1000, LONGEST_WAIT);
      waits.set(keyOf(call), { since: now(), length, error });
    },
    of(call: Call<unknown>) {
      const wait = waits.get(keyOf(call));
      if (!wait) return undefined;
      const passed = now() - wait.since;
      // A clock that was set back ends the wait.
      return passed >= 0 && passed < wait.length
        ? { left: wait.length - passed, error: wait.error }
        : undefined;
    },
    end: (call: Call<unknown>) => void waits.delete(keyOf(call)),
    clear: () => waits.clear(),
  };
}

import { rateLimited } from './rate-limited';

/** An open app makes about 25 requests in the window, and a first sync or a long queue some thousands. */
export const REQUEST_LIMIT = 20_000;
const WINDOW_MS = 5 * 60_000;
/** About 8 MB. Starting afresh at this size is no way around the limit, since each key costs a request. */
const MOST_KEYS = 50_000;

function tally(most: number) {
  const windows = new Map<string, { used: number; endsAt: number }>();
  return {
    has: (key: string) => windows.has(key),
    /** Counts one request. Returns the seconds to wait, which are 0 within the limit. */
    count(key: string): number {
      const now = performance.now();
      const window = windows.get(key);
      if (window && window.endsAt > now)
        return ++window.used > most ? Math.ceil((window.endsAt - now) / 1000) : 0;
      if (windows.size >= MOST_KEYS) windows.clear();
      windows.set(key, { used: 1, endsAt: now + WINDOW_MS });
      return 0;
    },
  };
}

function refuseFor(seconds: number): void {
  if (seconds > 0) throw rateLimited('Too many requests.', seconds, 'minute');
}

export type RequestRate = ReturnType<typeof requestRate>;

/**
 * Allows `most` requests in five minutes, counted in this process. A session or link that the database has
 * accepted has its own count. The rest share their network address's, which never turns a real one away.
 */
export function requestRate(most: number, isGenuine: (hash: string) => Promise<boolean>) {
  const [proven, addresses] = [tally(most), tally(most)];

  function prove(hash: string): void {
    if (!proven.has(hash)) proven.count(hash);
  }

  async function verify(hash: string): Promise<boolean> {
    if (!proven.has(hash) && (await isGenuine(hash))) prove(hash);
    return proven.has(hash);
  }

  return {
    prove,
    verify,
    /** Throws, or returns a promise only where it must ask the database. */
    admit(hash: string, address: () => string): Promise<void> | void {
      if (proven.has(hash)) return refuseFor(proven.count(hash));
      const seconds = addresses.count(address());
      if (seconds > 0) return verify(hash).then((isReal) => refuseFor(isReal ? 0 : seconds));
    },
    /** Each public route is counted apart, so that a flood of one cannot stop a school from signing in. */
    admitVisitor: (route: string, address: string) => refuseFor(addresses.count(`${route} ${address}`)),
  };
}

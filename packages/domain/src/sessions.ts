import type { Entry } from './schemas/record';

/** Divides a session's minutes evenly, the first parts taking what is left over: 20 over three is 7, 7, 6. */
export const splitMinutes = (total: number, parts: number): number[] =>
  Array.from({ length: parts }, (_, index) => Math.floor(total / parts) + (index < total % parts ? 1 : 0));

/** One student's entries, gathered into the sessions that they were saved in, in the order given. */
export function sessionsOf(entries: Entry[]): [Entry, ...Entry[]][] {
  const sessions = new Map<string, [Entry, ...Entry[]]>();
  for (const entry of entries) {
    const session = sessions.get(entry.sessionId);
    if (session) session.push(entry);
    else sessions.set(entry.sessionId, [entry]);
  }
  return [...sessions.values()];
}

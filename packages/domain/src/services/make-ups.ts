import type { Entry } from '../schemas/record';

export interface MissedSession {
  entry: Entry;
  madeUp: number;
  /** The entries whose minutes went to it. */
  makeUps: Entry[];
}

export interface MakeUps {
  /** Oldest first. */
  missed: MissedSession[];
  /** How many of an entry's minutes went to a missed session, by entry id. */
  credits: ReadonlyMap<string, number>;
}

/**
 * Gives each make-up's minutes to the session that it names, until that is whole. Minutes past that, or for
 * a session that is gone or belongs to another service, are ordinary minutes on their own date.
 */
export function matchMakeUps(entries: Entry[]): MakeUps {
  const missed = new Map<string, MissedSession>();
  for (const entry of entries)
    if (entry.missedReason) missed.set(entry.id, { entry, madeUp: 0, makeUps: [] });
  const credits = new Map<string, number>();
  for (const entry of entries) {
    const session = entry.makesUpId === null ? undefined : missed.get(entry.makesUpId);
    if (!session || session.entry.serviceId !== entry.serviceId) continue;
    const credit = Math.min(entry.sdiMinutes, session.entry.missedMinutes - session.madeUp);
    if (credit === 0) continue;
    session.madeUp += credit;
    session.makeUps.push(entry);
    credits.set(entry.id, credit);
  }
  return { missed: [...missed.values()], credits };
}

/** The missed sessions of a service that still have minutes to make up, oldest first. */
export const sessionsToMakeUp = (entries: Entry[], serviceId: string): MissedSession[] =>
  matchMakeUps(entries).missed.filter(
    ({ entry, madeUp }) => entry.serviceId === serviceId && madeUp < entry.missedMinutes,
  );

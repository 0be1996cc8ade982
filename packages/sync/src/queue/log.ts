/** What the device holds about one entry until its own copy of the record shows every change. */
import { EntrySchema, type Entry } from '@iep/domain';
import * as v from 'valibot';
import type { ShelfKind } from '../store/shelf';

const Write = v.object({
  id: v.string(),
  /** Its place in the queue. */
  order: v.number(),
  action: v.picklist(['save', 'delete']),
  entry: EntrySchema,
});
export type Write = v.InferOutput<typeof Write>;

const EntryLog = v.object({
  /** Empty for an entry made by link, which is never told the student's id. */
  studentId: v.string(),
  /** Kept with the entry, since the student may be purged before it is dealt with. */
  labels: v.object({
    studentName: v.string(),
    goalTitle: v.nullable(v.string()),
    unit: v.nullable(v.string()),
  }),
  /** The last write that the server took, shown until a later refresh has landed. */
  acknowledged: v.nullable(Write),
  /** Oldest first. Never merged, since the first may have reached the server unacknowledged. */
  unsent: v.array(Write),
  /** Why the server refused the one write left in `unsent`. */
  refusal: v.nullable(v.object({ code: v.string(), reason: v.string() })),
});
export type EntryLog = v.InferOutput<typeof EntryLog>;

export type LogChanges = [entryId: string, log: EntryLog | null][];

/** A new format must still read the old ones: these items may be the only copy of an entry. */
export const ENTRY_LOGS: ShelfKind<EntryLog> = { prefix: 'entry/', format: 1, schema: EntryLog };

export const isCreation = ({ action, entry }: Write) => action === 'save' && entry.version === 1;

const withVersion = (write: Write, version: number): Write => ({
  ...write,
  entry: { ...write.entry, version },
});

export const isPending = (log: EntryLog) => log.refusal === null && log.unsent.length > 0;

/** The write that the screens show over the cached record, if any. */
export function shownWrite(log: EntryLog | undefined, cached: Entry | undefined): Write | undefined {
  if (log && isPending(log)) return log.unsent.at(-1);
  const write = log?.acknowledged ?? undefined;
  const isOvertaken = write?.action === 'save' && cached && cached.version >= write.entry.version;
  return isOvertaken ? undefined : write;
}

const unlessEmpty = (log: EntryLog) => (log.acknowledged || log.unsent.length > 0 ? log : null);

export const withoutUnsent = (log: EntryLog) => unlessEmpty({ ...log, unsent: [], refusal: null });

export const afterRefresh = (log: EntryLog) => unlessEmpty({ ...log, acknowledged: null });

export function afterAcknowledgment(log: EntryLog, sent: Write): EntryLog {
  const index = log.unsent.findIndex(({ id }) => id === sent.id);
  const acknowledged = log.unsent[index];
  return acknowledged ? { ...log, acknowledged, unsent: log.unsent.slice(index + 1), refusal: null } : log;
}

/**
 * A late copy of a refused request can still create the entry. The server then acknowledges the mended
 * version 1 unread, so it goes again as an edit, unless a later one is already waiting.
 */
export function afterUnread(log: EntryLog, sent: Write, newId: string): EntryLog {
  const next = afterAcknowledgment(log, sent);
  if (next === log || next.unsent.length > 0) return next;
  return { ...next, unsent: [withVersion({ ...sent, id: newId }, 2)] };
}

export function afterRefusal(log: EntryLog, sent: Write, refusal: EntryLog['refusal']): EntryLog | null {
  const [first, last] = [log.unsent[0], log.unsent.at(-1)];
  if (!last || first?.id !== sent.id) return log;
  if (last === first) return { ...log, refusal };
  // The refused write was not stored and those behind it were never sent, so the user's last word,
  // which may already mend the fault, takes its place.
  if (last.action === 'save') return { ...log, unsent: [withVersion(last, sent.entry.version)] };
  return isCreation(sent) ? withoutUnsent(log) : { ...log, unsent: [last] };
}

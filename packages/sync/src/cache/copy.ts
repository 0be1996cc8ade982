import { compareEntries, PlanSchema, type ChangesReply, type Entry, type StudentRecord } from '@iep/domain';
import * as v from 'valibot';
import { unreachable } from '../api/error';
import type { ShelfKind } from '../store/shelf';
import { PackedEntries, packEntries } from './packed-entries';

/** A student's record as of a cursor. They are stored as one item, so that they always agree. */
export interface Copy {
  cursor: string;
  record: StudentRecord;
}

export const COPIES: ShelfKind<Copy> = {
  prefix: 'record/',
  format: 1,
  schema: v.object({
    cursor: v.string(),
    record: v.object({ ...PlanSchema.entries, entries: PackedEntries }),
  }),
  pack: ({ cursor, record }) => ({ cursor, record: { ...record, entries: packEntries(record.entries) } }),
};

export function replaceEntries(entries: Entry[], changed: Entry[], deletedIds: string[]): Entry[] {
  if (changed.length === 0 && deletedIds.length === 0) return entries;
  const replaced = new Set([...deletedIds, ...changed.map(({ id }) => id)]);
  return [...entries.filter(({ id }) => !replaced.has(id)), ...changed].sort(compareEntries);
}

/** `held` must be the copy whose cursor the request carried. */
export function applyChanges(held: Copy | undefined, changes: ChangesReply | null): Copy {
  if (!changes && held) return held;
  const base = changes?.complete ? undefined : held?.record;
  const plan = changes?.plan ?? base;
  if (!changes || !plan || !(base || changes.complete)) throw unreachable();
  const entries = replaceEntries(base?.entries ?? [], changes.entries, changes.deletedEntryIds);
  return { cursor: changes.cursor, record: { ...plan, entries } };
}

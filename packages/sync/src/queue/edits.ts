/** What saving or deleting an entry does to the queue. */
import {
  entryContent,
  formatOutcome,
  goalTitle,
  inputOf,
  studentName,
  type Entry,
  type EntryInput,
  type StudentRecord,
} from '@iep/domain';
import { ApiError } from '../api/error';
import { isCreation, shownWrite, withoutUnsent, type EntryLog, type LogChanges, type Write } from './log';
import type { NewWrite } from './logbook';

export interface EditContext {
  userId: string;
  cachedRecord(studentId: string): StudentRecord | undefined;
  /** Whether any student's record holds the entry. */
  isCached(entryId: string): boolean;
  newId(): string;
  /** Whether the user has read the warning about replacing this version. If not, they are about to. */
  wasWarnedOf(entryId: string, version: number | 'deleted'): boolean;
  newWrite: NewWrite;
}

/** One entry as the device knows it. */
export interface Target {
  studentId: string;
  entryId: string;
  log: EntryLog | undefined;
}

function currentEntry(context: EditContext, { studentId, entryId, log }: Target): Entry | undefined {
  const cached = context.cachedRecord(studentId)?.entries.find(({ id }) => id === entryId);
  const write = shownWrite(log, cached);
  if (!write) return cached;
  return write.action === 'save' ? write.entry : undefined;
}

/** Queues a write behind the entry's pending ones, or in place of a refused one. */
function append(context: EditContext, { studentId, log }: Target, write: Write): LogChanges {
  const record = context.cachedRecord(studentId);
  const goal = record?.goals.find(({ id }) => id === write.entry.goalId);
  const labels = record
    ? {
        studentName: studentName(record.student),
        goalTitle: goal ? goalTitle(goal) : null,
        unit: goal?.unit ?? null,
      }
    : (log?.labels ?? { studentName: 'A student', goalTitle: null, unit: null });
  const unsent = [...(log && !log.refusal ? log.unsent : []), write];
  return [
    [write.entry.id, { studentId, labels, acknowledged: log?.acknowledged ?? null, unsent, refusal: null }],
  ];
}

function appendSave(context: EditContext, target: Target, input: EntryInput): LogChanges {
  const current = currentEntry(context, target);
  const entry: Entry = {
    id: target.entryId,
    authorId: context.userId,
    authorRole: current?.authorRole ?? context.cachedRecord(target.studentId)?.role ?? 'other',
    authorLabel: current?.authorLabel ?? null,
    linkId: current?.linkId ?? null,
    voidReason: current?.voidReason ?? null,
    ...input,
  };
  return append(context, target, context.newWrite('save', entry));
}

export const haveSameContent = (a: EntryInput, b: EntryInput) => entryContent(a) === entryContent(b);

/** The form may have been open since before the conflict, so the first save never goes over the other version. */
function confirmReplacing(
  context: EditContext,
  entryId: string,
  stored: Entry | undefined,
  unit: string | null,
) {
  if (context.wasWarnedOf(entryId, stored?.version ?? 'deleted')) return;
  const reads = stored && `${formatOutcome(stored, unit)}, ${stored.sdiMinutes} min`;
  throw new ApiError(
    'conflict',
    reads
      ? `This entry was changed on another device, where it reads: ${reads}. Save again to replace that with yours.`
      : 'This entry was deleted on another device. Save again to record it anew.',
  );
}

function replaceRefused(
  context: EditContext,
  target: Target,
  log: EntryLog,
  refused: Write,
  input: EntryInput,
) {
  const isConflict = log.refusal?.code === 'conflict';
  if (isCreation(refused) && !isConflict) return appendSave(context, target, { ...input, version: 1 });

  const original = { ...target, studentId: log.studentId };
  const stored = currentEntry(context, original);
  if (isConflict && !isCreation(refused) && context.cachedRecord(log.studentId))
    confirmReplacing(context, target.entryId, stored, log.labels.unit);
  if (target.studentId === log.studentId) {
    if (refused.action === 'save' && !isConflict)
      return appendSave(context, target, { ...input, version: refused.entry.version });
    if (stored) return appendSave(context, target, { ...input, version: stored.version + 1 });
  }
  // An id stays with its student and is never used again once deleted, so this becomes a new entry.
  const copy = { studentId: target.studentId, entryId: context.newId(), log: undefined };
  return [...appendSave(context, copy, { ...input, version: 1 }), ...removeIfHeld(context, original)];
}

export function planSave(
  context: EditContext,
  target: Target,
  input: EntryInput,
  beganWith?: string,
): LogChanges {
  const { log } = target;
  const last = log?.unsent.at(-1) ?? log?.acknowledged;
  if (log?.refusal && last) return replaceRefused(context, target, log, last, input);
  if (last?.action === 'delete') throw new ApiError('conflict', 'This entry was deleted. Record a new one.');

  const current = currentEntry(context, target);
  const isElsewhere = log
    ? log.studentId !== target.studentId
    : !current && input.version > 1 && context.isCached(target.entryId);
  if (isElsewhere) throw new ApiError('conflict', 'This entry was already saved for another student.');

  const sameVersion = log?.unsent.find(({ entry }) => entry.version === input.version)?.entry;
  if ([current, sameVersion].some((entry) => entry && haveSameContent(inputOf(entry), input))) return [];
  // Without the record, there is no telling whose change this edit would replace.
  if (!current && beganWith !== undefined && !context.cachedRecord(target.studentId))
    throw new ApiError('not_found', 'This student’s record is not on this device. Open it, then save again.');
  if (!current) return appendSave(context, target, input);
  // A form may have begun with a change that was since discarded, and must not pass over the one that won. Its
  // number is then ahead of the device's, or was given to that rival, and the server will refuse this one.
  const missedRival = beganWith !== undefined && beganWith !== entryContent(inputOf(current));
  const highest = current.version + (missedRival ? 0 : 1);
  // The server acknowledges a repeated version 1 unread, so a changed one must travel as an edit.
  const version = Math.max(2, Math.min(input.version, highest));
  return appendSave(context, target, { ...input, version });
}

function removeIfHeld(context: EditContext, target: Target): LogChanges {
  const { entryId, log } = target;
  const current = currentEntry(context, target);
  if (current) return append(context, target, context.newWrite('delete', current));
  return log?.refusal ? [[entryId, withoutUnsent(log)]] : [];
}

export function planDelete(context: EditContext, target: Target): LogChanges {
  const { studentId, log } = target;
  const needsRecord = !log || (log.refusal && !log.unsent.some(isCreation));
  // Without the record, an entry that the server holds would seem to be gone already.
  if (needsRecord && !context.cachedRecord(studentId))
    throw new ApiError('not_found', 'You no longer have access');
  return removeIfHeld(context, target);
}

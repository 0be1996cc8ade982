import type { StudentRecord } from '@iep/domain';
import { replaceEntries, type Copy } from '../cache/copy';
import { haveSameItems } from '../reuse';
import { isPending, shownWrite, type EntryLog, type Write } from './log';

interface Ready {
  status: 'ready';
  record: StudentRecord;
}

const lastWrite = (log: EntryLog) => (isPending(log) ? log.unsent.at(-1) : log.acknowledged);

function withWrites(record: StudentRecord, logs: EntryLog[]): StudentRecord {
  if (logs.length === 0) return record;
  const cached = new Map(record.entries.map((entry) => [entry.id, entry]));
  const writes = logs.flatMap((log) => shownWrite(log, cached.get(lastWrite(log)?.entry.id ?? '')) ?? []);
  if (writes.length === 0) return record;
  const entriesTo = (action: Write['action']) =>
    writes.filter((write) => write.action === action).map(({ entry }) => entry);
  const deletedIds = entriesTo('delete').map(({ id }) => id);
  return { ...record, entries: replaceEntries(record.entries, entriesTo('save'), deletedIds) };
}

/** Lays queued writes over the cached records, redoing only the students whose record or writes changed. */
export function createOverlay() {
  const results = new WeakMap<StudentRecord, { logs: EntryLog[]; ready: Ready }>();

  return (copies: ReadonlyMap<string, Copy>, allLogs: Iterable<EntryLog>): Map<string, Ready> => {
    const logsByStudent = new Map<string, EntryLog[]>();
    for (const log of allLogs) {
      if (!lastWrite(log)) continue;
      const logs = logsByStudent.get(log.studentId) ?? [];
      logs.push(log);
      logsByStudent.set(log.studentId, logs);
    }
    const shown = new Map<string, Ready>();
    for (const [studentId, { record }] of copies) {
      const logs = logsByStudent.get(studentId) ?? [];
      let result = results.get(record);
      if (!result || !haveSameItems(result.logs, logs)) {
        result = { logs, ready: { status: 'ready', record: withWrites(record, logs) } };
        results.set(record, result);
      }
      shown.set(studentId, result.ready);
    }
    return shown;
  };
}

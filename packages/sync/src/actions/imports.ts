import { countOf, type ImportInput, type UndoneReply } from '@iep/domain';
import type { Send } from '../api/api';
import { ApiError, hasCode } from '../api/error';
import { routes } from '../api/routes';
import type { Cache } from '../cache/cache';
import { unlessGone, type Online } from './online';

interface Watcher {
  onProgress?(done: number, total: number): void;
}

const LONGEST_LABEL = 120;

/** A label that is too long, or holds a control character, should not fail an import. */
const labelOf = (name: string) => [...name.replace(/[\p{Cc}\p{Cs}]/gu, ' ')].slice(0, LONGEST_LABEL).join('');

function whatStayed({ name, keptStudent, keptGoals, keptEntries, keptOthers }: UndoneReply): string[] {
  const why = 'changed, used or archived since the import';
  return [
    keptStudent && `${name} stays, because the record has been changed, shared or added to since the import.`,
    keptGoals > 0 && `For ${name}, kept ${countOf(keptGoals, 'goal')} ${why}.`,
    keptEntries > 0 &&
      `For ${name}, kept ${countOf(keptEntries, 'entry', 'entries')} edited, voided or archived since the import.`,
    keptOthers > 0 && `For ${name}, kept ${countOf(keptOthers, 'other part')} of the record ${why}.`,
  ].filter((sentence) => sentence !== false);
}

export function importActions(
  { show, sendEntries }: Online,
  send: Send,
  cache: Cache,
  showTrialStart: () => Promise<unknown>,
) {
  const listImports = async () => (await send(routes.imports())).imports;
  return {
    /** Goes on after a student fails. `signal` stops it between students, and those not tried have no result. */
    async importStudents(
      importId: string,
      label: string,
      plans: { studentId: string; input: ImportInput }[],
      { onProgress, signal }: Watcher & { signal?: { aborted: boolean } } = {},
    ) {
      const results: { studentId: string; error: string | null; addedEntries: number }[] = [];
      const seenStudentIds = [...cache.studentIds()];
      // What would fail every other student too, each after its own wait.
      let obstacle: ApiError | undefined;
      // Each student's copy comes down while the next student goes up.
      let showing: Promise<unknown> | undefined;
      for (const { studentId, input } of plans) {
        if (signal?.aborted) break;
        try {
          if (obstacle) throw obstacle;
          const request = {
            ...input,
            label: labelOf(label),
            seenStudentIds: input.student ? seenStudentIds : [],
          };
          const { id, addedEntries } = await send(routes.importStudent(importId, studentId, request));
          seenStudentIds.push(id);
          results.push({ studentId: id, error: null, addedEntries });
          await showing;
          showing = show([id]);
        } catch (error) {
          if (!(error instanceof ApiError)) throw error;
          // The student may have been saved all the same, and a namesake must not be taken for them.
          seenStudentIds.push(studentId);
          results.push({ studentId, error: error.message, addedEntries: 0 });
          if (hasCode(error, 'unreachable', 'signed_out', 'lapsed', 'rate_limited')) obstacle = error;
          else if (!input.student) await show([studentId]);
        }
        onProgress?.(results.length, plans.length);
      }
      await showing;
      await showTrialStart();
      return results;
    },

    listImports,

    /** If it fails part way, calling it again does the rest. */
    async undoImport(importId: string, { onProgress }: Watcher = {}) {
      const studentIds = (await listImports()).find(({ id }) => id === importId)?.studentIds ?? [];
      const kept: string[] = [];
      for (const [index, studentId] of studentIds.entries()) {
        // The server keeps what has been recorded on, so it must know of it.
        await sendEntries(studentId);
        const reply = await send(routes.undoImport(importId, studentId)).catch(unlessGone);
        if (reply) kept.push(...whatStayed(reply));
        await show([studentId]);
        onProgress?.(index + 1, studentIds.length);
      }
      return { kept };
    },
  };
}

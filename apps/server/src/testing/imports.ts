import { randomUUID } from 'node:crypto';
import type { StudentRecord } from '@iep/domain';
import { interpret, openSheets } from '@iep/sheets';
import { planImport } from '@iep/sheets/merge';
import { expect } from 'vitest';
import type { Person } from './api-client';

export async function studentsIn(text: string) {
  const { records, problems, questions } = interpret(
    await openSheets(text),
    {},
    { now: new Date(), newId: randomUUID },
  );
  expect([...problems, ...questions]).toEqual([]);
  return records;
}

/** Sam's scores, each row as `goal,date,score`. */
export const sheetOf = async (...rows: string[]) =>
  (
    await studentsIn(['Student,Goal,Date,Score', ...rows.map((row) => `Sam K.,${row}`)].join('\n'))
  )[0] as StudentRecord;

export async function recordOf(person: Person, studentId: string): Promise<StudentRecord> {
  const { plan, entries } = (await person.get(`/students/${studentId}/changes`)).body;
  return { ...plan, entries };
}

/** Planned against the student as they are now, and not yet sent. */
export async function anImport(person: Person, found: StudentRecord, studentId?: string) {
  const plan = planImport(found, studentId ? await recordOf(person, studentId) : null, randomUUID);
  const path = `/imports/${randomUUID()}/students/${plan.studentId}`;
  return {
    ...plan,
    send: (changes: object = {}, by = person) =>
      by.put(path, { ...plan.input, label: 'Scores.csv', ...changes }),
    undo: async () => (await person.delete(path)).body,
    read: () => recordOf(person, plan.studentId),
  };
}

export async function imported(person: Person, found: StudentRecord, studentId?: string) {
  const planned = await anImport(person, found, studentId);
  const { body } = await planned.send();
  expect(body).toEqual({ id: planned.studentId, addedEntries: expect.any(Number) });
  return { ...planned, added: body.addedEntries as number };
}

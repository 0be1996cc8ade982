import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import type { Person } from './api-client';

export const instantDaysAgo = (days: number) => new Date(Date.now() - days * 86_400_000).toISOString();

/** Adds a student with one trials goal and one objective, and returns their ids and forms. */
export async function addStudent(owner: Person) {
  const [id, iepId, goalId, objectiveId] = [randomUUID(), randomUUID(), randomUUID(), randomUUID()];
  const path = `/students/${id}`;
  const form = {
    version: 1,
    firstName: 'Sam',
    lastInitial: 'K',
    grade: '3',
    note: 'Lives with his grandmother',
    iep: { id: iepId, startDate: '2024-09-01', endDate: '2025-08-31' },
  };
  const goalForm = {
    version: 1,
    iepId,
    text: 'Reads **20** words *aloud*',
    measure: 'trials',
    baseline: 40,
    target: 80,
    objectives: [{ id: objectiveId, text: 'Reads 10 words' }],
  };
  const goalPath = `${path}/goals/${goalId}`;
  expect((await owner.put(path, form)).outcome).toBe('200');
  expect((await owner.put(goalPath, goalForm)).outcome).toBe('200');

  /** 7 of 10 in 15 minutes, not yet sent. */
  function anEntry(fields: object = {}) {
    const entryId = randomUUID();
    const body = {
      version: 1,
      iepId,
      sessionId: randomUUID(),
      goalId,
      measure: 'trials',
      sessionDate: '2025-03-10',
      recordedAt: '2025-03-10T15:00:00.000Z',
      correct: 7,
      attempts: 10,
      value: 70,
      sdiMinutes: 15,
      ...fields,
    };
    const entryPath = `${path}/entries/${entryId}`;
    const send = async (author: Person, changes: object = {}) =>
      (await author.put(entryPath, { ...body, ...changes })).outcome;
    return { id: entryId, path: entryPath, body, send };
  }

  return {
    ...{ id, iepId, goalId, objectiveId, owner, path, form, goalPath, goalForm, anEntry },
    async addEntry(author = owner, fields: object = {}) {
      const entry = anEntry(fields);
      expect(await entry.send(author)).toBe('200');
      return entry;
    },
    edit: async (fields: object, editor = owner) =>
      (await editor.put(path, { ...form, version: 2, ...fields })).outcome,
    editGoal: async (fields: object, editor = owner) =>
      (await editor.put(goalPath, { ...goalForm, version: 2, ...fields })).outcome,
    /** The whole record, or what changed after a cursor. */
    read: async (reader = owner, cursor = '') => (await reader.get(`${path}/changes?since=${cursor}`)).body,
  };
}

export type TestStudent = Awaited<ReturnType<typeof addStudent>>;

import { randomUUID } from 'node:crypto';
import { LINK_HEADER } from '@iep/domain';
import { apiClient } from './api-client';
import type { TestStudent } from './students';

export const withSecret = (url: string, secret: string) => apiClient(url, { [LINK_HEADER]: secret });

/** The owner makes a 30-day link for the student's goal. */
export async function addLink(server: { url: string }, student: TestStudent, fields: object = {}) {
  const id = randomUUID();
  const path = `${student.path}/links/${id}`;
  const form = { iepId: student.iepId, label: 'Room 12', goalIds: [student.goalId], days: 30, ...fields };
  const { outcome, body } = await student.owner.put(path, form);
  const { secret, expiresAt } = body;
  const holder = withSecret(server.url, secret);

  /** 7 of 10, not yet sent. */
  function anEntry(entryFields: object = {}, entryId = randomUUID()) {
    const { body: entry, path: teamPath } = student.anEntry({ sdiMinutes: 0, ...entryFields });
    const put = (through = holder) =>
      through.put(`/link/entries/${entryId}`, { recorder: 'Ms. Ortiz', entry });
    return {
      id: entryId,
      teamPath: teamPath.replace(/[^/]+$/, entryId),
      body: entry,
      put,
      send: async (through = holder) => (await put(through)).outcome,
    };
  }

  return {
    ...{ id, path, form, outcome, secret, expiresAt, holder, anEntry },
    open: async () => (await holder.get('/link')).outcome,
    revoke: async (by = student.owner) => (await by.delete(path)).outcome,
  };
}

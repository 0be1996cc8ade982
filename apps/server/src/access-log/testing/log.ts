import { randomUUID } from 'node:crypto';
import type { Person } from '../../testing/api-client';
import type { TestStudent } from '../../testing/students';
import type { TestServer } from '../../testing/test-server';

export async function named(server: TestServer, displayName: string) {
  const person = await server.signIn();
  await person.put('/account', { displayName });
  return person;
}

export const pageOf = async (student: Pick<TestStudent, 'path' | 'owner'>, query = '') =>
  (await student.owner.get(`${student.path}/access-log?${query}`)).body;

/** Oldest first, each as "who: what". Reading the log is left out. */
export async function linesOf(student: Pick<TestStudent, 'path' | 'owner'>, kind: string): Promise<string[]> {
  const { events } = await pageOf(student, `kind=${kind}&size=1000`);
  return events
    .filter(({ summary }) => summary !== 'Read this history')
    .map(({ name, role, summary }) => `${name ?? role}: ${summary}`)
    .reverse();
}

export const anEvent = (student: { id: string }, fields: object = {}) => ({
  id: randomUUID(),
  studentId: student.id,
  at: new Date().toISOString(),
  action: 'viewed',
  ...fields,
});

export const sendEvents = (person: Person, ...events: object[]) => person.put('/access-events', { events });

import { randomUUID } from 'node:crypto';
import type { Person } from './api-client';

interface Owned {
  id: string;
  owner: Person;
}

/** The first student's owner invites an address to all of them. */
export async function invite(students: [Owned, ...Owned[]], email: string, role = 'slp') {
  const [path, form] = [
    `/invites/${randomUUID()}`,
    { email, role, studentIds: students.map(({ id }) => id) },
  ];
  const send = (changes: object = {}) => students[0].owner.put(path, { ...form, ...changes });
  const { outcome, body } = await send();
  return {
    ...body,
    outcome,
    send,
    acceptAs: (person: Person) => person.post('/invites/accept', { code: body.code }),
  };
}

export const offerHandover = async (students: [Owned, ...Owned[]], to: Person) =>
  (await students[0].owner.put('/handovers', { toUserId: to.id, studentIds: students.map(({ id }) => id) }))
    .outcome;

export const acceptHandover = async (students: Owned[], person: Person) =>
  (await person.put('/handovers/accept', { studentIds: students.map(({ id }) => id) })).outcome;

export const caseloadOf = async (person: Person): Promise<string[]> =>
  (await person.get('/caseload')).body.students.map(({ id }: Owned) => id);

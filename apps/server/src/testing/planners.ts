import { randomUUID } from 'node:crypto';
import type { Person } from './api-client';

/** Not yet sent. */
export function aGroup(user: Person, students: { id: string }[], fields: object = {}) {
  const id = randomUUID();
  const path = `/groups/${id}`;
  const form = {
    version: 1,
    name: 'Reading table',
    studentIds: students.map((student) => student.id),
    meetings: [{ weekday: 2, time: '09:30' }],
    minutes: 20,
    ...fields,
  };
  const save = async (changes: object = {}, by = user) =>
    (await by.put(path, { ...form, ...changes })).outcome;
  return { id, path, form, save, remove: async (by = user) => (await by.delete(path)).outcome };
}

export const WINTER = { name: 'Winter break', from: '2024-12-23', to: '2025-01-03' };
export const SPRING = { name: 'Spring break', from: '2025-04-14', to: '2025-04-18' };

export const saveCalendar = async (user: Person, breaks = [WINTER], version = 1) =>
  (await user.put('/calendar', { version, breaks })).outcome;

export const plannerOf = async (user: Person) => (await user.get('/planner')).body.planner;

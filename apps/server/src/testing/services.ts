import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import type { Person } from './api-client';
import type { TestStudent } from './students';

async function addListed<Form extends object>(student: TestStudent, list: string, fields: Form) {
  const id = randomUUID();
  const [path, form] = [`${student.path}/${list}/${id}`, { version: 1, iepId: student.iepId, ...fields }];
  const save = async (changes: object = {}, by: Person = student.owner) =>
    (await by.put(path, { ...form, ...changes })).outcome;
  expect(await save()).toBe('200');
  return { id, path, form, save, remove: async (by = student.owner) => (await by.delete(path)).outcome };
}

export const TWICE_A_WEEK = { from: '2024-09-01', minutes: 30, times: 2, per: 'week' };

export const addService = (student: TestStudent, fields: object = {}) =>
  addListed(student, 'services', {
    name: 'Speech',
    providerRole: 'slp',
    terms: [TWICE_A_WEEK],
    endDate: null,
    ...fields,
  });

export const addAccommodation = (student: TestStudent, fields: object = {}) =>
  addListed(student, 'accommodations', { text: 'Extra time', retired: false, ...fields });

import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import type { Person } from './api-client';
import type { TestStudent } from './students';
import { invite } from './teams';

export const MARCH = { from: '2025-03-01', to: '2025-03-31' };

/** The server takes any bytes that start as a PDF does. */
export const aPdf = (content: string | Buffer = 'Progress') =>
  Buffer.concat([Buffer.from('%PDF-1.7\n'), Buffer.from(content)]).toString('base64');

function aWrite<Form>(student: TestStudent, kind: string, form: Form, author: Person) {
  const id = randomUUID();
  const path = `${student.path}/${kind}/${id}`;
  const save = async (changes: object = {}, by = author) =>
    (await by.put(path, { ...form, ...changes })).outcome;
  return { id, path, form, save, remove: async (by = author) => (await by.delete(path)).outcome };
}

/** These three are not yet sent. */
export const aComment = (student: TestStudent, author = student.owner, fields: object = {}) =>
  aWrite(
    student,
    'comments',
    { version: 1, goalId: student.goalId, date: MARCH.to, text: 'Works hard', ...fields },
    author,
  );

export const aReview = (student: TestStudent, fields: object = {}) =>
  aWrite(student, 'reviews', { version: 1, ...MARCH, goals: [], ...fields }, student.owner);

export async function aReport(student: TestStudent, fields: object = {}) {
  const { cursor } = await student.read();
  const form = { ...MARCH, cursor, fileName: 'Report.pdf', pdf: aPdf(), model: { format: 1 }, ...fields };
  return aWrite(student, 'reports', form, student.owner);
}

export async function issue(student: TestStudent, fields: object = {}) {
  const report = await aReport(student, fields);
  expect(await report.save()).toBe('200');
  return report;
}

export async function addParent(student: TestStudent, parent: Person) {
  const { acceptAs } = await invite([student], parent.email, 'family');
  expect((await acceptAs(parent)).body).toEqual({ studentIds: [student.id] });
  return parent;
}

export const childrenOf = async (parent: Person) => (await parent.get('/family')).body.children;

export const saveReporting = async (user: Person, fields: object = {}) =>
  (
    await user.put('/reporting', {
      version: 1,
      periods: [{ name: 'March', ...MARCH }],
      statusLabels: {},
      ...fields,
    })
  ).outcome;

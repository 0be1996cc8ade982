import { randomUUID } from 'node:crypto';
import { addDays } from '@iep/domain';
import { signIn } from '../../apps/server/src/testing/api-client';
import { pressAfterReading } from '../journeys/reviewing';
import { signUp, YEAR } from '../journeys/steps';
import { expect, LAPTOP } from './fixtures';

export const SPRING = { name: 'Spring', from: `${YEAR}-01-15`, to: `${YEAR}-03-31` };
export const NARRATIVE = 'Narrative for Decoding';
export const RISING = [8, 9, 10, 11, 11, 12, 13, 14];
export const FLAT = [8, 7, 8, 8, 7, 8, 7, 8];

/** A student with one goal, and a score out of 20 for each week of the period. */
async function seedStudent(put, firstName, scores) {
  const [id, iepId, goalId] = [randomUUID(), randomUUID(), randomUUID()];
  const path = `/students/${id}`;
  const iep = { id: iepId, startDate: SPRING.from, endDate: `${YEAR}-12-15` };
  await put(path, { firstName, lastInitial: 'K', grade: '3', iep });
  const goal = { iepId, title: 'Decoding', text: 'Reads words', measure: 'trials', baseline: 40, target: 80 };
  await put(`${path}/goals/${goalId}`, { ...goal, objectives: [] });
  const addScore = (correct, week) =>
    put(`${path}/entries/${randomUUID()}`, {
      ...{ iepId, goalId, sessionId: randomUUID(), measure: 'trials', recordedAt: new Date() },
      ...{
        sessionDate: addDays(SPRING.from, 7 * week + 3),
        correct,
        attempts: 20,
        value: correct * 5,
        sdiMinutes: 15,
      },
    });
  for (const [week, correct] of scores.entries()) await addScore(correct, week);
  const addComment = (text) => put(`${path}/comments/${randomUUID()}`, { goalId, date: SPRING.to, text });
  return { id, path, addScore, addComment };
}

/** Leaves a case manager at a caseload that was stored through the API. `api` is their other device. */
export async function teacherWithCaseload(
  { newPerson, server },
  scoresByName,
  options = { viewport: LAPTOP },
) {
  const teacher = await newPerson(options);
  await signUp(teacher);
  await teacher.see('No students yet');
  const api = await signIn(server, teacher.email);
  const put = async (path, body) =>
    expect((await api.put(path, { version: 1, ...body })).outcome).toBe('200');
  await put('/reporting', { periods: [SPRING], statusLabels: {} });
  const students = {};
  for (const [name, scores] of Object.entries(scoresByName))
    students[name] = await seedStudent(put, name, scores);
  await teacher.openApp();
  const planOf = async (name) => (await api.get(`${students[name].path}/changes`)).body.plan;
  return { teacher, students, put, planOf };
}

export async function startSpring(teacher, button = 'Start Spring') {
  await teacher.press('Reports');
  await teacher.press(button);
}

export async function confirmStudent(teacher, place, total) {
  await teacher.see(`Spring · student ${place} of ${total}`);
  await pressAfterReading(teacher, place < total ? 'Confirm and next' : 'Confirm and finish');
}

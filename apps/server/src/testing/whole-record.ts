import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { addLink } from './links';
import { aGroup, saveCalendar } from './planners';
import { aComment, addParent, aReview, issue, saveReporting } from './reports';
import { addAccommodation, addService } from './services';
import type { TestStudent } from './students';
import type { TestServer } from './test-server';

/** Gives a student one of everything but entries and teammates, and their owner a whole planner. */
export async function fillRecord(server: TestServer, student: TestStudent, text = 'Reading') {
  const service = await addService(student, { name: text });
  const accommodation = await addAccommodation(student, { text });
  const link = await addLink(server, student, { label: text });
  const group = aGroup(student.owner, [student]);
  const [comment, review] = [aComment(student, student.owner, { text }), aReview(student, { notes: text })];
  const importId = randomUUID();
  const correction = {
    at: '2025-03-11T15:00:00.000Z',
    by: 'Aide',
    action: 'edited',
    subject: text,
    changes: [],
  };
  const request = { source: importId, label: text, corrections: [correction] };
  expect([
    (await student.owner.put(`/imports/${importId}${student.path}`, request)).outcome,
    link.outcome,
    await group.save(),
    await saveCalendar(student.owner),
    await saveReporting(student.owner),
    await comment.save(),
    await review.save(),
  ]).toEqual(Array(7).fill('200'));
  const report = await issue(student, { fileName: text });
  const parent = await addParent(student, await server.signIn());
  return { service, accommodation, link, group, comment, review, report, parent, importId };
}

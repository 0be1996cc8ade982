import { expect } from 'vitest';
import { addLink } from './links';
import { aGroup, saveCalendar } from './planners';
import { addAccommodation, addService } from './services';
import type { TestStudent } from './students';

/** Gives a student a service, an accommodation and a link, and their owner a group and a calendar. */
export async function fillRecord(server: { url: string }, student: TestStudent, text = 'Reading') {
  const service = await addService(student, { name: text });
  const accommodation = await addAccommodation(student, { text });
  const link = await addLink(server, student, { label: text });
  const group = aGroup(student.owner, [student]);
  expect([link.outcome, await group.save(), await saveCalendar(student.owner)]).toEqual([
    '200',
    '200',
    '200',
  ]);
  return { service, accommodation, link, group };
}

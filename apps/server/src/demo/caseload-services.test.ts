import {
  addDays,
  CalendarInput,
  GroupInput,
  iepRange,
  minutesSummary,
  sessionsOf,
  totalMinutes,
} from '@iep/domain';
import * as v from 'valibot';
import { describe, expect, it } from 'vitest';
import { demoCaseload } from './caseload';

describe.each(['2027-01-06', '2027-03-08', '2027-05-21', '2027-10-05'])('the demo on %s', (today) => {
  const { people, breaks, records } = demoCaseload(today);
  const active = records.filter(({ ieps }) => ieps.at(-1).status === 'active');
  const shareDelivered = (record, range) => {
    const { services } = minutesSummary(record, range, addDays(today, -1));
    // A monthly service is behind until its one session is held.
    const scheduled = services.filter((row) => row.scheduled > 0 && row.service.terms[0].per === 'week');
    return Math.min(...scheduled.map((row) => 1 - row.notDelivered / row.scheduled));
  };

  it('delivers most of each weekly service, but not lately to two students', () => {
    for (const record of active)
      expect(shareDelivered(record, iepRange(record.ieps.at(-1)))).toBeGreaterThan(0.6);
    const lately = { from: addDays(today, -28), to: today };
    const short = active.filter((record) => shareDelivered(record, lately) < 0.5);
    expect(short.map(({ student }) => student.firstName)).toEqual(['Linh', 'Zoë']);
  });

  it('has make-ups, a changed and a monthly service, and sessions on several goals', () => {
    const entries = records.flatMap((record) => record.entries);
    const services = records.flatMap((record) => record.services);
    expect(entries.some(({ makesUpId }) => makesUpId !== null)).toBe(true);
    expect(services.some(({ terms }) => terms.length > 1)).toBe(true);
    expect(services.some(({ terms }) => terms[0].per === 'month')).toBe(true);
    const shared = records
      .flatMap((record) => sessionsOf(record.entries))
      .filter((session) => session.length > 1);
    expect(new Set(shared.map(totalMinutes))).toEqual(new Set([15, 20, 30, 45]));
  });

  it('has a valid calendar and groups, and a reading group that last did plain trials', () => {
    v.parse(CalendarInput, { version: 1, breaks });
    for (const group of people.flatMap(({ groups }) => groups)) v.parse(GroupInput, group);
    const { studentIds, meetings } = people[0].groups.find(({ name }) => name === 'Reading group');
    const lastGoals = records
      .filter(({ student }) => studentIds.includes(student.id))
      .map(({ goals, entries }) => goals.find(({ id }) => id === entries.at(-1).goalId));
    expect(meetings.map(({ weekday }) => weekday)).toEqual([1, 2, 3, 4, 5]);
    expect(lastGoals).toMatchObject(Array(4).fill({ measure: 'trials', tracksPrompts: false }));
  });
});

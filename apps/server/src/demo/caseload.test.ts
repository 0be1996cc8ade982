import {
  activeIep,
  addDays,
  compareEntries,
  daysBetween,
  directionSign,
  EntryInput,
  goalDatesProblem,
  GoalInput,
  goalProgress,
  Id,
  isWithin,
  MEASURES,
  ServiceInput,
  StudentInput,
} from '@iep/domain';
import * as v from 'valibot';
import { describe, expect, it } from 'vitest';
import { demoCaseload } from './caseload';

import { STORIES } from './stories';
import { COMMENTS } from './stories/comments';

const TODAYS = [
  ...Array.from({ length: 41 }, (_, step) => addDays('2027-01-06', step * 9)),
  '2028-02-29',
  '2028-07-10',
];
const CASELOADS = TODAYS.map((today) => ({ today, ...demoCaseload(today) }));
const { people, breaks, periods, records } = demoCaseload('2027-03-10');

const RESULTS = {
  improving: { wasMet: false },
  flat: { outlook: 'behind', wasMet: false },
  met: { outlook: 'met', wasMet: true },
  met_after_change: { outlook: 'met', wasMet: true },
  met_then_lost: { outlook: 'behind', wasMet: true },
  just_started: { outlook: 'too_early', wasMet: false },
  not_started: { outlook: 'no_data', wasMet: false },
};

describe('the demo caseload', () => {
  it('is the same for the same day', () => {
    expect(demoCaseload('2027-03-10')).toEqual({ people, breaks, periods, records });
  });

  it('has a finished period and the current one, each with data and teammates’ comments', () => {
    for (const {
      today,
      periods: [finished, current],
      records: students,
    } of CASELOADS) {
      expect([finished.to < current.from, isWithin(today, current)], today).toEqual([true, true]);
      for (const period of [finished, current]) {
        const taught = students.filter(({ entries }) =>
          entries.some(({ sessionDate }) => isWithin(sessionDate, period)),
        );
        expect(taught.length, today).toBeGreaterThanOrEqual(students.length - 2);
        const comments = students.flatMap((student) =>
          student.comments.filter(({ date }) => isWithin(date, period)),
        );
        expect(comments.length, today).toBeGreaterThanOrEqual(3);
      }
    }
    expect(records.flatMap(({ comments }) => comments)).toHaveLength(COMMENTS.length);
  });

  it('gives everything its own valid id', () => {
    const ids = [
      ...people,
      ...people.flatMap(({ groups }) => groups),

      ...records.flatMap(({ student, ieps, goals, services, accommodations, entries }) => [
        student,
        ...services,
        ...accommodations,
        ...ieps,
        ...goals,
        ...goals.flatMap((goal) => goal.objectives),
        ...entries,
      ]),
    ].map(({ id }) => id);
    expect(ids.filter((id) => !v.is(Id, id))).toEqual([]);
    expect(new Set(ids).size).toBe(ids.length);
  });

  it('is owned by the first person, and recorded by members of each team', () => {
    for (const { members, entries } of records) {
      expect(members[0]).toMatchObject({ userId: people[0].id, role: 'owner' });
      const team = members.map(({ userId, role }) => userId + role);
      expect(entries.filter((entry) => !team.includes(entry.authorId + entry.authorRole))).toEqual([]);
    }
  });

  it('shows every kind of measure, both kinds of archive, absences and lessons without a score', () => {
    const entries = records.flatMap((record) => record.entries);
    expect(new Set(entries.flatMap(({ measure }) => MEASURES[measure]?.kind ?? []))).toEqual(
      new Set(Object.values(MEASURES).map(({ kind }) => kind)),
    );
    expect(new Set(records.map(({ ieps }) => ieps.map((iep) => iep.status).join()))).toEqual(
      new Set(['active', 'archived,active', 'archived']),
    );
    expect(entries.some((entry) => entry.missedReason)).toBe(true);
    expect(entries.some((entry) => entry.value === null && entry.sdiMinutes > 0)).toBe(true);
  });

  it('has one student whose data is overdue', () => {
    const overdue = records.filter(
      (record) => activeIep(record) && daysBetween(record.entries.at(-1).sessionDate, '2027-03-10') > 7,
    );
    expect(overdue.map(({ student }) => student.firstName)).toEqual(['Zoë']);
  });
});

describe('on any day of the year', () => {
  it('tells each goal’s story', () => {
    const surprises = CASELOADS.flatMap(({ today, records }) =>
      records.flatMap((record, index) =>
        STORIES[index].ieps
          .flatMap((iep) => iep.goals)
          .flatMap(({ course, title }, position) => {
            const { aim, trend, outlook, mastery } = goalProgress(record, record.goals[position]);
            const intended = RESULTS[course];
            // How sure its outlook is depends on the season, so an improving goal goes by its trend.
            const isOnCourse =
              course === 'improving'
                ? directionSign(aim.direction) * trend.perWeek > 0
                : outlook === intended.outlook;
            const isTold = isOnCourse && Boolean(mastery.firstMetOn) === intended.wasMet;
            return isTold ? [] : [`${title} (${course}) is ${outlook} on ${today}`];
          }),
      ),
    );
    expect(surprises).toEqual([]);
  });

  it('has several goals that are on track', () => {
    for (const { today, records } of CASELOADS) {
      const outlooks = records.flatMap((record) =>
        record.goals.map((goal) => goalProgress(record, goal).outlook),
      );
      expect(outlooks.filter((outlook) => outlook === 'on_track').length, today).toBeGreaterThanOrEqual(6);
    }
  });

  it('passes the checks that typed input must pass', () => {
    for (const { today, records } of CASELOADS) {
      for (const record of records) {
        for (const iep of record.ieps) v.parse(StudentInput, { ...record.student, iep });
        for (const service of record.services) v.parse(ServiceInput, service);
        for (const goal of record.goals) {
          const iep = record.ieps.find(({ id }) => id === goal.iepId);
          expect(goalDatesProblem(v.parse(GoalInput, goal), iep)).toBeNull();
        }
        expect(record.entries.filter((entry) => !v.is(EntryInput, entry))).toEqual([]);
        expect((activeIep(record)?.endDate ?? today) >= today, today).toBe(true);
      }
    }
  });

  it('has ordered entries on past school days within their goal’s dates', () => {
    for (const { today, records } of CASELOADS) {
      for (const record of records) {
        const strays = record.goals.flatMap((goal) => {
          const { aim, entries } = goalProgress(record, goal);
          return entries
            .map((entry) => entry.sessionDate)
            .filter(
              (date) =>
                date >= today ||
                date < aim.startDate ||
                date > aim.dueDate ||
                [0, 6].includes(new Date(date).getUTCDay()) ||
                /-(07-..|12-2[4-9]|01-01|04-08)$/.test(date),
            );
        });
        expect(strays, today).toEqual([]);
        expect(record.entries.every((entry, at, all) => !at || compareEntries(all[at - 1], entry) < 0)).toBe(
          true,
        );
      }
    }
  });
});

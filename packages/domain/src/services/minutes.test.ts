import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { anEntry, aRecord, aService, IEP_ID } from '../testing/builders';
import { sessionsToMakeUp } from './make-ups';
import { minutesSummary } from './minutes';
import { cutAt, dates, daysOf, holdsFor, minutesDayByDay, ranges, total } from './testing/calendars';
import { GOALS, histories, SERVICE_IDS, WHOLE_HISTORY } from './testing/histories';

const LATER = '2027-01-01';

const sessionsIn = (diary, range) => daysOf(range).flatMap((day) => diary.filter(({ date }) => date === day));
const heldIn = (diary, range) => sessionsIn(diary, range).filter(({ reason }) => !reason);
const minutesOf = (sessions) => total(sessions.map(({ minutes }) => minutes));
const rowFor = ({ services }, id) => services.find(({ service }) => (service?.id ?? null) === id);

/** Deals a session's minutes to its goals one at a time. */
const minutesOnGoal = (goal, { minutes, goals }) =>
  Array.from({ length: minutes }, (_, minute) => goals[minute % goals.length]).filter(
    (dealt) => dealt === goal,
  ).length;

const madeUpFor = (missed, diary) =>
  Math.min(
    missed.minutes,
    minutesOf(
      diary.filter(({ makesUp, serviceId }) => makesUp === missed.id && serviceId === missed.serviceId),
    ),
  );

describe('whatever is recorded, edited, voided, deleted, missed or made up', () => {
  it('minutes add up the same by goal, by service and by student', () => {
    holdsFor(histories, ranges, dates, ({ diary, record }, range, today) => {
      const summary = minutesSummary(record, range, today);
      const held = heldIn(diary, range);
      expect([
        summary.total,
        total(summary.goals.map(({ minutes }) => minutes)),
        total(summary.services.map((row) => row.total)),
      ]).toEqual(Array(3).fill(minutesOf(held)));
      for (const goal of [...GOALS, null]) {
        expect(summary.goals.find((row) => row.goal === goal)?.minutes ?? 0).toBe(
          total(held.map((session) => minutesOnGoal(goal, session))),
        );
      }
      for (const id of [...SERVICE_IDS, null])
        expect(rowFor(summary, id)?.total ?? 0).toBe(
          minutesOf(held.filter(({ serviceId }) => serviceId === id)),
        );
    });
  });

  it('missed minutes go by reason, and are made up at most once', () => {
    holdsFor(histories, ranges, ({ diary, record }, range) => {
      for (const id of [...SERVICE_IDS, null]) {
        const row = rowFor(minutesSummary(record, range, LATER), id);
        const missed = sessionsIn(diary, range).filter(({ reason, serviceId }) => reason && serviceId === id);
        expect(total(row?.missed.map(({ sessions }) => sessions) ?? [])).toBe(missed.length);
        for (const { reason, minutes } of row?.missed ?? [])
          expect(minutes).toBe(minutesOf(missed.filter((session) => session.reason === reason)));
        expect(row?.madeUp ?? 0).toBe(total(missed.map((session) => madeUpFor(session, diary))));
      }
    });
  });

  it('each minute is delivered or made up exactly once, however the year is cut into periods', () => {
    holdsFor(histories, fc.array(dates, { maxLength: 8 }), ({ diary, record }, cuts) => {
      const periods = cutAt(WHOLE_HISTORY, cuts).map((period) => minutesSummary(record, period, LATER));
      for (const id of [...SERVICE_IDS, null]) {
        const rows = periods.flatMap((summary) => rowFor(summary, id) ?? []);
        expect(rows.filter(({ delivered }) => delivered < 0)).toEqual([]);
        expect(total(rows.map(({ delivered, madeUp }) => delivered + madeUp))).toBe(
          minutesOf(heldIn(diary, WHOLE_HISTORY).filter(({ serviceId }) => serviceId === id)),
        );
      }
    });
  });

  it('nothing is scheduled after today, and what is not delivered is the rest', () => {
    holdsFor(histories, ranges, dates, ({ record }, range, today) => {
      const summary = minutesSummary(record, range, today);
      for (const { id, terms } of record.services) {
        const { scheduled = 0, delivered = 0, madeUp = 0, notDelivered = 0 } = rowFor(summary, id) ?? {};
        expect(Math.abs(scheduled - minutesDayByDay(terms, today, record.breaks, range))).toBeLessThan(1);
        expect(notDelivered).toBe(Math.max(0, scheduled - delivered - madeUp));
      }
    });
  });

  it('the sessions left to make up are those that are not yet whole', () => {
    holdsFor(histories, ({ diary, record }) => {
      const open = diary.filter(
        (session) =>
          session.reason &&
          session.serviceId === SERVICE_IDS[0] &&
          madeUpFor(session, diary) < session.minutes,
      );
      expect(new Set(sessionsToMakeUp(record.entries, SERVICE_IDS[0]).map(({ entry }) => entry.id))).toEqual(
        new Set(open.map(({ id }) => id)),
      );
    });
  });
});

it('gives a make-up to the month that was missed, and its extra minutes to its own', () => {
  const service = aService();
  const serviceId = service.id;
  const missed = anEntry(null, '2025-09-30', {
    serviceId,
    missedReason: 'provider_absent',
    missedMinutes: 30,
  });
  const makeUp = anEntry(null, '2025-10-02', { serviceId, sdiMinutes: 45, makesUpId: missed.id });
  const record = aRecord({ services: [service], entries: [missed, makeUp] });
  const row = (from, to) => minutesSummary(record, { from, to }, LATER).services[0];
  expect(row('2025-09-01', '2025-09-30')).toMatchObject({
    scheduled: 204,
    delivered: 0,
    madeUp: 30,
    notDelivered: 174,
    total: 0,
  });
  expect(row('2025-10-01', '2025-10-31')).toMatchObject({
    scheduled: 276,
    delivered: 15,
    madeUp: 0,
    total: 45,
  });
});

it('counts an accommodation once a session, and lists a retired one only where it was given', () => {
  const accommodations = ['used', 'unused', 'retired', 'retired and used'].map((id) => ({
    ...{ id, iepId: IEP_ID, text: id, version: 1 },
    retired: id.startsWith('retired'),
  }));
  const entries = [
    ...GOALS.map((goal) => anEntry(goal, '2025-10-01', { sessionId: 'one', accommodationIds: ['used'] })),
    anEntry(null, '2025-10-01', { accommodationIds: ['used', 'retired and used'] }),
  ];
  const summary = minutesSummary(aRecord({ goals: GOALS, accommodations, entries }), WHOLE_HISTORY, LATER);
  expect(summary.accommodations.map(({ accommodation, given }) => [accommodation.id, given])).toEqual([
    ['used', 2],
    ['unused', 0],
    ['retired and used', 1],
  ]);
});

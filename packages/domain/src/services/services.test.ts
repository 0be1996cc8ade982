import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { ALL_TIME } from '../analysis/progress';
import { anId, anIep, aRecord, aService } from '../testing/builders';
import { countSchoolDays, isSchoolDay, monthOf, splitRange, weekOf } from './school-days';
import { scheduledMinutes, servicesOn, withTerm } from './services';
import {
  calendars,
  cutAt,
  dates,
  dayAt,
  daysOf,
  holdsFor,
  isInSession,
  minutesDayByDay,
  ranges,
  termLists,
  terms,
  total,
} from './testing/calendars';

const services = fc.record({ terms: termLists, endDate: fc.option(dates) }).map((fields) => aService(fields));

it('counts school days as a walk through the calendar does, even where breaks overlap', () => {
  holdsFor(ranges, calendars, (range, breaks) => {
    const days = daysOf(range).filter((day) => isInSession(day, breaks));
    expect(countSchoolDays(range, Object.freeze(breaks))).toBe(days.length);
    expect(daysOf(range).filter((day) => isSchoolDay(day, breaks))).toEqual(days);
  });
});

describe('scheduled minutes', () => {
  it('are within a minute of a day-by-day sum', () => {
    holdsFor(services, calendars, ranges, (service, breaks, range) => {
      const exact = minutesDayByDay(service.terms, service.endDate ?? anIep().endDate, breaks, range);
      expect(Math.abs(scheduledMinutes(aRecord({ breaks }), service, range) - exact)).toBeLessThan(1);
    });
  });

  it('of weeks, of months or of any other periods add up to the whole', () => {
    holdsFor(services, calendars, ranges, fc.array(dates), (service, breaks, range, cuts) => {
      const scheduledIn = (period) => scheduledMinutes(aRecord({ breaks }), service, period);
      for (const periods of [splitRange(range, weekOf), splitRange(range, monthOf), cutAt(range, cuts)]) {
        expect(periods.flatMap(daysOf)).toEqual(daysOf(range));
        expect(Math.min(...periods.map(scheduledIn))).toBeGreaterThanOrEqual(0);
        expect(total(periods.map(scheduledIn))).toBe(scheduledIn(range));
      }
    });
  });

  it('are the IEP’s own amount for a whole week or month with no break', () => {
    holdsFor(termLists, terms, fc.integer({ min: 240, max: 320 }).map(dayAt), (earlier, term, day) => {
      const period = term.per === 'month' ? monthOf(day) : weekOf(day);
      const service = aService({ terms: withTerm(earlier, term) });
      expect(scheduledMinutes(aRecord(), service, period)).toBe(
        term.minutes * term.times * (term.per === 'day' ? 5 : 1),
      );
    });
  });

  it('stay as they were before the day that a change takes effect', () => {
    holdsFor(services, calendars, terms, ranges, (service, breaks, term, range) => {
      const changed = { ...service, terms: withTerm(service.terms, term) };
      const [before, after] = [range, { from: term.from, to: dayAt(260) }];
      fc.pre(before.to < term.from);
      const plan = aRecord({ breaks });
      expect(scheduledMinutes(plan, changed, before)).toBe(scheduledMinutes(plan, service, before));
      const exact = minutesDayByDay([term], service.endDate ?? anIep().endDate, breaks, after);
      expect(Math.abs(scheduledMinutes(plan, changed, after) - exact)).toBeLessThan(1);
    });
  });

  it('cover a range with no ends', () => {
    expect(scheduledMinutes(aRecord(), aService(), ALL_TIME)).toBe(261 * 12);
  });
});

it('never schedules one day under two IEPs, whatever dates their services were given', () => {
  const year = fc.record({ startDate: dates, archivedOn: dates, from: dates, endDate: fc.option(dates) });
  holdsFor(fc.array(year, { minLength: 2, maxLength: 3 }), (years) => {
    const starts = years.map(({ startDate }) => startDate).sort();
    const ieps = years.map(({ archivedOn }, index) =>
      anIep({
        id: anId(),
        startDate: starts[index],
        ...(index < years.length - 1 && { status: 'archived', archivedAt: `${archivedOn}T12:00:00.000Z` }),
      }),
    );
    const plan = aRecord({
      ieps,
      services: years.map(({ from, endDate }, index) =>
        aService({ iepId: ieps[index].id, endDate, terms: [{ from, minutes: 30, times: 1, per: 'day' }] }),
      ),
    });
    const doubled = daysOf({ from: dayAt(-20), to: dayAt(210) }).filter(
      (day) =>
        ieps.flatMap(({ id }) => servicesOn(plan, id, day)).length > 1 ||
        total(plan.services.map((service) => scheduledMinutes(plan, service, { from: day, to: day }))) > 30,
    );
    expect(doubled).toEqual([]);
  });
});

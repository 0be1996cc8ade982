/** Random calendars and services, and a slow count of their minutes that shares no code with the product's. */
import fc from 'fast-check';

const DAY = 86_400_000;
const START = Date.UTC(2025, 8, 8);

export const dayAt = (offset) => new Date(START + offset * DAY).toISOString().slice(0, 10);

export function daysOf({ from, to }) {
  const days = [];
  for (let time = Date.parse(from); time <= Date.parse(to); time += DAY)
    days.push(new Date(time).toISOString().slice(0, 10));
  return days;
}

export const total = (numbers) => numbers.reduce((sum, number) => sum + number, 0);

const isWeekday = (day) => ![0, 6].includes(new Date(day).getUTCDay());

export const isInSession = (day, breaks) =>
  isWeekday(day) && breaks.every(({ from, to }) => day < from || day > to);

function weekdaysInMonthOf(day) {
  const last = new Date(Date.UTC(Number(day.slice(0, 4)), Number(day.slice(5, 7)), 0));
  return daysOf({ from: `${day.slice(0, 8)}01`, to: last.toISOString() }).filter(isWeekday).length;
}

/** Unrounded. `lastDay` is the last on which the service runs. */
export const minutesDayByDay = (terms, lastDay, breaks, range) =>
  total(
    daysOf(range).map((day) => {
      const term = terms.filter(({ from }) => from <= day).at(-1);
      if (!term || day > lastDay || !isInSession(day, breaks)) return 0;
      const days = term.per === 'month' ? weekdaysInMonthOf(day) : { day: 1, week: 5 }[term.per];
      return (term.minutes * term.times) / days;
    }),
  );

export const dates = fc.integer({ min: -20, max: 200 }).map(dayAt);

export const ranges = fc.tuple(dates, dates).map((ends) => {
  const [from, to] = ends.sort();
  return { from, to };
});

/** Many of them overlap, and they come in any order. */
export const calendars = fc.array(
  fc
    .tuple(fc.nat(180), fc.nat(25))
    .map(([first, more]) => ({ name: 'Break', from: dayAt(first), to: dayAt(first + more) })),
  { maxLength: 8 },
);

export const terms = fc.record({
  from: dates,
  minutes: fc.integer({ min: 1, max: 240 }),
  times: fc.integer({ min: 1, max: 5 }),
  per: fc.constantFrom('day', 'week', 'month'),
});

export const termLists = fc
  .uniqueArray(terms, { minLength: 1, maxLength: 4, selector: ({ from }) => from })
  .map((list) => list.sort((a, b) => a.from.localeCompare(b.from)));

/** The range cut into periods, a new one starting on each of the dates that fall inside it. */
export function cutAt(range, cuts) {
  const periods = [];
  for (const day of daysOf(range)) {
    if (periods.length === 0 || cuts.includes(day)) periods.push({ from: day });
    periods.at(-1).to = day;
  }
  return periods;
}

export const holdsFor = (...rest) => fc.assert(fc.property(...rest), { seed: 4, numRuns: 150 });

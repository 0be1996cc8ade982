import { daysBetween, earliest, formatDate, goalDatesProblem, type Iep } from '@iep/domain';
import type { Home, Homes, Merge } from './merge';

type Dates = Pick<Iep, 'startDate' | 'endDate'>;

const homeOf = ({ id, startDate, endDate, status }: Iep): Home => ({
  id,
  startDate,
  endDate,
  isClosed: status === 'archived',
});

const lengthOf = ({ startDate, endDate }: Dates) => daysBetween(startDate, endDate);
const later = (a: string, b: string) => (a < b ? b : a);

/** Two years in a row may overlap by days, and one year typed twice may differ by days. */
function areOneYear(a: Dates, b: Dates): boolean {
  const shared = lengthOf({
    startDate: later(a.startDate, b.startDate),
    endDate: earliest(a.endDate, b.endDate),
  });
  return 2 * shared > Math.min(lengthOf(a), lengthOf(b));
}

/** Dates that were only assumed give way, unless that would turn a goal's aim line backward. */
function redate({ stored, input }: Merge, iep: Iep, dates: Dates, datesAssumed: boolean): Home {
  const { startDate, endDate } = dates;
  const isSame = startDate === iep.startDate && endDate === iep.endDate;
  const squeezes = stored.goals.some((goal) => goal.iepId === iep.id && goalDatesProblem(goal, dates));
  if (!iep.datesAssumed || iep.status !== 'active' || isSame || squeezes) return homeOf(iep);
  input.redatedIeps = [{ id: iep.id, startDate, endDate, datesAssumed, archivedAt: null }];
  return homeOf({ ...iep, startDate, endDate });
}

/** A file without IEP dates may be about any of the stored IEPs. An only one that is assumed too grows to fit. */
function homesWithoutDates(merge: Merge, iep: Iep): Home[] {
  const { stored, found } = merge;
  const [only, another] = stored.ieps;
  if (!only || another || found.entries.length === 0) return stored.ieps.map(homeOf);
  const lastDate = found.entries.at(-1)?.sessionDate ?? only.endDate;
  const grown = {
    startDate: earliest(only.startDate, iep.startDate),
    endDate: later(only.endDate, lastDate),
  };
  return [redate(merge, only, stored.entries.length === 0 ? iep : grown, true)];
}

function addIep({ stored, input, problems, newId }: Merge, iep: Iep): Home[] {
  const { startDate, endDate, datesAssumed } = iep;
  const storedDates = stored.ieps.map((one) => input.redatedIeps.find(({ id }) => id === one.id) ?? one);
  const isOldest = stored.ieps.length > 0 && storedDates.every((one) => startDate < one.startDate);
  const isNext = stored.ieps.every((one) => one.status === 'archived' && one.startDate < startDate);
  if (!isOldest && !isNext) {
    problems.add(
      `This student has no IEP from ${formatDate(startDate)} to ${formatDate(endDate)}, so its goals and ` +
        'entries are left out. Start that IEP or correct the dates, then import again.',
    );
    return [];
  }
  const id = newId();
  const archivedAt = iep.archivedAt ?? (isOldest ? `${endDate}T12:00:00.000Z` : null);
  input.ieps.push({ id, startDate, endDate, datesAssumed, archivedAt });
  return [{ id, startDate, endDate, isClosed: false }];
}

export function mergeIeps(merge: Merge): Homes {
  const { found, stored } = merge;
  const [only, another] = found.ieps;
  if (
    only?.datesAssumed &&
    !another &&
    stored.ieps.length > 0 &&
    !stored.ieps.some(({ id }) => id === only.id)
  )
    return new Map([[only.id, homesWithoutDates(merge, only)]]);

  const homes: Homes = new Map();
  const free = new Set(stored.ieps);
  const tests: ((iep: Iep, twin: Iep) => boolean)[] = [
    (iep, twin) => iep.id === twin.id,
    (iep, twin) => iep.startDate === twin.startDate && iep.endDate === twin.endDate,
    (iep, twin) => areOneYear(iep, twin) && !twin.datesAssumed,
    (iep, twin) =>
      twin.datesAssumed && twin.status === 'active' && iep === found.ieps.at(-1) && isUnused(twin),
    areOneYear,
  ];
  // As after a roster, whose IEP starts on the day of the import.
  const isUnused = (twin: Iep) => !stored.entries.some(({ iepId }) => iepId === twin.id);
  for (const test of tests) {
    for (const iep of found.ieps.filter(({ id }) => !homes.has(id))) {
      const twin = [...free].find((one) => test(iep, one));
      if (!twin) continue;
      free.delete(twin);
      homes.set(iep.id, [iep.datesAssumed ? homeOf(twin) : redate(merge, twin, iep, false)]);
    }
  }
  for (const iep of found.ieps) if (!homes.has(iep.id)) homes.set(iep.id, addIep(merge, iep));
  return homes;
}

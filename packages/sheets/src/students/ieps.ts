import {
  addDays,
  addMonths,
  defaultIepEnd,
  groupBy,
  isWithin,
  iepRange,
  type CalendarDate,
  type Iep,
} from '@iep/domain';
import { areExported, byKey } from '../lines/keys';
import { isEntry, type Line } from '../lines/lines';
import { agreed, TWO_STUDENTS_FIX } from '../lines/stated';
import { refuse, rowNumber } from '../problems';

export interface IepLines extends Pick<Iep, 'startDate' | 'endDate' | 'datesAssumed'> {
  lines: Line[];
}

const MOST_IEPS = 30;

const sessionDatesOf = (lines: Line[]) =>
  lines.flatMap((line) => (isEntry(line) && line.date ? line.date.value : [])).sort();

function iepOf(lines: Line[], today: CalendarDate): IepLines {
  const start = lines.find((line) => line.iepStart)?.iepStart;
  const end = agreed(
    lines.map((line) => line.iepEnd),
    TWO_STUDENTS_FIX,
  );
  if (start && end && end.value <= start.value) refuse(end.cell, 'Write a date after the IEP’s start.');

  const dates = sessionDatesOf(lines);
  const first = dates[0] && (!end || dates[0] < end.value) ? dates[0] : undefined;
  const startDate = start?.value ?? first ?? (end ? addDays(addMonths(end.value, -12), 1) : today);
  const [yearOn, last = startDate] = [defaultIepEnd(startDate), dates.at(-1)];
  return {
    startDate,
    endDate: end?.value ?? (last > yearOn ? last : yearOn),
    datesAssumed: !start || !end,
    lines,
  };
}

/** Two IEPs that gather data at once are a typing slip, or two children with one name. */
function checkSequence(earlier: IepLines, later: IepLines): void {
  const stated = later.lines.map((line) => line.iepStart ?? line.iepEnd).find(Boolean);
  const overlaps =
    earlier.endDate >= later.endDate || (sessionDatesOf(earlier.lines).at(-1) ?? '') > later.startDate;
  if (!stated || !overlaps) return;
  const row = rowNumber(earlier.lines[0]?.cell('iepStart') ?? stated.cell, stated.cell);
  refuse(stated.cell, `This IEP runs at the same time as the one in row ${row}. ${TWO_STUDENTS_FIX}`);
}

/** One student's IEPs, oldest first. A row that names none goes by its date, or else by the row above. */
export function iepsOf(lines: Line[], today: CalendarDate): IepLines[] {
  if (areExported(lines)) return byKey(lines, 'iepKey').map((group) => iepOf(group, today));
  const startsByEnd = new Map(
    lines.filter((line) => line.iepStart).map((line) => [line.iepEnd?.value, line.iepStart?.value]),
  );
  const keyOf = ({ iepStart, iepEnd }: Line) =>
    iepStart?.value ?? (iepEnd && (startsByEnd.get(iepEnd.value) ?? iepEnd.value));

  const named = [...groupBy(lines.filter(keyOf), keyOf)];
  if (named.length <= 1) return [iepOf(lines, today)];
  const extra = named[MOST_IEPS]?.[1][0];
  if (extra)
    refuse(extra.cell('iepStart'), `A student can have at most ${MOST_IEPS} IEPs. Check these dates.`);
  const ranges = new Map(named.map(([key, group]) => [key, iepRange(iepOf(group, today))]));

  let above = named[0]?.[0];
  const groups = groupBy(lines, (line) => {
    const { date } = line;
    const holding = date
      ? [...ranges].filter(([, range]) => isWithin(date.value, range)).map(([key]) => key)
      : [];
    above = keyOf(line) ?? (holding.includes(above) ? above : (holding[0] ?? above));
    return above;
  });

  const ieps = [...groups.values()].map((group) => iepOf(group, today));
  ieps.sort((a, b) => a.startDate.localeCompare(b.startDate));
  ieps.forEach((earlier, index) => {
    const later = ieps[index + 1];
    if (later) checkSequence(earlier, later);
  });
  return ieps;
}

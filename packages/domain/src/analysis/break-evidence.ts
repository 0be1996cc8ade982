/** Regression and recoupment over school breaks: what a team weighs for extended school year services. */
import { addDays, daysBetween, earliest, isWithin, type CalendarDate, type DateRange } from '../dates';
import { isScored } from '../entries';
import { aimOf, type Aim } from '../goals';
import { definitionOf, MEASURES } from '../measures';
import type { Goal, SchoolBreak, StudentRecord } from '../schemas/record';
import { countSchoolDays } from '../services/school-days';
import { directionSign, fallsShort } from './better-and-worse';
import { creditedScores } from './help';
import { ALL_TIME } from './progress';
import { readingsOf, schoolDaysAfter, type Reading } from './readings';
import { mean, median } from './statistics';

export const BREAK_OUTCOME_LABELS = {
  held: 'Kept the level',
  dipped: 'Dipped, within the range of earlier scores',
  regressed: 'Regressed',
  not_enough_data: 'Not enough data',
};

export const BREAK_CAVEATS = {
  one_day_before: 'Only one day shortly before the break has a score.',
  one_answer_after: 'Only one day shortly after the break has an answer.',
  nothing_to_lose: 'Scores before the break were at the worst end of the scale, so no loss could show.',
  fell_later: 'The first day back was at the earlier level. Scores slipped only after that.',
};

/** The median of one to three dates' scores. For yes or no, the share of Yes. */
export interface BreakLevel {
  value: number;
  dates: CalendarDate[];
}

export interface BreakEvidence {
  break: SchoolBreak;
  before: BreakLevel | null;
  after: BreakLevel | null;
  outcome: keyof typeof BREAK_OUTCOME_LABELS;
  /** What the two levels and the outcome leave unsaid. */
  caveat: keyof typeof BREAK_CAVEATS | null;
  /** Null unless the level fell. With no date it has not recovered, and the days run to the last score. */
  recovery: { date: CalendarDate | null; schoolDays: number } | null;
  /** Dates with a score within the break, as in summer school. They count toward neither level. */
  datesDuring: number;
}

// All in school days.
const SHORTEST_BREAK = 5;
const LOOK_BACK = 30;
const LOOK_AHEAD = 10;

/** The goal and those that it was carried from, for as long as their scores mean the same. */
function lineageOf({ goals }: StudentRecord, goal: Goal): Goal[] {
  const lineage = new Set([goal]);
  for (const { carriedFromId } of lineage) {
    const earlier = goals.find(({ id }) => id === carriedFromId);
    if (
      earlier?.measure === goal.measure &&
      earlier.unit === goal.unit &&
      earlier.direction === goal.direction
    )
      lineage.add(earlier);
  }
  return [...lineage];
}

const lengthOf = ({ from, to }: DateRange) => daysBetween(from, to);

/** Breaks with no school day between them are one, under the name of the longer. */
function longBreaks(breaks: SchoolBreak[]): SchoolBreak[] {
  const joined: SchoolBreak[] = [];
  for (const next of breaks) {
    const last = joined.at(-1);
    if (!last || schoolDaysAfter(last.to, addDays(next.from, -1), []) > 0) joined.push({ ...next });
    else {
      if (lengthOf(next) > lengthOf(last)) last.name = next.name;
      if (next.to > last.to) last.to = next.to;
    }
  }
  return joined.filter((each) => countSchoolDays(each, []) >= SHORTEST_BREAK);
}

function levelOf(readings: Reading[], { measure }: Aim): BreakLevel | null {
  if (readings.length === 0) return null;
  const values = readings.map(({ value }) => value);
  const value = measure && MEASURES[measure].valueNames ? mean(values) : median(values);
  return { value, dates: readings.map(({ date }) => date) };
}

function evidenceOver(away: SchoolBreak, readings: Reading[], aim: Aim, breaks: DateRange[]): BreakEvidence {
  const daysBack = (date: CalendarDate) => schoolDaysAfter(away.to, date, breaks);
  const earlier = readings
    .filter(({ date }) => date < away.from)
    .slice(-3)
    .filter(({ date }) => schoolDaysAfter(date, away.from, breaks) < LOOK_BACK);
  const since = readings.filter(({ date }) => date > away.to);
  const soonAfter = since.slice(0, 3).filter(({ date }) => daysBack(date) <= LOOK_AHEAD);
  const [before, after] = [levelOf(earlier, aim), levelOf(soonAfter, aim)];
  const datesDuring = readings.filter(({ date }) => isWithin(date, away)).length;
  const facts = { break: away, before, after, datesDuring, recovery: null, caveat: null };
  const unjudged = (caveat: BreakEvidence['caveat']): BreakEvidence => ({
    ...facts,
    outcome: 'not_enough_data',
    caveat,
  });
  // One score says nothing of how much scores vary.
  if (earlier.length === 1) return unjudged('one_day_before');
  const [firstBack] = soonAfter;
  if (!before || !after || !firstBack) return unjudged(null);

  const { min, max, valueNames } = definitionOf(aim.measure);
  const worst = directionSign(aim.direction) > 0 ? min : max;
  if (before.value === worst) return unjudged('nothing_to_lose');
  if (valueNames && soonAfter.length === 1) return unjudged('one_answer_after');

  const isWorse = (level: number, than: number) => fallsShort(aim.direction, level, than);
  if (!isWorse(after.value, before.value)) return { ...facts, outcome: 'held' };
  // What a break took is gone on the first day back. One right answer is too little to call the level kept.
  if (!isWorse(firstBack.value, before.value))
    return valueNames
      ? unjudged('fell_later')
      : { ...facts, after: levelOf([firstBack], aim), outcome: 'held', caveat: 'fell_later' };

  const isBack = (reading?: Reading) => reading !== undefined && !isWorse(reading.value, before.value);
  // Two in a row, so that one good day is no recovery.
  const date =
    since.find((each, index) => index > 0 && isBack(each) && isBack(since[index + 1]))?.date ?? null;
  return {
    ...facts,
    outcome: earlier.every(({ value }) => isWorse(after.value, value)) ? 'regressed' : 'dipped',
    recovery: { date, schoolDays: daysBack(date ?? since.at(-1)?.date ?? away.to) },
  };
}

/** One result for each break of a school week or more, from the goal's first score to the range's end. */
export function breakEvidence(
  record: StudentRecord,
  goal: Goal,
  { to }: DateRange = ALL_TIME,
): BreakEvidence[] {
  const aim = aimOf(record, goal);
  const ids = new Set<string | null>(lineageOf(record, goal).map(({ id }) => id));
  const scores = record.entries
    .filter(isScored)
    .filter(
      ({ goalId, objectiveId, sessionDate }) => ids.has(goalId) && objectiveId === null && sessionDate <= to,
    );
  const readings = readingsOf(creditedScores(scores, aim), aim);
  const [first, last] = [readings[0], readings.at(-1)];
  if (!first || !last) return [];
  // Breaks that are still to come, or that came after the goal ended, are no evidence.
  const asOf =
    to === ALL_TIME.to ? last.date : earliest(to, aim.dueDate > last.date ? aim.dueDate : last.date);
  return longBreaks(record.breaks)
    .filter((away) => away.from > first.date && away.to < asOf)
    .map((away) => evidenceOver(away, readings, aim, record.breaks));
}

import {
  DEFAULT_MASTERY,
  directionOf,
  impliedDirection,
  MEASURES,
  MOST_OBJECTIVES,
  NO_SCORE,
  plainText,
  type Entry,
  type Goal,
  type Objective,
} from '@iep/domain';
import { ANY_HELP } from '../cells/help';
import { groupBy } from '../grouping';
import { readEach, refuse } from '../problems';
import { entryOf, type IepReading } from './entries';
import { areExported, keyOf } from './keys';
import { isEntry, type Line } from './lines';
import { withObservedMinutes } from './observed-minutes';
import { ONE_GOAL_FIX, scaleOf } from './scale';
import { agreed, type Stated } from './stated';
import { valueReader, type ValueReader } from './values';

/** A target below this, among scores such as 7/10, is more likely a count than a percentage. */
const LOW_TARGET = 50;

/** Groups rows by their wording, however it is styled, capitalized or spaced. Rows with none come under ''. */
function byWording(lines: Line[], column: 'goal' | 'objective'): Map<string, Line[]> {
  if (areExported(lines)) return groupBy(lines, (line) => (line[column] ? keyOf(line, `${column}Key`) : ''));
  const texts = new Set(lines.map((line) => line[column]?.value ?? ''));
  const keys = new Map(
    [...texts].map((text) => [
      text,
      plainText(text).toLowerCase().replace(/\s+/g, ' ').replace(/[‘’]/g, "'").replace(/\.$/, ''),
    ]),
  );
  return groupBy(lines, (line) => keys.get(line[column]?.value ?? '') ?? '');
}

const said = <Value>(lines: Line[], read: (line: Line) => Stated<Value> | null) =>
  agreed(lines.map(read), ONE_GOAL_FIX, JSON.stringify)?.value ?? null;

const standingOf = (lines: Line[]) => ({
  dueDate: said(lines, (line) => line.dueDate),
  status: said(lines, (line) => line.status) ?? 'active',
});

function masteryAndHelpOf(lines: Line[]) {
  const rule = said(lines, (line) => line.mastery) ?? DEFAULT_MASTERY;
  const mostHelp = said(lines, (line) => line.mostHelp);
  return {
    mastery: { ...rule, mostHelp: mostHelp === ANY_HELP ? null : mostHelp },
    tracksPrompts: mostHelp !== null || (!areExported(lines) && lines.some((line) => line.promptLevel)),
  };
}

function levelsOf(lines: Line[], values: ValueReader) {
  const level = (column: 'baseline' | 'target') =>
    said(lines, ({ [column]: mark }) => mark && { cell: mark.cell, value: values.level(mark) });
  return { baseline: level('baseline'), target: level('target') };
}

function goalOf(
  text: string,
  written: Line[],
  iepId: string,
  reading: IepReading,
): { goal: Goal; entries: Entry[] } {
  const { timeUnit, ...scale } = scaleOf(written);
  const lines = MEASURES[scale.measure ?? 'number'].perMinutes ? withObservedMinutes(written) : written;
  const values = valueReader(
    { measure: scale.measure, timeUnit },
    lines.flatMap((line) => line.score?.value ?? []),
    !areExported(lines),
  );
  const parts = byWording(lines, 'objective');
  const own = parts.get('') ?? [];
  parts.delete('');

  const objectiveIds = new Map<Line, string>();
  const objectives = [...parts.values()].map((part, index): Objective => {
    const stated = part[0]?.objective;
    if (index >= MOST_OBJECTIVES)
      refuse(stated?.cell ?? null, `A goal can have at most ${MOST_OBJECTIVES} objectives.`);
    const id = reading.newId();
    for (const line of part) objectiveIds.set(line, id);
    return {
      id,
      text: stated?.value ?? '',
      ...levelsOf(part, values),
      ...standingOf(part),
      source: 'manual',
    };
  });

  const levels = levelsOf(own, values);
  const aim = levels.target === null ? (objectives.find(({ target }) => target !== null) ?? levels) : levels;
  const statedDirection = said(lines, (line) => line.direction);
  const direction = directionOf({ ...aim, text, measure: scale.measure, direction: statedDirection });
  const target = lines.find((line) => line.target)?.target;
  if (target && direction === 'increase' && values.level(target) < LOW_TARGET) values.checkNotCount(target);
  if (target && !statedDirection && impliedDirection({ ...aim, text, measure: scale.measure }) === null) {
    reading.notices.push({
      cell: target.cell,
      message: 'Higher was taken to be better. If it is not, fill in Baseline or Direction.',
    });
  }

  const goal: Goal = {
    id: reading.newId(),
    iepId,
    title: said(lines, (line) => line.goalTitle),
    text,
    area: said(lines, (line) => line.area),
    ...scale,
    direction,
    ...levels,
    ...masteryAndHelpOf(lines),
    steps: said(lines, (line) => line.steps) ?? [],
    intervals: said(lines, (line) => line.intervals),
    instructionChanges: said(lines, (line) => line.instructionChanges) ?? [],
    instructions: null,
    dataSchedule: 'weekly',
    startDate: said(lines, (line) => line.goalStart),
    ...standingOf(own),
    carriedFromId: null,
    objectives,
    version: 1,
    updatedAt: reading.now,
  };
  const entries = readEach(lines.filter(isEntry), (line) => {
    const place = {
      iepId,
      goalId: goal.id,
      objectiveId: objectiveIds.get(line) ?? null,
      measure: goal.measure,
    };
    return entryOf(line, place, line.score ? values.score(line.score) : NO_SCORE, reading);
  });
  return { goal, entries };
}

/** One IEP's goals in the sheet's order, with its entries, some of which may have no goal. */
export function goalsAndEntriesOf(lines: Line[], iepId: string, reading: IepReading) {
  const parts = readEach(byWording(lines, 'goal').values(), (part) => {
    const text = part[0]?.goal?.value;
    if (text) return goalOf(text, part, iepId, reading);
    const place = { iepId, goalId: null, objectiveId: null, measure: null };
    return {
      goal: null,
      entries: readEach(part.filter(isEntry), (line) => entryOf(line, place, NO_SCORE, reading)),
    };
  });
  return { goals: parts.flatMap(({ goal }) => goal ?? []), entries: parts.flatMap(({ entries }) => entries) };
}

import {
  DEFAULT_MASTERY,
  impliedDirection,
  definitionOf,
  NO_SCORE,
  type Goal,
  type GoalReading,
  type Iep,
} from '@iep/domain';
import { ANY_HELP } from '../cells/help';
import type { Ask } from '../findings';
import type { ProposedField } from '../interpretation';
import { areExported } from '../lines/keys';
import { hasUnread, type Line } from '../lines/lines';
import { said, type Stated } from '../lines/stated';
import { quote } from '../problems';
import { directionFor, levelsDiffer, skillDirection, wordingOf } from './aims';
import { entriesOf, type IepReading } from './entries';
import { aimOf, byWording, objectivesOf } from './objectives';
import { withObservedMinutes } from './observed-minutes';
import { scaleOf } from './scale';
import { withOwnScores } from './score-columns';
import { valueReader } from './values';
import { wordedLevels } from './wording';

/** A goal's scores cannot be judged without these. */
const SETUP = [
  'objective',
  'measure',
  'unit',
  'direction',
  'baseline',
  'target',
  'mastery',
  'mostHelp',
  'status',
  'goalStart',
  'dueDate',
  'steps',
  'intervals',
  'instructionChanges',
] satisfies Line['unread'];

function masteryAndHelpOf(lines: Line[], rule: GoalReading['mastery']) {
  const mostHelp = said(lines, (line) => line.mostHelp) ?? rule?.mostHelp ?? null;
  return {
    mastery: { ...(rule ?? DEFAULT_MASTERY), mostHelp: mostHelp === ANY_HELP ? null : mostHelp },
    tracksPrompts: mostHelp !== null || (!areExported(lines) && lines.some((line) => line.promptLevel)),
  };
}

function goalOf({ value: text, cell }: Stated<string>, all: Line[], iep: Iep, reading: IepReading, ask: Ask) {
  const isExport = areExported(all);
  const wording = wordingOf(text, isExport, reading);
  const written = withOwnScores(all, wording, ask);
  const { scale, proposed, ...plainNumbers } = scaleOf(written, wording, ask);
  function orProposed<Value>(field: ProposedField, stated: Value | null, worded: Value | null): Value | null {
    if (stated === null && worded !== null) proposed.push(field);
    return stated ?? worded;
  }

  const isRate = definitionOf(scale.measure).perMinutes;
  const lines = isRate ? withObservedMinutes(written, reading.findings) : written;
  const scores = lines.flatMap((line) => line.score?.value ?? []);
  const values = valueReader({ ...scale, ...plainNumbers }, scores, !isExport, ask);
  const { own, objectives, objectiveIds } = objectivesOf(lines, values, reading.newId);

  const stated = aimOf(own, values);
  const worded = wordedLevels(wording, scale);
  const baseline = orProposed('baseline', stated.baseline, worded.baseline);
  let target = orProposed('target', stated.target, worded.target);
  const standIn = target === null ? objectives.find((objective) => objective.target !== null) : undefined;
  const aim = { baseline, target, ...standIn, ...scale, text };
  const statedTarget = own.find((line) => line.target)?.target;
  const direction =
    orProposed(
      'direction',
      said(lines, (line) => line.direction),
      levelsDiffer(aim)
        ? null
        : (wording.direction ??
            (aim.target === null || impliedDirection(aim) ? null : skillDirection(aim, wording))),
    ) ?? directionFor(aim, lines.find((line) => line.target)?.target?.cell ?? cell, ask);
  if (statedTarget && direction === 'increase') target = values.risingTarget(statedTarget);

  const goal: Goal = {
    id: reading.newId(),
    iepId: iep.id,
    // A number only says which goal is meant.
    title: said(lines, ({ goalTitle }) =>
      isExport || /\p{L}/u.test(goalTitle?.value ?? '') ? goalTitle : undefined,
    ),
    text,
    area: orProposed(
      'area',
      said(lines, (line) => line.area),
      wording.area,
    ),
    ...scale,
    direction,
    baseline,
    target,
    ...masteryAndHelpOf(
      lines,
      orProposed(
        'mastery',
        said(lines, (line) => line.mastery),
        wording.mastery,
      ),
    ),
    steps: said(lines, (line) => line.steps) ?? [],
    intervals: said(lines, (line) => line.intervals),
    instructionChanges: said(lines, (line) => line.instructionChanges) ?? [],
    instructions: null,
    dataSchedule: 'weekly',
    startDate: said(lines, (line) => line.goalStart),
    dueDate: orProposed(
      'dueDate',
      stated.dueDate,
      (wording.dueDate ?? '') > iep.startDate ? wording.dueDate : null,
    ),
    status: stated.status,
    carriedFromId: null,
    objectives,
    version: 1,
    updatedAt: reading.now,
  };
  const entries = entriesOf(lines, reading, (line) => ({
    place: {
      iepId: iep.id,
      goalId: goal.id,
      objectiveId: objectiveIds.get(line) ?? null,
      measure: goal.measure,
    },
    score: line.score ? values.score(line.score) : NO_SCORE,
  }));
  return { goal, proposed, entries };
}

/** One IEP's goals in the sheet's order, with its entries, some of which may have no goal. */
export function goalsAndEntriesOf(lines: Line[], iep: Iep, reading: IepReading) {
  const { findings, student } = reading;
  const byGoal = byWording(lines, 'goal');
  const goals = findings.sound(byGoal, ([key, part]) => {
    const text = part[0]?.goal;
    if (!text || part.some((line) => hasUnread(line, SETUP))) return undefined;
    const subject = `${student.name.value.written}: ${quote(text.value).slice(1, -1)}`;
    return goalOf(text, part, iep, reading, findings.askAbout(`${student.key}, goal ${key}`, subject));
  });
  const place = { iepId: iep.id, goalId: null, objectiveId: null, measure: null };
  const withoutGoal = entriesOf(byGoal.get('') ?? [], reading, () => ({ place, score: NO_SCORE }));
  return {
    goals: goals.map(({ goal }) => goal),
    proposed: goals
      .filter(({ proposed }) => proposed.length > 0)
      .map(({ goal, proposed }) => [goal.id, proposed] as const),
    entries: [...goals.flatMap(({ entries }) => entries), ...withoutGoal],
  };
}

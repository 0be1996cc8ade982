import { formatNumber, formatValue } from '@iep/domain';
import type { ReportGoal, ReportModel } from '../model';
import { WORDS } from '../words';
import { joined, type Cell, type Row, type Table } from './blocks';
import { iepLabel } from './headed-content';
import { numberRow, numberTable } from './number-table';

function whyNoLatest({ count, objectives }: ReportGoal): string {
  if (objectives.some((objective) => objective.count > 0)) return WORDS.seeObjectives;
  return count > 0 ? WORDS.noScore : WORDS.noData;
}

function goalRow(model: ReportModel, goal: ReportGoal, number: number): Row {
  const { aim, latest } = goal;
  // The unit is said once, under the title, since it may be long.
  const level = (value: number | null): Cell =>
    value === null
      ? { text: WORDS.notSet, muted: true }
      : { text: formatValue({ ...aim, unit: null }, value) };
  const note = joined(' · ', [
    aim.unit && WORDS.inUnit(aim.unit),
    aim.direction === 'decrease' && WORDS.lowerIsBetter,
    goal.needsSetup && WORDS.needsSetup,
    WORDS.retired[goal.status],
    iepLabel(model.ieps, model.goals, goal),
  ]);
  return {
    note,
    cells: [
      { text: `${number}. ${goal.title}` },
      level(aim.baseline),
      latest ? { ...level(latest.value), bold: true } : { text: whyNoLatest(goal), muted: true },
      level(aim.target),
      { text: formatNumber(goal.totalMinutes) },
    ],
  };
}

const minutesRow = (name: string, minutes: number, bold = false): Row =>
  numberRow(name, [null, null, null, minutes], { bold });

export function overviewTable(model: ReportModel): Table {
  const { onGoalsLeftOut, withoutGoal, total } = model.minutes;
  return numberTable(
    WORDS.goal,
    [WORDS.baseline, WORDS.latest, WORDS.target, WORDS.sdiMinutes],
    [
      ...model.goals.map((goal, index) => goalRow(model, goal, index + 1)),
      ...(onGoalsLeftOut > 0 ? [minutesRow(WORDS.goalsLeftOut, onGoalsLeftOut)] : []),
      ...(withoutGoal > 0 ? [minutesRow(WORDS.noGoal, withoutGoal)] : []),
      minutesRow(WORDS.totalMinutes, total, true),
    ],
  );
}

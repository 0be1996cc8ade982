import { formatDateRange, formatNumber, formatValue } from '@iep/domain';
import type { ReportGoal, ReportModel } from '../model';
import { WORDS } from '../words';
import { joined, type Cell, type Row, type Table } from './blocks';

/** Tells apart the goals of two IEPs, which often have the same title. */
export function iepLabel({ goals, ieps }: ReportModel, { iepId }: ReportGoal): string | undefined {
  const iep = ieps.find(({ id }) => id === iepId);
  return iep && goals.some((goal) => goal.iepId !== iepId) ? WORDS.ofIep(formatDateRange(iep)) : undefined;
}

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
    iepLabel(model, goal),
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

const minutesRow = (name: string, minutes: number, bold = false): Row => ({
  cells: [name, '', '', '', formatNumber(minutes)].map((text) => ({ text, bold })),
});

export function overviewTable(model: ReportModel): Table {
  const { onGoalsLeftOut, withoutGoal, total } = model.minutes;
  return {
    kind: 'table',
    look: 'ruled',
    rowHeaders: true,
    columns: [
      { caption: WORDS.goal, share: 3 },
      ...[WORDS.baseline, WORDS.latest, WORDS.target, WORDS.sdiMinutes].map((caption) => ({
        caption,
        share: 1,
        alignRight: true,
      })),
    ],
    rows: [
      ...model.goals.map((goal, index) => goalRow(model, goal, index + 1)),
      ...(onGoalsLeftOut > 0 ? [minutesRow(WORDS.goalsLeftOut, onGoalsLeftOut)] : []),
      ...(withoutGoal > 0 ? [minutesRow(WORDS.noGoal, withoutGoal)] : []),
      minutesRow(WORDS.totalMinutes, total, true),
    ],
  };
}

import { formatNumber } from '@iep/domain';
import type { ReportGoal, ReportModel } from '../model';
import type { Words } from '../words';
import { joined, type Cell, type Row, type Table } from './blocks';
import { iepLabel } from './headed-content';
import { numberRow, numberTable } from './number-table';

function whyNoLatest({ count, objectives }: ReportGoal, words: Words): string {
  if (objectives.some((objective) => objective.count > 0)) return words.seeObjectives;
  return count > 0 ? words.noScore : words.noData;
}

function levelCells(goal: ReportGoal, words: Words): [Cell, Cell, Cell] {
  const { aim, latest } = goal;
  // The unit is said once, under the title, since it may be long.
  const level = (value: number | null): Cell =>
    value === null
      ? { text: words.notSet, muted: true }
      : { text: words.format.value({ ...aim, unit: null }, value) };
  return [
    level(aim.baseline),
    latest
      ? {
          ...level(latest.credited ?? latest.value),
          bold: true,
          detail: latest.credited === null ? undefined : words.withMoreHelp(level(latest.value).text),
        }
      : { text: whyNoLatest(goal, words), muted: true },
    level(aim.target),
  ];
}

const titleCell = ({ title }: ReportGoal, index: number): Cell => ({ text: `${index + 1}. ${title}` });

const remarks = (model: ReportModel, goal: ReportGoal, words: Words): string =>
  joined(' · ', [
    goal.aim.unit && words.inUnit(goal.aim.unit),
    goal.aim.direction === 'decrease' && words.lowerIsBetter,
    goal.needsSetup && words.needsSetup,
    words.retired[goal.status],
    iepLabel(model.ieps, model.goals, goal, words),
  ]);

const minutesRow = (name: string, minutes: number, bold = false): Row =>
  numberRow(name, [null, null, null, minutes], { bold });

export function minutesOverview(model: ReportModel, words: Words): Table {
  const { onGoalsLeftOut, withoutGoal, total } = model.minutes;
  return numberTable(
    words.goal,
    [words.baseline, words.latest, words.target, words.sdiMinutes],
    [
      ...model.goals.map((goal, index) => ({
        cells: [
          titleCell(goal, index),
          ...levelCells(goal, words),
          { text: formatNumber(goal.totalMinutes) },
        ],
        note: remarks(model, goal, words),
      })),
      ...(onGoalsLeftOut > 0 ? [minutesRow(words.goalsLeftOut, onGoalsLeftOut)] : []),
      ...(withoutGoal > 0 ? [minutesRow(words.noGoal, withoutGoal)] : []),
      minutesRow(words.totalMinutes, total, true),
    ],
  );
}

function statusRow(model: ReportModel, goal: ReportGoal, index: number, words: Words): Row {
  const { judgment, latest, points } = goal;
  const last = points.at(-1);
  const hadHelp = last && (last.prompted || (last.independent ?? last.value) < last.value);
  const [baseline, now, target] = levelCells(goal, words);
  return {
    cells: [titleCell(goal, index), { text: judgment?.label ?? '', bold: true, mark: judgment?.status }],
    note: joined(' · ', [
      goal.aim.baseline !== null && `${words.baseline} ${baseline.text}`,
      latest
        ? joined(' ', [words.latest, now.text, now.detail ? `(${now.detail})` : hadHelp && words.withHelp])
        : now.text,
      goal.aim.target !== null && `${words.target} ${target.text}`,
      remarks(model, goal, words),
    ]),
  };
}

/** The figures go under each goal, so that titles and statuses have room for a line each. */
export const statusOverview = (model: ReportModel, words: Words): Table => ({
  kind: 'table',
  look: 'ruled',
  rowHeaders: true,
  columns: [
    { caption: words.goal, share: 3 },
    { caption: words.status, share: 2 },
  ],
  rows: model.goals.map((goal, index) => statusRow(model, goal, index, words)),
});

import { parseRichText } from '@iep/domain';
import type { Judgment, ReportGoal, ReportModel, ReportProgress } from '../model';
import type { Words } from '../words';
import { heading, joined, paragraph, plain, type Block } from './blocks';
import { commentParagraph } from './comments';
import { scoresTable } from './entry-tables';
import { figureNotes, figurePanels } from './figures';
import { iepLabel } from './headed-content';
import { stepTable } from './step-table';

const CHART_HEIGHTS = { goal: 196, objective: 176 };

interface Part {
  name: string;
  level: 2 | 3;
  progress: ReportProgress;
  labels: (string | null | undefined)[];
  /** What is said before the figures. */
  lead: Block[];
  notices: (string | false)[];
  minutes: number;
  chartHeight: number;
}

/** A goal and an objective are reported by the same rules. */
function partBlocks(
  { name, level, progress, labels, lead, notices, minutes, chartHeight }: Part,
  words: Words,
): Block[] {
  const { language, aim, points, trend, steps, entries } = progress;
  const about = joined(' · ', [
    ...labels,
    words.due(words.format.longDate(aim.dueDate)),
    aim.direction === 'decrease' && words.lowerIsBetter,
    words.retired[progress.status],
  ]);
  const chart: Block = { kind: 'figure', chart: { language, aim, points, trend }, height: chartHeight };
  return [
    heading(level, name),
    ...paragraph(plain(about), { tone: 'muted', leadsIn: true }),
    ...paragraph(parseRichText(progress.text), { leadsIn: true }),
    ...lead,
    ...paragraph(plain(joined(' ', notices)), { tone: 'notice', leadsIn: true }),
    ...(progress.scored > 0 ? [chart] : []),
    ...figurePanels(progress, minutes, words),
    ...figureNotes(progress, minutes, words),
    ...(steps.length > 0 ? [stepTable(steps, words)] : []),
    ...(entries.length > 0 ? [scoresTable(entries, aim, words)] : []),
  ];
}

const judgmentBlocks = ({ status, label, narrative, comments }: Judgment, words: Words): Block[] => [
  { kind: 'status', status, label },
  ...paragraph(plain(narrative)),
  ...comments.flatMap((comment) => commentParagraph(comment, words)),
];

export function goalSection(model: ReportModel, goal: ReportGoal, number: number, words: Words): Block[] {
  const objectivesHaveData = goal.objectives.some(({ count }) => count > 0);
  const ownPart: Part = {
    name: `${number}. ${goal.title}`,
    level: 2,
    progress: goal,
    labels: [goal.area && words.areas[goal.area], iepLabel(model.ieps, model.goals, goal, words)],
    lead: goal.judgment ? judgmentBlocks(goal.judgment, words) : [],
    notices: [
      goal.count === 0 && (objectivesHaveData ? words.onlyOnObjectives : words.noDataInRange),
      goal.needsSetup && words.setupNotice(goal.aim, goal.aim.target),
    ],
    minutes: goal.totalMinutes,
    chartHeight: CHART_HEIGHTS.goal,
  };
  const objectiveParts = goal.objectives.map((objective, index): Part => ({
    name: words.objective(`${number}.${index + 1}`),
    level: 3,
    progress: objective,
    labels: [],
    lead: [],
    notices: [objective.count === 0 && words.noDataInRange],
    minutes: objective.sdiMinutes,
    chartHeight: CHART_HEIGHTS.objective,
  }));
  return [ownPart, ...objectiveParts].flatMap((part) => partBlocks(part, words));
}

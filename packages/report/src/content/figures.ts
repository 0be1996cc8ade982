import { formatDate, formatMean, formatNumber, formatValue, MEASURES, type Aim } from '@iep/domain';
import type { ReportProgress } from '../model';
import { WORDS } from '../words';
import { joined, paragraph, plain, type Block, type Cell, type Table } from './blocks';

type Figure = Cell & { caption: string };

/** Past this many characters in a value, six figures no longer fit side by side. */
const LONGEST_IN_ONE_ROW = 9;

const level = ({ measure, unit }: Aim, caption: string, value: number | null): Figure =>
  value === null
    ? { caption, text: WORDS.notSet, muted: true }
    : { caption, text: formatValue({ measure, unit }, value) };

function scoreFigures({ aim, count, scored, mean, latest }: ReportProgress): Figure[] {
  const noScore = { text: WORDS.noScore, muted: true };
  const answer = aim.measure && MEASURES[aim.measure].valueNames?.at(-1);
  return [
    { caption: WORDS.entries, text: formatNumber(count), detail: WORDS.scored(scored) },
    {
      caption: WORDS.mean,
      ...(mean === null
        ? noScore
        : { text: formatMean(aim, mean, scored), detail: answer ? WORDS.wereAnswer(answer) : '' }),
    },
    {
      caption: WORDS.latest,
      ...(latest ? { text: formatValue(aim, latest.value), detail: formatDate(latest.date) } : noScore),
    },
  ];
}

const panel = (figures: Figure[]): Table => ({
  kind: 'table',
  look: 'panel',
  columns: figures.map(({ caption }) => ({ caption, share: 1 })),
  rows: [{ cells: figures.map(({ caption, ...cell }) => ({ ...cell, bold: !cell.muted })) }],
});

export function figurePanels(progress: ReportProgress, minutes: number): Table[] {
  const { aim } = progress;
  const levels = [level(aim, WORDS.baseline, aim.baseline), level(aim, WORDS.target, aim.target)];
  const scores = progress.count > 0 ? scoreFigures(progress) : [];
  const sdi = { caption: WORDS.sdiMinutes, text: formatNumber(minutes) };
  const all = [...levels, ...scores, sdi];
  return scores.length === 0 || all.every(({ text }) => text.length <= LONGEST_IN_ONE_ROW)
    ? [panel(all)]
    : [panel([...levels, sdi]), panel(scores)];
}

function masteryOutcome({ points, mastery: { firstMetOn, stillMeeting } }: ReportProgress): string | null {
  if (!firstMetOn) return points.length > 0 ? WORDS.notMet : null;
  return (stillMeeting ? WORDS.stillMeeting : WORDS.noLongerMeeting)(formatDate(firstMetOn));
}

/** What the figures leave unsaid: pooled trials, whose minutes they are, and the mastery rule. */
export function figureNotes(progress: ReportProgress, minutes: number): Block[] {
  const { aim, pooled, sdiMinutes } = progress;
  const totals = joined(' ', [
    pooled && WORDS.pooled(pooled.correct, pooled.attempts),
    minutes > sdiMinutes && WORDS.minutesOnObjectives(minutes - sdiMinutes),
  ]);
  const mastery =
    aim.target !== null && joined(' ', [WORDS.masteryRule(aim.mastery), masteryOutcome(progress)]);
  return paragraph(plain(joined('\n', [totals, mastery])));
}

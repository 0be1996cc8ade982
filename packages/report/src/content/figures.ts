import {
  formatDate,
  formatMean,
  formatNumber,
  formatScore,
  formatSeconds,
  formatValue,
  MEASURES,
  PROMPT_LEVELS,
  sum,
  trialsPercent,
  type Aim,
  type MeasureKind,
  type PromptLevel,
} from '@iep/domain';
import type { ReportProgress } from '../model';
import { WORDS } from '../words';
import { joined, paragraph, plain, type Block, type Cell, type Table } from './blocks';

type Figure = Cell & { caption: string };

/** A longer unit is said once, under the figures. */
const LONGEST_REPEATED_UNIT = 5;

/** In characters: past either, six figures no longer fit side by side. */
const ONE_ROW = { longest: 9, together: 35 };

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

const panel = (figures: Figure[], note?: string): Table => ({
  kind: 'table',
  look: 'panel',
  columns: figures.map(({ caption }) => ({ caption, share: 1 })),
  rows: [{ note, cells: figures.map(({ caption, ...cell }) => ({ ...cell, bold: !cell.muted })) }],
});

export function figurePanels(progress: ReportProgress, minutes: number): Table[] {
  const { unit } = progress.aim;
  const unitNote = unit && unit.length > LONGEST_REPEATED_UNIT ? WORDS.scoresIn(unit) : undefined;
  const aim = { ...progress.aim, unit: unitNote ? null : unit };
  const levels = [level(aim, WORDS.baseline, aim.baseline), level(aim, WORDS.target, aim.target)];
  const scores = progress.count > 0 ? scoreFigures({ ...progress, aim }) : [];
  const sdi = { caption: WORDS.sdiMinutes, text: formatNumber(minutes) };
  const all = [...levels, ...scores, sdi];
  const lengths = all.map(({ text }) => text.length);
  return scores.length === 0 || (Math.max(...lengths) <= ONE_ROW.longest && sum(lengths) <= ONE_ROW.together)
    ? [panel(all, unitNote)]
    : [panel([...levels, sdi]), panel(scores, unitNote)];
}

function masteryOutcome({ points, mastery: { firstMetOn, stillMeeting } }: ReportProgress): string | null {
  if (!firstMetOn) return points.length > 0 ? WORDS.notMet : null;
  return (stillMeeting ? WORDS.stillMeeting : WORDS.noLongerMeeting)(formatDate(firstMetOn));
}

function helpSentences({ independence }: ReportProgress, kind: MeasureKind): string {
  if (!independence) return '';
  const { trials, entries } = independence;
  const counts = PROMPT_LEVELS.map((level): [PromptLevel, number] => [level, entries[level] ?? 0]).filter(
    ([, count]) => count > 0,
  );
  return joined(' ', [
    trials &&
      WORDS.measures.independentTrials(
        kind,
        trials.independent,
        trials.attempts,
        trialsPercent(trials.independent, trials.attempts),
      ),
    counts.length > 0 && WORDS.measures.helpByEntry(counts),
  ]);
}

/** What the figures leave unsaid: pooled counts, help, whose minutes they are, and the mastery rule. */
export function figureNotes(progress: ReportProgress, minutes: number): Block[] {
  const { aim, pooled, pooledRate, intervals, sdiMinutes } = progress;
  const { kind } = MEASURES[aim.measure ?? 'number'];
  const totals = joined(' ', [
    pooled && WORDS.measures.pooled(kind, pooled.correct, pooled.attempts),
    pooledRate && WORDS.measures.pooledRate(formatScore(aim, pooledRate)),
    intervals && WORDS.measures.intervals(formatSeconds(intervals.seconds), intervals.method),
    minutes > sdiMinutes && WORDS.minutesOnObjectives(minutes - sdiMinutes),
  ]);
  const mastery =
    aim.target !== null && joined('\n', [WORDS.masteryRule(aim.mastery), masteryOutcome(progress)]);
  return paragraph(plain(joined('\n', [totals, helpSentences(progress, kind), mastery])));
}

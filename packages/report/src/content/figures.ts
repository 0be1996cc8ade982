import {
  formatNumber,
  definitionOf,
  PROMPT_LEVELS,
  sum,
  trialsPercent,
  type Aim,
  type MeasureKind,
  type PromptLevel,
} from '@iep/domain';
import type { ReportProgress } from '../model';
import type { Words } from '../words';
import { joined, paragraph, plain, type Block, type Cell, type Table } from './blocks';

type Figure = Cell & { caption: string };

/** A longer unit is said once, under the figures. */
const LONGEST_REPEATED_UNIT = 5;

/** In characters: past either, six figures no longer fit side by side. */
const ONE_ROW = { longest: 9, together: 35 };

const level = ({ measure, unit }: Aim, caption: string, value: number | null, words: Words): Figure =>
  value === null
    ? { caption, text: words.notSet, muted: true }
    : { caption, text: words.format.value({ measure, unit }, value) };

function scoreFigures({ aim, count, scored, mean, latest }: ReportProgress, words: Words): Figure[] {
  const noScore = { text: words.noScore, muted: true };
  const answer = definitionOf(aim.measure).valueNames && words.format.value(aim, 1);
  return [
    { caption: words.entries, text: formatNumber(count), detail: words.scored(scored) },
    {
      caption: words.mean,
      ...(mean === null
        ? noScore
        : { text: words.format.mean(aim, mean, scored), detail: answer ? words.wereAnswer(answer) : '' }),
    },
    {
      caption: words.latest,
      ...(latest
        ? {
            text: words.format.value(aim, latest.credited ?? latest.value),
            detail: words.format.date(latest.date),
          }
        : noScore),
    },
  ];
}

const panel = (figures: Figure[], note?: string): Table => ({
  kind: 'table',
  look: 'panel',
  columns: figures.map(({ caption }) => ({ caption, share: 1 })),
  rows: [{ note, cells: figures.map(({ caption, ...cell }) => ({ ...cell, bold: !cell.muted })) }],
});

export function figurePanels(progress: ReportProgress, minutes: number, words: Words): Table[] {
  const { unit } = progress.aim;
  const unitNote = unit && unit.length > LONGEST_REPEATED_UNIT ? words.scoresIn(unit) : undefined;
  const aim = { ...progress.aim, unit: unitNote ? null : unit };
  const { latest } = progress;
  const note = joined(' ', [
    unitNote,
    latest && latest.credited !== null && words.latestWithHelp(words.format.value(aim, latest.value)),
  ]);
  const levels = [
    level(aim, words.baseline, aim.baseline, words),
    level(aim, words.target, aim.target, words),
  ];
  const scores = progress.count > 0 ? scoreFigures({ ...progress, aim }, words) : [];
  const sdi = { caption: words.sdiMinutes, text: formatNumber(minutes) };
  const all = [...levels, ...scores, sdi];
  const lengths = all.map(({ text }) => text.length);
  return scores.length === 0 || (Math.max(...lengths) <= ONE_ROW.longest && sum(lengths) <= ONE_ROW.together)
    ? [panel(all, note)]
    : [{ ...panel([...levels, sdi]), continues: true }, panel(scores, note)];
}

function masteryOutcome(
  { points, mastery: { firstMetOn, stillMeeting } }: ReportProgress,
  words: Words,
): string | null {
  if (!firstMetOn) return points.length > 0 ? words.notMet : null;
  return (stillMeeting ? words.stillMeeting : words.noLongerMeeting)(words.format.longDate(firstMetOn));
}

function helpSentences({ independence }: ReportProgress, kind: MeasureKind, words: Words): string {
  if (!independence) return '';
  const { trials, entries } = independence;
  const counts = PROMPT_LEVELS.map((level): [PromptLevel, number] => [level, entries[level] ?? 0]).filter(
    ([, count]) => count > 0,
  );
  return joined(' ', [
    trials &&
      words.measures.independentTrials(
        kind,
        trials.independent,
        trials.attempts,
        trialsPercent(trials.independent, trials.attempts),
      ),
    counts.length > 0 && words.measures.helpByEntry(counts),
  ]);
}

/** What the figures leave unsaid: pooled counts, help, whose minutes they are, and the mastery rule. */
export function figureNotes(progress: ReportProgress, minutes: number, words: Words): Block[] {
  const { aim, pooled, pooledRate, intervals, sdiMinutes } = progress;
  const { kind } = definitionOf(aim.measure);
  const totals = joined(' ', [
    pooled && words.measures.pooled(kind, pooled.correct, pooled.attempts),
    pooledRate && words.measures.pooledRate(words.format.score(aim, pooledRate)),
    intervals && words.measures.intervals(words.format.seconds(intervals.seconds), intervals.method),
    minutes > sdiMinutes && words.minutesOnObjectives(minutes - sdiMinutes),
  ]);
  const mastery =
    aim.target !== null && joined('\n', [words.masteryRule(aim.mastery), masteryOutcome(progress, words)]);
  return paragraph(plain(joined('\n', [totals, helpSentences(progress, kind, words), mastery])));
}

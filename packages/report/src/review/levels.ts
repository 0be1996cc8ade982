/** Where a student began and is now, in figures that a parent can find among the entries. */
import { creditedScore, directionSign, MEASURES, median, sum, type Aim, type Progress } from '@iep/domain';

export type CurrentLevel =
  | { basis: 'latest' | 'scores' | 'days'; value: number }
  /** Yes or no: how many of the last scores were the answer that the goal wants. */
  | { basis: 'answers'; value: number; count: number; of: number };

const RECENT_ANSWERS = 5;
/** Of the distance to the target. A smaller rise is the ordinary wobble of flat scores. */
const LEAST_GAIN = 0.05;

const isYesOrNo = ({ measure }: Aim) => MEASURES[measure ?? 'number'].valueNames !== undefined;

/** A rule that counts days adds up each day's counts, so its target is no match for one entry. */
function dailyTotals({ aim, scores }: Progress): number[] | null {
  if (aim.mastery.by !== 'days' || MEASURES[aim.measure ?? 'number'].perDay !== 'sum') return null;
  const totals = new Map<string, number>();
  for (const { sessionDate, value } of scores)
    totals.set(sessionDate, (totals.get(sessionDate) ?? 0) + value);
  return totals.size >= 3 && totals.size < scores.length ? [...totals.values()] : null;
}

const valuesOf = (progress: Progress) => dailyTotals(progress) ?? progress.scores.map(({ value }) => value);

export function currentLevel(progress: Progress): CurrentLevel | null {
  const { aim, scores, recentLevel } = progress;
  const latest = scores.at(-1);
  if (!latest) return null;
  if (isYesOrNo(aim) && scores.length > 1) {
    const wanted = Number(aim.direction === 'increase');
    const recent = scores.slice(-RECENT_ANSWERS);
    const count = recent.filter(({ value }) => value === wanted).length;
    return { basis: 'answers', value: wanted, count, of: recent.length };
  }
  const totals = dailyTotals(progress);
  if (totals) return { basis: 'days', value: median(totals.slice(-3)) };
  return recentLevel === null
    ? { basis: 'latest', value: latest.value }
    : { basis: 'scores', value: recentLevel };
}

/** `recentLevel` without the trials that had more help than the goal allows. Null if that changes nothing. */
export function creditedLevel({ aim, scores, recentLevel }: Progress): number | null {
  const credited = scores.slice(-3).flatMap((score) => creditedScore(score, aim)?.value ?? []);
  return credited.length === 3 && median(credited) !== recentLevel ? median(credited) : null;
}

/** The baseline or, with none, the first score. Null when that is also the latest. */
export const startingLevel = (progress: Progress): number | null =>
  progress.aim.baseline ?? (progress.scores.length > 1 ? (valuesOf(progress)[0] ?? null) : null);

/** Whether the goal is to keep a level that the student already had. */
export const isHolding = ({ baseline, target, direction }: Aim): boolean =>
  baseline !== null && target !== null && directionSign(direction) * (baseline - target) >= 0;

/** Both the last scores and the outlook's steadier estimate have to be better than the start. */
export function hasGained(progress: Progress): boolean {
  const { aim, outlookBasis } = progress;
  const values = valuesOf(progress);
  const sign = directionSign(aim.direction);
  if (values.length < 3) return false;
  if (isYesOrNo(aim)) {
    const half = Math.floor(values.length / 2);
    return sign * (sum(values.slice(-half)) - sum(values.slice(0, half))) > 0;
  }
  const start = aim.baseline ?? median(values.slice(0, 3));
  const recent = median(values.slice(-3));
  const least = LEAST_GAIN * Math.abs((aim.target ?? start) - start) + 1e-9;
  return sign * (recent - start) > 0 && sign * ((outlookBasis.levelNow ?? recent) - start) > least;
}

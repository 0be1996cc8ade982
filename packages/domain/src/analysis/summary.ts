import { isScored, totalMinutes, type ScoredEntry } from '../entries';
import type { Entry } from '../schemas/record';
import { independenceOf, type Independence } from './help';
import { mean } from './statistics';

export interface Summary {
  /** All entries, with or without a score. */
  count: number;
  scored: number;
  /** Of the stored values, so that a parent can check it by hand. */
  mean: number | null;
  latest: ScoredEntry | null;
  /** Trials only: all correct answers and all attempts. Null if a sheet gave some as bare percentages. */
  pooled: { correct: number; attempts: number } | null;
  independence: Independence | null;
  sdiMinutes: number;
}

export function pooledTrials(scores: ScoredEntry[]): Summary['pooled'] {
  const pooled = { correct: 0, attempts: 0 };
  for (const { correct, attempts } of scores) {
    if (attempts === null) return null;
    pooled.correct += correct ?? 0;
    pooled.attempts += attempts;
  }
  return scores.length > 0 ? pooled : null;
}

/** `entries` are in the record's order. */
export function summarize(entries: Entry[]): Summary {
  const scored = entries.filter(isScored);

  return {
    count: entries.length,
    scored: scored.length,
    mean: scored.length > 0 ? mean(scored.map((entry) => entry.value)) : null,
    latest: scored.at(-1) ?? null,
    pooled: pooledTrials(scored),
    independence: independenceOf(scored),
    sdiMinutes: totalMinutes(entries),
  };
}

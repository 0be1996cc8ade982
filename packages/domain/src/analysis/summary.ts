import { isScored, totalMinutes, type ScoredEntry } from '../entries';
import type { Entry } from '../schemas/record';
import { independenceOf, type Independence } from './help';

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

export const sum = (values: number[]): number => values.reduce((total, value) => total + value, 0);

/** `entries` are in the record's order. */
export function summarize(entries: Entry[]): Summary {
  const scored = entries.filter(isScored);
  const attempts = sum(scored.map((entry) => entry.attempts ?? 0));
  const isCounted = scored.length > 0 && scored.every((entry) => entry.attempts !== null);
  return {
    count: entries.length,
    scored: scored.length,
    mean: scored.length > 0 ? sum(scored.map((entry) => entry.value)) / scored.length : null,
    latest: scored.at(-1) ?? null,
    pooled: isCounted ? { correct: sum(scored.map((entry) => entry.correct ?? 0)), attempts } : null,
    independence: independenceOf(scored),
    sdiMinutes: totalMinutes(entries),
  };
}

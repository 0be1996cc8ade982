import { countOf, MEASURES, type Scale } from '@iep/domain';

export const CHART_WORDS = {
  aimLine: 'Aim line',
  axis: ({ measure, unit }: Scale) => {
    if (!measure) return unit ?? 'Score';
    return MEASURES[measure].hasTrials ? 'Percent correct' : (unit ?? MEASURES[measure].label);
  },
  empty: 'No scores yet',
  point: (value: string, date: string) => `${value} on ${date}`,
  oneScore: (point: string) => `Chart of 1 score: ${point}.`,
  scores: (count: number, first: string, last: string) =>
    `Chart of ${countOf(count, 'score')}, from ${first} to ${last}.`,
  spread: (lowest: string, highest: string) => `Lowest ${lowest}, highest ${highest}.`,
  aim: (from: string, to: string) => `The aim line runs from the baseline, ${from}, to the target, ${to}.`,
};

import {
  countOf,
  formatNumber,
  PROMPT_LABELS,
  PROMPT_LEVELS,
  type INTERVAL_METHODS,
  type MeasureKind,
  type PromptLevel,
} from '@iep/domain';

const PARTS: Partial<Record<MeasureKind, { one: string; many: string; result: string }>> = {
  interval: { one: 'interval', many: 'intervals', result: '' },
  task_analysis: { one: 'step', many: 'steps', result: ' done' },
};
const partsOf = (kind: MeasureKind) => PARTS[kind] ?? { one: 'trial', many: 'trials', result: ' correct' };

const levelName = (level: PromptLevel) => PROMPT_LABELS[level].toLowerCase();

const OBSERVED = {
  momentary: 'it was happening at the end',
  partial: 'it happened at any point',
  whole: 'it lasted the whole time',
} satisfies Record<keyof typeof INTERVAL_METHODS, string>;

const KEYS = {
  duration: '**Duration** is how long it lasted.',
  latency: '**Time to begin** is how long the student took to start.',
  rate: '**Times per minute or hour** is a count divided by the time watched.',
  interval: '**Intervals** are equal parts of the time watched, each marked yes or no.',
};

/** What is particular to a measure, and to help. */
export const measures = {
  pooled: (kind: MeasureKind, correct: number, attempts: number) => {
    const { many, result } = partsOf(kind);
    return `All ${many} together: ${formatNumber(correct)}${result} of ${formatNumber(attempts)}.`;
  },
  pooledRate: (score: string) => `All observations together: ${score}.`,
  intervals: (length: string, method: keyof typeof OBSERVED) =>
    `An interval of ${length} counts if ${OBSERVED[method]}.`,
  independentTrials: (kind: MeasureKind, independent: number, attempts: number, percent: number) => {
    const { one, many } = partsOf(kind);
    return `Where help was noted by ${one}, ${formatNumber(independent)} of ${countOf(attempts, one, many)} (${percent}%) ${independent === 1 ? 'was' : 'were'} independent.`;
  },
  helpByEntry: (counts: [PromptLevel, number][]) =>
    `Help noted for a whole entry: ${counts.map(([level, count]) => `${formatNumber(count)} ${levelName(level)}`).join(', ')}.`,

  step: 'Step',
  done: 'Done',
  notDone: 'Not done',
  notTried: 'Not tried',
  outOf: (part: number, whole: number) => `${formatNumber(part)} of ${formatNumber(whole)}`,
  level: (level: PromptLevel) => PROMPT_LABELS[level],

  keys: KEYS,
  helpKey: {
    levels: `**Prompts** are help. From least to most: ${PROMPT_LEVELS.slice(1).map(levelName).join(', ')}. A score includes what was done with help.`,
    independent:
      '**Independent** means done with no prompt. Squares on a chart show that part of each score. Dots include help, and the trend follows the dots.',
    prompted: '**Triangles** are scores that were prompted as a whole.',
    limit: '**A goal that limits help** is met only by what was done within that limit.',
  },
};

import {
  correctMark,
  EntryInput,
  INCORRECT,
  levelOfMark,
  PROMPT_LABELS,
  type Measure,
  type PromptLevel,
  type Score,
} from '@iep/domain';
import type { Cell } from '../interpretation';
import { checked, refuse } from '../problems';
import { spelledAs } from './words';

const levelNamed = spelledAs<PromptLevel>({
  independent: 'independent, independently, ind, i, none, no',
  gesture: 'gesture, gestural, g',
  // V alone could be either of these two.
  verbal: 'verbal, vb',
  visual: 'visual, vis',
  model: 'model, modeling, modeled, m',
  partial_physical: 'partial physical, pp',
  full_physical: 'full physical, fp, hand over hand, hoh',
});

export const readPromptLevel = (cell: Cell): PromptLevel =>
  levelNamed(cell.text.replace(/ (?:prompt|cue|help)s?$/i, '')) ??
  refuse(cell, `Write one of: ${Object.values(PROMPT_LABELS).join(', ')}.`);

/** Help is noted, and the goal sets no limit on it. */
export const ANY_HELP = 'Any';

export const readMostHelp = (cell: Cell): PromptLevel | typeof ANY_HELP =>
  /^any(?: help)?$/i.test(cell.text) ? ANY_HELP : readPromptLevel(cell);

type Trials = Pick<Score, 'marks' | 'steps'>;

/** "Correct, Verbal, Incorrect", or a line a step: "Wet hands: Verbal". */
export function writeTrials(measure: Measure | null, { marks, steps }: Trials): string | null {
  if (marks === null) return null;
  const [right, wrong] = measure === 'interval' ? ['Yes', 'No'] : ['Correct', 'Incorrect'];
  const words = [...marks].map((mark) => {
    const level = levelOfMark(mark);
    return level ? PROMPT_LABELS[level] : mark === INCORRECT ? wrong : right;
  });
  return steps ? steps.map((step, index) => `${step}: ${words[index]}`).join('\n') : words.join(', ');
}

const outcomeNamed = spelledAs({ right: 'correct, yes', wrong: 'incorrect, no' });

export function readTrials(cell: Cell): Trials {
  const markOf = (word: string) => {
    const outcome = outcomeNamed(word);
    if (outcome === 'wrong') return INCORRECT;
    if (outcome === 'right') return correctMark(null);
    return correctMark(
      levelNamed(word) ?? refuse(cell, 'Write Correct, Incorrect or a prompt level for each trial.'),
    );
  };
  if (!cell.text.includes(':')) return { marks: cell.text.split(',').map(markOf).join(''), steps: null };
  const lines = cell.text.split('\n').map((line) => line.split(':'));
  return {
    marks: lines.map((parts) => markOf(parts.at(-1) ?? '')).join(''),
    steps: checked(
      cell,
      EntryInput.entries.steps,
      lines.map((parts) => parts.slice(0, -1).join(':')),
    ),
  };
}

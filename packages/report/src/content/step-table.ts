import type { StepResult } from '@iep/domain';
import { WORDS } from '../words';
import type { Cell, Table } from './blocks';

const words = WORDS.measures;

function latestCell({ latest }: StepResult): Cell {
  if (!latest) return { text: words.notTried, muted: true };
  if (!latest.done) return { text: words.notDone };
  return { text: latest.level ? words.levels[latest.level] : words.done };
}

export function stepTable(steps: StepResult[]): Table {
  const showsHelp = steps.some(({ help }) => help);
  return {
    kind: 'table',
    look: 'ruled',
    rowHeaders: true,
    columns: [
      { caption: words.step, share: 3 },
      { caption: words.done, share: 1, alignRight: true },
      ...(showsHelp ? [{ caption: words.levels.independent, share: 1, alignRight: true }] : []),
      { caption: WORDS.latest, share: 1 },
    ],
    rows: steps.map((result) => {
      const { step, done, attempts, help } = result;
      return {
        cells: [
          { text: step },
          { text: attempts > 0 ? words.outOf(done, attempts) : '' },
          ...(showsHelp ? [{ text: help ? words.outOf(help.independent, help.attempts) : '' }] : []),
          latestCell(result),
        ],
      };
    }),
  };
}

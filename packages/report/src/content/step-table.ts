import type { StepResult } from '@iep/domain';
import type { Words } from '../words';
import type { Cell, Table } from './blocks';

function latestCell({ latest }: StepResult, { measures }: Words): Cell {
  if (!latest) return { text: measures.notTried, muted: true };
  if (!latest.done) return { text: measures.notDone };
  return { text: latest.level ? measures.level(latest.level) : measures.done };
}

export function stepTable(steps: StepResult[], words: Words): Table {
  const { measures } = words;
  const showsHelp = steps.some(({ help }) => help);
  return {
    kind: 'table',
    look: 'ruled',
    rowHeaders: true,
    columns: [
      { caption: measures.step, share: 3 },
      { caption: measures.done, share: 1, alignRight: true },
      ...(showsHelp ? [{ caption: measures.level('independent'), share: 1, alignRight: true }] : []),
      { caption: words.latest, share: 1 },
    ],
    rows: steps.map((result) => {
      const { step, done, attempts, help } = result;
      return {
        cells: [
          { text: step },
          { text: attempts > 0 ? measures.outOf(done, attempts) : '' },
          ...(showsHelp ? [{ text: help ? measures.outOf(help.independent, help.attempts) : '' }] : []),
          latestCell(result, words),
        ],
      };
    }),
  };
}

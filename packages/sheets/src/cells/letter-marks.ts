import type { Ask } from '../findings';
import type { Cell } from '../interpretation';
import { quote } from '../problems';
import { missedReasonOf } from './marks';
import { meansNothing, wordKey } from './words';

const LETTERS = /^(?!(?:y|n|no)$)[a-z][./]?(?:[a-z]\.?)?$/i;
const WRITTEN_OUT = { absent: 'absent', missed: 'missed', none: 'N/A', zero: '0', yes: 'yes' };

/** Each teacher has a key of their own for marks such as A, NS and X. Other cells are given back as they are. */
export function spelledOut(cell: Cell, ask: Ask): Cell {
  const { text } = cell;
  if (!LETTERS.test(text) || meansNothing(text) || missedReasonOf(text)) return cell;
  const answer = ask(cell, {
    topic: `mark ${wordKey(text)}`,
    text: `What does a score of ${quote(text)} mean?`,
    message: 'This mark could mean several things. Write “absent”, “missed”, “N/A” or a score like 7/10.',
    options: {
      absent: 'The student was absent',
      missed: 'The session was missed for another reason',
      none: 'There is no score',
      zero: 'A score of 0',
      yes: 'Yes, the student did it',
    },
  });
  return { ...cell, text: WRITTEN_OUT[answer] };
}

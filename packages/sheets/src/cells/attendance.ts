import type { MissedReason } from '@iep/domain';
import type { Ask } from '../findings';
import type { Cell } from '../interpretation';
import { quote } from '../problems';
import { missedReasonOf } from './marks';
import { spelledAs, wordKey } from './words';

const REASONS: [RegExp, MissedReason][] = [
  [/\b(?:provider|teacher|therapist|slp|staff) (?:was )?(?:absent|absence|out|sick)\b/i, 'provider_absent'],
  [/\b(?:no school|school closed|snow day|holiday)\b/i, 'school_closed'],
  [
    /^(?:student |excused |unexcused )?(?:was )?(?:absent|absence|no[ -]show|not present)\b|^(?:un)?excused$/i,
    'student_absent',
  ],
  [/^(?:session )?(?:cancel|missed|not held|not seen|rescheduled)/i, 'other'],
];

/** Why a session was missed, from a status such as “Canceled - snow day”. */
export const absenceIn = (text: string): MissedReason | undefined =>
  missedReasonOf(text) ?? REASONS.find(([pattern]) => pattern.test(text))?.[1];

/** A note of “refused” or “testing” may describe a session that was held. */
export const absenceInNote = (note: string): MissedReason | undefined =>
  /^(?:refus|studentrefus|testing|sick|missed$)/.test(wordKey(note)) ? undefined : missedReasonOf(note);

/** What a formula or a habit leaves in the score of a session that never happened. */
export const isFiller = (score: string): boolean =>
  /^(?:0+(?:[.,:]0+)* ?(?:%|(?:\/|of|out of) ?\d+|\p{L}+)?|no?|false|a|x|ns)$/iu.test(score);

const answerOf = spelledAs({
  yes: 'yes, y, true, 1',
  no: 'no, n, false, 0',
  absent: 'a',
  held: 'present, p, here, attended, held, seen, delivered, provided, complete, completed, done, tardy, t, late, left early, make-up, made up, in person, virtual, remote',
});

/** Null for a session that was held. */
export function readAttendance(cell: Cell, ask: Ask): MissedReason | null {
  const heading = wordKey(cell.column);
  const reason = absenceIn(cell.text);
  // A status may as well be the goal's, such as “In progress”.
  if (reason || heading === 'status') return reason ?? null;
  const isTick = /^[✓✔☑]/.test(cell.text) || (/^x$/i.test(cell.text) && !heading.includes('attendance'));
  const answer = isTick ? 'yes' : answerOf(cell.text);
  if (answer)
    return answer === 'absent' || answer === (heading.includes('absent') ? 'yes' : 'no')
      ? 'student_absent'
      : null;
  const meant = ask(cell, {
    topic: `attendance ${cell.text.toLowerCase()}`,
    text: `What does ${quote(cell.text)} mean under ${quote(cell.column)}?`,
    message: 'This does not say whether the session was held. Write “present”, “absent” or “canceled”.',
    options: {
      held: 'The session was held',
      student_absent: 'The student was absent',
      other: 'It was missed for another reason',
    },
  });
  return meant === 'held' ? null : meant;
}

import { countOf } from '@iep/domain';
import type { LaterChanges } from './later/reapply';
import type { Restored } from './restore';

const whatToDo = (cause: string) => [
  `Deletions and revocations made after the backup could NOT be reapplied: ${cause}.`,
  'Everyone has been signed out. Before people rely on this server:',
  '  - Ask case managers to delete again any students, entries and comments, and to undo any imports.',
  '  - Ask them to check each team, family, hand-over, invite, recording link and issued report.',
  '  - Ask anyone who has since changed a password or authenticator, or deleted an account, to do it again.',
  '  - Give or end licenses again with `iep-tracker grant`.',
  'Entries saved after the backup are missing, and how many is not known.',
];

function whatWasDone({ reapplied, leftBehind: { students, entries, editedEntries } }: LaterChanges) {
  const missing = [
    students > 0 && countOf(students, 'student'),
    entries > 0 && countOf(entries, 'entry', 'entries'),
    editedEntries > 0 && `later edits to ${countOf(editedEntries, 'entry', 'entries')}`,
  ].filter(Boolean);
  return [
    reapplied.length > 0
      ? 'Reapplied from after the backup:'
      : 'Nothing was deleted or revoked after the backup.',
    ...reapplied.map(({ names, count }) => `  ${countOf(count, ...names)}`),
    'Accounts keep their latest sign-ins, passwords, authenticators and licenses.',
    missing.length > 0
      ? `NOT in the restored data, only in the data that was replaced: ${missing.join(', ')}.`
      : 'No student or entry is missing from the restored data.',
  ];
}

export function describeRestore({ students, entries, madeAt, later, keptIn }: Restored): string {
  const held = `${countOf(students, 'student')} and ${countOf(entries, 'entry', 'entries')}`;
  return [
    `Restored ${held}, as of ${madeAt.slice(0, 16).replace('T', ' ')} UTC.`,
    ...(later ? ('unknownBecause' in later ? whatToDo(later.unknownBecause) : whatWasDone(later)) : []),
    ...(keptIn ? [`The data that was replaced is kept for 30 days in ${keptIn}`] : []),
  ].join('\n');
}

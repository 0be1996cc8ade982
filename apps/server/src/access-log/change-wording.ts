/** How an addition or an edit reads, from the versions of a row. */
import {
  formatDate,
  goalTitle,
  gradeLabel,
  IEP_STATUS_LABELS,
  type AccessEvent,
  type Student,
} from '@iep/domain';
import { differenceOf, inCamelCase, type Columns } from '../corrections/corrections';
import { WORDINGS, type Find, type Rows, type Wording } from '../corrections/wording';

/** A records package leaves these changes out. */
const LOG_WORDINGS = {
  ...WORDINGS,
  ieps(iep: Rows['ieps'], find: Find): Wording {
    const { subject, fields } = WORDINGS.ieps(iep, find);
    return {
      subject,
      fields: { ...fields, Status: IEP_STATUS_LABELS[iep.archivedAt ? 'archived' : 'active'] },
    };
  },
  students: ({ firstName, lastInitial, grade, school, externalId }: Student): Wording => ({
    subject: 'The student’s details',
    fields: {
      'First name': firstName,
      'Last initial': lastInitial,
      Grade: grade && gradeLabel(grade),
      School: school,
      'Student ID': externalId,
    },
  }),
  comments({ goalId, date, text }: { goalId: string; date: string; text: string }, find: Find): Wording {
    const goal = find('goals', goalId);
    const title = goal && goalTitle(goal);
    return {
      subject: `Comment of ${formatDate(date)}${title ? `: ${title}` : ''}`,
      fields: { Date: formatDate(date), Goal: title, Comment: text },
    };
  },
};
export type ChangedTable = keyof typeof LOG_WORDINGS;

const VERBS = {
  added: 'Added',
  edited: 'Edited',
  deleted: 'Deleted',
  restored: 'Restored',
  voided: 'Voided the score in',
  unvoided: 'Removed the void from',
};

/** The summary already says these of something that is added or deleted whole. */
const IN_SUBJECT = ['Date', 'IEP', 'Goal'];

const inSentence = (subject: string) => subject.replace(/^[A-Z](?=[a-z])/, (first) => first.toLowerCase());

/** `before` is null for an addition. The result is null when nothing that people see changed. */
export function changeInWords(
  table: ChangedTable,
  before: Columns | null,
  after: Columns,
  find: Find,
): Pick<AccessEvent, 'summary' | 'changes'> | null {
  const word = (row: Columns) => LOG_WORDINGS[table](row as never, find);
  const added = ({ subject, fields }: Wording) => ({
    action: 'added' as const,
    subject,
    changes: Object.entries(fields).flatMap(([field, value]) =>
      value ? [{ field, before: null, after: value }] : [],
    ),
  });
  const change = before
    ? differenceOf(word, inCamelCase(before), inCamelCase(after))
    : added(word(inCamelCase(after)));
  if (!change) return null;
  const isWhole = change.action === 'added' || change.action === 'deleted';
  return {
    summary: `${VERBS[change.action]} ${inSentence(change.subject)}`,
    changes: change.changes.filter(({ field }) => !isWhole || !IN_SUBJECT.includes(field)),
  };
}

import { countOf } from '@iep/domain';
import { interpret } from './interpret';
import type { Context, Interpretation, ProposedField } from './interpretation';
import { openSheets } from './open/open-sheets';
import { problemAt, SheetError } from './problems';

const MOST_LISTED = 10;
const IN_FIGURES: ProposedField[] = ['measure', 'baseline', 'target', 'mastery', 'dueDate'];

export function withoutAsking({ problems, questions, records, students, notices }: Interpretation) {
  const faults = [...problems, ...questions];
  if (faults.length > 0) throw new SheetError(faults.slice(0, MOST_LISTED));

  const { length } = students
    .flatMap(({ proposed }) => Object.values(proposed))
    .filter((fields) => fields.some((field) => IN_FIGURES.includes(field)));
  const proposals = `The wording of ${countOf(length, 'goal')} gave what no column did, such as a target or mastery rule.`;
  return { records, notices: length > 0 ? [problemAt(null, proposals), ...notices] : notices };
}

/** For where nobody can be asked: throws a `SheetError` on any problem or question. */
export const readSheet = async (source: Uint8Array | string, context: Context) =>
  withoutAsking(interpret(await openSheets(source), {}, context));

/** What only a records package holds. */
import { formatDate, IssueInput, type IssuedReport } from '@iep/domain';
import * as v from 'valibot';
import { authorLabelOf } from './authors';
import type { GoalPlaces } from './goals';
import { pool } from './likeness';
import { placeOn, type Merge } from './merge';

export function mergeComments({ found, stored, input, newId }: Merge, goals: GoalPlaces): void {
  const take = pool(stored.comments, ({ goalId, date, text }) => goalId + date + text);
  input.comments = found.comments.flatMap((comment) => {
    const { date, text, authorRole } = comment;
    const goalId = placeOn(date, goals.get(comment.goalId) ?? [])?.id;
    if (!goalId || stored.comments.some(({ id }) => id === comment.id) || take(goalId + date + text))
      return [];
    return {
      id: newId(),
      goalId,
      date,
      text,
      authorRole,
      authorLabel: authorLabelOf(found, comment),
      version: 1,
    };
  });
}

export function mergeReports({ found, stored, input, problems, newId }: Merge): void {
  const keyOf = ({ issuedAt, from, to, language }: IssuedReport) => issuedAt + from + to + language;
  const ids = new Map<string | null, string>();
  const take = pool(stored.reports, keyOf);
  const added = found.reports.flatMap((report) => {
    const twin = take(keyOf(report));
    const file = found.reportFiles?.find(({ id }) => id === report.id);
    if (twin) ids.set(report.id, twin.id);
    else if (file && v.is(IssueInput.entries.model, file.model)) {
      const id = newId();
      ids.set(report.id, id);
      return { ...report, ...file, model: file.model, id };
    } else {
      const issued = formatDate(report.issuedAt.slice(0, 10));
      problems.add(
        `The report issued on ${issued} is left out, since only a records package holds its file.`,
      );
    }
    return [];
  });
  input.reports = added.map((report) => ({ ...report, supersedesId: ids.get(report.supersedesId) ?? null }));
}

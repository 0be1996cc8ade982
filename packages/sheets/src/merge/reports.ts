import { formatDateOfInstant, IssueInput, type IssuedReport } from '@iep/domain';
import * as v from 'valibot';
import { pool } from './likeness';
import type { Merge } from './merge';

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
      const issued = formatDateOfInstant(report.issuedAt);
      problems.add(
        `The report issued on ${issued} is left out, since only a records package holds its file.`,
      );
    }
    return [];
  });
  input.reports = added.map((report) => ({ ...report, supersedesId: ids.get(report.supersedesId) ?? null }));
}

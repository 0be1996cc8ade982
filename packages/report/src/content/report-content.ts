import type { ReportModel } from '../model';
import { WORDS } from '../words';
import { heading, paragraph, plain, type Content } from './blocks';
import { sessionsTable } from './entry-tables';
import { goalSection } from './goal-section';
import { headedContent } from './headed-content';
import { overviewTable } from './overview-table';
import { reportKey } from './report-key';

export function reportContent(model: ReportModel): Content {
  const { goals, notes, entriesWithoutGoal } = model;

  const isEmpty = goals.length === 0 && entriesWithoutGoal.length === 0 && model.minutes.total === 0;
  return headedContent(model, {
    title: WORDS.title,
    blocks: [
      heading(2, WORDS.overview),
      ...(isEmpty ? paragraph(plain(WORDS.noDataInRange), { tone: 'notice' }) : [overviewTable(model)]),
      ...(notes ? [heading(2, WORDS.notes), ...paragraph(plain(notes))] : []),
      ...goals.flatMap((goal, index) => goalSection(model, goal, index + 1)),
      ...(entriesWithoutGoal.length > 0
        ? [heading(2, WORDS.withoutGoal), sessionsTable(entriesWithoutGoal)]
        : []),
    ],
    key: reportKey(model),
  });
}

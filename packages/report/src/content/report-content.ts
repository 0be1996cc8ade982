import type { ReportModel } from '../model';
import { wordsIn } from '../words';
import { heading, paragraph, plain, type Content } from './blocks';
import { breakSection } from './break-section';
import { sessionsTable } from './entry-tables';
import { goalSection } from './goal-section';
import { headedContent } from './headed-content';
import { minutesOverview, statusOverview } from './overview-table';
import { reportKey } from './report-key';
import { serviceSection } from './service-section';

export function reportContent(model: ReportModel, title = wordsIn(model.language).title): Content {
  const { goals, notes, entriesWithoutGoal } = model;
  const words = wordsIn(model.language);
  const isReviewed = goals.some(({ judgment }) => judgment);
  const isEmpty = goals.length === 0 && entriesWithoutGoal.length === 0 && model.minutes.total === 0;
  const overview = isReviewed ? statusOverview : minutesOverview;
  return headedContent(model, {
    title,
    blocks: [
      heading(2, words.overview),
      ...(isEmpty ? paragraph(plain(words.noDataInRange), { tone: 'notice' }) : [overview(model, words)]),
      ...(notes ? [heading(2, words.notes), ...paragraph(plain(notes))] : []),
      ...serviceSection(model, isReviewed, words),
      ...goals.flatMap((goal, index) => goalSection(model, goal, index + 1, words)),
      ...breakSection(model, words),
      ...(entriesWithoutGoal.length > 0
        ? [heading(2, words.withoutGoal), sessionsTable(entriesWithoutGoal, words)]
        : []),
    ],
    key: reportKey(model, words),
  });
}

export { chartOf, type Chart } from './chart/chart-data';
export { describeChart } from './chart/describe-chart';
export type { Position, Stroke } from './chart/drawing';
export { distance } from './chart/geometry';
export { layOutChart } from './chart/lay-out-chart';
export { layOutSparkline } from './chart/lay-out-sparkline';
export { fileNamer, reportFileName, serviceLogFileName } from './file-name';
export type { ReportContext } from './letterhead';
export { buildReport } from './build-report';
export type { ReportModel } from './model';
export type { Block, Cell, Content, Table } from './content/blocks';
export { reportContent } from './content/report-content';
export { linkSheetContent } from './content/link-sheet';
export { frozenModel, thawModel } from './content/frozen';
export { coveredGoals, type GoalDraft } from './review/draft';
export {
  blankReview,
  buildReviewedReport,
  draftReport,
  type ReportDraft,
  type ReviewChoices,
} from './review/reviewed-report';
export { statusLabel } from './review/status';
export { statusWarning } from './review/status-warning';
export { STATUS_MARK, STATUS_MARK_PATHS } from './status-marks';
export { planPackage } from './records-package/package-plan';
export { qrPath } from './qr-path';
export { serviceLogContent } from './service-log/content';
export { buildServiceLog, type ServiceLogModel } from './service-log/model';
export { SINGLE_FACES } from './font-ranges';

export { chartOf } from './chart/chart-data';
export { describeChart } from './chart/describe-chart';
export type { Ink, Stroke } from './chart/drawing';
export { layOutChart } from './chart/lay-out-chart';
export { layOutSparkline } from './chart/lay-out-sparkline';
export { reportFileName } from './file-name';
export { buildReport, type ReportContext, type ReportModel } from './model';

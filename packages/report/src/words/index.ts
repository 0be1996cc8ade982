/** Every fixed word of the documents and their charts. Values and dates arrive already formatted. */
import { CHART_WORDS } from './chart';
import { LINK_SHEET_WORDS } from './link-sheet';
import { MEASURE_WORDS } from './measures';
import { REPORT_WORDS } from './report';
import { SERVICE_LOG_WORDS } from './service-log';

export const WORDS = {
  ...REPORT_WORDS,
  measures: MEASURE_WORDS,
  chart: CHART_WORDS,
  log: SERVICE_LOG_WORDS,
  link: LINK_SHEET_WORDS,
};

/** Every fixed word of a progress report and its charts, in each language. */
import type { Language } from '@iep/domain';
import { CHART_WORDS } from './en/chart';
import { format } from './en/format';
import { MEASURE_WORDS } from './en/measures';
import { narrative } from './en/narrative';
import { REPORT_WORDS } from './en/report';
import { LINK_SHEET_WORDS } from './link-sheet';
import { SERVICE_LOG_WORDS } from './service-log';

export const WORDS = {
  ...REPORT_WORDS,
  format,
  narrative,
  measures: MEASURE_WORDS,
  chart: CHART_WORDS,
  log: SERVICE_LOG_WORDS,
  link: LINK_SHEET_WORDS,
};
export type Words = typeof WORDS;
export const wordsIn = (language: Language): Words => ({ en: WORDS, es: WORDS })[language];

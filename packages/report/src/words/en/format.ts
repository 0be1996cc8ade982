import {
  formatDate,
  formatDateRange,
  formatHelp,
  formatMean,
  formatMonth,
  formatMonthDay,
  formatScore,
  formatSeconds,
  formatValue,
} from '@iep/domain';

export const format = {
  date: formatDate,
  /** Within a sentence. */
  longDate: formatDate,
  dateRange: formatDateRange,
  month: formatMonth,
  monthDay: formatMonthDay,
  value: formatValue,
  mean: formatMean,
  score: formatScore,
  help: formatHelp,
  seconds: formatSeconds,
};

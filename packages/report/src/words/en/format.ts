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
  type Scale,
} from '@iep/domain';

export const format = {
  date: formatDate,
  dateRange: formatDateRange,
  month: formatMonth,
  monthDay: formatMonthDay,
  value: formatValue,
  /** A value within a sentence. */
  level: (scale: Scale, value: number) =>
    scale.measure === 'yes_no' ? `“${formatValue(scale, value)}”` : formatValue(scale, value),
  mean: formatMean,
  score: formatScore,
  help: formatHelp,
  seconds: formatSeconds,
};

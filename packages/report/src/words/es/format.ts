/** Numbers are written as in English, as is usual in the United States. Month names do not depend on a device's Intl data. */
import {
  formatNumber,
  formatSeconds,
  independentTrials,
  definitionOf,
  type CalendarDate,
  type MeasureKind,
  type Scale,
  formatTimeOfDay,
} from '@iep/domain';
import type { DataTime } from '../../letterhead';
import type { Words } from '../en';
import { helpName } from './prompts';

const MONTHS =
  'enero febrero marzo abril mayo junio julio agosto septiembre octubre noviembre diciembre'.split(' ');

const monthName = (date: CalendarDate) => MONTHS[Number(date.slice(5, 7)) - 1] ?? '';
const month = (date: CalendarDate) => monthName(date).slice(0, 3);
const day = (date: CalendarDate) => Number(date.slice(8));
const monthDay = (date: CalendarDate) => `${day(date)} ${month(date)}`;
const date = (when: CalendarDate) => `${monthDay(when)} ${when.slice(0, 4)}`;

const seconds = (total: number, decimals?: number) =>
  formatSeconds(total, decimals).replace('hr', 'h').replace('sec', 'seg');

function valueOf({ measure, unit }: Scale, value: number, decimals?: number): string {
  const { kind, max, perMinutes } = definitionOf(measure);
  const number = formatNumber(value, decimals);
  const percent = () => `${number}%`;
  const time = () => seconds(value, decimals);
  const formats: Record<MeasureKind, () => string> = {
    trials: percent,
    percent,
    interval: percent,
    task_analysis: percent,
    duration: time,
    latency: time,
    frequency: () => `${number} ${number === '1' ? 'vez' : 'veces'}`,
    number: () => (unit ? `${number} ${unit}` : number),
    rating: () => `${number} de ${max}`,
    rate: () => `${number} por ${perMinutes === 1 ? 'minuto' : 'hora'}`,
    yes_no: () => (value === 1 ? 'Sí' : 'No'),
  };
  return formats[kind]();
}

/** It ends a sentence, so it leaves off its last period. */
export function timeOfData(asOf: DataTime): string {
  if (asOf === 'unknown') return 'de una sincronización incompleta';
  return `del ${format.longDate(asOf.date)}, ${formatTimeOfDay(asOf.time).replace('AM', 'a. m').replace('PM', 'p. m')}`;
}

export const format: Words['format'] = {
  date,
  longDate: (when) => `${day(when)} de ${monthName(when)} de ${when.slice(0, 4)}`,
  dateRange: ({ from, to }) => (from === to ? date(from) : `${date(from)} – ${date(to)}`),
  month,
  monthDay,
  seconds,
  value: valueOf,
  mean(scale, mean, scored) {
    const { valueNames, meanDecimals } = definitionOf(scale.measure);
    return valueNames ? `${Math.round(mean * scored)} de ${scored}` : valueOf(scale, mean, meanDecimals);
  },
  score(scale, { value, correct, attempts, count, observedMinutes }) {
    if (value === null) return 'Sin resultado';
    const shown = valueOf(scale, value);
    if (attempts !== null) return `${shown} (${correct} de ${attempts})`;
    return observedMinutes === null ? shown : `${shown} (${count} en ${formatNumber(observedMinutes)} min)`;
  },
  help(score) {
    const independent = independentTrials(score);
    if (independent !== null) return `${independent} de ${score.attempts} sin ayuda`;
    return score.promptLevel && helpName(score.promptLevel);
  },
};

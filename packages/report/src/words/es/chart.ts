import { countOf, formatNumber, MEASURES, type MeasureKind, type Scale } from '@iep/domain';
import type { Words } from '../en';
import { weeklyChangeOf } from '../weekly-change';
import { format } from './format';

function axis({ measure, unit }: Scale): string {
  if (!measure) return unit ?? 'Resultado';
  const { kind, min, max, perMinutes } = MEASURES[measure];
  const axes: Record<MeasureKind, string> = {
    trials: 'Porcentaje de aciertos',
    percent: 'Porcentaje',
    interval: 'Porcentaje de intervalos',
    task_analysis: 'Porcentaje de pasos hechos',
    frequency: 'Veces',
    number: unit ?? 'Cantidad',
    rating: `Puntuación, de ${min} a ${max}`,
    yes_no: 'Sí o no',
    duration: 'Duración',
    latency: 'Tiempo para empezar',
    rate: `Veces por ${perMinutes === 1 ? 'minuto' : 'hora'}`,
  };
  return axes[kind];
}

function weeklyChange(scale: Scale, perWeek: number, [up, down] = ['+', '–']): string {
  const { as, size, unit } = weeklyChangeOf(scale, perWeek);
  if (as === 'flat') return 'estable';
  if (as === 'answer') return `hacia ${format.value(scale, Number(perWeek > 0))}`;
  const amount = {
    seconds: format.seconds(size),
    points: countOf(size, 'punto'),
    units: formatNumber(size) + unit,
  };
  return `${perWeek > 0 ? up : down}${amount[as]} por semana`;
}

export const chart: Words['chart'] = {
  aimLine: 'Línea guía',
  trend: 'Tendencia',
  trendWithHelp: 'Tendencia con ayuda',
  trendIncludesHelp: 'La tendencia sigue los resultados con ayuda.',
  weeklyChange,
  independent: 'Sin ayuda',
  prompted: 'Con ayuda',
  axis,
  timeUnits: { 3600: 'h', 60: 'min', 1: 'seg' },
  empty: 'Aún no hay resultados',
  numberedChange: (number, date, label) => `Línea ${number}, ${date}: ${label}`,

  point: (value, date) => `${value} el ${date}`,
  oneScore: (point) => `Gráfica de 1 resultado: ${point}.`,
  scores: (count, first, last) => `Gráfica de ${countOf(count, 'resultado')}, desde ${first} hasta ${last}.`,
  spread: (lowest, highest) => `Mínimo ${lowest}, máximo ${highest}.`,
  aim: (from, to) => `La línea guía va del nivel inicial, ${from}, al nivel esperado, ${to}.`,
  trendSince: (scale, perWeek, date) =>
    `Tendencia ${weeklyChange(scale, perWeek, ['al alza de ', 'a la baja de '])} desde el ${date}.`,
  independence: (points) => `Sin ayuda: ${points.join(', y después ')}.`,
  promptedScores: (count) =>
    `${countOf(count, 'resultado se obtuvo', 'resultados se obtuvieron')} con ayuda.`,
  change: (date, label) => `La enseñanza cambió el ${date}: ${label}.`,
};

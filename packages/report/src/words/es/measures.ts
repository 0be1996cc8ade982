import { countOf, formatNumber, type MeasureKind } from '@iep/domain';
import type { Words } from '../en';
import { helpName, PROMPT_KINDS } from './prompts';

const PARTS: Partial<Record<MeasureKind, string>> = { interval: 'intervalo', task_analysis: 'paso' };
const partOf = (kind: MeasureKind) => PARTS[kind] ?? 'intento';

const OBSERVED = {
  momentary: 'estaba ocurriendo al final',
  partial: 'ocurrió en algún momento',
  whole: 'duró todo el tiempo',
};

export const measures: Words['measures'] = {
  pooled: (kind, correct, attempts) =>
    `En total: ${formatNumber(correct)} de ${countOf(attempts, partOf(kind))}${kind === 'interval' ? '' : ' con éxito'}.`,
  pooledRate: (score) => `Todas las observaciones juntas: ${score}.`,
  intervals: (length, method) => `Un intervalo de ${length} cuenta si la conducta ${OBSERVED[method]}.`,
  independentTrials: (kind, independent, attempts, percent) =>
    `Cuando se anotó la ayuda en cada ${partOf(kind)}, hizo ${formatNumber(independent)} de ${formatNumber(attempts)} (${percent}%) sin ayuda.`,
  helpByEntry: (counts) =>
    `Ayuda anotada para un registro completo: ${counts.map(([level, count]) => `${formatNumber(count)} ${level === 'independent' ? '' : 'con '}${helpName(level).toLowerCase()}`).join(', ')}.`,

  step: 'Paso',
  done: 'Hecho',
  notDone: 'No hecho',
  notTried: 'Sin intentar',
  outOf: (part, whole) => `${formatNumber(part)} de ${formatNumber(whole)}`,
  level: helpName,

  keys: {
    duration: '**Duración** es cuánto tiempo duró.',
    latency: '**Tiempo para empezar** es cuánto tardó en comenzar.',
    rate: '**Veces por minuto o por hora** es un conteo dividido entre el tiempo de observación.',
    interval:
      'Los **intervalos** son partes iguales del tiempo de observación, cada una marcada con sí o no.',
  },
  helpKey: {
    levels: `Los tipos de **ayuda**, de menor a mayor, son: ${Object.values(PROMPT_KINDS).join(', ')}. Un resultado incluye lo que se hizo con ayuda.`,
    independent:
      'Los **cuadrados** de una gráfica muestran la parte de cada resultado que se hizo sin ayuda. Los puntos incluyen la ayuda, y la tendencia sigue los puntos.',
    prompted: 'Los **triángulos** son resultados obtenidos con ayuda.',
    limit: '**Una meta que limita la ayuda** solo se logra con lo que se hizo dentro de ese límite.',
  },
};

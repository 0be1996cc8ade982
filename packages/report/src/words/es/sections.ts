import { countOf, formatNumber } from '@iep/domain';
import type { Words } from '../en';

export const statusKey: Words['statusKey'] = {
  mastered: 'significa que se logró el nivel esperado.',
  sufficient: 'significa que, a este ritmo, es probable lograr a tiempo el nivel esperado.',
  insufficient:
    'significa que el avance hasta ahora no basta para contar con lograr a tiempo el nivel esperado.',
  no_progress: 'significa que los resultados no muestran un avance constante desde el inicio.',
  not_introduced: 'significa que aún no se ha empezado a trabajar en la meta.',
  not_enough_data: 'significa que los resultados aún no permiten saber si se logrará el nivel esperado.',
};

export const services: Words['services'] = {
  heading: 'Minutos de servicio',
  service: 'Servicio',
  noService: 'Sin servicio asignado',
  scheduled: 'Programados',
  delivered: 'Recibidos',
  madeUp: 'Recuperados',
  notDelivered: 'No recibidos',
  missed: (reason, sessions, minutes) =>
    `${reason}: ${countOf(sessions, 'sesión', 'sesiones')}${minutes > 0 ? `, ${countOf(minutes, 'minuto')}` : ''}`,
  unassigned: (minutes) =>
    `La cifra de “No recibidos” puede ser demasiado alta: no se indicó el servicio de ${countOf(minutes, 'minuto')} de estas fechas.`,
  scheduledThrough: (date) => `Los minutos programados se cuentan hasta el ${date}.`,
  total: (minutes) => `Total de minutos de instrucción: ${formatNumber(minutes)}.`,
  withoutGoal: (minutes) => `Incluye ${formatNumber(minutes)} en sesiones sin meta.`,
  onGoalsLeftOut: (minutes) => `Incluye ${formatNumber(minutes)} en metas que no aparecen en este informe.`,
  key: 'Los minutos **programados** son los que indica el IEP. Los **recuperados** se dieron después, por una sesión perdida. Los **no recibidos** son los que faltan tras restar los recibidos y los recuperados.',
};

const schoolDays = (days: number) => countOf(days, 'día de clases', 'días de clases');

export const breaks: Words['breaks'] = {
  heading: 'Datos para el año escolar extendido',
  about:
    'El equipo observa si se pierden habilidades durante las vacaciones y cuánto tardan en recuperarse. Antes y Después son el resultado del medio de hasta tres días, o el porcentaje de respuestas Sí.',
  none: 'Ninguna meta tiene resultados anteriores a unas vacaciones de una semana o más que ya hayan terminado.',
  break: 'Vacaciones',
  before: 'Antes',
  after: 'Después',
  result: 'Conclusión',
  outcomes: {
    held: 'Mantuvo el nivel',
    dipped: 'Leve retroceso, dentro de lo habitual',
    regressed: 'Hubo regresión',
    not_enough_data: 'Faltan datos',
  },
  recovered: (date, days) => `Recuperó el nivel anterior el ${date}, tras ${schoolDays(days)}.`,
  notRecovered: (days) => `No ha recuperado el nivel anterior tras ${schoolDays(days)}.`,
  caveats: {
    one_day_before: 'Solo hay resultados de un día poco antes de las vacaciones.',
    one_answer_after: 'Solo hay respuestas de un día poco después de las vacaciones.',
    nothing_to_lose:
      'Antes de las vacaciones los resultados estaban en el peor extremo de la escala, así que no podía verse una pérdida.',
    fell_later: 'El primer día de regreso mantuvo el nivel anterior. Los resultados empeoraron solo después.',
  },
  during: (days) => `Los resultados de ${countOf(days, 'día')} de las vacaciones no cuentan en ningún nivel.`,
};

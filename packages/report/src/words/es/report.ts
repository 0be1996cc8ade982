import { countOf, formatNumber, type Grade, type MasteryRule } from '@iep/domain';
import type { report as english } from '../en/report';
import { timeOfData } from './format';
import { mostHelp } from './prompts';

const NAMED_GRADES: Partial<Record<Grade, string>> = { PK: 'Prekínder', K: 'Kínder', UG: 'Sin grado' };

function masteryWindow({ n, of, by }: MasteryRule): string {
  if (of === 1) return by === 'days' ? 'el último día con resultado' : 'el último resultado';
  return `${n} de los últimos ${of} ${by === 'days' ? 'días con resultado' : 'resultados'}`;
}

export const report: typeof english = {
  language: 'es-US',
  title: 'Informe de progreso del IEP',
  printableTitle: 'Informes de progreso del IEP',
  fileKind: 'informe de progreso',
  fileName: (kind, { from, to }, draft) => `${kind} ${from} a ${to}${draft ? ' borrador' : ''}`,
  page: (page, pages) => `Página ${page} de ${pages}`,
  draft: 'Borrador',
  draftNotice: (asOf) =>
    `Borrador. Se preparó sin conexión, con datos ${timeOfData(asOf)}. Faltan los registros hechos después en otros dispositivos.`,

  grade: (grade) => NAMED_GRADES[grade] ?? `Grado ${grade}`,
  districtId: (id) => `ID de estudiante ${id}`,
  reportDates: 'Período',
  iepDates: 'Fechas del IEP',
  assumed: (dates) => `${dates} (estimadas)`,
  prepared: 'Preparado',
  preparedBy: (date, name) => `${date} por ${name}`,
  notes: 'Notas',

  overview: 'Resumen',
  goal: 'Meta',
  status: 'Estado',
  goalsLeftOut: 'Metas no incluidas',
  noGoal: 'Sin meta',
  totalMinutes: 'Total de minutos',
  inUnit: (unit) => `Se mide en ${unit}`,
  withHelp: 'con ayuda',
  withMoreHelp: (value) => `${value} con más ayuda`,
  noData: 'Sin datos',
  seeObjectives: 'Vea los objetivos',

  statuses: {
    mastered: 'Meta lograda',
    sufficient: 'Progreso suficiente',
    insufficient: 'Progreso insuficiente',
    no_progress: 'Sin progreso',
    not_introduced: 'No iniciada',
    not_enough_data: 'Faltan datos',
  },
  roles: {
    owner: 'Responsable del caso',
    ot: 'Terapeuta ocupacional',
    pt: 'Fisioterapeuta',
    slp: 'Terapeuta del habla',
    teacher: 'Docente',
    aide: 'Asistente',
    other: 'Integrante del equipo',
  },
  byLink: (name) => `${name} (por enlace)`,
  areas: {
    reading: 'Lectura',
    writing: 'Escritura',
    math: 'Matemáticas',
    speech: 'Habla y lenguaje',
    fine_motor: 'Motricidad fina',
    gross_motor: 'Motricidad gruesa',
    behavior: 'Conducta',
    social: 'Habilidades sociales',
    life_skills: 'Habilidades para la vida diaria',
    transition: 'Transición',
    other: 'Otra área',
  },
  lowerIsBetter: 'Menos es mejor',
  ofIep: (dates) => `IEP ${dates}`,
  retired: { active: null, mastered: 'Se dio por dominado', discontinued: 'Se descontinuó' },
  objective: (number) => `Objetivo ${number}`,
  due: (date) => `Fecha prevista: ${date}`,
  needsSetup: 'Falta completar',
  setupNotice: ({ measure }, target) => {
    const missing = measure ? 'nivel esperado' : target === null ? 'medida ni nivel esperado' : 'medida';
    return `Falta completar: esta meta aún no tiene ${missing}.`;
  },
  noDataInRange: 'No hay datos en estas fechas.',
  onlyOnObjectives: 'En estas fechas, los datos se registraron en los objetivos de esta meta, más abajo.',

  baseline: 'Inicial',
  target: 'Esperado',
  entries: 'Registros',
  mean: 'Promedio',
  latest: 'Último',
  sdiMinutes: 'Minutos',
  scoresIn: (unit) => `Los resultados están en ${unit}.`,
  latestWithHelp: (value) => `Contando toda la ayuda, como en el promedio, el último resultado es ${value}.`,
  notSet: 'Sin fijar',
  noScore: 'Sin resultado',
  scored: (count) => `${formatNumber(count)} ${count === 1 ? 'medido' : 'medidos'}`,
  wereAnswer: (answer) => `fueron ${answer}`,
  minutesOnObjectives: (minutes) => `Los minutos incluyen ${formatNumber(minutes)} en los objetivos.`,
  masteryRule: (rule) =>
    `Se logra al alcanzar el nivel esperado en ${masteryWindow(rule)}${rule.mostHelp ? `, ${mostHelp(rule.mostHelp)}` : ''}.`,
  notMet: 'Aún no se ha logrado.',
  stillMeeting: (date) => `Se logró por primera vez el ${date}, y se sigue cumpliendo.`,
  noLongerMeeting: (date) => `Se logró por primera vez el ${date}, pero ya no se cumple.`,

  date: 'Fecha',
  score: 'Resultado',
  session: 'Sesión',
  recordedBy: 'Registrado por',
  missedReasons: {
    student_absent: 'Estudiante ausente',
    student_refused: 'No quiso participar',
    student_unavailable: 'Estudiante no disponible',
    provider_absent: 'Personal ausente',
    school_closed: 'Escuela cerrada',
    other: 'Sesión perdida',
  },
  voided: 'Resultado anulado',
  held: 'Realizada',
  minutesMissed: (minutes) => `${countOf(minutes, 'minuto perdido', 'minutos perdidos')}.`,
  makesUp: (minutes, date) => `Recupera ${countOf(minutes, 'minuto')} del ${date}.`,
  madeUpOn: (minutes, date) => `${countOf(minutes, 'minuto recuperado', 'minutos recuperados')} el ${date}.`,
  note: (note) => `Nota: ${note}`,
  voidReason: (reason) => `Motivo de la anulación: ${reason}`,
  continued: (heading) => `${heading} (continuación)`,
  withoutGoal: 'Sesiones sin meta',

  keyHeading: 'Cómo leer este informe',
  key: {
    sdi: 'Los **minutos** son de instrucción especialmente diseñada.',
    levels: '**Inicial** es el nivel con el que comenzó. **Esperado** es el nivel que debe lograr.',
    mean: 'El **promedio** usa solo los registros medidos. Un registro sin resultado no es un cero.',
    aimLine: 'La **línea guía** es el camino constante del nivel inicial al esperado en la fecha prevista.',
    trend:
      'La **tendencia** es la línea recta que mejor sigue los resultados desde el último cambio en la enseñanza. Subir de 50% a 52% son 2 puntos.',
    change: '**Una línea vertical punteada** marca un cambio en la enseñanza.',
    earlier: 'Los **puntos huecos** son resultados anteriores a las fechas de este informe.',
    voided: '**Resultado anulado** significa que no se toma en cuenta. Sus minutos sí cuentan.',
    unprintable: '**Un código como [U+0915]** representa un carácter que este informe no puede imprimir.',
  },
};

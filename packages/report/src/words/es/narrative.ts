import { countOf, formatNumber, type PromptLevel } from '@iep/domain';
import type { Words } from '../en';
import type { AimFacts, Doubt, LevelFacts } from '../narrative-facts';
import { mostHelp } from './prompts';

const BASES = {
  latest: 'el resultado más reciente',
  scores: 'el valor del medio de los últimos tres resultados',
  days: 'el valor del medio de los últimos tres totales diarios',
};

function current({ level, now, helped, taken, lowerIsBetter }: LevelFacts): string {
  if (level.basis === 'answers')
    return `obtuvo ${now} en ${level.count} de las últimas ${level.of} ocasiones${taken ? `, hasta el ${taken.to}` : ''}`;
  const dates = !taken
    ? ''
    : level.basis === 'latest' || taken.from === taken.to
      ? `, del ${taken.to}`
      : `, del ${taken.from} al ${taken.to}`;
  const limited = helped ? ` contando solo lo hecho ${mostHelp(helped.limit)}, como pide la meta` : '';
  return `${taken ? 'estaba' : 'ahora está'} en ${now}${limited} (${BASES[level.basis]}${dates}${lowerIsBetter ? '; menos es mejor' : ''})`;
}

function level(facts: LevelFacts): string {
  const { name, start, helped, overHelped } = facts;
  const began = start
    ? `comenzó ${start.isBaseline ? 'en' : 'con un primer resultado de'} ${start.value} y `
    : '';
  const help = helped
    ? `, o en ${helped.value} con más ayuda`
    : overHelped
      ? ', lo que incluye más ayuda de la que permite la meta'
      : '';
  return `${name} ${began}${current(facts)}${help}.`;
}

const levelOf = (target: string) => `el nivel esperado de ${target}`;

const VERBS = {
  infinitive: { reach: 'lograr', hold: 'mantener' },
  subjunctive: { reach: 'logre', hold: 'mantenga' },
  future: { reach: 'logrará', hold: 'mantendrá' },
};

const reach = ({ target, due, holding }: AimFacts, form: keyof typeof VERBS) =>
  `${VERBS[form][holding ? 'hold' : 'reach']} ${levelOf(target)} ${holding ? 'hasta' : 'para'} el ${due}`;

const DOUBTS: Record<Doubt, string> = {
  few_scores: 'Aún hay muy pocos resultados',
  few_days: 'Los resultados son de muy pocos días',
  uneven: 'Por ahora los resultados varían demasiado',
  slipping: 'Los resultados han ido empeorando, y hacen falta más',
  helped: 'Hubo demasiados resultados con más ayuda de la que permite la meta',
  no_gain_yet: 'Los resultados aún no muestran un avance constante, y hacen falta más',
};

const CHANGES = { better: 'Es un avance, pero', flat: 'Los resultados no muestran un avance constante, y' };

const onlyCounts = (limit: PromptLevel | null) =>
  limit ? `, y para la meta solo cuenta lo hecho ${mostHelp(limit)}` : '';

export const narrative: Words['narrative'] = {
  level,
  points: (rating) => `${rating} puntos`,
  howOften: (answer, { n, of, by }) => `${answer} en ${n} de ${of} ${by === 'days' ? 'días' : 'ocasiones'}`,
  aim: (aim) => `La meta es ${reach(aim, 'infinitive')}.`,
  onTrack: (aim) => `A este ritmo, es probable que ${aim.name} ${reach(aim, 'subjunctive')}.`,
  atTarget: ({ name, target, due }) =>
    `${name} alcanza o supera ${levelOf(target)}, y va por buen camino para el ${due}.`,
  lowScore: (date, by) =>
    `Un ${by === 'days' ? 'día' : 'resultado'}, el ${date}, no llegó a ese nivel, así que por ahora la meta no cuenta como lograda.`,
  behind: (aim, change) =>
    `${change ? `${CHANGES[change]} a` : 'A'} este ritmo es poco probable que ${aim.name} ${reach(aim, 'subjunctive')}.`,
  close: (aim) => `Este ritmo no es suficiente, pero ${aim.name} todavía puede ${reach(aim, 'infinitive')}.`,
  cannotTell: (aim, doubt) => `${DOUBTS[doubt]} para saber si ${aim.name} ${reach(aim, 'future')}.`,
  pastDue: ({ name, target, due }, change) =>
    `${change ? `${CHANGES[change]} ` : ''}${name} no está logrando ${levelOf(target)}, previsto para el ${due}.`,
  nearAfterDue: ({ target, due }) =>
    `Los resultados están cerca del nivel esperado de ${target}, previsto para el ${due}.`,
  met: ({ name, target }, date) =>
    `${name} logró ${levelOf(target)} el ${date}, y la meta se sigue cumpliendo.`,
  metAndClosed: ({ name, target }, date) =>
    `${name} logró ${levelOf(target)} el ${date}, y el equipo dio por terminada esta meta.`,
  closed: ({ target }, as) =>
    as === 'mastered'
      ? `El equipo dio esta meta por lograda, aunque estos resultados no muestran que se cumpla de forma constante ${levelOf(target)}.`
      : `El equipo descontinuó esta meta, cuyo nivel esperado era ${target}.`,
  closedUnjudged: 'Los resultados que se tomaron no bastan para evaluar el progreso.',
  metBefore: ({ name, target }, date) =>
    `${name} logró ${levelOf(target)} el ${date}, y hacen falta nuevos resultados para saber si lo mantiene.`,
  noTarget: 'Esta meta no tiene un nivel esperado con el cual comparar los resultados.',
  lapsed: (name, date) =>
    `${name} logró ese nivel el ${date}, pero no lo ha mantenido en los últimos resultados.`,

  unaided: (name, percent, limit) =>
    `Los resultados incluyen lo hecho con ayuda: en estas fechas ${name} logró ${percent}% por su cuenta${onlyCounts(limit)}.`,
  helped: (name, prompted, scored, limit) =>
    `${name} recibió ayuda en ${formatNumber(prompted)} de ${countOf(scored, 'ocasión', 'ocasiones')} en estas fechas${onlyCounts(limit)}.`,
  objectivesMet: (name, met, all) =>
    `${name} ha logrado ${met} de ${countOf(all, 'objetivo')} (pasos más pequeños hacia esta meta).`,
  changed: (date, label) => `El equipo cambió la forma de enseñar esto el ${date} (“${label}”).`,

  notBegun: (name) => `Aún no se ha registrado trabajo de ${name} en esta meta.`,
  startsLater: (date) => `El trabajo en esta meta comienza el ${date}.`,
  noScores:
    'No se registraron resultados de esta meta en estas fechas, así que no se puede evaluar el progreso.',
  onlyObjectives:
    'En estas fechas solo se midieron los objetivos (pasos más pequeños) de esta meta, así que aún no se puede evaluar la meta completa.',
};

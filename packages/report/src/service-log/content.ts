import {
  formatDate,
  formatDateRange,
  formatNumber,
  parseRichText,
  startOfMonth,
  type CalendarDate,
} from '@iep/domain';
import { heading, joined, paragraph, plain, type Block, type Content, type Table } from '../content/blocks';
import { headedContent, iepLabel } from '../content/headed-content';
import { numberRow, numberTable } from '../content/number-table';
import { unassignedCaveat } from '../content/service-section';
import { ENGLISH } from '../words/en';
import { SERVICE_LOG_WORDS as words } from '../words/en/service-log';
import type { ServiceLogModel } from './model';
import { overviewTable, serviceName, serviceSection } from './service-blocks';

function givenTables({ services, goals, total, ieps }: ServiceLogModel): Table[] {
  const totalRow = numberRow(words.total, [total], { bold: true });
  const byService = services.map((service) => {
    const inMakeUps = service.total - service.delivered;
    const note = joined(' · ', [
      iepLabel(ieps, services, service, ENGLISH),
      inMakeUps > 0 && words.includesMakeUps(service.delivered, inMakeUps),
    ]);
    return numberRow(serviceName(service), [service.total], { note });
  });
  const byGoal = goals.map((goal) =>
    numberRow(goal.title ?? ENGLISH.noGoal, [goal.minutes], { note: iepLabel(ieps, goals, goal, ENGLISH) }),
  );
  return [
    numberTable(words.byService, [words.minutes], [...byService, totalRow]),
    numberTable(words.byGoal, [words.minutes], [...byGoal, totalRow]),
  ];
}

const daysByMonth = (dates: CalendarDate[]): string[] =>
  [...new Set(dates.map(startOfMonth))].map((month) =>
    words.daysOfMonth(
      words.monthOf(month),
      dates.filter((date) => startOfMonth(date) === month).map((date) => Number(date.slice(8))),
    ),
  );

const accommodationsTable = ({ accommodations, ieps }: ServiceLogModel): Table =>
  numberTable(
    words.accommodation,
    [words.sessions],
    accommodations.map((one) =>
      numberRow(one.text, [one.given], {
        note: joined('\n', [iepLabel(ieps, accommodations, one, ENGLISH), ...daysByMonth(one.dates)]),
      }),
    ),
  );

const sessionsTable = ({ sessions, services }: ServiceLogModel): Table => ({
  kind: 'table',
  look: 'ruled',
  columns: [
    { caption: ENGLISH.date, share: 23 },
    { caption: words.service, share: 33 },
    { caption: words.minutes, share: 12, alignRight: true },
    { caption: ENGLISH.recordedBy, share: 32 },
  ],
  rows: sessions.map(({ date, serviceId, minutes, missed, makesUp, recordedBy, notes }) => ({
    cells: [
      { text: formatDate(date) },
      { text: serviceName(services.find(({ id }) => id === serviceId)) },
      missed ? { text: words.wasMissed, bold: true } : { text: formatNumber(minutes) },
      { text: recordedBy.join(', ') },
    ],
    note: joined('\n', [
      missed && words.missed(ENGLISH.missedReasons[missed.reason], missed.minutes),
      ...(missed?.madeUp ?? []).map((part) => ENGLISH.madeUpOn(part.minutes, formatDate(part.date))),
      ...makesUp.map((part) => ENGLISH.makesUp(part.minutes, formatDate(part.date))),
      ...notes.map(ENGLISH.note),
    ]),
  })),
});

function key({ services, breaks, accommodations }: ServiceLogModel): Block[] {
  const { key } = words;
  const terms = (...texts: (string | false)[]) =>
    texts.flatMap((text) => paragraph(parseRichText(text || '')));
  const named = breaks.map((days) => `${days.name} (${formatDateRange(days)})`);
  return [
    heading(2, words.keyHeading),
    ...terms(
      key.scheduled,
      services.some(({ terms }) => terms.some(({ per }) => per === 'month')) && key.monthly,
    ),
    ...paragraph(plain(named.length > 0 ? key.breaks(named.join('; ')) : key.noBreaks)),
    ...terms(
      key.delivered,
      key.missed,
      key.madeUp,
      key.notDelivered,
      key.given,
      accommodations.length > 0 && key.accommodations,
    ),
  ];
}

export function serviceLogContent(model: ServiceLogModel): Content {
  const { services, accommodations, sessions, range, preparedOn } = model;
  const overview = [
    heading(2, words.overview),
    overviewTable(model),
    ...unassignedCaveat(services, ENGLISH),
    ...paragraph(plain(preparedOn < range.to ? words.scheduledThrough(formatDate(preparedOn)) : '')),
  ];
  return headedContent(model, {
    title: words.title,
    blocks: [
      ...(services.length > 0 ? overview : paragraph(plain(words.empty), { tone: 'notice' })),
      ...services.flatMap(serviceSection),
      ...(model.total > 0 ? [heading(2, words.given), ...givenTables(model)] : []),
      ...(accommodations.length > 0 ? [heading(2, words.accommodations), accommodationsTable(model)] : []),
      ...(sessions.length > 0 ? [heading(2, words.sessions), sessionsTable(model)] : []),
    ],
    key: services.length > 0 ? key(model) : [],
  });
}

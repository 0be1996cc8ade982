import { formatDateRange, sum } from '@iep/domain';
import { heading, paragraph, plain, type Block, type Table } from '../content/blocks';
import { iepLabel } from '../content/headed-content';
import { numberRow, numberTable } from '../content/number-table';
import { ENGLISH } from '../words/en';
import { SERVICE_LOG_WORDS as words } from '../words/en/service-log';
import type { LoggedMinutes, LoggedService, ServiceLogModel } from './model';

const FIGURES = ['scheduled', 'delivered', 'missed', 'madeUp', 'notDelivered'] as const;
const CAPTIONS = FIGURES.map((name) => words.figures[name]);

/** Nothing is scheduled without a service, so nothing can fall short either. */
const figuresOf = (minutes: LoggedMinutes, { id }: LoggedService) =>
  FIGURES.map((name) => {
    if (name === 'missed') return sum(minutes.missed.map((missed) => missed.minutes));
    return id === null && (name === 'scheduled' || name === 'notDelivered') ? null : minutes[name];
  });

export const serviceName = (service: LoggedService | undefined): string => service?.name ?? words.noService;

export const overviewTable = ({ services, ieps }: ServiceLogModel): Table =>
  numberTable(
    words.service,
    CAPTIONS,
    services.map((service) =>
      numberRow(serviceName(service), figuresOf(service, service), {
        note: iepLabel(ieps, services, service, ENGLISH),
      }),
    ),
  );

function monthsTable(service: LoggedService): Table {
  const row = (name: string, minutes: LoggedMinutes, bold = false) =>
    numberRow(name, [service.id === null ? null : minutes.schoolDays, ...figuresOf(minutes, service)], {
      bold,
    });
  return numberTable(
    words.month,
    [words.schoolDays, ...CAPTIONS],
    [
      ...service.months.map((month) => row(words.monthOf(month.from), month)),
      row(words.total, service, true),
    ],
  );
}

export function serviceSection(service: LoggedService): Block[] {
  const { terms, months, missed, notDelivered } = service;
  const amounts = terms.map((term) => words.term(term, formatDateRange(term)));
  const monthsDiffer = sum(months.map((month) => month.notDelivered)) !== notDelivered;
  const reasons = missed.map(({ reason, sessions, minutes }) =>
    numberRow(ENGLISH.missedReasons[reason], [sessions, minutes]),
  );
  return [
    heading(2, serviceName(service)),
    ...paragraph(plain(amounts.join('\n')), { leadsIn: true }),
    monthsTable(service),
    ...paragraph(plain(monthsDiffer ? words.extraCounts : '')),
    ...(reasons.length > 0 ? [numberTable(words.whyMissed, [words.sessions, words.minutes], reasons)] : []),
  ];
}

import type { ReportModel } from '../model';
import type { Words } from '../words';
import { bold, heading, joined, paragraph, plain, type Block, type Table } from './blocks';
import { iepLabel } from './headed-content';
import { numberRow, numberTable } from './number-table';

export const hasServices = ({ services }: ReportModel): boolean => services.some(({ name }) => name !== null);

function servicesTable({ services, ieps }: ReportModel, words: Words): Table {
  const say = words.services;
  const rows = services.map((service) => {
    const { name, scheduled, delivered, madeUp, notDelivered, missed } = service;
    // Nothing is scheduled without a service, so nothing can fall short either.
    const figures =
      name === null ? [null, delivered, madeUp, null] : [scheduled, delivered, madeUp, notDelivered];
    const reasons = missed.map(({ reason, sessions, minutes }) =>
      say.missed(words.missedReasons[reason], sessions, minutes),
    );
    return numberRow(name ?? say.noService, figures, {
      note: joined('\n', [iepLabel(ieps, services, service, words), ...reasons]),
    });
  });
  return numberTable(say.service, [say.scheduled, say.delivered, say.madeUp, say.notDelivered], rows);
}

/** Imported minutes often name no service, and would otherwise read as a service that was withheld. */
export function unassignedCaveat(
  services: { name: string | null; delivered: number; notDelivered: number }[],
  words: Words,
): Block[] {
  const unassigned = services.find(({ name }) => name === null)?.delivered ?? 0;
  const isInDoubt = unassigned > 0 && services.some(({ notDelivered }) => notDelivered > 0);
  return paragraph(plain(isInDoubt ? words.services.unassigned(unassigned) : ''));
}

/** `withTotal` is for a report whose overview has no column of minutes. */
export function serviceSection(model: ReportModel, withTotal: boolean, words: Words): Block[] {
  if (!withTotal && !hasServices(model)) return [];
  const say = words.services;
  const { total, withoutGoal, onGoalsLeftOut } = model.minutes;
  const isUnfinished = hasServices(model) && model.preparedOn < model.range.to;
  const parts = joined(' ', [
    withoutGoal > 0 && say.withoutGoal(withoutGoal),
    onGoalsLeftOut > 0 && say.onGoalsLeftOut(onGoalsLeftOut),
  ]);
  return [
    heading(2, say.heading),
    ...paragraph(withTotal ? [...bold(say.total(total)), ...plain(parts && ` ${parts}`)] : [], {
      leadsIn: hasServices(model),
    }),
    ...paragraph(plain(isUnfinished ? say.scheduledThrough(words.format.longDate(model.preparedOn)) : ''), {
      leadsIn: true,
    }),
    ...(hasServices(model) ? [servicesTable(model, words)] : []),
    ...unassignedCaveat(model.services, words),
  ];
}

import {
  DateField,
  fieldRules,
  Fields,
  formatDate,
  isSameAmount,
  parseNumber,
  reviseTerms,
  ServiceInput,
  ServiceTermInput,
  type CalendarDate,
  type Iep,
  type Service,
} from '@iep/domain';
import type { Control } from 'react-hook-form';
import * as v from 'valibot';
import { newId } from '@/data';
import { asTyped, orNull } from '@/forms/typed-values';

export function serviceValues(iep: Iep, today: CalendarDate, service?: Service) {
  const terms = service?.terms ?? [];
  const last = terms.at(-1);
  return {
    id: service?.id ?? newId(),
    version: (service?.version ?? 0) + 1,
    iepId: iep.id,
    name: asTyped(service?.name),
    providerRole: asTyped(service?.providerRole),
    /** As they were when the form opened. The fields below revise them. */
    terms,
    minutes: asTyped(last?.minutes),
    times: asTyped(last?.times ?? 1),
    per: asTyped(last?.per ?? 'week'),
    /** When a new amount takes effect. */
    changeFrom: today,
    /** When the last amount did, for as long as it is left as it is. */
    since: asTyped(last?.from),
    startDate: terms[0]?.from ?? (iep.startDate > today ? iep.startDate : today),
    endDate: asTyped(service?.endDate),
  };
}

export type ServiceValues = ReturnType<typeof serviceValues>;
export type ServiceControl = Control<ServiceValues, unknown, unknown>;

const amountOf = ({ minutes, times, per }: ServiceValues) => ({
  minutes: parseNumber(minutes),
  times: parseNumber(times),
  per,
});

/** Which of the form's dates the amount holds from. */
export function amountDateField(values: ServiceValues): 'startDate' | 'changeFrom' | 'since' {
  const last = values.terms.at(-1);
  if (last && !isSameAmount(last, amountOf(values))) return 'changeFrom';
  return values.terms.length > 1 ? 'since' : 'startDate';
}

export function toServiceForm(values: ServiceValues) {
  const dateField = amountDateField(values);
  return {
    ...values,
    ...amountOf(values),
    providerRole: orNull(values.providerRole),
    endDate: orNull(values.endDate),
    // A date that is not shown must not stop the save.
    changeFrom: dateField === 'changeFrom' ? values.changeFrom : undefined,
    since: dateField === 'since' ? values.since : undefined,
  };
}

const { from: _from, ...amountFields } = ServiceTermInput.entries;

/** Checks the fields as the form shows them, and makes the service's terms from them. */
export const serviceForm = (iep: Iep) =>
  v.pipe(
    Fields({
      ...ServiceInput.entries,
      ...amountFields,
      terms: v.array(ServiceTermInput),
      changeFrom: v.optional(DateField),
      since: v.optional(DateField),
      startDate: DateField,
    }),
    fieldRules(({ terms, startDate, changeFrom, endDate }) => {
      const end = endDate ?? iep.endDate;
      const isNewStart = startDate !== terms[0]?.from;
      const afterTheEnd = `This service ends on ${formatDate(end)}. Choose an earlier date, or a later end.`;
      return [
        isNewStart &&
          startDate < iep.startDate && {
            field: 'startDate',
            message: `Choose a date from ${formatDate(iep.startDate)}, when the IEP starts.`,
          },
        isNewStart && endDate === null && startDate > end && { field: 'startDate', message: afterTheEnd },
        changeFrom !== undefined && changeFrom > end && { field: 'changeFrom', message: afterTheEnd },
      ];
    }),
    v.transform(({ terms, minutes, times, per, changeFrom, since, startDate, ...service }): unknown => {
      const latest = { from: changeFrom ?? since ?? startDate, minutes, times, per };
      return { ...service, terms: reviseTerms(terms, { startDate, endDate: service.endDate, latest }) };
    }),
    ServiceInput,
  );

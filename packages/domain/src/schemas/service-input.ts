import * as v from 'valibot';
import { namesOf, ROLE_LABELS, SERVICE_PERIODS } from '../vocabulary';
import { MOST_MINUTES } from './entry-input';
import {
  DateField,
  fieldRules,
  Fields,
  Flag,
  Id,
  List,
  Optional,
  RequiredText,
  Version,
  WholeNumber,
} from './fields';

export const MOST_SERVICES = 30;
export const MOST_ACCOMMODATIONS = 60;

export const ServiceTermInput = Fields({
  from: DateField,
  // IEPs also state a week's or a month's minutes as one amount.
  minutes: WholeNumber(1, 25 * MOST_MINUTES),
  times: WholeNumber(1, 99),
  per: v.picklist(SERVICE_PERIODS, 'Choose day, week or month.'),
});

export const ServiceInput = v.pipe(
  Fields({
    version: Version,
    iepId: Id,
    name: RequiredText({ max: 60 }, 'Name the service.'),
    providerRole: Optional(v.picklist(namesOf(ROLE_LABELS), 'Choose who provides it.')),
    terms: v.pipe(
      List(ServiceTermInput, 50, 'A service can change at most 50 times.'),
      v.nonEmpty('Say how many minutes, and how often.'),
    ),
    endDate: Optional(DateField),
  }),
  fieldRules(({ terms, endDate }) =>
    terms.flatMap(({ from }, index) => [
      from <= (terms[index - 1]?.from ?? '') && {
        field: `terms.${index}.from`,
        message: 'Choose a date after the change before it.',
      },
      endDate !== null &&
        endDate < from && { field: 'endDate', message: 'Choose a date on or after the start.' },
    ]),
  ),
);
export type ServiceInput = v.InferOutput<typeof ServiceInput>;

export const AccommodationInput = Fields({
  version: Version,
  iepId: Id,
  text: RequiredText({ max: 200 }, 'Describe the accommodation.'),
  retired: Flag,
});
export type AccommodationInput = v.InferOutput<typeof AccommodationInput>;

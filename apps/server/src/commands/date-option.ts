import { DateField, type CalendarDate } from '@iep/domain';
import { InvalidArgumentError } from 'commander';
import * as v from 'valibot';

export function parseDate(typed: string): CalendarDate {
  if (v.is(DateField, typed)) return typed;
  throw new InvalidArgumentError('Use a date from 1990 to 2099, written like 2027-03-01.');
}

import * as v from 'valibot';
import { IEP_STATUS_LABELS, namesOf } from '../vocabulary';
import { DateField, fieldRules, Fields, Flag, Id, List, NumberField, Optional } from './fields';

export const IepStatusInput = Fields({
  status: v.picklist(namesOf(IEP_STATUS_LABELS), 'Use active or archived.'),
});
export type IepStatusInput = v.InferOutput<typeof IepStatusInput>;

/** Archives the previous IEP if it is still active, and starts the next with copies of the chosen goals. */
export const NextIepInput = v.pipe(
  Fields({
    previousIepId: Id,
    startDate: DateField,
    endDate: DateField,
    carriedGoals: List(
      Fields({ goalId: Id, baseline: Optional(NumberField()) }),
      200,
      'Carry over at most 200 goals.',
    ),
    /** Copies the services that run to the previous IEP's end, at their last amounts, and its accommodations. */
    carryServices: Flag,
  }),
  fieldRules(({ startDate, endDate }) => [
    endDate <= startDate && { field: 'endDate', message: 'Choose a date after the start.' },
  ]),
);
export type NextIepInput = v.InferOutput<typeof NextIepInput>;

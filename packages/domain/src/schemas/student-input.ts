import * as v from 'valibot';
import { GRADES } from '../vocabulary';
import { DateField, fieldRules, Fields, Id, OptionalText, RequiredText, Version } from './fields';

export const FirstName = RequiredText({ max: 40 }, 'Enter a first name.');

export const LastInitial = v.pipe(
  RequiredText({ max: 200 }, 'Enter a last initial.'),
  v.transform((typed) => {
    const initial = typed.replace(/(.)\.$/u, '$1');
    const capital = initial.toUpperCase();
    return capital.length === initial.length ? capital : initial;
  }),
  v.check((initial) => /^\P{M}\p{M}{0,3}$/u.test(initial), 'Enter only the first letter of the last name.'),
);

/** A student with their current IEP's dates, which the same form sets. */
export const StudentInput = v.pipe(
  Fields({
    version: Version,
    firstName: FirstName,
    lastInitial: LastInitial,
    grade: v.picklist(GRADES, 'Choose a grade.'),
    school: OptionalText({ max: 100 }),
    externalId: OptionalText({ max: 40 }),
    note: OptionalText({ max: 2000, multiline: true }),
    iep: Fields({ id: Id, startDate: DateField, endDate: DateField }),
  }),
  fieldRules(({ iep }) => [
    iep.endDate <= iep.startDate && { field: 'iep.endDate', message: 'Choose a date after the start.' },
  ]),
);
export type StudentInput = v.InferOutput<typeof StudentInput>;

import * as v from 'valibot';
import { isCalendarDate, type DateRange } from '../dates';
import { formatNumber } from '../text/numbers';
import { characterCount, plainText } from '../text/rich-text';

export const Id = v.pipe(v.string('An id is required.'), v.uuid('This is not an id.'), v.toLowerCase());

export const Instant = v.pipe(
  v.string('A time is required.'),
  v.maxLength(24, 'Use a UTC time such as 2027-03-01T14:30:00.000Z.'),
  v.check(
    (text) => /^\d{4}-/.test(text) && text >= '1970' && new Date(text).toJSON() === text,
    'Use a UTC time such as 2027-03-01T14:30:00.000Z.',
  ),
);

/** The version that a write creates: 1 for something new, and one more than the version edited after that. */
export const Version = v.pipe(
  v.number('A version is required.'),
  v.integer(),
  v.minValue(1),
  v.maxValue(1e9),
);

export const DateField = v.pipe(
  v.string('Choose a date.'),
  v.maxLength(10, 'Choose a date.'),
  v.check(isCalendarDate, 'Choose a date.'),
  v.check((date) => date >= '1990' && date < '2100', 'Choose a date from 1990 to 2099.'),
);

export const NumberField = (message = 'Enter a number.') => v.pipe(v.number(message), v.finite(message));

export function WholeNumber(min: number, max: number) {
  const message = `Enter a whole number from ${min} to ${formatNumber(max)}.`;
  return v.pipe(v.number(message), v.integer(message), v.minValue(min, message), v.maxValue(max, message));
}

export const Flag = v.optional(v.boolean('Use true or false.'), false);

export const List = <Item extends v.GenericSchema>(item: Item, most: number, tooMany: string) =>
  v.pipe(v.array(item, 'Send a list.'), v.maxLength(most, tooMany));

/** A field that may be left out or null, and is null afterward. */
export const Optional = <Schema extends v.GenericSchema>(schema: Schema) => v.nullish(schema, null);

interface TextRules {
  max: number;
  multiline?: boolean;
  /** Whether bold and italic markers are left out of the count. */
  rich?: boolean;
}

// Control characters and half surrogate pairs: Postgres refuses or alters some, and none can be printed.
const UNPRINTABLE = /(?![\t\n])[\p{Cc}\p{Cs}]/u;

function tidy(text: string, multiline?: boolean): string {
  // Word puts a vertical tab where a line was broken by hand.
  const lines = text.normalize('NFC').replace(/\r\n|[\r\v\f]/g, '\n');
  return (multiline ? lines : lines.replace(/\s+/g, ' ')).trim();
}

/** What reads as one character may be an emoji of many parts, or have marks and spaces around it. */
const MOST_UNITS_A_CHARACTER = 20;

function Text({ max, multiline, rich }: TextRules, missing: string) {
  const tooLong = `Use at most ${formatNumber(max)} characters.`;
  return v.pipe(
    v.string(missing),
    v.maxLength(max * MOST_UNITS_A_CHARACTER, tooLong),
    v.transform((text) => tidy(text, multiline)),
    v.check((text) => !UNPRINTABLE.test(text), 'Remove the hidden control characters, or retype this.'),
    v.check((text) => characterCount(rich ? plainText(text) : text) <= max, tooLong),
  );
}

export const RequiredText = (rules: TextRules, missing: string) =>
  v.pipe(Text(rules, missing), v.nonEmpty(missing));

/** Text that may be left out. Blank text becomes null. */
export const OptionalText = (rules: TextRules) =>
  Optional(
    v.pipe(
      Text(rules, 'Enter text.'),
      v.transform((text) => text || null),
    ),
  );

export interface FieldProblem {
  /** The field's path, such as `correct` or `objectives.0.text`. */
  field: string;
  message: string;
}

/** Rules across fields, checked once each field is valid by itself, and reported on the field at fault. */
export function fieldRules<Input>(findProblems: (input: Input) => (FieldProblem | null | false)[]) {
  return v.rawCheck<Input>(({ dataset, addIssue }) => {
    if (!dataset.typed || dataset.issues) return;
    for (const problem of findProblems(dataset.value)) {
      if (!problem) continue;
      const path = problem.field
        .split('.')
        .map((key) => ({ type: 'unknown', origin: 'value', input: null, key, value: null }) as const);
      addIssue({ message: problem.message, path: path as [v.UnknownPathItem, ...v.UnknownPathItem[]] });
    }
  });
}

/** For a range of dates, which may be a single day. */
export const rangeProblem = ({ from, to }: DateRange): FieldProblem | false =>
  to < from && { field: 'to', message: 'Choose a date on or after the first day.' };

export const problemOf = (issue: v.BaseIssue<unknown>): FieldProblem => ({
  field: v.getDotPath(issue) ?? '',
  message: issue.message,
});

/** An object whose missing keys are reported in plain words. */
export const Fields = <Entries extends v.ObjectEntries>(entries: Entries) =>
  v.object(entries, (issue) => (issue.path ? 'This is required.' : 'Send an object.'));

/** What belongs to a user and to no student: their groups, schedule, school calendar and reporting periods. */
import * as v from 'valibot';
import { Minutes } from './entry-input';
import {
  DateField,
  fieldRules,
  Fields,
  Id,
  List,
  Optional,
  OptionalText,
  rangeProblem,
  RequiredText,
  Version,
  WholeNumber,
} from './fields';
import { BreakSchema } from './record';
import { ReportingSchema } from './reporting';

export const LARGEST_GROUP = 12;
export const MOST_GROUPS = 200;
const MOST_BREAKS = 200;

const GroupSchema = v.object({
  id: v.string(),
  /** Null goes by its students' names. A student seen alone is a group of one. */
  name: v.nullable(v.string()),
  /** Only students whom the user can still see, so it may be empty. */
  studentIds: v.array(v.string()),
  /** Monday is 1. `time` is the school's wall clock, as `HH:MM`. */
  meetings: v.array(v.object({ weekday: v.number(), time: v.string() })),
  /** A meeting's usual length. */
  minutes: v.nullable(v.number()),
  version: v.number(),
});
export type Group = v.InferOutput<typeof GroupSchema>;

const PlannerSchema = v.object({
  /** In the order that they were added. */
  groups: v.array(GroupSchema),
  /** Version 0 until it is first saved. The breaks are in date order. */
  calendar: v.object({ breaks: v.array(BreakSchema), version: v.number() }),
  /** Version 0 until it is first saved. */
  reporting: v.object({ ...ReportingSchema.entries, version: v.number() }),
});
export type Planner = v.InferOutput<typeof PlannerSchema>;

export const PlannerReply = v.object({ cursor: v.string(), planner: PlannerSchema });
export type PlannerReply = v.InferOutput<typeof PlannerReply>;

const Meeting = Fields({
  weekday: WholeNumber(1, 7),
  time: v.pipe(v.string('Choose a time.'), v.regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'Choose a time.')),
});

export const GroupInput = v.pipe(
  Fields({
    version: Version,
    name: OptionalText({ max: 60 }),
    studentIds: v.pipe(
      List(Id, LARGEST_GROUP, `A group can have at most ${LARGEST_GROUP} students.`),
      v.nonEmpty('Choose at least one student.'),
    ),
    meetings: v.optional(List(Meeting, 35, 'Use at most 35 times a week.'), []),
    minutes: Optional(v.pipe(Minutes, v.minValue(1, 'Enter at least 1 minute, or leave this blank.'))),
  }),
  fieldRules(({ studentIds }) => [
    new Set(studentIds).size < studentIds.length && {
      field: 'studentIds',
      message: 'A student is listed twice.',
    },
  ]),
);
export type GroupInput = v.InferOutput<typeof GroupInput>;

export const BreakInput = v.pipe(
  Fields({ name: RequiredText({ max: 60 }, 'Name this break.'), from: DateField, to: DateField }),
  fieldRules((range) => [rangeProblem(range)]),
);

export const CalendarInput = Fields({
  version: Version,
  breaks: List(BreakInput, MOST_BREAKS, `A calendar can have at most ${MOST_BREAKS} breaks.`),
});
export type CalendarInput = v.InferOutput<typeof CalendarInput>;

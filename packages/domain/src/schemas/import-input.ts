import * as v from 'valibot';
import { MEASURE_NAMES } from '../measures';
import { DIRECTION_LABELS, GRADES, namesOf, ROLE_LABELS } from '../vocabulary';
import { EntryInput, entryProblems, VoidInput } from './entry-input';
import {
  DateField,
  fieldRules,
  Fields,
  Id,
  Instant,
  List,
  NumberField,
  Optional,
  OptionalText,
  RequiredText,
  WholeNumber,
} from './fields';
import { GoalInput, levelProblems, ObjectiveInput } from './goal-input';
import { CorrectionSchema } from './package';
import { IssuedReportSchema } from './reporting';
import { CommentInput, IssueInput, MOST_COMMENTS, MOST_REPORTS } from './reporting-input';
import { AccommodationInput, ServiceInput } from './service-input';
import { LastInitial, StudentInput } from './student-input';

/** For one student in one import. */
export const MOST_IMPORTED_ENTRIES = 15_000;
/** As JSON. Thirteen years of daily scores on five goals fit, with a report each quarter. */
export const IMPORT_MEGABYTES = 16;

const ImportedList = <Item extends v.GenericSchema>(item: Item, most: number, things: string) =>
  v.optional(List(item, most, `Import at most ${most} ${things} a student.`), []);

const { firstName, school, externalId, note } = StudentInput.entries;
const NewStudent = Fields({
  firstName,
  lastInitial: v.union([v.literal(''), LastInitial], 'Enter only the first letter of the last name.'),
  grade: Optional(v.picklist(GRADES, 'Choose a grade.')),
  school,
  externalId,
  note,
});

const NewIep = v.pipe(
  Fields({
    id: Id,
    startDate: DateField,
    endDate: DateField,
    datesAssumed: v.boolean('Use true or false.'),
    archivedAt: Optional(Instant),
  }),
  fieldRules(({ startDate, endDate }) => [
    endDate <= startDate && { field: 'endDate', message: 'An IEP must end after it starts.' },
  ]),
);

const { version, objectives, ...goalFields } = GoalInput.entries;
const NewGoal = v.pipe(
  Fields({
    ...goalFields,
    id: Id,
    measure: Optional(goalFields.measure),
    target: Optional(NumberField()),
    direction: v.picklist(namesOf(DIRECTION_LABELS), 'Choose a direction.'),
    carriedFromId: Optional(Id),
  }),
  fieldRules((goal) => (goal.measure ? levelProblems(goal.measure, goal) : [])),
);

const Author = {
  authorRole: v.optional(v.picklist(namesOf(ROLE_LABELS), 'Choose a role.'), 'owner'),
  authorLabel: OptionalText({ max: 200 }),
};

const NewEntry = v.pipe(
  Fields({
    ...EntryInput.entries,
    ...Author,
    id: Id,
    voidReason: Optional(VoidInput.entries.reason),
    /** Counts the file's entries that read the same, from 1, so that two identical rows stay two. */
    occurrence: WholeNumber(1, 100_000_000),
  }),
  // The scores of a goal that has no measure yet are plain numbers.
  fieldRules((entry) =>
    entryProblems({ ...entry, measure: entry.measure ?? (entry.goalId ? 'number' : null) }),
  ),
);

const { cursor, ...reportFields } = IssueInput.entries;
const NewReport = v.pipe(
  Fields({
    ...reportFields,
    id: Id,
    issuedAt: Instant,
    issuedBy: RequiredText({ max: 200 }, 'Say who issued this report.'),
    status: IssuedReportSchema.entries.status,
  }),
  fieldRules(({ from, to }) => [
    to < from && { field: 'to', message: 'A report can’t end before it starts.' },
  ]),
);

/** What one import adds to one student. Its references name what is stored, or what it adds. */
export const ImportInput = Fields({
  /** A fingerprint of what the file says about this student, the same however often it is read. */
  source: v.pipe(v.string('Send a fingerprint.'), v.regex(/^[\w-]{1,100}$/, 'Send a fingerprint.')),
  /** Null adds to a student who exists. */
  student: Optional(NewStudent),
  /** How many goals that student had when this was planned. With any other number, new goals may be doubles. */
  goalsSeen: v.optional(WholeNumber(0, 100_000), 0),
  ieps: ImportedList(NewIep, 100, 'IEPs'),
  /** Stored IEPs whose dates were only assumed. */
  redatedIeps: ImportedList(NewIep, 1, 'changes of dates'),
  goals: ImportedList(NewGoal, 2000, 'goals'),
  /** Stored goals that had no measure. */
  measuredGoals: ImportedList(
    Fields({ id: Id, measure: v.picklist(MEASURE_NAMES, 'This is not a measure.'), unit: goalFields.unit }),
    2000,
    'measures',
  ),
  objectives: ImportedList(Fields({ ...ObjectiveInput.entries, goalId: Id }), 10_000, 'objectives'),
  services: ImportedList(v.intersect([Fields({ id: Id }), ServiceInput]), 1000, 'services'),
  accommodations: ImportedList(Fields({ ...AccommodationInput.entries, id: Id }), 2000, 'accommodations'),
  entries: ImportedList(NewEntry, MOST_IMPORTED_ENTRIES, 'entries'),
  comments: ImportedList(Fields({ ...CommentInput.entries, ...Author, id: Id }), MOST_COMMENTS, 'comments'),
  corrections: ImportedList(CorrectionSchema, MOST_IMPORTED_ENTRIES, 'corrections'),
  /** Newest first. */
  reports: ImportedList(NewReport, MOST_REPORTS, 'reports'),
});
export type ImportInput = v.InferOutput<typeof ImportInput>;

export const ImportRequest = Fields({
  ...ImportInput.entries,
  /** What the list of imports calls it. The app gives the kind of file, in case it names them. */
  label: OptionalText({ max: 300 }),
  /** The students that the importer has seen, and so knows a new student not to be. */
  seenStudentIds: ImportedList(Id, 20_000, 'ids'),
});
export type ImportRequest = v.InferOutput<typeof ImportRequest>;

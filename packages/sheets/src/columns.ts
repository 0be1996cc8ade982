import { namesOf } from '@iep/domain';
import { spelledAs, wordKey } from './cells/words';
import type { Meaning } from './interpretation';

/** Each column's headings, the surest first. The first is also the one that messages and the docs use. */
const STUDENT_HEADINGS = {
  student:
    'Student, Student name, Student’s name, Name of student, Which student, Student full name, Full name, Child, Child’s name, Pupil, LastFirst, Name',
  firstName: 'First name, Student first name, Given name, Legal first name, First',
  surname: 'Last name, Student last name, Surname, Family name, Legal last name, Last initial, Last',
  externalId:
    'District ID, Student number, Local ID, Identifier, Student ID, SIS ID, External ID, sourcedId, State ID, SSID, ID',
  grade: 'Grade, Grade level, Current grade, Student grade, Grades, Gr',
  school: 'School, School name',
  iepStart: 'IEP start, IEP start date, Start date',
  iepEnd: 'IEP end, IEP end date, End date',
};

const GOAL_HEADINGS = {
  goal: 'Goal, Goal text, IEP goal, Annual goal, Measurable annual goal, Goal statement, Goal description, Goals, Which goal, Skill, Target skill, Target behavior',
  goalTitle: 'Goal title, Goal name, Goal number, Goal no',
  area: 'Area, Goal area, Area of need, Domain, Subject',
  objective: 'Objective, Objective text, Benchmark',
  measure: 'Measure, Measurement, Measurement type, Measure type',
  unit: 'Unit, Units',
  direction: 'Direction',
  baseline: 'Baseline',
  target: 'Target',
  mastery: 'Mastery, Mastery rule, Mastery criteria, Mastery criterion',
  mostHelp: 'Most help, Most help allowed, Help allowed, Allowed help',
  dueDate: 'Due date, Target date',
};

/** What a score's heading says that a plain number under it is. */
const SCORE_HEADINGS = {
  score: 'Score, Scores, Result, Value, Data',
  count:
    'Correct, Number correct, No correct, Num correct, Total correct, Trials correct, Correct trials, Correct responses, Number of correct responses, Number right',
  words: 'WCPM, CWPM, Words correct per minute, Correct words per minute, WPM, Words per minute',
  percent:
    '% correct, Percent correct, Correct %, Accuracy, Accuracy %, % accuracy, Percent accuracy, Score %, Percent, Percentage, %',
};
export type ScoreKind = keyof typeof SCORE_HEADINGS;

const ENTRY_HEADINGS = {
  date: 'Date, Session date, Date of session, Date of service, Service date, Entry date, Timestamp, Completion time',
  score: Object.values(SCORE_HEADINGS).join(),
  attempts:
    'Attempts, Out of, Trials, Total trials, Possible, Number of trials, Number trials, No of trials, Number of attempts, Number attempts, Total attempts, Attempted, Number attempted, Opportunities, Number of opportunities, Number opportunities, Total opportunities, Total possible, Number possible, Points possible, Total questions, Number of questions, Total items, Number of items',
  incorrect:
    'Incorrect, Number incorrect, No incorrect, Total incorrect, Incorrect responses, Wrong, Number wrong',
  attendance:
    'Attendance, Attendance status, Session status, Present, Present/absent, Student present, Was the student present, Was student present, Is the student present, Attended, Did the student attend, Absent, Student absent, Was the student absent',
  observedMinutes: 'Observed minutes, Minutes observed, Observation minutes',
  promptLevel: 'Prompt level, Prompting level, Level of prompting, Level of help, Help given',
  minutes:
    'Minutes, SDI minutes, Service minutes, Session minutes, Minutes of service, Minutes provided, Number of minutes, How many minutes, Mins, Min, Session length, Session length (minutes), Length of session, Length of session (minutes), Session duration, Session duration (minutes)',
  missedMinutes: 'Missed minutes, Minutes missed',
  note: 'Note, Notes, Comment, Comments',
  recordedBy: 'Recorded by, Your name, Collected by, Staff name, Provider, Staff, Observer',
};

/** Read only beside a Student key, since people's own sheets use some of these headings for other things. */
const EXPORT_HEADINGS = {
  studentKey: 'Student key',
  iepKey: 'IEP key',
  goalKey: 'Goal key',
  objectiveKey: 'Objective key',
  serviceKey: 'Service key',
  sessionKey: 'Session key',
  missedKey: 'Missed key',
  status: 'Status',
  goalStart: 'Goal start',
  voidReason: 'Void reason',
  steps: 'Steps',
  intervals: 'Intervals',
  instructionChanges: 'Instruction changes',
  trials: 'Trial by trial',
  service: 'Service',
  schedule: 'Service schedule',
  serviceEnd: 'Service end',
  accommodations: 'Accommodations',
  breaks: 'School breaks',
  // These two are for people. They follow from Trial by trial and from Missed key, which are read instead.
  independent: 'Independent',
  makesUp: 'Makes up',
};

const HEADINGS = { ...STUDENT_HEADINGS, ...GOAL_HEADINGS, ...ENTRY_HEADINGS, ...EXPORT_HEADINGS };
export type Column = keyof typeof HEADINGS;

export const STUDENT_COLUMNS: Column[] = namesOf(STUDENT_HEADINGS);
export const GOAL_COLUMNS: Column[] = namesOf(GOAL_HEADINGS);
export const ENTRY_COLUMNS: Column[] = namesOf(ENTRY_HEADINGS);
export const EXPORT_COLUMNS: Column[] = namesOf(EXPORT_HEADINGS);

const LONGEST_HEADING = 60;
const columnSpelled = spelledAs(HEADINGS);
const SPELLINGS = Object.values(HEADINGS).flatMap((list) => list.split(',').map(wordKey));

/** Form builders and people add hints, as in "Date (MM/DD/YYYY)". One that changes the unit is no hint. */
const withoutHint = (heading: string) =>
  heading.replace(/\((?:[mdy/.-]+|optional|required|y\/n|mins?|last,? first)\)$/i, '').replace('#', 'number');

export const columnOf = (heading: string): Column | undefined =>
  heading.length > LONGEST_HEADING ? undefined : columnSpelled(withoutHint(heading));

const scoreKindSpelled = spelledAs(SCORE_HEADINGS);

export const scoreKindOf = (heading: string): ScoreKind =>
  heading === 'Score' || heading.length > LONGEST_HEADING
    ? 'score'
    : (scoreKindSpelled(withoutHint(heading)) ?? 'score');

/** Lower for the surer of two headings for one column. */
export const rankOf = (heading: string): number => SPELLINGS.indexOf(wordKey(withoutHint(heading)));

export const headingOf = (column: Column): string => HEADINGS[column].split(',')[0] ?? column;

const OTHER_MEANINGS = {
  unused: 'Not used',
  scoresOnDate: 'Scores on this date',
  scoresOfGoal: 'Scores for this goal',
};

export const meaningLabel = (meaning: Meaning): string =>
  meaning in OTHER_MEANINGS
    ? OTHER_MEANINGS[meaning as keyof typeof OTHER_MEANINGS]
    : headingOf(meaning as Column);

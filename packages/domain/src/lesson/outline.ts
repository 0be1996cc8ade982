import { hasLessonData, type Attendee, type Lesson } from './lesson';
import { hasTallyData, type Tally } from './tally';

const agreeBesides = <Part extends object>(a: Part, b: Part, ...left: (keyof Part)[]): boolean =>
  (Object.keys({ ...a, ...b }) as (keyof Part)[]).every(
    (field) => a[field] === b[field] || left.includes(field),
  );

const pairUp = <Item>(a: Item[], b: Item[], areAlike: (a: Item, b: Item) => boolean): boolean =>
  a.length === b.length && a.every((item, index) => item === b[index] || areAlike(item, b[index] as Item));

const talliesAgree = (a: Tally, b: Tally) =>
  agreeBesides(a, b, 'value', 'correct', 'attempts', 'marks', 'count');

const attendeesAgree = (a: Attendee, b: Attendee) =>
  agreeBesides(a, b, 'tallies') && pairUp(a.tallies, b.tallies, talliesAgree);

/** Whether an attendee's scores have changed and nothing else, not even which goals have one. */
export const differInScoresAlone = (a: Attendee, b: Attendee): boolean =>
  attendeesAgree(a, b) && pairUp(a.tallies, b.tallies, (x, y) => hasTallyData(x) === hasTallyData(y));

/** Whether two states of a lesson differ in their scores alone, so that only a student's own row has to be redrawn. */
export const haveSameOutline = (a: Lesson, b: Lesson): boolean =>
  agreeBesides(a, b, 'attendees', 'taps') &&
  a.taps.length > 0 === b.taps.length > 0 &&
  pairUp(a.attendees, b.attendees, attendeesAgree) &&
  hasLessonData(a) === hasLessonData(b);

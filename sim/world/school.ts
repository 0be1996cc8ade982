import { DEFAULT_MASTERY } from '@iep/domain';
import { hashOf } from '../../apps/server/src/auth/tokens';
import type { Dice } from '../dice';

export interface Person {
  id: string;
  name: string;
  email: string;
}

export interface Student {
  id: string;
  /** It appears in their record, entries and drafts, so that any trace of them can be found. */
  name: string;
  iepId: string;
  goalId: string;
  goalText: string;
  ownerNote: string;
  owner: Person;
  contributors: Person[];
}

export type School = ReturnType<typeof createSchool>;

/** Three people on three students' teams, and a recording link for the first student. */
export function createSchool(dice: Dice) {
  const person = (name: string) => ({ id: dice.id(), name, email: `${name.toLowerCase()}@school.example` });
  const student = (name: string, skill: string, owner: Person, contributors: Person[]): Student => ({
    ...{ id: dice.id(), iepId: dice.id(), goalId: dice.id(), name, owner, contributors },
    goalText: `Works on ${skill}`,
    ownerNote: `Private to ${owner.name}`,
  });
  const [olga, theo, uma] = [person('Olga'), person('Theo'), person('Uma')];
  const zora = student('Zora', 'rhyming', olga, [theo, uma]);
  return {
    people: [olga, theo, uma] as [Person, Person, Person],
    students: [zora, student('Yusuf', 'counting', olga, [theo]), student('Ximena', 'spelling', theo, [uma])],
    link: { id: dice.id(), secret: dice.id(), student: zora, recorder: 'Ms. Okafor' },
  };
}

const enrolling = ({ id, name, iepId, goalId, goalText, ownerNote, owner, contributors }: Student) => `
  insert into app.students (id, first_name, last_initial, grade) values ('${id}', '${name}', 'K', '3');
  insert into app.student_notes values ('${id}', '${ownerNote}');
  insert into app.members (student_id, user_id, role)
  values ('${id}', '${owner.id}', 'owner'), ${contributors.map((each) => `('${id}', '${each.id}', 'aide')`).join()};
  insert into app.ieps (id, student_id, start_date, end_date) values ('${iepId}', '${id}', '2027-01-04', '2028-01-03');
  insert into app.goals (id, student_id, iep_id, text, measure, direction, baseline, target, mastery, data_schedule)
  values ('${goalId}', '${id}', '${iepId}', '${goalText}', 'trials', 'increase', 20, 80,
    '${JSON.stringify(DEFAULT_MASTERY)}', 'weekly');`;

export const schoolAsSql = ({ people, students, link }: School) => `
  insert into private.users (id, name, email, email_verified, trial_ends_at)
  values ${people.map(({ id, name, email }) => `('${id}', '${name}', '${email}', true, now() + '30 days')`).join()};
  ${students.map(enrolling).join('')}
  insert into app.links (id, student_id, iep_id, label, goal_ids, secret_hash, expires_at)
  values ('${link.id}', '${link.student.id}', '${link.student.iepId}', 'Room 12', '{${link.student.goalId}}',
    '${hashOf(link.secret)}', now() + '2 days')`;

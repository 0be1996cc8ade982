/** Changes to who may write what. Owners make theirs in the app, over the same bad network. */
import type { StudentRecord } from '@iep/domain';
import type { Student } from '../world/school';
import type { World } from '../world/world';
import { screenOf, type Screen } from './screen';
import { start, type Step } from './step';

interface Owned extends Pick<Screen, 'actions'> {
  student: Student;
  record: StudentRecord;
}

/** `act` returns nothing if there is nothing to do it to. */
const asOwner = (
  name: string,
  weight: number,
  act: (owned: Owned, world: World) => Promise<unknown> | undefined | false,
): Step => ({
  name,
  weight,
  take(world, app, fire) {
    const screen = screenOf(world, app);
    const owned = screen && world.dice.any(screen.owned);
    const work = screen && owned && act({ ...owned, actions: screen.actions }, world);
    if (!work) return;
    fire(owned.student.name);
    start(world, app, work);
  },
});

const isArchived = ({ ieps }: StudentRecord) => ieps.every(({ status }) => status === 'archived');

export const TEAM_STEPS: Step[] = [
  asOwner('void', 20, ({ actions, student, record }, { dice }) => {
    const others = record.entries.filter(
      ({ authorId, value }) => authorId !== student.owner.id && value !== null,
    );
    const entry = dice.any(others);
    return entry && actions.voidEntry(student.id, entry.id, { reason: 'Wrong student' });
  }),
  asOwner('lift a void', 60, ({ actions, student, record }, { dice }) => {
    const entry = dice.any(record.entries.filter(({ voidReason }) => voidReason !== null));
    return entry && actions.unvoidEntry(student.id, entry.id);
  }),
  asOwner('revoke a member', 2, ({ actions, student }, { dice }) => {
    const member = dice.any(student.contributors);
    return member && actions.removeMember(student.id, member.id);
  }),
  asOwner(
    'archive an IEP',
    1.5,
    ({ actions, student, record }) =>
      !isArchived(record) && actions.setIepStatus(student.id, student.iepId, 'archived'),
  ),
  asOwner(
    'restore an IEP',
    12,
    ({ actions, student, record }) =>
      isArchived(record) && actions.setIepStatus(student.id, student.iepId, 'active'),
  ),
  asOwner('delete a student', 0.5, ({ actions, student }) => actions.deleteStudent(student.id)),
  asOwner(
    'revoke the link',
    0.7,
    ({ actions, student }, { school: { link } }) =>
      student === link.student && actions.revokeLink(student.id, link.id),
  ),
  {
    name: 'member rejoins',
    weight: 6,
    take({ dice, model, database }, _app, fire) {
      const former = [...model.teams].flatMap(([student, team]) =>
        student.contributors.filter((each) => !team.has(each)).map((person) => ({ student, team, person })),
      );
      const back = dice.any(former);
      if (!back) return;
      fire(`${back.person.name} for ${back.student.name}`);
      back.team.add(back.person);
      return database.run(`update app.members set left_at = null
        where student_id = '${back.student.id}' and user_id = '${back.person.id}'`);
    },
  },
  {
    name: 'subscription lapses',
    weight: 0.7,
    take({ dice, model, school, database }, _app, fire) {
      const person = dice.oneOf(...school.people);
      fire(person.name);
      model.lapsed.add(person);
      return database.run(`update private.users set trial_ends_at = now() - interval '${dice.oneOf(0, 8)} days'
        where id = '${person.id}'`);
    },
  },
  {
    name: 'subscription renewed',
    weight: 2,
    take({ dice, model, database }, _app, fire) {
      const person = dice.any([...model.lapsed]);
      if (!person) return;
      fire(person.name);
      model.lapsed.delete(person);
      return database.run(
        `update private.users set trial_ends_at = now() + '30 days' where id = '${person.id}'`,
      );
    },
  },
];

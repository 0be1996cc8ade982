import type { SimApp } from '../world/app';
import type { World } from '../world/world';
import { save } from './saving';
import { screenOf } from './screen';
import { start, type Step } from './step';

/** Mostly one of the latest, so that changes pile up in a queue and meet those of other devices. */
function ownEntry(world: World, app: SimApp) {
  const screen = screenOf(world, app);
  const own = (screen?.entries ?? [])
    .filter(({ shown }) => shown.authorId === screen?.person.id && shown.voidReason === null)
    .map((entry) => ({ ...entry, mark: world.ledger.changeIn(entry.shown.note)?.mark ?? 0 }))
    .sort((a, b) => b.mark - a.mark);
  const entry = world.dice.any(own.slice(0, world.dice.oneOf(1, 3, own.length)));
  return screen && entry && { ...entry, author: screen.person };
}

/** The form stays open for a while, in which the entry may change behind it. */
export const typing = ({ dice, scheduler }: World) =>
  scheduler.sleep(dice.between(0, dice.oneOf(0, 300, 4000)));

const recording = (name: string, weight: number, isGroup: boolean, taps: number): Step => ({
  name,
  weight,
  take(world, app, fire) {
    const screen = screenOf(world, app);
    const first = screen && world.dice.any(screen.recordable);
    if (!screen || !first) return;
    fire();
    const intents = [first, ...(isGroup ? screen.recordable : [])].map((student) => ({
      student,
      author: screen.person,
    }));
    start(world, app, save(world, app, intents, taps));
  },
});

export const ENTRY_STEPS: Step[] = [
  recording('record', 14, false, 1),
  recording('record a group', 2, true, 1),
  recording('tap Save twice', 1, false, 2),
  {
    name: 'edit',
    weight: 18,
    take(world, app, fire) {
      const intent = ownEntry(world, app);
      if (!intent) return;
      fire();
      const editing = typing(world).then(() => save(world, app, [intent]));
      start(world, app, editing);
    },
  },
  {
    name: 'change in two places',
    weight: 12,
    take(world, app, fire) {
      const intent = ownEntry(world, app);
      const rivals = world.devices
        .flatMap(({ apps }) => apps)
        .flatMap((other) => {
          const screen = other === app ? undefined : screenOf(world, other);
          const entry = screen?.entries.find(({ shown }) => shown.id === intent?.shown.id);
          return screen && entry && screen.person === intent?.author ? [{ other, ...entry }] : [];
        });
      const rival = world.dice.any(rivals);
      if (!intent || !rival) return;
      fire();
      start(world, app, save(world, app, [intent]));
      const second = { ...intent, shown: rival.shown, deletes: world.dice.chance(0.25) };
      start(world, rival.other, save(world, rival.other, [second]));
    },
  },
  {
    name: 'delete',
    weight: 5,
    take(world, app, fire) {
      const intent = ownEntry(world, app);
      if (!intent) return;
      fire();
      start(world, app, save(world, app, [{ ...intent, deletes: true }]));
    },
  },
  {
    name: 'type a draft',
    weight: 3,
    take(world, app, fire) {
      const screen = screenOf(world, app);
      const student = screen && world.dice.any(screen.recordable);
      if (!screen || !student) return;
      fire(student.name);
      screen.workspace.drafts.set(`form/${student.id}`, { note: `About ${student.name}` }, student.id);
    },
  },
  {
    name: 'refresh',
    weight: 6,
    take(world, app, fire) {
      fire();
      start(world, app, app.client?.refresh());
    },
  },
  {
    name: 'poll a student',
    weight: 4,
    take(world, app, fire) {
      // Any of them, as an address typed into a browser may be.
      const [user, student] = [app.user(), world.dice.any(world.school.students)];
      if (!user || !student) return;
      fire(student.name);
      start(world, app, user.workspace.pollStudent(student.id));
    },
  },
];

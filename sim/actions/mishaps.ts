/** What goes wrong on a device or the server, and who comes and goes. */
import { DAY } from '../scheduler';
import { SimApp } from '../world/app';
import type { World } from '../world/world';
import { start, type Step } from './step';

const MINUTE = 60_000;

export function relaunch(world: World, { device, tab }: Pick<SimApp, 'device' | 'tab'>, refreshes: boolean) {
  const app = new SimApp(world, device, tab);
  const launching = app.launch().then(() => (refreshes ? app.client?.refresh() : undefined));
  start(world, app, launching);
  return app;
}

const spell = ({ dice }: World) => dice.between(100, dice.oneOf(2000, 10_000, 30_000));

const mishap = (name: string, weight: number, happen: (world: World, app: SimApp) => unknown): Step => ({
  name,
  weight,
  take(world, app, fire) {
    fire();
    return happen(world, app);
  },
});

export const MISHAP_STEPS: Step[] = [
  mishap('app restarts', 2, (world, app) => {
    app.kill();
    relaunch(world, app, true);
  }),
  mishap('app about to die', 2.5, ({ dice }, app) => {
    app.diesWriting = dice.oneOf('queue', 'queue', 'cache', 'd');
  }),
  mishap('server restarts', 1, (world) => {
    world.server.restart();
    world.weather.serverBackAt = world.scheduler.now() + spell(world);
  }),
  mishap('network drops', 4, (world, { device }) => {
    device.hasNetwork = false;
    world.scheduler.after(spell(world), () => {
      device.hasNetwork = true;
      world.trace.note(device.name, 'network is back');
      for (const app of device.apps) start(world, app, app.client?.refresh());
    });
  }),
  mishap('storage fills', 2, (world, { device }) => {
    device.disk.isFull = true;
    world.scheduler.after(spell(world), () => {
      device.disk.isFull = false;
      world.trace.note(device.name, 'storage has room');
    });
  }),
  ...[1, -1].map((sign) =>
    mishap(`clock jumps ${sign > 0 ? 'ahead' : 'back'}`, 1, (world, { device }) => {
      device.clockOffset = sign * world.dice.oneOf(MINUTE, 90 * MINUTE, 3 * DAY, 3 * DAY, 40 * DAY);
      world.trace.note(device.name, `clock is off by ${device.clockOffset / MINUTE} minutes`);
      world.scheduler.after(spell(world), () => (device.clockOffset = 0));
    }),
  ),
  {
    name: 'sign-ins expire',
    weight: 1,
    take({ database }, app, fire) {
      const person = app.user()?.person;
      if (!person) return;
      fire(person.name);
      return database.run(`update private.sessions set expires_at = now() where user_id = '${person.id}'`);
    },
  },
  {
    name: 'sign in',
    weight: 20,
    take(world, app, fire) {
      const user = app.user();
      if (user && user.view.sync.state !== 'expired') return;
      const person = user && world.dice.chance(0.8) ? user.person : world.dice.oneOf(...world.school.people);
      fire(person.name);
      start(world, app, app.signIn(person));
    },
  },
  mishap('sign out', 0.6, (world, app) => start(world, app, app.client?.auth.signOut())),
  mishap('switch user', 1, (world, app) => {
    const person = world.dice.oneOf(...world.school.people);
    world.trace.note(app.name, `is handed to ${person.name}`);
    const switching = app.client?.auth.signOut().then(() => app.signIn(person));
    start(world, app, switching);
  }),
];

import { openLink } from './actions/link';
import { relaunch } from './actions/mishaps';
import { start } from './actions/step';
import { cardsOn, checkDisk, checkDrained, checkMemory } from './checks/devices';
import { checkStored, readEntries, type Card } from './checks/stored';
import type { SimApp } from './world/app';
import type { SimDevice } from './world/device';
import type { World } from './world/world';

const appsOn = (devices: SimDevice[]) => devices.flatMap(({ apps }) => apps);

/** Has each app do something, and waits until all is quiet again. */
export async function inEach(
  world: World,
  apps: SimApp[],
  work: (app: SimApp) => Promise<unknown> | undefined,
) {
  for (const app of apps) start(world, app, work(app));
  await world.scheduler.runUntilIdle();
}

const refresh = (app: SimApp) => app.client?.refresh();

/** A refresh can put an entry back in the queue, and the app then refreshes again. */
const sendTheRest = (world: World, apps: SimApp[]) =>
  inEach(
    world,
    apps.filter((app) => app.user()?.view.sync.pendingIds.size),
    refresh,
  );

async function check(world: World, devices: SimDevice[]): Promise<Card[]> {
  const rows = await readEntries(world);
  for (const app of appsOn(devices)) {
    checkDrained(app);
    checkMemory(world, app, rows);
    checkDisk(world, app);
  }
  return appsOn(devices).flatMap(cardsOn);
}

/** Stops the faults, lets every author back to what they left on any device, and checks the outcome. */
export async function settle(world: World) {
  const { devices, ledger, school, trace, weather } = world;
  trace.note('', 'Faults stop.');
  Object.assign(weather, { faultShare: 0, serverBackAt: 0 });
  for (const app of appsOn(devices)) {
    app.diesWriting = undefined;
    if (!app.isAlive) relaunch(world, app, false);
  }
  // Long enough for every Retry-After to pass.
  void world.scheduler.sleep(60_000);
  await world.scheduler.runUntilIdle();

  // The first round sends what was waiting, and the second shows it to the others.
  await inEach(world, appsOn(devices), refresh);
  for (const app of appsOn(devices)) {
    const user = app.user();
    if (user?.view.sync.state === 'expired') await inEach(world, [app], () => app.signIn(user.person));
  }
  const withLink = appsOn(devices).filter(({ device }) => device.disk.vaults.has('links'));
  await inEach(world, withLink, (app) => openLink(world, app));
  await sendTheRest(world, appsOn(devices));
  await inEach(world, appsOn(devices), refresh);
  const cards = await check(world, devices);

  trace.note('', 'Each device restarts without a network, to show what its disk holds.');
  for (const device of devices) {
    device.hasNetwork = false;
    for (const app of device.apps.splice(0)) app.close();
    relaunch(world, { device, tab: 0 }, false);
  }
  await world.scheduler.runUntilIdle();
  await check(world, devices);

  for (const device of devices) {
    device.hasNetwork = true;
    const last = device.apps[0]?.user()?.person;
    for (const person of school.people.filter((each) => each !== last)) {
      if (!ledger.standing().some(({ author, app }) => author === person && app.device === device)) continue;
      trace.note(device.name, `${person.name} comes back.`);
      await inEach(world, device.apps, (app) => app.signIn(person));
      await sendTheRest(world, device.apps);
      cards.push(...(await check(world, [device])));
    }
  }
  await checkStored(world, cards);
}

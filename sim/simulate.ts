import { createHash } from 'node:crypto';
import { openLink } from './actions/link';
import { relaunch } from './actions/mishaps';
import { scheduleSteps } from './actions/steps';
import { Broken, type Invariant } from './broken';
import { inEach, settle } from './settle';
import type { SimDatabase } from './world/database';
import { SimDevice } from './world/device';
import { schoolAsSql } from './world/school';
import { createWorld, type OpenClient, type World } from './world/world';

export interface RunResult {
  seed: number;
  broken?: { invariant: Invariant; detail: string };
  trace: string[];
  /** Of the trace. */
  digest: string;
  fired: Record<string, number>;
}

/** Two phones and a browser with two tabs. One person starts on both a phone and the browser. */
async function begin(world: World) {
  const { dice, school, database, devices, scheduler } = world;
  await database.empty();
  await database.run(schoolAsSql(school));

  const [olga, theo, uma] = school.people;
  const [first, second] = dice.oneOf([olga, theo], [theo, olga], [uma, olga], [olga, uma]);
  const browser = new SimDevice('tab', 'browser');
  devices.push(new SimDevice('phoneA', 'phone'), new SimDevice('phoneB', 'phone'), browser);
  const apps = devices.map((device) => relaunch(world, { device, tab: 0 }, false));
  await scheduler.runUntilIdle();
  await inEach(world, apps, (app) => app.signIn((app.name === 'phoneB' ? second : first) ?? olga));
  const secondTab = relaunch(world, { device: browser, tab: 1 }, false);
  await scheduler.runUntilIdle();
  if (dice.chance(0.6)) await inEach(world, [secondTab], (app) => openLink(world, app));
}

/** One run, which depends on nothing but its seed.  */
export async function simulate(
  seed: number,
  database: SimDatabase,
  openClient: OpenClient,
): Promise<RunResult> {
  const world = createWorld(seed, database, openClient);
  const { scheduler, trace } = world;
  const realInfo = console.info;
  let broken: RunResult['broken'];
  database.useClock(scheduler.now);
  // The server logs each request that it denies, which the trace already shows.
  console.info = () => undefined;
  process.on('unhandledRejection', scheduler.abort);
  try {
    await begin(world);
    scheduleSteps(world);
    await scheduler.runUntilIdle();
    await settle(world);
  } catch (error) {
    broken =
      error instanceof Broken
        ? { invariant: error.invariant, detail: trace.readable(error.message) }
        : { invariant: 'nothing crashes', detail: String(error instanceof Error ? error.stack : error) };
  } finally {
    console.info = realInfo;
    process.off('unhandledRejection', scheduler.abort);
  }
  const digest = createHash('sha256').update(trace.lines.join('\n')).digest('hex').slice(0, 16);
  return { seed, broken, trace: trace.lines, digest, fired: trace.fired };
}

import type { World } from '../world/world';
import { ATTENTION_STEPS } from './attention';
import { ENTRY_STEPS } from './entries';
import { LINK_STEPS } from './link';
import { MISHAP_STEPS, relaunch } from './mishaps';
import { TEAM_STEPS } from './team';

export const STEPS = [...ENTRY_STEPS, ...ATTENTION_STEPS, ...LINK_STEPS, ...TEAM_STEPS, ...MISHAP_STEPS];

const TRIES_A_STEP = 20;

/** Schedules a run's steps. Each run favors some kinds and lacks others, so that rare ones meet each other. */
export function scheduleSteps(world: World) {
  const { dice, scheduler, trace, devices, weather } = world;
  const steps = STEPS.map((step) => ({
    ...step,
    weight: step.weight * (step.name === 'record' ? 1 : dice.oneOf(0, 1, 1, 1, 3)),
  }));
  const pace = dice.oneOf(300, 1500, 5000);
  const anyApp = () => dice.any(devices.flatMap(({ apps }) => apps));
  let place = anyApp();
  let left = dice.between(30, 60);
  weather.faultShare = dice.oneOf(0.03, 0.15, 0.3, 0.5);

  async function takeOne() {
    // People do several things in a row on one device.
    if (dice.chance(0.4)) place = anyApp();
    const app = place?.device.apps[place.tab];
    if (app && !app.isAlive) return relaunch(world, app, true);
    let hasFired = false;
    for (let tries = 0; app?.client && !hasFired && tries < TRIES_A_STEP; tries++) {
      const step = dice.weighted(steps);
      await step?.take(world, app, (detail) => {
        hasFired = true;
        trace.fire(app.name, step.name, detail);
      });
    }
  }

  async function next() {
    await takeOne();
    if (--left > 0) scheduler.after(dice.between(0, dice.oneOf(30, pace, pace)), next);
  }
  scheduler.after(0, next);
}

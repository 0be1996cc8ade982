import { setImmediate as promisesSettled } from 'node:timers/promises';
import { Broken } from './broken';

/** A Wednesday morning in a school year. */
export const START = Date.parse('2027-03-10T15:00:00Z');
export const DAY = 24 * 60 * 60 * 1000;
const MOST_EVENTS = 200_000;

interface Event {
  at: number;
  happen(): unknown;
}

export type Scheduler = ReturnType<typeof createScheduler>;

/** Simulated time. One event runs at a time, with all that follows from it at once, before the next begins. */
export function createScheduler() {
  /** Latest first. */
  const events: Event[] = [];
  let now = START;
  let count = 0;

  function after(milliseconds: number, happen: Event['happen']) {
    const event = { at: now + milliseconds, happen };
    const place = events.findIndex(({ at }) => at <= event.at);
    events.splice(place === -1 ? events.length : place, 0, event);
    return () => {
      if (events.includes(event)) events.splice(events.indexOf(event), 1);
    };
  }

  return {
    now: () => now,
    /** Returns a function that cancels the event. */
    after,
    sleep: (milliseconds: number) => new Promise<void>((resolve) => after(milliseconds, resolve)),
    /** Ends the run from a place where a throw would be caught by the code under test. */
    abort: (error: unknown) => void after(0, () => Promise.reject(error)),

    async runUntilIdle() {
      for (;;) {
        await promisesSettled();
        const event = events.pop();
        if (!event) return;
        if (++count > MOST_EVENTS) throw new Broken('queues drain', 'The devices never come to rest.');
        now = event.at;
        await event.happen();
      }
    },
  };
}

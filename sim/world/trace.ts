import { START, type Scheduler } from '../scheduler';
import type { School } from './school';

const ID = /[0-9a-f]{8}-[0-9a-f-]{27}/g;

/** What happened in a run, in words, and how often each action and fault fired. */
export function createTrace(scheduler: Scheduler, { people, students }: School) {
  const names = new Map([...people, ...students].map(({ id, name }) => [id, name]));
  const lines: string[] = [];
  const fired: Record<string, number> = {};
  const readable = (text: string) => text.replace(ID, (id) => names.get(id) ?? id.slice(0, 4));

  function note(who: string, what: string) {
    const seconds = ((scheduler.now() - START) / 1000).toFixed(3);
    lines.push(`${seconds.padStart(9)}  ${who.padEnd(8)} ${readable(what)}`);
  }

  return {
    lines,
    fired,
    readable,
    note,
    fire(who: string, event: string, detail = '') {
      fired[event] = (fired[event] ?? 0) + 1;
      note(who, `${event} ${detail}`.trim());
    },
  };
}

import { studentName, type StudentRecord } from '@iep/domain';
import type { Name } from '../cells/names';

const literal = (text: string) => text.replace(/[\\^$.*+?()[\]{}|/]/g, '\\$&').replace(/\s+/g, '\\s+');

/** A goal often begins “Sam Kim will”, and the surname must stay on the device there too. */
export function shortenNameIn({ goals, entries }: StudentRecord, name: Name): void {
  if (!/\p{L}.*\p{L}/u.test(name.surname)) return;
  const [first, last] = [literal(name.firstName), literal(name.surname)];
  const inFull = new RegExp(
    `(?:${first}\\s+(?:\\w\\.?\\s+)?${last}|${last},\\s*${first})(?![\\wÀ-ÿ])\\.?`,
    'gi',
  );
  const shortened = (text: string) => text.replace(inFull, () => studentName(name));
  for (const goal of goals) {
    goal.title &&= shortened(goal.title);
    for (const worded of [goal, ...goal.objectives]) worded.text = shortened(worded.text);
  }
  for (const entry of entries) entry.note &&= shortened(entry.note);
}

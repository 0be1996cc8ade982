import type { Ask } from '../findings';
import { quote } from '../problems';
import { isEntry, type Line } from './lines';

/** A tab that was copied, or that mirrors another, would double a student's scores and minutes. */
export function withoutRepeats(lines: Line[], ask: Ask): Line[] {
  const entries = lines.filter(isEntry);
  if (entries.every(({ source }) => source === entries[0]?.source)) return lines;
  const firsts = new Map<string, Line>();
  return lines.filter((line) => {
    const { source, date, goal, objective, score, missed, minutes } = line;
    if (!date || !isEntry(line)) return true;
    const key = JSON.stringify([date, goal, objective, score, missed, minutes].map((each) => each?.value));
    const first = firsts.get(key) ?? line;
    firsts.set(key, first);
    if (first.source === source || !(score ?? missed ?? minutes?.value)) return true;
    const other = quote(first.source.tab.name);
    const answer = ask((score ?? missed ?? minutes ?? date).cell, {
      topic: `repeats on tab ${source.tab.name}`,
      text: `Some entries on ${quote(source.tab.name)} are also on ${other}. How should they count?`,
      message: `The same entry is on ${other}. Remove one of them, or hide the tab that is a copy.`,
      options: { once: 'Once', twice: 'Twice: they are different sessions' },
    });
    return answer === 'twice';
  });
}

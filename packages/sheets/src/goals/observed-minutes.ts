import { rateMark } from '../cells/marks';
import type { Findings } from '../findings';
import type { Line } from '../lines/lines';
import { refuse } from '../problems';

/** Where a rate has observed minutes, its plain numbers are counts. */
export function withObservedMinutes(lines: Line[], findings: Findings): Line[] {
  if (!lines.some(({ observedMinutes, score }) => observedMinutes ?? score?.value.kind === 'rate'))
    return lines;
  return findings.sound(lines, (line) => {
    const { score, observedMinutes } = line;
    if (score?.value.kind !== 'number' || (score.value.unit && !observedMinutes)) return line;
    const minutes =
      observedMinutes?.value ??
      refuse(score.cell, 'This could be a count or a rate. Write it like “6 in 20 min” or “18 per hour”.');
    return { ...line, score: { cell: score.cell, value: rateMark(score.cell, score.value.value, minutes) } };
  });
}

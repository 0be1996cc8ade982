import type { Aim } from '@iep/domain';
import type { Words } from '../words';
import { label, type Label, type Lettering } from './drawing';

type Change = Aim['instructionChanges'][number] & { x: number };

const GAP = 8;

/** Each name over its own line and over no other, or null if they do not all fit that way. */
function named(changes: Change[], y: number, width: number, lettering: Lettering): Label[] | null {
  const labels: Label[] = [];
  for (const [index, { x, label: text }] of changes.entries()) {
    const length = lettering.widthOf(text);
    const start = (labels.at(-1)?.box.right ?? -GAP) + GAP;
    const end = (changes[index + 1]?.x ?? width + 2 * GAP) - 2 * GAP;
    const left = Math.max(start, Math.min(x - length / 2, end - length));
    if (left > x || left + length < x || left + length > end) return null;
    labels.push(label(lettering, text, [left + length / 2, y], 'middle', 'text'));
  }
  return labels;
}

/** Lines too close for a number each share a label, such as "2–4". */
function numbered(changes: Change[], y: number, width: number, lettering: Lettering): Label[] {
  function labelOf(first: number, last: number): Label {
    const text = first === last ? `${first + 1}` : `${first + 1}–${last + 1}`;
    const middle = ((changes[first]?.x ?? 0) + (changes[last]?.x ?? 0)) / 2;
    const half = lettering.widthOf(text) / 2;
    return label(lettering, text, [Math.min(Math.max(middle, half), width - half), y], 'middle', 'text');
  }
  const groups: { first: number; label: Label }[] = [];
  changes.forEach((_, last) => {
    let first = last;
    while ((groups.at(-1)?.label.box.right ?? -GAP) + GAP / 2 > labelOf(first, last).box.left)
      first = groups.pop()?.first ?? 0;
    groups.push({ first, label: labelOf(first, last) });
  });
  return groups.map((group) => group.label);
}

/** Names the changes of instruction in a row above the plot. Without room it numbers them, and names them in notes. */
export function changeLabels(
  changes: Change[],
  y: number,
  width: number,
  lettering: Lettering,
  words: Words,
): { labels: Label[]; notes: string[] } {
  const labels = named(changes, y, width, lettering);
  if (labels) return { labels, notes: [] };
  return {
    labels: numbered(changes, y, width, lettering),
    notes: changes.map((change, index) =>
      words.chart.numberedChange(index + 1, words.format.date(change.date), change.label),
    ),
  };
}

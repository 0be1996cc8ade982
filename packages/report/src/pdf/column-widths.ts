import { sum } from '@iep/domain';

/**
 * Each column gets its share of the width, or more where its text needs it and others can spare it. When the
 * text cannot all fit, the narrow columns stay whole and the widest wrap.
 */
export function columnWidths(columns: { share: number; needed: number }[], available: number): number[] {
  const spare = available - sum(columns.map(({ needed }) => needed));
  if (spare >= 0) {
    const shares = sum(columns.map(({ share }) => share));
    const wishes = columns.map(({ share, needed }) => Math.max(0, (available * share) / shares - needed));
    return columns.map(({ needed }, index) => needed + (spare * (wishes[index] ?? 0)) / (sum(wishes) || 1));
  }
  let [room, widest] = [available, Infinity];
  const narrowestFirst = columns.map(({ needed }) => needed).sort((a, b) => a - b);
  for (const [index, needed] of narrowestFirst.entries()) {
    widest = room / (columns.length - index);
    if (needed > widest) break;
    room -= needed;
  }
  return columns.map(({ needed }) => Math.min(needed, widest));
}

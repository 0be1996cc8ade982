import { label, lineHeightOf, lines, shortenToFit, type Drawing, type Lettering } from './drawing';
import { markers } from './markers';
import type { NamedLine } from './plot-labels';

const SAMPLE = 24;
const GAP = 6;

/** Under the chart, a sample and a name for each line that the plot was too crowded to label. */
export function legend(
  named: NamedLine[],
  top: number,
  width: number,
  lettering: Lettering,
): Pick<Drawing, 'strokes' | 'labels' | 'height'> {
  const lineHeight = lineHeightOf(lettering) + 3;
  const result: ReturnType<typeof legend> = { strokes: [], labels: [], height: 0 };
  let left = Infinity;
  for (const { name, pen, marker } of named) {
    const text = shortenToFit(name, width - SAMPLE - GAP, lettering.widthOf);
    if (left + SAMPLE + GAP + lettering.widthOf(text) > width) {
      left = 0;
      result.height += lineHeight;
    }
    const y = top + result.height - lineHeightOf(lettering) / 2;
    const entry = label(lettering, text, [left + SAMPLE + GAP, y], 'start', pen.ink);
    result.strokes.push(
      lines(pen, [
        [left + 1, y],
        [left + SAMPLE, y],
      ]),
      ...(marker ? markers(marker, pen.ink, 6, [{ at: [left + SAMPLE / 2, y], hollow: false }]) : []),
    );
    result.labels.push(entry);
    left = entry.box.right + 2 * GAP;
  }
  return result;
}

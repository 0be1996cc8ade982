import { WORDS } from '../words';
import type { Chart } from './chart-data';
import { label, lineHeightOf, shortenToFit, type Label, type Lettering, type Stroke } from './drawing';
import { markers } from './markers';

const MARKER = 7;

/** The top row: what the scale counts and, at the right, what a triangle means. */
export function caption(
  { aim, points }: Chart,
  width: number,
  lettering: Lettering,
): { labels: Label[]; strokes: Stroke[] } {
  const y = lineHeightOf(lettering) / 2;
  const parts = [
    WORDS.chart.axis(aim),
    aim.direction === 'decrease' && WORDS.lowerIsBetter,
    points.length === 0 && WORDS.chart.empty,
  ];
  const within = (room: number) =>
    label(
      lettering,
      shortenToFit(parts.filter(Boolean).join(' · '), room, lettering.widthOf),
      [0, y],
      'start',
    );
  if (!points.some(({ prompted }) => prompted)) return { labels: [within(width)], strokes: [] };

  const left = width - lettering.widthOf(WORDS.chart.prompted);
  return {
    labels: [within(left - 3 * MARKER), label(lettering, WORDS.chart.prompted, [left, y], 'start')],
    strokes: markers('triangle', 'accent', MARKER, [{ at: [left - 1.3 * MARKER, y + 1], hollow: false }]),
  };
}

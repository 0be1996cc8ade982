import { wordsIn } from '../words';
import type { Chart } from './chart-data';
import { label, lineHeightOf, shortenToFit, type Label, type Lettering, type Stroke } from './drawing';
import { markers } from './markers';

const MARKER = 7;

/** The top row: what the scale counts and, at the right, what a triangle means. */
export function caption(
  { language, aim, points }: Chart,
  width: number,
  lettering: Lettering,
): { labels: Label[]; strokes: Stroke[] } {
  const words = wordsIn(language);
  const y = lineHeightOf(lettering) / 2;
  const parts = [
    words.chart.axis(aim),
    aim.direction === 'decrease' && words.lowerIsBetter,
    points.length === 0 && words.chart.empty,
  ];
  const within = (room: number) =>
    label(
      lettering,
      shortenToFit(parts.filter(Boolean).join(' · '), room, lettering.widthOf),
      [0, y],
      'start',
    );
  if (!points.some(({ prompted }) => prompted)) return { labels: [within(width)], strokes: [] };

  const left = width - lettering.widthOf(words.chart.prompted);
  return {
    labels: [within(left - 3 * MARKER), label(lettering, words.chart.prompted, [left, y], 'start')],
    strokes: markers('triangle', 'accent', MARKER, [{ at: [left - 1.3 * MARKER, y + 1], hollow: false }]),
  };
}

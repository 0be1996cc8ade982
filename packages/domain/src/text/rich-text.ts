export type TextStyle = 'bold' | 'italic';

export interface TextSpan extends Record<TextStyle, boolean> {
  text: string;
}

export interface PlacedSpan extends TextSpan {
  /** Where the span's text starts in the markup. */
  offset: number;
}

export const STYLE_MARKERS: Record<TextStyle, string> = { bold: '**', italic: '*' };
export const TEXT_STYLES = ['bold', 'italic'] as const;

interface AsteriskRun {
  start: number;
  end: number;
  switches: TextStyle[];
}

const STYLES_BY_RUN_LENGTH: Partial<Record<number, TextStyle[]>> = {
  1: ['italic'],
  2: ['bold'],
  3: ['bold', 'italic'],
};

/**
 * Pairs each style's markers separately, so bold and italic may overlap. A marker opens before text and
 * closes after text. One asterisk after a digit never opens: `4*n` and `3*4*5` are arithmetic.
 */
function findMarkers(markup: string): AsteriskRun[] {
  const runs: AsteriskRun[] = [];
  const openers: Partial<Record<TextStyle, AsteriskRun>> = {};
  for (const { index: start, 0: asterisks } of markup.matchAll(/\*+/g)) {
    const run: AsteriskRun = { start, end: start + asterisks.length, switches: [] };
    runs.push(run);
    const [before, after] = [markup.charAt(start - 1), markup.charAt(run.end)];
    const afterNumber = asterisks.length === 1 && /\d/.test(before);
    const canOpen = /\S/.test(after) && !afterNumber;
    const canClose = /\S/.test(before) && !(afterNumber && /\d/.test(after));
    for (const style of STYLES_BY_RUN_LENGTH[asterisks.length] ?? []) {
      const opener = openers[style];
      if (opener && canClose) {
        opener.switches.push(style);
        run.switches.push(style);
        openers[style] = undefined;
      } else if (canOpen) {
        openers[style] = run;
      }
    }
  }
  return runs.filter((run) => run.switches.length > 0);
}

export function placeSpans(markup: string): PlacedSpan[] {
  const spans: PlacedSpan[] = [];
  const styles = { bold: false, italic: false };
  let offset = 0;
  const takeUpTo = (end: number) => {
    if (end > offset) spans.push({ text: markup.slice(offset, end), ...styles, offset });
  };
  for (const run of findMarkers(markup)) {
    // Asterisks in the run that found no partner stay as text.
    const markerLength = run.switches.reduce((sum, style) => sum + STYLE_MARKERS[style].length, 0);
    takeUpTo(run.end - markerLength);
    for (const style of run.switches) styles[style] = !styles[style];
    offset = run.end;
  }
  takeUpTo(markup.length);
  return spans;
}

/** Only `**bold**`, `*italic*` and both at once are markup. Everything else stays as typed. */
export const parseRichText = (markup: string): TextSpan[] =>
  placeSpans(markup).map(({ text, bold, italic }) => ({ text, bold, italic }));

export const plainText = (markup: string): string =>
  placeSpans(markup)
    .map((span) => span.text)
    .join('');

/** Counts as Postgres does, so that a character outside the basic plane is one and not two. */
export const characterCount = (text: string): number => [...text].length;

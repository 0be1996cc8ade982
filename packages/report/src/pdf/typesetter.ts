import type { TextSpan } from '@iep/domain';
import { LineBreaker } from 'linebreak';
import type { Face, Faces } from './faces';
import { isLatin, latinWriter } from './latin-text';
import { inVisualOrder, lettersOf, plainRun, runsOf, textToSet, type Letter, type Run } from './runs';

export interface Line {
  /** In reading order, each with its distance from the line's left end. */
  runs: { run: Run; text: string; x: number }[];
  width: number;
  size: number;
  rightToLeft: boolean;
}

export interface Typesetter {
  /** With `auto`, a paragraph that opens in Arabic or Hebrew runs from the right. */
  wrap(spans: TextSpan[], size: number, width: number, direction?: 'ltr' | 'auto'): Line[];
  draw(line: Line, x: number, baseline: number, color: string): void;
}

function paragraphsOf(spans: TextSpan[]): TextSpan[][] {
  if (!spans.some(({ text }) => text.includes('\n'))) return [spans];

  const paragraphs: TextSpan[][] = [[]];
  for (const span of spans) {
    span.text.split('\n').forEach((text, index) => {
      if (index > 0) paragraphs.push([]);
      paragraphs.at(-1)?.push({ ...span, text });
    });
  }
  return paragraphs;
}

/** The pieces between which a line may break, each with its trailing spaces. */
function wordsOf(spans: TextSpan[], letters: Letter[]): Letter[][] {
  const text = spans.map((span) => span.text).join('');
  const starts = new Set([...new LineBreaker(text)].map(({ position }) => position));
  // Speech goals write sounds between slashes, and the first slash of /r/ must not end a line.
  for (const { index } of text.matchAll(/[\s(]\/(?=\S)/g)) starts.delete(index + 2);
  const words: Letter[][] = [[]];
  for (const letter of letters) {
    if (starts.delete(letter.offset)) words.push([]);
    words.at(-1)?.push(letter);
  }
  return words;
}

function withoutTrailingSpaces(letters: Letter[]): Letter[] {
  let end = letters.length;
  while (letters[end - 1]?.text === ' ') end--;
  return letters.slice(0, end);
}

// Naming features, even none, makes pdfkit shape a phrase whole instead of word by word from the left.
const shaping = ({ level }: Run) => (level > 0 ? { features: [] } : {});

export function createTypesetter(doc: PDFKit.PDFDocument, faces: Faces): Typesetter {
  // pdfkit takes a parsed font, which its types do not know yet.
  const select = ({ face }: Run, size: number) => doc.font(face.font as unknown as string, size);

  const writers = new Map<Face, ReturnType<typeof latinWriter> | null>();
  function writerOf({ face }: Run) {
    if (!writers.has(face)) writers.set(face, isLatin(face) ? latinWriter(doc, face) : null);
    return writers.get(face);
  }

  const widthOfRun = (run: Run, text: string, size: number) =>
    writerOf(run)?.widthOf(text, size) ?? select(run, size).widthOfString(text, shaping(run));

  function lineOf(runs: Run[], size: number, rightToLeft = false): Line {
    const placed = runs.map((run) => ({ run, level: run.level, text: textToSet(run), x: 0 }));
    let width = 0;
    for (const piece of placed.length > 1 ? inVisualOrder(placed) : placed) {
      piece.x = width;
      width += widthOfRun(piece.run, piece.text, size);
    }
    return { runs: placed, width, size, rightToLeft };
  }

  function wrappedLine(letters: Letter[], size: number, rightToLeft: boolean): Line {
    const shown = withoutTrailingSpaces(letters);
    const line = lineOf(runsOf(shown), size, rightToLeft);
    const last = line.runs.at(-1);
    // The space at a break takes no room, but without it a screen reader joins the two words.
    if (shown.length < letters.length && last?.run.level === 0 && last.run.face.styled) last.text += ' ';
    return line;
  }

  function fill(words: Letter[][], size: number, width: number): Letter[][] {
    const widthOf = (letters: Letter[]) =>
      runsOf(letters).reduce((total, run) => total + widthOfRun(run, textToSet(run), size), 0);
    const lines: Letter[][] = [[]];
    let used = 0;
    function add(piece: Letter[]): void {
      const needed = widthOf(withoutTrailingSpaces(piece));
      if (needed > width + 0.01 && piece.length > 1) return piece.forEach((letter) => add([letter]));
      if (used > 0 && needed > Math.max(0, width - used) + 0.01) {
        lines.push([]);
        used = 0;
      }
      lines.at(-1)?.push(...piece);
      used += widthOf(piece);
    }
    words.forEach(add);
    return lines;
  }

  return {
    wrap: (spans, size, width, direction = 'ltr') =>
      paragraphsOf(spans).flatMap((paragraph) => {
        const run = plainRun(paragraph, faces);
        const plainLine = run && lineOf([run], size);
        if (plainLine && plainLine.width <= width) return plainLine;

        const { letters, rightToLeft } = lettersOf(paragraph, faces, direction);
        const lineWith = (some: Letter[]) => wrappedLine(some, size, rightToLeft);
        const whole = lineWith(letters);
        return whole.width <= width ? whole : fill(wordsOf(paragraph, letters), size, width).map(lineWith);
      }),

    draw({ runs, size }, left, baseline, color) {
      for (const { run, text, x } of runs) {
        const writer = writerOf(run);
        if (writer) {
          writer.draw(text, size, left + x, baseline, color);
          continue;
        }
        doc.fillColor(color);
        const thickened = run.bold && !run.face.styled;
        if (thickened) doc.strokeColor(color).lineWidth(size / 30);
        select(run, size).text(text, left + x, baseline, {
          features: shaping(run).features,
          lineBreak: false,
          baseline: 'alphabetic',
          oblique: run.italic && !run.face.styled,
          fill: true,
          stroke: thickened,
        });
      }
    },
  };
}

/** Turns styled text into runs that each have one face and one direction. */
import type { TextSpan } from '@iep/domain';
import bidiFactory from 'bidi-js';
import { hasAll, INVISIBLE, type Face, type Faces } from './faces';

/** A letter with its accents, which is never split between faces or lines. */
export interface Letter extends TextSpan {
  face: Face;
  /** Where it starts in its paragraph. */
  offset: number;
  /** Its depth in Unicode's bidirectional algorithm: odd is right to left. */
  level: number;
}

export type Run = Omit<Letter, 'offset'> & { letters: string[] };

const bidi = bidiFactory();
const LETTER = /[^][\p{M}\u200c\u200d]*/gu;
const KEYBOARD = /^[ -~]$/;
const RIGHT_TO_LEFT = /[\u0590-\u077f\ufb1d-\ufb4f]/;
/** Hidden marks that would print words and numbers backward. They are not obeyed. */
const OVERRIDES = /[\u202a-\u202e\u2066-\u2069]/g;

const codeOf = (character: string) =>
  `[U+${(character.codePointAt(0) ?? 0).toString(16).toUpperCase().padStart(4, '0')}]`;

/** A character that no face has is printed as its code, so that it neither vanishes nor becomes another. */
function printable(letter: string, faces: Face[]): { text: string; face: Face; isCode?: true }[] {
  const shown = letter.replace(INVISIBLE, '');
  if (shown === '') return [];
  for (const text of [letter, shown]) {
    const face = faces.find((candidate) => hasAll(candidate, text));
    if (face) return [{ text, face }];
  }
  const characters = [...shown];
  if (characters.length > 1) return characters.flatMap((character) => printable(character, faces));
  return printable(codeOf(shown), faces).map((code) => ({ ...code, isCode: true }));
}

/** Nearly all of a report is plain keyboard text, which is one run and needs no look at each letter. */
export function plainRun([span, ...others]: TextSpan[], faces: Faces): Run | null {
  if (!span || others.length > 0 || !/^[ -~]*[!-~]$/.test(span.text)) return null;
  const { text, bold, italic } = span;
  const [face] = faces.inStyle(span);
  return face ? { text, bold, italic, face, level: 0, letters: [] } : null;
}

export function lettersOf(spans: TextSpan[], faces: Faces, direction: 'ltr' | 'auto') {
  const whole = spans.map(({ text }) => text.replace(OVERRIDES, '\u200b')).join('');
  const embedding = RIGHT_TO_LEFT.test(whole) ? bidi.getEmbeddingLevels(whole, direction) : null;
  const letters: Letter[] = [];
  let start = 0;
  for (const { text, bold, italic } of spans) {
    const choices = faces.inStyle({ bold, italic });
    const [usual] = choices;
    for (const { 0: typed, index } of text.replace(/[^\S\ufeff]/g, ' ').matchAll(LETTER)) {
      const offset = start + index;
      const level = embedding?.levels[offset] ?? 0;
      // Keyboard text is always in the first face, and needs no search.
      if (!embedding && usual && KEYBOARD.test(typed) && (letters.at(-1)?.face ?? usual) === usual) {
        letters.push({ text: typed, face: usual, bold, italic, offset, level });
        continue;
      }
      const letter = (level % 2 === 1 && bidi.getMirroredCharacter(typed)) || typed;
      // A space stays in the face before it, so that a phrase in Arabic or Hebrew is one run.
      const before = typed === ' ' && index > 0 ? letters.slice(-1).map(({ face }) => face) : [];
      for (const { text, face, isCode } of printable(letter, [...before, ...choices])) {
        letters.push({ text, face, bold, italic, offset, level: isCode ? level + (level % 2) : level });
      }
    }
    start += text.length;
  }
  return { letters, rightToLeft: embedding?.paragraphs[0]?.level === 1 };
}

export function runsOf(letters: Letter[]): Run[] {
  const runs: Run[] = [];
  for (const letter of letters) {
    const { text, face, level, bold, italic } = letter;
    const run = runs.at(-1);
    if (run?.face === face && run.level === level && run.bold === bold && run.italic === italic) {
      run.text += text;
      run.letters.push(text);
    } else runs.push({ text, bold, italic, face, level, letters: [text] });
  }
  return runs;
}

/** Left to right on the page: each stretch at a level or deeper is reversed, from the deepest up. */
export function inVisualOrder<Item extends { level: number }>(items: Item[], level = 1): Item[] {
  const stretches: Item[][] = [];
  for (const item of items) {
    const last = stretches.at(-1);
    if (item.level >= level && (last?.[0]?.level ?? -1) >= level) last?.push(item);
    else stretches.push([item]);
  }
  return stretches.flatMap((stretch) =>
    stretch.length > 1 ? inVisualOrder(stretch, level + 1).reverse() : stretch,
  );
}

/** The font engine turns Arabic and Hebrew around by itself, their digits too, and nothing else. */
export function textToSet({ text, letters, level }: Run): string {
  if (level === 0) return text;
  return (level % 2 === 1) === RIGHT_TO_LEFT.test(text) ? text : [...letters].reverse().join('');
}

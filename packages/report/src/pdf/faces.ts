import type { TextSpan } from '@iep/domain';
import { create, type Font } from 'fontkit';
import { SINGLE_FACES } from '../font-ranges';

const STYLES = ['regular', 'bold', 'italic', 'bold-italic'] as const;

export type FontName = `${'latin' | 'extended'}-${(typeof STYLES)[number]}` | keyof typeof SINGLE_FACES;

/** Gives the bytes of `fonts/NAME.ttf` in this package. */
export type LoadFont = (name: FontName) => Promise<Uint8Array>;

export interface Face {
  name: FontName;
  font: Font;
  /** False when bold and italic have to be imitated. */
  styled: boolean;
}

/** One face in each of `STYLES`, or one for them all. */
type Family = Face[];

const FAMILIES: { names: FontName[]; mayHave: RegExp }[] = [
  { names: STYLES.map((style) => `latin-${style}` as const), mayHave: /[ -~]/ },
  {
    names: STYLES.map((style) => `extended-${style}` as const),
    mayHave: /[\u1ab0-\u218f\u00a0-\u052f\u2c60-\u2c7f\ua720-\ua7ff\ufb00-\ufb06\ufffd]/,
  },
  ...Object.entries(SINGLE_FACES).map(([name, mayHave]) => ({ names: [name as FontName], mayHave })),
];

const parsed = new Map<FontName, Font>();

async function fontNamed(name: FontName, loadFont: LoadFont): Promise<Font> {
  const font = parsed.get(name) ?? (create(await loadFont(name)) as Font);
  parsed.set(name, font);
  return font;
}

export const hasAll = ({ font }: Face, text: string): boolean =>
  [...text].every((character) => font.hasGlyphForCodePoint(character.codePointAt(0) ?? 0));

/** Joiners, variation selectors and direction marks, which have no shape of their own. */
export const INVISIBLE = /\p{Default_Ignorable_Code_Point}/gu;

export interface Faces {
  /** In order of choice. */
  inStyle(style: Omit<TextSpan, 'text'>): Face[];
  /** Whether some character of the text is in no face. */
  incomplete: boolean;
}

/** Loads only the faces that the text needs. */
export async function loadFaces(text: string, loadFont: LoadFont): Promise<Faces> {
  const families: Family[] = [];
  let missing = [...new Set(` ${text.replace(/[ -~\s]+/g, '').replace(INVISIBLE, '')}`)];
  for (const { names, mayHave } of FAMILIES) {
    if (!missing.some((character) => mayHave.test(character))) continue;
    const family = await Promise.all(
      names.map(async (name) => ({ name, font: await fontNamed(name, loadFont), styled: names.length > 1 })),
    );
    families.push(family);
    missing = missing.filter((character) => !family.every((face) => hasAll(face, character)));
  }
  const byStyle = STYLES.map((_, style) => families.flatMap((family) => family[style] ?? family));
  return {
    inStyle: ({ bold, italic }) => byStyle[Number(bold) + 2 * Number(italic)] ?? [],
    incomplete: missing.length > 0,
  };
}

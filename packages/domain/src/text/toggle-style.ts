import { placeSpans, STYLE_MARKERS, TEXT_STYLES, type PlacedSpan, type TextStyle } from './rich-text';

export interface TextSelection {
  start: number;
  end: number;
}

export interface EditedText {
  markup: string;
  selection: TextSelection;
}

const isSpace = (character: PlacedSpan) => /\s/.test(character.text);

function charactersOf(markup: string): PlacedSpan[] {
  return placeSpans(markup).flatMap((span) =>
    [...span.text.matchAll(/./gsu)].map(({ 0: text, index }) => ({
      ...span,
      text,
      offset: span.offset + index,
    })),
  );
}

/** The selected characters without the space around them, or the word at the caret. */
function chosenCharacters(characters: PlacedSpan[], { start, end }: TextSelection): PlacedSpan[] {
  let first = characters.filter(({ offset }) => offset < start).length;
  let last = characters.filter(({ offset }) => offset < end).length;
  const matches = (index: number, pattern: RegExp) => pattern.test(characters[index]?.text ?? '');
  if (first === last) {
    const wordCharacter = /[^\s,;:!?()"“”]/;
    while (matches(first - 1, wordCharacter)) first--;
    while (matches(last, wordCharacter)) last++;
    if (last - first > 1 && matches(last - 1, /\./)) last--;
  }
  while (first < last && matches(first, /\s/)) first++;
  while (first < last && matches(last - 1, /\s/)) last--;
  return characters.slice(first, last);
}

/** Markers only count when they touch text, so space at the edge of a styled stretch loses the style. */
function unstyleEdgeSpace(characters: PlacedSpan[], style: TextStyle): void {
  for (const direction of [characters, [...characters].reverse()]) {
    let previousIsStyled = false;
    for (const character of direction) {
      if (isSpace(character) && !previousIsStyled) character[style] = false;
      previousIsStyled = character[style];
    }
  }
}

/** Writes the markup and moves each character's offset to its new place. */
function writeMarkup(characters: PlacedSpan[]): string {
  const markersBetween = (left?: PlacedSpan, right?: PlacedSpan) =>
    TEXT_STYLES.filter((style) => Boolean(left?.[style]) !== Boolean(right?.[style]))
      .map((style) => STYLE_MARKERS[style])
      .join('');
  let markup = '';
  characters.forEach((character, index) => {
    markup += markersBetween(characters[index - 1], character);
    character.offset = markup.length;
    markup += character.text;
  });
  return markup + markersBetween(characters.at(-1));
}

/**
 * What a Bold or Italic button does. Returns null where there is nothing to style, or where the markers
 * would be read as text, such as beside a typed asterisk.
 */
export function toggleStyle({ markup, selection }: EditedText, style: TextStyle): EditedText | null {
  const characters = charactersOf(markup);
  const chosen = chosenCharacters(characters, selection);
  const [first, last] = [chosen[0], chosen.at(-1)];
  if (!first || !last) return null;

  const turnOn = chosen.some((character) => !character[style] && !isSpace(character));
  for (const character of chosen) character[style] = turnOn;
  for (const each of TEXT_STYLES) unstyleEdgeSpace(characters, each);

  const written = writeMarkup(characters);
  if (JSON.stringify(charactersOf(written)) !== JSON.stringify(characters)) return null;
  return { markup: written, selection: { start: first.offset, end: last.offset + last.text.length } };
}

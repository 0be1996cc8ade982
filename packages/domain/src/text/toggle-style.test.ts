import fc from 'fast-check';
import { expect, it } from 'vitest';
import { placeSpans, plainText } from './rich-text';
import { toggleStyle } from './toggle-style';

/** Brackets mark the selection. */
function press(style, marked) {
  const selection = { start: marked.indexOf('['), end: marked.indexOf(']') - 1 };
  return toggleStyle({ markup: marked.replace(/[[\]]/g, ''), selection }, style)?.markup ?? null;
}

it.each([
  ['bold', 'Reads [20] words', 'Reads **20** words'],
  ['bold', 'Reads[ 20 ]words', 'Reads **20** words'],
  ['bold', 'Reads **[20]** words', 'Reads 20 words'],
  ['bold', '**one [two] three**', '**one** two **three**'],
  ['italic', 'Reads al[]oud.', 'Reads *aloud*.'],
  ['italic', '**[both]**', '***both***'],
  ['italic', '[3 * 4]', '*3 * 4*'],
  ['bold', 'a [] b', null],
  ['bold', '[]', null],
])('makes %s of %s', (style, marked, markup) => {
  expect(press(style, marked)).toBe(markup);
});

const charactersOf = (markup) =>
  placeSpans(markup).flatMap((span) =>
    span.text.split('').map((text, at) => ({ ...span, text, offset: span.offset + at })),
  );

it('switches the style of the selection and changes nothing else', () => {
  const markups = fc.string({
    unit: fc.constantFrom('*', '**', ' ', 'a', 'b', '3', '.', '😀'),
    minLength: 1,
    maxLength: 14,
    size: 'max',
  });
  let toggled = 0;
  fc.assert(
    fc.property(
      markups,
      fc.nat(14),
      fc.nat(14),
      fc.constantFrom('bold', 'italic'),
      (markup, start, length, style) => {
        const edited = toggleStyle({ markup, selection: { start, end: start + length } }, style);
        if (!edited) return;
        toggled++;
        expect(plainText(edited.markup)).toBe(plainText(markup));
        expect(edited.markup).not.toMatch(/\p{Cs}/u);

        const pairs = charactersOf(edited.markup)
          .map((after, at) => ({ after, before: charactersOf(markup)[at] }))
          .filter(({ after }) => after.text !== ' ');
        const isSelected = ({ after }) =>
          after.offset >= edited.selection.start && after.offset < edited.selection.end;
        const turnedOn = pairs.filter(isSelected).some(({ before }) => !before[style]);
        for (const pair of pairs) {
          const { bold, italic } = pair.before;
          expect(pair.after).toMatchObject({ bold, italic, ...(isSelected(pair) && { [style]: turnedOn }) });
        }
      },
    ),
    { seed: 1, numRuns: 5000 },
  );
  expect(toggled).toBeGreaterThan(1000);
});

import fc from 'fast-check';
import { expect, it } from 'vitest';
import { parseRichText, plainText } from './rich-text';

const styled = (markup) =>
  parseRichText(markup)
    .map(({ text, bold, italic }) => `${bold ? 'B' : ''}${italic ? 'I' : ''}[${text}]`)
    .join('');

it.each([
  ['Reads **20** words *aloud*', '[Reads ]B[20][ words ]I[aloud]'],
  ['***both***', 'BI[both]'],
  ['**a *b* c**', 'B[a ]BI[b]B[ c]'],
  ['*20* words', 'I[20][ words]'],
  ['**open', '[**open]'],
])('styles %s', (markup, spans) => {
  expect(styled(markup)).toBe(spans);
});

it.each(['3 * 4 * 5', '3*4*5', 'a lone *', '<b>tag</b>', '_under_ `tick`', '****', '* one\n* two'])(
  'leaves %j as typed',
  (text) => {
    expect(styled(text)).toBe(`[${text}]`);
  },
);

it('removes nothing but asterisks from any text', () => {
  const markup = fc.string({ unit: fc.constantFrom('*', '**', ' ', '\n', 'a', '3', '😀'), size: 'medium' });
  fc.assert(
    fc.property(markup, (text) => plainText(text).replaceAll('*', '') === text.replaceAll('*', '')),
    { seed: 1, numRuns: 2000 },
  );
});

// Backtracking or rescanning would never finish on these.
it.each([
  ['*a ', '*a '],
  ['*a* ', 'a '],
  ['*', '*'],
])('gets through %j repeated 200,000 times', (piece, plain) => {
  expect(plainText(piece.repeat(200_000)) === plain.repeat(200_000)).toBe(true);
});

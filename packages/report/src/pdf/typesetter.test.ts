import { readFile } from 'node:fs/promises';
import { aGoal, aRecord, aStudent } from '@iep/domain/testing';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { pdfRuns } from '../testing/read-pdf';
import { pdfOf, textOf } from '../testing/reports';
import { loadFaces } from './faces';

const readFont = (name) => readFile(new URL(`../../fonts/${name}.ttf`, import.meta.url));

test('bold and italic are real faces, and other asterisks stay as typed', async () => {
  const goal = aGoal({ title: 'Goal', text: 'Reads **twenty** words *aloud* ***daily*** 3 * 4 * 5 <b>' });
  const runs = await pdfRuns(await pdfOf(aRecord({ goals: [goal] })));
  const start = runs.findIndex(({ text }) => text === 'Reads');
  expect(runs.slice(start, start + 6).map(({ text, font }) => [text, font])).toEqual([
    ['Reads', 'NotoSans-Regular'],
    ['twenty', 'NotoSans-Bold'],
    ['words', 'NotoSans-Regular'],
    ['aloud', 'NotoSans-Italic'],
    ['daily', 'NotoSans-BoldItalic'],
    ['3 * 4 * 5 <b>', 'NotoSans-Regular'],
  ]);
});

test.each([
  'José Nguyễn Łukasz Kaʻiulani',
  'Дмитрий Ελένη',
  '≥ ≤ ½ × → ✓ • “a” ‘b’ 😊',
  '/ʃ/ /θ/ s̪',
  '王小明 陳美麗 さくら 김민준',
  'דנה כהן',
  'محمد حسن',
])('%s prints intact in a name and in text', async (typed) => {
  const text = await textOf(aRecord({ student: aStudent({ firstName: typed }) }), { notes: `a ${typed} z` });
  expect(text).toContain(`IEP progress report ${typed} K.`);
  expect(text).toContain(`Notes a ${typed} z`);
  expect(text).not.toContain('[U+');
});

test('a character in no face is printed as its code, and the key explains it', async () => {
  const text = await textOf(aRecord(), { notes: 'a न b' });
  expect(text).toContain('a [U+0928] b');
  expect(text).toContain('stands for a typed character that this report cannot print');
});

test('a Hebrew sentence runs from the right, with its number the right way round', async () => {
  const runs = await pdfRuns(await pdfOf(aRecord(), { notes: 'קורא 123 מילים' }));
  const [first, number, last] = ['קורא', '123', 'מילים'].map((word) =>
    runs.find(({ text }) => text === word),
  );
  expect(first.x).toBeGreaterThan(number.x);
  expect(number.x).toBeGreaterThan(last.x);
  expect(first.x + first.width).toBeCloseTo(558, 0);
});

test('a hidden direction override cannot turn a number around', async () => {
  expect(await textOf(aRecord(), { notes: 'דנה \u202ereads 21 words' })).toContain('reads 21 words');
});

test('only the faces that the text needs are loaded', async () => {
  const namesFor = async (text) =>
    (await loadFaces(text, readFont)).inStyle({ bold: true, italic: false }).map(({ name }) => name);
  expect(await namesFor('José Nguyễn – “½”')).toEqual(['latin-bold']);
  expect(await namesFor('김 ≥')).toEqual(['latin-bold', 'math', 'korean']);
});

test('no mix of scripts, accents and joiners stops a report', async () => {
  const blocks = [
    0x20, 0xa0, 0x300, 0x590, 0x600, 0x680, 0x750, 0x900, 0x1dc0, 0x2000, 0x3040, 0xfe00, 0x1f600,
  ];
  const character = fc
    .tuple(fc.constantFrom(...blocks), fc.nat(0x5e))
    .map(([start, offset]) => String.fromCodePoint(start + offset));
  const property = fc.asyncProperty(
    fc.string({ unit: character, maxLength: 200, size: 'max' }),
    async (typed) => {
      expect(await textOf(aRecord(), { notes: `start ${typed} finish` })).toMatch(/start.*finish/s);
    },
  );
  await fc.assert(property, { seed: 20270106, numRuns: 30 });
});

import { readFile } from 'node:fs/promises';
import { aStudent } from '@iep/domain/testing';
import { unzipSync } from 'fflate';
import { expect, test } from 'vitest';
import { renderPdfOnNode } from '../node';
import { pdfPageTexts, pdfTags } from '../testing/read-pdf';
import { reviewedContent, steps, weeklyRecord } from '../testing/reviews';
import { zipFiles } from '../zip';
import { renderPrintable } from './render-pdf';

const loadFont = (name) => readFile(new URL(`../../fonts/${name}.ttf`, import.meta.url));
const contents = [
  ['Ana', 18, 'es'],
  ['Ben', 0, 'en'],
  ['Cy', 18, 'en'],
].map(([firstName, weeks, language]) =>
  reviewedContent(
    { ...weeklyRecord({}, steps(42, 2, weeks)), student: aStudent({ firstName }) },
    { language },
  ),
);

test('each report has the pages that it has alone, and starts on a fresh sheet', async () => {
  const alone = await Promise.all(contents.map(async (each) => pdfPageTexts(await renderPdfOnNode(each))));
  const progress = [];
  const pdf = await renderPrintable(contents, loadFont, {
    onProgress: (...step) => void progress.push(step),
  });
  expect(alone.slice(0, 2).map((pages) => pages.length % 2)).toEqual([1, 0]);
  const pages = await pdfPageTexts(pdf);
  expect(pages).toEqual([...alone[0], '', ...alone[1], ...alone[2]]);
  expect(progress).toEqual([
    [1, 3],
    [2, 3],
    [3, 3],
  ]);

  const tags = await pdfTags(pdf);
  const parts = tags
    .filter((_, page) => pages[page])
    .map((root) => root.children[0].children.map(({ role, lang }) => `${role} ${lang}`));
  expect(parts).toEqual(
    alone.flatMap((each, index) => each.map(() => [index === 0 ? 'Part es-US' : 'Part en-US'])),
  );
});

test('stops when it is canceled', async () => {
  const controller = new AbortController();
  const options = { signal: controller.signal, onProgress: () => controller.abort() };
  await expect(renderPrintable(contents, loadFont, options)).rejects.toMatchObject({ name: 'AbortError' });
});

test('a ZIP keeps every file of a clashing name', () => {
  const names = ['José M.pdf', 'jose m.pdf', 'José M (2).pdf', 'José M.pdf'];
  const files = unzipSync(zipFiles(names.map((name, index) => ({ name, bytes: Uint8Array.of(index) }))));
  expect(Object.entries(files).map(([name, bytes]) => [name, ...bytes])).toEqual([
    ['José M.pdf', 0],
    ['jose m (2).pdf', 1],
    ['José M (2) (2).pdf', 2],
    ['José M (3).pdf', 3],
  ]);
});

import { linkAddress, linkView } from '@iep/domain';
import { aGoal, aStudent, IEP_ID } from '@iep/domain/testing';
import jsQR from 'jsqr';
import { expect, test } from 'vitest';
import { renderPdfOnNode } from '../node';
import { pdfPageTexts, pdfPictures } from '../testing/read-pdf';
import { linkSheetContent } from './link-sheet';

const SECRET = 'q3Zr-8_vK1mXw0LpT7uYb2NcHd5sEfGa9JiOk4RtW6x';

function sheetFor(titles, address) {
  const goals = titles.map((title) => aGoal({ title }));
  const link = { iepId: IEP_ID, goalIds: goals.map(({ id }) => id), expiresAt: '2026-06-12T12:00:00' };
  return renderPdfOnNode(linkSheetContent({ view: linkView(aStudent(), goals, link), address }));
}

async function scan(pdf) {
  const [{ data, width, height }] = await pdfPictures(pdf);
  return jsQR(data, width, height)?.data;
}

test('names no child, and its code opens the address', async () => {
  const address = linkAddress('https://iep.example.org', SECRET);
  const pdf = await sheetFor(['Sam asks for help', 'On task'], address);
  const [page] = await pdfPageTexts(pdf);
  expect(page).toMatch(/^Recording link S\. K\. • .* asks for help • On task .*Expires on Jun 12, 2026\./);
  expect(page.replaceAll(' ', '')).toContain(address);
  expect(page).not.toContain('Sam');
  expect(await scan(pdf)).toBe(address);
});

test.each([6, 30])('%d long titles and a long address still fit on one page', async (count) => {
  const address = linkAddress(`https://${'special-education.'.repeat(4)}example.org`, SECRET);
  const pdf = await sheetFor(Array(count).fill('WWWW MMMM '.repeat(6)), address);
  const pages = await pdfPageTexts(pdf);
  expect(pages).toHaveLength(1);
  expect(pages[0].includes('And 25 more goals')).toBe(count === 30);
  expect(await scan(pdf)).toBe(address);
});

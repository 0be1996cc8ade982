import { aGoal, anEntry, anObjective, aRecord } from '@iep/domain/testing';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { pdfPageTexts, pdfRuns, pdfTags, pdfText } from '../testing/read-pdf';
import { marchTrials, pdfOf } from '../testing/reports';
import { PAGE } from './page';

describe('a long report', async () => {
  const goal = aGoal({ title: 'Decoding', objectives: [anObjective()] });
  const record = aRecord({ goals: [goal], entries: marchTrials(goal, 100) });
  const choices = { draftAsOf: { date: '2026-04-03', time: '09:15' } };
  const pdf = await pdfOf(record, choices);
  const pages = await pdfPageTexts(pdf);

  test('names the student, the draft and the page on every page', () => {
    expect(pages[0]).toContain('data as of Apr 3, 2026, 9:15 AM');
    expect(pages.map((page) => page.slice(page.lastIndexOf('Draft')))).toEqual(
      pages.map(
        (_, index) => `Draft · Sam K. · Mar 1, 2026 – Mar 31, 2026 Page ${index + 1} of ${pages.length}`,
      ),
    );
  });

  test('prints every entry once, under a header on each page', () => {
    expect(pages.join().match(/of 10\) 5 Dana/g)).toHaveLength(100);
    const [, ...later] = pages.filter((page) => page.includes('of 10) 5 Dana'));
    expect(later.length).toBeGreaterThan(2);
    for (const page of later)
      expect(page).toMatch(/^1\. Decoding \(continued\) Date Score SDI minutes Recorded by Mar/);
  });

  test('sets text at 14 pt, and nothing below 12', async () => {
    const runs = await pdfRuns(pdf);
    const body = runs.filter(({ text }) => /of 10\)|^Dana Rivera|^Counts as met|aloud|scored/.test(text));
    expect(new Set(body.map(({ size }) => size))).toEqual(new Set([14]));
    expect(Math.min(...runs.map(({ size }) => size))).toBe(12);
  });

  test('is tagged, with repeated headers kept out of the structure', async () => {
    const flatten = (tag) => [tag, ...(tag.children ?? []).flatMap(flatten)];
    const tags = (await pdfTags(pdf)).flatMap(flatten);
    // pdf.js lists a whole table on each of its pages, with content only where it is on that page.
    const hasContent = (tag) => flatten(tag).some(({ type }) => type === 'content');
    const withRole = (name) => tags.filter((tag) => tag.role === name && hasContent(tag));
    const rows = withRole('TR').map(({ children }) => children.map(({ role }) => role).join());

    expect(['H1', 'H2', 'H3'].map((role) => withRole(role).length)).toEqual([1, 3, 1]);
    expect(rows.filter((row) => row === 'TD,TD,TD,TD')).toHaveLength(100);
    expect(rows.filter((row) => row === 'TH,TH,TH,TH')).toHaveLength(1);
    expect(withRole('Figure').map(({ alt }) => alt)).toEqual([expect.stringMatching(/^Chart of 100 scores/)]);
    const [metadata] = Buffer.from(pdf)
      .toString()
      .match(/<x:xmpmeta.*<\/x:xmpmeta>/s);
    expect(metadata).toContain('IEP progress report: Sam K., Mar 1, 2026 – Mar 31, 2026');
    expect(metadata).toContain('<pdfuaid:part>1<');
  });

  test('comes out the same every time', async () => {
    expect(Buffer.from(await pdfOf(record, choices)).equals(pdf)).toBe(true);
  });
});

test('a note taller than a page loses no line', async () => {
  const goal = aGoal();
  const lines = Array.from({ length: 100 }, (_, index) => `n${index}`);
  const record = aRecord({
    goals: [goal],
    entries: [anEntry(goal, '2026-03-02', { note: lines.join('\n') })],
  });
  expect((await pdfText(await pdfOf(record, { includeEntryNotes: true }))).match(/\bn\d+/g)).toEqual(lines);
});

test('text stays inside the margins, no heading ends a page, and only the last page is mostly blank', async () => {
  const words = fc.array(fc.constantFrom('reads', 'aloud', '**twenty**', 'W'.repeat(70)), {
    maxLength: 90,
    size: 'max',
  });
  const part = fc.record({ text: words.map((some) => ['Sam', ...some].join(' ')), count: fc.nat(40) });
  const property = fc.asyncProperty(fc.array(part, { minLength: 1, maxLength: 4 }), async (parts) => {
    const goals = parts.map(({ text }) => aGoal({ text, objectives: [anObjective({ text })] }));
    const entries = goals.flatMap((goal, index) => marchTrials(goal, parts[index].count));
    const record = aRecord({
      goals,
      entries: entries.map((entry) => ({ ...entry, authorLabel: 'M'.repeat(40) })),
    });
    const runs = await pdfRuns(await pdfOf(record, { fullName: 'W'.repeat(100) }));
    const body = runs.filter(({ y }) => Math.abs(y - PAGE.footer) > 0.1);
    const pageEnds = body.filter((run, index) => body[index + 1] && body[index + 1].page !== run.page);

    expect(runs.filter(({ x, width }) => x < PAGE.left - 0.1 || x + width > PAGE.right + 0.1)).toEqual([]);
    expect(body.filter(({ y }) => y > PAGE.bottom)).toEqual([]);
    expect(pageEnds.filter(({ size, y }) => size > 14 || y < PAGE.height * 0.42)).toEqual([]);
  });
  await fc.assert(property, { seed: 20270106, numRuns: 12 });
});

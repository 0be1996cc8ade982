import { aGoal, anEntry, aRecord, aService, OWNER_ID } from '@iep/domain/testing';
import { expect, test } from 'vitest';
import { frozenModel, thawModel } from '../content/frozen';
import { renderPdfOnNode } from '../node';
import { pdfPageTexts } from '../testing/read-pdf';
import { FALL, reviewedContent, steps, weeklyRecord } from '../testing/reviews';
import { draftReport } from './reviewed-report';

const base = weeklyRecord({ title: 'Decoding' }, steps(42, 2));
const [goal] = base.goals;
const comment = (id, date, text) => ({
  id,
  goalId: goal.id,
  date,
  text,
  authorId: OWNER_ID,
  authorRole: 'slp',
  version: 1,
});
const service = aService({ terms: [{ from: '2026-01-19', minutes: 30, times: 2, per: 'week' }] });
const session = (date, fields) => anEntry(null, date, { serviceId: service.id, ...fields });
const missed = session('2026-01-20', { missedReason: 'provider_absent', missedMinutes: 30 });
const record = aRecord({
  ...base,
  goals: [goal, aGoal({ title: 'Private' })],
  services: [service],
  breaks: [{ name: 'Winter break', from: '2025-12-23', to: '2026-01-02' }],
  reporting: { periods: [], statusLabels: { insufficient: '*LP*' } },
  comments: [
    comment('a', '2026-01-05', 'Tries hard.'),
    comment('b', '2026-01-06', 'Withheld.'),
    comment('c', '2026-02-01', 'Later.'),
  ],
  entries: [
    ...base.entries,
    missed,
    session('2026-01-22', { sdiMinutes: 30 }),
    session('2026-01-23', { sdiMinutes: 20, makesUpId: missed.id }),
  ],
});
const choices = {
  goals: [
    { goalId: goal.id, leftOut: false, status: 'insufficient', narrative: 'In my words.' },
    { goalId: record.goals[1].id, leftOut: true, status: null, narrative: null },
  ],
  leftOutCommentIds: ['b'],
  includeBreakEvidence: true,
};

test('prints what was chosen, with the statuses and service minutes on page one', async () => {
  const pages = await pdfPageTexts(await renderPdfOnNode(reviewedContent(record, choices)));
  expect(pages[0]).toContain('1. Decoding *LP* Baseline 40% · Latest 76% · Target 80%');
  expect(pages[0]).toContain('Total SDI minutes: 50.');
  expect(pages[0]).toContain('Speech 120 30 20 70 Provider absent: 1 session, 30 minutes');
  const text = pages.join(' ');
  expect(text).toContain('*LP* In my words. Dana Rivera, Speech therapist · Jan 5, 2026 Tries hard.');
  expect(text).toContain('Winter break Dec 23, 2025 – Jan 2, 2026 68% 75% Kept the level');
  expect(text).toContain('*LP* means that progress so far is not enough');
  expect(text).not.toMatch(/Mastered means/);
});

test('a frozen report holds nothing that was left out, and opens as it was', () => {
  const content = reviewedContent(record, choices);
  const stored = JSON.stringify(frozenModel(content));
  expect(stored).not.toMatch(/Private|Withheld|Later\./);
  expect(thawModel(JSON.parse(stored))).toEqual(content);
  for (const unreadable of [
    null,
    { format: 2, content },
    { format: 1, content: { ...content, blocks: [{ kind: 'figure' }] } },
  ])
    expect(thawModel(unreadable)).toBeNull();
});

test('the digest follows what is printed, and not the language or later entries', () => {
  const digestOf = (fields, language = 'en') =>
    draftReport(aRecord({ ...record, ...fields }), FALL, language).digest;
  const [first, ...rest] = record.entries;
  expect(digestOf({}, 'es')).toBe(digestOf({}));
  expect(digestOf({ entries: [...record.entries, anEntry(goal, '2026-02-02', { value: 9 })] })).toBe(
    digestOf({}),
  );
  const changes = [
    {},
    { entries: [{ ...first, value: 41 }, ...rest] },
    { entries: [{ ...first, note: 'Tired' }, ...rest] },
    { goals: [{ ...goal, target: 90 }, record.goals[1]] },
    { comments: [] },
    { breaks: [] },
    { services: [{ ...service, endDate: '2026-01-23' }] },
  ];
  expect(new Set(changes.map((fields) => digestOf(fields))).size).toBe(changes.length);
});

test('a report written before its period ends does not say that a later due date has passed', () => {
  const early = weeklyRecord({ dueDate: '2026-03-02' }, steps(42, 2));
  const reasonOn = (today) =>
    draftReport(early, { ...FALL, to: '2026-03-31' }, 'en', today).goals[0].progress.outlookBasis.reason;
  expect(reasonOn('2026-02-02')).not.toBe('past_due');
  expect(reasonOn('2026-03-03')).toBe('past_due');
});

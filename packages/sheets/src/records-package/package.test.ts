import { deflateRawSync } from 'node:zlib';
import { authorName } from '@iep/domain';
import { aGoal, anEntry, aRecord, aStudent } from '@iep/domain/testing';
import fc from 'fast-check';
import { strToU8, zipSync } from 'fflate';
import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { caseloadJson } from '../export';
import { caseloads } from '../testing/caseloads';
import { correctionsCsv, readRecordsFile, recordsJson, shareableRecord } from '.';

const NOW = new Date('2027-03-01T14:30:00.000Z');
const words = fc.string({ unit: 'grapheme' }).filter((text) => !text.includes('\0'));
const corrections = fc.array(
  fc.record({
    at: fc.constant(NOW.toISOString()),
    by: words,
    action: fc.constantFrom('edited', 'deleted', 'voided'),
    subject: words,
    changes: fc.array(fc.record({ field: words, before: fc.option(words), after: fc.option(words) }), {
      maxLength: 3,
    }),
  }),
  { maxLength: 3 },
);

const goal = aGoal();
const member = (userId, displayName) => ({ userId, displayName, role: 'aide', joinedAt: '', leftAt: null });
const sam = aRecord({
  student: aStudent({ note: 'SECRET note' }),
  goals: [goal],
  members: [member('SECRET-account', 'Zoë Lee'), member('SECRET-idle', 'SECRET name')],
  entries: [
    anEntry(goal, '2026-03-02', { authorId: 'SECRET-account' }),
    anEntry(goal, '2026-03-03', {
      authorId: null,
      authorLabel: 'Art',
      linkId: 'SECRET-link',
    }),
    anEntry(goal, '2026-03-04', { authorLabel: 'SECRET@school.example' }),
  ],
  reports: [
    {
      ...{ id: 'report', from: '2026-03-01', to: '2026-03-31', language: 'en', status: 'issued' },
      ...{ issuedAt: NOW.toISOString(), issuedBy: 'Dana', supersedesId: null, reviewMark: 'SECRET' },
    },
  ],
  ...Object.fromEntries(['invites', 'links', 'reviews', 'family'].map((part) => [part, [{ id: 'SECRET' }]])),
  handoverTo: 'SECRET-idle',
});
const shared = shareableRecord(sam, { withNote: false });
const extras = {
  corrections: [],
  reportFiles: [{ id: 'report', fileName: 'A.pdf', pdf: 'JVBERi0=', model: {} }],
};
const json = recordsJson(shared, extras, NOW);
const zip = zipSync({ 'records.json': strToU8(json), 'Contents.pdf': strToU8('%PDF') });

test('any record reads back as it was written', () =>
  fc.assert(
    fc.asyncProperty(caseloads, corrections, async ([record], corrections) => {
      const extras = { corrections, reportFiles: [] };
      const written = recordsJson(shareableRecord(record, { withNote: true }), extras, NOW);
      const [{ entries, ...read }] = await readRecordsFile(strToU8(written));
      const { student, ieps, goals, services, accommodations, breaks } = record;
      expect(read).toMatchObject({ student, ieps, goals, services, accommodations, breaks, ...extras });
      // An author goes by name, not by account or link.
      const named = (plan) => (entry) => ({
        ...entry,
        authorId: null,
        linkId: null,
        authorLabel: authorName(plan, entry),
      });
      expect(entries.map(named(read))).toEqual(record.entries.map(named(record)));
    }),
    { seed: 1, numRuns: 60 },
  ));

test('a package names authors, and holds no account, address, link, review or unticked note', () => {
  expect(json + JSON.stringify(shared)).not.toContain('SECRET');
  expect(shared.members).toEqual([member(shared.entries[0].authorId, 'Zoë Lee')]);
  expect(shared.entries[1].authorLabel).toBe('Art (by link)');
  expect(shareableRecord(sam, { withNote: true }).student.note).toBe('SECRET note');
});

test.each([
  ['its ZIP', zip],
  [
    'a folder zipped again',
    zipSync({ Sam: { 'records.json': strToU8(json) }, __MACOSX: { '._records.json': zip } }),
  ],
  ['JSON with a byte order mark', strToU8(`\ufeff${json}`)],
  ['indented JSON', strToU8(JSON.stringify(JSON.parse(json), null, 2).replaceAll('\n', '\r\n'))],
])('reads %s', async (_, bytes) => expect(await readRecordsFile(bytes)).toEqual([{ ...shared, ...extras }]));

test('reads the export in Settings', async () => {
  expect(await readRecordsFile(strToU8(caseloadJson([sam], {}, NOW)))).toEqual([
    { ...shared, student: sam.student },
  ]);
});

test('leaves other files to the sheet reader', async () => {
  for (const bytes of [
    strToU8(''),
    strToU8('Student,Goal'),
    strToU8('{"a":1}'),
    zipSync({ 'xl/workbook.xml': zip }),
  ])
    expect(await readRecordsFile(bytes)).toBeNull();
});

test.each([
  ['its ZIP was cut short', zip.subarray(0, 300)],
  ['it was cut short', strToU8(json.slice(0, -9))],
  ['another encoding', Buffer.from(json, 'latin1')],
  ['newer version', strToU8(json.replace('"version":1', '"version":2'))],
  ['“records.0.entries.0.sdiMinutes” is missing', strToU8(json.replace('sdiMinutes', 'minutes'))],
  ['“2026-02-30” is not a date', strToU8(json.replace('2026-03-02', '2026-02-30'))],
  ['is not a time in UTC', strToU8(json.replace('2026-03-02T15:00:00.000Z', '2026-03-02 15:00'))],
  ['a goal is missing', strToU8(json.replace(goal.id, 'other'))],
  [
    'the PDF of an issued report is missing',
    strToU8(recordsJson(shared, { ...extras, reportFiles: [] }, NOW)),
  ],
])('refuses with “%s”', (cause, bytes) => expect(readRecordsFile(bytes)).rejects.toThrow(cause));

test('stops unpacking past 200 MB, whatever size the ZIP declares', async () => {
  const zip = Buffer.from(zipSync({ 'records.json': deflateRawSync(Buffer.alloc(201 << 20)) }, { level: 0 }));
  const [methodAt, deflated] = [8, 8];
  zip.writeUInt16LE(deflated, methodAt);
  await expect(readRecordsFile(zip)).rejects.toThrow('unpacks to more than 200 MB');
}, 60_000);

test('no cell of the corrections runs as a formula', () => {
  const changes = [{ field: '-A1', before: '=1+1', after: '7/10' }];
  const csv = correctionsCsv([
    { at: NOW.toISOString(), by: '@me', action: 'edited', subject: '+A1', changes },
  ]);
  expect(Papa.parse(csv).data[1]).toEqual([
    '2027-03-01 14:30:00',
    "'@me",
    'Edited',
    "'+A1",
    "'-A1",
    "'=1+1",
    "'7/10",
  ]);
});
